from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, Field

from redloop.emails.recipients import RecipientAddress
from redloop.limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from redloop.models.accounts import UserRole
from redloop.wire import LongText, RequiredShortText


@cache
def list_time_zones() -> list[str]:
    """Return UTC and the IANA names of the form Area/Location, which phones also know."""
    names = [name for name in available_timezones() if "/" in name and not name.startswith("Etc/")]
    return ["UTC", *sorted(names)]


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError(f"{time_zone} is not an IANA name such as America/Boise")
    return time_zone


AccountEmail = Annotated[RecipientAddress, AfterValidator(str.lower)]


class CompanyInput(BaseModel):
    name: RequiredShortText
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    email_footer: LongText = ""


class AccountInput(BaseModel):
    name: RequiredShortText
    email: AccountEmail
    role: UserRole


class PasswordResetInput(BaseModel):
    email: AccountEmail


class NewPasswordInput(BaseModel):
    password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
