"""The `tillsight` command."""

from typing import Any

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from typer.core import TyperGroup

from tillsight.cli import businesses, documents, imports, keys, maintenance, users
from tillsight.cli.support import error_console
from tillsight.core.errors import ApplicationError
from tillsight.core.schemas import format_validation_errors


class ErrorReportingGroup(TyperGroup):
    """Reports expected errors as one line on standard error, with exit code 1."""

    def invoke(self, ctx: Any) -> object:  # noqa: ANN401
        try:
            return super().invoke(ctx)
        except ApplicationError as error:
            message = error.detail
        except ValidationError as error:
            message = format_validation_errors(error.errors())
        except OperationalError as error:
            message = f"database operation failed; check DATABASE_URL: {error.orig}"
        error_console.print(f"error: {message}")
        raise typer.Exit(1)


app = typer.Typer(
    cls=ErrorReportingGroup,
    help="Administer a Tillsight server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
for module in (businesses, users, keys, imports, documents, maintenance):
    app.add_typer(module.app)
