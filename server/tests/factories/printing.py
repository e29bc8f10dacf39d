from io import BytesIO

from pypdf import PdfReader

from serwo.printing import schemas
from serwo.printing.schemas import ColumnType, PrintColumn, PrintDocument, PrintRow


def build_print_document(*blocks, **fields):
    defaults = {"title": "Faktura", "subtitle": "FV/1/2027", "file_stem": "FV/1/2027"}
    return PrintDocument(**defaults | fields, blocks=list(blocks))


def build_table_block(rows):
    """Each of `rows` is a name followed by amounts."""
    amount_columns = [PrintColumn(title="Wartość netto")] * (len(rows[0]) - 1)
    return schemas.TableBlock(
        columns=[PrintColumn(title="Nazwa", type=ColumnType.TEXT), *amount_columns],
        rows=[PrintRow(cells=cells) for cells in rows],
    )


def read_pdf_text(content):
    """Return the text of all pages, with each run of whitespace as one space."""
    pages = PdfReader(BytesIO(content)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())
