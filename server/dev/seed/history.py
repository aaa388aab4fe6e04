from datetime import date, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from dev.seed.deliveries import EXTERNAL_ID_PREFIX
from tillsight.businesses.models import Business
from tillsight.businesses.periods import ONE_DAY, DateRange


def list_unseeded_dates(
    db: Session, business: Business, *, date_column: InstrumentedAttribute[date], history_days: int
) -> list[date]:
    """List the dates after the latest seeded value of `date_column`, up to today."""
    model = date_column.class_
    latest_date = db.scalar(
        select(func.max(date_column)).where(
            model.business_id == business.id, model.external_id.startswith(EXTERNAL_ID_PREFIX)
        )
    )
    today = business.calendar.get_current_date()
    start = latest_date + ONE_DAY if latest_date else today - timedelta(days=history_days)
    return DateRange(start, today).list_dates()
