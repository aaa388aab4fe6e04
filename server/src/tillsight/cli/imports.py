from collections.abc import Iterable
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from rich.progress import Progress

from tillsight.businesses.service import get_business
from tillsight.cli.import_summaries import format_product_summary, format_sales_summary
from tillsight.cli.support import BusinessOption, OptionalBusinessOption, error_console, print_rows
from tillsight.core.database import open_transaction
from tillsight.imports import history
from tillsight.imports.products import service as product_imports
from tillsight.imports.products.rows import PRODUCT_SYNONYMS
from tillsight.imports.sales import service as sales_imports
from tillsight.imports.sales.headers import SALES_SYNONYMS
from tillsight.imports.sales.keywords import RowStatus, parse_status_overrides
from tillsight.imports.spreadsheets.dates import DateOrder
from tillsight.imports.spreadsheets.headers import parse_column_overrides
from tillsight.imports.spreadsheets.numbers import DecimalSeparator
from tillsight.imports.spreadsheets.tables import ReadOptions

DEFAULT_ENCODING = "utf-8-sig"
FILE_ARGUMENT = typer.Argument(exists=True, dir_okay=False, help="CSV or XLSX, up to 1 GB.")

ColumnOption = Annotated[
    list[str] | None,
    typer.Option(
        "--column", metavar="FIELD=HEADER", help="Map a field to a column; FIELD= ignores it."
    ),
]
StatusOption = Annotated[
    list[str] | None,
    typer.Option(
        "--status", metavar="VALUE=MEANING", help=f"Define a status as {', '.join(RowStatus)}."
    ),
]
EncodingOption = Annotated[str, typer.Option(help="Encoding of a CSV file, such as cp1252.")]
DecimalSeparatorOption = Annotated[
    DecimalSeparator | None, typer.Option(help="Default: decided from the whole column.")
]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Print the summary; store nothing.")]

app = typer.Typer()


@app.command()
def import_sales(
    files: Annotated[list[Path], FILE_ARGUMENT],
    business_id: BusinessOption,
    branch_id: Annotated[
        UUID | None, typer.Option("--branch", help="Branch id for every row.")
    ] = None,
    columns: ColumnOption = None,
    statuses: StatusOption = None,
    date_order: Annotated[
        DateOrder | None, typer.Option(help="Default: decided from the whole column.")
    ] = None,
    decimal_separator: DecimalSeparatorOption = None,
    encoding: EncodingOption = DEFAULT_ENCODING,
    dry_run: DryRunOption = False,
) -> None:
    """Import sales history and print the import's id."""
    options = ReadOptions(
        column_overrides=parse_column_overrides(columns or [], synonyms=SALES_SYNONYMS),
        encoding=encoding,
        decimal_separator=decimal_separator,
        date_order=date_order,
    )
    with open_transaction() as db:
        business = get_business(db, business_id=business_id)
    with _create_progress() as progress:
        summary = sales_imports.import_sales(
            files,
            business=business,
            branch_id=branch_id,
            options=options,
            status_overrides=parse_status_overrides(statuses or []),
            dry_run=dry_run,
            progress=progress,
        )
    _print_result(format_sales_summary(summary, business), import_id=summary.import_id)


@app.command()
def import_products(
    file: Annotated[Path, FILE_ARGUMENT],
    business_id: BusinessOption,
    columns: ColumnOption = None,
    decimal_separator: DecimalSeparatorOption = None,
    encoding: EncodingOption = DEFAULT_ENCODING,
    dry_run: DryRunOption = False,
) -> None:
    """Create and update products, and print the import's id."""
    options = ReadOptions(
        column_overrides=parse_column_overrides(columns or [], synonyms=PRODUCT_SYNONYMS),
        encoding=encoding,
        decimal_separator=decimal_separator,
    )
    with open_transaction() as db:
        business = get_business(db, business_id=business_id)
    with _create_progress() as progress:
        summary = product_imports.import_products(
            file, business=business, options=options, dry_run=dry_run, progress=progress
        )
    _print_result(format_product_summary(summary), import_id=summary.import_id)


@app.command()
def list_imports(business_id: BusinessOption) -> None:
    """List the imports of a business, oldest first."""
    with open_transaction() as db:
        business = get_business(db, business_id=business_id)
        records = history.list_imports(db, business_id=business.id)
    rows = (
        [
            record.id,
            record.created_at.isoformat(timespec="seconds"),
            record.kind,
            record.status,
            record.row_count,
            ", ".join(record.file_names),
        ]
        for record in records
    )
    print_rows(["id", "created_at", "kind", "status", "row_count", "files"], rows)


@app.command()
def revert_import(
    import_id: Annotated[UUID, typer.Argument(help="An id from list-imports.")],
    business_id: OptionalBusinessOption = None,
) -> None:
    """Remove the receipts that only this import contained."""
    with _create_progress() as progress:
        progress.add_task("Reverting", total=None)
        summary = history.revert_import(import_id=import_id, business_id=business_id)
    error_console.print(f"Receipts removed: {summary.removed_count}")
    error_console.print(f"Receipts kept because another import contains them: {summary.kept_count}")
    error_console.print(f"Cancellations undone: {summary.restored_count}")


def _create_progress() -> Progress:
    return Progress(console=error_console, transient=True, disable=not error_console.is_terminal)


def _print_result(summary_lines: Iterable[str], *, import_id: UUID | None) -> None:
    error_console.print("\n".join(summary_lines))
    if import_id:
        typer.echo(import_id)
    else:
        error_console.print("Dry run: nothing was imported.")
