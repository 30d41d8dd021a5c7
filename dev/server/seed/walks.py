from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.server.seed.context import SAMPLES_DIRECTORY, SeedContext, get_past_time
from dev.server.seed.media import store_sample_file, store_sample_photo
from redloop.models.accounts import User
from redloop.models.media import MediaKind
from redloop.models.projects import Project
from redloop.models.walks import SiteWalk, TranscriptionStatus, WalkMedia, WalkStatus
from redloop.walks.reports import store_report
from redloop.walks.schemas import NarrationRange, ReportDocument, ReportPhoto, ReportSection

NARRATION_SECONDS = 26
WALK_DURATION = timedelta(minutes=9)


@dataclass(frozen=True)
class SeedSection:
    heading: str
    text: str
    # Keyed by the name of a sample photo.
    captions: dict[str, str]
    # The start and end in the sample narration.
    narration_seconds: tuple[float, float] | None = None


@dataclass(frozen=True)
class SeedReport:
    title: str
    summary: str
    attention_items: list[str]
    sections: list[SeedSection]


ROUGH_IN_REPORT = SeedReport(
    "Level 2 rough-in",
    "",
    ["Supply duct blocks the detector location in Mech. 206. Waiting on RFI 14."],
    [
        SeedSection(
            "North corridor",
            "Boxes are set and wire is pulled from L2D045 through L2D050. Ready for cover.",
            {"box-set": "Box at L2D046", "smoke-detector": "Detector outside Lab 204"},
            (0, 9.4),
        ),
        SeedSection(
            "Mech. 206",
            "Cable for L2D005 is coiled beside the new duct until the location is confirmed.",
            {"duct-conflict": "New supply duct under the detector location"},
            (9.4, 19.2),
        ),
        SeedSection(
            "Stair 2",
            "The pull station is trimmed. The sleeves above the door still need firestop.",
            {"pull-station": "Pull station at the stair door", "horn-strobe": ""},
            (19.2, NARRATION_SECONDS),
        ),
    ],
)
TRIM_CHECK_REPORT = SeedReport(
    "Level 1 trim check",
    "Level 1 is trimmed and ready for pretest.",
    [],
    [
        SeedSection(
            "Lobby",
            "Detectors and pull stations are trimmed. Dust covers come off after final cleaning.",
            {"smoke-detector": "Lobby ceiling", "pull-station": "Main entrance"},
        ),
        SeedSection(
            "Electrical room",
            "- Panel and power supply are mounted\n- Loop 1 is landed with **no ground faults**",
            {"control-panel": "Panel and NAC power supply"},
        ),
    ],
)
CORRIDOR_REPORT = SeedReport(
    "Third floor corridor",
    "",
    ["Drywall starts Monday, and the boxes in units 305 to 308 are not inspected yet."],
    [
        SeedSection(
            "East corridor",
            "Boxes are set through unit 308. Horn strobes are trimmed at the elevator lobby.",
            {"box-set": "Box at unit 306", "horn-strobe": "Elevator lobby"},
        ),
    ],
)


def seed_walks(context: SeedContext) -> None:
    luis, sam = context.users["luis"], context.users["sam"]
    cedar_ridge = context.projects["Cedar Ridge Medical"]
    foundry_lofts = context.projects["Foundry Lofts"]
    _add_walk(context, cedar_ridge, luis, get_past_time(0, 9, 21), ROUGH_IN_REPORT)
    _add_walk(context, foundry_lofts, luis, get_past_time(-1, 14, 30), CORRIDOR_REPORT)
    sent_walk = _add_walk(context, cedar_ridge, sam, get_past_time(-2, 13, 49), TRIM_CHECK_REPORT)
    sent_walk.status = WalkStatus.SENT
    sent_walk.sender_id = luis.id
    sent_walk.recipient_id = cedar_ridge.pm_user_id
    sent_walk.sent_at = get_past_time(-2, 14, 5)


def _add_walk(
    context: SeedContext, project: Project, author: User, ended_at: datetime, report: SeedReport
) -> SiteWalk:
    walk = SiteWalk(
        project_id=project.id,
        author_id=author.id,
        started_at=ended_at - WALK_DURATION,
        ended_at=ended_at,
    )
    context.session.add(walk)
    context.session.flush()
    document = ReportDocument(
        title=report.title,
        summary=report.summary,
        attention_items=report.attention_items,
        sections=[
            ReportSection(
                id=uuid4(),
                heading=section.heading,
                text=section.text,
                photos=_store_photos(context, project, author, section),
                narration=_build_narration_range(walk, section),
            )
            for section in report.sections
        ],
    )
    store_report(walk, document)
    photos = [photo for section in document.sections for photo in section.photos]
    for index, photo in enumerate(photos):
        _add_media(context, walk, photo.media_id, MediaKind.PHOTO, offset_seconds=3 + 5 * index)
    if any(section.narration for section in document.sections):
        _add_narration(context, project, author, walk)
    return walk


def _store_photos(
    context: SeedContext, project: Project, author: User, section: SeedSection
) -> list[ReportPhoto]:
    return [
        ReportPhoto(media_id=store_sample_photo(context, project, author, name), caption=caption)
        for name, caption in section.captions.items()
    ]


def _build_narration_range(walk: SiteWalk, section: SeedSection) -> NarrationRange | None:
    if section.narration_seconds is None:
        return None
    start, end = (
        walk.started_at + timedelta(seconds=offset) for offset in section.narration_seconds
    )
    return NarrationRange(started_at=start, ended_at=end)


def _add_narration(context: SeedContext, project: Project, author: User, walk: SiteWalk) -> None:
    path = SAMPLES_DIRECTORY / "narration.m4a"
    media_id = store_sample_file(context, project, author, MediaKind.AUDIO, path)
    media = _add_media(context, walk, media_id, MediaKind.AUDIO, offset_seconds=0)
    media.duration_seconds = NARRATION_SECONDS
    media.transcription_status = TranscriptionStatus.DONE
    media.transcript = path.with_suffix(".txt").read_text()


def _add_media(
    context: SeedContext, walk: SiteWalk, media_id: UUID, kind: MediaKind, offset_seconds: int
) -> WalkMedia:
    taken_at = walk.started_at + timedelta(seconds=offset_seconds)
    media = WalkMedia(
        id=media_id, project_id=walk.project_id, walk_id=walk.id, kind=kind, taken_at=taken_at
    )
    context.session.add(media)
    return media
