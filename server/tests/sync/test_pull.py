from concurrent.futures import ThreadPoolExecutor

import pytest

from redloop.models.project_tasks import ProjectTask


def test_first_pull_is_a_full_reload(pull_changes, create_task):
    task = create_task()

    changes = pull_changes()

    assert changes.is_full_reload
    assert changes.project.pm_name == "Dana Whitfield"
    assert [record.id for record in changes.collections.tasks] == [task.id]


def test_pull_returns_only_rows_after_cursor(pull_changes, create_task):
    create_task()
    cursor = pull_changes().cursor
    newer_task = create_task()

    changes = pull_changes(cursor)

    assert [record.id for record in changes.collections.tasks] == [newer_task.id]
    assert changes.project is None


def test_pull_returns_changed_project_details(pull_changes, project, update_row):
    cursor = pull_changes().cursor
    update_row(project, name="Cedar Ridge East")

    assert pull_changes(cursor).project.name == "Cedar Ridge East"


def test_pull_reports_deleted_rows(pull_changes, create_task, update_row):
    task = create_task()
    cursor = pull_changes().cursor
    update_row(task, is_deleted=True)

    changes = pull_changes(cursor)

    assert changes.deleted_ids == {"tasks": [task.id]}
    assert changes.collections.tasks == []


@pytest.mark.parametrize("cursor", ["malformed", "0123456789ab.0"])
def test_unknown_cursor_gives_full_reload(pull_changes, cursor):
    assert pull_changes(cursor).is_full_reload


def test_cursor_ahead_of_project_gives_full_reload(pull_changes):
    epoch, _version = pull_changes().cursor.split(".")

    assert pull_changes(f"{epoch}.999").is_full_reload


def test_pull_misses_no_row_of_concurrent_writers(pull_changes, create_task):
    pulls = [pull_changes()]

    with ThreadPoolExecutor(max_workers=8) as executor:
        writes = [executor.submit(create_task) for _ in range(100)]
        while not all(write.done() for write in writes):
            pulls.append(pull_changes(pulls[-1].cursor))
    pulls.append(pull_changes(pulls[-1].cursor))

    pulled_ids = [task.id for changes in pulls for task in changes.collections.tasks]
    assert sorted(pulled_ids) == sorted(write.result().id for write in writes)


def test_write_without_project_lock_raises(runtime, create_task):
    task = create_task()

    with runtime.session_factory() as session:
        session.get_one(ProjectTask, task.id).done = True

        with pytest.raises(RuntimeError, match="begin_project_write"):
            session.flush()
