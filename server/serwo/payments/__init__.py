"""Payments, payables and balances."""
