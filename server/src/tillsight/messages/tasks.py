from datetime import timedelta

from tillsight.core.database import open_transaction
from tillsight.core.jobs import schedule_task
from tillsight.messages.delivery import fail_expired_messages


def expire_messages() -> None:
    """Mark the messages that no till acknowledged within the delivery timeout as failed."""
    with open_transaction() as db:
        fail_expired_messages(db)


schedule_task(expire_messages, interval=timedelta(minutes=1))
