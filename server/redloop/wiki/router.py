from uuid import UUID

from fastapi import APIRouter

from redloop.dependencies import CurrentActor, DatabaseSession
from redloop.wiki import service
from redloop.wiki.schemas import WikiArticleRecord, WikiArticleSummary
from redloop.wire import ShortText

router = APIRouter(tags=["wiki"])


@router.get("/wiki/articles")
def search_wiki_articles(
    session: DatabaseSession, actor: CurrentActor, query: ShortText = ""
) -> list[WikiArticleSummary]:
    return service.search_articles(session, actor, query)


@router.get("/wiki/articles/{article_id}")
def get_wiki_article(
    article_id: UUID, session: DatabaseSession, actor: CurrentActor
) -> WikiArticleRecord:
    return WikiArticleRecord.model_validate(service.load_article(session, actor, article_id))
