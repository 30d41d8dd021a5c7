from fastapi import Request
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from redloop.error_handlers import build_body_limit_response
from redloop.limits import MAX_JSON_BODY_BYTES


class BodyLimitMiddleware:
    """Limits request bodies to MAX_JSON_BODY_BYTES, or to the route's own `max_body_size`.

    Starlette's limiter bypasses the exception handlers with a plain-text 413; this replaces it.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.limited_app = RequestBodyLimitMiddleware(app, MAX_JSON_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def replace_refusal(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_refusal(message):
                is_replaced = True
                await build_body_limit_response(Request(scope))(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.limited_app(scope, receive, replace_refusal)


def _is_plain_text_refusal(message: Message) -> bool:
    if message["type"] != "http.response.start" or message["status"] != 413:
        return False
    return Headers(raw=message["headers"]).get("Content-Type", "").startswith("text/plain")
