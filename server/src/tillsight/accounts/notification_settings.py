from dataclasses import dataclass

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillsight.accounts.models import NotificationPreference
from tillsight.accounts.schemas import NotificationSettings
from tillsight.auth.callers import Member
from tillsight.auth.models import PermissionGrant, User
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope, build_grant_scope
from tillsight.businesses.models import Business
from tillsight.events.models import AuditEventType

DEFAULT_SETTINGS = NotificationSettings(
    event_types=list(AuditEventType), daily_summary=False, cancellation_alert_amount=None
)


@dataclass(frozen=True)
class Subscriber:
    user: User
    preference: NotificationPreference
    scope: BranchScope


def get_notification_settings(db: Session, *, member: Member) -> NotificationSettings:
    key = {"business_id": member.business.id, "user_id": member.user.id}
    preference = db.get(NotificationPreference, key)
    return NotificationSettings.model_validate(preference or DEFAULT_SETTINGS, from_attributes=True)


def update_notification_settings(
    db: Session, *, member: Member, settings: NotificationSettings
) -> None:
    key = {"business_id": member.business.id, "user_id": member.user.id}
    values = settings.model_dump()
    db.execute(
        insert(NotificationPreference)
        .values(**key, **values)
        .on_conflict_do_update(index_elements=list(key), set_=values)
    )


def list_subscribers(
    db: Session, *, code: PermissionCode, condition: ColumnElement[bool]
) -> list[Subscriber]:
    """List the users whose preference meets `condition`, with their current scope for `code`."""
    is_matching_grant = and_(
        PermissionGrant.business_id == NotificationPreference.business_id,
        PermissionGrant.user_id == NotificationPreference.user_id,
        PermissionGrant.code == code,
    )
    rows = db.execute(
        select(NotificationPreference, PermissionGrant.branch_ids, User, Business)
        .select_from(NotificationPreference)
        .join(PermissionGrant, is_matching_grant)
        .join(User, User.id == PermissionGrant.user_id)
        .join(Business, Business.id == PermissionGrant.business_id)
        .where(condition)
    )
    return [
        Subscriber(user, preference, build_grant_scope(business, branch_ids))
        for preference, branch_ids, user, business in rows
    ]
