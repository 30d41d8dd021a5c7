"""Faults that a developer or an end-to-end test can switch on."""

import asyncio

from pydantic import Field
from starlette.datastructures import Headers
from starlette.responses import Response
from starlette.types import ASGIApp, Receive, Scope, Send

from redloop.error_handlers import build_error_response
from redloop.errors import ErrorCode
from redloop.wire import WireModel

UNAFFECTED_PATH_PREFIXES = ("/dev", "/static", "/office")


class Switches(WireModel):
    """The last three reset themselves once they have taken effect."""

    delay: bool = Field(default=False, title="Delay each request by 3 seconds")
    offline: bool = Field(default=False, title="Offline: refuse every request")
    forbidden: bool = Field(default=False, title="Answer 403 to every signed-in request")
    expire_tokens: bool = Field(default=False, title="Expire the access tokens in use")
    fail_next_report: bool = Field(default=False, title="Fail the next report")
    drop_next_stream: bool = Field(default=False, title="Drop the next answer in mid-stream")


class SwitchMiddleware:
    def __init__(self, app: ASGIApp, switches: Switches) -> None:
        self.app = app
        self.switches = switches
        self.seen_authorizations: set[str] = set()
        self.expired_authorizations: set[str] = set()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.app
        if scope["type"] == "http" and not scope["path"].startswith(UNAFFECTED_PATH_PREFIXES):
            if self.switches.delay:
                await asyncio.sleep(3)
            handler = self.build_refusal(Headers(scope=scope).get("Authorization")) or self.app
        await handler(scope, receive, send)

    def build_refusal(self, authorization: str | None) -> Response | None:
        if self.switches.offline:
            return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "switch offline is on")
        if authorization is None:
            return None
        self.seen_authorizations.add(authorization)
        if self.switches.expire_tokens:
            self.switches.expire_tokens = False
            self.expired_authorizations |= self.seen_authorizations
        if authorization in self.expired_authorizations:
            return build_error_response(ErrorCode.ACCESS_TOKEN_INVALID, "expired by a switch")
        if self.switches.forbidden:
            return build_error_response(ErrorCode.COMPANY_FORBIDDEN, "switch forbidden is on")
        return None
