from collections import Counter
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer

from tillsight.auth.scope import BranchScope
from tillsight.businesses.service import get_business
from tillsight.cli.support import BusinessOption, error_console
from tillsight.core.database import open_transaction
from tillsight.core.errors import ApplicationError, InvalidInputError
from tillsight.documents.intake import import_document_file, parse_file
from tillsight.documents.models import Document
from tillsight.documents.readers.errors import MAX_FILE_BYTES

app = typer.Typer()


@app.command()
def import_documents(
    paths: Annotated[list[Path], typer.Argument(metavar="FILE...", readable=False)],
    business_id: BusinessOption,
    branch_id: Annotated[UUID | None, typer.Option("--branch", help="Branch id.")] = None,
) -> None:
    """Import UBL, CII and Factur-X/ZUGFeRD files, and print each document's id."""
    with open_transaction() as db:
        BranchScope(get_business(db, business_id=business_id)).narrow_to_branch(db, branch_id)

    outcome_counts = Counter({"imported": 0, "already imported": 0, "refused": 0})
    for path in paths:
        try:
            with open_transaction() as db:
                result = import_document_file(
                    db,
                    business_id=business_id,
                    branch_id=branch_id,
                    parsed_file=parse_file(_read_file(path)),
                )
                description = _describe_document(result.document)
        except ApplicationError as error:
            outcome, description = "refused", error.detail
        else:
            outcome = "already imported" if result.already_imported else "imported"
            typer.echo(result.document.id)
        outcome_counts[outcome] += 1
        error_console.print(f"{path}: {outcome}: {description}")

    error_console.print(", ".join(f"{count} {name}" for name, count in outcome_counts.items()))
    if outcome_counts["refused"]:
        raise typer.Exit(1)


def _read_file(path: Path) -> bytes:
    """Read at most one byte past the size limit, which is enough to refuse the file."""
    try:
        with path.open("rb") as file:
            return file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise InvalidInputError(f"cannot read file: {error.strerror}") from error


def _describe_document(document: Document) -> str:
    description = (
        f"{document.kind} {document.number}, {document.date}, {document.counterparty}, "
        f"line count {len(document.lines)}"
    )
    if document.total is None:
        return description
    return f"{description}, total {document.total:f} {document.currency or ''}".rstrip()
