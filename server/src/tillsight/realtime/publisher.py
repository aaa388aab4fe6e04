"""Publication of realtime events on a background thread, so no request waits for Redis."""

import logging
import time
from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Session

from tillsight.core.database import acquire_advisory_lock, open_transaction, run_after_commit
from tillsight.core.schemas import Schema
from tillsight.realtime.connections import get_emitter

logger = logging.getLogger(__name__)

# Bounds the queue while Redis is unreachable. Clients poll during such an outage.
MAX_QUEUE_SECONDS = 30

executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="realtime-publisher")


class EventName(StrEnum):
    TABLE_UPDATE = "table:update"
    TAKEAWAY_UPDATE = "takeaway:update"
    TILL_UPDATE = "till:update"
    AUDIT_NEW = "audit:new"
    MESSAGE_STATUS = "message:status"
    SALES_UPDATE = "sales:update"


@dataclass(frozen=True)
class RealtimeEvent:
    name: EventName
    payload: Schema
    rooms: list[str]


EventLoader = Callable[[Session], Iterable[RealtimeEvent]]


def publish_after_commit(db: Session, *, business_id: UUID, load_events: EventLoader) -> None:
    """After `db` commits, call `load_events` in a new transaction and emit its events."""
    run_after_commit(
        db, lambda: executor.submit(_publish_events, business_id, load_events, time.monotonic())
    )


def _publish_events(business_id: UUID, load_events: EventLoader, queued_at: float) -> None:
    if time.monotonic() - queued_at > MAX_QUEUE_SECONDS:
        logger.warning("dropped realtime events queued for more than %s s", MAX_QUEUE_SECONDS)
        return
    try:
        with open_transaction() as db:
            # Load and emit under one lock, so no process emits older state after newer state.
            acquire_advisory_lock(db, name=f"realtime:{business_id}")
            for event in load_events(db):
                payload = event.payload.model_dump(mode="json", by_alias=True)
                get_emitter().emit(event.name.value, payload, to=event.rooms)
    except Exception:
        logger.exception("failed to publish realtime events (businessId=%s)", business_id)
