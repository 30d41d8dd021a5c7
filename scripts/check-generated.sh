#!/usr/bin/env bash
# Fails if `npm run api:generate` would change a file.
set -euo pipefail

poetry -P server run redloop openapi | diff server/openapi.json -
npm run --silent api:types -- --check
