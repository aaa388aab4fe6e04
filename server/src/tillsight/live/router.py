from typing import Annotated

from fastapi import APIRouter

from tillsight.auth.dependencies import require_filtered_scope
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.core.dependencies import Database
from tillsight.integration.batches import BatchResponse
from tillsight.integration.dependencies import BackOfficeBusiness, CurrentTill
from tillsight.integration.records import process_records
from tillsight.live import tables, takeaway, tills
from tillsight.live.schemas import (
    ShiftBatch,
    ShiftInput,
    TableBatch,
    TableInput,
    TablePage,
    TableTotals,
    TakeawayPage,
    TillPage,
)
from tillsight.live.shifts import store_shift
from tillsight.live.table_records import store_table
from tillsight.live.updates import publish_till

router = APIRouter(tags=["live"])
till_router = APIRouter()
back_office_router = APIRouter()

LiveScope = Annotated[BranchScope, require_filtered_scope(PermissionCode.LIVE_VIEW)]


@router.get("/tables")
def list_tables(db: Database, scope: LiveScope) -> TablePage:
    """List the tables by branch and name, with their totals."""
    return tables.list_tables(db, scope=scope)


@router.get("/tables/totals")
def get_table_totals(db: Database, scope: LiveScope) -> TableTotals:
    """Return the `totals` of `GET /tables` without the tables."""
    return tables.list_tables(db, scope=scope).totals


@router.get("/takeaway")
def list_takeaway_orders(db: Database, scope: LiveScope) -> TakeawayPage:
    """List the waiting and the recently finished takeaway orders, oldest first."""
    return TakeawayPage(items=takeaway.list_takeaway_orders(db, scope=scope), next_cursor=None)


@router.get("/tills")
def list_tills(db: Database, scope: LiveScope) -> TillPage:
    """List the tills, each with the figures of its latest shift."""
    return TillPage(items=tills.list_tills(db, scope=scope), next_cursor=None)


@till_router.post("/shifts")
def ingest_shifts(db: Database, caller: CurrentTill, body: ShiftBatch) -> BatchResponse:
    """Open, close or correct shifts, idempotently on `externalId`."""
    business, till = caller.business, caller.till
    publish_till(db, business=business, till=till)
    return process_records(
        db,
        raw_records=body.shifts,
        schema=ShiftInput,
        source_id=till.id,
        store_record=lambda record: store_shift(db, business=business, till=till, record=record),
    )


@back_office_router.post("/tables")
def ingest_tables(db: Database, business: BackOfficeBusiness, body: TableBatch) -> BatchResponse:
    """Create, rename or deactivate tables, idempotently on `branchId` and `externalId`."""
    return process_records(
        db,
        raw_records=body.tables,
        schema=TableInput,
        source_id=business.id,
        store_record=lambda record: store_table(db, business=business, record=record),
    )
