"""The base model and field types of every request and response body."""

import re
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from redloop.errors import ErrorCode
from redloop.limits import MAX_ATTACHED_PHOTO_COUNT, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH

# psycopg raises on NUL and on lone surrogates.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def remove_unstorable_characters(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", text)


def sanitize_title(text: str) -> str:
    """Truncate a name that the user did not type, and so cannot be asked to shorten."""
    return remove_unstorable_characters(text)[:MAX_TITLE_LENGTH]


def sanitize_string(value: object) -> object:
    return remove_unstorable_characters(value).strip() if isinstance(value, str) else value


Sanitized = BeforeValidator(sanitize_string)

ShortText = Annotated[str, StringConstraints(max_length=MAX_TITLE_LENGTH), Sanitized]
RequiredShortText = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH), Sanitized
]
LongText = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH), Sanitized]
RequiredLongText = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_TEXT_LENGTH), Sanitized
]
# The bounds keep conversion to any time zone inside the range of `datetime`.
Timestamp = Annotated[
    AwareDatetime, Field(gt=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]
SheetFraction = Annotated[float, Field(ge=0, le=1)]
PhotoKeys = Annotated[list[UUID], Field(max_length=MAX_ATTACHED_PHOTO_COUNT)]


class WireModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class ErrorBody(WireModel):
    code: ErrorCode
    detail: str
