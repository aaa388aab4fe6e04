from typing import Annotated, Literal
from uuid import UUID

import anyio
from fastapi import APIRouter, Path, Query, Request

from tillsight.auth.dependencies import CurrentMember, DetachedMember, require_scope
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.core.dependencies import Database, run_in_transaction
from tillsight.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery
from tillsight.core.query_parameters import SearchQuery
from tillsight.reports import runs
from tillsight.reports.access import can_run_report
from tillsight.reports.catalog import REPORTS
from tillsight.reports.pickers import search_picker_items
from tillsight.reports.schemas import (
    ParamType,
    PickerPage,
    ReportDef,
    ReportPage,
    ReportRunInput,
    ReportRunItem,
    ReportRunReference,
    ReportRunStatus,
)

MIN_POLL_INTERVAL_SECONDS = 0.01
MAX_POLL_INTERVAL_SECONDS = 0.1
POLL_BACKOFF_FACTOR = 1.2

router = APIRouter(tags=["reports"])
long_poll_router = APIRouter(tags=["reports"])


@router.get("/reports", dependencies=[require_scope(PermissionCode.REPORT_RUN)])
def list_reports(member: CurrentMember) -> ReportPage:
    """List the reports that the user may run, in display order."""
    items = [
        ReportDef.model_validate(report, from_attributes=True)
        for report in REPORTS
        if can_run_report(member, report)
    ]
    return ReportPage(items=items, next_cursor=None)


@router.post("/reports/{id}/runs")
def create_report_run(
    db: Database,
    member: CurrentMember,
    report_id: Annotated[str, Path(alias="id", max_length=200)],
    body: ReportRunInput,
) -> ReportRunReference:
    run = runs.create_run(db, member=member, report_id=report_id, run_input=body)
    return ReportRunReference(id=run.id, status=run.status)


@long_poll_router.get("/report-runs/{id}")
async def get_report_run(
    request: Request,
    member: DetachedMember,
    run_id: Annotated[UUID, Path(alias="id")],
    wait_seconds: Annotated[int, Query(alias="waitSeconds", ge=0, le=5)] = 2,
) -> ReportRunItem:
    """Return the run as soon as it has completed or failed, or as queued after `waitSeconds`."""
    deadline = anyio.current_time() + wait_seconds
    interval = MIN_POLL_INTERVAL_SECONDS
    while True:
        run = await run_in_transaction(
            request, lambda db: runs.get_run(db, member=member, run_id=run_id)
        )
        if run.status is not ReportRunStatus.QUEUED or anyio.current_time() >= deadline:
            return run
        await anyio.sleep(interval)
        interval = min(interval * POLL_BACKOFF_FACTOR, MAX_POLL_INTERVAL_SECONDS)


@router.get("/report-options/{param_type}")
def search_report_options(
    db: Database,
    scope: Annotated[BranchScope, require_scope(PermissionCode.REPORT_RUN)],
    param_type: Literal["product", "customer"],
    search: SearchQuery = "",
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
) -> PickerPage:
    """Search the values of a product or customer parameter, within the user's branches."""
    return search_picker_items(
        db, scope=scope, param_type=ParamType(param_type), search=search, cursor=cursor, limit=limit
    )
