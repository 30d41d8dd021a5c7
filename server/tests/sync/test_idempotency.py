from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from redloop.models.project_tasks import ProjectTask, TaskComment

OPERATION_ID = "7d1f0a52-5f0c-4b0b-9d55-0d6a3c1e9b10"
HEADERS = {"Idempotency-Key": OPERATION_ID}
COMPLETION = {"done": True, "at": "2027-01-08T15:05:00Z"}


def complete_task(client, task):
    return client.put(f"/tasks/{task.id}/completion", json=COMPLETION, headers=HEADERS)


def test_response_echoes_operation_id(tech_client, create_task):
    response = complete_task(tech_client, create_task())

    assert response.json() == {"operationId": OPERATION_ID}


def test_replay_succeeds_without_repeating_change(tech_client, create_task, update_row, list_rows):
    task = create_task()
    complete_task(tech_client, task)
    update_row(task, done=False)

    response = complete_task(tech_client, task)

    assert response.status_code == 200
    assert not list_rows(ProjectTask)[0].done


def test_refused_operation_can_be_retried(tech_client, create_task, update_row, list_rows):
    task = create_task(is_deleted=True)
    complete_task(tech_client, task)
    update_row(task, is_deleted=False)

    complete_task(tech_client, task)

    assert list_rows(ProjectTask)[0].done


def test_concurrent_duplicates_apply_once(tech_client, create_task, list_rows):
    path = f"/tasks/{create_task().id}/comments"
    comment = {"id": str(uuid4()), "text": "Packed.", "at": COMPLETION["at"]}

    with ThreadPoolExecutor() as executor:
        requests = [
            executor.submit(tech_client.post, path, json=comment, headers=HEADERS) for _ in range(6)
        ]

    assert {request.result().status_code for request in requests} == {200}
    assert len(list_rows(TaskComment)) == 1
