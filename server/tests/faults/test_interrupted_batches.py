"""Each fault occurs when a batch has written its receipts but has not updated the rollups."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx2
import pytest
from sqlalchemy import func, select

from tests.support.clients import TillClient, run_cli
from tests.support.database import block_writes, count_rows, wait_for_blocked_backends
from tests.support.processes import run_api
from tests.support.receipts import SALE_DATE, build_receipt
from tillsight.core.database import open_transaction
from tillsight.rollups.models import HourlySales
from tillsight.rollups.service import rebuild_rollups
from tillsight.sales.models import Receipt

BATCH = [build_receipt("10.00"), build_receipt("20.00")]


@pytest.fixture(autouse=True)
def acknowledged_receipt(till):
    till.store_receipts(build_receipt("5.00"))


@pytest.fixture
def executor():
    with ThreadPoolExecutor() as executor:
        yield executor


@contextmanager
def suspend_batch(executor, till):
    """Yield the future of the batch's response, and the process id of its database backend."""
    with block_writes(HourlySales):
        response_future = executor.submit(till.post, "/integration/receipts", {"receipts": BATCH})
        yield response_future, wait_for_blocked_backends()[0]


def assert_each_receipt_counts_once(owner):
    assert count_rows(Receipt) == 3
    assert owner.get_json("/summary", date=SALE_DATE)["turnover"] == "35.00"
    assert run_cli("rebuild-rollups", "--check").exit_code == 0


def test_resent_batch_counts_once_after_the_api_is_killed(executor, owner, till):
    with (
        run_api() as (process, client),
        suspend_batch(executor, TillClient(client, till.token)) as (response_future, _),
    ):
        process.kill()
        error = response_future.exception()

    till.store_receipts(*BATCH)

    assert isinstance(error, httpx2.TransportError)
    assert_each_receipt_counts_once(owner)


def test_resent_batch_counts_once_after_its_connection_is_terminated(executor, owner, till):
    with suspend_batch(executor, till) as (response_future, process_id), open_transaction() as db:
        db.execute(select(func.pg_terminate_backend(process_id)))
        response = response_future.result()

    till.store_receipts(*BATCH)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert_each_receipt_counts_once(owner)


def test_batch_counts_once_after_a_concurrent_rebuild(executor, business, owner, till):
    def run_rebuild():
        with open_transaction() as db:
            rebuild_rollups(db, business_id=business.id)

    with suspend_batch(executor, till) as (response_future, _):
        rebuild_future = executor.submit(run_rebuild)
        wait_for_blocked_backends(count=2)
    rebuild_future.result()

    assert response_future.result().status_code == 200
    assert_each_receipt_counts_once(owner)
