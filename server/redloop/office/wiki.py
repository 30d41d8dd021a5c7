from uuid import UUID

from fastapi import APIRouter, Response

from redloop.access import SUPERVISOR_ROLES, require_role
from redloop.forms import FormRejectedError
from redloop.markdown import render_markdown
from redloop.models.wiki import WikiArticle
from redloop.office.cookies import redirect_with_notice
from redloop.office.page import CurrentPage, OfficePage
from redloop.wiki import service
from redloop.wiki.schemas import WikiArticleInput
from redloop.wire import ShortText

EDIT_CONFLICT_MESSAGE = (
    "Someone else saved this article while you had it open. Their text is in the preview. "
    "Save again to replace it with yours."
)

router = APIRouter(prefix="/wiki")


@router.get("")
def show_articles(page: CurrentPage, query: ShortText = "") -> Response:
    articles = service.search_articles(page.session, page.actor, query)
    return page.render_template("office/wiki/list.html", articles=articles, query=query)


@router.get("/new")
def show_new_article_form(page: CurrentPage) -> Response:
    return _render_editor(page, None)


@router.post("/new")
def create_article(page: CurrentPage) -> Response:
    if not _is_preview_requested(page):
        with page.begin_submission() as session:
            content = page.form.parse_model(WikiArticleInput)
            article = service.create_article(session, page.actor, content)
            return redirect_with_notice(f"/office/wiki/{article.id}", "Article saved.")
    return show_new_article_form(page)


@router.get("/{article_id}")
def show_article(article_id: UUID, page: CurrentPage) -> Response:
    article = service.load_article(page.session, page.actor, article_id)
    return page.render_template("office/wiki/article.html", article=article)


@router.get("/{article_id}/edit")
def show_article_form(article_id: UUID, page: CurrentPage) -> Response:
    return _render_editor(page, service.load_article(page.session, page.actor, article_id))


@router.post("/{article_id}/edit")
def update_article(article_id: UUID, page: CurrentPage) -> Response:
    with page.begin_submission() as session:
        article = service.load_article_for_write(session, page.actor, article_id)
        if _has_edit_conflict(page, article):
            raise FormRejectedError(EDIT_CONFLICT_MESSAGE)
        if not _is_preview_requested(page):
            content = page.form.parse_model(WikiArticleInput)
            service.update_article(session, page.actor, article_id, content)
            return redirect_with_notice(f"/office/wiki/{article_id}", "Article saved.")
    return show_article_form(article_id, page)


@router.post("/{article_id}/delete")
def delete_article(article_id: UUID, page: CurrentPage) -> Response:
    service.delete_article(page.session, page.actor, article_id)
    return redirect_with_notice("/office/wiki", "Article deleted.")


def _render_editor(page: OfficePage, article: WikiArticle | None) -> Response:
    require_role(page.actor, SUPERVISOR_ROLES)
    markdown = article.body_markdown if article else ""
    if page.form.is_submitted and not (article and _has_edit_conflict(page, article)):
        markdown = str(page.form.values.get("body_markdown", ""))
    preview_html = render_markdown(markdown)
    return page.render_template("office/wiki/editor.html", article=article, preview=preview_html)


def _has_edit_conflict(page: OfficePage, article: WikiArticle) -> bool:
    return page.form.values.get("base_updated_at") != article.updated_at.isoformat()


def _is_preview_requested(page: OfficePage) -> bool:
    return "preview" in page.form.values
