"""Queued writes from the app, the offline working set and live updates."""
