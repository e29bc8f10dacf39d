"""JPK, KSeF and accounting export files."""
