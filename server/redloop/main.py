"""The API's production entry: `uvicorn redloop.main:app`."""

from redloop.application import create_app
from redloop.integrations.factory import create_integrations
from redloop.settings import Settings

settings = Settings()
app = create_app(settings, create_integrations(settings))
