import logging
from collections.abc import Callable
from datetime import timedelta

from sqlalchemy import select

from tillsight.core.clock import get_current_time
from tillsight.core.database import open_transaction
from tillsight.core.jobs import celery_app, schedule_task
from tillsight.mail.models import OutgoingMail
from tillsight.mail.smtp import send_over_smtp

logger = logging.getLogger(__name__)

MailTransport = Callable[[OutgoingMail], None]

FIRST_RETRY_DELAY = timedelta(minutes=1)
# The delay doubles after each attempt, so the last one is about 34 hours after the first.
MAX_ATTEMPT_COUNT = 12


def send_due_mail() -> None:
    """Send the outbox. The Celery setting `mail_transport` overrides the SMTP transport."""
    transport: MailTransport = celery_app.conf.get("mail_transport") or send_over_smtp
    while _send_next_mail(transport):
        pass


def _send_next_mail(transport: MailTransport) -> bool:
    """Return False when no mail is due, or after a failure, which the next mail would repeat."""
    now = get_current_time()
    with open_transaction() as db:
        mail = db.scalar(
            select(OutgoingMail)
            .where(OutgoingMail.next_attempt_at <= now)
            .order_by(OutgoingMail.attempt_count, OutgoingMail.id)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail is None:
            return False
        try:
            transport(mail)
        except Exception as error:
            mail.next_attempt_at = now + FIRST_RETRY_DELAY * 2**mail.attempt_count
            mail.attempt_count += 1
            logger.error("mail %s failed on attempt %s: %s", mail.id, mail.attempt_count, error)
            if mail.attempt_count == MAX_ATTEMPT_COUNT:
                db.delete(mail)
            return False
        db.delete(mail)
        return True


schedule_task(send_due_mail, interval=timedelta(seconds=30))
