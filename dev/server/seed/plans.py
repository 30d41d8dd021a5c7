from uuid import uuid4

from dev.server.seed.context import SAMPLES_DIRECTORY, SeedContext
from redloop.media.storage import write_file_atomically_sync
from redloop.models.plans import SheetKind, SheetRevision
from redloop.plans.rendering import render_revision
from redloop.plans.schemas import SheetDetails
from redloop.plans.service import publish_revisions
from redloop.plans.storage import get_source_path

# The number and title of each page of the sample set.
SHEETS = [
    SheetDetails(sheet_number=sheet_number, title=title, kind=SheetKind.FLOOR_PLAN)
    for sheet_number, title in [
        ("FA-101", "Level 1 fire alarm plan"),
        ("FA-102", "Level 2 fire alarm plan"),
        ("FA-103", "Level 3 fire alarm plan"),
    ]
]
# These projects reuse the first pages that were rendered for Cedar Ridge Medical.
SHARED_PAGE_COUNTS = {"Harbor Point Garage": 1, "Foundry Lofts": 2}


def seed_plans(context: SeedContext) -> None:
    settings = context.runtime.settings
    source_id = uuid4()
    pdf_bytes = (SAMPLES_DIRECTORY / "plan-set.pdf").read_bytes()
    write_file_atomically_sync(settings, get_source_path(settings, source_id), pdf_bytes)
    project_id = context.projects["Cedar Ridge Medical"].id
    pages = [
        (render_revision(settings, project_id, source_id, page_index), details)
        for page_index, details in enumerate(SHEETS)
    ]
    publish_revisions(context.session, project_id, pages)

    for project_name, page_count in SHARED_PAGE_COUNTS.items():
        project_id = context.projects[project_name].id
        for original, details in pages[:page_count]:
            revision = SheetRevision(
                project_id=project_id,
                source_id=source_id,
                page_index=original.page_index,
                width=original.width,
                height=original.height,
                text=original.text,
            )
            publish_revisions(context.session, project_id, [(revision, details)])
