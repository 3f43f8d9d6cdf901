"""What the demo company consists of. All names and addresses are invented."""

from dataclasses import dataclass, field
from enum import Enum, auto

from app.models.enums import AreaKind, Locale

DEMO_ADMIN_EMAIL = "sabine.krueger@nordglanz.example"
DEMO_SITE_MANAGER_EMAIL = "jonas.petersen@nordglanz.example"
DEMO_FOREMAN_LINK_TOKEN = "demo-foreman-link-marek-kowalski-0123456789"
SECOND_FOREMAN_LINK_TOKEN = "demo-foreman-link-elena-popescu-01234567890"
DEMO_FOREMAN_PIN = "2468"

COMPANY_NAME = "Nordglanz Gebäudeservice GmbH"
ADMIN, JONAS, AYLIN = "Sabine Krüger", "Jonas Petersen", "Aylin Demir"
MAREK, ELENA = "Marek Kowalski", "Elena Popescu"
SITE_MANAGER_EMAILS = {JONAS: DEMO_SITE_MANAGER_EMAIL, AYLIN: "aylin.demir@nordglanz.example"}
HISTORY_MONTH_COUNT = 6


class Progress(Enum):
    """How far the rework of a defect has come."""

    OPEN = auto()
    IN_REVIEW = auto()
    RETURNED = auto()
    APPROVED = auto()
    APPROVED_LATE = auto()
    APPROVED_AFTER_RETURN = auto()


@dataclass(frozen=True)
class RecentInspection:
    area_name: str
    # 0 is a few hours ago.
    business_days_ago: int
    progress_by_label: dict[str, Progress] = field(default_factory=dict)


@dataclass(frozen=True)
class PropertyPlan:
    name: str
    address: str
    site_manager: str
    foreman: str
    contact_name: str
    recipients: dict[str, str]
    areas: dict[str, AreaKind]
    # The number of defects in each past month, oldest first.
    defect_counts: tuple[int, ...]
    # (area name, point label) of the points that fail in most months.
    recurring_defects: tuple[tuple[str, str], ...]
    recent_inspections: tuple[RecentInspection, ...]
    # The foreman left the property before its recent inspections, whose tasks have none.
    has_lost_foreman: bool = False
    area_in_progress: str | None = None
    target_rate: float | None = None
    report_locale: Locale = Locale.DE


HANSA_TOWER = PropertyPlan(
    name="Hansa Tower",
    address="Hafenstraße 12, Hamburg",
    site_manager=JONAS,
    foreman=MAREK,
    contact_name="Katrin Albers",
    recipients={
        "k.albers@hansa-tower.example": "Katrin Albers",
        "verwaltung@hansa-tower.example": "Hausverwaltung",
    },
    areas={
        "Empfang": AreaKind.OFFICE,
        "WC, 1. OG": AreaKind.RESTROOM,
        "WC, 2. OG": AreaKind.RESTROOM,
        "Treppenhaus A": AreaKind.STAIRWELL,
        "Treppenhaus B": AreaKind.STAIRWELL,
        "Teeküche, 3. OG": AreaKind.KITCHEN,
        "Großraumbüro": AreaKind.OFFICE,
    },
    defect_counts=(9, 7, 8, 5, 4, 3),
    recurring_defects=(
        ("WC, 2. OG", "Armaturen kalkfrei"),
        ("Treppenhaus B", "Stufen frei von Schmutz"),
    ),
    recent_inspections=(
        RecentInspection("Treppenhaus B", 3, {"Stufen frei von Schmutz": Progress.OPEN}),
        RecentInspection("Empfang", 2, {"Papierkörbe geleert": Progress.APPROVED}),
        RecentInspection(
            "WC, 1. OG",
            2,
            {"Waschbecken sauber": Progress.RETURNED, "Armaturen kalkfrei": Progress.IN_REVIEW},
        ),
    ),
    area_in_progress="WC, 2. OG",
    target_rate=95,
)

PARK_CLINIC = PropertyPlan(
    name="Parkklinik",
    address="Am Stadtpark 4, Hamburg",
    site_manager=JONAS,
    foreman=MAREK,
    contact_name="Dr. Henning Voß",
    recipients={},
    areas={
        "Besucher-WC": AreaKind.RESTROOM,
        "Aufnahme": AreaKind.OFFICE,
        "Stationsküche": AreaKind.KITCHEN,
        "Treppenhaus Ost": AreaKind.STAIRWELL,
        "Personal-WC": AreaKind.RESTROOM,
    },
    defect_counts=(6, 6, 5, 4, 3, 4),
    recurring_defects=(("Besucher-WC", "Seifenspender gefüllt"),),
    recent_inspections=(
        RecentInspection("Stationsküche", 2, {"Arbeitsfläche gewischt": Progress.IN_REVIEW}),
        RecentInspection("Treppenhaus Ost", 1),
        RecentInspection("Besucher-WC", 0, {"Seifenspender gefüllt": Progress.OPEN}),
    ),
    target_rate=95,
)

NORTH_CAMPUS = PropertyPlan(
    name="Campus Nord",
    address="Langenhorner Chaussee 210, Hamburg",
    site_manager=AYLIN,
    foreman=ELENA,
    contact_name="Tobias Brandt",
    recipients={"t.brandt@campus-nord.example": "Tobias Brandt"},
    areas={
        "Sekretariat": AreaKind.OFFICE,
        "Seminarraum 1": AreaKind.OFFICE,
        "Cafeteria": AreaKind.KITCHEN,
        "WC, Erdgeschoss": AreaKind.RESTROOM,
        "Haupttreppe": AreaKind.STAIRWELL,
    },
    defect_counts=(5, 4, 4, 3, 2, 1),
    recurring_defects=(("Cafeteria", "Abfallbehälter geleert"),),
    recent_inspections=(
        RecentInspection("Sekretariat", 4),
        RecentInspection("Seminarraum 1", 2, {"Schreibtische abgewischt": Progress.IN_REVIEW}),
        RecentInspection("Haupttreppe", 1),
    ),
)

RIVER_OFFICES = PropertyPlan(
    name="Elbkontor",
    address="Große Elbstraße 58, Hamburg",
    site_manager=AYLIN,
    foreman=ELENA,
    contact_name="Emily Carter",
    recipients={"facilities@elbkontor.example": "Emily Carter"},
    areas={
        "Büro, 1. OG": AreaKind.OFFICE,
        "Pantry": AreaKind.KITCHEN,
        "Gäste-WC": AreaKind.RESTROOM,
        "Tiefgarage": AreaKind.OTHER,
    },
    defect_counts=(4, 3, 3, 3, 2, 2),
    recurring_defects=(),
    recent_inspections=(
        RecentInspection("Büro, 1. OG", 0, {"Fensterbänke staubfrei": Progress.OPEN}),
    ),
    has_lost_foreman=True,
    report_locale=Locale.EN,
)

PROPERTY_PLANS = (HANSA_TOWER, PARK_CLINIC, NORTH_CAMPUS, RIVER_OFFICES)
