from sqlalchemy.orm import Session

from tillsight.auth.models import User
from tillsight.core.jobs import enqueue_after_commit
from tillsight.mail.models import OutgoingMail
from tillsight.mail.rendering import MailContent, render_mail
from tillsight.mail.tasks import send_due_mail


def queue_mail(db: Session, *, user: User, content: MailContent) -> None:
    """Store the mail in the caller's transaction, so that a Redis outage only delays it."""
    db.add(
        OutgoingMail(
            user_id=user.id,
            recipient=user.email,
            # A line break in a name must not start another header.
            subject=" ".join(content.subject.split()),
            text_body=render_mail("mail.txt", content),
            html_body=render_mail("mail.html", content),
        )
    )
    enqueue_after_commit(db, send_due_mail)
