"""The list of devices that are due for service."""
