from datetime import date

import pytest


@pytest.fixture
def tasks_url(project):
    return f"/office/projects/{project.id}/tasks"


@pytest.fixture
def task_values(tech):
    return {"title": "Order strobes", "assignee_id": tech.id, "due_date": "2027-03-01"}


def test_new_task_is_pulled(pm_office_client, tasks_url, task_values, pull_changes):
    pm_office_client.post(tasks_url, data=task_values)

    [task] = pull_changes().collections.tasks
    assert (task.title, task.due_date) == ("Order strobes", date(2027, 3, 1))


def test_assignee_must_be_on_team(pm_office_client, tasks_url, task_values, admin):
    response = pm_office_client.post(tasks_url, data=task_values | {"assignee_id": admin.id})

    assert "someone on this project’s team" in response.text


def test_blank_due_date_clears_it(pm_office_client, tasks_url, task_values, pull_changes):
    pm_office_client.post(tasks_url, data=task_values)
    [task] = pull_changes().collections.tasks

    pm_office_client.post(f"{tasks_url}/{task.id}", data=task_values | {"due_date": ""})

    assert pull_changes().collections.tasks[0].due_date is None


@pytest.mark.parametrize("path", ["", "/{task_id}", "/{task_id}/delete"])
def test_tech_cannot_manage_tasks(tech_office_client, tasks_url, task_values, create_task, path):
    url = tasks_url + path.format(task_id=create_task().id)

    assert tech_office_client.post(url, data=task_values).status_code == 403


def test_tech_completes_task(tech_office_client, tasks_url, create_task, pull_changes):
    tech_office_client.post(f"{tasks_url}/{create_task().id}/completion", data={"done": "True"})

    assert pull_changes().collections.tasks[0].done


def test_comment_is_shown_as_text(pm_office_client, tasks_url, create_task):
    url = f"{tasks_url}/{create_task().id}/comments"

    assert "&lt;b&gt;Friday" in pm_office_client.post(url, data={"text": "<b>Friday"}).text


def test_deleted_task_is_not_pulled(pm_office_client, tasks_url, create_task, pull_changes):
    pm_office_client.post(f"{tasks_url}/{create_task().id}/delete")

    assert pull_changes().collections.tasks == []


def test_past_due_task_is_overdue(pm_office_client, tasks_url, create_task):
    create_task(due_date=date(2020, 1, 1))

    assert "Overdue" in pm_office_client.get(tasks_url).text
