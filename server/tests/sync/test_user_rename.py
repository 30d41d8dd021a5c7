import pytest


@pytest.fixture
def rename_user(admin_office_client, run_queued_jobs):
    def rename_user(user, name):
        values = {"name": name, "email": user.email, "role": user.role.value}
        admin_office_client.post(f"/office/people/{user.id}", data=values).raise_for_status()
        run_queued_jobs()

    return rename_user


def test_pull_has_only_the_records_of_the_renamed_user(
    rename_user, pull_changes, create_task, tech, lead
):
    create_task(assignee_id=tech.id)
    create_task(assignee_id=lead.id)
    cursor = pull_changes().cursor

    rename_user(tech, "Sam Rivera")

    assert [task.assignee_name for task in pull_changes(cursor).collections.tasks] == ["Sam Rivera"]


def test_pull_has_the_new_name_of_the_pm(rename_user, pull_changes, pm):
    cursor = pull_changes().cursor

    rename_user(pm, "Dana Rivera")

    assert pull_changes(cursor).project.pm_name == "Dana Rivera"
