"""Options and output shared by the commands. Standard output carries only results."""

from collections.abc import Iterable, Sequence
from typing import Annotated
from uuid import UUID

import typer
from rich.console import Console

error_console = Console(stderr=True, markup=False, highlight=False, soft_wrap=True)

BusinessOption = Annotated[UUID, typer.Option("--business", help="Business id.")]
OptionalBusinessOption = Annotated[
    UUID | None, typer.Option("--business", help="Business id. Default: all businesses.")
]
NameOption = Annotated[str, typer.Option("--name", help="Display name.")]
EmailOption = Annotated[str, typer.Option("--email", help="The user's e-mail address.")]


def print_rows(headers: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    """Print tab-separated rows under a header row."""
    for row in (headers, *rows):
        typer.echo("\t".join("-" if value is None else str(value) for value in row))
