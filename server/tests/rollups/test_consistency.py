from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import update

from tests.support.clients import run_cli
from tests.support.receipts import SALE_DATE, build_cancellation, build_line, build_receipt
from tests.support.shops import create_shop
from tillsight.core.database import open_transaction
from tillsight.rollups.models import HourlySales
from tillsight.rollups.service import count_rollup_differences


@st.composite
def generate_receipt(draw):
    total = str(draw(st.decimals(-50, 200, places=2)))
    quantity = "-1" if Decimal(total) < 0 else "1"
    return build_receipt(
        total,
        at=draw(st.sampled_from(["2026-06-01T00:00Z", "2026-06-10T12:00Z", "2026-06-30T23:59Z"])),
        payment=draw(st.sampled_from(["cash", "card", "other"])),
        lines=[build_line(total, sku=draw(st.sampled_from("AB")), quantity=quantity, taxRate="9")],
    )


@st.composite
def generate_batches(draw):
    """Generate batches that send and cancel a set of receipts repeatedly and in any order."""
    receipts = draw(st.lists(generate_receipt(), min_size=1, max_size=6))
    records = st.sampled_from(receipts + [build_cancellation(receipt) for receipt in receipts])
    return draw(st.lists(st.lists(records, min_size=1, max_size=5), min_size=1, max_size=5))


def send_batches(client, batches):
    shop = create_shop(client)
    for batch in batches:
        shop.till.store_receipts(*batch)
    return shop


@given(batches=generate_batches())
def test_rollups_equal_the_receipts_after_any_sequence(client, batches):
    shop = send_batches(client, batches)

    with open_transaction() as db:
        assert count_rollup_differences(db, business_id=shop.business.id) == 0


@given(batches=generate_batches())
def test_turnover_equals_the_uncancelled_receipts_after_any_sequence(client, batches):
    records = [record for batch in batches for record in batch]
    totals = {record["externalId"]: Decimal(record["totalAmount"]) for record in records}
    cancelled_ids = {record["externalId"] for record in records if record["status"] == "cancelled"}
    expected_turnover = sum(totals[external_id] for external_id in totals.keys() - cancelled_ids)

    shop = send_batches(client, batches)

    summary = shop.owner.get_json("/summary", period="month", date=SALE_DATE)
    assert Decimal(summary["turnover"]) == expected_turnover


@pytest.fixture
def corrupted_rollup(till):
    till.store_receipts(build_receipt("10.00"))
    with open_transaction() as db:
        db.execute(update(HourlySales).values(turnover=99))


@pytest.mark.usefixtures("corrupted_rollup")
def test_check_exits_with_1_when_a_rollup_differs():
    assert run_cli("rebuild-rollups", "--check").exit_code == 1


@pytest.mark.usefixtures("corrupted_rollup")
def test_rebuild_restores_a_corrupted_rollup(owner):
    run_cli("rebuild-rollups")

    assert owner.get_json("/summary", date=SALE_DATE)["turnover"] == "10.00"
