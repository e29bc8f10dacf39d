import csv
from datetime import timedelta
from io import BytesIO, StringIO
from shutil import rmtree
from unittest.mock import patch
from uuid import UUID
from zipfile import ZipFile

import pytest
import time_machine
from PIL import Image

from serwo.auth.tokens import hash_secret
from serwo.core.clock import get_now
from serwo.core.files import get_company_directory
from serwo.core.jobs import celery_app
from serwo.integration import archive_files, tasks
from serwo.integration.tables import BUSINESS_TABLES
from tests.factories.customers import create_customer
from tests.factories.imports import post_import, read_outcomes
from tests.factories.integration import create_api_key
from tests.factories.orders import create_order, create_photo
from tests.support.api import read_items, read_json, read_refusal
from tests.support.processes import discard_queued_jobs, run_worker, wait_until


def create_archive(client):
    return read_json(client.post("/workspace-archives", json={}))


def get_archive(client, archive):
    return read_json(client.get(f"/workspace-archives/{archive['id']}"))


def build_archive(client):
    archive = create_archive(client)
    tasks.build_workspace_archive(client.company_id, UUID(archive["id"]))
    return get_archive(client, archive)


def download_archive(client):
    return ZipFile(BytesIO(client.get(build_archive(client)["fileUrl"]).content))


def read_column(zip_file, table_name, column_name):
    lines = StringIO(zip_file.read(f"{table_name}.csv").decode("utf-8-sig"))
    return [row[column_name] for row in csv.DictReader(lines, delimiter=";")]


def test_worker_builds_archive(owner_client):
    discard_queued_jobs()
    archive = create_archive(owner_client)

    with run_worker():
        file_url = wait_until(lambda: get_archive(owner_client, archive)["fileUrl"])

    zip_file = ZipFile(BytesIO(owner_client.get(file_url).content))
    assert zip_file.namelist() == [f"{table_name}.csv" for table_name in BUSINESS_TABLES]


def test_archive_holds_only_own_rows(owner_client, other_company_client):
    create_customer(owner_client, name='Żółć; "Gęś"')
    create_customer(other_company_client)

    zip_file = download_archive(owner_client)

    assert read_column(zip_file, "customers", "name") == ['Żółć; "Gęś"']
    assert read_column(zip_file, "companies", "id") == [owner_client.company["id"]]


def test_archive_escapes_formulas(owner_client):
    create_customer(owner_client, name="=1+1")

    assert read_column(download_archive(owner_client), "customers", "name") == ["'=1+1"]


def test_archived_customers_import_unchanged(owner_client):
    create_customer(owner_client, name="=1+1", phone="600100200")
    content = download_archive(owner_client).read("customers.csv")

    result = read_json(post_import(owner_client, "customers", content))

    assert read_outcomes(result) == ["unchanged"]


def test_archive_holds_no_credentials(owner_client):
    tokens = [create_api_key(owner_client)["secret"], owner_client.refresh_token]

    zip_file = download_archive(owner_client)

    content = "".join(zip_file.read(name).decode() for name in zip_file.namelist())
    credentials = ["bcrypt", *tokens, *map(hash_secret, tokens)]
    assert [credential for credential in credentials if credential in content] == []


def test_archive_holds_photos(owner_client):
    order = create_order(owner_client)
    create_photo(owner_client, order)

    zip_file = download_archive(owner_client)

    [photo_id] = read_column(zip_file, "order_photos", "id")
    assert Image.open(zip_file.open(f"photos/{order['id']}/{photo_id}.jpg")).size == (60, 40)


def test_archive_counts_missing_photo_files(owner_client, company_id):
    create_photo(owner_client, create_order(owner_client))
    rmtree(get_company_directory(company_id) / "photos")

    archive = build_archive(owner_client)

    assert (archive["status"], archive["missingPhotoCount"]) == ("ready", 1)


def test_archive_omits_rows_written_during_build(owner_client, monkeypatch):
    write_table = archive_files.write_table

    def create_order_and_write_table(*arguments, table_name, prefix):
        if table_name == "orders":
            create_order(owner_client)
        write_table(*arguments, table_name=table_name, prefix=prefix)

    monkeypatch.setattr(archive_files, "write_table", create_order_and_write_table)

    assert read_column(download_archive(owner_client), "orders", "id") == []


def test_demo_archive_is_marked_as_test(demo_client):
    assert {name[:5] for name in download_archive(demo_client).namelist()} == {"TEST_"}


def test_storage_error_marks_archive_failed(owner_client, company_id):
    get_company_directory(company_id).write_text("A file in place of the directory.")

    archive = build_archive(owner_client)

    assert (archive["status"], archive["fileUrl"]) == ("failed", None)


def test_create_archive_returns_pending_archive(owner_client):
    assert create_archive(owner_client) == create_archive(owner_client)


def test_pending_archive_has_no_file(owner_client):
    response = owner_client.get(f"/workspace-archives/{create_archive(owner_client)['id']}/file")

    assert read_refusal(response) == (409, "archive_unavailable")


@pytest.mark.parametrize(
    ("client_name", "expected"),
    [("anonymous_client", 401), ("office_client", 403), ("other_company_client", 404)],
)
def test_download_requires_owner_of_workspace(request, owner_client, client_name, expected):
    file_url = build_archive(owner_client)["fileUrl"]

    assert request.getfixturevalue(client_name).get(file_url).status_code == expected


def test_periodic_task_enqueues_only_pending_archives(owner_client, company_id):
    build_archive(owner_client)
    pending_archive = create_archive(owner_client)

    with patch.object(celery_app, "send_task") as send_task:
        tasks.enqueue_pending_archives()

    task_arguments = [call.args[1] for call in send_task.call_args_list]
    own_arguments = [arguments for arguments in task_arguments if company_id in arguments]
    assert own_arguments == [(company_id, UUID(pending_archive["id"]))]


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
def test_periodic_task_deletes_expired_archives(owner_client, company_id, age_days, expected_count):
    build_archive(owner_client)

    with time_machine.travel(get_now() + timedelta(days=age_days)):
        tasks.delete_expired_archives()

    assert len(read_items(owner_client.get("/workspace-archives"), "id")) == expected_count
    assert len(list(get_company_directory(company_id).rglob("*.zip"))) == expected_count
