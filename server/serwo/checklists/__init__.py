"""Checklist templates, one for each device kind."""
