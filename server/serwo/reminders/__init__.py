"""Messages composed from other records: payment reminders and order notifications."""
