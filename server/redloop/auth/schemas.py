from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field

from redloop.models.accounts import UserRole
from redloop.wire import RequiredLongText, RequiredShortText, ShortText, WireModel


class AuthorizationRequest(BaseModel):
    """The query of the sign-in page, with the parameter names of RFC 7636."""

    redirect_uri: RequiredShortText
    state: RequiredShortText
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]


class SignInForm(BaseModel):
    email: ShortText = ""
    password: str = ""


class AuthorizationCodeGrant(WireModel):
    code: RequiredShortText
    code_verifier: RequiredShortText
    redirect_uri: RequiredShortText


class RefreshTokenGrant(WireModel):
    refresh_token: RequiredLongText


class TokenPair(WireModel):
    access_token: str
    refresh_token: str


class CompanyProfile(WireModel):
    id: UUID
    name: str
    active: bool
    brand_logo_url: str | None
    email_footer: str
    time_zone: str


class UserProfile(WireModel):
    id: UUID
    name: str
    email: str
    role: UserRole
    company: CompanyProfile
