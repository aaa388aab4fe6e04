import pytest

from tillsight.core.jobs import celery_app


@pytest.fixture(autouse=True)
def eager_tasks(migrated_database):
    """Run each enqueued task at once in the calling process."""
    celery_app.conf.task_always_eager = True
    yield
    celery_app.conf.task_always_eager = False
