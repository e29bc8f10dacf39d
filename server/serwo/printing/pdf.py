from serwo.printing.schemas import PrintDocument


def render_pdf(document: PrintDocument) -> bytes:
    """ReportLab and its fonts are large and rarely needed, so they load on first use."""
    from serwo.printing.pdf_pages import render_pages  # noqa: PLC0415

    return render_pages(document)
