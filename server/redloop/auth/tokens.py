"""Signs and verifies JWTs."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from jose import JOSEError, jwt
from pydantic import BaseModel

from redloop.models.accounts import UserRole
from redloop.models.base import get_current_time
from redloop.settings import Settings

ALGORITHM = "HS256"


class TokenAudience(StrEnum):
    ACCESS = "redloop:access"
    REFRESH = "redloop:refresh"
    OFFICE = "redloop:office"


class TokenClaims(BaseModel):
    """`company_id` and `role` inform the client; the server reads both from the database."""

    sub: UUID
    company_id: UUID
    role: UserRole
    session_id: UUID
    generation: int


def encode_token(
    settings: Settings, claims: TokenClaims, audience: TokenAudience, lifetime: timedelta
) -> str:
    issued_at = get_current_time()
    payload = claims.model_dump(mode="json")
    payload["jti"] = str(uuid4())
    payload |= {"aud": audience.value, "iat": issued_at, "exp": issued_at + lifetime}
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str, audience: TokenAudience) -> TokenClaims | None:
    """Return None for a token that is malformed, forged, expired or for another audience."""
    try:
        payload = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=audience.value,
            options={"require_exp": True, "require_sub": True, "require_aud": True},
        )
    except JOSEError:
        return None
    return TokenClaims.model_validate(payload)
