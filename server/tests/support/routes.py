"""A route's access rules and a valid request to it. The table is in `route_table.py`."""

import json
from dataclasses import dataclass, field
from enum import Enum
from string import Template
from urllib.parse import quote
from uuid import uuid4

from dev.environment import SERVER_DIRECTORY
from tests.support import factories

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())


class Credential(Enum):
    """Each value is the `security` field of an OpenAPI operation, as a tuple of scheme names."""

    NONE = ()
    ACCESS_TOKEN = ("AccessToken",)
    TILL_KEY = ("TillKey",)
    BACK_OFFICE_KEY = ("BackOfficeKey",)


@dataclass(frozen=True)
class Route:
    name: str
    permissions: list[str] = field(default_factory=list)
    credential: Credential = Credential.ACCESS_TOKEN
    # A valid request. `build_request` replaces each `$placeholder`.
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None
    files: dict | None = None
    # The outcome of that request for a caller of another business, or of only another branch.
    other_business: int | str | None = None
    other_branch: int | None = None
    # Whether the response holds sample data even when the request names no record.
    lists_data: bool = False

    def __str__(self):
        return self.name

    @property
    def method(self):
        return self.name.split()[0]

    @property
    def path_template(self):
        return self.name.split()[1]

    @property
    def operation(self):
        return OPENAPI["paths"][self.path_template][self.method.lower()]

    @property
    def body_content(self):
        return self.operation.get("requestBody", {}).get("content", {})


def build_request(route, sample):
    template = Template(json.dumps({"path": route.path, "query": route.query, "body": route.body}))
    return json.loads(template.substitute(sample.values, unique_id=uuid4()))


def send_request(client, route, request, *, secret):
    """Send the result of `build_request`, with the token or key `secret` unless it is None."""
    headers = {"Authorization": f"Bearer {secret}"} if secret else {}
    path_values = {name: quote(str(value), safe="") for name, value in request["path"].items()}
    if "application/json" in route.body_content:
        headers["Content-Type"] = "application/json"
        # The client's own encoder refuses NaN and unpaired surrogates.
        body_options = {"content": json.dumps(request["body"])}
    else:
        body_options = {"data": request["body"], "files": route.files}
    url = route.path_template.format(**path_values)
    return client.request(
        route.method, url, params=request["query"], headers=headers, **body_options
    )


def get_valid_secret(route, sample):
    """Return the sample's token or key for `route`. Each token belongs to a new session."""
    if route.credential is Credential.ACCESS_TOKEN:
        return factories.create_session(sample.user, sample.business).token
    return {
        Credential.TILL_KEY: sample.till_key,
        Credential.BACK_OFFICE_KEY: sample.back_office_key,
    }.get(route.credential)
