"""Drives the demo through the integration API: `python -m dev.simulator API_URL`.

It only reads the database, for the demo's ids and the receipts behind each event and shift.
"""

import logging
import sys
import time
from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime, timedelta

import httpx2

from dev.seed.businesses import DemoBranch, DemoBusiness, seed_business
from dev.seed.events import generate_events
from dev.seed.floor import generate_versions, list_slots
from dev.seed.keys import load_keys
from dev.seed.profiles import BUSINESS_PROFILES
from dev.seed.receipts import generate_day_receipts
from dev.seed.reservations import generate_reservations
from dev.seed.sales import select_till_receipts
from dev.seed.shifts import generate_shifts
from tillsight.businesses.models import Till
from tillsight.businesses.periods import DateRange
from tillsight.core.clock import get_current_time
from tillsight.core.database import open_transaction
from tillsight.integration.batches import MAX_BATCH_SIZE, BatchRecord, BatchResponse, RecordStatus
from tillsight.messages.schemas import TillMessagePage
from tillsight.sales.schemas import ReceiptInput

logger = logging.getLogger("simulator")

POLL_INTERVAL_SECONDS = 3
# Covers the time between the seed and the first iteration. Resent records are unchanged.
INITIAL_LOOKBACK = timedelta(minutes=5)
# Keeps a new message visibly pending.
ACKNOWLEDGEMENT_DELAY = timedelta(seconds=2)


class IntegrationClient:
    def __init__(self, http_client: httpx2.Client, key: str) -> None:
        self.http_client = http_client
        self.headers = {"Authorization": f"Bearer {key}"}

    def send_request(self, method: str, path: str, body: object = None) -> bytes:
        response = self.http_client.request(
            method, f"/integration/{path}", json=body, headers=self.headers
        )
        return response.raise_for_status().content

    def send_records(self, name: str, records: Sequence[BatchRecord]) -> None:
        items = [record.model_dump(mode="json", by_alias=True) for record in records]
        for offset in range(0, len(items), MAX_BATCH_SIZE):
            content = self.send_request(
                "POST", name, {name: items[offset : offset + MAX_BATCH_SIZE]}
            )
            for result in BatchResponse.model_validate_json(content).results:
                if result.status is RecordStatus.REJECTED:
                    logger.warning("/integration/%s rejected a record: %s", name, result.detail)

    def acknowledge_messages(self) -> None:
        for message in TillMessagePage.model_validate_json(
            self.send_request("GET", "messages")
        ).items:
            if get_current_time() - message.created_at >= ACKNOWLEDGEMENT_DELAY:
                self.send_request("POST", f"messages/{message.id}/acknowledge")


def list_due_receipts(
    demo: DemoBranch, till: Till, start: datetime, end: datetime
) -> list[ReceiptInput]:
    """Return the continuation of the sales history, and the floor's new receipt versions."""
    calendar = demo.business.calendar
    days = DateRange(calendar.get_business_date(start), calendar.get_business_date(end))
    receipts_by_day = [
        generate_day_receipts(demo.profile, business=demo.business, day=day)
        for day in days.list_dates()
    ]
    return select_till_receipts(demo, till, receipts_by_day, start, end) + [
        version.receipt
        for slot in list_slots(demo, till)
        for cycle in {slot.get_cycle(start), slot.get_cycle(end)}
        for version in generate_versions(slot, cycle)
        if start < version.sent_at <= end
    ]


def simulate_business(
    http_client: httpx2.Client, demo: DemoBusiness, start: datetime, end: datetime
) -> None:
    """Send what happens after `start` and until `end`."""
    keys = load_keys(demo.business.name)
    back_office = IntegrationClient(http_client, keys.back_office)
    is_new_hour = start < end.replace(minute=0, second=0, microsecond=0)
    with open_transaction() as db:
        for branch in demo.branches:
            if is_new_hour:
                back_office.send_records("reservations", generate_reservations(branch, since=start))
            for till in branch.tills:
                client = IntegrationClient(http_client, keys.tills[branch.profile.name][till.name])
                if receipts := list_due_receipts(branch, till, start, end):
                    client.send_records("receipts", receipts)
                    client.send_records("events", generate_events(db, till, since=start))
                if is_new_hour:
                    client.send_records("shifts", generate_shifts(db, branch, till, since=start))
                client.acknowledge_messages()


def run_simulator(api_url: str) -> None:
    with open_transaction() as db:
        demos = [seed_business(db, profile) for profile in BUSINESS_PROFILES]
    start = get_current_time() - INITIAL_LOOKBACK
    with httpx2.Client(base_url=api_url, timeout=30, trust_env=False) as http_client:
        while True:
            time.sleep(POLL_INTERVAL_SECONDS)
            end = get_current_time()
            try:
                for demo in demos:
                    simulate_business(http_client, demo, start, end)
            except httpx2.TransportError:
                logger.info("the API is starting or reloading; retrying")
            except httpx2.HTTPStatusError as error:
                logger.warning("%s answered %s", error.request.url, error.response.text)
            else:
                start = end


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        run_simulator(sys.argv[1])
