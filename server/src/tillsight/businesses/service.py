from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Branch, Business, Till
from tillsight.businesses.schemas import BusinessInput
from tillsight.core.errors import ConflictError, NotFoundError


def create_business(db: Session, *, business_input: BusinessInput) -> Business:
    business = Business(**business_input.model_dump())
    db.add(business)
    db.flush()
    return business


def get_business(db: Session, *, business_id: UUID) -> Business:
    business = db.get(Business, business_id)
    if business is None:
        raise NotFoundError(f"business not found (id={business_id})")
    return business


def list_businesses(db: Session) -> Sequence[Business]:
    return db.scalars(select(Business).order_by(Business.name)).all()


def create_branch(db: Session, *, business: Business, name: str) -> Branch:
    if db.scalar(select(Branch.id).filter_by(business_id=business.id, name=name)):
        raise ConflictError(f"branch {name!r} already exists (businessId={business.id})")
    branch = Branch(business_id=business.id, name=name)
    db.add(branch)
    db.flush()
    return branch


def get_branch(db: Session, *, branch_id: UUID) -> Branch:
    """Return a branch of any business. Routes use `BranchScope.narrow_to_branch` instead."""
    branch = db.get(Branch, branch_id)
    if branch is None:
        raise NotFoundError(f"branch not found (id={branch_id})")
    return branch


def list_branches(db: Session, *, scope: BranchScope) -> Sequence[Branch]:
    statement = select(Branch).where(scope.build_filter(Branch.business_id, Branch.id))
    return db.scalars(statement.order_by(Branch.name)).all()


def get_or_create_till(db: Session, *, branch: Branch, name: str) -> Till:
    identity = {"business_id": branch.business_id, "branch_id": branch.id, "name": name}
    till = db.scalar(select(Till).filter_by(**identity))
    if till is None:
        till = Till(**identity)
        db.add(till)
        db.flush()
    return till
