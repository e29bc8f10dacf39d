import shutil
from dataclasses import replace
from unittest.mock import Mock, patch
from uuid import UUID, uuid4

import pytest
import time_machine
from sqlalchemy import exc

from serwo.core.clock import get_now
from serwo.core.files import get_company_directory
from serwo.core.jobs import celery_app
from serwo.exports.exporters import EXPORTERS
from serwo.exports.formats import csv_generic
from serwo.exports.generation import MAX_ATTEMPT_COUNT
from serwo.exports.models import ExportFormat
from serwo.exports.service import MAX_PENDING_JOB_COUNT
from serwo.exports.tasks import enqueue_pending_exports
from tests.exports.months import create_purchase, create_random_month, create_reference_advance
from tests.exports.parsers import parse_csv, parse_zip
from tests.factories.customers import create_customer
from tests.factories.exports import (
    create_export,
    create_ready_export,
    export_file,
    get_export,
    request_export,
    run_export_task,
)
from tests.factories.invoices import create_issued_invoice
from tests.factories.stock import create_product, receive_stock
from tests.support.api import read_items, read_refusal, record_queries
from tests.support.processes import discard_queued_jobs, run_worker, wait_until


def replace_csv_writer(write_export):
    exporter = replace(EXPORTERS[ExportFormat.CSV_GENERIC], write_export=write_export)
    return patch.dict(EXPORTERS, {ExportFormat.CSV_GENERIC: exporter})


def interrupt_export_task(client, job, error):
    with replace_csv_writer(Mock(side_effect=error)), pytest.raises(type(error)):
        run_export_task(client, job)


def test_worker_completes_requested_export(owner_client):
    discard_queued_jobs()
    job = create_export(owner_client)

    with run_worker():
        file_url = wait_until(lambda: get_export(owner_client, job)["fileUrl"])

    response = owner_client.get(file_url)
    assert response.headers["Content-Type"].startswith("text/csv")
    assert "Rejestr_2027-03-01_2027-03-31.csv" in response.headers["Content-Disposition"]


def test_pending_job_has_no_file(owner_client):
    job = create_export(owner_client)

    assert (job["status"], job["fileUrl"]) == ("pending", None)
    assert read_refusal(owner_client.get(f"/exports/{job['id']}/file")) == (409, "export_not_ready")


def test_file_missing_from_storage_is_reported(owner_client):
    job = create_ready_export(owner_client)
    shutil.rmtree(get_company_directory(owner_client.company["id"]))

    assert read_refusal(owner_client.get(job["fileUrl"])) == (409, "export_file_missing")


def test_repeated_request_creates_one_job(owner_client):
    job_id = str(uuid4())

    create_export(owner_client, id=job_id)
    create_export(owner_client, id=job_id)

    assert read_items(owner_client.get("/exports"), "id") == [job_id]


def test_history_lists_newest_job_first(owner_client):
    create_export(owner_client, "JPK_V7")
    create_export(owner_client, "JPK_MAG")

    assert read_items(owner_client.get("/exports"), "format") == ["JPK_MAG", "JPK_V7"]


@pytest.mark.parametrize("query", [{"format": "JPK_V7"}, {"q": "v7m"}])
def test_history_is_filtered(owner_client, query):
    job = create_ready_export(owner_client, "JPK_V7")
    create_ready_export(owner_client, "JPK_MAG")

    assert read_items(owner_client.get("/exports", params=query), "id") == [job["id"]]


def test_pending_jobs_are_limited(owner_client):
    for _ in range(MAX_PENDING_JOB_COUNT):
        create_export(owner_client)

    response = request_export(owner_client, "csv_generic")

    assert read_refusal(response) == (409, "too_many_pending_exports")


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [
        ("anonymous_client", 401),
        ("office_client", 403),
        ("technician_client", 403),
        ("other_company_client", 404),
    ],
)
def test_only_owner_downloads_file(request, owner_client, client_name, expected_status):
    job = create_ready_export(owner_client)

    response = request.getfixturevalue(client_name).get(job["fileUrl"])

    assert response.status_code == expected_status


@pytest.mark.usefixtures("reference_client")
@pytest.mark.parametrize("export_format", list(ExportFormat))
def test_export_holds_only_own_documents(owner_client, export_format):
    create_issued_invoice(owner_client)

    job = create_ready_export(owner_client, export_format)

    assert job["documentCount"] == (0 if export_format is ExportFormat.JPK_MAG else 1)


def test_second_delivery_leaves_ready_job_unchanged(owner_client):
    job = create_ready_export(owner_client)
    create_issued_invoice(owner_client)

    assert run_export_task(owner_client, job) == job


def test_delivery_during_run_does_not_start_second_run(owner_client):
    job = create_export(owner_client)

    def write_after_second_delivery(context, output_file):
        run_export_task(owner_client, job)
        return csv_generic.write_export(context, output_file)

    write_export = Mock(side_effect=write_after_second_delivery)
    with replace_csv_writer(write_export):
        status = run_export_task(owner_client, job)["status"]

    assert (status, write_export.call_count) == ("ready", 1)


def test_file_is_written_from_snapshot_that_was_checked(owner_client):
    def write_after_concurrent_issue(context, output_file):
        create_issued_invoice(owner_client)
        return csv_generic.write_export(context, output_file)

    with replace_csv_writer(write_after_concurrent_issue):
        content = export_file(owner_client, "csv_generic")

    assert parse_csv(content) == []


@pytest.mark.parametrize("error", [SystemExit(), exc.OperationalError(None, None, OSError())])
def test_interrupted_job_completes_on_next_delivery(owner_client, error):
    job = create_export(owner_client)
    interrupt_export_task(owner_client, job, error)

    assert run_export_task(owner_client, job)["status"] == "ready"


def test_partial_file_of_killed_worker_is_removed(owner_client):
    job = create_export(owner_client)
    job_directory = get_company_directory(owner_client.company["id"]) / "exports" / job["id"]
    job_directory.mkdir(parents=True)
    (job_directory / "partial.tmp").touch()

    run_export_task(owner_client, job)

    assert [path.name for path in job_directory.iterdir()] == ["content"]


def test_finished_job_publishes_live_event(owner_client):
    job = create_export(owner_client)
    published_statuses = []

    def record_status(_company_id, changed_ids):
        if UUID(job["id"]) in changed_ids["exportJob"]:
            published_statuses.append(get_export(owner_client, job)["status"])

    with patch("serwo.core.events.publish_changes", record_status):
        run_export_task(owner_client, job)

    assert published_statuses[-1] == "ready"


def test_repeatedly_interrupted_job_fails(owner_client):
    job = create_export(owner_client)
    for _ in range(MAX_ATTEMPT_COUNT):
        interrupt_export_task(owner_client, job, SystemExit())

    assert run_export_task(owner_client, job)["error"]["code"] == "export_interrupted"


def test_unexpected_error_fails_job_without_exposing_it(owner_client):
    job = create_export(owner_client)

    with replace_csv_writer(Mock(side_effect=OSError("No space left on device"))):
        error = run_export_task(owner_client, job)["error"]

    assert (error["code"], error["message"]) == ("internal_error", "Internal server error.")


def test_periodic_task_enqueues_only_pending_jobs(owner_client):
    create_ready_export(owner_client)
    pending_job = create_export(owner_client)

    with patch.object(celery_app, "send_task") as send_task:
        enqueue_pending_exports()

    company_id = owner_client.company_id
    arguments = [call.args[1] for call in send_task.call_args_list if company_id in call.args[1]]
    assert arguments == [(company_id, UUID(pending_job["id"]))]


@pytest.mark.parametrize("export_format", list(ExportFormat))
def test_demo_file_is_marked_in_name_and_content(demo_client, export_format):
    create_issued_invoice(demo_client)

    job = create_ready_export(demo_client, export_format)

    content = demo_client.get(job["fileUrl"]).content
    if export_format is ExportFormat.KSEF_ZIP:
        content = parse_zip(content)["TEST-000001-FV-1-2027.xml"]
    assert job["fileName"].startswith("TEST-")
    assert b"PLIK TESTOWY" in content


@pytest.mark.parametrize("export_format", list(ExportFormat))
def test_real_file_is_not_marked(reference_client, export_format):
    job = create_ready_export(reference_client, export_format)

    assert "TEST" not in job["fileName"]
    assert b"TEST" not in reference_client.get(job["fileUrl"]).content


@pytest.mark.parametrize("export_format", list(ExportFormat))
def test_file_does_not_depend_on_batch_size(reference_client, monkeypatch, export_format):
    with time_machine.travel(get_now(), tick=False):
        expected = export_file(reference_client, export_format)
        for module_name in ("invoice_queries", "registers", "formats.jpk_mag"):
            monkeypatch.setattr(f"serwo.exports.{module_name}.BATCH_SIZE", 2)

        assert export_file(reference_client, export_format) == expected


def count_export_queries(client):
    """Return the number of SELECT statements that each format's task runs."""
    query_counts = {}
    for export_format in ExportFormat:
        job = create_export(client, export_format)
        with record_queries() as statements:
            run_export_task(client, job)
        query_counts[export_format] = sum(item.startswith("SELECT") for item in statements)
    return query_counts


def test_query_count_does_not_grow_within_batch(owner_client):
    create_random_month(owner_client, seed=1)
    create_reference_advance(owner_client, create_customer(owner_client))
    expected = count_export_queries(owner_client)

    for _ in range(3):
        create_reference_advance(owner_client, create_customer(owner_client))
        create_purchase(owner_client)
        receive_stock(owner_client, create_product(owner_client), 1)

    assert count_export_queries(owner_client) == expected
