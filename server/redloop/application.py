from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel

from redloop.accounts.password_pages import router as password_pages_router
from redloop.assistant.router import router as assistant_router
from redloop.assistant.router import socket_documentation
from redloop.assistant.socket_server import AnswerSocketServer
from redloop.auth.router import router as auth_router
from redloop.auth.sign_in_page import router as sign_in_page_router
from redloop.body_limit import BodyLimitMiddleware
from redloop.bootstrap import create_runtime
from redloop.daily_logs.router import router as daily_logs_router
from redloop.error_handlers import register_error_handlers
from redloop.health.router import router as health_router
from redloop.integrations.protocols import Integrations
from redloop.markers.router import router as markers_router
from redloop.media.router import router as media_router
from redloop.office.middleware import OfficeGuardMiddleware
from redloop.office.router import router as office_router
from redloop.plans.router import router as plans_router
from redloop.project_tasks.router import router as project_tasks_router
from redloop.projects.router import router as projects_router
from redloop.rfis.router import router as rfis_router
from redloop.settings import Settings
from redloop.sync.router import router as sync_router
from redloop.walks.router import router as walks_router
from redloop.wiki.router import router as wiki_router
from redloop.wire import ErrorBody

ROUTERS = (
    assistant_router,
    auth_router,
    daily_logs_router,
    health_router,
    markers_router,
    media_router,
    office_router,
    password_pages_router,
    plans_router,
    project_tasks_router,
    projects_router,
    rfis_router,
    sign_in_page_router,
    sync_router,
    walks_router,
    wiki_router,
)


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    app = create_api()
    app.state.runtime = create_runtime(settings, integrations)
    app.state.socket_server = AnswerSocketServer(lambda: app.state.runtime)
    app.mount("/socket.io", app.state.socket_server.asgi_app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(OfficeGuardMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.mount("/static", StaticFiles(packages=[("redloop", "static")]), name="static")
    register_error_handlers(app)
    return app


def create_api() -> FastAPI:
    """Create the routes alone, which is all that the OpenAPI document needs."""
    api = FastAPI(
        title="Redloop",
        version=version("redloop"),
        openapi_url=None,
        generate_unique_id_function=_build_operation_id,
        webhooks=socket_documentation,
        responses={"4XX": {"model": ErrorBody}},
    )
    for router in ROUTERS:
        api.include_router(router)
    return api


def _build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
