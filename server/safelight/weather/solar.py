import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

EPOCH = datetime(2000, 1, 1, tzinfo=UTC)
DAYS_PER_YEAR = 365.2425
AXIAL_TILT_RAD = math.radians(23.44)
MARCH_EQUINOX_YEAR_FRACTION = 80 / DAYS_PER_YEAR


@dataclass(frozen=True)
class SolarTime:
    year_fraction: float
    """0 at the start of 1 January."""
    hour: float
    """Local mean solar time; the sun is highest at 12."""
    is_daytime: bool


def compute_daylight_hours(lat: float, year_fraction: float) -> float:
    """Returns 0 during the polar night and 24 during the midnight sun."""
    declination = AXIAL_TILT_RAD * math.sin(
        math.tau * (year_fraction - MARCH_EQUINOX_YEAR_FRACTION)
    )
    cos_hour_angle = -math.tan(math.radians(lat)) * math.tan(declination)
    return 24 * math.acos(min(max(cos_hour_angle, -1), 1)) / math.pi


def compute_solar_time(lat: float, lon: float, time: datetime) -> SolarTime:
    elapsed_days = (time - EPOCH) / timedelta(days=1)
    year_fraction = elapsed_days / DAYS_PER_YEAR % 1
    hour = (elapsed_days * 24 + lon / 15) % 24
    half_daylight_hours = compute_daylight_hours(lat, year_fraction) / 2
    return SolarTime(
        year_fraction=year_fraction,
        hour=hour,
        is_daytime=-half_daylight_hours <= hour - 12 < half_daylight_hours,
    )
