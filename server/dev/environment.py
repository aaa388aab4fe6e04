"""Default settings for development and tests."""

import os
import secrets
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
STATE_DIRECTORY = SERVER_DIRECTORY / "var"


def apply_default_environment() -> None:
    """Set each variable that the environment does not define. Child processes inherit them."""
    os.environ.setdefault("DATABASE_URL", "postgresql:///tillsight_dev")
    os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
    os.environ.setdefault("REDIS_NAMESPACE", "tillsight_dev")
    os.environ.setdefault("STORAGE_DIRECTORY", str(STATE_DIRECTORY / "storage"))
    os.environ.setdefault("SECRET_KEY", _load_secret_key())


def _load_secret_key() -> str:
    """Return a key that is random per checkout and stable across restarts."""
    key_path = STATE_DIRECTORY / "secret-key"
    if not key_path.exists():
        STATE_DIRECTORY.mkdir(exist_ok=True)
        key_path.write_text(secrets.token_hex(32))
    return key_path.read_text()
