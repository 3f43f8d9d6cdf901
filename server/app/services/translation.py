"""German and English texts and formats of everything that the server writes for people.

Texts live in app/texts/<locale>/<namespace>.toml. The key of a text is "<namespace>.<name>", and
its placeholders are those of `str.format`.
"""

import tomllib
from dataclasses import dataclass
from datetime import date, datetime
from functools import cache
from pathlib import Path

from babel.dates import format_date, format_datetime
from babel.numbers import format_decimal

from app.models.enums import Locale
from app.services.calendar import BERLIN, get_month_start

TEXTS_DIRECTORY = Path(__file__).parents[1] / "texts"
NO_VALUE = "—"


@dataclass(frozen=True)
class Figure:
    """A formatted number with its translated label."""

    value: str
    label: str


@cache
def load_texts(locale: Locale) -> dict[str, str]:
    return {
        f"{path.stem}.{name}": text
        for path in (TEXTS_DIRECTORY / locale).glob("*.toml")
        for name, text in tomllib.loads(path.read_text(encoding="utf-8")).items()
    }


@dataclass(frozen=True)
class Translator:
    locale: Locale

    def translate(self, key: str, **values: object) -> str:
        return load_texts(self.locale)[key].format(**values)

    def translate_plural(self, key: str, count: int, **values: object) -> str:
        """Choose between the texts "<key>_one" and "<key>_other", which can use {count}."""
        suffix = "one" if count == 1 else "other"
        return self.translate(f"{key}_{suffix}", count=self.format_integer(count), **values)

    def format_integer(self, value: int) -> str:
        return format_decimal(value, locale=self.locale)

    def format_decimal(self, value: float | None) -> str:
        return NO_VALUE if value is None else format_decimal(value, "0.0", locale=self.locale)

    def format_rate(self, rate: float | None) -> str:
        if rate is None:
            return NO_VALUE
        return self.translate("formats.rate", value=self.format_decimal(rate))

    def format_date(self, day: date) -> str:
        return self._format(day, "formats.date")

    def format_short_date(self, day: date) -> str:
        return self._format(day, "formats.short_date")

    def format_date_time(self, instant: datetime) -> str:
        return self._format(instant, "formats.date_time")

    def format_short_date_time(self, instant: datetime) -> str:
        return self._format(instant, "formats.short_date_time")

    def format_month(self, month: str) -> str:
        return self._format(get_month_start(month), "formats.month")

    def format_short_month(self, month: str) -> str:
        return self._format(get_month_start(month), "formats.short_month")

    def _format(self, value: date, pattern_key: str) -> str:
        """An instant is shown in Berlin time."""
        pattern = self.translate(pattern_key)
        if isinstance(value, datetime):
            return format_datetime(value, pattern, tzinfo=BERLIN, locale=self.locale)
        return format_date(value, pattern, locale=self.locale)
