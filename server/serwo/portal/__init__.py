"""The status page that a customer opens without signing in."""
