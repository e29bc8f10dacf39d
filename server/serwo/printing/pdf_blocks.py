"""Turns each block of a `PrintDocument` into ReportLab flowables."""

import base64
import re
from collections.abc import Sequence
from io import BytesIO
from typing import Any

from reportlab.lib.enums import TA_CENTER, TA_LEFT, TA_RIGHT
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import CondPageBreak, Flowable, Image, KeepInFrame, Table

from serwo.printing import pdf_styles as styles
from serwo.printing import schemas
from serwo.printing.pdf_styles import create_caption, create_heading, create_paragraph
from serwo.printing.pdf_tables import build_table, count_text_columns

NAME_SIZE = 10
TYPED_SIGNATURE_SIZE = 13
QR_CODE_TEXT_SIZE = 8
COLUMN_GAP = 18
FIELD_LABEL_WIDTH = 120
TOTALS_WIDTH = 260
TOTALS_LABEL_WIDTH = 130
EMPHASIZED_TOTAL_SIZE = 11
PHOTOS_PER_ROW = 3
PHOTO_HEIGHT = 125
SIGNATURE_VIEW_BOX = (600, 300)
SIGNATURE_HEIGHT = 60
QR_CODE_WIDTH = 32 * mm
MAX_QR_CODE_WIDTH_RATIO = 0.42
# A title moves to the next page unless this height is left for it and the start of its block.
MIN_TITLED_BLOCK_HEIGHT = 70


class StrokedPath(Flowable):
    """SVG path data of absolute M and L commands, scaled from `view_box` to `height`."""

    def __init__(
        self,
        path: str,
        *,
        view_box: tuple[int, int],
        height: float,
        stroke_width: int,
        is_rounded: bool,
    ) -> None:
        super().__init__()
        self.path = path
        self.scale = height / view_box[1]
        self.width, self.height = view_box[0] * self.scale, height
        self.stroke_width = stroke_width
        self.is_rounded = is_rounded

    def draw(self) -> None:
        self.canv.translate(0, self.height)
        self.canv.scale(self.scale, -self.scale)
        self.canv.setLineWidth(self.stroke_width)
        self.canv.setLineCap(1 if self.is_rounded else 0)
        self.canv.setLineJoin(1)
        path = self.canv.beginPath()
        for command, x, y in re.findall(r"([ML])([0-9.]+) ([0-9.]+)", self.path):
            if command == "M":
                path.moveTo(float(x), float(y))
            # After M this line has no length, so that a stroke of one point shows as a dot.
            path.lineTo(float(x), float(y))
        self.canv.drawPath(path)


def create_grid(
    rows: Sequence[list[Any]], widths: Sequence[float], *commands: Any, can_split: bool = False
) -> Table:
    """Return a borderless table. With `can_split`, a row may continue on the next page."""
    base_commands = [
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("RIGHTPADDING", (0, 0), (-1, -1), 0),
        ("TOPPADDING", (0, 0), (-1, -1), 1),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 1),
    ]
    style = [*base_commands, *commands]
    return Table(rows, widths, style=style, splitInRow=int(can_split), hAlign="RIGHT")


def join_lines(text: str) -> str:
    """Remove line breaks, which could make a block that cannot split taller than a page."""
    return " ".join(text.splitlines())


def build_named_lines(name: str, lines: list[str], *, size: float) -> list[Flowable]:
    return [
        create_paragraph(join_lines(name), size=NAME_SIZE, is_bold=True),
        *(create_paragraph(join_lines(line), size=size) for line in lines),
    ]


def build_parties(block: schemas.PartiesBlock, width: float) -> Table:
    cells = [
        [
            create_heading(party.title, spaceAfter=3),
            *build_named_lines(party.name, party.lines, size=styles.BODY_SIZE),
        ]
        for party in block.parties
    ]
    widths = [width / len(cells)] * len(cells)
    return create_grid([cells], widths, ("RIGHTPADDING", (0, 0), (-1, -1), COLUMN_GAP))


def build_fields(block: schemas.FieldsBlock, width: float) -> Table:
    rows = [
        [
            create_paragraph(field.label, textColor=styles.SECONDARY_COLOR, rightIndent=6),
            create_paragraph(field.value, is_bold=field.is_emphasized),
        ]
        for field in block.fields
    ]
    label_width = min(FIELD_LABEL_WIDTH, width / 2)
    return create_grid(rows, [label_width, width - label_width], can_split=True)


def build_total(field: schemas.PrintField) -> Table:
    style: dict[str, Any] = {}
    commands: list[Any] = [("LEFTPADDING", (0, 0), (0, 0), 4), ("RIGHTPADDING", (1, 0), (1, 0), 4)]
    if field.is_emphasized:
        style.update(size=EMPHASIZED_TOTAL_SIZE, is_bold=True, textColor=styles.ON_PRIMARY_COLOR)
        commands.append(("BACKGROUND", (0, 0), (-1, -1), styles.PRIMARY_COLOR))
    padding = 6 if field.is_emphasized else 3
    commands += [(name, (0, 0), (-1, -1), padding) for name in ("TOPPADDING", "BOTTOMPADDING")]
    cells = [
        create_paragraph(join_lines(field.label), **style),
        create_paragraph(field.value, alignment=TA_RIGHT, **style),
    ]
    text_width = stringWidth(field.value, styles.BOLD_FONT, EMPHASIZED_TOTAL_SIZE)
    value_width = min(text_width + COLUMN_GAP, TOTALS_WIDTH)
    label_width = max(TOTALS_WIDTH - value_width, TOTALS_LABEL_WIDTH)
    return create_grid([cells], [label_width, value_width], *commands)


def build_totals(block: schemas.TotalsBlock, width: float) -> Table:
    """One cell holds all totals, so that they stay on one page."""
    totals = [build_total(field) for field in block.fields]
    return create_grid([[totals]], [width], ("ALIGN", (0, 0), (0, 0), "RIGHT"))


def build_text(block: schemas.TextBlock) -> Flowable:
    return create_caption(block.text) if block.is_small else create_paragraph(block.text)


def build_checklist(block: schemas.ChecklistBlock, width: float) -> Table:
    rows = [
        [
            create_paragraph("☑" if item.is_checked else "☐", textColor=styles.PRIMARY_COLOR),
            create_paragraph(item.label),
            create_paragraph(item.value, is_bold=True, alignment=TA_RIGHT),
        ]
        for item in block.items
    ]
    text_width = (width - COLUMN_GAP) / 2
    return create_grid(
        rows,
        [COLUMN_GAP, text_width, text_width],
        ("LINEBELOW", (0, 0), (-1, -1), 0.5, styles.BORDER_COLOR),
        ("TOPPADDING", (0, 0), (-1, -1), 3),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 3),
        can_split=True,
    )


def build_photos(block: schemas.PhotosBlock, width: float) -> Table:
    cell_width = width / PHOTOS_PER_ROW
    cells: list[list[Flowable]] = []
    for photo in block.photos:
        image_file = BytesIO(base64.b64decode(photo.jpeg_base64))
        image = Image(image_file, cell_width - 6, PHOTO_HEIGHT, kind="proportional")
        cells.append([image, create_caption(photo.caption, spaceBefore=2)])
    cells += [[]] * (-len(cells) % PHOTOS_PER_ROW)
    rows = [cells[start : start + PHOTOS_PER_ROW] for start in range(0, len(cells), PHOTOS_PER_ROW)]
    return create_grid(rows, [cell_width] * PHOTOS_PER_ROW, ("BOTTOMPADDING", (0, 0), (-1, -1), 6))


def build_signature(signature: schemas.PrintSignature, width: float) -> Table:
    typed_name = join_lines(signature.typed_name or "")
    content: Flowable = create_paragraph(typed_name, size=TYPED_SIGNATURE_SIZE, alignment=TA_CENTER)
    text_height = TYPED_SIGNATURE_SIZE * styles.LINE_HEIGHT if typed_name else 0
    top_padding = SIGNATURE_HEIGHT - text_height
    if signature.path:
        top_padding = 0
        content = StrokedPath(
            signature.path,
            view_box=SIGNATURE_VIEW_BOX,
            height=SIGNATURE_HEIGHT,
            stroke_width=5,
            is_rounded=True,
        )
    return create_grid(
        [[content], [create_caption(join_lines(signature.caption), alignment=TA_CENTER)]],
        [width],
        ("ALIGN", (0, 0), (0, 0), "CENTER"),
        ("TOPPADDING", (0, 0), (0, 0), top_padding),
        ("TOPPADDING", (0, 1), (0, 1), 3),
        ("LINEBELOW", (0, 0), (0, 0), 0.5, styles.SECONDARY_COLOR),
    )


def build_signatures(block: schemas.SignaturesBlock, width: float) -> Table:
    """The last signature is at the right margin."""
    *left_cell, right_cell = [build_signature(item, width * 0.4) for item in block.signatures]
    return create_grid([[left_cell, "", right_cell]], [width * 0.4, width * 0.2, width * 0.4])


def build_qr_code(block: schemas.QrCodeBlock, width: float) -> Table:
    side = min(QR_CODE_WIDTH, width * MAX_QR_CODE_WIDTH_RATIO)
    qr_code = StrokedPath(
        block.path, view_box=(block.size, block.size), height=side, stroke_width=1, is_rounded=False
    )
    # Long text shrinks to the height of the code, so that the code stays readable on a label.
    lines = build_named_lines(block.heading, block.lines, size=QR_CODE_TEXT_SIZE)
    texts = KeepInFrame(width - side, side, lines, mode="shrink")
    return create_grid(
        [[qr_code, texts]], [side, width - side], ("VALIGN", (0, 0), (-1, -1), "MIDDLE")
    )


def build_content(block: schemas.PrintBlock, width: float) -> Flowable:
    match block:
        case schemas.PartiesBlock():
            return build_parties(block, width)
        case schemas.TableBlock():
            return build_table(block, width)
        case schemas.FieldsBlock():
            return build_fields(block, width)
        case schemas.TotalsBlock():
            return build_totals(block, width)
        case schemas.TextBlock():
            return build_text(block)
        case schemas.ChecklistBlock():
            return build_checklist(block, width)
        case schemas.PhotosBlock():
            return build_photos(block, width)
        case schemas.SignaturesBlock():
            return build_signatures(block, width)
        case schemas.QrCodeBlock():
            return build_qr_code(block, width)


def build_title(block: schemas.PrintBlock) -> list[Flowable]:
    title = getattr(block, "title", None)
    if not title:
        return []
    is_compact = isinstance(block, schemas.TableBlock) and not count_text_columns(block)
    photo_height = PHOTO_HEIGHT if isinstance(block, schemas.PhotosBlock) else 0
    return [
        CondPageBreak(MIN_TITLED_BLOCK_HEIGHT + photo_height),
        create_heading(title, spaceAfter=4, alignment=TA_RIGHT if is_compact else TA_LEFT),
    ]
