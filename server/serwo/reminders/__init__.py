"""Payment reminders."""
