import asyncio
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass, field

from httpx2 import AsyncClient, Response

from safelight.shares.identifiers import generate_id
from tests.support.builders import MULTIPART_CONTENT_TYPE, build_card, build_multipart_body

MANIFEST = b"encrypted manifest"
MEDIA = b"encrypted photo"


@dataclass(frozen=True)
class OwnedShare:
    id: str
    owner_secret: str
    manifest_object_id: str = field(default_factory=generate_id)
    media_object_id: str = field(default_factory=generate_id)

    @property
    def owner_headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.owner_secret}"}


class PausedBody:
    """A multipart body that stops halfway until `resume` is set."""

    def __init__(self, content: bytes = MEDIA) -> None:
        self._body = build_multipart_body(content)
        self.headers = {"Content-Length": str(len(self._body))}
        self.paused = asyncio.Event()
        self.resume = asyncio.Event()

    async def __aiter__(self) -> AsyncIterator[bytes]:
        midpoint = len(self._body) // 2
        yield self._body[:midpoint]
        self.paused.set()
        await self.resume.wait()
        yield self._body[midpoint:]


@dataclass(frozen=True)
class ShareApi:
    """Makes the requests that the app makes."""

    http: AsyncClient

    async def create_draft(self) -> OwnedShare:
        body = (await self.http.post("/shares")).raise_for_status().json()
        return OwnedShare(body["id"], body["ownerSecret"])

    async def create_finalized_share(self, **card_overrides: object) -> OwnedShare:
        share = await self.create_draft()
        (await self.upload_object(share, MANIFEST, share.manifest_object_id)).raise_for_status()
        (await self.upload_object(share, MEDIA, share.media_object_id)).raise_for_status()
        (await self.save_preview(share, build_card(**card_overrides))).raise_for_status()
        (await self.finalize_share(share, [share.media_object_id])).raise_for_status()
        return share

    async def upload_object(
        self, share: OwnedShare, content: bytes = MEDIA, object_id: str | None = None
    ) -> Response:
        return await self.upload_body(share, build_multipart_body(content), object_id=object_id)

    async def upload_body(
        self,
        share: OwnedShare,
        body: bytes | PausedBody | AsyncIterator[bytes],
        headers: dict[str, str] | None = None,
        object_id: str | None = None,
    ) -> Response:
        return await self.http.put(
            f"/shares/{share.id}/objects/{object_id or generate_id()}",
            content=body,
            headers={
                "Content-Type": MULTIPART_CONTENT_TYPE,
                **share.owner_headers,
                **(headers or {}),
            },
        )

    async def start_paused_upload(
        self, share: OwnedShare, body: PausedBody, object_id: str | None = None
    ) -> asyncio.Task[Response]:
        """Return when half of `body` has been read."""
        task = asyncio.create_task(self.upload_body(share, body, body.headers, object_id))
        await asyncio.wait_for(body.paused.wait(), timeout=30)
        return task

    async def save_preview(self, share: OwnedShare, card: dict[str, object]) -> Response:
        url = f"/shares/{share.id}/preview"
        return await self.http.put(url, json=card, headers=share.owner_headers)

    async def finalize_share(
        self, share: OwnedShare, media_object_ids: Sequence[str] = ()
    ) -> Response:
        return await self.http.post(
            f"/shares/{share.id}/finalize",
            json={"manifestObjectId": share.manifest_object_id, "mediaObjectIds": media_object_ids},
            headers=share.owner_headers,
        )

    async def get_status(self, share: OwnedShare) -> Response:
        return await self.http.get(f"/shares/{share.id}", headers=share.owner_headers)

    async def revoke_share(self, share: OwnedShare) -> Response:
        return await self.http.delete(f"/shares/{share.id}", headers=share.owner_headers)

    async def get_manifest(self, share: OwnedShare) -> Response:
        return await self.http.get(f"/shares/{share.id}/manifest")

    async def get_object(self, share: OwnedShare, object_id: str) -> Response:
        return await self.http.get(f"/shares/{share.id}/objects/{object_id}")
