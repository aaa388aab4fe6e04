"""The Celery application. Tasks are idempotent: a task whose worker dies is delivered again."""

from datetime import timedelta

from celery import Celery

from tillsight.core.settings import get_settings

beat_schedule: dict[str, dict[str, object]] = {}


def build_celery_configuration() -> dict[str, object]:
    settings = get_settings()
    return {
        "beat_schedule": beat_schedule,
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


def schedule_task(task_name: str, *, interval: timedelta) -> None:
    """Run a task every `interval`. A run that is still queued when the next is due is dropped."""
    beat_schedule[task_name] = {
        "task": task_name,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }
