"""The link to the main edition, and the export of all workspace data."""
