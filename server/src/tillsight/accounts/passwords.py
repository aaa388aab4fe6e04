"""Password confirmation, change and reset."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillsight.accounts.devices import revoke_all_sessions
from tillsight.accounts.models import PasswordReset
from tillsight.auth.models import User
from tillsight.auth.passwords import hash_password, verify_password
from tillsight.auth.users import find_user
from tillsight.core.clock import get_current_time
from tillsight.core.errors import InvalidInputError
from tillsight.mail.outbox import queue_mail
from tillsight.mail.rendering import MailContent

RESET_CODE_LENGTH = 8
RESET_CODE_LIFETIME_MINUTES = 15


def confirm_password(user: User, *, password: str) -> None:
    """Raise 422, not 401, for a wrong password: the caller's token is still valid."""
    if not verify_password(password, password_hash=user.password_hash):
        raise InvalidInputError("password is incorrect", code="wrong_password")


def replace_password(
    db: Session, *, user: User, new_password: str, keep_session_id: UUID | None = None
) -> None:
    user.password_hash = hash_password(new_password)
    db.execute(delete(PasswordReset).filter_by(user_id=user.id))
    revoke_all_sessions(db, user_id=user.id, except_id=keep_session_id)


def send_reset_code(db: Session, *, email: str) -> None:
    """Replace the user's reset code and mail it. Do nothing for an unknown `email`."""
    user = find_user(db, email=email)
    if user is None:
        return
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    values = {
        "code_hash": hash_password(code),
        "expires_at": get_current_time() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
    }
    db.execute(
        insert(PasswordReset)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[PasswordReset.user_id], set_=values)
    )
    content = MailContent(
        subject="Your Tillsight password reset code",
        introduction=(
            "Enter this code in the app to choose a new password. "
            f"It works once, within {RESET_CODE_LIFETIME_MINUTES} minutes."
        ),
        highlight=code,
        footnote="If you did not ask for it, ignore this e-mail. Your password stays the same.",
    )
    queue_mail(db, user=user, content=content)


def reset_password(db: Session, *, email: str, code: str, new_password: str) -> None:
    reset = db.scalar(
        select(PasswordReset)
        .join(User)
        .where(User.email == email, PasswordReset.expires_at > get_current_time())
        .with_for_update(of=PasswordReset)
    )
    is_valid = verify_password(code, password_hash=reset.code_hash if reset else None)
    if reset is None or not is_valid:
        raise InvalidInputError("code is incorrect, expired or already used", code="invalid_code")
    replace_password(db, user=db.get_one(User, reset.user_id), new_password=new_password)
