"""The staff members and branches that a sender can address."""

from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Branch, StaffMember
from tillsight.businesses.schemas import BranchItem
from tillsight.businesses.service import list_branches
from tillsight.core.errors import ForbiddenError, NotFoundError
from tillsight.events.models import AuditEvent
from tillsight.live.models import Shift
from tillsight.messages.models import MessageTargetType
from tillsight.messages.schemas import MessageRequest, StaffItem
from tillsight.sales.models import Receipt


def list_staff(db: Session, *, scope: BranchScope, staff_id: UUID | None = None) -> list[StaffItem]:
    """List the staff members who have a shift, a receipt or an event in a branch of `scope`."""
    activity_filters = (
        select(model.staff_id)
        .where(model.staff_id == StaffMember.id, model.branch_id == Branch.id)
        .exists()
        for model in (Shift, Receipt, AuditEvent)
    )
    statement = (
        select(StaffMember, Branch)
        .join(Branch, Branch.business_id == StaffMember.business_id)
        .where(scope.build_filter(Branch.business_id, Branch.id), or_(*activity_filters))
        .order_by(StaffMember.name, Branch.name)
    )
    if staff_id:
        statement = statement.where(StaffMember.id == staff_id)
    items: dict[UUID, StaffItem] = {}
    for staff, branch in db.execute(statement):
        item = items.setdefault(staff.id, StaffItem(id=staff.id, name=staff.name, branches=[]))
        item.branches.append(BranchItem(id=branch.id, name=branch.name))
    return list(items.values())


def resolve_branch_ids(db: Session, *, scope: BranchScope, request: MessageRequest) -> list[UUID]:
    """Return the branches of `scope` whose tills receive the message."""
    target_id = request.target_id
    if request.target_type is not MessageTargetType.USER:
        target_scope = scope.narrow_to_branch(db, target_id)
        return [branch.id for branch in list_branches(db, scope=target_scope)]
    if not db.scalar(select(StaffMember.id).filter_by(id=target_id, business_id=scope.business.id)):
        raise NotFoundError(f"staff member not found (id={target_id})")
    recipients = list_staff(db, scope=scope, staff_id=target_id)
    if not recipients:
        raise ForbiddenError(f"staff member {target_id} works in none of the permitted branches")
    return [branch.id for branch in recipients[0].branches]
