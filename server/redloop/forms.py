"""Validates a submitted HTML form, and keeps its values and errors for rendering it again."""

from collections.abc import AsyncIterator, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Annotated, BinaryIO, TypeVar

from fastapi import Depends, Request
from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails
from starlette.datastructures import FormData, UploadFile

from redloop.errors import ErrorCode, ServiceError
from redloop.html_responses import get_error_message
from redloop.wire import sanitize_title

ModelT = TypeVar("ModelT", bound=BaseModel)

INVALID_FIELDS_MESSAGE = "Nothing was saved. Check the marked fields."
DEFAULT_FIELD_MESSAGE = "This isn’t a valid entry."
FIELD_MESSAGES_BY_ERROR_TYPE = {
    "missing": "Fill this in.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "date_from_datetime_parsing": "Enter a date.",
}


class FormRejectedError(Exception):
    """A refusal in the user's words, shown beside `field_name` or else above the form."""

    def __init__(self, message: str, field_name: str | None = None) -> None:
        super().__init__(message)
        self.field_name = field_name


@dataclass(frozen=True)
class FieldMessage:
    field_name: str
    text: str


# The user's words for a code. A plain string is shown above the form.
ErrorMessages = Mapping[ErrorCode, str | FieldMessage]


@dataclass
class HtmlForm:
    values: FormData
    is_submitted: bool
    status_code: int = 200
    error_message: str | None = None
    field_errors: dict[str, str] = field(default_factory=dict)

    def parse_model(self, model: type[ModelT], **fixed_values: object) -> ModelT:
        """Validate the values, plus `fixed_values`, as `model`. A blank field counts as absent."""
        # Browsers submit CRLF, but count one character against `maxlength`.
        values = {
            name: value.replace("\r\n", "\n")
            for name, value in self.values.items()
            if isinstance(value, str) and value.strip()
        }
        return model.model_validate(values | fixed_values, by_alias=False, by_name=True)

    def list_files(self, field_name: str) -> list[tuple[str, BinaryIO]]:
        """Return the name and the content of each file that was chosen in `field_name`."""
        return [
            (sanitize_title(part.filename), part.file)
            for part in self.values.getlist(field_name)
            if isinstance(part, UploadFile) and part.filename
        ]

    def require_files(self, field_name: str, missing_message: str) -> list[tuple[str, BinaryIO]]:
        files = self.list_files(field_name)
        if not files:
            raise FormRejectedError(missing_message, field_name)
        return files

    @contextmanager
    def capture_errors(self, messages: ErrorMessages | None = None) -> Iterator[None]:
        """Suppress and record a refusal. `messages` overrides the default words of a code."""
        try:
            yield
        except ValidationError as error:
            for details in error.errors():
                self.field_errors[".".join(map(str, details["loc"]))] = _describe_error(details)
            self._record_error(INVALID_FIELDS_MESSAGE)
        except FormRejectedError as error:
            if error.field_name:
                self.field_errors[error.field_name] = str(error)
            self._record_error(INVALID_FIELDS_MESSAGE if error.field_name else str(error))
        except ServiceError as error:
            message = (messages or {}).get(error.code) or get_error_message(error.code)
            if isinstance(message, FieldMessage):
                self.field_errors[message.field_name] = message.text
                message = INVALID_FIELDS_MESSAGE
            self._record_error(message, error.code)

    def _record_error(self, message: str, code: ErrorCode = ErrorCode.VALIDATION_FAILED) -> None:
        self.error_message = message
        self.status_code = code.http_status


async def read_form(request: Request) -> AsyncIterator[HtmlForm]:
    async with request.form() as values:
        yield HtmlForm(values, is_submitted=request.method == "POST")


CurrentForm = Annotated[HtmlForm, Depends(read_form)]


def _describe_error(details: ErrorDetails) -> str:
    if details["loc"] == ("email",) and details["type"] == "value_error":
        return "Enter an address like name@company.com."
    message = FIELD_MESSAGES_BY_ERROR_TYPE.get(details["type"], DEFAULT_FIELD_MESSAGE)
    return message.format_map(details.get("ctx", {}))
