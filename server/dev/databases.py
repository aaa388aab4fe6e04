"""Creation, migration and removal of databases on the server that DATABASE_URL names."""

import os
import secrets
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
import redis
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.environment import SERVER_DIRECTORY
from tillsight.core.database import get_engine
from tillsight.core.errors import ConfigurationError


def get_alembic_config() -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini")


def prepare_database() -> None:
    """Check that the services are reachable, create the database if needed, and migrate it."""
    _connect_to_redis().close()
    name = make_url(os.environ["DATABASE_URL"]).database or ""
    with _connect_to_postgresql() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(get_alembic_config(), "head")


@contextmanager
def use_temporary_database(prefix: str) -> Iterator[None]:
    """Point the environment at a new database, Redis namespace and storage directory.

    Call it before the first `get_settings()`. All three are removed on exit.
    """
    name = f"{prefix}_{secrets.token_hex(4)}"
    with tempfile.TemporaryDirectory(prefix=name) as storage_directory:
        os.environ["DATABASE_URL"] = _build_database_url(name)
        os.environ["REDIS_NAMESPACE"] = name
        os.environ["STORAGE_DIRECTORY"] = storage_directory
        try:
            prepare_database()
            yield
        finally:
            get_engine().dispose()
            with _connect_to_postgresql() as connection:
                statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
                connection.execute(statement.format(sql.Identifier(name)))
            with _connect_to_redis() as redis_client:
                for key in redis_client.scan_iter(f"{name}:*"):
                    redis_client.delete(key)


def _build_database_url(name: str) -> str:
    url = make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _connect_to_postgresql() -> psycopg.Connection:
    try:
        return psycopg.connect(_build_database_url("postgres"), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        raise ConfigurationError(
            "PostgreSQL is unreachable. Start it, or set DATABASE_URL to a role that can create "
            f"databases, such as postgresql://user:password@localhost/tillsight_dev.\n{error}"
        ) from None


def _connect_to_redis() -> redis.Redis:
    redis_client = redis.Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=5)
    try:
        redis_client.ping()
    except redis.RedisError as error:
        raise ConfigurationError(
            f"Redis is unreachable. Start it, or set REDIS_URL.\n{error}"
        ) from None
    return redis_client
