import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any

from sqlalchemy import NullPool, create_engine, delete, func, select, text, update

from safelight.database import parse_database_url
from safelight.shares.models import Share


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server that DATABASE_URL names."""
    if not os.environ.get("DATABASE_URL"):
        raise RuntimeError("set DATABASE_URL to the address of a PostgreSQL server")
    server_url = parse_database_url(os.environ["DATABASE_URL"])
    name = f"safelight_test_{secrets.token_hex(6)}"
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


class ShareTable:
    """Reads and edits rows directly, for states that the API cannot produce on demand."""

    def __init__(self, database_url: str) -> None:
        self.engine = create_engine(parse_database_url(database_url))

    def list_rows(self) -> list[dict[str, Any]]:
        with self.engine.connect() as connection:
            return [dict(row) for row in connection.execute(select(Share)).mappings()]

    def backdate_share(self, share_id: str, age: timedelta) -> None:
        self._update_share(
            share_id, created_at=Share.created_at - age, expires_at=Share.expires_at - age
        )

    def expire_share(self, share_id: str) -> None:
        self.backdate_share(share_id, timedelta(days=31))

    def mark_revoked(self, share_id: str) -> None:
        self._update_share(share_id, revoked_at=func.now())

    def delete_rows(self) -> None:
        with self.engine.begin() as connection:
            connection.execute(delete(Share))

    def _update_share(self, share_id: str, **values: object) -> None:
        with self.engine.begin() as connection:
            connection.execute(update(Share).where(Share.id == share_id).values(**values))
