"""Finds the products, devices and orders that a scanned code identifies."""
