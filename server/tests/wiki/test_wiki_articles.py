import pytest
from bs4 import BeautifulSoup

from redloop.access import create_office_actor
from redloop.errors import ServiceError
from redloop.wiki import service
from redloop.wiki.schemas import WikiArticleInput


def test_article_body_is_rendered_markdown(tech_client, create_article):
    article = create_article(body_markdown="Close the **gate**.")

    response = tech_client.get(f"/wiki/articles/{article.id}")

    assert response.json()["bodyHtml"] == "<p>Close the <strong>gate</strong>.</p>\n"


@pytest.mark.parametrize(
    "body_markdown",
    ["<script>alert(1)</script>", "<img src=x onerror=alert(1)>", "[Open](javascript:alert(1))"],
)
def test_active_content_stays_text(create_article, body_markdown):
    article = create_article(body_markdown=body_markdown)

    assert [tag.name for tag in BeautifulSoup(article.body_html, "html.parser")()] == ["p"]


def test_other_company_cannot_read_an_article(other_company_client, create_article):
    response = other_company_client.get(f"/wiki/articles/{create_article().id}")

    assert response.json()["code"] == "company_forbidden"


def test_tech_cannot_create_an_article(create_article, tech):
    with pytest.raises(ServiceError, match="role=tech"):
        create_article(author=tech)


def test_updated_article_is_found_by_its_new_text(runtime, pm, tech_client, create_article):
    article = create_article()
    content = WikiArticleInput(title="Boom lifts", body_markdown="Wear a harness.")

    with runtime.session_factory.begin() as session:
        service.update_article(session, create_office_actor(pm), article.id, content)

    assert tech_client.get("/wiki/articles?query=harness").json()[0]["title"] == "Boom lifts"


def test_deleted_article_is_not_found(runtime, pm, tech_client, create_article):
    article = create_article()

    with runtime.session_factory.begin() as session:
        service.delete_article(session, create_office_actor(pm), article.id)

    assert tech_client.get(f"/wiki/articles/{article.id}").status_code == 404
