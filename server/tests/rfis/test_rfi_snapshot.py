def test_snapshot_is_a_png(tech_client, create_rfi, create_sheet):
    rfi = create_rfi(create_sheet())

    response = tech_client.get(rfi.snapshot_url)

    assert response.content.startswith(b"\x89PNG")


def test_new_sheet_revision_changes_only_later_snapshots(tech_client, create_rfi, create_sheet):
    earlier_rfi = create_rfi(create_sheet("FA-102"))
    original_png = tech_client.get(earlier_rfi.snapshot_url).content

    later_rfi = create_rfi(create_sheet("FA-102", title="Revised plan"))

    assert tech_client.get(earlier_rfi.snapshot_url).content == original_png
    assert tech_client.get(later_rfi.snapshot_url).content != original_png


def test_rfi_on_an_unplaced_marker_has_no_snapshot(tech_client, create_rfi):
    rfi = create_rfi()

    response = tech_client.get(f"/rfis/{rfi.id}/snapshot")

    assert (rfi.snapshot_url, response.status_code) == (None, 404)


def test_other_company_cannot_read_a_snapshot(other_company_client, create_rfi, create_sheet):
    rfi = create_rfi(create_sheet())

    assert other_company_client.get(rfi.snapshot_url).status_code == 403
