from dataclasses import dataclass
from uuid import uuid4

import pytest

from redloop.integrations.protocols import ContentDelta, Integrations
from redloop.media.storage import MediaVariant, get_media_path
from redloop.models.accounts import UserRole
from redloop.models.base import ProjectEntity
from redloop.models.projects import ProjectAssignment
from redloop.office.cookies import SESSION_COOKIE_NAME, issue_session_token
from redloop.plans.storage import get_overview_path, get_thumbnail_path, get_tile_path
from redloop.versioning import begin_project_write
from tests.access.tenant_rows import (
    IMAGE_BYTES,
    RECORD_TIME,
    build_tenant_rows,
    create_email_address,
)

CONSTANT_VALUES = {
    "title": "Level 2",
    "text": "Boxes are set.",
    "variant": "display",
    "column": 0,
    "row": 0,
    "updated_at": RECORD_TIME.isoformat(),
}


class FixedLanguageModel:
    async def stream_chat(self, _request):
        yield ContentDelta("Turn on 1, 3 and 6.")


class DiscardingMailer:
    async def send_message(self, _message):
        return []


@dataclass
class Tenant:
    """A company's records, and the credentials of a user of that company."""

    rows: dict
    api_headers: dict
    office_headers: dict

    def build_values(self):
        ids = {name: str(row.id) for name, row in self.rows.items()}
        new_ids = {f"new_{name}": str(uuid4()) for name in self.rows}
        return CONSTANT_VALUES | ids | new_ids | {"email": create_email_address()}

    def build_request(self, route, **values):
        credentials = self.office_headers if route.is_office else self.api_headers
        headers = credentials | {"Sec-Fetch-Site": "same-origin", "Idempotency-Key": str(uuid4())}
        return route.build_request(self.build_values() | values) | {"headers": headers}


@pytest.fixture
def integrations():
    return Integrations(mailer=DiscardingMailer(), language_model=FixedLanguageModel())


@pytest.fixture
def client(anonymous_client):
    with anonymous_client:
        yield anonymous_client


@pytest.fixture
def send_request(client):
    def send_request(tenant, route, **values):
        return client.request(**tenant.build_request(route, **values))

    return send_request


@pytest.fixture
def sign_in_user(runtime, issue_tokens):
    def sign_in_user(rows, user):
        with runtime.session_factory.begin() as session:
            cookie = f"{SESSION_COOKIE_NAME}={issue_session_token(session, runtime.settings, user)}"
        authorization = f"Bearer {issue_tokens(user).access_token}"
        return Tenant(rows, {"Authorization": authorization}, {"Cookie": cookie})

    return sign_in_user


@pytest.fixture
def create_tenant(runtime, sign_in_user):
    def create_tenant(role=UserRole.PM, text="Cedar Ridge", is_assigned=True):
        rows = build_tenant_rows(role, text)
        project, user = rows["project_id"], rows["user_id"]
        with runtime.session_factory.begin() as session:
            for row in rows.values():
                if isinstance(row, ProjectEntity):
                    begin_project_write(session, project.id)
                session.add(row)
                session.flush()
            for member in [rows["pm_id"], user] if is_assigned else [rows["pm_id"]]:
                session.add(ProjectAssignment(project_id=project.id, user_id=member.id))
        write_images(runtime.settings, rows["media_id"], rows["revision_id"])
        return sign_in_user(rows, user)

    return create_tenant


@pytest.fixture
def get_authorized_tenant(create_tenant):
    """A PM may use every route except those for admins."""
    pm_tenant, admin_tenant = create_tenant(UserRole.PM), create_tenant(UserRole.ADMIN)
    return lambda route: pm_tenant if UserRole.PM in route.roles else admin_tenant


def write_images(settings, media_file, revision):
    for path in [
        *(get_media_path(settings, media_file, variant) for variant in MediaVariant),
        get_overview_path(settings, revision),
        get_thumbnail_path(settings, revision),
        get_tile_path(settings, revision, 0, 0),
    ]:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(IMAGE_BYTES)
