"""An export is requested over HTTP, and its task runs in the test's process."""

from uuid import UUID

from serwo.exports.generation import run_export_job
from tests.support.api import read_json
from tests.support.xml import parse_xml

FEBRUARY = {"periodFrom": "2027-02-01", "periodTo": "2027-02-28"}
MARCH = {"periodFrom": "2027-03-01", "periodTo": "2027-03-31"}


def request_export(client, export_format, **fields):
    return client.post("/exports", json={"format": export_format, **MARCH, **fields})


def create_export(client, export_format="csv_generic", **fields):
    return read_json(request_export(client, export_format, **fields))


def get_export(client, job):
    return read_json(client.get(f"/exports/{job['id']}"))


def run_export_task(client, job):
    run_export_job(client.company_id, UUID(job["id"]))
    return get_export(client, job)


def create_ready_export(client, export_format="csv_generic", **fields):
    job = run_export_task(client, create_export(client, export_format, **fields))
    assert job["status"] == "ready", job["error"]
    return job


def export_file(client, export_format, **fields):
    return client.get(create_ready_export(client, export_format, **fields)["fileUrl"]).content


def export_xml(client, export_format, **fields):
    return parse_xml(export_file(client, export_format, **fields))
