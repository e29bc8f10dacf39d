import pytest

from serwo.worker import app


@pytest.mark.parametrize(
    "task_name",
    [
        "exports.enqueue_pending_exports",
        "integration.delete_expired_archives",
        "integration.enqueue_pending_archives",
        "messages.enqueue_due_messages",
        "staff.delete_expired_credentials",
        "staff.enqueue_due_account_emails",
        "workspaces.purge_inactive_demos",
    ],
)
def test_task_is_scheduled(task_name):
    app.loader.import_default_modules()

    assert task_name in [entry["task"] for entry in app.conf.beat_schedule.values()]
