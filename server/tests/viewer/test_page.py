from datetime import datetime
from html.parser import HTMLParser

import pytest

from tests.support.api import MANIFEST

ASSET_URL = "/viewer/assets/index-3f2a9c1b.css"


@pytest.fixture
def storage_backend():
    return "disk"


class Page(HTMLParser):
    def __init__(self, html):
        super().__init__()
        self.tag_names = []
        self.meta = {}
        self.title = ""
        self.feed(html)

    def handle_starttag(self, tag, attrs):
        self.tag_names.append(tag)
        attributes = dict(attrs)
        if "content" in attributes:
            self.meta[attributes.get("property") or attributes["name"]] = attributes["content"]

    def handle_data(self, data):
        if self.lasttag == "title":
            self.title += data.strip()


async def get_page(api, share):
    return Page((await api.http.get(f"/s/{share.id}")).text)


async def test_title_has_the_place_the_sport_and_three_numbers(api):
    page = await get_page(api, await api.create_finalized_share())

    expected_title = "Malbun · Hike · 13.4 km · 4:52:00 · 912 m climbed"
    assert page.title == page.meta["og:title"] == expected_title


async def test_description_has_the_date(api):
    page = await get_page(api, await api.create_finalized_share())

    assert "26 Sep 2026" in page.meta["og:description"]


async def test_image_url_uses_the_public_base_url_and_not_the_host_header(api):
    share = await api.create_finalized_share()

    page = await get_page(api, share)

    assert page.meta["og:image"] == f"https://safelight.example/s/{share.id}/preview.png"


async def test_page_has_no_canonical_url_that_would_drop_the_key(api):
    page = await get_page(api, await api.create_finalized_share())

    assert "og:url" not in page.meta


async def test_page_states_the_expiry(api):
    share = await api.create_finalized_share()
    expires_at = datetime.fromisoformat((await api.get_status(share)).json()["expiresAt"])

    page = await get_page(api, share)

    assert datetime.fromisoformat(page.meta["share-expires-at"]) == expires_at.replace(
        microsecond=0
    )


@pytest.mark.parametrize("place", ['"><script>', "</title><script>", "{{ 7 * 7 }}", "代々木公園"])
async def test_place_stays_text(api, place):
    page = await get_page(api, await api.create_finalized_share(place=place))

    assert page.meta["og:title"].startswith(f"{place} · ")
    assert page.title == page.meta["og:title"]
    assert "script" not in page.tag_names


async def test_revoked_share_gets_the_viewer_without_a_preview(api):
    share = await api.create_finalized_share()
    await api.revoke_share(share)

    page = await get_page(api, share)

    assert (page.title, page.meta) == ("Safelight", {"share-status": "gone"})
    assert "div" in page.tag_names


async def test_truncated_link_gets_the_viewer_with_status_404(api):
    response = await api.http.get("/s/truncated")

    assert response.status_code == 404
    assert Page(response.text).title == "Safelight"


async def test_share_without_a_card_has_a_page_and_no_image(api):
    share = await api.create_draft()
    await api.upload_object(share, MANIFEST, share.manifest_object_id)
    await api.finalize_share(share)

    assert (await get_page(api, share)).meta.keys() == {"share-expires-at"}
    assert (await api.http.get(f"/s/{share.id}/preview.png")).status_code == 404


async def test_card_is_served_as_png(api):
    share = await api.create_finalized_share()

    response = await api.http.get(f"/s/{share.id}/preview.png")

    assert response.headers["content-type"] == "image/png"
    assert response.content.startswith(b"\x89PNG")


@pytest.mark.parametrize("suffix", ["", "/preview.png"])
async def test_crawler_can_send_head(api, suffix):
    share = await api.create_finalized_share()

    assert (await api.http.head(f"/s/{share.id}{suffix}")).status_code == 200


async def test_content_security_policy_allows_no_other_origin(api):
    policy = (await api.http.get("/s/truncated")).headers["content-security-policy"]

    sources = {source for directive in policy.split(";") for source in directive.split()[1:]}

    assert sources == {"'none'", "'self'", "blob:"}


async def test_unbuilt_viewer_is_reported(create_api, tmp_path):
    response = await create_api(viewer_directory=tmp_path).http.get("/s/truncated")

    assert response.status_code == 503
    assert "VIEWER_DIRECTORY" in response.json()["detail"]


async def test_hashed_asset_is_cacheable(api):
    assert "immutable" in (await api.http.get(ASSET_URL)).headers["cache-control"]


async def test_unhashed_file_is_revalidated(api):
    assert (await api.http.get("/viewer/index.html")).headers["cache-control"] == "no-cache"


async def test_missing_asset_is_not_cacheable(api):
    response = await api.http.get("/viewer/assets/missing.js")

    assert (response.status_code, response.headers["cache-control"]) == (404, "no-store")


async def test_asset_is_compressed(api):
    assert (await api.http.get(ASSET_URL)).headers["content-encoding"] == "gzip"
