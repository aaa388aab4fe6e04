from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Path, Request

from tillsight.accounts import deletion, devices, notification_settings, passwords
from tillsight.accounts.schemas import (
    DeletionStatus,
    NotificationSettings,
    PasswordChangeRequest,
    PasswordConfirmation,
    PasswordResetConfirmation,
    PasswordResetRequest,
    SessionItem,
    SessionPage,
)
from tillsight.auth import memberships
from tillsight.auth.callers import Caller
from tillsight.auth.dependencies import CurrentCaller, CurrentMember, get_client_address
from tillsight.auth.schemas import Account
from tillsight.auth.throttling import AttemptLimit, limit_failed_attempts, record_attempt
from tillsight.core.database import open_transaction
from tillsight.core.dependencies import Database

public_router = APIRouter(prefix="/auth/password-reset", tags=["auth"])
router = APIRouter(prefix="/account")


@public_router.post("", status_code=204)
def request_password_reset(
    db: Database, request: Request, background_tasks: BackgroundTasks, body: PasswordResetRequest
) -> None:
    """Mail a reset code. Neither the response nor its timing reveals whether the user exists."""
    record_attempt(db, limits=_build_reset_limits("reset-request", request, body))
    background_tasks.add_task(_send_reset_code, body.email)


@public_router.post("/confirm", status_code=204)
def confirm_password_reset(db: Database, request: Request, body: PasswordResetConfirmation) -> None:
    """Set a new password with a mailed code, and revoke all of the user's sessions."""
    with limit_failed_attempts(db, limits=_build_reset_limits("reset-confirm", request, body)):
        passwords.reset_password(
            db, email=body.email, code=body.code, new_password=body.new_password
        )


@router.get("", tags=["account"])
def get_account(db: Database, request: Request, caller: CurrentCaller) -> Account:
    """Return the user and their businesses."""
    return memberships.get_account(db, user=caller.user, server_ref=request.url.netloc)


@router.get("/notification-settings", tags=["notification-settings"])
def get_notification_settings(db: Database, member: CurrentMember) -> NotificationSettings:
    """Return the user's notification settings for the current business."""
    return notification_settings.get_notification_settings(db, member=member)


@router.put("/notification-settings", tags=["notification-settings"])
def update_notification_settings(
    db: Database, member: CurrentMember, body: NotificationSettings
) -> NotificationSettings:
    """Replace the user's notification settings for the current business."""
    notification_settings.update_notification_settings(db, member=member, settings=body)
    return body


@router.get("/sessions", tags=["sessions"])
def list_sessions(db: Database, caller: CurrentCaller) -> SessionPage:
    """List the user's signed-in devices, most recently active first."""
    items = [
        SessionItem(
            id=session.id,
            device_name=session.device_name,
            created_at=session.created_at,
            last_active_at=session.refreshed_at,
            is_current=session.id == caller.session_id,
        )
        for session in devices.list_active_sessions(db, user_id=caller.user.id)
    ]
    return SessionPage(items=items, next_cursor=None)


@router.delete("/sessions/{id}", tags=["sessions"], status_code=204)
def revoke_session(
    db: Database, caller: CurrentCaller, session_id: Annotated[UUID, Path(alias="id")]
) -> None:
    """Sign out one of the user's devices, with immediate effect."""
    devices.revoke_own_session(db, user_id=caller.user.id, session_id=session_id)


@router.post("/password", tags=["sessions"], status_code=204)
def change_password(db: Database, caller: CurrentCaller, body: PasswordChangeRequest) -> None:
    """Change the password and revoke the user's other sessions."""
    _confirm_password(db, caller, body.current_password)
    passwords.replace_password(
        db, user=caller.user, new_password=body.new_password, keep_session_id=caller.session_id
    )


@router.get("/deletion-request", tags=["deletion"])
def get_deletion_status(db: Database, caller: CurrentCaller) -> DeletionStatus:
    """Return the time at which the user's personal data will be erased."""
    return DeletionStatus(erase_at=deletion.find_erasure_time(db, user_id=caller.user.id))


@router.post("/deletion-request", tags=["deletion"])
def request_deletion(
    db: Database, caller: CurrentCaller, body: PasswordConfirmation
) -> DeletionStatus:
    """Schedule the erasure of the user's personal data in 30 days."""
    _confirm_password(db, caller, body.password)
    deletion.request_deletion(db, user=caller.user)
    return get_deletion_status(db, caller)


@router.delete("/deletion-request", tags=["deletion"], status_code=204)
def withdraw_deletion(db: Database, caller: CurrentCaller) -> None:
    """Withdraw the deletion request."""
    deletion.withdraw_deletion(db, user_id=caller.user.id)


def _build_reset_limits(
    action: str, request: Request, body: PasswordResetRequest
) -> list[AttemptLimit]:
    return [
        AttemptLimit(f"{action}-account:{body.email}", max_attempts=5),
        AttemptLimit(f"{action}-address:{get_client_address(request)}", max_attempts=50),
    ]


def _send_reset_code(email: str) -> None:
    with open_transaction() as db:
        passwords.send_reset_code(db, email=email)


def _confirm_password(db: Database, caller: Caller, password: str) -> None:
    limits = [AttemptLimit(f"confirm-password:{caller.user.id}", max_attempts=10)]
    with limit_failed_attempts(db, limits=limits):
        passwords.confirm_password(caller.user, password=password)
