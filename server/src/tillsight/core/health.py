from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tillsight.core.dependencies import Database
from tillsight.core.schemas import Schema

public_router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@public_router.get("/health")
def get_health(db: Database) -> Health:
    """Return 200 when the database is reachable, else 503."""
    db.execute(select(1))
    return Health(status="ok")
