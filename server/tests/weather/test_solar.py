from datetime import UTC, datetime

import pytest

from safelight.weather.solar import compute_solar_time

TROMSO = (69.7, 19.0)


def test_solar_hour_advances_one_hour_for_15_degrees_east():
    time = datetime(2025, 3, 1, 22, tzinfo=UTC)

    assert compute_solar_time(0, 45, time).hour == pytest.approx(1)


def test_midnight_sun_is_daytime():
    assert compute_solar_time(*TROMSO, datetime(2025, 6, 21, 23, tzinfo=UTC)).is_daytime


def test_noon_in_the_polar_night_is_not_daytime():
    assert not compute_solar_time(*TROMSO, datetime(2025, 12, 21, 11, tzinfo=UTC)).is_daytime
