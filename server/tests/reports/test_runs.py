from dataclasses import replace
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select

from tests.support import factories
from tests.support.assertions import assert_fields
from tests.support.clients import ApiClient
from tests.support.operations import format_relative_time, send_shift
from tests.support.receipts import build_receipt
from tests.support.reports import create_run_path, run_report, start_run
from tillsight.core.database import open_transaction
from tillsight.reports import parameters, queries, results, runs, tasks
from tillsight.reports.catalog import REPORTS_BY_ID
from tillsight.reports.models import ReportRun


@pytest.fixture
def enqueue_mock(monkeypatch):
    """Replace the broker, so that no worker receives a run."""
    mock = Mock()
    monkeypatch.setattr(tasks.execute_run, "apply_async", mock)
    return mock


@pytest.fixture
def replace_refunds_query(monkeypatch):
    report = REPORTS_BY_ID["refunds"]
    return lambda query: monkeypatch.setitem(REPORTS_BY_ID, "refunds", replace(report, query=query))


@pytest.mark.parametrize(("seconds", "expected_status"), [(5, "queued"), (21, "failed")])
def test_run_that_never_starts_fails_after_the_queue_timeout(
    owner, enqueue_mock, advance_time, seconds, expected_status
):
    path = create_run_path(owner, "refunds")

    advance_time(seconds=seconds)

    assert_fields(owner.get_json(path, waitSeconds=0), status=expected_status, result=None)


def test_failed_run_stays_failed_when_a_worker_receives_it_late(owner, enqueue_mock, advance_time):
    path = create_run_path(owner, "refunds")
    advance_time(seconds=21)
    owner.get_json(path)

    tasks.execute_run(*enqueue_mock.call_args.args[0])

    assert owner.get_json(path)["status"] == "failed"


def test_run_fails_when_the_broker_is_unreachable(owner, enqueue_mock):
    enqueue_mock.side_effect = OperationalError

    assert owner.get_json(create_run_path(owner, "refunds"))["status"] == "failed"


def test_run_fails_when_its_query_raises(owner, replace_refunds_query):
    replace_refunds_query(Mock(side_effect=RuntimeError))

    assert owner.get_json(create_run_path(owner, "refunds"))["status"] == "failed"


def test_request_waits_for_a_run_that_completes_meanwhile(owner, enqueue_mock, monkeypatch):
    path = create_run_path(owner, "refunds")
    get_run = runs.get_run

    def get_run_then_execute(db, **arguments):
        run = get_run(db, **arguments)
        tasks.execute_run(str(run.id))
        return run

    monkeypatch.setattr(runs, "get_run", get_run_then_execute)

    assert owner.get_json(path)["status"] == "completed"


def test_report_does_not_see_a_receipt_stored_while_it_runs(owner, till, replace_refunds_query):
    query_refunds = REPORTS_BY_ID["refunds"].query

    def store_refund_then_query(context):
        till.store_receipts(build_receipt("-1.00"))
        return query_refunds(context)

    replace_refunds_query(store_refund_then_query)

    assert run_report(owner, "refunds")["rows"] == []


@pytest.mark.parametrize(
    ("report_id", "expected_total"), [("refunds", "6.00"), ("sales-by-day", "-6.00")]
)
def test_totals_of_a_cut_result_cover_all_rows(owner, till, monkeypatch, report_id, expected_total):
    for module in (parameters, queries, results):
        monkeypatch.setattr(module, "ROW_LIMIT", 2)
    till.store_receipts(
        *(build_receipt(f"-{day}.00", at=f"2026-06-0{day}T12:00Z") for day in (1, 2, 3))
    )

    result = run_report(owner, report_id)

    assert (len(result["rows"]), result["totals"][1]) == (2, expected_total)
    assert_fields(result, isCut=True, rowLimit=2, rowCount=3)


@pytest.mark.parametrize(("minutes", "expected_status_code"), [(59, 200), (61, 404)])
def test_result_expires_after_an_hour(
    client, business, advance_time, minutes, expected_status_code
):
    user = factories.create_user()
    factories.grant_access(user, business)
    path = create_run_path(
        ApiClient(client, factories.create_session(user, business).token), "refunds"
    )
    advance_time(minutes=minutes)

    response = ApiClient(client, factories.create_session(user, business).token).get(path)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(("minutes", "expected_report_ids"), [(59, ["refunds"]), (61, [])])
def test_expired_run_is_deleted(owner, advance_time, minutes, expected_report_ids):
    start_run(owner, "refunds")
    advance_time(minutes=minutes)

    tasks.delete_expired_runs()

    with open_transaction() as db:
        assert db.scalars(select(ReportRun.report_id)).all() == expected_report_ids


def test_run_beyond_the_queue_limit_returns_429(owner, enqueue_mock, monkeypatch):
    monkeypatch.setattr(runs, "MAX_QUEUED_RUNS_PER_USER", 1)
    start_run(owner, "refunds")

    assert start_run(owner, "refunds").status_code == 429


@pytest.mark.parametrize(
    ("report_id", "options", "expected_detail"),
    [
        ("refunds", {"start": "2026-07-01"}, "from 2026-07-01 is after to 2026-06-30"),
        ("refunds", {"limit": "5"}, "unknown parameters: limit"),
        ("low-stock", {"coverDays": 2}, "parameters.coverDays must be one of 3, 7, 14, 30"),
        ("product-trend", {}, "parameters.productId is required"),
        ("product-trend", {"productId": "OIL"}, "parameters.productId is not a UUID"),
    ],
)
def test_invalid_run_returns_422_with_the_cause(owner, report_id, options, expected_detail):
    response = start_run(owner, report_id, **options)

    assert (response.status_code, response.json()["detail"]) == (422, expected_detail)


def test_unknown_report_returns_404(owner):
    assert start_run(owner, "unknown").status_code == 404


def test_result_names_a_silent_till(owner, till, advance_time):
    send_shift(till, openedAt=format_relative_time())
    advance_time(minutes=12)

    assert run_report(owner, "sales-by-day", start=None, end=None)["notes"] == [
        "These figures may be incomplete: no recent contact with Till 1 (Main)."
    ]
