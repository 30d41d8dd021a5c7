"""The API's production entry: `uvicorn redloop.main:app`."""

from redloop.application import create_app
from redloop.integrations.factory import create_integrations
from redloop.log_configuration import configure_logging
from redloop.request_log import RequestLogMiddleware
from redloop.settings import Settings
from redloop.startup import load_settings, require_current_schema

configure_logging()
settings = load_settings(Settings)
require_current_schema(settings)
app = create_app(settings, create_integrations(settings))
app.add_middleware(RequestLogMiddleware)
