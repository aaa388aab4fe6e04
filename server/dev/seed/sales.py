"""The demo's sales history."""

from collections.abc import Mapping, Sequence
from concurrent.futures import ProcessPoolExecutor
from datetime import date, datetime, timedelta
from multiprocessing import get_context
from uuid import UUID

from rich.progress import track
from sqlalchemy import func, select

from dev.seed.businesses import DemoBranch
from dev.seed.receipts import generate_day_receipts
from tillsight.businesses.models import Till
from tillsight.businesses.periods import ONE_DAY, DateRange
from tillsight.cli.support import error_console
from tillsight.core.clock import get_current_time
from tillsight.core.database import open_transaction
from tillsight.sales.calculation import build_receipt_draft
from tillsight.sales.drafts import ReceiptSource
from tillsight.sales.ingestion import store_receipts
from tillsight.sales.models import Receipt
from tillsight.sales.schemas import ReceiptInput

DAYS_PER_TRANSACTION = 14


def seed_sales(branches: Sequence[DemoBranch], *, history_days: int) -> None:
    """Store each till's receipts from its latest stored receipt until now."""
    now = get_current_time()
    history_start = now - timedelta(days=history_days)
    start_times = {
        till.id: _find_latest_closing_time(till) or history_start
        for branch in branches
        for till in branch.tills
    }
    # A business date can differ from the UTC date by one day in either direction.
    days = DateRange(min(start_times.values()).date() - ONE_DAY, now.date() + ONE_DAY).list_dates()
    offsets = range(0, len(days), DAYS_PER_TRANSACTION)
    with ProcessPoolExecutor(mp_context=get_context("spawn")) as executor:
        for offset in track(offsets, description="Seeding demo sales", console=error_console):
            chunk = days[offset : offset + DAYS_PER_TRANSACTION]
            futures = [
                executor.submit(_store_days, branch, chunk, start_times, now) for branch in branches
            ]
            for future in futures:
                future.result()


def select_till_receipts(
    demo: DemoBranch,
    till: Till,
    receipts_by_day: Sequence[list[ReceiptInput]],
    start_time: datetime,
    end_time: datetime,
) -> list[ReceiptInput]:
    """Return the share of `till` in the receipts closed after `start_time` until `end_time`."""
    return [
        receipt
        for receipts in receipts_by_day
        for receipt in receipts[demo.tills.index(till) :: len(demo.tills)]
        if receipt.closed_at and start_time < receipt.closed_at <= end_time
    ]


def _find_latest_closing_time(till: Till) -> datetime | None:
    with open_transaction() as db:
        return db.scalar(select(func.max(Receipt.closed_at)).filter_by(till_id=till.id))


def _store_days(
    demo: DemoBranch, days: Sequence[date], start_times: Mapping[UUID, datetime], end_time: datetime
) -> None:
    receipts_by_day = [
        generate_day_receipts(demo.profile, business=demo.business, day=day) for day in days
    ]
    for till in demo.tills:
        receipts = select_till_receipts(demo, till, receipts_by_day, start_times[till.id], end_time)
        drafts = [build_receipt_draft(receipt, business=demo.business) for receipt in receipts]
        source = ReceiptSource(business=demo.business, branch_id=till.branch_id, till_id=till.id)
        with open_transaction() as db:
            store_receipts(db, source=source, drafts=drafts)
