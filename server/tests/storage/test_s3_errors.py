import pytest
from botocore.exceptions import ClientError

from safelight.errors import InsufficientStorageError
from safelight.storage.s3 import translate_bucket_full_error


def build_client_error(status_code, code):
    response = {"Error": {"Code": code}, "ResponseMetadata": {"HTTPStatusCode": status_code}}
    return ClientError(response, "PutObject")


@pytest.mark.parametrize(
    ("status_code", "code"), [(507, "XMinioStorageFull"), (403, "QuotaExceeded")]
)
def test_full_bucket_is_reported_as_insufficient_storage(status_code, code):
    with pytest.raises(InsufficientStorageError), translate_bucket_full_error():
        raise build_client_error(status_code, code)


def test_other_errors_propagate():
    with pytest.raises(ClientError), translate_bucket_full_error():
        raise build_client_error(403, "AccessDenied")
