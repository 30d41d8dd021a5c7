"""The `Annotated` aliases that routers take as parameters."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from redloop.access import Actor, create_phone_actor, require_active_company
from redloop.auth.sessions import authenticate_token
from redloop.auth.tokens import TokenAudience
from redloop.database import POOL_SIZE
from redloop.errors import ErrorCode, ServiceError
from redloop.models.accounts import User
from redloop.runtime import Runtime


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


def open_session(runtime: CurrentRuntime) -> Iterator[Session]:
    with runtime.session_factory.begin() as session:
        yield session


# With the default scope the commit would run after the response, hiding a failure behind a 200.
# A request keeps its connection while it waits for a thread. Without `max_concurrency`, all threads
# could be waiting for a connection at that moment, which is a deadlock.
DatabaseSession = Annotated[
    Session, Depends(open_session, scope="function", max_concurrency=POOL_SIZE)
]

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def authenticate_request(runtime: CurrentRuntime, credentials: BearerCredentials) -> User:
    if credentials is None:
        raise ServiceError(ErrorCode.ACCESS_TOKEN_INVALID, "Authorization header is missing")
    return authenticate_token(runtime, credentials.credentials, TokenAudience.ACCESS)


# The user's company may be inactive; all routes but /me take CurrentActor.
AuthenticatedUser = Annotated[User, Depends(authenticate_request)]


async def get_actor(user: AuthenticatedUser) -> Actor:
    require_active_company(user)
    return create_phone_actor(user)


CurrentActor = Annotated[Actor, Depends(get_actor)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
