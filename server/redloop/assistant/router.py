from uuid import UUID

from fastapi import APIRouter, Depends

from redloop.assistant import answers, memory, questions, service
from redloop.assistant.dispatcher import CurrentDispatcher, CurrentSocketServer
from redloop.assistant.schemas import (
    AnswerRetryInput,
    AssistantSocketEvents,
    AssistantStatus,
    ConversationDetail,
    ConversationInput,
    ConversationRecord,
    ConversationTitleInput,
    MemoryInput,
    MemoryRecord,
    MessageRecord,
    QuestionInput,
)
from redloop.dependencies import CurrentActor, CurrentRuntime, DatabaseSession

router = APIRouter(tags=["assistant"])
# OpenAPI describes what a server sends on its own as webhooks.
socket_documentation = APIRouter(responses={"default": {"description": "Not acknowledged."}})


@socket_documentation.post("socket.io", operation_id="receiveSocketEvents")
def document_socket_events(events: AssistantSocketEvents) -> None:
    """Connect to `/socket.io` with the websocket transport and `auth: {token: accessToken}`.

    A refusal is a `connect_error` whose `data` is an ErrorBody. The server disconnects a socket
    whose token has expired. Events are not replayed: after connecting, after a gap in `sequence`
    and on an unknown `messageId`, fetch the conversation and apply only the newer events.
    """


async def end_expired_answers(socket_server: CurrentSocketServer, actor: CurrentActor) -> None:
    await socket_server.end_expired_answers(actor.id)


@router.get("/assistant/status")
async def get_assistant_status(runtime: CurrentRuntime, _actor: CurrentActor) -> AssistantStatus:
    return AssistantStatus(is_configured=runtime.integrations.language_model is not None)


@router.get("/conversations")
def list_conversations(session: DatabaseSession, actor: CurrentActor) -> list[ConversationRecord]:
    """Newest first. A conversation is listed once its first question has given it a title."""
    return list(map(ConversationRecord.model_validate, service.list_conversations(session, actor)))


@router.post("/conversations")
def create_conversation(
    body: ConversationInput, session: DatabaseSession, actor: CurrentActor
) -> ConversationRecord:
    """Safe to repeat."""
    return ConversationRecord.model_validate(service.create_conversation(session, actor, body.id))


@router.get("/conversations/{conversation_id}", dependencies=[Depends(end_expired_answers)])
def get_conversation(
    conversation_id: UUID, session: DatabaseSession, actor: CurrentActor
) -> ConversationDetail:
    return service.read_conversation(session, actor, conversation_id)


@router.patch("/conversations/{conversation_id}")
def rename_conversation(
    conversation_id: UUID,
    body: ConversationTitleInput,
    session: DatabaseSession,
    actor: CurrentActor,
) -> ConversationRecord:
    conversation = service.rename_conversation(session, actor, conversation_id, body.title)
    return ConversationRecord.model_validate(conversation)


@router.delete("/conversations/{conversation_id}", status_code=204)
def delete_conversation(
    conversation_id: UUID, session: DatabaseSession, actor: CurrentActor
) -> None:
    """Safe to repeat."""
    service.delete_conversation(session, actor, conversation_id)


@router.post("/conversations/{conversation_id}/messages")
def ask_question(
    conversation_id: UUID,
    question: QuestionInput,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    actor: CurrentActor,
    dispatcher: CurrentDispatcher,
) -> ConversationDetail:
    """Start an answer. Safe to repeat.

    Refusals: `assistant_not_configured`, `rate_limited`, `status_conflict` while another answer
    streams, and `limit_exceeded` when the question and its sheets exceed the model's context.
    """
    if questions.add_question(session, runtime, actor, conversation_id, question):
        dispatcher.start_answer(actor, question.answer_id)
    return service.read_conversation(session, actor, conversation_id)


@router.post("/conversations/{conversation_id}/messages/{message_id}/stop")
def stop_answer(
    conversation_id: UUID,
    message_id: UUID,
    session: DatabaseSession,
    actor: CurrentActor,
    dispatcher: CurrentDispatcher,
) -> MessageRecord:
    """Safe to repeat."""
    answer = answers.stop_answer(session, actor, conversation_id, message_id)
    dispatcher.emit_end_event(actor, answer)
    return answer


@router.post(
    "/conversations/{conversation_id}/messages/{message_id}/retry",
    dependencies=[Depends(end_expired_answers)],
)
def retry_answer(
    conversation_id: UUID,
    message_id: UUID,
    retry: AnswerRetryInput,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    actor: CurrentActor,
    dispatcher: CurrentDispatcher,
) -> ConversationDetail:
    """Replace a failed or stopped answer with a new one. Safe to repeat."""
    answer_id = retry.answer_id
    if questions.replace_answer(session, runtime, actor, conversation_id, message_id, answer_id):
        dispatcher.start_answer(actor, answer_id)
    return service.read_conversation(session, actor, conversation_id)


@router.get("/company-memory")
def list_company_memory(session: DatabaseSession, actor: CurrentActor) -> list[MemoryRecord]:
    return list(map(MemoryRecord.model_validate, memory.list_memories(session, actor)))


@router.post("/company-memory")
def add_company_memory(
    body: MemoryInput, session: DatabaseSession, actor: CurrentActor
) -> MemoryRecord:
    """For a lead or PM. Safe to repeat."""
    return MemoryRecord.model_validate(memory.add_memory(session, actor, body))
