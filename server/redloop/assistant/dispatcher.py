"""Schedules what follows a request's commit, for the API and the office pages alike."""

from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends, Request

from redloop.access import Actor
from redloop.assistant.answer_buffer import build_end_event
from redloop.assistant.runner import run_answer
from redloop.assistant.schemas import MessageRecord
from redloop.assistant.socket_server import AnswerSocketServer
from redloop.dependencies import CurrentRuntime


async def get_socket_server(request: Request) -> AnswerSocketServer:
    socket_server: AnswerSocketServer = request.app.state.socket_server
    return socket_server


CurrentSocketServer = Annotated[AnswerSocketServer, Depends(get_socket_server)]


class AnswerDispatcher:
    def __init__(
        self, runtime: CurrentRuntime, socket_server: CurrentSocketServer, tasks: BackgroundTasks
    ) -> None:
        self._runtime = runtime
        self._socket_server = socket_server
        self._tasks = tasks

    def start_answer(self, actor: Actor, answer_id: UUID) -> None:
        self._tasks.add_task(run_answer, self._runtime, self._socket_server, actor, answer_id)

    def emit_end_event(self, actor: Actor, answer: MessageRecord) -> None:
        self._tasks.add_task(self._socket_server.emit_events, actor.id, [build_end_event(answer)])


CurrentDispatcher = Annotated[AnswerDispatcher, Depends()]
