from datetime import date

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Branch, Business, DiningTable
from tillsight.businesses.periods import ONE_DAY
from tillsight.businesses.references import resolve_references
from tillsight.core.query_parameters import (
    validate_date_bounds,
)
from tillsight.core.time_pagination import fetch_page_by_time
from tillsight.integration.batches import RecordStatus
from tillsight.integration.records import upsert_row
from tillsight.live.updates import publish_tables
from tillsight.reservations.models import Reservation, ReservationStatus
from tillsight.reservations.schemas import (
    ReservationInput,
    ReservationItem,
    ReservationPage,
    SortOrder,
)


def store_reservation(db: Session, *, business: Business, record: ReservationInput) -> RecordStatus:
    """Create or replace a reservation, and publish its previous and its current table."""
    BranchScope(business).narrow_to_branch(db, record.branch_id)
    key = {"business_id": business.id, "external_id": record.external_id}
    stored = db.scalar(select(Reservation).filter_by(**key))
    if stored and record.version < stored.version:
        return RecordStatus.UNCHANGED
    table_owner = {"business_id": business.id, "branch_id": record.branch_id}
    table_ids = resolve_references(
        db, model=DiningTable, owner=table_owner, references=[record.table]
    )
    table_id = table_ids[record.table.external_id] if record.table else None
    affected_tables = {(record.branch_id, table_id)}
    if stored:
        affected_tables.add((stored.branch_id, stored.table_id))

    values = {**record.model_dump(exclude={"external_id", "table"}), "table_id": table_id}
    _, status = upsert_row(db, model=Reservation, key=key, values=values)
    if status is not RecordStatus.UNCHANGED:
        for branch_id, affected_id in affected_tables:
            publish_tables(db, business=business, branch_id=branch_id, table_ids=[affected_id])
    return status


def list_reservations(
    db: Session,
    *,
    scope: BranchScope,
    status: ReservationStatus | None,
    from_date: date | None,
    to_date: date | None,
    search: str,
    order: SortOrder,
    cursor: str | None,
    limit: int,
) -> ReservationPage:
    validate_date_bounds(from_date, to_date)
    calendar = scope.business.calendar
    statement = (
        select(
            Reservation.__table__,
            Branch.name.label("branch_name"),
            DiningTable.name.label("table_name"),
        )
        .join(Branch, Branch.id == Reservation.branch_id)
        .outerjoin(DiningTable, DiningTable.id == Reservation.table_id)
        .where(scope.build_filter(Reservation.business_id, Reservation.branch_id))
    )
    if status:
        statement = statement.where(Reservation.status == status)
    if from_date:
        statement = statement.where(Reservation.at >= calendar.get_day_start(from_date))
    if to_date:
        statement = statement.where(Reservation.at < calendar.get_day_start(to_date + ONE_DAY))
    if search:
        columns = (Reservation.guest_name, DiningTable.name)
        statement = statement.where(
            or_(*(column.icontains(search, autoescape=True) for column in columns))
        )
    rows, next_cursor = fetch_page_by_time(
        db,
        statement,
        time_column=Reservation.at,
        id_column=Reservation.id,
        cursor=cursor,
        limit=limit,
        descending=order == "desc",
    )
    items = [
        ReservationItem.model_validate(
            {**row, "business_date": calendar.get_business_date(row["at"])}
        )
        for row in rows
    ]
    return ReservationPage(items=items, next_cursor=next_cursor)
