from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from gantry.auth.login_service import LoginService
from gantry.core.cache import ResponseCache
from gantry.core.database import Database
from gantry.core.error_handlers import register_error_handlers
from gantry.core.middleware import BodyLimitMiddleware, RequestLogMiddleware
from gantry.live.hub import LiveHub
from gantry.routes import ROUTERS, check_routes_protected
from gantry.settings import Settings
from gantry.traffic.road_names import RoadIndexCache

DATABASE_TIMEOUT_SECONDS = 30


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    database = Database(settings.database_url, timeout_seconds=DATABASE_TIMEOUT_SECONDS)
    app.state.database = database
    app.state.response_cache = ResponseCache(settings.response_cache_bytes)
    app.state.road_index_cache = RoadIndexCache(database)
    app.state.live_hub = LiveHub(settings.database_url)
    app.state.login_service = LoginService(settings)
    try:
        yield
    finally:
        await app.state.live_hub.stop_polling()
        await database.close_connections()


def create_app(settings: Settings) -> FastAPI:
    # The contract is the committed openapi.json. The built-in pages would be public and load scripts from a CDN.
    app = FastAPI(lifespan=lifespan, openapi_url=None, redirect_slashes=False)
    app.state.settings = settings
    check_routes_protected(ROUTERS)
    for router in ROUTERS:
        app.include_router(router)
    register_error_handlers(app)
    # Each middleware wraps those added before it.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Date", "Retry-After"],
        )
    return app
