"""Streams an answer to the browser from its stored row, so any API worker can serve it."""

import asyncio
from collections.abc import AsyncIterator
from urllib.parse import urlsplit
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.sse import EventSourceResponse, ServerSentEvent
from markupsafe import Markup

from redloop.assistant.answers import find_answer, load_answer
from redloop.assistant.dispatcher import CurrentSocketServer
from redloop.assistant.schemas import MessageRecord
from redloop.dependencies import CurrentRuntime, DatabaseSession
from redloop.markdown import render_markdown
from redloop.models.assistant import MessageStatus
from redloop.office.page import OfficeActor
from redloop.templating import render_template

POLL_INTERVAL_SECONDS = 0.15
# Then the browser reconnects, which checks its session and the answer's lease again.
POLLS_PER_CONNECTION = 60
RECONNECT_DELAY_MILLISECONDS = 300

router = APIRouter(prefix="/assistant")


def render_answer(answer: MessageRecord) -> Markup:
    html = render_template(
        "office/assistant/answer.html",
        answer=answer,
        text_html=render_markdown(answer.text),
        hosts_by_url={source.url: urlsplit(source.url).hostname for source in answer.sources},
    )
    return Markup(html)


def require_own_answer(
    conversation_id: UUID, message_id: UUID, session: DatabaseSession, actor: OfficeActor
) -> None:
    load_answer(session, actor, conversation_id, message_id)


@router.get(
    "/{conversation_id}/messages/{message_id}/stream",
    response_class=EventSourceResponse,
    dependencies=[Depends(require_own_answer)],
)
async def stream_answer(
    message_id: UUID,
    runtime: CurrentRuntime,
    actor: OfficeActor,
    socket_server: CurrentSocketServer,
) -> AsyncIterator[ServerSentEvent]:
    await socket_server.end_expired_answers(actor.id)
    sent_sequence = None
    for _ in range(POLLS_PER_CONNECTION):
        answer = await asyncio.to_thread(find_answer, runtime, message_id)
        if answer is None:
            return
        if answer.sequence != sent_sequence:
            sent_sequence = answer.sequence
            html = await asyncio.to_thread(render_answer, answer)
            update = {"status": answer.status, "html": html}
            yield ServerSentEvent(data=update, retry=RECONNECT_DELAY_MILLISECONDS)
        if answer.status is not MessageStatus.STREAMING:
            return
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
