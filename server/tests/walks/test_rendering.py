import pypdfium2
import pytest

from tests.samples import SAMPLES_DIRECTORY


def download_pdf(walk):
    response = walk.client.get(f"{walk.url}/report.pdf").raise_for_status()
    return pypdfium2.PdfDocument(response.content)


def extract_text(pdf):
    return "\n".join(page.get_textpage().get_text_bounded() for page in pdf)


def test_html_renders_markdown(ready_walk):
    ready_walk.save_section(text="**Done**")

    assert "<strong>Done</strong>" in ready_walk.get_record()["reportHtml"]


@pytest.mark.parametrize("field_name", ["heading", "text"])
def test_html_escapes_markup(ready_walk, field_name):
    ready_walk.save_section(**{field_name: "<script>x</script>"})

    assert "&lt;script&gt;x&lt;/script&gt;" in ready_walk.get_record()["reportHtml"]


def test_html_shows_times_in_the_time_zone_of_the_company(ready_walk):
    assert "Fri, Jan 8, 2027 · 9:12 AM to 9:21 AM" in ready_walk.get_record()["reportHtml"]


def test_pdf_holds_the_logo_and_each_photo(ready_walk, company, update_row):
    update_row(company, logo_png=(SAMPLES_DIRECTORY / "company-logo.png").read_bytes())

    [page] = download_pdf(ready_walk)

    assert len(list(page.get_objects(filter=[pypdfium2.raw.FPDF_PAGEOBJ_IMAGE]))) == 3


def test_pdf_without_a_logo_names_the_company(ready_walk, company):
    assert company.name in extract_text(download_pdf(ready_walk))


@pytest.mark.parametrize(
    "text", ['<img src="logo.png"/> & <b>', "Peña’s ¾ in. ≥ 70°", "Łukasz Nguyễn"]
)
def test_pdf_shows_text_as_typed(ready_walk, text):
    ready_walk.save_section(heading=text, text=text)

    assert extract_text(download_pdf(ready_walk)).count(text) == 2


@pytest.mark.parametrize(
    "markdown",
    [
        pytest.param("- a\n  1. b\n  2. c\n-\n- end", id="nested list"),
        pytest.param("- " + "word " * 1900 + "end", id="item longer than a page"),
        pytest.param("- " * 9 + "end", id="deep list"),
        pytest.param("| a | b |\n| - | - |\n| " + "word " * 1500 + "| end |", id="long table"),
        pytest.param("|a" * 80 + "|end|\n" + "|-" * 81 + "|", id="wide table"),
        pytest.param("# a ***b*** **c *d* e**\n\n---\n> `b`\n```\nend\n```", id="other blocks"),
    ],
)
def test_pdf_lays_out_any_markdown(ready_walk, markdown):
    ready_walk.save_section(text=markdown).raise_for_status()

    assert "end" in extract_text(download_pdf(ready_walk))


def test_pdf_splits_an_attention_item_that_is_longer_than_a_page(ready_walk):
    ready_walk.save_report(attentionItems=["Firestop\n" * 100])

    assert extract_text(download_pdf(ready_walk)).count("Firestop") == 100


def test_each_pdf_page_has_report_text_and_the_footer(ready_walk, company):
    ready_walk.save_report(
        summary="Firestop\n" * 100,
        sections=[ready_walk.get_sections()[0] | {"heading": "Firestop"}],
    )

    page_texts = [extract_text([page]) for page in download_pdf(ready_walk)]

    assert len(page_texts) > 1
    assert all("Firestop" in text and company.email_footer in text for text in page_texts)


def test_pdf_fits_a_footer_that_is_longer_than_a_page(ready_walk, company, update_row):
    update_row(company, email_footer="License\n" * 100)

    [page] = download_pdf(ready_walk)

    assert extract_text([page]).count("License") == 100


def test_walk_without_a_report_has_no_pdf(walk, tech_client):
    response = tech_client.get(f"{walk.url}/report.pdf")

    assert response.json()["code"] == "status_conflict"
