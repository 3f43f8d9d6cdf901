import re
from datetime import UTC, datetime
from string import Formatter

import pytest

from app.models.enums import Locale
from app.services.translation import TEXTS_DIRECTORY, Translator, load_texts

SOURCE = "\n".join(
    path.read_text(encoding="utf-8")
    for path in TEXTS_DIRECTORY.parent.rglob("*")
    if path.suffix in {".py", ".html", ".txt"}
)
DEFINED_KEYS = {re.sub("_(one|other)$", "", key) for key in load_texts(Locale.DE)}


def get_placeholders_by_key(locale):
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in load_texts(locale).items()
    }


def test_both_languages_have_the_same_keys_and_placeholders():
    assert get_placeholders_by_key(Locale.EN) == get_placeholders_by_key(Locale.DE)


def test_every_key_in_the_source_has_a_text():
    used_keys = set(re.findall(r"""translate\w*\(\s*["'](\w+\.\w+)["']""", SOURCE))

    assert used_keys - DEFINED_KEYS == set()


def test_every_text_is_used():
    assert {key for key in DEFINED_KEYS if not re.search(f"[\"']{key}[\"']", SOURCE)} == set()


@pytest.mark.parametrize(
    ("locale", "rate", "expected"),
    [(Locale.DE, 90.0, "90,0\u00a0%"), (Locale.EN, 90.0, "90.0%"), (Locale.EN, None, "—")],
)
def test_rate_follows_the_language(locale, rate, expected):
    assert Translator(locale).format_rate(rate) == expected


def test_instants_are_shown_in_berlin_time():
    instant = datetime(2026, 6, 30, 22, 30, tzinfo=UTC)

    assert Translator(Locale.DE).format_date_time(instant) == "01.07.2026, 00:30"
