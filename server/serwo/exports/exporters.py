"""The table of formats: how each is checked, written and served."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import BinaryIO

from serwo.core.csv_files import CSV_MEDIA_TYPE
from serwo.exports.checks import require_invoices_in_scope, require_no_drafts
from serwo.exports.context import ExportContext, ExportSummary
from serwo.exports.formats import (
    comarch_optima,
    csv_generic,
    insert_epp,
    jpk_fa,
    jpk_mag,
    jpk_v7,
    ksef_zip,
    symfonia,
)
from serwo.exports.models import ExportFormat
from serwo.invoices.ksef.tax_xml import XML_MEDIA_TYPE

WINDOWS_TEXT_MEDIA_TYPE = "text/plain; charset=windows-1250"
MEDIA_TYPES = {
    "xml": XML_MEDIA_TYPE,
    "zip": "application/zip",
    "csv": CSV_MEDIA_TYPE,
    "epp": WINDOWS_TEXT_MEDIA_TYPE,
    "txt": WINDOWS_TEXT_MEDIA_TYPE,
}


@dataclass(frozen=True)
class Exporter:
    extension: str
    write_export: Callable[[ExportContext, BinaryIO], ExportSummary]
    check_export: Callable[[ExportContext], None] | None = None


EXPORTERS = {
    ExportFormat.JPK_FA: Exporter("xml", jpk_fa.write_export, jpk_fa.check_export),
    ExportFormat.JPK_V7: Exporter("xml", jpk_v7.write_export, jpk_v7.check_export),
    ExportFormat.JPK_MAG: Exporter("xml", jpk_mag.write_export, jpk_mag.check_export),
    ExportFormat.KSEF_ZIP: Exporter("zip", ksef_zip.write_export, require_invoices_in_scope),
    ExportFormat.CSV_GENERIC: Exporter("csv", csv_generic.write_export),
    ExportFormat.INSERT_EPP: Exporter("epp", insert_epp.write_export),
    ExportFormat.COMARCH_OPTIMA: Exporter("xml", comarch_optima.write_export),
    ExportFormat.SYMFONIA: Exporter("txt", symfonia.write_export),
}


def check_export(context: ExportContext) -> None:
    """Raise the reason why the job cannot give a valid file. Drafts come before any other."""
    require_no_drafts(context.session, context.period)
    if check_format := EXPORTERS[context.job.format].check_export:
        check_format(context)
