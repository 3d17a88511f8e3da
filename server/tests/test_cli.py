import json

import pytest

from safelight.settings import SERVER_DIRECTORY
from safelight.shares.identifiers import generate_id
from tests.support.database import ShareTable, create_temporary_database
from tests.support.process import run_command


@pytest.fixture
def storage_backend():
    return "disk"


def test_export_openapi_needs_no_settings_and_matches_the_committed_file(empty_environment):
    result = run_command("export-openapi")

    assert json.loads(result.stdout) == json.loads((SERVER_DIRECTORY / "openapi.json").read_text())


def test_serve_names_the_missing_settings(empty_environment):
    result = run_command("serve")

    assert result.returncode == 1
    assert "DATABASE_URL: Field required; PUBLIC_BASE_URL: Field required" in result.stderr


def test_migrate_creates_the_table(monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        run_command("migrate")

        assert ShareTable(database_url).list_rows() == []


@pytest.mark.parametrize("share_id", ["a" * 22, "-" + "a" * 21, "--" + "a" * 20])
async def test_delete_share_leaves_nothing(api, table, storage_location, monkeypatch, share_id):
    monkeypatch.setattr("safelight.shares.service.generate_id", lambda: share_id)
    await api.create_finalized_share()

    result = run_command("delete-share", share_id)

    assert result.returncode == 0
    assert table.list_rows() == []
    assert storage_location.list_entries() == []


def test_delete_share_fails_for_an_unknown_id(environment):
    result = run_command("delete-share", generate_id())

    assert result.returncode == 1
    assert "no share has" in result.stderr
