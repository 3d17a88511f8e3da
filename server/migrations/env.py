from alembic import context
from sqlalchemy import NullPool, create_engine

from safelight.database import parse_database_url
from safelight.settings import DatabaseSettings
from safelight.shares.models import Share

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Share.metadata)
    with context.begin_transaction():
        context.run_migrations()
