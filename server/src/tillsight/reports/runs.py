"""Creation and retrieval of report runs."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillsight.auth.callers import Member
from tillsight.businesses.models import Business
from tillsight.businesses.periods import DateRange
from tillsight.core.clock import get_current_time
from tillsight.core.database import run_after_commit
from tillsight.core.errors import NotFoundError, TooManyAttemptsError
from tillsight.core.query_parameters import validate_date_bounds
from tillsight.reports.access import can_view_costs, require_report_scope, require_result_access
from tillsight.reports.catalog import get_report
from tillsight.reports.models import ReportRun
from tillsight.reports.parameters import resolve_parameters
from tillsight.reports.pickers import get_picker_item
from tillsight.reports.schemas import ParamType, ReportRunInput, ReportRunItem, ReportRunStatus
from tillsight.reports.tasks import RESULT_LIFETIME, enqueue_run, update_queued_run

QUEUE_TIMEOUT = timedelta(seconds=20)
DEFAULT_DAY_COUNT = 30
MAX_QUEUED_RUNS_PER_USER = 50


def create_run(
    db: Session, *, member: Member, report_id: str, run_input: ReportRunInput
) -> ReportRun:
    """Validate and store a run, and enqueue it after the commit."""
    report = get_report(report_id)
    permitted_scope = require_report_scope(member, report)
    filtered_scope = permitted_scope.narrow_to_branch(db, run_input.branch_id)
    scope = filtered_scope if report.has_branch_filter else permitted_scope
    date_range = _resolve_date_range(
        member.business, run_input if report.has_date_range else ReportRunInput()
    )
    parameters = resolve_parameters(report.params, run_input.parameters or {})
    for param in report.params:
        if param.type is not ParamType.CHOICE:
            item_id = UUID(parameters[param.name])
            get_picker_item(db, scope=permitted_scope, param_type=param.type, item_id=item_id)
    _require_queue_capacity(db, member)

    has_cost_columns = any(column.is_cost for column in report.columns)
    run = ReportRun(
        business_id=member.business.id,
        user_id=member.user.id,
        report_id=report.id,
        from_date=date_range.start,
        to_date=date_range.end,
        branch_ids=None if scope.branch_ids is None else sorted(scope.branch_ids),
        includes_cost_columns=has_cost_columns and can_view_costs(member, scope),
        parameters=parameters,
        status=ReportRunStatus.QUEUED,
        deadline=get_current_time() + QUEUE_TIMEOUT,
    )
    db.add(run)
    db.flush()
    run_after_commit(db, lambda: enqueue_run(run.id))
    return run


def get_run(db: Session, *, member: Member, run_id: UUID) -> ReportRunItem:
    """Return a run of `member`. A run that is queued past its deadline becomes failed."""
    now = get_current_time()
    run = db.scalar(
        select(ReportRun)
        .filter_by(id=run_id, user_id=member.user.id, business_id=member.business.id)
        .where(ReportRun.created_at > now - RESULT_LIFETIME)
    )
    if run is None:
        raise NotFoundError(f"report run not found or expired (id={run_id})")
    require_result_access(
        member,
        get_report(run.report_id),
        scope=run.build_scope(member.business),
        includes_cost_columns=run.includes_cost_columns,
    )
    if run.status is ReportRunStatus.QUEUED and run.deadline <= now:
        update_queued_run(db, run.id, status=ReportRunStatus.FAILED)
        db.refresh(run)
    return ReportRunItem.model_validate(run, from_attributes=True)


def _resolve_date_range(business: Business, run_input: ReportRunInput) -> DateRange:
    end = run_input.to_date or business.calendar.get_current_date()
    start = run_input.from_date or end - timedelta(days=DEFAULT_DAY_COUNT - 1)
    validate_date_bounds(start, end)
    return DateRange(start, end)


def _require_queue_capacity(db: Session, member: Member) -> None:
    queued_count = db.execute(
        select(func.count()).where(
            ReportRun.user_id == member.user.id,
            ReportRun.status == ReportRunStatus.QUEUED,
            ReportRun.deadline > get_current_time(),
        )
    ).scalar_one()
    if queued_count >= MAX_QUEUED_RUNS_PER_USER:
        raise TooManyAttemptsError(f"the user already has {queued_count} queued report runs")
