import re
from io import BytesIO

import pytest
from PIL import Image
from pypdf import PdfReader
from reportlab.graphics.barcode.qrencoder import QRCode, QRErrorCorrectLevel

from serwo.printing import schemas
from serwo.printing.graphics import create_print_photo, create_qr_code_block
from serwo.printing.pdf import render_pdf
from serwo.printing.responses import create_pdf_response
from tests.factories.printing import build_print_document, build_table_block

USER_TEXT = "Żółć & Gęś <Łódź>"


def render_pages(*blocks, **fields):
    return PdfReader(BytesIO(render_pdf(build_print_document(*blocks, **fields)))).pages


def render_page_texts(*blocks, **fields):
    return [page.extract_text() for page in render_pages(*blocks, **fields)]


def build_long_text_blocks(text):
    """Return each kind of block that is meant for long text, holding `text` once."""
    item = schemas.PrintChecklistItem(label="Uwagi", is_checked=True, value=text)
    return [
        schemas.TextBlock(title="Opis", text=text),
        schemas.FieldsBlock(fields=[schemas.PrintField(label="Opis", value=text)]),
        schemas.ChecklistBlock(items=[item]),
        build_table_block([[text, "1,00"]]),
    ]


def build_blocks(text):
    signature = schemas.PrintSignature(caption="Podpis", typed_name=text)
    return [
        *build_long_text_blocks(text),
        schemas.PartiesBlock(parties=[schemas.PrintParty(title="Nabywca", name=text)]),
        schemas.TotalsBlock(fields=[schemas.PrintField(label=text, value="1,00")]),
        schemas.SignaturesBlock(signatures=[signature]),
        create_qr_code_block("ZS/1/2027", lines=[text]),
    ]


def get_block_kind(block):
    return block.kind


@pytest.mark.parametrize("block", build_blocks(USER_TEXT), ids=get_block_kind)
def test_polish_letters_and_markup_stay_text(block):
    assert USER_TEXT in render_page_texts(block)[0]


@pytest.mark.parametrize("block", build_long_text_blocks("usterka " * 3000), ids=get_block_kind)
def test_long_text_continues_on_next_pages(block):
    page_texts = render_page_texts(block)

    assert len(page_texts) > 1
    assert "".join(page_texts).count("usterka") == 3000


@pytest.mark.parametrize("block", build_blocks("ż\n" * 120), ids=get_block_kind)
def test_name_with_many_line_breaks_is_printed(block):
    assert "".join(render_page_texts(block)).count("ż") == 120


def test_each_page_has_table_header_page_number_and_watermark():
    table = build_table_block([[f"Pozycja {index}", "1,00"] for index in range(100)])

    page_texts = render_page_texts(table, watermark="DEMO")

    assert len(page_texts) == 3
    for page_number, text in enumerate(page_texts, 1):
        assert "Nazwa" in text
        assert "DEMO" in text
        assert re.search(rf"Strona {page_number} z\s+3", text)


def test_row_that_fits_on_page_is_not_split():
    table = build_table_block([["początek\n" + "opis\n" * 5 + "koniec", "1,00"]])

    for text in render_page_texts(*[table] * 20):
        assert text.count("początek") == text.count("koniec") == text.count("Nazwa")


def test_amounts_do_not_wrap_in_wide_table():
    amount = "-999\xa0999\xa0999\xa0999,99"

    [text] = render_page_texts(build_table_block([["Naprawa", *[amount] * 8]]))

    assert len(re.findall(r"-999.999.999.999,99", text)) == 8


def test_label_is_one_page_of_its_size():
    qr_code = create_qr_code_block("ZS/1/2027", lines=["Bardzo długa nazwa " * 12] * 3)

    [page] = render_pages(qr_code, label_size=schemas.LabelSize(width_mm=62, height_mm=29))

    assert (round(page.mediabox.width), round(page.mediabox.height)) == (176, 82)
    assert "Strona" not in page.extract_text()


def test_photo_is_embedded_at_print_size(tmp_path):
    Image.new("RGBA", (2800, 1400)).save(tmp_path / "photo.png")

    [page] = render_pages(schemas.PhotosBlock(photos=[create_print_photo(tmp_path / "photo.png")]))

    assert [image.image.size for image in page.images] == [(700, 525)]


def test_drawn_signature_becomes_lines():
    signature = schemas.PrintSignature(caption="Podpis", path="M10 20L311 207")

    [page] = render_pages(schemas.SignaturesBlock(signatures=[signature]))

    assert b"311 207 l" in page.get_contents().get_data()


def test_qr_code_path_covers_dark_modules():
    qr_code = QRCode(None, QRErrorCorrectLevel.M)
    qr_code.addData("https://example.com/status")
    qr_code.make()
    expected_modules = {
        (x, y)
        for y, modules in enumerate(qr_code.modules, 4)
        for x, is_dark in enumerate(modules, 4)
        if is_dark
    }

    block = create_qr_code_block("https://example.com/status")

    runs = [map(int, run) for run in re.findall(r"M(\d+) (\d+)\.5L(\d+)", block.path)]
    assert {(x, y) for start, y, end in runs for x in range(start, end)} == expected_modules


def test_response_names_file():
    response = create_pdf_response(build_print_document())

    assert response.headers["content-disposition"] == 'attachment; filename="FV-1-2027.pdf"'
