from datetime import timedelta

from tillsight.accounts.daily_summaries import queue_daily_summaries
from tillsight.accounts.deletion import erase_due_users
from tillsight.core.database import open_transaction
from tillsight.core.jobs import schedule_task


def send_daily_summaries() -> None:
    with open_transaction() as db:
        queue_daily_summaries(db)


def process_deletion_requests() -> None:
    with open_transaction() as db:
        erase_due_users(db)


schedule_task(send_daily_summaries, interval=timedelta(minutes=5))
schedule_task(process_deletion_requests, interval=timedelta(hours=1))
