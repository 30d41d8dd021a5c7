import pytest

from redloop.projects.schemas import PhaseCounts


@pytest.mark.parametrize(
    ("done_count", "remaining_count", "expected"), [(199, 1, 99), (29, 71, 29), (0, 0, 0)]
)
def test_progress_percent_rounds_down(done_count, remaining_count, expected):
    counts = PhaseCounts(
        not_started=remaining_count, box_set=0, wire_run=0, trimmed=0, done=done_count
    )

    assert counts.progress_percent == expected
