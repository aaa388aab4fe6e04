from fastapi import APIRouter, Request

from tillsight.auth import memberships
from tillsight.auth.dependencies import CurrentCaller
from tillsight.auth.schemas import Account
from tillsight.core.dependencies import Database

public_router = APIRouter(tags=["auth"])
router = APIRouter()


@router.get("/account", tags=["account"])
def get_account(db: Database, request: Request, caller: CurrentCaller) -> Account:
    """Return the user and their businesses."""
    return memberships.get_account(db, user=caller.user, server_ref=request.url.netloc)
