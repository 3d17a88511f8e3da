import errno
from dataclasses import replace

import pytest
from aiofiles.threadpool.binary import AsyncBufferedIOBase

from safelight.settings import Settings
from safelight.shares.identifiers import generate_id
from tests.support.api import MANIFEST, PausedBody
from tests.support.builders import build_card

MAX_OBJECT_BYTES = 8 * 1024 * 1024


@pytest.fixture
def storage_backend():
    return "disk"


async def generate_unreadable_body():
    pytest.fail("the server read the body")
    yield b""


async def upload_unreadable_body(api, share, content_length):
    headers = {"Content-Length": str(content_length)}
    return await api.upload_body(share, generate_unreadable_body(), headers)


def test_default_limits(environment):
    settings = Settings()

    assert settings.max_share_bytes == 300_000_000
    assert settings.max_share_objects == 2_000
    assert settings.max_shares_per_hour == 30


async def test_object_at_the_size_limit_is_accepted(api):
    share = await api.create_draft()

    assert (await api.upload_object(share, bytes(MAX_OBJECT_BYTES))).status_code == 204


async def test_object_one_byte_over_the_size_limit_is_rejected(api, storage_location):
    share = await api.create_draft()

    response = await api.upload_object(share, bytes(MAX_OBJECT_BYTES + 1))

    assert response.status_code == 413
    assert response.json()["detail"] == "object_size=8388609 exceeds max_object_bytes=8388608"
    assert storage_location.list_entries() == []


async def test_oversized_object_is_rejected_before_the_body_is_read(api):
    share = await api.create_draft()

    assert (await upload_unreadable_body(api, share, 9_000_000)).status_code == 413


async def test_wrong_secret_is_rejected_before_the_body_is_read(api):
    share = replace(await api.create_draft(), owner_secret="wrong")

    assert (await upload_unreadable_body(api, share, 1000)).status_code == 401


async def test_share_over_its_size_limit_is_rejected_before_the_body_is_read(create_api):
    api = create_api(max_share_bytes=100_000)
    share = await api.create_draft()
    await api.upload_object(share, bytes(60_000))

    assert (await upload_unreadable_body(api, share, 60_000)).status_code == 413


@pytest.mark.parametrize(("last_size_bytes", "expected_status"), [(40_000, 204), (40_001, 413)])
async def test_share_size_excludes_multipart_overhead(create_api, last_size_bytes, expected_status):
    api = create_api(max_share_bytes=100_000)
    share = await api.create_draft()
    await api.upload_object(share, bytes(60_000))

    response = await api.upload_object(share, bytes(last_size_bytes))

    assert response.status_code == expected_status


async def test_object_over_the_count_limit_is_rejected_before_the_body_is_read(create_api):
    api = create_api(max_share_objects=1)
    share = await api.create_draft()
    await api.upload_object(share)

    assert (await upload_unreadable_body(api, share, 1000)).status_code == 413


async def test_rejected_upload_uses_no_quota(create_api):
    api = create_api(max_share_bytes=100_000, max_share_objects=2)
    share = await api.create_draft()
    await api.upload_object(share, bytes(50_000), share.media_object_id)
    await api.upload_object(share, bytes(50_000), share.media_object_id)

    assert (await api.upload_object(share, bytes(50_000))).status_code == 204


async def test_upload_without_content_length_is_rejected(api):
    share = await api.create_draft()

    assert (await api.upload_body(share, generate_unreadable_body())).status_code == 411


async def test_stalled_upload_times_out_and_leaves_no_file(create_api, storage_location):
    api = create_api(upload_idle_timeout_s=0.05)
    body = PausedBody()

    response = await api.upload_body(await api.create_draft(), body, body.headers)

    assert response.status_code == 408
    assert storage_location.list_entries() == []


async def test_preview_over_32_kilobytes_is_rejected(api):
    card = build_card(routeSvgPath="M0 0" + "L10 10" * 5400)

    assert (await api.save_preview(await api.create_draft(), card)).status_code == 413


async def test_oversized_json_is_rejected_before_the_body_is_read(api):
    share = await api.create_draft()

    response = await api.http.post(
        f"/shares/{share.id}/finalize",
        content=generate_unreadable_body(),
        headers={**share.owner_headers, "Content-Length": "64001"},
    )

    assert response.status_code == 413


async def test_finalize_accepts_the_ids_of_2000_objects(api, storage_location):
    share = await api.create_draft()
    await api.upload_object(share, MANIFEST, share.manifest_object_id)
    media_object_ids = [generate_id() for _ in range(1999)]
    for object_id in media_object_ids:
        (storage_location.directory / "shares" / share.id / object_id).touch()

    assert (await api.finalize_share(share, media_object_ids)).status_code == 200


async def test_share_over_the_hourly_limit_is_rejected_with_retry_after(create_api, table):
    api = create_api(max_shares_per_hour=2)
    await api.create_draft()
    await api.create_draft()

    response = await api.http.post("/shares")

    assert response.status_code == 429
    assert 3000 < int(response.headers["retry-after"]) <= 3600
    assert len(table.list_rows()) == 2


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 201),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 201),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
async def test_hourly_limit_applies_to_an_ipv4_address_or_an_ipv6_subnet(
    create_services, connect_api, first_address, second_address, expected_status
):
    services = create_services(max_shares_per_hour=1)
    await connect_api(services, first_address).create_draft()

    response = await connect_api(services, second_address).http.post("/shares")

    assert response.status_code == expected_status


async def test_low_free_space_rejects_an_upload_before_the_body_is_read(create_api):
    api = create_api(min_free_bytes=2**62)

    response = await upload_unreadable_body(api, await api.create_draft(), 1000)

    assert response.status_code == 507


async def test_revoke_works_with_low_free_space(api, create_api):
    share = await api.create_finalized_share()

    assert (await create_api(min_free_bytes=2**62).revoke_share(share)).status_code == 204


async def test_full_disk_rejects_an_upload_and_removes_the_partial_file(
    api, storage_location, monkeypatch
):
    async def fail_write(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(AsyncBufferedIOBase, "write", fail_write)

    response = await api.upload_object(await api.create_draft())

    assert response.status_code == 507
    assert storage_location.list_entries() == []
