"""Customers' devices."""
