"""The parameters of office routes. A form's route has this shape:

    with page.begin_submission() as session:
        service.create_task(session, page.actor, project_id, page.form.parse_model(TaskInput))
        return redirect_with_notice(tasks_url, "Task added.")
    return show_tasks(project_id, page)

The last line runs after a refusal, and renders the form with its values and errors.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from sqlalchemy.orm import Session

from redloop.access import MANAGER_ROLES, SUPERVISOR_ROLES, Actor, create_office_actor
from redloop.dependencies import CurrentRuntime, DatabaseSession
from redloop.forms import CurrentForm, ErrorMessages
from redloop.html_responses import OFFICE_PATH, render_page
from redloop.models.accounts import User
from redloop.office.cookies import NOTICE_COOKIE_NAME, read_notice
from redloop.office.dates import DateFormatter


async def get_office_user(request: Request) -> User:
    """Return the user that OfficeGuardMiddleware authenticated, with `company` loaded."""
    user: User = request.state.office_user
    return user


OfficeUser = Annotated[User, Depends(get_office_user)]


async def get_office_actor(user: OfficeUser) -> Actor:
    return create_office_actor(user)


OfficeActor = Annotated[Actor, Depends(get_office_actor)]


@dataclass
class OfficePage:
    request: Request
    runtime: CurrentRuntime
    user: OfficeUser
    actor: OfficeActor
    form: CurrentForm
    # After `form`, so that a slow upload does not count against the limit on open sessions.
    session: DatabaseSession

    def render_template(self, template_name: str, **context: object) -> HTMLResponse:
        notice = read_notice(self.request)
        response = render_page(
            template_name,
            self.form.status_code,
            actor=self.actor,
            company=self.user.company,
            is_manager=self.actor.role in MANAGER_ROLES,
            is_supervisor=self.actor.role in SUPERVISOR_ROLES,
            dates=DateFormatter(ZoneInfo(self.user.company.time_zone)),
            path=self.request.url.path,
            form=self.form,
            notice=notice,
            **context,
        )
        if notice:
            response.delete_cookie(NOTICE_COOKIE_NAME, path=OFFICE_PATH)
        return response

    @contextmanager
    def begin_submission(self, messages: ErrorMessages | None = None) -> Iterator[Session]:
        """Open a transaction. A refusal rolls it back, is recorded in `form` and is suppressed."""
        with self.form.capture_errors(messages), self.runtime.session_factory.begin() as session:
            yield session


CurrentPage = Annotated[OfficePage, Depends()]
