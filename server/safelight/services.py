from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

from fastapi import Depends, Request

from safelight.database import create_database_engine
from safelight.settings import Settings
from safelight.shares.rate_limit import CreationRateLimiter
from safelight.shares.service import ShareService
from safelight.shares.transfers import TransferBudget
from safelight.shares.uploads import UploadService
from safelight.storage.disk import DiskStorage
from safelight.storage.interface import ObjectStorage


def create_storage(settings: Settings) -> ObjectStorage:
    if settings.s3_bucket:
        # Imported here to keep boto3's 9 MiB out of a process that stores on disk.
        from safelight.storage.s3 import S3Storage

        return S3Storage(settings.s3_bucket, settings.s3_endpoint_url)
    return DiskStorage(settings.storage_directory, settings.min_free_bytes)


class Services:
    """The long-lived objects of one process."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.engine = create_database_engine(settings.database_url)
        self.storage = create_storage(settings)
        self.shares = ShareService(self.engine, self.storage)
        self.uploads = UploadService(self.engine, self.storage, settings)
        self.rate_limiter = CreationRateLimiter(settings.max_shares_per_hour)
        self.transfer_budget = TransferBudget()
        # One thread bounds the memory and CPU that unauthenticated requests for cards can take.
        self.card_executor = ThreadPoolExecutor(max_workers=1)


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]
