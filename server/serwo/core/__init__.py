"""Configuration, database access and value types that every package shares."""
