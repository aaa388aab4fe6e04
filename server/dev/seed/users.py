import json

from sqlalchemy.orm import Session

from dev.environment import SERVER_DIRECTORY
from dev.seed.businesses import DemoBusiness
from tillsight.auth.memberships import grant_access
from tillsight.auth.permissions import Role
from tillsight.auth.schemas import UserInput
from tillsight.auth.users import create_user, find_user

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"


def seed_users(db: Session, demos: list[DemoBusiness]) -> None:
    """Create the missing demo logins. Only the owner has access beyond the first business."""
    accounts = json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8"))
    for role_name, account in accounts.items():
        if find_user(db, email=account["email"]):
            continue
        user = create_user(db, user_input=UserInput.model_validate(account))
        role = Role(role_name)
        for demo in demos if role is Role.OWNER else demos[:1]:
            branch_ids = [demo.branches[0].branch.id] if role is Role.SUPERVISOR else []
            grant_access(db, user=user, business=demo.business, role=role, branch_ids=branch_ids)
