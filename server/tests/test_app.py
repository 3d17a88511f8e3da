import shutil

import pytest
from alembic import command
from sqlalchemy import text

from safelight.migrate import create_alembic_config
from safelight.settings import Settings
from tests.support.database import create_temporary_database

APP_ORIGIN = "http://localhost:8081"


@pytest.fixture
def storage_backend():
    return "disk"


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)

    assert command.check(config) is None


def test_cors_origins_are_comma_separated(environment, monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example, https://b.example/")

    assert Settings().cors_origins == ["https://a.example", "https://b.example"]


@pytest.mark.parametrize(
    ("origin", "expected_status"), [(APP_ORIGIN, 200), ("https://other.example", 400)]
)
async def test_preflight_accepts_only_configured_origins(create_api, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization, content-type",
    }

    response = await create_api(cors_origins=[APP_ORIGIN]).http.options("/shares", headers=headers)

    assert response.status_code == expected_status


async def test_health_reports_an_unmigrated_database(create_api):
    with create_temporary_database() as database_url:
        response = await create_api(database_url=database_url).http.get("/health")

    assert response.status_code == 503
    assert response.json()["detail"] == "the database is unavailable"


async def test_health_reports_missing_storage(api, storage_location):
    shutil.rmtree(storage_location.directory)

    response = await api.http.get("/health")

    assert response.status_code == 503
    assert response.json()["detail"] == "the storage is unavailable"


async def test_unreachable_database_answers_503(create_api, database_url):
    api = create_api(database_url=database_url.replace("safelight_test_", "safelight_absent_"))

    assert (await api.http.post("/shares")).status_code == 503


async def test_request_succeeds_after_the_database_closes_its_connections(api, table):
    share = await api.create_draft()
    with table.engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )

    assert (await api.get_status(share)).status_code == 200
