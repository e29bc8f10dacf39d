"""Real API and worker processes on loopback. They inherit the test process's environment."""

import json
import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager, nullcontext

import httpx2

from serwo.core.config import get_settings
from serwo.core.redis_client import get_redis
from tests.support.smtp import find_free_port

LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05
GUNICORN_ARGUMENTS = ["gunicorn", "--config", "python:serwo.gunicorn_config"]
CELERY_ARGUMENTS = ["celery", "--quiet", "--app", "serwo.worker"]


def wait_until(get_value, timeout_seconds=TIMEOUT_SECONDS):
    """Poll `get_value` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No result within {timeout_seconds} seconds."
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


@contextmanager
def reserve_closed_port():
    """Yield a loopback port that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        yield bound_socket.getsockname()[1]


def is_listening(process, port):
    assert process.poll() is None, f"The server exited with code {process.returncode}."
    with socket.socket() as client_socket:
        return client_socket.connect_ex((LOOPBACK_HOST, port)) == 0


@contextmanager
def run_module(arguments, *, environment=None, log_path=None):
    """Run `python -m` with `arguments` until the block ends."""
    with (
        log_path.open("w") if log_path else nullcontext() as log_file,
        subprocess.Popen(
            [sys.executable, "-m", *arguments],
            env={**os.environ, **(environment or {})},
            stderr=log_file,
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_live_server(*, environment=None, log_path=None):
    """Start the API as in production, and yield an anonymous HTTP client of it."""
    port = find_free_port()
    arguments = [*GUNICORN_ARGUMENTS, "--bind", f"{LOOPBACK_HOST}:{port}"]
    with (
        run_module(arguments, environment=environment, log_path=log_path) as process,
        httpx2.Client(
            base_url=f"http://{LOOPBACK_HOST}:{port}",
            timeout=TIMEOUT_SECONDS,
            limits=httpx2.Limits(max_connections=None, max_keepalive_connections=0),
            trust_env=False,
        ) as client,
    ):
        wait_until(lambda: is_listening(process, port))
        yield client


def run_worker(**options):
    return run_module([*CELERY_ARGUMENTS, "worker", "--concurrency", "2"], **options)


def discard_queued_jobs():
    """Drop the jobs that earlier tests left. Return whether there were any."""
    return bool(get_redis().delete(f"{get_settings().redis_key_prefix}celery"))


def read_log_entries(log_path, response):
    """Return the log entries that have the request id of `response`."""
    request_id = response.headers["X-Request-ID"]
    return [json.loads(line) for line in log_path.read_text().splitlines() if request_id in line]
