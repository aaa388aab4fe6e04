import pytest

from tests.support.operations import send_reservation


def list_guests(page):
    return [item["guestName"] for item in page["items"]]


@pytest.fixture(autouse=True)
def reservations(back_office, branch):
    send_reservation(back_office, branch, externalId="A", version=2, at="2026-06-10T19:00:00Z")
    send_reservation(
        back_office,
        branch,
        externalId="B",
        guestName="Okafor",
        at="2026-06-11T19:00:00Z",
        status="no_show",
        table=None,
    )


@pytest.mark.parametrize(
    ("params", "expected_guests"),
    [
        ({}, ["Rossi", "Okafor"]),
        ({"order": "desc"}, ["Okafor", "Rossi"]),
        ({"status": "no_show"}, ["Okafor"]),
        ({"from": "2026-06-11"}, ["Okafor"]),
        ({"to": "2026-06-10"}, ["Rossi"]),
        ({"search": "oka"}, ["Okafor"]),
        ({"search": "t1"}, ["Rossi"]),
        ({"search": "%"}, []),
    ],
)
def test_parameters_select_reservations(owner, params, expected_guests):
    assert list_guests(owner.get_json("/reservations", **params)) == expected_guests


@pytest.mark.parametrize(("order", "expected_guest"), [("asc", "Okafor"), ("desc", "Rossi")])
def test_cursor_continues_the_list(owner, order, expected_guest):
    cursor = owner.get_json("/reservations", limit=1, order=order)["nextCursor"]

    page = owner.get_json("/reservations", cursor=cursor, order=order)

    assert list_guests(page) == [expected_guest]


@pytest.mark.parametrize(
    "params",
    [
        {"cursor": "x"},
        {"search": "\x00"},
        {"to": "9999-12-31"},
        {"from": "2026-06-11", "to": "2026-06-10"},
    ],
)
def test_invalid_parameter_returns_422(owner, params):
    assert owner.get("/reservations", **params).status_code == 422


def test_lower_version_is_ignored(back_office, branch):
    result = send_reservation(back_office, branch, externalId="A", version=1, status="cancelled")

    assert result["status"] == "unchanged"
