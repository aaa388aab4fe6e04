"""The worker's side of a report run."""

import gc
import logging
from datetime import timedelta
from uuid import UUID

from celery.signals import worker_init
from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from tillsight.businesses.periods import DateRange
from tillsight.businesses.service import get_business
from tillsight.core.clock import get_current_time
from tillsight.core.database import open_transaction
from tillsight.core.jobs import celery_app, enqueue_task, schedule_task
from tillsight.reports.catalog import get_report
from tillsight.reports.definitions import ReportContext
from tillsight.reports.models import ReportRun
from tillsight.reports.results import build_result
from tillsight.reports.schemas import ReportResult, ReportRunStatus

logger = logging.getLogger(__name__)

EXECUTION_TIMEOUT = timedelta(seconds=40)
RESULT_LIFETIME = timedelta(hours=1)
QUERY_SETTINGS = {"statement_timeout": f"{EXECUTION_TIMEOUT.seconds}s", "work_mem": "64MB"}


@worker_init.connect
def freeze_loaded_modules(**_: object) -> None:
    """A large result causes a full garbage collection, which would traverse every module."""
    gc.freeze()


def update_queued_run(db: Session, run_id: UUID, **values: object) -> ReportRun | None:
    """Update and return a run, or return None if it has completed, failed or been deleted."""
    statement = update(ReportRun).filter_by(id=run_id, status=ReportRunStatus.QUEUED)
    return db.scalar(statement.values(**values).returning(ReportRun))


def enqueue_run(run_id: UUID) -> None:
    try:
        enqueue_task(execute_run.name, str(run_id))
    except Exception:
        logger.exception("report run could not be enqueued (id=%s)", run_id)
        _commit_update(run_id, status=ReportRunStatus.FAILED)


@celery_app.task
def execute_run(run_id: str) -> None:
    run = _commit_update(UUID(run_id), deadline=get_current_time() + EXECUTION_TIMEOUT)
    if run is None:
        return
    try:
        result = _query_result(run).model_dump(mode="json")
    except Exception:
        logger.exception("report run failed (id=%s, reportId=%s)", run.id, run.report_id)
        _commit_update(run.id, status=ReportRunStatus.FAILED)
    else:
        _commit_update(run.id, status=ReportRunStatus.COMPLETED, result=result)


def _commit_update(run_id: UUID, **values: object) -> ReportRun | None:
    with open_transaction() as db:
        return update_queued_run(db, run_id, **values)


def _query_result(run: ReportRun) -> ReportResult:
    with open_transaction() as db:
        # All queries of a report read one snapshot, so concurrent ingestion cannot skew them.
        db.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        db.execute(select(*(func.set_config(*item, True) for item in QUERY_SETTINGS.items())))
        context = ReportContext(
            db=db,
            scope=run.build_scope(get_business(db, business_id=run.business_id)),
            date_range=DateRange(run.from_date, run.to_date),
            parameters=run.parameters,
        )
        return build_result(
            get_report(run.report_id), context, include_cost_columns=run.includes_cost_columns
        )


def delete_expired_runs() -> None:
    expiry_time = get_current_time() - RESULT_LIFETIME
    with open_transaction() as db:
        db.execute(delete(ReportRun).where(ReportRun.created_at <= expiry_time))


schedule_task(delete_expired_runs, interval=timedelta(minutes=10))
