"""Demo shifts: one per till and business day, so a till is open at any hour."""

from datetime import datetime
from random import Random

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.seed.businesses import DemoBranch
from dev.seed.receipts import build_staff_reference
from tillsight.businesses.models import Till
from tillsight.businesses.periods import ONE_DAY, DateRange
from tillsight.core.money import ZERO
from tillsight.live.schemas import ShiftInput
from tillsight.sales.enums import ReceiptStatus
from tillsight.sales.models import Receipt

# In minor units.
OPENING_FLOAT = 15_000
CASH_DIFFERENCE_WEIGHTS = {0: 80, -10: 4, 20: 4, -100: 4, 100: 3, -500: 3, -2000: 2}


def generate_shifts(
    db: Session, demo: DemoBranch, till: Till, *, since: datetime
) -> list[ShiftInput]:
    """Return the shifts from `since` until now, with counted cash close to the stored receipts."""
    calendar, minor_unit = demo.business.calendar, demo.business.minor_unit
    days = DateRange(calendar.get_business_date(since), calendar.get_current_date())
    cash_rows = db.execute(
        select(Receipt.business_date, func.sum(Receipt.cash_amount + Receipt.cash_tip_amount))
        .where(
            Receipt.till_id == till.id,
            Receipt.closed_at >= calendar.get_day_start(days.start),
            Receipt.status == ReceiptStatus.CLOSED,
        )
        .group_by(Receipt.business_date)
    )
    cash_by_day = dict(cash_rows.all())
    staff_names = demo.profile.staff_names
    opening_float = OPENING_FLOAT * minor_unit
    shifts = []
    for day in days.list_dates():
        staff_name = staff_names[(day.toordinal() + demo.tills.index(till)) % len(staff_names)]
        shift = ShiftInput(
            external_id=str(day),
            staff=build_staff_reference(staff_name),
            opened_at=calendar.get_day_start(day),
            opening_float=opening_float,
        )
        if day < days.end:
            random = Random(f"{demo.profile.code}/{till.name}/{day}")
            [difference] = random.choices(
                list(CASH_DIFFERENCE_WEIGHTS), list(CASH_DIFFERENCE_WEIGHTS.values())
            )
            expected_cash = opening_float + cash_by_day.get(day, ZERO)
            shift.closed_at = calendar.get_day_start(day + ONE_DAY)
            shift.counted_cash = expected_cash + difference * minor_unit
        shifts.append(shift)
    return shifts
