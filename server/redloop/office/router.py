from fastapi import APIRouter, Depends, Response
from fastapi.responses import RedirectResponse

from redloop.html_responses import OFFICE_PATH
from redloop.office.answer_stream import router as answer_stream_router
from redloop.office.assistant import router as assistant_router
from redloop.office.company import router as company_router
from redloop.office.contacts import router as contacts_router
from redloop.office.daily_logs import router as daily_logs_router
from redloop.office.device_imports import router as device_imports_router
from redloop.office.device_positions import router as device_positions_router
from redloop.office.devices import router as devices_router
from redloop.office.files import router as files_router
from redloop.office.guards import authorize_project
from redloop.office.people import router as people_router
from redloop.office.plan_imports import router as plan_imports_router
from redloop.office.plans import router as plans_router
from redloop.office.progress import router as progress_router
from redloop.office.project_tasks import router as project_tasks_router
from redloop.office.projects import router as projects_router
from redloop.office.rfis import router as rfis_router
from redloop.office.sign_in import router as sign_in_router
from redloop.office.standards import router as standards_router
from redloop.office.walks import router as walks_router
from redloop.office.wiki import router as wiki_router

# Their paths are relative to OFFICE_PATH. /devices/import must precede /devices/{marker_id}.
PAGE_ROUTERS = (
    answer_stream_router,
    assistant_router,
    company_router,
    contacts_router,
    daily_logs_router,
    device_imports_router,
    device_positions_router,
    devices_router,
    files_router,
    people_router,
    plan_imports_router,
    plans_router,
    progress_router,
    project_tasks_router,
    projects_router,
    rfis_router,
    standards_router,
    walks_router,
    wiki_router,
)

router = APIRouter(prefix=OFFICE_PATH, include_in_schema=False)
for page_router in PAGE_ROUTERS:
    router.include_router(page_router, dependencies=[Depends(authorize_project)])
router.include_router(sign_in_router)


@router.get("")
async def redirect_to_projects() -> Response:
    return RedirectResponse("/office/projects", status_code=303)
