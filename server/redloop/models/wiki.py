from datetime import datetime

from sqlalchemy import Computed, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from redloop.models.base import CompanyEntity, get_current_time

# Stems match "testing" to "tests"; unstemmed words match the half-typed "testi".
# Punctuation becomes a space, because the parser reads "SLC/NAC" as one file path.
SEARCH_VECTOR_SQL = " || ".join(
    f"setweight(to_tsvector('{configuration}', "
    f"regexp_replace({column}, '[[:punct:]]', ' ', 'g')), '{weight}')"
    for column, weight in [("title", "A"), ("body_markdown", "D")]
    for configuration in ["english", "simple"]
)


class WikiArticle(CompanyEntity):
    __tablename__ = "wiki_articles"
    __table_args__ = (Index(None, "search_vector", postgresql_using="gin"),)

    title: Mapped[str]
    body_markdown: Mapped[str]
    # Rendered from `body_markdown` and sanitized on each save.
    body_html: Mapped[str]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR_SQL, persisted=True), deferred=True
    )
