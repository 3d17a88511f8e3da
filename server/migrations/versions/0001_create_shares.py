"""Create the shares table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "shares",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("owner_secret_hash", sa.Text, nullable=False),
        sa.Column("manifest_object_id", sa.Text),
        sa.Column("media_object_ids", postgresql.ARRAY(sa.Text), nullable=False),
        sa.Column("preview_card", postgresql.JSONB),
        sa.Column("reserved_bytes", sa.BigInteger, nullable=False),
        sa.Column("reserved_objects", sa.Integer, nullable=False),
        sa.Column("view_count", sa.BigInteger, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True)),
    )


def downgrade() -> None:
    op.drop_table("shares")
