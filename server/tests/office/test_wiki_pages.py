from redloop.models.wiki import WikiArticle

CONTENT = {"title": "Terminations", "body_markdown": "Use **red** cable. <script>x</script>"}


def test_saved_article_is_rendered_without_raw_html(pm_office_client):
    response = pm_office_client.post("/office/wiki/new", data=CONTENT)

    assert "Use <strong>red</strong> cable. &lt;script&gt;" in response.text


def test_preview_saves_nothing(pm_office_client, list_rows):
    response = pm_office_client.post("/office/wiki/new", data=CONTENT | {"preview": ""})

    assert "<strong>red</strong>" in response.text
    assert list_rows(WikiArticle) == []


def test_edit_replaces_article(pm_office_client, create_article, list_rows):
    article = create_article()
    values = CONTENT | {"base_updated_at": article.updated_at.isoformat()}

    pm_office_client.post(f"/office/wiki/{article.id}/edit", data=values)

    assert [article.title for article in list_rows(WikiArticle)] == ["Terminations"]


def test_stale_edit_shows_both_texts(pm_office_client, create_article):
    article = create_article(body_markdown="Close the gate.")
    values = CONTENT | {"base_updated_at": "2020-01-01T00:00:00+00:00"}

    response = pm_office_client.post(f"/office/wiki/{article.id}/edit", data=values)

    assert "Close the gate." in response.text
    assert "Use **red** cable." in response.text


def test_search_filters_articles(tech_office_client, create_article):
    create_article(title="Lift safety")
    create_article(title="Terminations")

    response = tech_office_client.get("/office/wiki", params={"query": "lift"})

    assert "Lift safety" in response.text
    assert "Terminations" not in response.text


def test_tech_cannot_write_article(tech_office_client):
    assert tech_office_client.post("/office/wiki/new", data=CONTENT).status_code == 403


def test_pm_deletes_article(pm_office_client, create_article, list_rows):
    pm_office_client.post(f"/office/wiki/{create_article().id}/delete")

    assert list_rows(WikiArticle) == []
