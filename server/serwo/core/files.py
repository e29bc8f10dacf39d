"""Stored files. Each company has one directory under FILE_STORAGE_DIRECTORY."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any, BinaryIO
from uuid import UUID, uuid4

from serwo.core.config import get_settings


def get_company_directory(company_id: UUID) -> Path:
    return get_settings().file_storage_directory / str(company_id)


@contextmanager
def open_atomic_file(path: Path) -> Iterator[BinaryIO]:
    """Open `path` for writing. It appears complete and flushed to disk, or not at all."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as output_file:
            yield output_file
            output_file.flush()
            os.fsync(output_file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def describe_file_response(*media_types: str) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that serves a file."""
    schema = {"schema": {"type": "string", "format": "binary"}}
    return {200: {"content": dict.fromkeys(media_types, schema)}}
