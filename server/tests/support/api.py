"""A signed-in HTTP client, and helpers that read its responses."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partialmethod
from uuid import UUID

from sqlalchemy import event

from serwo.core.database import get_engine


class UserClient:
    """Sends requests with the access token of one sign-in response."""

    def __init__(self, anonymous_client, sign_in):
        self.anonymous_client = anonymous_client
        self.access_token = sign_in["accessToken"]
        self.refresh_token = sign_in["refreshToken"]
        self.user = sign_in["user"]
        self.company = sign_in["company"]
        self.company_id = UUID(self.company["id"])

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}

    def request(self, method, path, *, headers=None, **options):
        headers = {**self.headers, **(headers or {})}
        return self.anonymous_client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def read_json(response):
    """Return the body of a successful `response`, or fail the test with its refusal."""
    assert response.is_success, response.text
    return response.json()


def read_items(response, field_name):
    """Return `field_name` of each item of a list response."""
    return [item[field_name] for item in read_json(response)["items"]]


def read_refusal(response):
    return response.status_code, response.json().get("code")


def read_field_errors(response):
    assert response.status_code == 422, response.text
    return {field["path"]: field["code"] for field in response.json()["details"]["fields"]}


def run_concurrently(function, arguments):
    """Call `function` with each of `arguments`, each call in its own thread."""
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


@contextmanager
def record_queries():
    """Yield a list that receives each SQL statement that the server runs."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_statement)
