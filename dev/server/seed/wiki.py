from dev.server.seed.context import SAMPLES_DIRECTORY, SeedContext, get_past_time
from redloop.access import create_office_actor
from redloop.wiki.schemas import WikiArticleInput
from redloop.wiki.service import create_article

# The title, which also gives the sample's file name, and the day offset of the last update.
ARTICLES = [
    ("Acceptance test checklist", -39),
    ("Cable and box labeling", -82),
    ("Device mounting heights", -4),
    ("Duct detector sampling tubes", -128),
    ("Elevator recall pretest", -38),
    ("Finding a ground fault", -27),
    ("Lift safety", -140),
    ("Sizing standby batteries", -61),
]


def seed_wiki(context: SeedContext) -> None:
    author = create_office_actor(context.users["erin"])
    for title, day_offset in ARTICLES:
        path = SAMPLES_DIRECTORY / "wiki" / f"{title.lower().replace(' ', '-')}.md"
        content = WikiArticleInput(title=title, body_markdown=path.read_text(encoding="utf-8"))
        article = create_article(context.session, author, content)
        article.updated_at = get_past_time(day_offset, 10, 30)
