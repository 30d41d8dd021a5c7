from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from redloop.access import Actor
from redloop.models.operations import AppliedOperation
from redloop.wire import WireModel


class OperationReceipt(WireModel):
    """Echoes the Idempotency-Key, which a captive portal's 200 response cannot do."""

    operation_id: UUID


def claim_operation(session: Session, actor: Actor, operation_id: UUID) -> bool:
    """Store `operation_id` in the transaction that makes its change; return False for a replay.

    A concurrent duplicate waits on the unique constraint until the first transaction ends.
    """
    inserted_id = session.scalar(
        insert(AppliedOperation)
        .values(user_id=actor.id, operation_id=operation_id)
        .on_conflict_do_nothing()
        .returning(AppliedOperation.operation_id)
    )
    return inserted_id is not None
