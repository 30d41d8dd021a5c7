"""Prints the URL of a new database, and drops it when standard input closes."""

import sys

from dev.server.databases import create_temporary_database

if __name__ == "__main__":
    with create_temporary_database("redloop_topology") as database_url:
        print(database_url, flush=True)
        sys.stdin.read()
