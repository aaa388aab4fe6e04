from alembic import command

from dev.databases import get_alembic_config
from tests.support.receipts import build_cancellation, build_line, build_receipt
from tests.support.reports import build_movement, send_movements
from tillsight.core.database import open_transaction
from tillsight.rollups.service import count_rollup_differences


def test_upgrade_fills_the_new_rollups_from_stored_receipts(
    business, branch, back_office, till, other_till
):
    cancelled_receipt = build_receipt("7.00")
    lines = [
        build_line("11.00", taxRate="10", unitCost="4.00"),
        build_line("5.50", taxRate="10"),
        build_line("24.00", sku="STEAK", status="deleted"),
    ]
    till.store_receipts(build_receipt("16.50", lines=lines), cancelled_receipt)
    till.store_receipts(build_cancellation(cancelled_receipt))
    other_till.store_receipts(
        build_receipt("-3.00", payment="cash"), build_receipt("8.00", at="2026-05-31T23:30Z")
    )
    till.store_receipts(
        build_receipt(at="2026-06-10T07:00Z"), build_receipt(at="2026-07-02T07:00Z", staff=None)
    )
    send_movements(
        back_office,
        build_movement(branch, "count", "90", sku="SOUP", at="2026-06-01T08:00Z"),
        build_movement(branch, "count", "40", sku="SOUP", at="2026-06-10T08:00Z"),
        build_movement(branch, "delivery", "12", sku="SOUP", at="2026-06-11T08:00Z"),
    )
    command.downgrade(get_alembic_config(), "0007")

    command.upgrade(get_alembic_config(), "head")

    with open_transaction() as db:
        assert count_rollup_differences(db, business_id=business.id) == 0
