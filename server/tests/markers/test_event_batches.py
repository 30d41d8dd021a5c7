from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from redloop.limits import MAX_MARKER_EVENT_BATCH_SIZE
from redloop.markers.events import PHASE_ORDER
from redloop.models.markers import Marker, MarkerEvent, Phase
from tests.markers.events import build_event, post_events


def list_superseded_flags(response):
    return [result["isSuperseded"] for result in response.json()["results"]]


def test_each_event_of_a_batch_has_its_own_result(tech_client, project, create_marker):
    markers = [create_marker(), create_marker(phase=Phase.DONE), create_marker()]
    events = [build_event(marker, Phase.BOX_SET, fromPhase=None) for marker in markers]

    response = post_events(tech_client, project, *events)

    assert list_superseded_flags(response) == [False, True, False]


def test_replay_returns_the_same_results(tech_client, project, create_marker, list_rows):
    marker = create_marker()
    events = [build_event(marker, Phase.BOX_SET), build_event(marker, Phase.BOX_SET)]
    headers = {"Idempotency-Key": str(uuid4())}
    original = post_events(tech_client, project, *events, headers=headers)

    replay = post_events(tech_client, project, *events, headers=headers)

    assert replay.json() == original.json()
    assert len(list_rows(MarkerEvent)) == 2


def test_event_id_cannot_be_used_by_a_second_operation(tech_client, project, create_marker):
    event = build_event(create_marker(), Phase.BOX_SET)
    post_events(tech_client, project, event)

    response = post_events(tech_client, project, event)

    assert response.json()["code"] == "id_conflict"


def test_event_id_cannot_repeat_in_a_batch(tech_client, project, create_marker):
    event = build_event(create_marker(), Phase.BOX_SET)

    response = post_events(tech_client, project, event, event)

    assert response.json()["code"] == "id_conflict"


def test_unknown_marker_refuses_the_whole_batch(tech_client, project, create_marker, list_rows):
    marker = create_marker()
    unknown = build_event(marker, Phase.BOX_SET, markerId=str(uuid4()))

    response = post_events(tech_client, project, build_event(marker, Phase.BOX_SET), unknown)

    assert (response.status_code, list_rows(Marker)[0].phase) == (404, None)


@pytest.mark.parametrize(
    ("event_count", "expected_status"),
    [(0, 422), (MAX_MARKER_EVENT_BATCH_SIZE, 200), (MAX_MARKER_EVENT_BATCH_SIZE + 1, 422)],
)
def test_batch_size_is_limited(tech_client, project, create_marker, event_count, expected_status):
    marker = create_marker()
    events = [build_event(marker, Phase.BOX_SET) for _ in range(event_count)]

    response = post_events(tech_client, project, *events)

    assert response.status_code == expected_status


def test_statement_count_does_not_grow_with_the_batch(
    tech_client, project, create_marker, record_statements
):
    def count_statements(marker_count):
        events = [
            build_event(create_marker(phase=PHASE_ORDER[index % 4]), PHASE_ORDER[index % 4 + 1])
            for index in range(marker_count)
        ]
        with record_statements() as statements:
            post_events(tech_client, project, *events).raise_for_status()
        return len(statements)

    assert count_statements(40) == count_statements(2)


def test_one_of_several_simultaneous_advances_applies(tech_client, project, create_marker):
    marker = create_marker()
    events = [build_event(marker, Phase.BOX_SET) for _ in range(4)]

    with ThreadPoolExecutor(len(events)) as executor:
        responses = executor.map(lambda event: post_events(tech_client, project, event), events)

    assert sorted(map(list_superseded_flags, responses)) == [[False], [True], [True], [True]]
