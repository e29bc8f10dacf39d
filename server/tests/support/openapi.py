"""The operations in `openapi.json`, and the input fields of each."""

import json
from dataclasses import dataclass
from functools import cached_property, reduce
from operator import getitem
from pathlib import Path

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_bytes())


@dataclass(frozen=True)
class InputField:
    """`location` is path, query or body. In `keys`, 0 selects the first item of a list."""

    location: str
    keys: tuple
    schema: dict

    @property
    def path(self):
        return ".".join(str(key) for key in self.keys)

    def get_value(self, values):
        return reduce(getitem, self.keys, values)

    def set_value(self, values, value):
        reduce(getitem, self.keys[:-1], values)[self.keys[-1]] = value


def iterate_fields(location, keys, schema):
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        yield from iterate_fields(location, keys, OPENAPI_DOCUMENT["components"]["schemas"][name])
    elif "anyOf" in schema:
        for alternative in schema["anyOf"]:
            yield from iterate_fields(location, keys, alternative)
    elif "properties" in schema:
        for name, property_schema in schema["properties"].items():
            yield from iterate_fields(location, (*keys, name), property_schema)
    elif schema["type"] != "null":
        yield InputField(location, keys, schema)
        if "items" in schema:
            yield from iterate_fields(location, (*keys, 0), schema["items"])


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def id(self):
        return self.definition["operationId"]

    @property
    def body_content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    @property
    def parameters(self):
        return self.definition.get("parameters", [])

    @cached_property
    def fields(self):
        roots = [(item["in"], (item["name"],), item["schema"]) for item in self.parameters]
        roots += [("body", (), content["schema"]) for content in self.body_content.values()]
        return [field for root in roots for field in iterate_fields(*root)]

    def select_values(self, values, location):
        names = {field.keys[0] for field in self.fields if field.location == location}
        return {name: value for name, value in values.items() if name in names}

    def send_request(self, client, values):
        """`values` holds the path parameters, query parameters and body fields by name."""
        path = self.path.format_map(values)
        query, body = self.select_values(values, "query"), self.select_values(values, "body")
        if "application/json" in self.body_content:
            options = {"content": json.dumps(body), "headers": {"Content-Type": "application/json"}}
        else:
            files = {"file": body.pop("file")} if "file" in body else None
            options = {"data": body, "files": files}
        return client.request(self.method, path, params=query, **options)


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, definition)
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
READ_OPERATION_IDS = [item.id for item in OPERATIONS.values() if item.method == "GET"]
