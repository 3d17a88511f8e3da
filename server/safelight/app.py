from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from safelight.error_handlers import add_error_handlers
from safelight.health.endpoints import router as health_router
from safelight.middleware import PrivacyHeadersMiddleware, RequestLogMiddleware
from safelight.services import Services
from safelight.shares.cleanup import create_cleanup_scheduler
from safelight.shares.endpoints import router as shares_router
from safelight.viewer.assets import create_assets_app
from safelight.viewer.endpoints import router as viewer_router
from safelight.weather.endpoints import router as weather_router


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    scheduler = create_cleanup_scheduler(services.engine, services.storage)
    scheduler.start()
    yield
    scheduler.shutdown()
    await services.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without services, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Safelight",
        version="1.0.0",
        lifespan=run_services,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The interactive documentation loads scripts from a CDN.
        docs=None,
        # OpenTelemetry spans would record share ids and query strings.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    add_error_handlers(app)
    for router in (shares_router, viewer_router, weather_router, health_router):
        app.include_router(router)
    return app


def create_app(services: Services) -> FastAPI:
    app = create_api()
    app.state.services = services
    app.mount("/viewer", create_assets_app(services.settings.viewer_directory))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=services.settings.cors_origins,
        allow_methods=["GET", "POST", "PUT", "DELETE"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    app.add_middleware(PrivacyHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
