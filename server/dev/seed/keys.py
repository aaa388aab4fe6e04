"""The demo's integration keys. They are fixed, so the simulator and tests can use them."""

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dev.environment import SERVER_DIRECTORY
from dev.seed.businesses import DemoBusiness
from tillsight.auth.tokens import hash_secret
from tillsight.core.schemas import Schema
from tillsight.integration.models import IntegrationKey

KEYS_PATH = SERVER_DIRECTORY.parent / "dev" / "integration-keys.json"


class DemoKeys(Schema):
    back_office: str
    tills: dict[str, dict[str, str]]
    """Keys by branch name and till name."""


def load_keys(business_name: str) -> DemoKeys:
    return TypeAdapter(dict[str, DemoKeys]).validate_json(KEYS_PATH.read_bytes())[business_name]


def seed_keys(db: Session, demo: DemoBusiness) -> None:
    keys = load_keys(demo.business.name)
    statement = insert(IntegrationKey).values(business_id=demo.business.id).on_conflict_do_nothing()
    db.execute(statement.values(name="Back office", key_hash=hash_secret(keys.back_office)))
    for branch in demo.branches:
        for till in branch.tills:
            key_hash = hash_secret(keys.tills[branch.profile.name][till.name])
            db.execute(statement.values(name=till.name, till_id=till.id, key_hash=key_hash))
