import pytest
from click.testing import CliRunner

from redloop.cli import cli
from redloop.models.accounts import Company

CREATE_ARGUMENTS = ["create-company", "Ridge Fire", "--admin-name", "Kim Lee", "--admin-email"]


@pytest.fixture
def run_command(runtime):
    environment = {
        "DATABASE_URL": runtime.settings.database_url,
        "PUBLIC_URL": runtime.settings.public_url,
    }

    def run_command(*arguments, **variables):
        return CliRunner().invoke(cli, arguments, env=environment | variables)

    return run_command


def test_create_company_prints_invitation_link(run_command, browser_client):
    result = run_command(*CREATE_ARGUMENTS, "kim@ridge.example")

    assert "kim@ridge.example" in browser_client.get(result.stdout.splitlines()[-1]).text


def test_address_in_use_creates_no_company(run_command, tech, list_rows):
    result = run_command(*CREATE_ARGUMENTS, tech.email)

    assert result.output == f"Error: email={tech.email} already has an account\n"
    assert len(list_rows(Company)) == 1


def test_unknown_time_zone_is_named(run_command):
    result = run_command(*CREATE_ARGUMENTS, "kim@ridge.example", "--time-zone", "Boise")

    assert "Boise is not an IANA name" in result.output


def test_deactivated_company_loses_access(run_command, company, tech_client):
    run_command("deactivate-company", str(company.id))

    assert tech_client.get("/projects").json()["code"] == "company_inactive"


def test_activated_company_regains_access(run_command, company, tech_client, update_row):
    update_row(company, active=False)

    run_command("activate-company", str(company.id))

    assert tech_client.get("/projects").status_code == 200


def test_list_companies_prints_ids(run_command, company):
    assert run_command("list-companies").output == f"{company.id}\tactive\tNorthline Fire\n"


def test_operator_creates_link_for_admin(run_command, admin, browser_client):
    result = run_command("create-password-link", admin.email)

    assert admin.email in browser_client.get(result.stdout.splitlines()[-1]).text


@pytest.mark.parametrize("database_url", ["", "not a URL"])
def test_unusable_database_url_gives_one_line(run_command, database_url):
    [line] = run_command("migrate", DATABASE_URL=database_url).output.splitlines()

    assert line.startswith("DATABASE_URL is not")


def test_unreachable_database_gives_one_line_without_password(run_command, tmp_path):
    database_url = f"postgresql://redloop:hunter2@/redloop?host={tmp_path}"

    [line] = run_command("migrate", DATABASE_URL=database_url).output.splitlines()

    assert "DATABASE_URL" in line
    assert "hunter2" not in line
