from typing import Annotated

import typer

from tillsight.auth.scope import BranchScope
from tillsight.businesses import service
from tillsight.businesses.schemas import BusinessInput, NameInput
from tillsight.cli.support import BusinessOption, NameOption, print_rows
from tillsight.core.database import open_transaction

app = typer.Typer()


@app.command()
def create_business(
    name: NameOption,
    currency: Annotated[str, typer.Option(help="ISO 4217 code, such as EUR.")],
    time_zone: Annotated[str, typer.Option(help="IANA name, such as Europe/London.")],
    day_start_hour: Annotated[int, typer.Option(help="Local hour at which a day starts.")] = 0,
) -> None:
    """Create a business and print its id."""
    business_input = BusinessInput(
        name=name, currency=currency, time_zone=time_zone, day_start_hour=day_start_hour
    )
    with open_transaction() as db:
        business = service.create_business(db, business_input=business_input)
    typer.echo(business.id)


@app.command()
def list_businesses() -> None:
    """List all businesses."""
    with open_transaction() as db:
        businesses = service.list_businesses(db)
    fields = ["id", "name", "currency", "time_zone", "day_start_hour"]
    print_rows(fields, ([getattr(business, field) for field in fields] for business in businesses))


@app.command()
def create_branch(business_id: BusinessOption, name: NameOption) -> None:
    """Create a branch and print its id."""
    with open_transaction() as db:
        business = service.get_business(db, business_id=business_id)
        branch = service.create_branch(db, business=business, name=NameInput(name=name).name)
    typer.echo(branch.id)


@app.command()
def list_branches(business_id: BusinessOption) -> None:
    """List the branches of a business."""
    with open_transaction() as db:
        business = service.get_business(db, business_id=business_id)
        branches = service.list_branches(db, scope=BranchScope(business))
    print_rows(["id", "name"], ([branch.id, branch.name] for branch in branches))
