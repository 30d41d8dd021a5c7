"""Each test sends a request to every route, and compares the results by request line."""

from dataclasses import replace

import pytest
from fastapi.routing import iter_route_contexts

from redloop.models.accounts import UserRole
from redloop.models.base import Base, ProjectEntity
from redloop.models.projects import Project, ProjectAssignment
from redloop.models.rate_limits import RateLimitCounter
from tests.access.api_routes import API_ROUTES
from tests.access.office_routes import OFFICE_ROUTES
from tests.access.routes import PLACEHOLDER

ROUTES = API_ROUTES + OFFICE_ROUTES
GET_ROUTES = [route for route in ROUTES if route.method == "GET"]
PUBLIC_REQUEST_LINES = {
    *("GET /health/live", "GET /health/ready"),
    *("POST /auth/token", "POST /auth/refresh", "POST /auth/revoke"),
    *("GET /auth/authorize", "POST /auth/authorize"),
    *("GET /auth/forgot-password", "POST /auth/forgot-password"),
    *("GET /auth/set-password", "POST /auth/set-password"),
    *("GET /office/sign-in", "POST /office/sign-in", "POST /office/sign-out"),
    # test_socket_access.py covers the socket.
    *("MOUNT /static", "MOUNT /socket.io"),
}
OUTCOMES_BY_STATUS = {
    200: "allowed",
    204: "allowed",
    303: "allowed",
    401: "unauthenticated",
    403: "forbidden",
    409: "conflict",
}


def classify_response(response):
    if response.headers.get("Location", "").startswith("/office/sign-in"):
        return "unauthenticated"
    return OUTCOMES_BY_STATUS.get(response.status_code, response.status_code)


def omit_expected(outcomes, *expected_outcomes):
    return {key: outcome for key, outcome in outcomes.items() if outcome not in expected_outcomes}


def normalize_request_line(request_line):
    return PLACEHOLDER.sub("{}", request_line.partition("?")[0])


@pytest.fixture
def collect_outcomes(send_request):
    def collect_outcomes(tenant, routes=ROUTES):
        return {
            route.request_line: classify_response(send_request(tenant, route)) for route in routes
        }

    return collect_outcomes


@pytest.fixture
def send_foreign_ids(send_request, get_authorized_tenant, create_tenant):
    """Replaces one id at a time, in each request that has it, with another company's."""
    foreign_rows = create_tenant().rows

    def send_foreign_ids(placeholder_prefix=""):
        foreign_ids = {placeholder_prefix + name: row.id for name, row in foreign_rows.items()}
        return {
            (route.request_line, name): classify_response(
                send_request(get_authorized_tenant(route), route, **{name: foreign_ids[name]})
            )
            for route in ROUTES
            for name in route.placeholders
            if name in foreign_ids
        }

    return send_foreign_ids


@pytest.fixture
def dump_database(runtime):
    def dump_database():
        tables = set(Base.metadata.sorted_tables) - {RateLimitCounter.__table__}
        with runtime.engine.connect() as connection:
            return {table.name: connection.execute(table.select()).all() for table in tables}

    return dump_database


def test_every_route_is_listed(app):
    served_lines = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["MOUNT"]
    }
    listed_lines = PUBLIC_REQUEST_LINES | {route.request_line for route in ROUTES}

    assert set(map(normalize_request_line, served_lines)) == set(
        map(normalize_request_line, listed_lines)
    )


@pytest.mark.parametrize("role", UserRole)
def test_listed_role_is_allowed(create_tenant, send_request, role):
    reader = create_tenant(role)

    outcomes = {
        route.request_line: classify_response(
            send_request(reader if route.method == "GET" else create_tenant(role), route)
        )
        for route in ROUTES
        if role in route.roles
    }

    assert omit_expected(outcomes, "allowed") == {}


@pytest.mark.parametrize("role", UserRole)
def test_unlisted_role_is_forbidden(create_tenant, collect_outcomes, role):
    routes = [route for route in ROUTES if role not in route.roles]

    outcomes = collect_outcomes(create_tenant(role), routes)

    assert omit_expected(outcomes, "forbidden") == {}


@pytest.mark.parametrize("role", UserRole)
def test_record_of_a_coworker_requires_a_listed_role(
    create_tenant, create_user, insert_row, sign_in_user, send_request, role
):
    def sign_in_coworker():
        rows = create_tenant(UserRole.TECH).rows
        coworker = create_user(company_id=rows["company_id"].id, role=role)
        insert_row(ProjectAssignment(project_id=rows["project_id"].id, user_id=coworker.id))
        return sign_in_user(rows, coworker)

    routes = [route for route in ROUTES if route.coworker_roles is not None]

    outcomes = {
        route.request_line: classify_response(send_request(sign_in_coworker(), route))
        for route in routes
    }

    assert outcomes == {
        route.request_line: "allowed" if role in route.coworker_roles else "forbidden"
        for route in routes
    }


def test_request_without_a_token_is_unauthenticated(create_tenant, collect_outcomes):
    outcomes = collect_outcomes(replace(create_tenant(), api_headers={}, office_headers={}))

    assert omit_expected(outcomes, "unauthenticated") == {}


def test_disabled_user_is_unauthenticated(create_tenant, collect_outcomes, update_row):
    tenant = create_tenant()
    update_row(tenant.rows["user_id"], is_disabled=True)

    assert omit_expected(collect_outcomes(tenant), "unauthenticated") == {}


@pytest.mark.parametrize("role", [UserRole.PM, UserRole.ADMIN])
def test_inactive_company_reaches_only_the_profile(
    create_tenant, collect_outcomes, update_row, role
):
    tenant = create_tenant(role)
    update_row(tenant.rows["company_id"], active=False)

    assert omit_expected(collect_outcomes(tenant), "forbidden") == {"GET /me": "allowed"}


def test_unassigned_project_is_forbidden(create_tenant, collect_outcomes):
    tenant = create_tenant(is_assigned=False)
    names = {name for name, row in tenant.rows.items() if isinstance(row, Project | ProjectEntity)}
    routes = [route for route in ROUTES if names.intersection(route.placeholders)]

    assert omit_expected(collect_outcomes(tenant, routes), "forbidden") == {}


@pytest.mark.parametrize("role", [UserRole.PM, UserRole.ADMIN])
def test_records_of_another_company_are_forbidden(create_tenant, collect_outcomes, role):
    tenant = replace(create_tenant(role), rows=create_tenant().rows)
    routes = [route for route in ROUTES if tenant.rows.keys() & route.placeholders]

    assert omit_expected(collect_outcomes(tenant, routes), "forbidden") == {}


@pytest.mark.parametrize(
    ("placeholder_prefix", "expected_outcomes"),
    [("", ["forbidden"]), ("new_", ["forbidden", "conflict"])],
    ids=["as_a_reference", "for_a_new_record"],
)
def test_id_of_another_company_is_refused_without_a_change(
    send_foreign_ids, dump_database, placeholder_prefix, expected_outcomes
):
    rows_before = dump_database()

    outcomes = send_foreign_ids(placeholder_prefix)

    assert omit_expected(outcomes, *expected_outcomes) == {}
    assert dump_database() == rows_before


def test_no_response_has_text_of_another_company(create_tenant, send_request):
    create_tenant(text="Summit Alarm")
    tenant = create_tenant(UserRole.ADMIN)

    responses = [send_request(tenant, route) for route in GET_ROUTES]

    assert [response.url for response in responses if "Summit Alarm" in response.text] == []


def test_no_office_page_renders_stored_text_as_markup(create_tenant, send_request):
    tenant = create_tenant(UserRole.ADMIN, text='"><marquee>')

    responses = [send_request(tenant, route) for route in GET_ROUTES if route.is_office]

    pages = [page for page in responses if "html" in page.headers.get("Content-Type", "")]
    assert [page.url for page in pages if "<marquee>" in page.text] == []
