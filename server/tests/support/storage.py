"""Temporary storage locations, inspected without the code under test."""

from pathlib import Path

import boto3


class TemporaryStorageDirectory:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.environment = {"STORAGE_DIRECTORY": str(directory)}

    def list_entries(self) -> list[str]:
        """Return every file and directory below `shares/` and `staging/`."""
        return [str(path.relative_to(self.directory)) for path in self.directory.glob("*/**/*")]


class TemporaryBucket:
    def __init__(self, name: str, endpoint_url: str, access_key_id: str, secret_key: str) -> None:
        self.environment = {
            "S3_BUCKET": name,
            "S3_ENDPOINT_URL": endpoint_url,
            "AWS_ACCESS_KEY_ID": access_key_id,
            "AWS_SECRET_ACCESS_KEY": secret_key,
            "AWS_DEFAULT_REGION": "us-east-1",
        }
        self._bucket = boto3.resource(
            "s3",
            endpoint_url=endpoint_url,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_key,
            region_name="us-east-1",
        ).Bucket(name)
        self._bucket.create()

    def list_entries(self) -> list[str]:
        return [item.key for item in self._bucket.objects.all()]

    def delete_bucket(self) -> None:
        self._bucket.objects.all().delete()
        self._bucket.delete()
