import signal
import sys

import typer

from dev.environment import apply_default_environment
from tillsight.core.errors import ConfigurationError


def run_entry_point(app: typer.Typer) -> None:
    """Run `app` with the development settings."""
    apply_default_environment()
    # Raise KeyboardInterrupt on SIGTERM too, so that child processes and databases are removed.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        app()
    except ConfigurationError as error:
        sys.exit(error.detail)
