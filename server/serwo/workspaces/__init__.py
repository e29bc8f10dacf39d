"""Creating a workspace and signing in to it."""
