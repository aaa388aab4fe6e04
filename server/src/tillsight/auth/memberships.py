"""A user's businesses, roles and permission grants."""

from collections.abc import Sequence
from uuid import UUID

from babel.numbers import get_currency_precision
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tillsight.auth.models import Membership, PermissionGrant, User, UserSession
from tillsight.auth.permissions import ROLE_PRESETS, PermissionCode, Role
from tillsight.auth.schemas import Account, BusinessItem, UserProfile
from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business
from tillsight.core.errors import NotFoundError
from tillsight.realtime.connections import disconnect_after_commit


def find_membership(db: Session, *, user_id: UUID, business_id: UUID) -> Membership | None:
    return db.get(Membership, {"user_id": user_id, "business_id": business_id})


def grant_access(
    db: Session,
    *,
    user: User,
    business: Business,
    role: Role,
    branch_ids: Sequence[UUID] = (),
    codes: Sequence[PermissionCode] = (),
    keep_existing: bool = False,
) -> None:
    """Grant `codes` (default: the role's preset) for `branch_ids` (default: all branches)."""
    for branch_id in branch_ids:
        BranchScope(business).narrow_to_branch(db, branch_id)
    identity = {"user_id": user.id, "business_id": business.id}
    db.merge(Membership(**identity, role=role))
    db.flush()
    if not keep_existing:
        db.execute(delete(PermissionGrant).filter_by(**identity))
    for code in codes or ROLE_PRESETS[role]:
        db.merge(PermissionGrant(**identity, code=code, branch_ids=sorted(set(branch_ids)) or None))
    db.flush()
    _disconnect_user(db, user)


def revoke_access(db: Session, *, user: User, business: Business) -> None:
    membership = find_membership(db, user_id=user.id, business_id=business.id)
    if membership is None:
        raise NotFoundError(f"user {user.email} is not a member of business {business.id}")
    db.delete(membership)
    _disconnect_user(db, user)


def list_members(db: Session, *, business_id: UUID | None) -> list[tuple[User, Membership | None]]:
    """List one entry per membership, and users without any when `business_id` is None."""
    statement = select(User, Membership).outerjoin(Membership).order_by(User.email)
    if business_id:
        statement = statement.where(Membership.business_id == business_id)
    return [(user, membership) for user, membership in db.execute(statement)]


def get_account(db: Session, *, user: User, server_ref: str) -> Account:
    statement = (
        select(Business, Membership.role)
        .join(Membership)
        .where(Membership.user_id == user.id)
        .order_by(Business.name)
    )
    businesses = [
        BusinessItem(
            id=business.id,
            name=business.name,
            server_ref=server_ref,
            role=role,
            currency=business.currency,
            currency_decimals=get_currency_precision(business.currency),
            time_zone=business.time_zone,
            day_start_hour=business.day_start_hour,
        )
        for business, role in db.execute(statement)
    ]
    profile = UserProfile(id=user.id, name=user.name, email=user.email)
    return Account(user=profile, businesses=businesses)


def _disconnect_user(db: Session, user: User) -> None:
    """Close the sockets of `user`: their rooms reflect the grants at the time of connection."""
    session_ids = db.scalars(select(UserSession.id).filter_by(user_id=user.id, revoked_at=None))
    disconnect_after_commit(db, session_ids=session_ids.all())
