from io import BytesIO

from openpyxl import Workbook

from tests.support.api import read_json


def post_import(client, entity_type, content, *, dry_run=False):
    data = {"entityType": entity_type, "dryRun": dry_run}
    return client.post("/imports", data=data, files={"file": content})


def import_lines(client, entity_type, *lines, dry_run=False):
    return read_json(post_import(client, entity_type, "\n".join(lines).encode(), dry_run=dry_run))


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def serialize_workbook(workbook):
    output_file = BytesIO()
    workbook.save(output_file)
    return output_file.getvalue()


def import_workbook(client, entity_type, workbook):
    return read_json(post_import(client, entity_type, serialize_workbook(workbook)))


def read_outcomes(result):
    return [row["outcome"] for row in result["rows"]]


def read_problems(problems):
    return [(problem["rowNumber"], problem["columnName"], problem["code"]) for problem in problems]
