from datetime import date

import pytest
import time_machine
from sqlalchemy import select

from dev.seed.businesses import DemoBusiness
from dev.seed.expenses import seed_expenses
from dev.seed.inventory import seed_inventory
from tests.support.products import build_product, send_products
from tests.support.reports import build_product_sale
from tillsight.core.database import open_transaction
from tillsight.expenses.models import Expense
from tillsight.inventory.models import StockLevel, StockMovement


@pytest.fixture
def run_seed(business, back_office, till):
    """Return a function that sells ten loaves on each given day of June, then runs the seeds."""
    send_products(back_office, build_product("LOAF", category="Bakery"))

    def sell_and_seed(days, today):
        till.store_receipts(
            *(
                build_product_sale("LOAF", "40.00", "10", at=f"2026-06-{day:02}T12:00Z")
                for day in days
            )
        )
        with time_machine.travel(f"2026-06-{today}T13:00Z"), open_transaction() as db:
            for seed_subject in (seed_inventory, seed_expenses):
                seed_subject(db, DemoBusiness(business, []), history_days=9)

    return sell_and_seed


def fetch_values(column):
    with open_transaction() as db:
        return set(db.scalars(select(column)))


@pytest.mark.parametrize("model", [StockMovement, Expense])
def test_second_run_adds_nothing(run_seed, model):
    run_seed(range(1, 11), today=10)
    expected_ids = fetch_values(model.id)

    run_seed([], today=10)

    assert fetch_values(model.id) == expected_ids != set()


def test_later_run_adds_expenses_for_the_missing_days(run_seed):
    run_seed(range(1, 11), today=10)

    run_seed([], today=30)

    assert fetch_values(Expense.date) == {date(2026, 6, day) for day in range(1, 31)}


def test_later_run_restocks_what_was_sold_meanwhile(run_seed, business):
    run_seed(range(1, 11), today=10)

    run_seed(range(11, 31), today=30)

    (on_hand,) = fetch_values(StockLevel.on_hand)
    assert 0 < on_hand < 130
