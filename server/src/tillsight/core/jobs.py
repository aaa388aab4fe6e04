"""The Celery application. Tasks are idempotent: a task whose worker dies is delivered again."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from celery import Celery
from kombu import Producer
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from tillsight.core.database import run_after_commit
from tillsight.core.settings import get_settings

logger = logging.getLogger(__name__)

ENQUEUE_OPTIONS = {"max_retries": 0, "socket_timeout": 1}

enqueue_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-enqueuer")


def build_celery_configuration() -> dict[str, object]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": 1,
        },
        "broker_connection_max_retries": None,
        "task_acks_late": True,
        "task_reject_on_worker_lost": True,
        "task_ignore_result": True,
        "task_publish_retry": False,
        "worker_prefetch_multiplier": 1,
    }


celery_app = Celery("tillsight")
# A callable defers reading the settings until the first use.
celery_app.add_defaults(build_celery_configuration)


def schedule_task(function: Callable[[], None], *, interval: timedelta) -> None:
    """Register `function` as a task that runs every `interval`.

    A run that is still queued when the next one is due is dropped.
    """
    name, seconds = _get_task_name(function), interval.total_seconds()
    celery_app.task(name=name)(function)
    celery_app.add_periodic_task(seconds, celery_app.signature(name), name=name, expires=seconds)


def enqueue_task(name: str, *arguments: str) -> None:
    """Raise at once if the broker is unreachable. A pooled connection would retry for seconds."""
    with celery_app.connection_for_write(transport_options=ENQUEUE_OPTIONS) as connection:
        celery_app.tasks[name].apply_async(arguments, producer=Producer(connection))


def enqueue_after_commit(db: Session, function: Callable[[], None]) -> None:
    """Run a scheduled task ahead of its schedule. The caller never waits for Redis."""
    run_after_commit(
        db, lambda: enqueue_executor.submit(_try_enqueue_task, _get_task_name(function))
    )


def _try_enqueue_task(name: str) -> None:
    try:
        enqueue_task(name)
    except OperationalError as error:
        logger.warning("task %s was not enqueued and waits for its schedule: %s", name, error)


def _get_task_name(function: Callable[[], None]) -> str:
    return f"{function.__module__}.{function.__name__}"
