"""The development entry point: `python -m dev --help`."""

from contextlib import ExitStack
from typing import Annotated

import typer
from alembic.config import main as run_alembic_main

from dev.databases import prepare_database, use_temporary_database
from dev.entry_points import run_entry_point
from dev.processes import build_commands, run_processes
from dev.seed.demo import DEFAULT_HISTORY_DAYS, seed_demo
from tillsight.cli.main import app as tillsight_app

FORWARD_ARGUMENTS = {"allow_extra_args": True, "ignore_unknown_options": True}

HistoryDaysOption = Annotated[int, typer.Option(help="Days of sales to seed.")]

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@app.command("prepare")
def prepare_demo(history_days: HistoryDaysOption = DEFAULT_HISTORY_DAYS) -> None:
    """Create, migrate and seed the development database."""
    prepare_database()
    seed_demo(history_days=history_days)


@app.command("serve")
def serve_demo(
    host: str = "127.0.0.1",
    port: int = 8000,
    temporary: Annotated[
        bool, typer.Option(help="Seed a database that is dropped at exit.")
    ] = False,
    history_days: HistoryDaysOption = DEFAULT_HISTORY_DAYS,
    simulator: Annotated[bool, typer.Option(help="Run the till simulator.")] = True,
) -> None:
    """Run the API, the worker with its scheduler, and the till simulator."""
    with ExitStack() as stack:
        if temporary:
            stack.enter_context(use_temporary_database("tillsight_temporary"))
            seed_demo(history_days=history_days)
        run_processes(
            build_commands(host=host, port=port, reload=not temporary, simulator=simulator)
        )


@app.command("check-migrations")
def check_migrations() -> None:
    """Run `alembic check` against a newly migrated database."""
    with use_temporary_database("tillsight_migrations"):
        run_alembic_main(["check"])


@app.command("create-migration")
def create_migration(revision: str, message: str) -> None:
    """Generate a migration from the difference between the models and the latest migration."""
    with use_temporary_database("tillsight_migrations"):
        run_alembic_main(["revision", "--autogenerate", "--rev-id", revision, "-m", message])


@app.command("cli", context_settings=FORWARD_ARGUMENTS, add_help_option=False)
def run_cli(context: typer.Context) -> None:
    """Run a `tillsight` command against the development database."""
    tillsight_app(context.args, prog_name="tillsight")


if __name__ == "__main__":
    run_entry_point(app)
