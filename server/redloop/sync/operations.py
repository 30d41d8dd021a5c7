"""The parameter of every route that a phone's queue sends to."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated, Concatenate, ParamSpec
from uuid import UUID

from fastapi import Depends, Header
from sqlalchemy.orm import Session

from redloop.access import Actor
from redloop.dependencies import CurrentActor, CurrentRuntime
from redloop.runtime import Runtime
from redloop.sync.idempotency import OperationReceipt, claim_operation

ParametersT = ParamSpec("ParametersT")


@dataclass(frozen=True)
class IdempotentOperation:
    id: UUID
    runtime: Runtime
    actor: Actor

    def commit_change(
        self,
        apply_change: Callable[Concatenate[Session, Actor, ParametersT], None],
        *arguments: ParametersT.args,
        **keyword_arguments: ParametersT.kwargs,
    ) -> OperationReceipt:
        """Call `apply_change` unless this is a replay.

        The commit runs in the calling thread. With DatabaseSession the project's lock would be
        held while the request waits for another thread, and all threads may be waiting for it.
        """
        with self.runtime.session_factory.begin() as session:
            if claim_operation(session, self.actor, self.id):
                apply_change(session, self.actor, *arguments, **keyword_arguments)
        return OperationReceipt(operation_id=self.id)


async def get_operation(
    operation_id: Annotated[UUID, Header(alias="Idempotency-Key")],
    runtime: CurrentRuntime,
    actor: CurrentActor,
) -> IdempotentOperation:
    return IdempotentOperation(operation_id, runtime, actor)


CurrentOperation = Annotated[IdempotentOperation, Depends(get_operation)]
