"""The authenticated user and their grants, read from the database on every request."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from tillsight.auth.models import PermissionGrant, User, UserSession
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope, build_grant_scope
from tillsight.auth.tokens import AccessClaims
from tillsight.businesses.models import Business
from tillsight.core.errors import ForbiddenError, UnauthorizedError


@dataclass(frozen=True)
class Member:
    """A user acting in one business."""

    user: User
    business: Business
    scopes: dict[PermissionCode, BranchScope]

    def require_scope(self, *codes: PermissionCode) -> BranchScope:
        """Return the branches for which all `codes` are granted, or raise 403 if there are none."""
        scope = BranchScope(self.business)
        for code in codes:
            if code not in self.scopes:
                raise ForbiddenError(f"permission {code} is required")
            scope = scope.intersect_with(self.scopes[code])
        if scope.branch_ids == frozenset():
            raise ForbiddenError(f"permissions {', '.join(codes)} have no branch in common")
        return scope

    def get_visible_scope(self) -> BranchScope:
        """Return the branches for which at least one permission is granted."""
        branch_ids: set[UUID] = set()
        for scope in self.scopes.values():
            if scope.branch_ids is None:
                return scope
            branch_ids |= scope.branch_ids
        return BranchScope(self.business, frozenset(branch_ids))


@dataclass(frozen=True)
class Caller:
    user: User
    session_id: UUID
    member: Member | None
    """None until the session has selected a business."""


def load_caller(db: Session, *, claims: AccessClaims) -> Caller:
    """Load the user, business and grants in one query. Raise 401 after a revocation."""
    grant_filter = and_(
        PermissionGrant.user_id == User.id, PermissionGrant.business_id == claims.business_id
    )
    rows = db.execute(
        select(User, Business, PermissionGrant.code, PermissionGrant.branch_ids)
        .select_from(UserSession)
        .join(User)
        .outerjoin(PermissionGrant, grant_filter)
        .outerjoin(Business, Business.id == PermissionGrant.business_id)
        .where(UserSession.id == claims.session_id, UserSession.revoked_at.is_(None))
    ).all()
    if not rows:
        raise UnauthorizedError("session is revoked")
    user, business = rows[0].User, rows[0].Business
    if claims.business_id is None:
        return Caller(user, claims.session_id, member=None)
    if business is None:
        raise UnauthorizedError(f"access is revoked (businessId={claims.business_id})")
    scopes = {code: build_grant_scope(business, branch_ids) for _, _, code, branch_ids in rows}
    return Caller(user, claims.session_id, Member(user, business, scopes))
