"""Creation of the demo businesses with their branches, tills, products and customers."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.customers import CUSTOMERS, WHOLESALE_CUSTOMER
from dev.seed.profiles import BranchProfile, BusinessProfile
from tillsight.businesses import service
from tillsight.businesses.models import Branch, Business, Customer, Till
from tillsight.businesses.references import get_or_create_ids, resolve_references
from tillsight.products.models import Product


@dataclass(frozen=True)
class DemoBranch:
    business: Business
    branch: Branch
    tills: list[Till]
    profile: BranchProfile


@dataclass(frozen=True)
class DemoBusiness:
    business: Business
    branches: list[DemoBranch]


def seed_business(db: Session, profile: BusinessProfile) -> DemoBusiness:
    """Return the stored records of `profile`, creating the missing ones."""
    business = db.scalar(
        select(Business).filter_by(name=profile.business_input.name).order_by(Business.created_at)
    ) or service.create_business(db, business_input=profile.business_input)
    owner = {"business_id": business.id}
    resolve_references(db, model=Customer, owner=owner, references=[WHOLESALE_CUSTOMER, *CUSTOMERS])
    product_fields = ("name", "category", "price", "cost", "tax_rate")
    values_by_sku = {
        item.sku: {field: getattr(item, field) for field in product_fields}
        for branch_profile in profile.branches
        for item in branch_profile.menu
    }
    get_or_create_ids(db, key_column=Product.sku, owner=owner, values_by_key=values_by_sku)
    branches = [_seed_branch(db, business, branch_profile) for branch_profile in profile.branches]
    return DemoBusiness(business, branches)


def _seed_branch(db: Session, business: Business, profile: BranchProfile) -> DemoBranch:
    branch = db.scalar(
        select(Branch).filter_by(business_id=business.id, name=profile.name)
    ) or service.create_branch(db, business=business, name=profile.name)
    tills = [
        service.get_or_create_till(db, branch=branch, name=name) for name in profile.till_names
    ]
    return DemoBranch(business, branch, tills, profile)
