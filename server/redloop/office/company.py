from fastapi import APIRouter, Depends, Response

from redloop.accounts import companies
from redloop.accounts.schemas import CompanyInput, list_time_zones
from redloop.limits import MAX_MEDIA_BYTES
from redloop.office.cookies import redirect_with_notice
from redloop.office.guards import require_admin
from redloop.office.page import CurrentPage
from redloop.office.photo_uploads import IMAGE_ERROR_MESSAGES

COMPANY_URL = "/office/company"

router = APIRouter(prefix="/company", dependencies=[Depends(require_admin)])


@router.get("")
def show_company(page: CurrentPage) -> Response:
    time_zones = [(name, name.replace("_", " ")) for name in list_time_zones()]
    return page.render_template("office/company.html", time_zones=time_zones)


@router.post("")
def update_company(page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        companies.update_company(session, page.actor, page.form.parse_model(CompanyInput))
        return redirect_with_notice(COMPANY_URL, "Company saved.")
    return show_company(page)


@router.post("/logo", max_body_size=MAX_MEDIA_BYTES)
def upload_logo(page: CurrentPage) -> Response:
    with page.begin_submission(IMAGE_ERROR_MESSAGES) as session:
        _file_name, file = page.form.require_files("logo", "Choose an image.")[0]
        companies.set_company_logo(session, page.actor, file.read())
        return redirect_with_notice(COMPANY_URL, "Logo saved.")
    return show_company(page)


@router.post("/logo/delete")
def delete_logo(page: CurrentPage) -> Response:
    companies.set_company_logo(page.session, page.actor, None)
    return redirect_with_notice(COMPANY_URL, "Logo removed.")
