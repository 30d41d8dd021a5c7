from redloop.limits import MAX_MEDIA_BYTES
from tests.samples import SAMPLES_DIRECTORY

DETAILS = {"name": "Northline", "time_zone": "America/Chicago", "email_footer": "Line 1\r\nLine 2"}
JPEG = (SAMPLES_DIRECTORY / "photos" / "horn-strobe.jpg").read_bytes()


def upload_logo(client, content):
    return client.post("/office/company/logo", files={"logo": ("logo.jpg", content)})


def test_company_details_reach_phone(admin_office_client, tech_client):
    admin_office_client.post("/office/company", data=DETAILS)

    company = tech_client.get("/me").json()["company"]
    assert (company["timeZone"], company["emailFooter"]) == ("America/Chicago", "Line 1\nLine 2")


def test_unknown_time_zone_is_refused(admin_office_client):
    response = admin_office_client.post("/office/company", data=DETAILS | {"time_zone": "Boise"})

    assert response.status_code == 422


def test_pm_cannot_change_company(pm_office_client, tech_client):
    pm_office_client.post("/office/company", data=DETAILS)

    assert tech_client.get("/me").json()["company"]["name"] == "Northline Fire"


def test_logo_is_stored_as_png(admin_office_client):
    upload_logo(admin_office_client, JPEG)

    assert admin_office_client.get("/office/me/company-logo").content.startswith(b"\x89PNG")


def test_damaged_logo_keeps_previous_one(admin_office_client, company, update_row):
    update_row(company, logo_png=b"previous")

    response = upload_logo(admin_office_client, JPEG[:2000])

    assert "That file is damaged" in response.text
    assert admin_office_client.get("/office/me/company-logo").content == b"previous"


def test_oversized_logo_gives_page_that_names_limit(admin_office_client):
    response = upload_logo(admin_office_client, bytes(MAX_MEDIA_BYTES + 1))

    assert "That’s over the limit of 25 MB" in response.text


def test_admin_removes_logo(admin_office_client, tech_client):
    upload_logo(admin_office_client, JPEG)

    admin_office_client.post("/office/company/logo/delete")

    assert tech_client.get("/me").json()["company"]["brandLogoUrl"] is None
