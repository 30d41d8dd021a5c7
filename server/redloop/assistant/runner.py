"""Runs one answer in the API process, whatever its clients' connections do."""

import asyncio
import time
from uuid import UUID

import structlog

from redloop.access import Actor
from redloop.assistant.answer_buffer import AnswerBuffer
from redloop.assistant.answers import find_answer, save_answer
from redloop.assistant.socket_server import AnswerSocketServer
from redloop.assistant.tool_loop import run_tool_loop
from redloop.integrations.protocols import IntegrationError
from redloop.models.assistant import MessageStatus
from redloop.runtime import Runtime

FLUSH_INTERVAL_SECONDS = 0.1
# Also bounds how long a silent model keeps running after a stop.
LEASE_RENEWAL_INTERVAL_SECONDS = 1
ANSWER_TIMEOUT_SECONDS = 15 * 60

logger = structlog.get_logger()


async def run_answer(
    runtime: Runtime, socket_server: AnswerSocketServer, actor: Actor, answer_id: UUID
) -> None:
    answer = await asyncio.to_thread(find_answer, runtime, answer_id)
    if answer is None:
        return
    buffer = AnswerBuffer(answer)
    generation = asyncio.create_task(_generate_answer(runtime, actor, buffer))
    save_time = time.monotonic()
    try:
        while answer.status is MessageStatus.STREAMING:
            await asyncio.wait([generation], timeout=FLUSH_INTERVAL_SECONDS)
            answer, events = buffer.flush_events()
            if not events and time.monotonic() - save_time < LEASE_RENEWAL_INTERVAL_SECONDS:
                continue
            # Saving comes first, so that the stored message includes every event ever emitted.
            if not await asyncio.to_thread(save_answer, runtime, answer):
                return
            save_time = time.monotonic()
            await socket_server.emit_events(actor.id, events)
    finally:
        generation.cancel()
        await asyncio.wait([generation])


async def _generate_answer(runtime: Runtime, actor: Actor, buffer: AnswerBuffer) -> None:
    status = MessageStatus.FAILED
    try:
        async with asyncio.timeout(ANSWER_TIMEOUT_SECONDS):
            await run_tool_loop(runtime, actor, buffer)
        status = MessageStatus.DONE
    except (IntegrationError, TimeoutError) as error:
        logger.warning("answer_failed", answer_id=str(buffer.answer.id), reason=repr(error))
    except Exception:
        logger.exception("answer_crashed", answer_id=str(buffer.answer.id))
    finally:
        buffer.end_answer(status)
