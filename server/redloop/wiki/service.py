import re
from collections.abc import Sequence
from functools import reduce
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import Session, load_only

from redloop.access import (
    SUPERVISOR_ROLES,
    Actor,
    load_company_record,
    load_company_record_for_write,
    require_role,
)
from redloop.markdown import render_markdown
from redloop.models.base import get_current_time
from redloop.models.wiki import WikiArticle
from redloop.wiki.schemas import WikiArticleInput, WikiArticleSummary

MAX_QUERY_WORD_COUNT = 20
WORD_PATTERN = re.compile(r"[^\W_]+")


def search_articles(session: Session, actor: Actor, query: str = "") -> list[WikiArticleSummary]:
    """List the articles that match every word of `query`, best first; all, if it has no word."""
    statement = (
        select(WikiArticle)
        .options(load_only(WikiArticle.title, WikiArticle.updated_at))
        .where(WikiArticle.company_id == actor.company_id)
    )
    if words := WORD_PATTERN.findall(query)[:MAX_QUERY_WORD_COUNT]:
        text_query = _build_text_query(words)
        statement = statement.where(WikiArticle.search_vector.bool_op("@@")(text_query))
        statement = statement.order_by(func.ts_rank(WikiArticle.search_vector, text_query).desc())
    articles = session.scalars(statement.order_by(func.lower(WikiArticle.title)))
    return [WikiArticleSummary.model_validate(article) for article in articles]


def load_article(session: Session, actor: Actor, article_id: UUID) -> WikiArticle:
    return load_company_record(session, actor, WikiArticle, article_id)


def load_article_for_write(session: Session, actor: Actor, article_id: UUID) -> WikiArticle:
    require_role(actor, SUPERVISOR_ROLES)
    return load_company_record_for_write(session, actor, WikiArticle, article_id)


def create_article(session: Session, actor: Actor, content: WikiArticleInput) -> WikiArticle:
    require_role(actor, SUPERVISOR_ROLES)
    article = WikiArticle(company_id=actor.company_id)
    _set_content(article, content)
    session.add(article)
    session.flush()
    return article


def update_article(
    session: Session, actor: Actor, article_id: UUID, content: WikiArticleInput
) -> None:
    _set_content(load_article_for_write(session, actor, article_id), content)


def delete_article(session: Session, actor: Actor, article_id: UUID) -> None:
    session.delete(load_article_for_write(session, actor, article_id))


def _set_content(article: WikiArticle, content: WikiArticleInput) -> None:
    article.title = content.title
    article.body_markdown = content.body_markdown
    article.body_html = str(render_markdown(content.body_markdown))
    article.updated_at = get_current_time()


def _build_text_query(words: Sequence[str]) -> ColumnElement[str]:
    """Match each word by stem or by prefix, and ignore stop words.

    The last word is never a stop word, because "an" may be the start of "annunciator".
    """
    terms: list[ColumnElement[str]] = []
    for index, word in enumerate(words):
        stem = func.plainto_tsquery("english", word)
        term = func.tsquery_or(stem, func.to_tsquery("simple", f"{word}:*"))
        is_last = index == len(words) - 1
        terms.append(term if is_last else case((func.numnode(stem) > 0, term), else_=stem))
    return reduce(func.tsquery_and, terms)
