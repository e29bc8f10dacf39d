"""Composes the Celery worker and scheduler: `celery --app serwo.worker worker`, or `beat`."""

import serwo.core.events
import serwo.core.job_logs  # noqa: F401 (registers the signal handlers)
from serwo.core.jobs import celery_app as app
from serwo.migrations import import_models

import_models()

# Each package's `tasks` module defines its tasks and adds its own periodic ones to the schedule.
app.autodiscover_tasks(
    ["serwo.exports", "serwo.integration", "serwo.messages", "serwo.staff", "serwo.workspaces"]
)
