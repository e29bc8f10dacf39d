"""The generic printable document and its PDF renderer."""
