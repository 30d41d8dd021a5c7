"""The field type of a list of recipients that a user typed."""

from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

from redloop.limits import MAX_RECIPIENT_COUNT
from redloop.wire import Sanitized

MAX_ADDRESS_LENGTH = 254


def normalize_address(address: str) -> str:
    """Return the ASCII form of `address`, which needs no SMTP extension."""
    if "=?" in address:
        raise ValueError("address contains the start of an RFC 2047 encoded word")
    validated = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    return f"{validated.local_part}@{validated.ascii_domain}"


def remove_duplicate_addresses(value: object) -> object:
    if not isinstance(value, list):
        return value
    addresses_by_key: dict[str, object] = {}
    for address in value:
        addresses_by_key.setdefault(str(address).strip().lower(), address)
    return list(addresses_by_key.values())


RecipientAddress = Annotated[
    str,
    StringConstraints(max_length=MAX_ADDRESS_LENGTH),
    Sanitized,
    AfterValidator(normalize_address),
]
RecipientList = Annotated[
    list[RecipientAddress],
    Field(min_length=1, max_length=MAX_RECIPIENT_COUNT),
    BeforeValidator(remove_duplicate_addresses),
]
