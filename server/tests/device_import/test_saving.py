from redloop.models.markers import Marker, Phase
from redloop.models.plans import SheetKind
from tests.drawings import Drawing, approximate_position


def build_sheet_pdf(label, x, y):
    drawing = Drawing()
    drawing.draw_label(label, x, y)
    return drawing.build_pdf()


def test_saved_device_is_pinned_at_its_label(labeled_sheet, import_device_list, list_rows):
    import_device_list("Label,Type,Location,Circuit\nSD-1,Smoke,Lobby,SLC 1\n")

    [marker] = list_rows(Marker)
    assert (marker.device_type, marker.location, marker.circuit) == ("Smoke", "Lobby", "SLC 1")
    assert (marker.sheet_id, marker.phase) == (labeled_sheet.id, None)
    assert (marker.x, marker.y) == approximate_position(0.2, 0.3)


def test_ambiguous_device_is_saved_unplaced(labeled_sheet, import_device_list, list_rows):
    import_device_list("Label,Sheet\nSD-2,FA-101\n")

    [marker] = list_rows(Marker)
    assert (marker.sheet_id, marker.x, marker.y) == (labeled_sheet.id, None, None)


def test_riser_sheet_is_not_searched(labeled_sheet, create_sheet, import_device_list, list_rows):
    create_sheet("FA-501", kind=SheetKind.OTHER, pdf_bytes=build_sheet_pdf("SD-1", 0.7, 0.7))

    import_device_list("Label\nSD-1\n")

    assert list_rows(Marker)[0].sheet_id == labeled_sheet.id


def test_import_updates_by_label_and_keeps_progress(create_marker, import_device_list, list_rows):
    stored = create_marker(label="NAC 2-14", phase=Phase.TRIMMED)

    import_device_list("Label,Type\nnac2-14,Strobe\n")

    [marker] = list_rows(Marker)
    assert (marker.id, marker.phase, marker.device_type) == (stored.id, Phase.TRIMMED, "Strobe")
    assert marker.version > stored.version


def test_import_keeps_values_that_the_list_lacks(create_marker, import_device_list, list_rows):
    create_marker(label="SD-1", location="Lobby", circuit="SLC 1")

    import_device_list("Label,Type,Location\nSD-1,Heat,\n")

    [marker] = list_rows(Marker)
    assert (marker.device_type, marker.location, marker.circuit) == ("Heat", "Lobby", "SLC 1")


def test_import_keeps_devices_that_the_list_lacks(create_marker, import_device_list, list_rows):
    create_marker(label="SD-9")

    import_device_list("Label\nSD-1\n")

    assert [row.label for row in list_rows(Marker) if not row.is_deleted] == ["SD-9", "SD-1"]


def test_import_keeps_pin_that_a_lead_corrected(
    labeled_sheet, import_device_list, list_rows, create_office_client, lead, devices_url
):
    import_device_list("Label\nSD-1\n")
    url = f"{devices_url}/{list_rows(Marker)[0].id}/position"
    create_office_client(lead).post(url, data={"sheet_id": labeled_sheet.id, "x": 0.9, "y": 0.8})

    import_device_list("Label\nSD-1\n")

    [marker] = list_rows(Marker)
    assert (marker.x, marker.y) == (0.9, 0.8)


def test_imported_pin_follows_a_revision(
    labeled_sheet, create_sheet, import_device_list, list_rows
):
    import_device_list("Label\nSD-1\n")
    create_sheet("FA-101", pdf_bytes=build_sheet_pdf("SD-1", 0.7, 0.6))

    import_device_list("Label\nSD-1\n")

    [marker] = list_rows(Marker)
    assert (marker.x, marker.y) == approximate_position(0.7, 0.6)


def test_pin_stays_when_its_label_is_gone(
    labeled_sheet, create_sheet, import_device_list, list_rows
):
    import_device_list("Label\nSD-1\n")
    create_sheet("FA-101")

    import_device_list("Label\nSD-1\n")

    [marker] = list_rows(Marker)
    assert (marker.x, marker.y) == approximate_position(0.2, 0.3)


def test_no_device_is_pinned_on_a_sheet_removed_during_the_review(
    labeled_sheet, review_device_list, pm_office_client, update_row, list_rows
):
    review_url = review_device_list("Label\nSD-1\n").url
    update_row(labeled_sheet, is_deleted=True)

    pm_office_client.post(review_url)

    assert [marker.sheet_id for marker in list_rows(Marker)] == [None]


def test_unchanged_device_keeps_its_version(labeled_sheet, import_device_list, list_rows):
    import_device_list("Label\nSD-1\n")
    [stored] = list_rows(Marker)

    import_device_list("Label\nSD-1\n")

    assert list_rows(Marker)[0].version == stored.version


def test_saving_again_does_not_undo_a_later_import(
    review_device_list, import_device_list, pm_office_client, list_rows
):
    review_url = review_device_list("Label,Type\nSD-1,Smoke\n").url
    pm_office_client.post(review_url)
    import_device_list("Label,Type\nSD-1,Heat\n")

    pm_office_client.post(review_url)

    assert [marker.device_type for marker in list_rows(Marker)] == ["Heat"]


def test_markers_are_written_in_one_statement(labeled_sheet, import_device_list, record_statements):
    with record_statements() as statements:
        import_device_list("Label\n" + "\n".join(f"SD-{number}" for number in range(500)))

    assert sum(statement.startswith("INSERT INTO markers") for statement in statements) == 1
