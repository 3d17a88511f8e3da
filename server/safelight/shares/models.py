from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, DateTime, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from safelight.database import Base


class Share(Base):
    __tablename__ = "shares"

    id: Mapped[str] = mapped_column(Text, primary_key=True)
    owner_secret_hash: Mapped[str] = mapped_column(Text)

    # Null while the share is a draft.
    manifest_object_id: Mapped[str | None] = mapped_column(Text)
    media_object_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    preview_card: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    # The total size and the count of the published objects.
    reserved_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    reserved_objects: Mapped[int] = mapped_column(default=0)

    view_count: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))

    # Set while the objects are being deleted. The row is deleted after them.
    revoked_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
