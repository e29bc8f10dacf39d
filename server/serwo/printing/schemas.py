"""`PrintDocument`: a printable whose text is final. Renderers only lay it out."""

import re
import unicodedata
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from serwo.core.schemas import ApiModel

MAX_FILE_STEM_LENGTH = 100


def create_file_stem(name: str) -> str:
    """Reduce `name` to ASCII letters, digits and dashes: `FV/1/2027` gives `FV-1-2027`."""
    decomposed_name = unicodedata.normalize("NFKD", name.translate(str.maketrans("łŁ", "lL")))
    words = re.findall(r"[A-Za-z0-9]+", decomposed_name.encode("ascii", "ignore").decode())
    return "-".join(words)[:MAX_FILE_STEM_LENGTH] or "dokument"


class PrintField(ApiModel):
    label: str
    value: str
    is_emphasized: bool = False


class PrintParty(ApiModel):
    title: str
    name: str
    lines: list[str] = Field(default_factory=list)


class PartiesBlock(ApiModel):
    """Parties side by side, such as the seller and the buyer."""

    kind: Literal["parties"] = "parties"
    parties: list[PrintParty] = Field(min_length=1)


class ColumnType(StrEnum):
    TEXT = "text"  # Left-aligned. Wraps, and shares the width that other columns leave.
    CODE = "code"  # Left-aligned and as wide as its content: a position, a unit, a date.
    NUMBER = "number"  # Right-aligned. Never wraps.


class PrintColumn(ApiModel):
    title: str
    type: ColumnType = ColumnType.NUMBER


class RowStyle(StrEnum):
    NORMAL = "normal"
    MUTED = "muted"
    TOTAL = "total"


class PrintRow(ApiModel):
    cells: list[str]
    style: RowStyle = RowStyle.NORMAL


class TableBlock(ApiModel):
    """A table with no text column is as wide as its content and aligned to the right."""

    kind: Literal["table"] = "table"
    title: str | None = None
    columns: list[PrintColumn] = Field(min_length=1)
    rows: list[PrintRow]


class FieldsBlock(ApiModel):
    """Labels with values, one pair in a row, such as payment details."""

    kind: Literal["fields"] = "fields"
    title: str | None = None
    fields: list[PrintField] = Field(min_length=1)


class TotalsBlock(ApiModel):
    """Amounts at the right margin. An emphasized one is drawn on a navy band."""

    kind: Literal["totals"] = "totals"
    fields: list[PrintField] = Field(min_length=1)


class TextBlock(ApiModel):
    kind: Literal["text"] = "text"
    title: str | None = None
    text: str
    is_small: bool = False


class PrintChecklistItem(ApiModel):
    label: str
    is_checked: bool
    value: str = ""


class ChecklistBlock(ApiModel):
    kind: Literal["checklist"] = "checklist"
    title: str | None = None
    items: list[PrintChecklistItem] = Field(min_length=1)


class PrintPhoto(ApiModel):
    jpeg_base64: str
    caption: str = ""


class PhotosBlock(ApiModel):
    kind: Literal["photos"] = "photos"
    title: str | None = None
    photos: list[PrintPhoto] = Field(min_length=1)


class PrintSignature(ApiModel):
    """With neither `path` nor `typedName`, it is an empty line to sign on paper."""

    caption: str
    path: str | None = Field(default=None, description="SVG path data in a 600 x 300 view box.")
    typed_name: str | None = None


class SignaturesBlock(ApiModel):
    kind: Literal["signatures"] = "signatures"
    signatures: list[PrintSignature] = Field(min_length=1, max_length=2)


class QrCodeBlock(ApiModel):
    """A QR code with `heading` and `lines` beside it. Build it with `create_qr_code_block`."""

    kind: Literal["qrCode"] = "qrCode"
    size: int = Field(description="The side of the view box in modules, with the quiet zone.")
    path: str = Field(description="SVG path data of the dark modules, to stroke with width 1.")
    heading: str = ""
    lines: list[str] = Field(default_factory=list)


PrintBlock = Annotated[
    PartiesBlock
    | TableBlock
    | FieldsBlock
    | TotalsBlock
    | TextBlock
    | ChecklistBlock
    | PhotosBlock
    | SignaturesBlock
    | QrCodeBlock,
    Field(discriminator="kind"),
]


class LabelSize(ApiModel):
    width_mm: int
    height_mm: int


class PrintDocument(ApiModel):
    title: str
    subtitle: str = Field(default="", description="The document's number or a report's period.")
    file_stem: Annotated[str, AfterValidator(create_file_stem)] = Field(
        description="A safe file name without an extension."
    )
    header_fields: list[PrintField] = Field(default_factory=list)
    blocks: list[PrintBlock]
    footer: str = ""
    watermark: str | None = None
    label_size: LabelSize | None = Field(
        default=None,
        description="Null means A4. A label is one page that holds only the blocks.",
    )
