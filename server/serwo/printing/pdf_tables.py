"""Lays out a `TableBlock`."""

from typing import Any

from reportlab.lib.enums import TA_LEFT, TA_RIGHT
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Paragraph, Table

from serwo.printing import pdf_styles as styles
from serwo.printing.schemas import ColumnType, PrintColumn, RowStyle, TableBlock

FONT_SIZE = 8
HEADER_FONT_SIZE = 7
CELL_PADDING = 4
MIN_TEXT_WIDTH = 110
MAX_CODE_WIDTH = 80
# A table with few columns has room to widen the narrow ones.
MAX_SPARSE_COLUMN_COUNT = 6
MIN_SPARSE_COLUMN_WIDTH = 65
# A row continues on the next page only if each of its parts is at least this tall.
MIN_SPLIT_HEIGHT = 60


def measure_column(block: TableBlock, index: int) -> float:
    """Return the least width of column `index` at FONT_SIZE. Its title may wrap between words."""
    column = block.columns[index]
    if column.type is ColumnType.TEXT:
        return MIN_TEXT_WIDTH
    widths = [
        stringWidth(word, styles.BOLD_FONT, HEADER_FONT_SIZE) for word in column.title.split(" ")
    ]
    for row in block.rows:
        font_name = styles.BOLD_FONT if row.style is RowStyle.TOTAL else styles.REGULAR_FONT
        widths.append(stringWidth(row.cells[index], font_name, FONT_SIZE))
    width: float = max(widths) + 2 * CELL_PADDING + 1
    return min(width, MAX_CODE_WIDTH) if column.type is ColumnType.CODE else width


def count_text_columns(block: TableBlock) -> int:
    return sum(column.type is ColumnType.TEXT for column in block.columns)


def calculate_layout(block: TableBlock, available_width: float) -> tuple[list[float], float]:
    """Return the column widths and a font scale, which is below 1 if amounts would not fit."""
    widths = [measure_column(block, index) for index in range(len(block.columns))]
    text_column_count = count_text_columns(block)
    if len(widths) <= MAX_SPARSE_COLUMN_COUNT:
        widths = [max(width, MIN_SPARSE_COLUMN_WIDTH) for width in widths]
    free_width = available_width - sum(widths)
    if free_width < 0:
        scale = available_width / sum(widths)
        return [width * scale for width in widths], scale
    return [
        width + free_width / text_column_count if column.type is ColumnType.TEXT else width
        for column, width in zip(block.columns, widths, strict=True)
    ], 1


def create_cells(columns: list[PrintColumn], texts: list[str], **style: Any) -> list[Paragraph]:
    return [
        styles.create_paragraph(
            text, alignment=TA_RIGHT if column.type is ColumnType.NUMBER else TA_LEFT, **style
        )
        for column, text in zip(columns, texts, strict=True)
    ]


def build_table(block: TableBlock, width: float) -> Table:
    column_widths, scale = calculate_layout(block, width)
    header = create_cells(
        block.columns,
        [column.title for column in block.columns],
        size=HEADER_FONT_SIZE * scale,
        is_bold=True,
        textColor=styles.ON_PRIMARY_COLOR,
    )
    rows = [
        create_cells(
            block.columns,
            row.cells,
            size=FONT_SIZE * scale,
            is_bold=row.style is RowStyle.TOTAL,
            textColor=styles.SECONDARY_COLOR if row.style is RowStyle.MUTED else styles.TEXT_COLOR,
        )
        for row in block.rows
    ]
    commands: list[Any] = [
        ("BACKGROUND", (0, 0), (-1, 0), styles.PRIMARY_COLOR),
        ("VALIGN", (0, 0), (-1, 0), "MIDDLE"),
        ("VALIGN", (0, 1), (-1, -1), "TOP"),
        ("LINEBELOW", (0, 0), (-1, -1), 0.5, styles.BORDER_COLOR),
        ("LEFTPADDING", (0, 0), (-1, -1), CELL_PADDING * scale),
        ("RIGHTPADDING", (0, 0), (-1, -1), CELL_PADDING * scale),
        ("TOPPADDING", (0, 0), (-1, -1), CELL_PADDING),
        ("BOTTOMPADDING", (0, 0), (-1, -1), CELL_PADDING),
    ]
    commands += [
        ("BACKGROUND", (0, index), (-1, index), styles.SURFACE_COLOR)
        for index, row in enumerate(block.rows, 1)
        if row.style is RowStyle.TOTAL
    ]
    return Table(
        [header, *rows],
        column_widths,
        style=commands,
        repeatRows=1,
        splitInRow=MIN_SPLIT_HEIGHT,
        hAlign="RIGHT",
    )
