from typing import Annotated

from fastapi import APIRouter

from tillsight.auth.dependencies import require_filtered_scope
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.core.dependencies import Database
from tillsight.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery
from tillsight.core.query_parameters import (
    FromDateQuery,
    SearchQuery,
    ToDateQuery,
)
from tillsight.integration.batches import BatchResponse
from tillsight.integration.dependencies import BackOfficeBusiness
from tillsight.integration.records import process_records
from tillsight.reservations import service
from tillsight.reservations.models import ReservationStatus
from tillsight.reservations.schemas import (
    ReservationBatch,
    ReservationInput,
    ReservationPage,
    SortOrder,
)

router = APIRouter(tags=["reservations"])
back_office_router = APIRouter()


@router.get("/reservations")
def list_reservations(
    db: Database,
    scope: Annotated[BranchScope, require_filtered_scope(PermissionCode.DOC_VIEW)],
    status: ReservationStatus | None = None,
    from_date: FromDateQuery = None,
    to_date: ToDateQuery = None,
    search: SearchQuery = "",
    order: SortOrder = "asc",
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
) -> ReservationPage:
    """List reservations by time. `search` matches the guest's or the table's name."""
    return service.list_reservations(
        db,
        scope=scope,
        status=status,
        from_date=from_date,
        to_date=to_date,
        search=search.strip(),
        order=order,
        cursor=cursor,
        limit=limit,
    )


@back_office_router.post("/reservations")
def ingest_reservations(
    db: Database, business: BackOfficeBusiness, body: ReservationBatch
) -> BatchResponse:
    """Create or replace reservations, idempotently on `externalId`."""
    return process_records(
        db,
        raw_records=body.reservations,
        schema=ReservationInput,
        source_id=business.id,
        store_record=lambda record: service.store_reservation(db, business=business, record=record),
    )
