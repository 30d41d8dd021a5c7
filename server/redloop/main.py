"""The API's production entry: `uvicorn redloop.main:app`."""

import gc
import sys

from uvicorn.config import STARTUP_FAILURE

from redloop.application import create_app
from redloop.integrations.factory import create_integrations
from redloop.log_configuration import configure_logging
from redloop.request_log import RequestLogMiddleware
from redloop.settings import Settings
from redloop.startup import load_settings, require_current_schema

configure_logging()
try:
    settings = load_settings(Settings)
    require_current_schema(settings)
except SystemExit as error:
    print(error, file=sys.stderr)
    # With any other exit code, `uvicorn --workers` restarts the process indefinitely.
    sys.exit(STARTUP_FAILURE)
app = create_app(settings, create_integrations(settings))
app.add_middleware(RequestLogMiddleware)

# Otherwise each full garbage collection scans the imported modules, and pauses every request.
gc.freeze()
