from tests.support.api import read_json


class MainEditionClient:
    """Sends requests with one API key, and keeps its position in the change feed."""

    def __init__(self, anonymous_client, api_key):
        self.anonymous_client = anonymous_client
        self.api_key = api_key
        self.headers = {"X-API-Key": api_key["secret"]}
        self.cursor = ""

    def request(self, method, path, *, headers=None, **options):
        headers = {**self.headers, **(headers or {})}
        return self.anonymous_client.request(method, path, headers=headers, **options)

    def get_changes(self, **parameters):
        return self.request("GET", "/integration/changes", params=parameters)

    def pull_page(self, **parameters):
        page = read_json(self.get_changes(cursor=self.cursor, **parameters))
        self.cursor = page["nextCursor"]
        return page

    def pull_changes(self, entity=None, **parameters):
        """Read the feed to its end, and return the changes of `entity`, or all of them."""
        pages = [self.pull_page(**parameters)]
        while pages[-1]["hasMore"]:
            pages.append(self.pull_page(**parameters))
        changes = [change for page in pages for change in page["items"]]
        return [change for change in changes if entity in (None, change["entity"])]

    def upsert_records(self, entity, *items):
        return self.request("PUT", f"/integration/{entity}", json={"items": items})


def create_api_key(owner_client, **fields):
    return read_json(owner_client.post("/api-keys", json={"name": "Biuro", **fields}))


def create_main_edition_client(owner_client):
    return MainEditionClient(owner_client.anonymous_client, create_api_key(owner_client))
