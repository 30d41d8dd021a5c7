from uuid import uuid4

from tests.access.routes import LEAD_OR_PM, NO_ROLES, RouteExample
from tests.access.tenant_rows import IMAGE_BYTES

TIMESTAMP = "2027-01-08T16:12:00Z"
POSITION = {"sheetId": "{sheet_id}", "x": 0.5, "y": 0.5}
MARKER = POSITION | {
    "id": "{new_marker_id}",
    "label": "{title}",
    "deviceType": "",
    "location": "",
    "circuit": "",
}
MARKER_EVENT = {
    "id": "{new_event_id}",
    "markerId": "{marker_id}",
    "fromPhase": None,
    "toPhase": "box_set",
    "lastRollbackEventId": None,
    "note": "{text}",
    "photoKeys": ["{media_id}"],
    "at": TIMESTAMP,
}
RFI = {
    "id": "{new_rfi_id}",
    "subject": "{title}",
    "question": "{text}",
    "markerId": "{marker_id}",
    "position": POSITION | {"sheetRevisionId": "{revision_id}"},
    "raisedAt": TIMESTAMP,
}
RFI_RESPONSE = {
    "id": "{new_response_id}",
    "text": "{text}",
    "photoKeys": ["{media_id}"],
    "at": TIMESTAMP,
}
COMMENT = {"id": "{new_comment_id}", "text": "{text}", "at": TIMESTAMP}
LOG = {
    "date": "2027-01-08",
    "weather": "{title}",
    "crewCount": 4,
    "notes": "{text}",
    "photoKeys": ["{media_id}"],
}
UPLOAD = {"id": "{new_media_id}", "projectId": "{project_id}", "kind": "photo"}
WALK = {"id": "{new_walk_id}", "startedAt": TIMESTAMP}
WALK_MEDIA = {
    "id": "{new_media_id}",
    "kind": "photo",
    "takenAt": TIMESTAMP,
    "locationTag": "{title}",
}
WALK_FINISH = {"endedAt": TIMESTAMP, "mediaIds": ["{new_media_id}"]}
PHOTO = {"mediaId": "{media_id}", "caption": ""}
SECTION = {"id": str(uuid4()), "heading": "", "text": "", "photos": [PHOTO]}
REPORT = {"title": "{title}", "summary": "{text}", "attentionItems": [], "sections": [SECTION]}
REPORT_EDIT = {"baseVersion": 1, "document": REPORT}
QUESTION = {
    "id": "{new_question_id}",
    "answerId": "{new_message_id}",
    "text": "{text}",
    "mode": "advanced",
    "projectId": "{project_id}",
    "sheetIds": ["{sheet_id}"],
}
MEMORY = {"id": "{new_memory_id}", "kind": "standard", "text": "{text}"}
CONVERSATION_URL = "/conversations/{conversation_id}"

# On the phone an admin has the rights of a tech.
API_ROUTES = [
    RouteExample("GET /me"),
    RouteExample("GET /me/company-logo"),
    RouteExample("GET /projects"),
    RouteExample("GET /projects/{project_id}/changes"),
    RouteExample("POST /media", UPLOAD, files={"file": IMAGE_BYTES}),
    RouteExample("GET /media/{media_id}/{variant}"),
    RouteExample("GET /sheet-revisions/{revision_id}/overview"),
    RouteExample("GET /sheet-revisions/{revision_id}/tiles/{column}/{row}"),
    RouteExample("POST /projects/{project_id}/marker-events", {"events": [MARKER_EVENT]}),
    RouteExample("POST /projects/{project_id}/markers", MARKER, LEAD_OR_PM),
    RouteExample("PUT /markers/{marker_id}/position", POSITION, LEAD_OR_PM),
    RouteExample("POST /projects/{project_id}/walks", WALK),
    RouteExample("GET /walks/{walk_id}"),
    RouteExample("DELETE /walks/{walk_id}", coworker_roles=LEAD_OR_PM),
    RouteExample("POST /walks/{capturing_walk_id}/media", WALK_MEDIA, coworker_roles=NO_ROLES),
    RouteExample("DELETE /walks/{walk_id}/media/{media_id}", coworker_roles=LEAD_OR_PM),
    RouteExample("POST /walks/{capturing_walk_id}/finish", WALK_FINISH, coworker_roles=NO_ROLES),
    RouteExample("POST /walks/{walk_id}/report", coworker_roles=LEAD_OR_PM),
    RouteExample("PUT /walks/{walk_id}/report", REPORT_EDIT, coworker_roles=LEAD_OR_PM),
    RouteExample("POST /walks/{walk_id}/send", {"reportVersion": 1}, LEAD_OR_PM),
    RouteExample("GET /walks/{walk_id}/report.pdf"),
    RouteExample("POST /projects/{project_id}/rfis", RFI),
    RouteExample("PUT /rfis/{rfi_id}/status", {"status": "closed"}, LEAD_OR_PM),
    RouteExample("POST /rfis/{rfi_id}/responses", RFI_RESPONSE),
    RouteExample("DELETE /rfi-responses/{response_id}", coworker_roles=LEAD_OR_PM),
    RouteExample("GET /rfis/{rfi_id}/snapshot"),
    RouteExample("GET /rfis/{rfi_id}/email-preview", roles=LEAD_OR_PM),
    RouteExample("POST /rfis/{rfi_id}/email", {"recipients": ["{email}"]}, LEAD_OR_PM),
    RouteExample("PUT /tasks/{task_id}/completion", {"done": True, "at": TIMESTAMP}),
    RouteExample("POST /tasks/{task_id}/comments", COMMENT),
    RouteExample("POST /projects/{project_id}/daily-logs", LOG | {"id": "{new_log_id}"}),
    RouteExample("PUT /daily-logs/{log_id}", LOG, coworker_roles=NO_ROLES),
    RouteExample("DELETE /daily-logs/{log_id}", coworker_roles=LEAD_OR_PM),
    RouteExample("GET /wiki/articles"),
    RouteExample("GET /wiki/articles/{article_id}"),
    RouteExample("GET /assistant/status"),
    RouteExample("GET /conversations"),
    RouteExample("POST /conversations", {"id": "{conversation_id}"}, coworker_roles=NO_ROLES),
    RouteExample(f"GET {CONVERSATION_URL}", coworker_roles=NO_ROLES),
    RouteExample(f"PATCH {CONVERSATION_URL}", {"title": "{title}"}, coworker_roles=NO_ROLES),
    RouteExample(f"DELETE {CONVERSATION_URL}", coworker_roles=NO_ROLES),
    RouteExample(f"POST {CONVERSATION_URL}/messages", QUESTION, coworker_roles=NO_ROLES),
    RouteExample(f"POST {CONVERSATION_URL}/messages/{{message_id}}/stop", coworker_roles=NO_ROLES),
    RouteExample(
        f"POST {CONVERSATION_URL}/messages/{{message_id}}/retry",
        {"answerId": "{new_message_id}"},
        coworker_roles=NO_ROLES,
    ),
    RouteExample("GET /company-memory"),
    RouteExample("POST /company-memory", MEMORY, LEAD_OR_PM),
]
