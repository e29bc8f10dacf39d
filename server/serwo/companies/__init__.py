"""The company's data and tax settings."""
