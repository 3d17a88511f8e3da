import pytest

VALID_QUERY = {"lat": "47.1", "lon": "9.6", "t": "2025-09-26T08:00:00Z"}


@pytest.fixture
def storage_backend():
    return "disk"


async def request_weather(api, **overrides):
    return await api.http.get("/weather", params={**VALID_QUERY, **overrides})


async def test_response_has_the_four_documented_fields(api):
    response = await request_weather(api)

    assert response.status_code == 200
    assert set(response.json()) == {"tempC", "condition", "windKph", "attribution"}


@pytest.mark.parametrize("credit", ["Legates & Willmott", "TU Wien", "Mapzen", "Copernicus"])
async def test_attribution_credits_each_source(api, credit):
    response = await request_weather(api)

    assert credit in response.json()["attribution"]


async def test_utc_offset_of_the_time_does_not_change_the_result(api):
    utc_response = await request_weather(api, t="2025-09-26T08:00:00.000Z")
    local_response = await request_weather(api, t="2025-09-26T10:00:00+02:00")

    assert local_response.json() == utc_response.json()


@pytest.mark.parametrize(
    "overrides",
    [
        {"lat": "90", "lon": "180"},
        {"lat": "-90", "lon": "-180"},
        {"t": "0001-01-01T00:00:00+14:00"},
        {"t": "9999-12-31T23:59:59-12:00"},
        {"t": "2024-02-29T12:00:00Z"},
    ],
)
async def test_boundary_input_is_accepted(api, overrides):
    response = await request_weather(api, **overrides)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("lat", "90.1"),
        ("lat", "-90.1"),
        ("lon", "180.1"),
        ("lon", "-180.1"),
        ("lat", "nan"),
        ("lon", "inf"),
        ("lat", "1e999"),
        ("lat", "47,1"),
        ("lon", ""),
        ("t", "nan"),
        ("t", "yesterday"),
        ("t", "2025-02-30T08:00:00Z"),
        ("t", "2025-09-26T08:00:00"),
    ],
)
async def test_invalid_input_gets_422_naming_the_parameter(api, name, value):
    response = await request_weather(api, **{name: value})

    assert response.status_code == 422
    assert [error["loc"] for error in response.json()["detail"]] == [["query", name]]


async def test_missing_parameters_get_422(api):
    response = await api.http.get("/weather")

    assert response.status_code == 422


async def test_rejected_coordinates_are_not_logged(start_server):
    server, api = start_server()

    await request_weather(api, lat="97.1234", lon="9.5678")

    server.process.terminate()
    server.process.wait()
    log = server.read_log()
    assert "GET /weather 422" in log
    assert "97.1234" not in log
    assert "9.5678" not in log
