from fastapi import APIRouter, Response
from sqlalchemy import select

from redloop.auth import service, sessions
from redloop.auth.schemas import (
    AuthorizationCodeGrant,
    CompanyProfile,
    RefreshTokenGrant,
    TokenPair,
    UserProfile,
)
from redloop.auth.tokens import TokenAudience
from redloop.dependencies import AuthenticatedUser, CurrentActor, CurrentRuntime, DatabaseSession
from redloop.errors import ErrorCode, ServiceError
from redloop.models.accounts import Company

COMPANY_LOGO_PATH = "/me/company-logo"

router = APIRouter(tags=["auth"])


@router.post("/auth/token")
def exchange_authorization_code(
    grant: AuthorizationCodeGrant, session: DatabaseSession, runtime: CurrentRuntime
) -> TokenPair:
    return service.exchange_authorization_code(session, runtime.settings, grant)


@router.post("/auth/refresh")
def rotate_refresh_token(grant: RefreshTokenGrant, runtime: CurrentRuntime) -> TokenPair:
    return sessions.rotate_refresh_token(runtime, grant.refresh_token)


@router.post("/auth/revoke", status_code=204)
def revoke_session(grant: RefreshTokenGrant, runtime: CurrentRuntime) -> None:
    sessions.revoke_token_session(runtime, grant.refresh_token, TokenAudience.REFRESH)


@router.get("/me")
async def get_current_user(user: AuthenticatedUser) -> UserProfile:
    company = CompanyProfile(
        id=user.company.id,
        name=user.company.name,
        active=user.company.active,
        brand_logo_url=COMPANY_LOGO_PATH if user.company.has_logo else None,
        email_footer=user.company.email_footer,
        time_zone=user.company.time_zone,
    )
    return UserProfile(
        id=user.id, name=user.name, email=user.email, role=user.role, company=company
    )


@router.get(COMPANY_LOGO_PATH, response_class=Response)
def get_company_logo(session: DatabaseSession, actor: CurrentActor) -> Response:
    logo_png = session.scalar(select(Company.logo_png).where(Company.id == actor.company_id))
    if logo_png is None:
        raise ServiceError(ErrorCode.NOT_FOUND, f"company_id={actor.company_id} has no logo")
    return Response(logo_png, media_type="image/png")
