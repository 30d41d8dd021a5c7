import pytest


@pytest.fixture
def search_titles(tech_client):
    def search_titles(query):
        response = tech_client.get("/wiki/articles", params={"query": query})
        return [article["title"] for article in response.raise_for_status().json()]

    return search_titles


def test_empty_query_lists_all_articles_by_title(create_article, search_titles):
    create_article("Lift safety")
    create_article("cable labeling")

    assert search_titles("") == ["cable labeling", "Lift safety"]


def test_summaries_have_no_body(tech_client, create_article):
    create_article()

    [summary] = tech_client.get("/wiki/articles").json()

    assert summary.keys() == {"id", "title", "updatedAt"}


def test_every_prefix_of_a_typed_title_matches(create_article, search_titles):
    title = "Testing annunciator batteries"
    create_article(title)

    results = [search_titles(title[:length]) for length in range(1, len(title) + 1)]

    assert results == [[title]] * len(title)


@pytest.mark.parametrize(
    "query",
    [
        "BATTERY",
        "how to test the batteries",
        "nac",
        "slc/nac",
        "FSP-851",
        "851",
        "0.5 ohm",
        "peña’s",
    ],
)
def test_query_matches_the_body(create_article, search_titles, query):
    create_article("Notes", "Peña’s list: testing batteries, SLC/NAC wiring, FSP-851, 0.5 ohms.")
    create_article("Lift safety")

    assert search_titles(query) == ["Notes"]


def test_every_word_must_match(create_article, search_titles):
    create_article("Ground faults")
    create_article("Ground rods")

    assert search_titles("ground fault") == ["Ground faults"]


def test_title_match_ranks_above_body_match(create_article, search_titles):
    create_article("Acceptance test", "Recall each elevator. Reset the elevator.")
    create_article("Elevator recall")

    assert search_titles("elevator") == ["Elevator recall", "Acceptance test"]


@pytest.mark.parametrize("query", ["lift & | !", "(lift:*", "'lift\\", "<-> lift", "li\x00ft"])
def test_query_syntax_is_ignored(create_article, search_titles, query):
    create_article("Lift safety")

    assert search_titles(query) == ["Lift safety"]


def test_query_over_the_length_limit_is_refused(tech_client):
    response = tech_client.get("/wiki/articles", params={"query": "x" * 201})

    assert response.json()["code"] == "validation_failed"


def test_articles_of_another_company_are_not_listed(
    create_article, search_titles, other_company_lead
):
    create_article("Lift safety", author=other_company_lead)

    assert search_titles("lift") == []
