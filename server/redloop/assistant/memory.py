"""The company's standards and AHJ notes."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from redloop.access import (
    SUPERVISOR_ROLES,
    Actor,
    load_company_record,
    load_company_record_for_write,
    require_role,
)
from redloop.assistant.schemas import MemoryInput
from redloop.models.assistant import CompanyMemory


def list_memories(session: Session, actor: Actor) -> list[CompanyMemory]:
    statement = select(CompanyMemory).where(CompanyMemory.company_id == actor.company_id)
    return list(session.scalars(statement.order_by(CompanyMemory.created_at.desc())))


def add_memory(session: Session, actor: Actor, memory: MemoryInput) -> CompanyMemory:
    require_role(actor, SUPERVISOR_ROLES)
    session.execute(
        insert(CompanyMemory)
        .values(company_id=actor.company_id, author_id=actor.id, **memory.model_dump())
        .on_conflict_do_nothing()
    )
    return load_company_record(session, actor, CompanyMemory, memory.id)


def load_memory_for_write(session: Session, actor: Actor, memory_id: UUID) -> CompanyMemory:
    require_role(actor, SUPERVISOR_ROLES)
    return load_company_record_for_write(session, actor, CompanyMemory, memory_id)


def update_memory(session: Session, actor: Actor, memory: MemoryInput) -> None:
    stored_memory = load_memory_for_write(session, actor, memory.id)
    stored_memory.kind = memory.kind
    stored_memory.text = memory.text


def delete_memory(session: Session, actor: Actor, memory_id: UUID) -> None:
    session.delete(load_memory_for_write(session, actor, memory_id))
