"""Serves the API in production: `gunicorn --config python:serwo.gunicorn_config`."""

from typing import Any

from uvicorn_worker import UvicornWorker

from serwo.core.logs import configure_logging

# The only message that a client sends is its access token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


class ApiWorker(UvicornWorker):
    def __init__(self, *arguments: Any, **options: Any) -> None:
        super().__init__(*arguments, **options)
        self.config.ws_max_size = MAX_WEBSOCKET_MESSAGE_BYTES
        # The base class hands Uvicorn's log to Gunicorn, which would write exception messages.
        configure_logging()


wsgi_app = "serwo.main:create_app()"
worker_class = "serwo.gunicorn_config.ApiWorker"
# The application loads before the fork, so the workers share its memory.
preload_app = True
keepalive = 5
control_socket_disable = True
