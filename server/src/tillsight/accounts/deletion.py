"""Deletion requests and the erasure of a user's personal data."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillsight.accounts.devices import revoke_all_sessions
from tillsight.accounts.models import DeletionRequest, PasswordReset
from tillsight.auth.models import Membership, User, UserSession
from tillsight.auth.passwords import hash_password
from tillsight.auth.tokens import generate_secret
from tillsight.core.clock import get_current_time
from tillsight.events.models import EventRead
from tillsight.mail.models import OutgoingMail
from tillsight.mail.outbox import queue_mail
from tillsight.mail.rendering import MailContent
from tillsight.reports.models import ReportRun

GRACE_PERIOD = timedelta(days=30)
ERASED_USER_NAME = "Former user"
# Refresh tokens, grants and notification preferences cascade from these.
PERSONAL_MODELS = (
    DeletionRequest,
    EventRead,
    Membership,
    OutgoingMail,
    PasswordReset,
    ReportRun,
    UserSession,
)

CONFIRMATION_MAIL = MailContent(
    subject="We received your request to delete your data",
    introduction=(
        f"In {GRACE_PERIOD.days} days we will erase your name, e-mail address, password, devices "
        "and settings. The business keeps its receipts, invoices, approvals, price changes and "
        "staff messages, without your name."
    ),
    footnote="To withdraw the request, open Settings in the app and choose Request data deletion.",
)


def find_erasure_time(db: Session, *, user_id: UUID) -> datetime | None:
    return db.scalar(select(DeletionRequest.erase_at).filter_by(user_id=user_id))


def request_deletion(db: Session, *, user: User) -> None:
    """Schedule the erasure. A repeated request keeps the first date and sends no second mail."""
    is_new_request = db.scalar(
        insert(DeletionRequest)
        .values(user_id=user.id, erase_at=get_current_time() + GRACE_PERIOD)
        .on_conflict_do_nothing()
        .returning(DeletionRequest.user_id)
    )
    if is_new_request:
        queue_mail(db, user=user, content=CONFIRMATION_MAIL)


def withdraw_deletion(db: Session, *, user_id: UUID) -> None:
    db.execute(delete(DeletionRequest).filter_by(user_id=user_id))


def erase_due_users(db: Session) -> None:
    """Anonymize each row instead of deleting it, so the business's records keep their author."""
    statement = (
        select(User).join(DeletionRequest).where(DeletionRequest.erase_at <= get_current_time())
    )
    for user in db.scalars(statement.with_for_update()).all():
        revoke_all_sessions(db, user_id=user.id)
        for model in PERSONAL_MODELS:
            db.execute(delete(model).filter_by(user_id=user.id))
        user.name = ERASED_USER_NAME
        user.email = f"{user.id}@erased.invalid"
        user.password_hash = hash_password(generate_secret())
