from fastapi import APIRouter

from tillsight.auth.dependencies import CurrentMember
from tillsight.businesses import service
from tillsight.businesses.schemas import BranchItem, BranchPage
from tillsight.core.dependencies import Database

router = APIRouter(tags=["branches"])


@router.get("/branches")
def list_branches(db: Database, member: CurrentMember) -> BranchPage:
    """List the branches for which the user holds at least one permission."""
    branches = service.list_branches(db, scope=member.get_visible_scope())
    items = [BranchItem(id=branch.id, name=branch.name) for branch in branches]
    return BranchPage(items=items, next_cursor=None)
