"""The entry point of `celery -A tillsight.worker worker` and `celery -A tillsight.worker beat`.

Importing a tasks module registers its tasks and their schedules.
"""

# ruff: noqa: F401
import tillsight.accounts.tasks
import tillsight.auth.tasks
import tillsight.events.tasks
import tillsight.live.tasks
import tillsight.mail.tasks
import tillsight.messages.tasks
import tillsight.models
import tillsight.reports.tasks
from tillsight.core.jobs import celery_app

app = celery_app
