"""The Celery application. Tasks are idempotent: a task whose worker dies is delivered again."""

from collections.abc import Callable
from datetime import timedelta

from celery import Celery

from tillsight.core.settings import get_settings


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
    name, seconds = f"{function.__module__}.{function.__name__}", interval.total_seconds()
    celery_app.task(name=name)(function)
    celery_app.add_periodic_task(seconds, celery_app.signature(name), name=name, expires=seconds)
