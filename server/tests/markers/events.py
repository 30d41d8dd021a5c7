from uuid import uuid4


def build_event(marker, to_phase, **fields):
    """Build the event of a phone on which the marker is in the state of `marker`."""
    rollback_id = marker.last_rollback_event_id
    return {
        "id": str(uuid4()),
        "markerId": str(marker.id),
        "fromPhase": marker.phase,
        "toPhase": to_phase,
        "lastRollbackEventId": rollback_id and str(rollback_id),
        "note": "",
        "photoKeys": [],
        "at": "2027-01-08T15:05:00Z",
    } | fields


def post_events(client, project, *events, headers=None):
    url = f"/projects/{project.id}/marker-events"
    return client.post(url, json={"events": events}, headers=headers)
