from dev.server.seed.context import SeedContext, get_past_time, get_relative_date
from dev.server.seed.media import store_sample_photo
from redloop.models.daily_logs import DailyLog

# For each project: day offset, author, weather, crew count, notes and photos.
LOGS: dict[str, list[tuple[int, str, str, int, str, list[str]]]] = {
    "Cedar Ridge Medical": [
        (
            -1,
            "luis",
            "Light snow, 28°F",
            4,
            "Pulled SLC 2 through the north corridor. Lost two hours waiting for the lift.",
            ["box-set", "control-panel"],
        ),
        (-2, "sam", "Cloudy, 33°F", 4, "Trimmed strobes on Level 2 south.", ["horn-strobe"]),
        (
            -3,
            "luis",
            "Clear, 30°F",
            5,
            "Set boxes on Level 3 east.\nA new supply duct blocks L2D005. Raised RFI 14.",
            ["duct-conflict"],
        ),
        (-4, "luis", "Windy, 36°F", 3, "Toolbox talk on lift safety. Took in 60 bases.", []),
        (-7, "luis", "Rain, 41°F", 4, "Metered SLC 1: no grounds or shorts.", ["smoke-detector"]),
    ],
    "Harbor Point Garage": [
        (-5, "sam", "Fog, 31°F", 2, "A truck clipped the ramp horn strobe.", ["horn-strobe"]),
    ],
}


def seed_daily_logs(context: SeedContext) -> None:
    for project_name, logs in LOGS.items():
        project = context.projects[project_name]
        for day_offset, author_key, weather, crew_count, notes, photo_names in logs:
            author = context.users[author_key]
            photo_keys = [
                store_sample_photo(context, project, author, name) for name in photo_names
            ]
            log = DailyLog(
                project_id=project.id,
                author_id=author.id,
                date=get_relative_date(day_offset),
                created_at=get_past_time(day_offset, 15, 48),
                weather=weather,
                crew_count=crew_count,
                notes=notes,
                photo_keys=photo_keys,
            )
            context.session.add(log)
