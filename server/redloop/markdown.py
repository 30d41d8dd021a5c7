"""Renders users' Markdown as HTML that is safe to embed in a page or an email."""

import nh3
from markdown_it import MarkdownIt
from markupsafe import Markup

# Raw HTML stays text. Images are off, because loading one would call a third party.
markdown_parser = (
    MarkdownIt("commonmark", {"html": False, "breaks": True}).enable("table").disable("image")
)


def render_markdown(text: str) -> Markup:
    html = markdown_parser.render(text)
    return Markup(nh3.clean(html, url_schemes={"http", "https", "mailto", "tel"}))
