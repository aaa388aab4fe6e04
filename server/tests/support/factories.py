"""Factories that commit businesses, users and credentials."""

from itertools import count

from tillsight.auth import memberships, sessions, users
from tillsight.auth.permissions import PermissionCode, Role
from tillsight.auth.schemas import UserInput
from tillsight.businesses import service as businesses
from tillsight.businesses.schemas import BusinessInput
from tillsight.core.database import open_transaction
from tillsight.integration import keys

PASSWORD = "correct-password"

user_numbers = count(1)


def create_business(name="Harbour Group", currency="EUR", time_zone="UTC", day_start_hour=0):
    business_input = BusinessInput.model_construct(
        name=name, currency=currency, time_zone=time_zone, day_start_hour=day_start_hour
    )
    with open_transaction() as db:
        return businesses.create_business(db, business_input=business_input)


def create_branch(business, name="Main"):
    with open_transaction() as db:
        return businesses.create_branch(db, business=business, name=name)


def create_till_key(branch, name="Till 1"):
    with open_transaction() as db:
        till = businesses.get_or_create_till(db, branch=branch, name=name)
        return keys.create_key(db, business_id=branch.business_id, till_id=till.id, name=name)


def create_back_office_key(business):
    with open_transaction() as db:
        return keys.create_key(db, business_id=business.id, name="Back office")


def create_user(email=None, name="Account Owner"):
    email = email or f"user{next(user_numbers)}@example.com"
    with open_transaction() as db:
        return users.create_user(
            db, user_input=UserInput(email=email, name=name, password=PASSWORD)
        )


def grant_access(user, business, role="owner", branches=(), codes=(), keep_existing=False):
    with open_transaction() as db:
        memberships.grant_access(
            db,
            user=user,
            business=business,
            role=Role(role),
            branch_ids=[branch.id for branch in branches],
            codes=[PermissionCode(code) for code in codes],
            keep_existing=keep_existing,
        )


def create_session(user, business):
    with open_transaction() as db:
        return sessions.create_session(db, user_id=user.id, business_id=business.id)


def create_access_token(business, **access):
    """Return the token of a new user with `access` (see `grant_access`)."""
    user = create_user()
    grant_access(user, business, **access)
    return create_session(user, business).token
