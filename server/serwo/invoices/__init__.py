"""Invoices, corrections, advances, pro formas and receipts."""
