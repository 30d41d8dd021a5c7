import pytest

from dev.server.stand_ins.assistant_script import SAMPLE_NOTICE
from dev.server.stand_ins.language_model import ScriptedLanguageModel
from dev.server.stand_ins.web import SAMPLE_RESULT, ScriptedPageReader, ScriptedWebSearch
from dev.server.switches import Switches
from redloop.integrations.protocols import Integrations


@pytest.fixture
def switches():
    return Switches()


@pytest.fixture
def integrations(switches):
    return Integrations(
        language_model=ScriptedLanguageModel(switches, word_delay_seconds=0),
        web_search=ScriptedWebSearch(),
        page_reader=ScriptedPageReader(),
    )


def test_address_answer_has_a_table(ask_question):
    answer = ask_question("On SLC 2, which switches give address 37?")

    assert "| Switch | 1 | 3 | 6 |" in answer["text"]


def test_address_answer_has_a_source(ask_question):
    answer = ask_question("On SLC 2, which switches give address 37?")

    assert [source["url"] for source in answer["sources"]] == [SAMPLE_RESULT.url]


def test_device_count_answer_uses_the_markers(ask_question, project, create_marker):
    create_marker()
    create_marker()

    assert "| Smoke detector | 2 |" in ask_question("How many smokes?", project=project)["text"]


@pytest.mark.parametrize("question_text", ["How does SLC addressing work?", "Strobe height?", "?"])
def test_answer_says_that_it_is_a_sample(ask_question, question_text):
    assert ask_question(question_text)["text"].endswith(SAMPLE_NOTICE)


def test_drop_switch_fails_only_the_next_answer(ask_question, switches):
    switches.drop_next_stream = True

    assert [ask_question()["status"] for _ in range(2)] == ["failed", "done"]
