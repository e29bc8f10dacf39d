"""Composes the HTTP API. Run it with `uvicorn --factory serwo.main:create_app`."""

import gc
from importlib.metadata import version

import anyio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

import serwo.core.events  # noqa: F401 (registers the session listeners)
from serwo.core.config import get_settings
from serwo.core.database import POOL_SIZE
from serwo.core.error_handlers import Refusal, register_error_handlers
from serwo.core.logs import configure_logging
from serwo.core.middleware import BodyLimitMiddleware, RequestLogMiddleware
from serwo.routers import ROUTERS


def create_api() -> FastAPI:
    """Return the routes and error handlers, which need no settings."""
    app = FastAPI(
        title="Serwo API",
        version=version("serwo"),
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": Refusal, "description": "Refusal"}},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def configure_garbage_collector() -> None:
    """Skip the objects of start-up, and collect less often than once in a typical request."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(10_000)


def create_app() -> FastAPI:
    settings = get_settings()
    configure_logging()
    app = create_api()
    app.state.session_semaphore = anyio.Semaphore(POOL_SIZE, fast_acquire=True)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    configure_garbage_collector()
    return app
