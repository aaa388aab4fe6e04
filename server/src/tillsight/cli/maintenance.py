import json
from typing import Annotated

import typer

from tillsight.businesses.service import get_business, list_businesses
from tillsight.cli.support import OptionalBusinessOption, error_console
from tillsight.core.database import open_transaction
from tillsight.rollups import service as rollups

app = typer.Typer()


@app.command()
def rebuild_rollups(
    business_id: OptionalBusinessOption = None,
    check: Annotated[
        bool, typer.Option("--check", help="Only compare; exit with 1 on a difference.")
    ] = False,
) -> None:
    """Recompute the sales rollups and stock levels from receipts and stock movements."""
    with open_transaction() as db:
        businesses = (
            [get_business(db, business_id=business_id)] if business_id else list_businesses(db)
        )
    has_differences = False
    for business in businesses:
        with open_transaction() as db:
            if check:
                difference_count = rollups.count_rollup_differences(db, business_id=business.id)
                has_differences |= difference_count > 0
                outcome = f"{difference_count} rollup rows differ"
            else:
                rollups.rebuild_rollups(db, business_id=business.id)
                outcome = "rollups rebuilt"
        error_console.print(f"{business.name}: {outcome}")
    if has_differences:
        raise typer.Exit(1)


@app.command()
def export_openapi() -> None:
    """Print the OpenAPI document."""
    # Imported here so that the other commands start without loading every route.
    from tillsight.main import build_api

    typer.echo(json.dumps(build_api().openapi(), indent=2))
