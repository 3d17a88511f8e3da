import json
import math

import pytest
from hypothesis import given, strategies

from safelight.shares.multipart import FileFieldParser
from tests.support.builders import MULTIPART_CONTENT_TYPE, build_card, build_multipart_body

VALID_BODY = build_multipart_body(b"content")


@pytest.fixture
def storage_backend():
    return "disk"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("sport", "swim"),
        ("date", "26.09.2026"),
        ("date", "2026-02-30"),
        ("date", "2026-09-26T00:00:00Z"),
        ("date", 0),
        ("place", "x" * 81),
        ("place", "\ud83d"),
        ("distanceM", math.nan),
        ("distanceM", -1),
        ("distanceM", "12"),
        ("durationS", math.inf),
        ("durationS", None),
        ("ascentM", 1e300),
        ("units", "yd"),
        ("routeSvgPath", "L0 0"),
        ("routeSvgPath", "M0 0L1001 0"),
        ("routeSvgPath", "M0 0L-1 0"),
        ("routeSvgPath", "M0 0L5"),
        ("routeSvgPath", "M0 0C1 1 2 2 3 3"),
        ("routeSvgPath", 'M0 0"/><script>'),
        ("distance_m", 1),
        ("photoUrl", "unknown field"),
    ],
)
async def test_invalid_card_is_rejected_naming_the_field(api, field, value):
    share = await api.create_draft()

    response = await api.http.put(
        f"/shares/{share.id}/preview",
        content=json.dumps(build_card(**{field: value})),
        headers={**share.owner_headers, "Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert [error["loc"] for error in response.json()["detail"]] == [["body", field]]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("place", ""),
        ("place", "\N{SNOW CAPPED MOUNTAIN}" * 80),
        ("distanceM", None),
        ("ascentM", None),
        ("routeSvgPath", ""),
        ("routeSvgPath", "M 0,0 L 1000.0,12.5 M3 4L5 6"),
    ],
)
async def test_valid_card_is_stored(api, table, field, value):
    response = await api.save_preview(await api.create_draft(), build_card(**{field: value}))

    assert response.status_code == 204
    assert table.list_rows()[0]["preview_card"][field] == value


async def test_control_characters_in_a_place_become_spaces(api, table):
    await api.save_preview(await api.create_draft(), build_card(place=" Punta\r\nCarretas\0"))

    assert table.list_rows()[0]["preview_card"]["place"] == "Punta Carretas"


@pytest.mark.parametrize("object_id", ["short", "." * 22, "a" * 23, "a" * 22 + "%0A"])
async def test_malformed_object_id_is_rejected(api, object_id):
    response = await api.upload_object(await api.create_draft(), object_id=object_id)

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["path", "objectId"]


async def test_malformed_share_id_is_rejected(api):
    response = await api.http.get("/shares/short/manifest")

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["path", "id"]


@pytest.mark.parametrize(
    ("content_type", "body"),
    [
        pytest.param("application/octet-stream", b"content", id="not multipart"),
        pytest.param("multipart/form-data", VALID_BODY, id="no boundary"),
        pytest.param(MULTIPART_CONTENT_TYPE, b"content", id="no part"),
        pytest.param(MULTIPART_CONTENT_TYPE, build_multipart_body(b"x", "photo"), id="other field"),
        pytest.param(MULTIPART_CONTENT_TYPE, VALID_BODY[:-4] + b"\r\n" + VALID_BODY[17:], id="two"),
        pytest.param(MULTIPART_CONTENT_TYPE, VALID_BODY[:-10], id="truncated"),
        pytest.param(MULTIPART_CONTENT_TYPE, b"--test-boundary\r\n(: x\r\n", id="invalid header"),
    ],
)
async def test_malformed_upload_is_rejected_and_stores_nothing(
    api, storage_location, content_type, body
):
    response = await api.upload_body(await api.create_draft(), body, {"Content-Type": content_type})

    assert response.status_code == 422
    assert "file" in response.json()["detail"]
    assert storage_location.list_entries() == []


@given(
    fragments=strategies.lists(
        strategies.binary() | strategies.sampled_from([b"\r\n", b"--", b"\r\n--test-bound"])
    ),
    chunk_size=strategies.integers(1, 200),
)
def test_file_content_is_independent_of_chunk_boundaries(fragments, chunk_size):
    content = b"".join(fragments)
    body = build_multipart_body(content)
    parser = FileFieldParser(MULTIPART_CONTENT_TYPE)

    chunks = [body[start : start + chunk_size] for start in range(0, len(body), chunk_size)]

    assert b"".join(map(parser.parse_chunk, chunks)) == content
