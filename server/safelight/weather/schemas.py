from enum import StrEnum

from pydantic import Field

from safelight.schemas import ApiModel


class WeatherCondition(StrEnum):
    """A code that clients translate. A cloudless sky is `sunny` by day and `clear` by night."""

    SUNNY = "sunny"
    CLEAR = "clear"
    PARTLY_CLOUDY = "partlyCloudy"
    CLOUDY = "cloudy"
    RAIN = "rain"
    SNOW = "snow"


class TypicalWeather(ApiModel):
    """Long-term averages for a position, season and hour; not a measurement of that day."""

    temp_c: float = Field(description="Air temperature in degrees Celsius.")
    condition: WeatherCondition
    wind_kph: float = Field(description="Wind speed 10 m above the ground in km/h.")
    attribution: str = Field(description="Credit to display with the values.")
