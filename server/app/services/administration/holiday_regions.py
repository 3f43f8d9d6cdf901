"""The regions whose public holidays a company can adopt."""

from datetime import date

import holidays

from app.models.enums import Locale
from app.schemas.holidays import Country, HolidayRegion

# Subdivision code -> German name, and the English name where it differs.
SUBDIVISION_NAMES: dict[Country, dict[str, tuple[str, ...]]] = {
    "DE": {
        "BW": ("Baden-Württemberg",),
        "BY": ("Bayern", "Bavaria"),
        "BE": ("Berlin",),
        "BB": ("Brandenburg",),
        "HB": ("Bremen",),
        "HH": ("Hamburg",),
        "HE": ("Hessen", "Hesse"),
        "MV": ("Mecklenburg-Vorpommern", "Mecklenburg-Western Pomerania"),
        "NI": ("Niedersachsen", "Lower Saxony"),
        "NW": ("Nordrhein-Westfalen", "North Rhine-Westphalia"),
        "RP": ("Rheinland-Pfalz", "Rhineland-Palatinate"),
        "SL": ("Saarland",),
        "SN": ("Sachsen", "Saxony"),
        "ST": ("Sachsen-Anhalt", "Saxony-Anhalt"),
        "SH": ("Schleswig-Holstein",),
        "TH": ("Thüringen", "Thuringia"),
    },
    "AT": {"": ("Österreich", "Austria")},
    "CH": {
        "AG": ("Aargau",),
        "AR": ("Appenzell Ausserrhoden",),
        "AI": ("Appenzell Innerrhoden",),
        "BL": ("Basel-Landschaft",),
        "BS": ("Basel-Stadt",),
        "BE": ("Bern",),
        "FR": ("Freiburg", "Fribourg"),
        "GE": ("Genf", "Geneva"),
        "GL": ("Glarus",),
        "GR": ("Graubünden", "Grisons"),
        "JU": ("Jura",),
        "LU": ("Luzern", "Lucerne"),
        "NE": ("Neuenburg", "Neuchâtel"),
        "NW": ("Nidwalden",),
        "OW": ("Obwalden",),
        "SH": ("Schaffhausen",),
        "SZ": ("Schwyz",),
        "SO": ("Solothurn",),
        "SG": ("St. Gallen",),
        "TI": ("Tessin", "Ticino"),
        "TG": ("Thurgau",),
        "UR": ("Uri",),
        "VD": ("Waadt", "Vaud"),
        "VS": ("Wallis", "Valais"),
        "ZG": ("Zug",),
        "ZH": ("Zürich", "Zurich"),
    },
}
REGIONS = [
    HolidayRegion(
        code=f"{country}-{subdivision}" if subdivision else country,
        country=country,
        name_de=names[0],
        name_en=names[-1],
    )
    for country, names_by_subdivision in SUBDIVISION_NAMES.items()
    for subdivision, names in names_by_subdivision.items()
]
LANGUAGE_BY_LOCALE = {Locale.DE: "de", Locale.EN: "en_US"}


def compute_public_holidays(region_code: str, years: range, locale: Locale) -> dict[date, str]:
    country, _, subdivision = region_code.partition("-")
    calendar = holidays.country_holidays(
        country,
        subdiv=subdivision or None,
        years=years,
        language=LANGUAGE_BY_LOCALE[locale],
        # Some cantons treat days as public holidays that their law does not name as such.
        categories=("public", "de_facto") if country == "CH" else ("public",),
    )
    return dict(calendar)
