"""The tools that read the company's own data, as the user who asked."""

from collections import Counter
from uuid import UUID

from sqlalchemy import Select, Text, cast, func, select

from redloop.access import Actor, load_project
from redloop.assistant.budget import estimate_tokens, excerpt_text, select_passages
from redloop.assistant.tool_definitions import ListMarkersArguments
from redloop.models.markers import Marker
from redloop.models.plans import PlanSheet
from redloop.runtime import Runtime
from redloop.wiki.service import load_article, search_articles

MAX_ARTICLE_COUNT = 3
MAX_LISTED_MARKER_COUNT = 100
HEADING_TOKENS = 80
MARKER_COLUMNS = {
    "label": Marker.label,
    "device_type": Marker.device_type,
    "sheet": func.coalesce(PlanSheet.sheet_number, ""),
    "location": Marker.location,
    "circuit": Marker.circuit,
    "phase": func.coalesce(cast(Marker.phase, Text), "not_started"),
}
# The other filters match whole values, so that "NAC 1" does not count NAC 10.
SUBSTRING_FILTERS = ("device_type", "location")
COUNTED_COLUMNS = ("device_type", "phase", "sheet", "circuit")


def search_wiki(runtime: Runtime, actor: Actor, query: str, token_limit: int) -> str:
    with runtime.session_factory() as session:
        summaries = search_articles(session, actor, query)[:MAX_ARTICLE_COUNT]
        articles = [load_article(session, actor, summary.id) for summary in summaries]
    if not articles:
        return "No wiki article matches."
    article_tokens = token_limit // len(articles) - HEADING_TOKENS
    return "\n\n".join(
        f"Article: {article.title}\n{excerpt_text(article.body_markdown, query, article_tokens)}"
        for article in articles
    )


def list_markers(
    runtime: Runtime,
    actor: Actor,
    project_id: UUID,
    filters: ListMarkersArguments,
    token_limit: int,
) -> str:
    statement: Select[*tuple[str, ...]] = (
        select(*(column.label(name) for name, column in MARKER_COLUMNS.items()))
        .outerjoin_from(Marker, PlanSheet, Marker.sheet_id == PlanSheet.id)
        .where(Marker.project_id == project_id, ~Marker.is_deleted)
        .order_by(Marker.label)
    )
    for name, value in filters.model_dump(exclude_defaults=True).items():
        column = MARKER_COLUMNS[name]
        if name in SUBSTRING_FILTERS:
            statement = statement.where(column.icontains(value, autoescape=True))
        else:
            statement = statement.where(func.lower(column) == func.lower(value))
    with runtime.session_factory() as session:
        load_project(session, actor, project_id)
        rows = session.execute(statement).mappings().all()

    lines = [f"Matching devices: {len(rows)}"]
    for name in COUNTED_COLUMNS:
        counts = Counter(row[name] or "(none)" for row in rows).most_common()
        lines.append(f"By {name}: " + "; ".join(f"{value} = {count}" for value, count in counts))
    token_limit -= estimate_tokens("\n".join(lines)) + HEADING_TOKENS
    row_lines = [" | ".join(map(str, row.values())) for row in rows[:MAX_LISTED_MARKER_COUNT]]
    row_lines = select_passages(row_lines, "", token_limit)
    lines.append(f"Listing {len(row_lines)} of {len(rows)}: {' | '.join(MARKER_COLUMNS)}")
    return "\n".join(lines + row_lines)
