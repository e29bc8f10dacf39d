"""E-mail and SMS messages to customers."""
