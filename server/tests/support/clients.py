"""Authenticated HTTP clients and the CLI runner."""

from typer.testing import CliRunner

from tillsight.cli.main import app


class ApiClient:
    def __init__(self, client, token):
        self.client = client
        self.token = token

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, json=None):
        return self.request("POST", path, json=json)

    def get_json(self, path, **params):
        return read_json(self.get(path, **params))

    def post_json(self, path, json=None):
        return read_json(self.post(path, json))


class TillClient(ApiClient):
    def send_receipts(self, *receipts):
        """Return the result of each receipt, including rejections."""
        return self.post_json("/integration/receipts", {"receipts": receipts})["results"]

    def store_receipts(self, *receipts):
        """Send receipts that the test expects to be accepted."""
        results = self.send_receipts(*receipts)
        assert [result for result in results if result["status"] == "rejected"] == []


def read_json(response):
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json()


def run_cli(*arguments, stdin=None):
    return CliRunner().invoke(app, list(map(str, arguments)), input=stdin, catch_exceptions=False)
