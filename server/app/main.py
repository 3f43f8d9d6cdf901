from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from app.adapters.mailer import Mailer
from app.adapters.media_store import MediaStore
from app.api import ROUTERS, health
from app.api.body_limit import BodyLimitMiddleware
from app.api.cache_control import NoStoreMiddleware
from app.api.error_handlers import add_error_handlers
from app.api.request_limit import RequestLimitMiddleware
from app.api.request_log import RequestLogMiddleware
from app.clock import Clock
from app.database import create_database_engine
from app.resources import Resources
from app.schemas.errors import ErrorBody
from app.services.live import RevisionListener
from app.settings import Settings


def create_app(
    settings: Settings, mailer: Mailer, media_store: MediaStore, clock: Clock
) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    revision_listener = RevisionListener(settings.database_url)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with revision_listener.run():
            yield
        engine.dispose()

    app = FastAPI(
        title="Reinblick API",
        version="1.0.0",
        lifespan=run_lifespan,
        # The description is checked in as openapi.json; the server publishes no documentation.
        openapi_url=None,
        responses={"4XX": {"model": ErrorBody}, "503": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.state.resources = Resources(settings, engine, mailer, media_store, clock)
    app.state.revision_listener = revision_listener
    # Level 1 keeps most of the saving at a fraction of the CPU time of higher levels.
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLimitMiddleware, resources=app.state.resources)
    app.add_middleware(NoStoreMiddleware)
    # Added last, so that it also logs what the other middleware refuses.
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in (*ROUTERS, health.router):
        app.include_router(router)
    return app
