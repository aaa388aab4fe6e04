from contextlib import contextmanager

from sqlalchemy import func, select, text

from tests.support.processes import wait_until
from tillsight.core.database import open_transaction
from tillsight.models import metadata


def delete_all_rows():
    statements = [f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables)]
    with open_transaction() as db:
        db.execute(text(";".join(statements)))


def count_rows(model):
    with open_transaction() as db:
        return db.scalar(select(func.count()).select_from(model))


@contextmanager
def block_writes(model):
    """Suspend every transaction at its first write to the table of `model`."""
    with open_transaction() as db:
        db.execute(text(f"LOCK {model.__tablename__} IN SHARE MODE"))
        yield


def wait_for_blocked_backends(count=1):
    """Return the process ids of this database's backends, once `count` of them wait for a lock."""
    statement = text(
        "SELECT pid FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )

    def list_process_ids():
        with open_transaction() as db:
            return db.scalars(statement).all()

    wait_until(lambda: len(list_process_ids()) >= count)
    return list_process_ids()
