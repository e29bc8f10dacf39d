from tests.exports.parsers import parse_zip
from tests.factories.exports import create_ready_export, export_file
from tests.factories.invoices import create_issued_correction, create_issued_invoice
from tests.factories.ksef import download_ksef_file, record_ksef_number, request_ksef_file
from tests.support.api import read_refusal
from tests.support.xml import parse_xml


def test_archive_holds_stored_bytes(owner_client):
    invoice = create_issued_invoice(owner_client)
    create_issued_invoice(owner_client, type="receipt")

    files = parse_zip(export_file(owner_client, "ksef_zip"))

    assert files == {"000001-FV-1-2027.xml": download_ksef_file(owner_client, invoice)}


def test_archive_holds_every_invoice_kind(reference_client):
    files = parse_zip(export_file(reference_client, "ksef_zip"))

    kinds = {parse_xml(content).findtext("Fa/RodzajFaktury") for content in files.values()}
    assert kinds == {"VAT", "ZAL", "ROZ", "KOR", "KOR_ZAL", "KOR_ROZ"}


def test_correction_is_withheld_while_original_has_no_ksef_number(owner_client):
    create_issued_correction(owner_client, create_issued_invoice(owner_client))

    job = create_ready_export(owner_client, "ksef_zip")

    files = parse_zip(owner_client.get(job["fileUrl"]).content)
    assert list(files) == ["000001-FV-1-2027.xml", "POMINIETE.txt"]
    assert files["POMINIETE.txt"].endswith(b"\r\nKOR/1/2027")
    assert (job["documentCount"], job["omittedCount"]) == (1, 1)


def test_correction_quotes_number_recorded_after_its_issue(owner_client):
    invoice = create_issued_invoice(owner_client)
    create_issued_correction(owner_client, invoice)
    ksef_number = record_ksef_number(owner_client, invoice)

    options = {"invoiceScope": "without_ksef_number"}
    (content,) = parse_zip(export_file(owner_client, "ksef_zip", options=options)).values()

    assert parse_xml(content).findtext(".//NrKSeFFaKorygowanej") == ksef_number


def test_archived_file_counts_as_shared(owner_client):
    invoice = create_issued_invoice(owner_client)
    record_ksef_number(owner_client, invoice)
    correction = create_issued_correction(owner_client, invoice)
    create_ready_export(owner_client, "ksef_zip")

    record_ksef_number(owner_client, invoice)

    assert read_refusal(request_ksef_file(owner_client, correction)) == (409, "ksef_file_outdated")
