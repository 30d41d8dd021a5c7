from uuid import uuid4

import pytest

TIMESTAMP = "2027-01-08T15:05:00Z"


def build_comment(text="Sleeves are packed."):
    return {"id": str(uuid4()), "text": text, "at": TIMESTAMP}


def test_completion_marks_task_done(tech_client, create_task, pull_changes):
    task = create_task()

    tech_client.put(f"/tasks/{task.id}/completion", json={"done": True, "at": TIMESTAMP})

    assert pull_changes().collections.tasks[0].done


def test_completing_a_done_task_keeps_it_done(tech_client, create_task, pull_changes):
    task = create_task(done=True)

    tech_client.put(f"/tasks/{task.id}/completion", json={"done": True, "at": TIMESTAMP})

    assert pull_changes().collections.tasks[0].done


def test_comment_carries_its_author(tech_client, create_task, pull_changes):
    task = create_task()

    tech_client.post(f"/tasks/{task.id}/comments", json=build_comment())

    assert pull_changes().collections.task_comments[0].user_name == "Sam Kerr"


@pytest.mark.parametrize("text", [" \n", "x" * 10_001], ids=["whitespace", "too_long"])
def test_invalid_comment_text_is_refused(tech_client, create_task, text):
    task = create_task()

    response = tech_client.post(f"/tasks/{task.id}/comments", json=build_comment(text))

    assert response.json()["code"] == "validation_failed"


def test_nul_is_removed_from_text(tech_client, create_task, pull_changes):
    task = create_task()

    tech_client.post(f"/tasks/{task.id}/comments", json=build_comment("a\x00b"))

    assert pull_changes().collections.task_comments[0].text == "ab"


def test_comment_on_deleted_task_is_refused(tech_client, create_task):
    task = create_task(is_deleted=True)

    response = tech_client.post(f"/tasks/{task.id}/comments", json=build_comment())

    assert response.json()["code"] == "record_deleted"


def test_other_company_cannot_comment(other_company_client, create_task):
    task = create_task()

    response = other_company_client.post(f"/tasks/{task.id}/comments", json=build_comment())

    assert (response.status_code, response.json()["code"]) == (403, "company_forbidden")
