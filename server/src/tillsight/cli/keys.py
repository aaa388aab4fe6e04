from typing import Annotated
from uuid import UUID

import typer

from tillsight.businesses.schemas import NameInput
from tillsight.businesses.service import get_branch, get_business, get_or_create_till
from tillsight.cli.support import BusinessOption, NameOption, print_rows
from tillsight.core.database import open_transaction
from tillsight.integration import keys

app = typer.Typer()


@app.command()
def create_till(
    branch_id: Annotated[UUID, typer.Option("--branch", help="Branch id.")], name: NameOption
) -> None:
    """Create a till and print its key. For an existing name, print a new key for that till."""
    with open_transaction() as db:
        branch = get_branch(db, branch_id=branch_id)
        till = get_or_create_till(db, branch=branch, name=NameInput(name=name).name)
        secret = keys.create_key(
            db, business_id=till.business_id, till_id=till.id, name=f"{branch.name} / {till.name}"
        )
    typer.echo(secret)


@app.command()
def create_backoffice_key(business_id: BusinessOption, name: NameOption = "Back office") -> None:
    """Create a back-office key and print it."""
    with open_transaction() as db:
        business = get_business(db, business_id=business_id)
        secret = keys.create_key(db, business_id=business.id, name=NameInput(name=name).name)
    typer.echo(secret)


@app.command()
def list_keys(business_id: BusinessOption) -> None:
    """List the till and back-office keys of a business, without their secrets."""
    with open_transaction() as db:
        business = get_business(db, business_id=business_id)
        rows = [
            [key.id, "till" if key.till_id else "back-office", key.name, key.revoked_at]
            for key in keys.list_keys(db, business_id=business.id)
        ]
    print_rows(["id", "type", "name", "revoked_at"], rows)


@app.command()
def revoke_key(key_id: Annotated[UUID, typer.Argument(help="Id from list-keys.")]) -> None:
    """Revoke a key. Its next request gets 401."""
    with open_transaction() as db:
        keys.revoke_key(db, key_id=key_id)
