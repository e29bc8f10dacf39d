"""A customer's history across all record types."""
