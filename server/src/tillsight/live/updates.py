"""The realtime events of tables, takeaway orders, tills and sales."""

from collections.abc import Callable, Collection, Iterable, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business, Till
from tillsight.core.clock import get_current_time
from tillsight.core.schemas import Schema
from tillsight.live.schemas import SalesUpdate
from tillsight.live.tables import list_table_updates
from tillsight.live.takeaway import list_takeaway_orders
from tillsight.live.tills import SILENCE_TIMEOUT, list_tills
from tillsight.realtime.publisher import EventName, RealtimeEvent, publish_after_commit
from tillsight.realtime.rooms import list_branch_rooms

QUEUED_TABLE_IDS_KEY = "queued_table_ids"


def publish_tables(
    db: Session, *, business: Business, branch_id: UUID, table_ids: Iterable[UUID | None]
) -> None:
    """Publish each of `table_ids`. None, the value of a record with no table, is skipped.

    Calls within one transaction share a set of ids, so a batch loads each branch only once.
    """
    new_ids = {table_id for table_id in table_ids if table_id}
    queued_ids = db.info.setdefault((QUEUED_TABLE_IDS_KEY, branch_id), set())
    if new_ids and not queued_ids:
        load_tables = partial(
            list_table_updates, business=business, branch_id=branch_id, table_ids=queued_ids
        )
        _publish_items(db, EventName.TABLE_UPDATE, business, branch_id, load_tables)
    queued_ids.update(new_ids)


def publish_takeaway_orders(
    db: Session, *, business: Business, branch_id: UUID, receipt_ids: Collection[UUID]
) -> None:
    if receipt_ids:
        load_orders = partial(
            list_takeaway_orders, scope=BranchScope(business), receipt_ids=receipt_ids
        )
        _publish_items(db, EventName.TAKEAWAY_UPDATE, business, branch_id, load_orders)


def publish_till(db: Session, *, business: Business, till: Till) -> None:
    load_tills = partial(list_tills, scope=BranchScope(business), till_id=till.id)
    _publish_items(db, EventName.TILL_UPDATE, business, till.branch_id, load_tills)


def publish_sales(db: Session, *, business_id: UUID, branch_id: UUID) -> None:
    rooms = list_branch_rooms(business_id, PermissionCode.SALES_VIEW, branch_id)
    event = RealtimeEvent(EventName.SALES_UPDATE, SalesUpdate(branch_id=branch_id), rooms)
    publish_after_commit(db, business_id=business_id, load_events=lambda _: [event])


def record_till_request(db: Session, *, business: Business, till: Till) -> None:
    """Set `till.last_seen_at`, and publish it at most once a minute."""
    now, previous_time = get_current_time(), till.last_seen_at
    till.last_seen_at = now
    if previous_time is None or previous_time < now.replace(second=0, microsecond=0):
        publish_till(db, business=business, till=till)
    if previous_time and now - previous_time >= SILENCE_TIMEOUT:
        publish_sales(db, business_id=business.id, branch_id=till.branch_id)


def _publish_items(
    db: Session,
    name: EventName,
    business: Business,
    branch_id: UUID,
    load_items: Callable[[Session], Sequence[Schema]],
) -> None:
    rooms = list_branch_rooms(business.id, PermissionCode.LIVE_VIEW, branch_id)

    def load_events(publisher_db: Session) -> list[RealtimeEvent]:
        return [RealtimeEvent(name, item, rooms) for item in load_items(publisher_db)]

    publish_after_commit(db, business_id=business.id, load_events=load_events)
