from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support import factories
from tests.support.clients import TillClient
from tests.support.receipts import (
    SALE_DATE,
    build_cancellation,
    build_line,
    build_open_receipt,
    build_receipt,
)

OPEN = build_open_receipt("4.00", externalId="R1", version=1)
CLOSED = build_receipt("10.00", externalId="R1", version=2)
CANCELLED = build_cancellation(CLOSED)

VERSION_SEQUENCES = {
    "open receipt": ([OPEN], "created", "0.00"),
    "resend": ([CLOSED, CLOSED], "unchanged", "10.00"),
    "close": ([OPEN, CLOSED], "updated", "10.00"),
    "late lower version": ([CLOSED, OPEN], "unchanged", "10.00"),
    "cancel": ([OPEN, CLOSED, CANCELLED], "updated", "0.00"),
    "cancellation before its sale": ([CANCELLED, CLOSED], "unchanged", "0.00"),
    "reopen": ([CLOSED, {**OPEN, "version": 3}], "rejected", "10.00"),
    "close after cancel": ([CANCELLED, {**CLOSED, "version": 9}], "rejected", "0.00"),
    "new total": ([CLOSED, build_receipt("9.00", externalId="R1", version=3)], "rejected", "10.00"),
    "reused version": ([CLOSED, {**OPEN, "version": 2}], "rejected", "10.00"),
}
for_each_version_sequence = pytest.mark.parametrize(
    ("versions", "expected_status", "expected_turnover"),
    VERSION_SEQUENCES.values(),
    ids=VERSION_SEQUENCES,
)


def get_turnover(owner):
    return owner.get_json("/summary", date=SALE_DATE)["turnover"]


@for_each_version_sequence
def test_versions_in_separate_batches(till, owner, versions, expected_status, expected_turnover):
    results = [till.send_receipts(version)[0] for version in versions]

    assert (results[-1]["status"], get_turnover(owner)) == (expected_status, expected_turnover)


@for_each_version_sequence
def test_versions_in_one_batch(till, owner, versions, expected_status, expected_turnover):
    results = till.send_receipts(*versions)

    assert (results[-1]["status"], get_turnover(owner)) == (expected_status, expected_turnover)


def test_invalid_record_does_not_block_the_rest_of_the_batch(till):
    results = till.send_receipts(build_receipt(), "not an object", build_receipt())

    assert [result["status"] for result in results] == ["created", "rejected", "created"]


def test_batch_of_more_than_500_receipts_returns_422(till):
    assert till.post("/integration/receipts", {"receipts": [{}] * 501}).status_code == 422


def test_resend_with_a_replacement_key_is_unchanged(client, branch, till):
    till.store_receipts(CLOSED)

    [result] = TillClient(client, factories.create_till_key(branch)).send_receipts(CLOSED)

    assert result["status"] == "unchanged"


def test_two_tills_can_use_the_same_external_id(client, branch, till, owner):
    second_till = TillClient(client, factories.create_till_key(branch, "Till 2"))

    till.store_receipts(CLOSED)
    second_till.store_receipts(CLOSED)

    assert get_turnover(owner) == "20.00"


def test_concurrent_resends_store_one_receipt(till, owner):
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(till.store_receipts, [CLOSED] * 8))

    assert get_turnover(owner) == "10.00"


def test_concurrent_batches_with_opposite_product_order_do_not_deadlock(client, branch, owner):
    tills = [TillClient(client, factories.create_till_key(branch, name)) for name in "ABCDEF"]
    receipts = [build_receipt(lines=[build_line(sku=f"P{index}")]) for index in range(40)]
    batches = [receipts, receipts[::-1]] * 3

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda till, batch: till.store_receipts(*batch), tills, batches))

    assert get_turnover(owner) == "2400.00"


def test_back_office_key_cannot_send_receipts(back_office):
    assert back_office.post("/integration/receipts", {"receipts": []}).status_code == 403
