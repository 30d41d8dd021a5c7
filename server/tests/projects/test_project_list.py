from redloop.models.markers import Marker, Phase


def test_list_holds_only_assigned_projects(tech_client, project, create_project):
    create_project(name="Unassigned")

    summaries = tech_client.get("/projects").json()

    assert [summary["id"] for summary in summaries] == [str(project.id)]


def test_admin_on_phone_reaches_only_assigned_projects(create_client, admin, project):
    response = create_client(admin).get(f"/projects/{project.id}/changes")

    assert response.json()["code"] == "project_forbidden"


def test_task_count_excludes_done_and_deleted_tasks(tech_client, create_task):
    create_task()
    create_task(done=True)
    create_task(is_deleted=True)

    assert tech_client.get("/projects").json()[0]["openTaskCount"] == 1


def test_markers_are_counted_by_phase(tech_client, project, insert_row):
    insert_row(Marker(project_id=project.id, label="L1D001"))
    insert_row(Marker(project_id=project.id, label="L1D002", phase=Phase.DONE))

    counts = tech_client.get("/projects").json()[0]["phaseCounts"]

    assert counts == {"notStarted": 1, "boxSet": 0, "wireRun": 0, "trimmed": 0, "done": 1}
