from tests.access.api_routes import MEMORY
from tests.access.routes import ADMIN, ALL_BUT_TECH, NO_ROLES, PM_OR_ADMIN, RouteExample
from tests.access.tenant_rows import IMAGE_BYTES

ACCOUNT = {"name": "{title}", "email": "{email}", "role": "tech"}
ARTICLE = {"title": "{title}", "body_markdown": "Text", "base_updated_at": "{updated_at}"}
COMPANY = {"name": "{title}", "time_zone": "UTC", "email_footer": "{text}"}
CONTACT = {"name": "{title}", "email": "{email}"}
PLAN_REVIEW = {"pages.1.kind": "floor_plan", "pages.1.sheet_number": "{title}"}
POSITION = {"sheet_id": "{sheet_id}", "x": 0.5, "y": 0.5}
PROJECT = {
    "name": "{title}",
    "site_city": "Boise",
    "pm_user_id": "{pm_id}",
    "team_user_ids": ["{user_id}"],
}
QUESTION = {
    "id": "{new_question_id}",
    "text": "{text}",
    "mode": "advanced",
    "project_id": "{project_id}",
    "sheet_ids": ["{sheet_id}"],
}
RFI_RESPONSE = {"id": "{new_response_id}", "text": "{text}"}
SHEET = {"sheet_number": "{title}", "kind": "other"}
TASK = {"title": "{title}", "due_date": "2027-01-08", "assignee_id": "{pm_id}"}
DEVICE_LIST = {"file": b"Label\nSD-1\n"}
PROJECT_URL = "/office/projects/{project_id}"
CONVERSATION_URL = "/office/assistant/{conversation_id}"

OFFICE_ROUTES = [
    RouteExample("GET /office"),
    RouteExample("GET /office/company", roles=ADMIN),
    RouteExample("POST /office/company", COMPANY, ADMIN),
    RouteExample("POST /office/company/logo", roles=ADMIN, files={"logo": IMAGE_BYTES}),
    RouteExample("POST /office/company/logo/delete", roles=ADMIN),
    RouteExample("GET /office/people", roles=ADMIN),
    RouteExample("POST /office/people", ACCOUNT, ADMIN),
    RouteExample("GET /office/people/{pm_id}", roles=ADMIN),
    RouteExample("POST /office/people/{pm_id}", ACCOUNT, ADMIN),
    RouteExample("POST /office/people/{pm_id}/disable", roles=ADMIN),
    RouteExample("POST /office/people/{pm_id}/enable", roles=ADMIN),
    RouteExample("POST /office/people/{pm_id}/link", roles=ADMIN),
    RouteExample("POST /office/people/{pm_id}/link-email", roles=ADMIN),
    RouteExample("GET /office/me/company-logo"),
    RouteExample("GET /office/media/{media_id}/{variant}"),
    RouteExample("GET /office/markers/{marker_id}/snapshot"),
    RouteExample("GET /office/rfis/{rfi_id}/snapshot"),
    RouteExample("GET /office/sheet-revisions/{revision_id}/overview"),
    RouteExample("GET /office/sheet-revisions/{revision_id}/thumbnail"),
    RouteExample("GET /office/walks/{walk_id}/report.pdf"),
    RouteExample("GET /office/projects"),
    RouteExample("GET /office/projects/new", roles=PM_OR_ADMIN),
    RouteExample("POST /office/projects/new", PROJECT, PM_OR_ADMIN),
    RouteExample(f"GET {PROJECT_URL}"),
    RouteExample(f"GET {PROJECT_URL}/progress?sheet_id={{sheet_id}}"),
    RouteExample(f"GET {PROJECT_URL}/progress/{{sheet_id}}"),
    RouteExample(f"GET {PROJECT_URL}/logs"),
    RouteExample(f"GET {PROJECT_URL}/walks"),
    RouteExample(f"GET {PROJECT_URL}/walks/{{walk_id}}"),
    RouteExample(f"GET {PROJECT_URL}/team"),
    RouteExample(f"POST {PROJECT_URL}/team", PROJECT, PM_OR_ADMIN),
    RouteExample(f"GET {PROJECT_URL}/team/contact?email=tom@becker.example", roles=PM_OR_ADMIN),
    RouteExample(f"POST {PROJECT_URL}/team/contact", CONTACT, PM_OR_ADMIN),
    RouteExample(f"POST {PROJECT_URL}/team/contact/delete?email={{email}}", roles=PM_OR_ADMIN),
    RouteExample(f"GET {PROJECT_URL}/rfis"),
    RouteExample(f"GET {PROJECT_URL}/rfis/{{rfi_id}}"),
    RouteExample(f"POST {PROJECT_URL}/rfis/{{rfi_id}}", RFI_RESPONSE),
    RouteExample(f"POST {PROJECT_URL}/rfis/{{rfi_id}}/status", {"status": "closed"}, ALL_BUT_TECH),
    RouteExample(f"GET {PROJECT_URL}/tasks"),
    RouteExample(f"POST {PROJECT_URL}/tasks", TASK, PM_OR_ADMIN),
    RouteExample(f"GET {PROJECT_URL}/tasks/{{task_id}}"),
    RouteExample(f"POST {PROJECT_URL}/tasks/{{task_id}}", TASK, PM_OR_ADMIN),
    RouteExample(f"POST {PROJECT_URL}/tasks/{{task_id}}/comments", {"text": "{text}"}),
    RouteExample(f"POST {PROJECT_URL}/tasks/{{task_id}}/completion", {"done": "true"}),
    RouteExample(f"POST {PROJECT_URL}/tasks/{{task_id}}/delete", roles=PM_OR_ADMIN),
    RouteExample(f"GET {PROJECT_URL}/plans"),
    RouteExample(f"GET {PROJECT_URL}/plans/sheets/{{sheet_id}}"),
    RouteExample(f"POST {PROJECT_URL}/plans/sheets/{{sheet_id}}", SHEET, PM_OR_ADMIN),
    RouteExample(f"POST {PROJECT_URL}/plans/sheets/{{empty_sheet_id}}/delete", roles=PM_OR_ADMIN),
    RouteExample(f"GET {PROJECT_URL}/plans/import", roles=PM_OR_ADMIN),
    RouteExample(
        f"POST {PROJECT_URL}/plans/import", roles=PM_OR_ADMIN, files={"files": IMAGE_BYTES}
    ),
    RouteExample(f"GET {PROJECT_URL}/plans/imports/{{plan_import_id}}", roles=PM_OR_ADMIN),
    RouteExample(f"POST {PROJECT_URL}/plans/imports/{{plan_import_id}}", PLAN_REVIEW, PM_OR_ADMIN),
    RouteExample(f"POST {PROJECT_URL}/plans/imports/{{plan_import_id}}/discard", roles=PM_OR_ADMIN),
    RouteExample(f"GET {PROJECT_URL}/devices"),
    RouteExample(f"GET {PROJECT_URL}/devices.xlsx"),
    RouteExample(f"GET {PROJECT_URL}/devices/{{marker_id}}"),
    RouteExample(f"GET {PROJECT_URL}/devices/{{marker_id}}/position", roles=ALL_BUT_TECH),
    RouteExample(f"POST {PROJECT_URL}/devices/{{marker_id}}/position", POSITION, ALL_BUT_TECH),
    RouteExample(f"GET {PROJECT_URL}/devices/import", roles=PM_OR_ADMIN),
    RouteExample(f"POST {PROJECT_URL}/devices/import", roles=PM_OR_ADMIN, files=DEVICE_LIST),
    RouteExample(f"GET {PROJECT_URL}/devices/import/{{device_import_id}}", roles=PM_OR_ADMIN),
    RouteExample(f"POST {PROJECT_URL}/devices/import/{{device_import_id}}", roles=PM_OR_ADMIN),
    RouteExample("GET /office/wiki"),
    RouteExample("GET /office/wiki/new", roles=ALL_BUT_TECH),
    RouteExample("POST /office/wiki/new", ARTICLE, ALL_BUT_TECH),
    RouteExample("GET /office/wiki/{article_id}"),
    RouteExample("GET /office/wiki/{article_id}/edit", roles=ALL_BUT_TECH),
    RouteExample("POST /office/wiki/{article_id}/edit", ARTICLE, ALL_BUT_TECH),
    RouteExample("POST /office/wiki/{article_id}/delete", roles=ALL_BUT_TECH),
    RouteExample("GET /office/standards"),
    RouteExample("POST /office/standards", MEMORY, ALL_BUT_TECH),
    RouteExample("GET /office/standards/{memory_id}", roles=ALL_BUT_TECH),
    RouteExample(
        "POST /office/standards/{memory_id}", {"kind": "ahj_note", "text": "{text}"}, ALL_BUT_TECH
    ),
    RouteExample("POST /office/standards/{memory_id}/delete", roles=ALL_BUT_TECH),
    RouteExample("GET /office/assistant"),
    RouteExample("POST /office/assistant", QUESTION),
    RouteExample("GET /office/assistant/sheet-choices?project_id={project_id}"),
    RouteExample(f"GET {CONVERSATION_URL}", coworker_roles=NO_ROLES),
    RouteExample(f"POST {CONVERSATION_URL}", QUESTION, coworker_roles=NO_ROLES),
    RouteExample(f"POST {CONVERSATION_URL}/title", {"title": "{title}"}, coworker_roles=NO_ROLES),
    RouteExample(f"POST {CONVERSATION_URL}/delete", coworker_roles=NO_ROLES),
    RouteExample(f"GET {CONVERSATION_URL}/messages/{{message_id}}/stream", coworker_roles=NO_ROLES),
    RouteExample(f"POST {CONVERSATION_URL}/messages/{{message_id}}/stop", coworker_roles=NO_ROLES),
    RouteExample(f"POST {CONVERSATION_URL}/messages/{{message_id}}/retry", coworker_roles=NO_ROLES),
]
