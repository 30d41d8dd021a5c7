"""Conversations, each private to its user."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from redloop.access import Actor, load_company_record, load_company_record_for_write, require_author
from redloop.assistant.schemas import ConversationDetail, ConversationRecord, MessageRecord
from redloop.models.assistant import Conversation, ConversationMessage


def list_conversations(session: Session, actor: Actor) -> list[Conversation]:
    statement = select(Conversation).where(
        Conversation.user_id == actor.id, Conversation.title != ""
    )
    return list(session.scalars(statement.order_by(Conversation.updated_at.desc())))


def create_conversation(session: Session, actor: Actor, conversation_id: UUID) -> Conversation:
    session.execute(
        insert(Conversation)
        .values(id=conversation_id, company_id=actor.company_id, user_id=actor.id)
        .on_conflict_do_nothing()
    )
    return load_conversation(session, actor, conversation_id)


def load_conversation(session: Session, actor: Actor, conversation_id: UUID) -> Conversation:
    conversation = load_company_record(session, actor, Conversation, conversation_id)
    require_author(actor, conversation.user_id)
    return conversation


def load_conversation_for_write(
    session: Session, actor: Actor, conversation_id: UUID
) -> Conversation:
    conversation = load_company_record_for_write(session, actor, Conversation, conversation_id)
    require_author(actor, conversation.user_id)
    return conversation


def read_conversation(session: Session, actor: Actor, conversation_id: UUID) -> ConversationDetail:
    conversation = load_conversation(session, actor, conversation_id)
    messages = session.scalars(
        select(ConversationMessage)
        .where(ConversationMessage.conversation_id == conversation_id)
        .order_by(ConversationMessage.position)
    )
    return ConversationDetail(
        conversation=ConversationRecord.model_validate(conversation),
        messages=[MessageRecord.model_validate(message) for message in messages],
    )


def rename_conversation(
    session: Session, actor: Actor, conversation_id: UUID, title: str
) -> Conversation:
    conversation = load_conversation_for_write(session, actor, conversation_id)
    conversation.title = title
    return conversation


def delete_conversation(session: Session, actor: Actor, conversation_id: UUID) -> None:
    if session.get(Conversation, conversation_id, with_for_update=True) is not None:
        session.delete(load_conversation(session, actor, conversation_id))
