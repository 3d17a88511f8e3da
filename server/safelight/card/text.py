"""Formats a card in English. Numbers round as in the app's `core/format`."""

from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

from safelight.shares.schemas import PreviewCard

MISSING_VALUE = "\N{EN DASH}"
SEPARATOR = " \N{MIDDLE DOT} "
METERS_PER_DISTANCE_UNIT = {"km": 1000, "mi": 1609.344}
METERS_PER_ELEVATION_UNIT = {"m": 1, "ft": 0.3048}


class Statistic(NamedTuple):
    value: str
    label: str


def format_number(value: float, fraction_digits: int = 0) -> str:
    rounded = Decimal(value).quantize(Decimal(1).scaleb(-fraction_digits), ROUND_HALF_UP)
    return f"{rounded:,}"


def format_distance(card: PreviewCard) -> Statistic:
    """Use three significant digits below 100: 5.21, 52.8, 161."""
    if card.distance_m is None:
        return Statistic(MISSING_VALUE, card.units)
    distance = card.distance_m / METERS_PER_DISTANCE_UNIT[card.units]
    if distance < 9.995:
        return Statistic(format_number(distance, 2), card.units)
    return Statistic(format_number(distance, 1 if distance < 99.95 else 0), card.units)


def format_duration(card: PreviewCard) -> Statistic:
    total_minutes, seconds = divmod(int(card.duration_s + 0.5), 60)
    hours, minutes = divmod(total_minutes, 60)
    value = f"{hours}:{minutes:02}:{seconds:02}" if hours else f"{minutes}:{seconds:02}"
    return Statistic(value, "time")


def format_ascent(card: PreviewCard) -> Statistic:
    unit = "m" if card.units == "km" else "ft"
    label = f"{unit} climbed"
    if card.ascent_m is None:
        return Statistic(MISSING_VALUE, label)
    return Statistic(format_number(card.ascent_m / METERS_PER_ELEVATION_UNIT[unit]), label)


def format_date(card: PreviewCard) -> str:
    return f"{card.date.day} {card.date:%b} {card.date.year}"


def format_title(card: PreviewCard) -> str:
    """Include the totals, because some messengers hide the description."""
    parts = [card.place, card.sport.title()]
    if card.distance_m is not None:
        parts.append(" ".join(format_distance(card)))
    parts.append(format_duration(card).value)
    if card.ascent_m is not None:
        parts.append(" ".join(format_ascent(card)))
    return SEPARATOR.join(part for part in parts if part)


def format_description(card: PreviewCard) -> str:
    return f"{card.sport.title()}{SEPARATOR}{format_date(card)}. Watch the story in your browser."
