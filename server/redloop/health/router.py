from fastapi import APIRouter
from sqlalchemy import select

from redloop.dependencies import DatabaseSession

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Succeed while the process serves requests. Phones use it as their connectivity probe."""


@router.get("/ready", status_code=204)
def check_readiness(session: DatabaseSession) -> None:
    """Succeed while the database is reachable."""
    session.execute(select(1))
