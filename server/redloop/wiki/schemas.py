from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from redloop.limits import MAX_ARTICLE_LENGTH
from redloop.wire import RequiredShortText, Sanitized, WireModel


class WikiArticleSummary(WireModel):
    id: UUID
    title: str
    updated_at: datetime


class WikiArticleRecord(WikiArticleSummary):
    body_html: str


class WikiArticleInput(WireModel):
    title: RequiredShortText
    body_markdown: Annotated[
        str, StringConstraints(min_length=1, max_length=MAX_ARTICLE_LENGTH), Sanitized
    ]
