"""The demo's expenses, accrued daily so that any date range shows a plausible profit."""

from decimal import Decimal
from random import Random
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.seed.businesses import DemoBusiness
from dev.seed.deliveries import EXTERNAL_ID_PREFIX
from dev.seed.history import list_unseeded_dates
from tillsight.core.bulk_insert import copy_rows
from tillsight.core.models import generate_id
from tillsight.core.money import ZERO, round_half_up
from tillsight.expenses.models import Expense
from tillsight.rollups.models import DailySales

# Values: the fraction of average daily net sales, and its relative variation from day to day.
BRANCH_EXPENSES = {
    "Wages": (0.31, 0.15),
    "Rent": (0.09, 0.0),
    "Energy and water": (0.035, 0.2),
    "Cleaning and laundry": (0.018, 0.3),
    "Repairs": (0.012, 0.9),
    "Card fees": (0.01, 0.2),
}
BUSINESS_EXPENSES = {
    "Marketing": (0.02, 0.6),
    "Insurance": (0.008, 0.0),
    "Accounting": (0.007, 0.0),
}


def seed_expenses(db: Session, demo: DemoBusiness, *, history_days: int) -> None:
    """Store the expenses of each day after the latest seeded one."""
    business = demo.business
    days = list_unseeded_dates(db, business, date_column=Expense.date, history_days=history_days)
    rows = []
    for branch_id, daily_sales in _load_average_daily_sales(db, demo).items():
        rates = BRANCH_EXPENSES if branch_id else BUSINESS_EXPENSES
        for day in days:
            random = Random(f"{daily_sales}:{day}")
            for category, (fraction, variation) in rates.items():
                amount = daily_sales * Decimal(
                    fraction * (1 + random.uniform(-variation, variation))
                )
                rows.append(
                    {
                        "id": generate_id(),
                        "business_id": business.id,
                        "external_id": f"{EXTERNAL_ID_PREFIX}{branch_id}:{day}:{category}",
                        "branch_id": branch_id,
                        "date": day,
                        "category": category,
                        "amount": round_half_up(amount, business.minor_unit),
                    }
                )
    copy_rows(db, model=Expense, rows=rows)


def _load_average_daily_sales(db: Session, demo: DemoBusiness) -> dict[UUID | None, Decimal]:
    """Map each branch id, and None for the whole business, to its average net sales per day."""
    net_sales = func.sum(DailySales.turnover - DailySales.tax_amount)
    statement = (
        select(DailySales.branch_id, net_sales / func.count())
        .filter_by(business_id=demo.business.id)
        .group_by(DailySales.branch_id)
    )
    averages: dict[UUID | None, Decimal] = dict(db.execute(statement).all())
    return averages | {None: sum(averages.values(), ZERO)}
