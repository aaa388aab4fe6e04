"""Realtime events for the state changes that the passage of time causes."""

from datetime import timedelta

from sqlalchemy import or_, select

from tillsight.businesses.models import Business, Till
from tillsight.core.clock import get_current_time
from tillsight.core.database import open_transaction
from tillsight.core.jobs import schedule_task
from tillsight.live import updates
from tillsight.live.tables import RESERVATION_GRACE_PERIOD, RESERVATION_LEAD_TIME
from tillsight.live.tills import SILENCE_TIMEOUT
from tillsight.reservations.models import Reservation

CHECK_INTERVAL = timedelta(minutes=1)
# Consecutive runs overlap, so a delayed run misses nothing. A repeated event is harmless.
LOOKBACK = 2 * CHECK_INTERVAL


def publish_silent_tills() -> None:
    """Publish the tills that have just exceeded SILENCE_TIMEOUT."""
    threshold = get_current_time() - SILENCE_TIMEOUT
    statement = (
        select(Till, Business)
        .join(Business)
        .where(Till.last_seen_at.between(threshold - LOOKBACK, threshold))
    )
    with open_transaction() as db:
        for till, business in db.execute(statement):
            updates.publish_till(db, business=business, till=till)
            updates.publish_sales(db, business_id=business.id, branch_id=till.branch_id)


def publish_reserved_tables() -> None:
    """Publish the tables whose reservation has just become upcoming or overdue."""
    now = get_current_time()
    thresholds = (now + RESERVATION_LEAD_TIME, now - RESERVATION_GRACE_PERIOD)
    statement = (
        select(Reservation.branch_id, Reservation.table_id, Business)
        .join_from(Reservation, Business)
        .where(or_(*(Reservation.at.between(time - LOOKBACK, time) for time in thresholds)))
    )
    with open_transaction() as db:
        for branch_id, table_id, business in db.execute(statement):
            updates.publish_tables(db, business=business, branch_id=branch_id, table_ids=[table_id])


schedule_task(publish_silent_tills, interval=CHECK_INTERVAL)
schedule_task(publish_reserved_tables, interval=CHECK_INTERVAL)
