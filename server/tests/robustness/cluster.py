"""A private deployment on loopback: two API processes, two workers, a scheduler and Redis.

Faults reach only its own child processes and the connections to its own database.
"""

import os
import subprocess
import sys
from contextlib import ExitStack, contextmanager

from sqlalchemy import create_engine, text

from serwo.migrations import upgrade_database
from tests.support.environment import create_temporary_database
from tests.support.processes import (
    CELERY_ARGUMENTS,
    LOOPBACK_HOST,
    is_listening,
    wait_until,
)
from tests.support.smtp import find_free_port

RECOVERY_TIMEOUT_SECONDS = 300
# Uvicorn alone is one process, so SIGKILL ends the one that serves requests.
UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "--factory", "serwo.main:create_app"]
CELERY_COMMAND = [sys.executable, "-m", *CELERY_ARGUMENTS]
# A thread pool has no child processes that would outlive SIGKILL.
WORKER_COMMAND = [*CELERY_COMMAND, "worker", "--pool", "threads", "--concurrency", "2"]
BEAT_COMMAND = [*CELERY_COMMAND, "beat", "--scheduler", "celery.beat:Scheduler"]
REDIS_COMMAND = ["redis-server", "--bind", LOOPBACK_HOST, "--save", "", "--loglevel", "warning"]
TERMINATE_CONNECTIONS = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
"""


class Service:
    def __init__(self, command, environment, *, port=None):
        self.command = [*command, "--port", str(port)] if port else command
        self.environment = environment
        self.port = port
        self.process = None

    def start_process(self):
        self.process = subprocess.Popen(self.command, env=self.environment)

    def kill_process(self):
        self.process.kill()
        self.process.wait()

    def wait_until_listening(self):
        wait_until(lambda: is_listening(self.process, self.port), RECOVERY_TIMEOUT_SECONDS)


class Cluster:
    def __init__(self, database_url, smtp_server, redis_directory):
        redis_port = find_free_port()
        environment = {
            **os.environ,
            **smtp_server.get_environment(),
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}",
            "LOG_LEVEL": "WARNING",
        }
        self.engine = create_engine(database_url)
        redis_command = [*REDIS_COMMAND, "--dir", str(redis_directory)]
        self.redis = Service(redis_command, environment, port=redis_port)
        self.apis = [Service(UVICORN_COMMAND, environment, port=find_free_port()) for _ in range(2)]
        self.workers = [Service(WORKER_COMMAND, environment) for _ in range(2)]
        self.services = [self.redis, *self.apis, *self.workers, Service(BEAT_COMMAND, environment)]

    def fetch_rows(self, statement):
        with self.engine.connect() as connection:
            return connection.execute(text(statement)).all()

    def terminate_database_connections(self):
        self.fetch_rows(TERMINATE_CONNECTIONS)


@contextmanager
def run_cluster(smtp_server, redis_directory):
    with create_temporary_database() as database_url, ExitStack() as resources:
        cluster = Cluster(database_url, smtp_server, redis_directory)
        resources.callback(cluster.engine.dispose)
        upgrade_database(cluster.engine)
        for service in cluster.services:
            service.start_process()
            resources.callback(service.kill_process)
        for service in (cluster.redis, *cluster.apis):
            service.wait_until_listening()
        yield cluster
