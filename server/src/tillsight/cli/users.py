import sys
from typing import Annotated
from uuid import UUID

import typer

from tillsight.auth import memberships, users
from tillsight.auth.permissions import PermissionCode, Role
from tillsight.auth.schemas import UserInput
from tillsight.businesses.service import get_business
from tillsight.cli.support import (
    BusinessOption,
    EmailOption,
    NameOption,
    OptionalBusinessOption,
    print_rows,
)
from tillsight.core.database import open_transaction

app = typer.Typer()


@app.command()
def create_user(
    email: EmailOption,
    name: NameOption,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a user and print their id."""
    password = (
        sys.stdin.readline().rstrip("\r\n")
        if password_stdin
        else typer.prompt("Password", hide_input=True, confirmation_prompt=True, err=True)
    )
    user_input = UserInput(email=email, name=name, password=password)
    with open_transaction() as db:
        user = users.create_user(db, user_input=user_input)
    typer.echo(user.id)


@app.command()
def list_users(business_id: OptionalBusinessOption = None) -> None:
    """List users with their businesses and roles."""
    with open_transaction() as db:
        members = memberships.list_members(db, business_id=business_id)
    rows = [
        [
            user.id,
            user.email,
            user.name,
            membership.business_id if membership else None,
            membership.role if membership else None,
        ]
        for user, membership in members
    ]
    print_rows(["id", "email", "name", "business_id", "role"], rows)


@app.command()
def grant_access(
    email: EmailOption,
    business_id: BusinessOption,
    role: Annotated[Role, typer.Option(help="Selects a preset of permissions.")],
    branch_ids: Annotated[
        list[UUID] | None, typer.Option("--branch", help="Repeatable. Default: all branches.")
    ] = None,
    codes: Annotated[
        list[PermissionCode] | None,
        typer.Option("--permission", help="Repeatable. Replaces the role's preset."),
    ] = None,
    keep_existing: Annotated[
        bool, typer.Option("--keep-existing", help="Keep the user's other permission codes.")
    ] = False,
) -> None:
    """Set a user's role and permissions in a business."""
    with open_transaction() as db:
        memberships.grant_access(
            db,
            user=users.get_user(db, email=email),
            business=get_business(db, business_id=business_id),
            role=role,
            branch_ids=branch_ids or (),
            codes=codes or (),
            keep_existing=keep_existing,
        )


@app.command()
def revoke_access(email: EmailOption, business_id: BusinessOption) -> None:
    """Remove a user from a business, with immediate effect."""
    with open_transaction() as db:
        business = get_business(db, business_id=business_id)
        memberships.revoke_access(db, user=users.get_user(db, email=email), business=business)
