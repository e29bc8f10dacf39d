"""Fonts, colours and text styles of a PDF. Sizes are in points."""

from html import escape
from pathlib import Path
from typing import Any

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph

# ReportLab's own fonts lack Polish letters. DejaVu has them, and digits of equal width.
REGULAR_FONT = "DejaVuSansCondensed"
BOLD_FONT = "DejaVuSansCondensed-Bold"
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, Path(__file__).with_name("fonts") / f"{font_name}.ttf"))

PRIMARY_COLOR = HexColor("#003F75")
ACCENT_COLOR = HexColor("#EFB810")
TEXT_COLOR = HexColor("#111827")
SECONDARY_COLOR = HexColor("#4B5563")
BORDER_COLOR = HexColor("#E1E4E9")
SURFACE_COLOR = HexColor("#E6EDF5")
ON_PRIMARY_COLOR = HexColor("#FFFFFF")

BODY_SIZE = 9
SMALL_SIZE = 7.5
LINE_HEIGHT = 1.35
BLOCK_SPACING = 14


def create_paragraph(
    text: str, *, size: float = BODY_SIZE, is_bold: bool = False, **style: Any
) -> Paragraph:
    """Return `text` with its markup escaped. `style` holds `ParagraphStyle` attributes."""
    paragraph_style = ParagraphStyle(
        "text",
        fontName=BOLD_FONT if is_bold else REGULAR_FONT,
        fontSize=size,
        leading=size * LINE_HEIGHT,
        **{"textColor": TEXT_COLOR, **style},
    )
    return Paragraph("<br/>".join(escape(text, quote=False).splitlines()), paragraph_style)


def create_caption(text: str, **style: Any) -> Paragraph:
    return create_paragraph(text, size=SMALL_SIZE, textColor=SECONDARY_COLOR, **style)


def create_heading(text: str, **style: Any) -> Paragraph:
    return create_paragraph(text, is_bold=True, textColor=PRIMARY_COLOR, **style)
