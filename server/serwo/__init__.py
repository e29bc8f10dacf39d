"""The Serwo API server and background worker."""
