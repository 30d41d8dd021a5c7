"""The design tokens as ReportLab styles."""

from importlib.resources import files

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont, registerFontFamily
from reportlab.pdfbase.ttfonts import TTFont

TEXT_COLOR = HexColor("#14181F")
SUBTLE_TEXT_COLOR = HexColor("#59626F")
BORDER_COLOR = HexColor("#DDE1E7")
ACCENT_COLOR = HexColor("#D1261C")
WARNING_COLOR = HexColor("#8A5200")
WARNING_FILL_COLOR = HexColor("#FFF2D6")

HEADING_FONT = "BarlowSemiCondensed-SemiBold"
# The standard PDF fonts cover only Western European letters.
BODY_FONT = "LiberationSans-Regular"
BOLD_FONT = "LiberationSans-Bold"
ITALIC_FONT = "LiberationSans-Italic"

for font_name in (HEADING_FONT, BODY_FONT, BOLD_FONT, ITALIC_FONT):
    registerFont(TTFont(font_name, str(files("redloop") / f"static/fonts/{font_name}.ttf")))
registerFontFamily(BODY_FONT, bold=BOLD_FONT, italic=ITALIC_FONT, boldItalic=BOLD_FONT)

BODY = ParagraphStyle(
    "body", fontName=BODY_FONT, fontSize=10.5, leading=15, textColor=TEXT_COLOR, spaceAfter=6
)
SECONDARY = ParagraphStyle("secondary", BODY, fontSize=9, leading=12, textColor=SUBTLE_TEXT_COLOR)
CAPTION = ParagraphStyle("caption", SECONDARY, spaceBefore=4, spaceAfter=0)
LABEL = ParagraphStyle("label", SECONDARY, fontName=HEADING_FONT, fontSize=10, spaceAfter=2)
TITLE = ParagraphStyle("title", BODY, fontName=HEADING_FONT, fontSize=26, leading=30)
HEADING = ParagraphStyle("heading", TITLE, fontSize=16, leading=20, spaceBefore=12, spaceAfter=4)
WARNING_HEADING = ParagraphStyle(
    "warning_heading", BODY, fontName=HEADING_FONT, fontSize=12, textColor=WARNING_COLOR
)
