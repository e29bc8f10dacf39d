"""The FA(3) files of the invoices issued in a period, as a ZIP archive."""

from collections.abc import Sequence
from contextlib import suppress
from typing import BinaryIO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from serwo.core.clock import BUSINESS_TIME_ZONE, get_now
from serwo.core.database import open_session
from serwo.core.errors import ConflictError
from serwo.exports.context import ExportContext, ExportSummary
from serwo.exports.invoice_queries import count_out_of_scope, match_invoice_scope, select_invoices
from serwo.invoices.ksef.files import share_ksef_file
from serwo.invoices.ksef.models import InvoiceKsefFile
from serwo.invoices.ksef.tax_xml import build_file_stem
from serwo.invoices.models import Invoice

WITHHELD_FILE_NAME = "POMINIETE.txt"
WITHHELD_NOTE = (
    "Te faktury odwołują się do faktur, których numer KSeF nie jest zapisany albo się zmienił. "
    "Otwórz je w Serwo, aby pobrać ich pliki:"
)


def share_files(company_id: UUID, invoice_ids: Sequence[UUID]) -> dict[UUID, bytes]:
    """Return the files that may be shared, by invoice id.

    Sharing fixes a file's bytes. That is a write, so it commits outside the job's snapshot.
    """
    statement = (
        select(Invoice, InvoiceKsefFile)
        .join(InvoiceKsefFile, InvoiceKsefFile.invoice_id == Invoice.id)
        .where(Invoice.id.in_(invoice_ids))
        .order_by(Invoice.id)
        .with_for_update(key_share=True, of=[Invoice, InvoiceKsefFile])
        .options(
            selectinload(Invoice.advances),
            selectinload(Invoice.original).selectinload(Invoice.advances),
        )
    )
    contents = {}
    with open_session(company_id) as session:
        for invoice, ksef_file in session.execute(statement).all():
            with suppress(ConflictError):
                contents[invoice.id] = share_ksef_file(session, ksef_file, invoice)
    return contents


def write_export(context: ExportContext, output_file: BinaryIO) -> ExportSummary:
    company = context.company
    invoices = select_invoices(match_invoice_scope(context))
    result = context.session.execute(invoices.with_only_columns(Invoice.id, Invoice.number))
    # The archive keeps its directory in memory, so all entries share one timestamp tuple.
    timestamp = get_now().astimezone(BUSINESS_TIME_ZONE).timetuple()[:6]
    file_count = 0
    withheld_numbers = []
    with ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        for batch in result.partitions():
            contents = share_files(company.id, [invoice_id for invoice_id, _ in batch])
            for invoice_id, number in batch:
                if invoice_id not in contents:
                    withheld_numbers.append(str(number))
                    continue
                file_count += 1
                # The index separates numbers that differ only in punctuation.
                stem = build_file_stem(f"{file_count:06}_{number}", is_test=company.is_demo)
                entry = ZipInfo(f"{stem}.xml", timestamp)
                archive.writestr(entry, contents[invoice_id], ZIP_DEFLATED)
        if withheld_numbers:
            archive.writestr(WITHHELD_FILE_NAME, "\r\n".join([WITHHELD_NOTE, *withheld_numbers]))
    omitted_count = count_out_of_scope(context) + len(withheld_numbers)
    return ExportSummary("KSeF", file_count, omitted_count=omitted_count)
