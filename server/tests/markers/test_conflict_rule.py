"""Phones change one marker offline and send their queues in an arbitrary interleaving."""

from dataclasses import dataclass, field

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from redloop.access import create_phone_actor
from redloop.markers.events import PHASE_ORDER, record_marker_events
from redloop.markers.schemas import MarkerEventInput, MarkerRecord
from redloop.models.markers import Marker, MarkerEvent
from tests.markers.events import build_event

PHONE_COUNT = 3
PHASE_STEPS = {"advance": 1, "note": 0, "rollback": -1}
ACTIONS = st.sampled_from(["advance", "advance", "send", "send", "rollback", "pull", "note"])
SCHEDULES = st.lists(st.tuples(st.integers(0, PHONE_COUNT - 1), ACTIONS), min_size=15, max_size=40)


@dataclass
class SimulatedPhone:
    marker: MarkerRecord
    queue: list = field(default_factory=list)

    def enqueue_event(self, step):
        phase_index = PHASE_ORDER.index(self.marker.phase) + step
        if 0 <= phase_index < len(PHASE_ORDER):
            event = build_event(self.marker, PHASE_ORDER[phase_index], note="Checked.")
            self.queue.append(event)
            self.marker.phase = event["toPhase"]
            if step < 0:
                self.marker.last_rollback_event_id = event["id"]


def run_schedule(session, actor, marker, schedule):
    """Return the events in the order in which they were sent."""
    phones = [SimulatedPhone(MarkerRecord.model_validate(marker)) for _ in range(PHONE_COUNT)]
    final_sends = [(index, "send") for index in range(PHONE_COUNT)] * len(schedule)
    sent_events = []
    for phone_index, action in schedule + final_sends:
        phone = phones[phone_index]
        if action in PHASE_STEPS:
            phone.enqueue_event(PHASE_STEPS[action])
        elif action == "pull":
            phone.marker = MarkerRecord.model_validate(marker)
        elif phone.queue:
            sent_events.append(phone.queue.pop(0))
            event = MarkerEventInput.model_validate(sent_events[-1])
            record_marker_events(session, actor, marker.project_id, [event])
    return sent_events


# Each example has its own marker, so the examples can share the fixtures.
@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], max_examples=30)
@given(schedule=SCHEDULES, initial_phase=st.sampled_from(PHASE_ORDER))
def test_applied_events_form_an_unbroken_chain_and_none_is_lost(
    runtime, lead, create_marker, list_rows, schedule, initial_phase
):
    marker_id = create_marker(phase=initial_phase).id

    with runtime.session_factory.begin() as session:
        marker = session.get_one(Marker, marker_id)
        sent_events = run_schedule(session, create_phone_actor(lead), marker, schedule)

    timeline = [event for event in list_rows(MarkerEvent) if event.marker_id == marker_id]
    timeline.sort(key=lambda event: event.sequence)
    assert [str(event.id) for event in timeline] == [event["id"] for event in sent_events]
    phase, rollback_id = initial_phase, None
    for stored, sent in zip(timeline, sent_events, strict=True):
        step = PHASE_ORDER.index(stored.to_phase) - PHASE_ORDER.index(stored.from_phase)
        continues_chain = (stored.from_phase, sent["lastRollbackEventId"]) == (phase, rollback_id)
        assert stored.is_superseded == (step != 0 and not continues_chain)
        if continues_chain:
            phase = stored.to_phase
            rollback_id = sent["id"] if step < 0 else rollback_id
    assert marker.phase == phase
