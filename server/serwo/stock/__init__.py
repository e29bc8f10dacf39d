"""Warehouses, stock levels and stock documents."""
