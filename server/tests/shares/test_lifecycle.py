import hashlib
import random
import re
from datetime import datetime, timedelta

import pytest

from safelight.shares.identifiers import generate_id
from tests.support.api import MANIFEST, MEDIA


async def test_create_returns_an_id_a_secret_and_an_expiry(api):
    response = await api.http.post("/shares")

    assert response.status_code == 201
    assert response.json().keys() == {"id", "ownerSecret", "expiresAt"}
    assert re.fullmatch(r"[A-Za-z0-9_-]{22}", response.json()["id"])


async def test_share_expires_thirty_days_after_creation(api, table):
    response = await api.http.post("/shares")

    [row] = table.list_rows()
    expires_at = datetime.fromisoformat(response.json()["expiresAt"])
    assert expires_at - row["created_at"] == timedelta(days=30)


async def test_only_the_hash_of_the_owner_secret_is_stored(api, table):
    share = await api.create_draft()

    [row] = table.list_rows()
    assert row["owner_secret_hash"] == hashlib.sha256(share.owner_secret.encode()).hexdigest()
    assert share.owner_secret not in str(row)


async def test_finalized_share_serves_its_manifest(api):
    share = await api.create_finalized_share()

    assert (await api.get_manifest(share)).content == MANIFEST


async def test_finalized_share_serves_its_media(api):
    share = await api.create_finalized_share()

    response = await api.get_object(share, share.media_object_id)

    assert response.content == MEDIA
    assert response.headers["content-type"] == "application/octet-stream"
    assert response.headers["content-length"] == str(len(MEDIA))


async def test_object_of_several_chunks_is_returned_unchanged(api):
    content = random.Random(1).randbytes(4 * 1024 * 1024 + 16)
    share = await api.create_draft()
    await api.upload_object(share, content, share.manifest_object_id)
    await api.finalize_share(share)

    assert (await api.get_manifest(share)).content == content


async def test_object_that_finalize_did_not_list_is_not_served(api):
    share = await api.create_draft()
    await api.upload_object(share, MANIFEST, share.manifest_object_id)
    await api.upload_object(share, MEDIA, share.media_object_id)
    await api.finalize_share(share)

    assert (await api.get_object(share, share.media_object_id)).status_code == 404


async def test_object_is_not_served_through_another_share(api):
    share = await api.create_finalized_share()
    other_share = await api.create_finalized_share()

    assert (await api.get_object(other_share, share.media_object_id)).status_code == 404


async def test_repeated_object_id_is_rejected_and_keeps_the_first_content(api):
    share = await api.create_draft()
    await api.upload_object(share, MANIFEST, share.manifest_object_id)

    response = await api.upload_object(share, b"replacement", share.manifest_object_id)

    await api.finalize_share(share)
    assert response.status_code == 409
    assert (await api.get_manifest(share)).content == MANIFEST


async def test_finalized_share_rejects_uploads(api):
    share = await api.create_finalized_share()

    assert (await api.upload_object(share)).status_code == 409


async def test_finalize_is_idempotent(api):
    share = await api.create_finalized_share()

    response = await api.finalize_share(share, [share.media_object_id])

    assert response.status_code == 200
    assert response.json() == (await api.get_status(share)).json()


async def test_finalize_cannot_change_a_finalized_share(api):
    share = await api.create_finalized_share()

    assert (await api.finalize_share(share, [])).status_code == 409


async def test_finalize_rejects_an_absent_manifest(api):
    share = await api.create_draft()

    assert (await api.finalize_share(share)).status_code == 409


async def test_finalize_names_an_absent_media_object_and_keeps_the_draft(api):
    share = await api.create_draft()
    await api.upload_object(share, MANIFEST, share.manifest_object_id)
    absent_id = generate_id()

    response = await api.finalize_share(share, [absent_id])

    assert response.status_code == 409
    assert absent_id in response.json()["detail"]
    assert (await api.get_status(share)).json()["isFinalized"] is False


async def test_each_manifest_request_counts_a_view(api):
    share = await api.create_finalized_share()

    await api.get_manifest(share)
    await api.get_manifest(share)

    assert (await api.get_status(share)).json()["viewCount"] == 2


async def test_page_card_and_media_requests_count_no_view(api):
    share = await api.create_finalized_share()

    await api.http.get(f"/s/{share.id}")
    await api.http.get(f"/s/{share.id}/preview.png")
    await api.get_object(share, share.media_object_id)

    assert (await api.get_status(share)).json()["viewCount"] == 0


async def test_revoke_leaves_nothing_in_the_table_or_the_storage(api, table, storage_location):
    share = await api.create_finalized_share()

    response = await api.revoke_share(share)

    assert response.status_code == 204
    assert table.list_rows() == []
    assert storage_location.list_entries() == []


async def test_revoke_keeps_other_shares(api):
    share = await api.create_finalized_share()

    await api.revoke_share(await api.create_finalized_share())

    assert (await api.get_manifest(share)).content == MANIFEST


async def test_failed_revoke_hides_the_share_and_keeps_its_row(api, services, table, monkeypatch):
    async def fail_deletion(share_id):
        raise OSError("storage is unavailable")

    share = await api.create_finalized_share()
    monkeypatch.setattr(services.storage, "delete_objects", fail_deletion)

    with pytest.raises(OSError, match="storage is unavailable"):
        await api.revoke_share(share)

    assert (await api.get_manifest(share)).status_code == 410
    assert len(table.list_rows()) == 1


async def test_repeated_revoke_finishes_an_interrupted_deletion(api, table, storage_location):
    share = await api.create_finalized_share()
    table.mark_revoked(share.id)

    response = await api.revoke_share(share)

    assert response.status_code == 410
    assert table.list_rows() == []
    assert storage_location.list_entries() == []
