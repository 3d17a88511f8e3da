import re
import shutil

import pytest


@pytest.fixture
def storage_backend():
    return "disk"


def stop_and_read_log(server, offset):
    server.process.terminate()
    server.process.wait()
    return server.read_log()[offset:]


async def test_request_is_logged_as_route_template_status_and_duration(start_server):
    server, api = start_server()

    await api.get_manifest(await api.create_finalized_share())

    log = stop_and_read_log(server, offset=0)
    assert re.search(r"GET /shares/\{id\}/manifest 200 \d+\.\dms", log)


async def test_log_has_no_address_query_id_secret_or_place(start_server):
    server, api = start_server()
    startup_log_length = len(server.read_log())

    share = await api.create_finalized_share()
    await api.http.get(f"/s/{share.id}?ref=messenger")
    await api.http.get(f"/unknown/{share.id}")
    await api.http.get("/weather", params={"lat": 47.1023, "lon": 9.6, "t": "2026-09-26T08:00:00Z"})

    log = stop_and_read_log(server, startup_log_length)
    assert "GET /weather 200" in log
    private_values = ["127.0.0.1", "47.1023", "messenger", "Malbun", share.id, share.owner_secret]
    assert [value for value in private_values if value in log] == []


async def test_traceback_has_no_share_id(start_server, storage_location):
    server, api = start_server()
    share = await api.create_draft()
    shutil.rmtree(storage_location.directory / "shares")

    await api.upload_object(share)

    log = stop_and_read_log(server, offset=0)
    assert "FileNotFoundError" in log
    assert share.id not in log
