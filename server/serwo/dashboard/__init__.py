"""The figures on the Today screen."""
