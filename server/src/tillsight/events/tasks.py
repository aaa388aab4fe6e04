from datetime import timedelta

from sqlalchemy import delete

from tillsight.core.database import open_transaction
from tillsight.core.jobs import schedule_task
from tillsight.events.models import AuditEvent, EventRead
from tillsight.events.service import get_window_start


def delete_expired_read_state() -> None:
    """Delete the read state of the events that are no longer listed. The events remain."""
    with open_transaction() as db:
        db.execute(
            delete(EventRead).where(
                EventRead.event_id == AuditEvent.id, AuditEvent.at < get_window_start()
            )
        )


schedule_task(delete_expired_read_state, interval=timedelta(hours=1))
