FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2.5,<3" && python -m venv /opt/serwo
ENV VIRTUAL_ENV=/opt/serwo
WORKDIR /source
COPY pyproject.toml poetry.lock ./
RUN poetry install --only main --no-root --compile
COPY serwo serwo
RUN poetry build --format wheel && /opt/serwo/bin/pip install --no-deps dist/*.whl

FROM python:3.11-slim
RUN useradd --uid 10001 serwo && install --directory --owner serwo /var/lib/serwo/files
COPY --from=build /opt/serwo /opt/serwo
ENV PATH=/opt/serwo/bin:$PATH FILE_STORAGE_DIRECTORY=/var/lib/serwo/files
# glibc otherwise keeps a separate heap for each thread.
ENV MALLOC_ARENA_MAX=1
USER serwo
EXPOSE 8000
CMD ["gunicorn", "--config", "python:serwo.gunicorn_config", "--bind", "0.0.0.0:8000"]
