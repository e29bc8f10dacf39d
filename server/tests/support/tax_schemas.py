"""Validation against the Ministry of Finance XSD files in TAX_SCHEMA_DIRECTORY."""

import os
from functools import cache
from pathlib import Path

import pytest
from lxml import etree

# By the `kodSystemowy` attribute of a file's header.
SCHEMA_FILE_NAMES = {
    "FA (3)": "FA_3_v1-0E.xsd",
    "JPK_FA (4)": "JPK_FA_4_v1-0.xsd",
    "JPK_V7M (3)": "JPK_V7M_3_v1-0E.xsd",
    "JPK_V7K (3)": "JPK_V7K_3_v1-0E.xsd",
    "JPK_MAG (2)": "JPK_MAG_2_v1-0.xsd",
}

requires_tax_schemas = pytest.mark.skipif(
    not os.environ.get("TAX_SCHEMA_DIRECTORY"),
    reason="TAX_SCHEMA_DIRECTORY is not set, so the official XSD files are unavailable.",
)


def find_schema_path(file_name):
    (path,) = Path(os.environ["TAX_SCHEMA_DIRECTORY"]).rglob(file_name)
    return path


class LocalSchemaResolver(etree.Resolver):
    """Maps each imported URL to the local file of the same name."""

    def resolve(self, url, _public_id, context):
        return self.resolve_filename(str(find_schema_path(url.rsplit("/", 1)[-1])), context)


@cache
def load_schema(form_code):
    parser = etree.XMLParser(no_network=True)
    parser.resolvers.add(LocalSchemaResolver())
    return etree.XMLSchema(etree.parse(find_schema_path(SCHEMA_FILE_NAMES[form_code]), parser))


def find_schema_errors(content):
    """Validate `content` against the schema that its header names."""
    root = etree.fromstring(content)
    schema = load_schema(root.find("{*}Naglowek/{*}KodFormularza").get("kodSystemowy"))
    return [] if schema.validate(root) else [error.message for error in schema.error_log]
