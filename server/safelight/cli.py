import asyncio
import json
import re
from typing import TypeVar

import click
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from safelight.app import create_api, create_app
from safelight.logs import configure_logging
from safelight.services import Services
from safelight.settings import DatabaseSettings, Settings
from safelight.shares.identifiers import ID_EXPRESSION

GRACEFUL_SHUTDOWN_TIMEOUT_S = 20
# Longer than the 60 s for which proxies commonly keep an idle upstream connection.
KEEP_ALIVE_TIMEOUT_S = 75

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise click.ClickException(f"invalid settings. {'; '.join(problems)}") from error


@click.group()
def cli() -> None:
    """The Safelight server. Settings are environment variables."""
    configure_logging()


@cli.command("serve")
def serve_api() -> None:
    """Serve the API and the viewer on HOST and PORT."""
    settings = load_settings(Settings)
    uvicorn.run(
        create_app(Services(settings)),
        host=settings.host,
        port=settings.port,
        # Uvicorn's access and WebSocket logs hold client addresses and full URLs.
        access_log=False,
        ws="none",
        log_config=None,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_S,
    )


@cli.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the latest revision."""
    # Imported here to keep Alembic's 10 MiB out of a serving process.
    from safelight.migrate import migrate_database

    try:
        migrate_database(load_settings(DatabaseSettings).database_url)
    except OperationalError as error:
        raise click.ClickException(f"DATABASE_URL is not usable: {error.orig}") from error


@cli.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(create_api().openapi(), indent=2))


# An id can start with "-", which would otherwise parse as an option.
@cli.command("delete-share", context_settings={"ignore_unknown_options": True})
@click.argument("share_id")
def delete_share(share_id: str) -> None:
    """Delete a share without its owner secret. SHARE_ID follows /s/ in the link."""
    if not re.fullmatch(ID_EXPRESSION, share_id):
        raise click.BadParameter("expected 22 base64url characters", param_hint="SHARE_ID")
    services = Services(load_settings(Settings))

    async def run_deletion() -> bool:
        try:
            return await services.shares.delete_share(share_id)
        finally:
            await services.engine.dispose()

    if not asyncio.run(run_deletion()):
        raise click.ClickException(f"no share has share_id={share_id}")
    click.echo("Deleted the share.")
