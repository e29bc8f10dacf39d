from fastapi import Response

from serwo.core.files import describe_file_response
from serwo.printing.pdf import render_pdf
from serwo.printing.schemas import PrintDocument, create_file_stem

PDF_MEDIA_TYPE = "application/pdf"
# The `responses` of a route that returns `create_pdf_response`.
PDF_RESPONSES = describe_file_response(PDF_MEDIA_TYPE)


def create_file_response(content: bytes, *, media_type: str, name: str, extension: str) -> Response:
    disposition = f'attachment; filename="{create_file_stem(name)}.{extension}"'
    return Response(content, media_type=media_type, headers={"Content-Disposition": disposition})


def create_pdf_response(document: PrintDocument) -> Response:
    return create_file_response(
        render_pdf(document), media_type=PDF_MEDIA_TYPE, name=document.file_stem, extension="pdf"
    )
