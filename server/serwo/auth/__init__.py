"""Users, passwords, tokens and the actor of a request."""
