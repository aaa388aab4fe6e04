"""Builders and senders for shifts, events, tables, reservations and messages."""

from datetime import UTC, datetime, timedelta
from itertools import count

STAFF = {"externalId": "17", "name": "Cashier 4"}
TABLE = {"externalId": "1", "name": "T1"}
SECOND_TABLE = {"externalId": "2", "name": "T2"}

event_numbers = count(1)


def format_relative_time(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).strftime("%Y-%m-%dT%H:%M:%SZ")


def send_records(client, name, *records):
    return client.post_json(f"/integration/{name}", {name: records})["results"]


def send_shift(till, **fields):
    shift = {"externalId": "shift-1", "staff": STAFF, "openedAt": "2026-06-10T08:00:00Z", **fields}
    return send_records(till, "shifts", shift)[0]


def build_event(**fields):
    number = next(event_numbers)
    return {
        "externalId": f"event-{number}",
        "type": "receipt_cancel",
        "at": format_relative_time(),
        "staff": STAFF,
        "receiptNo": f"R-{number}",
        "amount": "184.50",
        **fields,
    }


def send_event(till, **fields):
    return send_records(till, "events", build_event(**fields))[0]


def send_table(back_office, branch, **fields):
    return send_records(back_office, "tables", {**TABLE, "branchId": str(branch.id), **fields})[0]


def send_reservation(back_office, branch, **fields):
    reservation = {
        "externalId": "reservation-1",
        "branchId": str(branch.id),
        "table": TABLE,
        "guestName": "Rossi",
        "partySize": 4,
        "at": format_relative_time(hours=1),
        **fields,
    }
    return send_records(back_office, "reservations", reservation)[0]


def build_message(**fields):
    return {"level": "critical", "targetType": "all", "text": "Stop serving mussels", **fields}


def send_message(sender, **fields):
    return sender.post_json("/messages", build_message(**fields))


def acknowledge_message(till, message):
    return till.post(f"/integration/messages/{message['id']}/acknowledge")
