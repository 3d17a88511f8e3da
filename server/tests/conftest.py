import os
import secrets
from contextlib import AsyncExitStack
from pathlib import Path

import hypothesis
import pytest
from httpx2 import ASGITransport, AsyncClient

from safelight.app import create_app
from safelight.migrate import migrate_database
from safelight.services import Services
from safelight.settings import Settings
from tests.support.api import ShareApi
from tests.support.database import ShareTable, create_temporary_database
from tests.support.process import run_server
from tests.support.storage import TemporaryBucket, TemporaryStorageDirectory

STORAGE_BACKENDS = ["disk", "s3"] if os.environ.get("TEST_S3_ENDPOINT_URL") else ["disk"]

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def table(database_url):
    table = ShareTable(database_url)
    yield table
    table.delete_rows()
    table.engine.dispose()


@pytest.fixture(params=STORAGE_BACKENDS)
def storage_backend(request):
    """Runs a test on each backend. A module that needs only one overrides this fixture."""
    return request.param


@pytest.fixture
def storage_location(storage_backend, tmp_path, monkeypatch):
    if storage_backend == "disk":
        yield TemporaryStorageDirectory(tmp_path / "objects")
        return
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    bucket = TemporaryBucket(
        f"safelight-test-{secrets.token_hex(6)}",
        os.environ["TEST_S3_ENDPOINT_URL"],
        os.environ["TEST_S3_ACCESS_KEY_ID"],
        os.environ["TEST_S3_SECRET_ACCESS_KEY"],
    )
    yield bucket
    bucket.delete_bucket()


@pytest.fixture
def empty_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def environment(database_url, table, storage_location, empty_environment, monkeypatch):
    """Points the settings of this process and its children at temporary resources."""
    variables = {
        "DATABASE_URL": database_url,
        "PUBLIC_BASE_URL": "https://safelight.example",
        "VIEWER_DIRECTORY": str(Path(__file__).parent / "fixtures" / "viewer"),
        "MIN_FREE_BYTES": "0",
        **storage_location.environment,
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def create_services(environment, exit_stack):
    def create(**setting_overrides):
        services = Services(Settings(**setting_overrides))
        exit_stack.push_async_callback(services.engine.dispose)
        return services

    return create


@pytest.fixture
def services(create_services):
    return create_services()


@pytest.fixture
def connect_api(exit_stack):
    """Serves `services` in this process, without the scheduler."""

    def connect(services, client_address="127.0.0.1"):
        transport = ASGITransport(create_app(services), client=(client_address, 50000))
        http = AsyncClient(transport=transport, base_url="http://testserver")
        exit_stack.push_async_callback(http.aclose)
        return ShareApi(http)

    return connect


@pytest.fixture
def create_api(create_services, connect_api):
    return lambda **setting_overrides: connect_api(create_services(**setting_overrides))


@pytest.fixture
def api(services, connect_api):
    return connect_api(services)


@pytest.fixture
def start_server(environment, exit_stack, tmp_path):
    """Starts a server process and returns it with a client."""

    def start():
        server = exit_stack.enter_context(run_server(tmp_path, {}))
        http = AsyncClient(base_url=server.base_url, trust_env=False, timeout=60)
        exit_stack.push_async_callback(http.aclose)
        return server, ShareApi(http)

    return start
