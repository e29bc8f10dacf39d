"""Renders a `PrintDocument` as a PDF. The app's `renderPrintDocumentHtml` has the same layout."""

from functools import partial
from io import BytesIO
from threading import Lock

from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.lib.utils import simpleSplit
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, KeepInFrame, PageTemplate, Spacer

from serwo.printing import pdf_styles as styles
from serwo.printing.pdf_blocks import build_content, build_title, create_grid
from serwo.printing.pdf_styles import create_heading, create_paragraph
from serwo.printing.schemas import PrintDocument

PAGE_MARGIN = 15 * mm
FOOTER_HEIGHT = 4 * mm
FOOTER_BASELINE = 10 * mm
PAGE_NUMBER_WIDTH = 80
PAGE_COUNT_WIDTH = 10
PAGE_COUNT_FORM = "page_count"
LABEL_MARGIN = 2 * mm
ACCENT_RULE_WIDTH = 48

# ReportLab's font objects keep a read position while they write a subset, and threads share them.
render_lock = Lock()


class NumberedCanvas(Canvas):
    """Defines the page count, which every footer references, once the last page is known."""

    def save(self) -> None:
        self.beginForm(PAGE_COUNT_FORM, lowery=-round(styles.SMALL_SIZE))
        self.setFont(styles.REGULAR_FONT, styles.SMALL_SIZE)
        self.setFillColor(styles.SECONDARY_COLOR)
        self.drawString(0, 0, str(self.getPageNumber() - 1))
        self.endForm()
        super().save()


def draw_footer(canvas: Canvas, text: str) -> None:
    right_edge = A4[0] - PAGE_MARGIN
    text_width = right_edge - PAGE_MARGIN - PAGE_NUMBER_WIDTH
    canvas.saveState()
    canvas.setFont(styles.REGULAR_FONT, styles.SMALL_SIZE)
    canvas.setFillColor(styles.SECONDARY_COLOR)
    text_object = canvas.beginText(PAGE_MARGIN, FOOTER_BASELINE)
    text_object.textLines(simpleSplit(text, styles.REGULAR_FONT, styles.SMALL_SIZE, text_width))
    canvas.drawText(text_object)
    canvas.translate(right_edge - PAGE_COUNT_WIDTH, FOOTER_BASELINE)
    canvas.drawRightString(0, 0, f"Strona {canvas.getPageNumber()} z ")
    canvas.doForm(PAGE_COUNT_FORM)
    canvas.restoreState()


def draw_watermark(canvas: Canvas, text: str, page_size: tuple[float, float]) -> None:
    font_size = min(page_size) / 4
    canvas.saveState()
    canvas.translate(page_size[0] / 2, page_size[1] / 2)
    canvas.rotate(30)
    canvas.setFont(styles.BOLD_FONT, font_size)
    canvas.setFillColor(styles.PRIMARY_COLOR, alpha=0.1)
    canvas.drawCentredString(0, -font_size / 3, text)
    canvas.restoreState()


def decorate_page(document: PrintDocument, canvas: Canvas, template: BaseDocTemplate) -> None:
    if document.label_size is None:
        draw_footer(canvas, document.footer)
    if document.watermark:
        draw_watermark(canvas, document.watermark, template.pagesize)


def build_header(document: PrintDocument, width: float) -> list[Flowable]:
    titles = [
        create_heading(document.title, size=18),
        create_paragraph(document.subtitle, size=12, is_bold=True),
    ]
    field_rows = [
        [
            create_paragraph(field.label, textColor=styles.SECONDARY_COLOR, alignment=TA_RIGHT),
            create_paragraph(field.value, is_bold=True, alignment=TA_RIGHT),
        ]
        for field in document.header_fields
    ]
    fields = create_grid(field_rows, [width * 0.25, width * 0.2]) if field_rows else ""
    rule = create_grid(
        [[Spacer(0, 6), Spacer(0, 6)]],
        [ACCENT_RULE_WIDTH, width - ACCENT_RULE_WIDTH],
        ("LINEBELOW", (0, 0), (0, 0), 2, styles.ACCENT_COLOR, "butt"),
        ("LINEBELOW", (1, 0), (1, 0), 2, styles.PRIMARY_COLOR, "butt"),
    )
    return [create_grid([[titles, fields]], [width * 0.55, width * 0.45]), rule]


def build_story(document: PrintDocument, width: float, height: float) -> list[Flowable]:
    if document.label_size:
        content = [build_content(block, width) for block in document.blocks]
        return [KeepInFrame(width, height, content, mode="shrink")]
    story = build_header(document, width)
    for block in document.blocks:
        flowables = [*build_title(block), build_content(block, width)]
        story += [Spacer(0, styles.BLOCK_SPACING), *flowables]
    return story


def render_pages(document: PrintDocument) -> bytes:
    page_size, margin, footer_height = A4, PAGE_MARGIN, FOOTER_HEIGHT
    if document.label_size:
        page_size = (document.label_size.width_mm * mm, document.label_size.height_mm * mm)
        margin, footer_height = LABEL_MARGIN, 0
    width = page_size[0] - 2 * margin
    height = page_size[1] - 2 * margin - footer_height
    frame = Frame(margin, margin + footer_height, width, height, 0, 0, 0, 0)

    output_file = BytesIO()
    template = BaseDocTemplate(
        output_file,
        pagesize=page_size,
        pageTemplates=[PageTemplate(frames=[frame], onPageEnd=partial(decorate_page, document))],
        title=f"{document.title} {document.subtitle}".strip(),
        author="",
        subject="",
        creator="Serwo",
        lang="pl",
        initialFontName=styles.REGULAR_FONT,
    )
    with render_lock:
        template.build(build_story(document, width, height), canvasmaker=NumberedCanvas)
    return output_file.getvalue()
