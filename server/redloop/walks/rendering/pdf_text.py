"""Converts plain text and Markdown to ReportLab flowables."""

from html import escape

from markdown_it.tree import SyntaxTreeNode
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, HRFlowable, ListFlowable, Paragraph, Table

from redloop.markdown import markdown_parser
from redloop.walks.rendering import pdf_styles as styles

TAGS_BY_NODE_TYPE = {"strong": "b", "em": "i", "heading": "b", "th": "b"}
MAX_TABLE_COLUMN_COUNT = 12


def convert_plain_text(text: str, style: ParagraphStyle) -> Paragraph:
    return Paragraph(_escape_text(text), style)


def convert_markdown(text: str) -> list[Flowable]:
    return _convert_block(SyntaxTreeNode(markdown_parser.parse(text)))


def _convert_block(node: SyntaxTreeNode) -> list[Flowable]:
    match node.type:
        case "root" | "blockquote" | "list_item":
            return [flowable for child in node.children for flowable in _convert_block(child)]
        case "bullet_list" | "ordered_list":
            return [_convert_list(node)]
        case "table":
            return _convert_table(node)
        case "hr":
            return [HRFlowable(width="100%", color=styles.BORDER_COLOR, spaceAfter=6)]
        case _:
            return [Paragraph(_convert_inline(node), styles.BODY)]


def _convert_list(node: SyntaxTreeNode) -> Flowable:
    is_ordered = node.type == "ordered_list"
    return ListFlowable(
        [_convert_block(item) for item in node.children],
        bulletType="1" if is_ordered else "bullet",
        bulletFormat="%s." if is_ordered else None,
        bulletFontSize=styles.BODY.fontSize,
        start=node.attrs.get("start"),
    )


def _convert_table(node: SyntaxTreeNode) -> list[Flowable]:
    rows = [
        [_convert_inline(cell) for cell in row.children]
        for row_group in node.children
        for row in row_group.children
    ]
    column_count = len(rows[0])
    if column_count > MAX_TABLE_COLUMN_COUNT:
        return [Paragraph(" | ".join(row), styles.BODY) for row in rows]
    table = Table(
        [[Paragraph(cell, styles.BODY) for cell in row] for row in rows],
        colWidths=[f"{100 / column_count}%"] * column_count,
        style=[("GRID", (0, 0), (-1, -1), 0.5, styles.BORDER_COLOR)],
        splitInRow=1,
        spaceAfter=8,
    )
    return [table]


def _convert_inline(node: SyntaxTreeNode) -> str:
    if node.type in ("softbreak", "hardbreak"):
        return "<br/>"
    if node.token and not node.children:
        return _escape_text(node.content)
    markup = "".join(_convert_inline(child) for child in node.children)
    if node.type == "link" and node.markup != "autolink":
        return f"{markup} ({escape(str(node.attrs['href']))})"
    tag = TAGS_BY_NODE_TYPE.get(node.type)
    return f"<{tag}>{markup}</{tag}>" if tag else markup


def _escape_text(text: str) -> str:
    # Paragraph parses markup, in which an <img> tag would read a file or URL.
    return "<br/>".join(escape(text).splitlines())
