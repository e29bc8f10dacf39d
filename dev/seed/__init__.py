"""The development workspace, created through the real API and dated relative to today."""
