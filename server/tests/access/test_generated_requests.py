"""No request, valid or not, causes a server error."""

from dataclasses import replace
from uuid import UUID, uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from redloop.application import create_api
from redloop.models.accounts import UserRole
from tests.access.api_routes import API_ROUTES
from tests.access.office_routes import OFFICE_ROUTES

SCHEMA = schemathesis.openapi.from_dict(create_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
EXAMPLE_COUNT = 10
PLACEHOLDERS_BY_FIELD = {"sheet_ids": "sheet_id", "sheet_revision_id": "revision_id"}
# Values that generation rarely produces, and the office's forms have no schema to generate from.
EDGE_VALUES = ["", "a\x00b", "9" * 30, "0001-01-01", "2027-01-08T16:12:00+23:59"]


def is_uuid(value):
    try:
        UUID(str(value))
    except ValueError:
        return False
    return True


def insert_real_ids(value, real_values, field_name=""):
    """Replace each generated UUID that refers to a record, so that the request gets past 404."""
    if isinstance(value, dict):
        return {
            key: insert_real_ids(item, real_values, to_snake(key)) for key, item in value.items()
        }
    if isinstance(value, list):
        return [insert_real_ids(item, real_values, field_name) for item in value]
    if not is_uuid(value):
        return value
    return real_values.get(PLACEHOLDERS_BY_FIELD.get(field_name, field_name), str(uuid4()))


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_causes_no_server_error(app, create_tenant, operation):
    tenant = create_tenant(UserRole.LEAD)
    real_values = tenant.build_values()
    if operation.path.endswith(("/media", "/finish")):
        real_values["walk_id"] = real_values["capturing_walk_id"]

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(
        operation.as_strategy(GenerationMode.POSITIVE)
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    def send_generated_request(case):
        case.path_parameters = insert_real_ids(case.path_parameters, real_values)
        case.body = insert_real_ids(case.body, real_values)
        headers = tenant.api_headers | {"Idempotency-Key": str(uuid4())}

        response = case.call_and_validate(app=app, headers=headers, checks=[not_a_server_error])

        assert b"does not exist" not in response.content, "an id was not replaced by a real one"

    send_generated_request()


@pytest.mark.parametrize("value", EDGE_VALUES)
def test_edge_value_in_any_field_causes_no_server_error(send_request, get_authorized_tenant, value):
    routes = [
        replace(route, body=route.body | {field_name: value})
        for route in API_ROUTES + OFFICE_ROUTES
        for field_name in route.body or ()
    ]

    responses = [send_request(get_authorized_tenant(route), route) for route in routes]

    assert [response.url for response in responses if response.is_server_error] == []
