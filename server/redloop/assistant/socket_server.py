"""Sends an answer's events to each open client of its user, over Socket.IO."""

import asyncio
from collections.abc import Callable, Iterable
from contextlib import suppress
from uuid import UUID

import socketio
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from redloop.access import require_active_company
from redloop.assistant.answer_buffer import NamedEvent, build_end_event
from redloop.assistant.answers import fail_expired_answers
from redloop.auth.sessions import authenticate_token
from redloop.auth.tokens import TokenAudience
from redloop.errors import ErrorCode, ServiceError
from redloop.runtime import Runtime
from redloop.wire import remove_unstorable_characters

ACCESS_CHECK_INTERVAL_SECONDS = 5
REDIS_CONNECT_TIMEOUT_SECONDS = 2
# A client sends nothing but its token.
MAX_PACKET_BYTES = 8192


class AnswerSocketServer:
    def __init__(self, get_runtime: Callable[[], Runtime]) -> None:
        self._get_runtime = get_runtime
        self._monitor_tasks: dict[str, asyncio.Task[None]] = {}
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=_create_client_manager(get_runtime().settings.redis_url),
            # Long polling would need every request of a client to reach the same worker.
            transports=["websocket"],
            # No cookie authenticates a socket, so a page of another origin gains nothing.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_PACKET_BYTES,
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self.asgi_app = socketio.ASGIApp(self._server, socketio_path=None)

    async def emit_events(self, user_id: UUID, events: Iterable[NamedEvent]) -> None:
        for name, event in events:
            await self._server.emit(name, event.model_dump(mode="json"), room=str(user_id))

    async def end_expired_answers(self, user_id: UUID) -> None:
        answers = await asyncio.to_thread(fail_expired_answers, self._get_runtime(), user_id)
        await self.emit_events(user_id, map(build_end_event, answers))

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object) -> None:
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            user_id = await self._authenticate_token(token)
        except ServiceError as error:
            body = {"code": error.code, "detail": error.detail}
            raise SocketRefusedError(error.code, body) from error
        await self._server.enter_room(socket_id, str(user_id))
        self._monitor_tasks[socket_id] = asyncio.create_task(self._monitor_socket(socket_id, token))

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        if task := self._monitor_tasks.pop(socket_id, None):
            task.cancel()

    async def _monitor_socket(self, socket_id: str, token: str) -> None:
        """Disconnect once `token` can no longer be confirmed to give access."""
        with suppress(ServiceError, SQLAlchemyError):
            while True:
                await asyncio.sleep(ACCESS_CHECK_INTERVAL_SECONDS)
                user_id = await self._authenticate_token(token)
                # The user's other sockets need these events even if this one closes meanwhile.
                await asyncio.shield(self.end_expired_answers(user_id))
        # Removed first, or the disconnect handler would cancel the task that is running it.
        del self._monitor_tasks[socket_id]
        await self._server.disconnect(socket_id, ignore_queue=True)

    async def _authenticate_token(self, token: str) -> UUID:
        try:
            user = await asyncio.to_thread(
                authenticate_token,
                self._get_runtime(),
                remove_unstorable_characters(token),
                TokenAudience.ACCESS,
            )
        except SQLAlchemyError as error:
            detail = "the database is unavailable"
            raise ServiceError(ErrorCode.SERVICE_UNAVAILABLE, detail) from error
        require_active_company(user)
        return user.id


def _create_client_manager(redis_url: str) -> socketio.AsyncManager:
    if redis_url == "memory://":
        return socketio.AsyncManager()
    redis_options = {"socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS}
    return socketio.AsyncRedisManager(redis_url, "redloop-assistant", redis_options=redis_options)
