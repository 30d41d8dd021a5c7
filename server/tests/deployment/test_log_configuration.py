import json
import logging

from redloop.log_configuration import create_json_formatter

URL = "https://user:hunter2@search.example/search?q=hunter2"


def format_record(**attributes):
    record = logging.makeLogRecord({"name": "library", "levelname": "ERROR"} | attributes)
    return json.loads(create_json_formatter().format(record))


def test_library_message_loses_credentials_and_query():
    assert format_record(msg="GET %s", args=(URL,))["event"] == "GET https://search.example/search"


def test_exception_loses_credentials_and_query():
    entry = format_record(exc_info=(ValueError, ValueError(URL), None))

    assert entry["exception"] == "ValueError: https://search.example/search"
