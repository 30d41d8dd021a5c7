"""Fixed-window rate limits, counted in PostgreSQL so that all API workers share them."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from redloop.errors import ErrorCode, ServiceError
from redloop.models.rate_limits import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


def count_attempt(session: Session, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`, or raise if that exceeds `limit`."""
    key = _build_key(limit, subject)
    session.execute(
        delete(RateLimitCounter).where(
            RateLimitCounter.key == key, RateLimitCounter.expires_at < func.now()
        )
    )
    attempt_count = session.execute(
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, expires_at=func.now() + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={"attempt_count": RateLimitCounter.attempt_count + 1},
        )
        .returning(RateLimitCounter.attempt_count)
    ).scalar_one()
    if attempt_count > limit.max_attempt_count:
        detail = f"{limit.name} exceeds {limit.max_attempt_count} attempts in {limit.window}"
        raise ServiceError(ErrorCode.RATE_LIMITED, detail)


def subtract_attempt(session: Session, limit: RateLimit, subject: str) -> None:
    session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == _build_key(limit, subject))
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


def clear_attempts(session: Session, limit: RateLimit, subject: str) -> None:
    key = _build_key(limit, subject)
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


def _build_key(limit: RateLimit, subject: str) -> str:
    return f"{limit.name}:{subject}"
