from dataclasses import replace

import pytest

from safelight.shares.identifiers import generate_id
from tests.support.builders import build_card

OWNER_REQUESTS = {
    "upload": lambda api, share: api.upload_object(share),
    "preview": lambda api, share: api.save_preview(share, build_card()),
    "finalize": lambda api, share: api.finalize_share(share),
    "status": lambda api, share: api.get_status(share),
    "revoke": lambda api, share: api.revoke_share(share),
}
PUBLIC_REQUESTS = {
    "page": lambda api, share: api.http.get(f"/s/{share.id}"),
    "card": lambda api, share: api.http.get(f"/s/{share.id}/preview.png"),
    "manifest": lambda api, share: api.get_manifest(share),
    "object": lambda api, share: api.get_object(share, share.media_object_id),
}
ALL_REQUESTS = OWNER_REQUESTS | PUBLIC_REQUESTS


@pytest.fixture
def storage_backend():
    return "disk"


@pytest.mark.parametrize("route", OWNER_REQUESTS)
async def test_secret_of_another_share_is_unauthorized(api, table, route):
    share = await api.create_draft()
    other_share = await api.create_draft()
    expected_rows = table.list_rows()

    response = await OWNER_REQUESTS[route](api, replace(other_share, id=share.id))

    assert response.status_code == 401
    assert table.list_rows() == expected_rows


@pytest.mark.parametrize("route", OWNER_REQUESTS)
async def test_missing_secret_is_unauthorized(api, route):
    async def remove_authorization(request):
        del request.headers["Authorization"]

    share = await api.create_draft()
    api.http.event_hooks["request"].append(remove_authorization)

    response = await OWNER_REQUESTS[route](api, share)

    assert response.status_code == 401
    assert response.headers["www-authenticate"] == "Bearer"


async def test_wrong_secret_takes_precedence_over_an_invalid_card(api):
    share = replace(await api.create_draft(), owner_secret="wrong")

    assert (await api.save_preview(share, {})).status_code == 401


async def test_stored_hash_is_not_a_credential(api, table):
    share = await api.create_draft()
    [row] = table.list_rows()

    response = await api.get_status(replace(share, owner_secret=row["owner_secret_hash"]))

    assert response.status_code == 401


async def test_non_ascii_secret_is_unauthorized(api):
    share = await api.create_draft()

    response = await api.http.get(f"/shares/{share.id}", headers={"Authorization": b"Bearer \xe9"})

    assert response.status_code == 401


@pytest.mark.parametrize("route", ALL_REQUESTS)
async def test_unknown_share_is_gone(api, route):
    share = replace(await api.create_draft(), id=generate_id())

    assert (await ALL_REQUESTS[route](api, share)).status_code == 410


@pytest.mark.parametrize("route", ALL_REQUESTS)
async def test_expired_share_is_gone_before_the_cleanup_runs(api, table, route):
    share = await api.create_finalized_share()
    table.expire_share(share.id)

    assert (await ALL_REQUESTS[route](api, share)).status_code == 410


@pytest.mark.parametrize("route", ALL_REQUESTS)
async def test_revoked_share_is_gone(api, route):
    share = await api.create_finalized_share()
    await api.revoke_share(share)

    assert (await ALL_REQUESTS[route](api, share)).status_code == 410


@pytest.mark.parametrize("route", ALL_REQUESTS)
async def test_share_is_gone_while_its_objects_are_being_deleted(api, table, route):
    share = await api.create_finalized_share()
    table.mark_revoked(share.id)

    assert (await ALL_REQUESTS[route](api, share)).status_code == 410


@pytest.mark.parametrize("route", PUBLIC_REQUESTS)
async def test_draft_is_gone_on_public_routes(api, route):
    share = await api.create_draft()
    await api.upload_object(share, object_id=share.media_object_id)
    await api.save_preview(share, build_card())

    assert (await PUBLIC_REQUESTS[route](api, share)).status_code == 410


@pytest.mark.parametrize("route", PUBLIC_REQUESTS)
async def test_public_response_has_the_privacy_headers(api, route):
    share = await api.create_finalized_share()

    headers = (await PUBLIC_REQUESTS[route](api, share)).headers

    assert headers["cache-control"] == "no-store"
    assert headers["x-content-type-options"] == "nosniff"
    assert headers["referrer-policy"] == "no-referrer"
    assert headers["x-robots-tag"] == "noindex"
    assert headers["content-security-policy"].startswith("default-src 'none';")
    assert "set-cookie" not in headers
