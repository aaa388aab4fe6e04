from itertools import repeat

import httpx2
import pytest

from tests.support.documents import UBL_INVOICE, import_file
from tests.support.route_table import ROUTES
from tillsight.documents import intake
from tillsight.documents.readers.files import read_document_file

MEGABYTE = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=b"}
MULTIPART_START = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
MULTIPART_END = b"\r\n--b--\r\n"


def stream_request(client, route_name, chunks, headers):
    """Send `chunks` on demand. Return the response and the number of chunks that were read."""
    read_count = 0

    async def generate_chunks():
        nonlocal read_count
        for chunk in chunks:
            read_count += 1
            yield chunk

    method, path = route_name.split()
    request = httpx2.Request(
        method, f"http://testserver{path}", content=generate_chunks(), headers=headers
    )
    async_client = httpx2.AsyncClient(transport=httpx2.ASGITransport(client.app))
    return client.portal.call(async_client.send, request), read_count


def count_free_connection_slots(client):
    return client.app.state.connection_semaphore.value


def test_declared_oversized_body_is_refused_unread_on_every_route(client):
    headers = {"Content-Length": str(21 * MEGABYTE)}

    results = [stream_request(client, route.name, [b"{}"], headers) for route in ROUTES]

    assert {(response.status_code, read_count) for response, read_count in results} == {(413, 0)}


@pytest.mark.parametrize(
    ("route_name", "headers", "expected_code", "expected_read_count"),
    [
        ("POST /auth/login", JSON_HEADERS, "payload_too_large", 2),
        ("POST /auth/token", MULTIPART_HEADERS, "payload_too_large", 2),
        ("POST /integration/receipts", JSON_HEADERS, "payload_too_large", 11),
        ("POST /documents/upload", MULTIPART_HEADERS, "file_too_large", 22),
    ],
)
def test_chunked_body_is_read_only_up_to_its_limit(
    client, route_name, headers, expected_code, expected_read_count
):
    chunks = [MULTIPART_START, *repeat(b" " * MEGABYTE, 50)]

    response, read_count = stream_request(client, route_name, chunks, headers)

    assert (response.status_code, response.json()["code"]) == (413, expected_code)
    assert read_count == expected_read_count


def test_body_of_exactly_the_limit_is_accepted(till):
    content = b'{"receipts": []}'.ljust(10 * MEGABYTE)

    response = till.request("POST", "/integration/receipts", content=content, headers=JSON_HEADERS)

    assert response.status_code == 200


def test_upload_holds_no_connection_while_it_is_received(client, owner):
    slot_counts = []

    def generate_chunks():
        for chunk in (MULTIPART_START, UBL_INVOICE, MULTIPART_END):
            slot_counts.append(count_free_connection_slots(client))
            yield chunk

    headers = {**MULTIPART_HEADERS, "Authorization": f"Bearer {owner.token}"}
    response, _ = stream_request(client, "POST /documents/upload", generate_chunks(), headers)

    assert (response.status_code, slot_counts) == (200, [10, 10, 10])


def test_upload_holds_no_connection_while_it_is_parsed(client, owner, monkeypatch):
    slot_counts = []

    def record_slot_count(file_content):
        slot_counts.append(count_free_connection_slots(client))
        return read_document_file(file_content)

    monkeypatch.setattr(intake, "read_document_file", record_slot_count)

    import_file(owner, UBL_INVOICE)

    assert slot_counts == [10]


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [
        pytest.param(b"", 422, id="empty"),
        pytest.param(b'{"receipts": [', 422, id="truncated"),
        pytest.param(b"[]", 422, id="array"),
        pytest.param(b'{"receipts": "\xff"}', 400, id="invalid UTF-8"),
        pytest.param(b"[" * 100_000, 400, id="deep nesting"),
        pytest.param(b"9" * 100_000, 400, id="huge integer"),
    ],
)
def test_malformed_json_is_a_client_error(till, content, expected_status):
    response = till.request("POST", "/integration/receipts", content=content, headers=JSON_HEADERS)

    assert (response.status_code, list(response.json())) == (expected_status, ["code", "detail"])
