"""The set of branches that a query may read."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, select
from sqlalchemy.orm import Session

from tillsight.businesses.models import Branch, Business
from tillsight.core.errors import ForbiddenError, NotFoundError


@dataclass(frozen=True)
class BranchScope:
    business: Business
    branch_ids: frozenset[UUID] | None = None
    """None means all branches, including future ones, and records without a branch."""

    def includes_branch(self, branch_id: UUID | None) -> bool:
        return self.branch_ids is None or branch_id in self.branch_ids

    def require_branch(self, branch_id: UUID | None) -> None:
        """Raise 403 unless `branch_id` is in scope. None requires an all-branches grant."""
        if not self.includes_branch(branch_id):
            target = f"branchId={branch_id}" if branch_id else "all branches"
            raise ForbiddenError(f"the permission is not granted for {target}")

    def narrow_to_branch(self, db: Session, branch_id: UUID | None) -> "BranchScope":
        """Apply an optional branch filter: 404 for another business's id, 403 if forbidden."""
        if branch_id is None:
            return self
        if not db.scalar(select(Branch.id).filter_by(id=branch_id, business_id=self.business.id)):
            raise NotFoundError(f"branch not found (id={branch_id})")
        self.require_branch(branch_id)
        return BranchScope(self.business, frozenset([branch_id]))

    def intersect_with(self, other: "BranchScope") -> "BranchScope":
        if self.branch_ids is None:
            return other
        return BranchScope(self.business, frozenset(filter(other.includes_branch, self.branch_ids)))

    def build_filter(
        self,
        business_column: SQLColumnExpression[UUID],
        branch_column: SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None],
    ) -> ColumnElement[bool]:
        """Return the WHERE condition that limits a table to this scope."""
        business_filter = business_column == self.business.id
        if self.branch_ids is None:
            return business_filter
        return and_(business_filter, branch_column.in_(self.branch_ids))


def build_grant_scope(business: Business, branch_ids: list[UUID] | None) -> BranchScope:
    return BranchScope(business, None if branch_ids is None else frozenset(branch_ids))
