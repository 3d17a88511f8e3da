import logging
import re

from safelight.shares.identifiers import ID_EXPRESSION

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"
STANDALONE_ID = re.compile(rf"(?<![\w-]){ID_EXPRESSION}(?![\w-])")


class RedactingFormatter(logging.Formatter):
    """Removes share and object ids, which exceptions carry in file paths and S3 keys."""

    def format(self, record: logging.LogRecord) -> str:
        return STANDALONE_ID.sub("<id>", super().format(record))


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    for name in ("safelight", "uvicorn.error", "alembic.runtime.migration"):
        logging.getLogger(name).setLevel(logging.INFO)
