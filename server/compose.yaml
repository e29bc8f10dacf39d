# PostgreSQL and Redis run elsewhere; .env gives their addresses. See docs/deployment.md.
name: serwo

x-server: &server
  build: .
  env_file: .env
  volumes:
    - files:/var/lib/serwo/files

x-daemon: &daemon
  <<: *server
  restart: unless-stopped
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  migrate:
    <<: *server
    command: serwo migrate

  api:
    <<: *daemon
    environment:
      WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
      # A proxy on the host connects from the gateway address of Docker's network.
      FORWARDED_ALLOW_IPS: ${FORWARDED_ALLOW_IPS:-172.16.0.0/12}
    ports:
      - 127.0.0.1:8000:8000
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"

  worker:
    <<: *daemon
    command: celery --quiet --app serwo.worker worker --concurrency 2
    stop_grace_period: 1m

  scheduler:
    <<: *daemon
    command: celery --quiet --app serwo.worker beat --scheduler celery.beat:Scheduler

volumes:
  files:
