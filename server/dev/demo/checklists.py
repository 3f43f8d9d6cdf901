"""The demo's checklists, and the defects that can be found at their points."""

from dataclasses import dataclass

from app.models.enums import AreaKind
from dev.demo.images import Scene
from dev.demo.restroom_scenes import draw_basin, draw_floor, draw_mirror, draw_soap_dispenser
from dev.demo.room_scenes import draw_bin, draw_desk, draw_stairs, draw_window_sill, draw_worktop


@dataclass(frozen=True)
class Defect:
    scene: Scene
    notes: tuple[str, ...]
    # The left, top, right and bottom of a circle drawn on the photo, as fractions of its size.
    circle: tuple[float, float, float, float] | None = None


FLOOR = Defect(draw_floor, ("Flecken vor der Tür", "Laufspuren, nicht gewischt"))
BIN = Defect(draw_bin, ("Nicht geleert", "Behälter quillt über"))
SILL = Defect(draw_window_sill, ("Staub auf der Fensterbank", "Staub und tote Insekten"))
TAPS = Defect(
    draw_basin, ("Kalk an der linken Armatur", "Kalkrand am Sockel"), (0.35, 0.49, 0.61, 0.68)
)
STEPS = Defect(
    draw_stairs, ("Sand auf den unteren Stufen", "Getränkeflecken"), (0.27, 0.51, 0.68, 0.73)
)

CHECKLISTS: dict[AreaKind, dict[str, Defect | None]] = {
    AreaKind.RESTROOM: {
        "Boden sauber und trocken": FLOOR,
        "WC-Becken und Sitze sauber": None,
        "Armaturen kalkfrei": TAPS,
        "Spiegel streifenfrei": Defect(draw_mirror, ("Schlieren und Spritzer",)),
        "Seifenspender gefüllt": Defect(draw_soap_dispenser, ("Spender leer",)),
        "Papierhandtücher aufgefüllt": None,
        "Abfallbehälter geleert": BIN,
        "Fliesen ohne Spritzer": None,
        "Waschbecken sauber": Defect(draw_basin, ("Ränder im Becken", "Schmutz am Abfluss")),
    },
    AreaKind.STAIRWELL: {
        "Stufen frei von Schmutz": STEPS,
        "Podeste gewischt": FLOOR,
        "Handläufe sauber": None,
        "Fensterbänke staubfrei": SILL,
        "Lichtschalter ohne Griffspuren": None,
        "Eingangstür streifenfrei": None,
        "Aufzug sauber": None,
        "Leuchten ohne Spinnweben": None,
    },
    AreaKind.KITCHEN: {
        "Arbeitsfläche gewischt": Defect(draw_worktop, ("Kaffeeflecken und Krümel",)),
        "Spüle kalkfrei": None,
        "Fronten ohne Griffspuren": None,
        "Mikrowelle innen sauber": None,
        "Kaffeemaschine gereinigt": None,
        "Tische abgewischt": None,
        "Abfallbehälter geleert": BIN,
        "Boden sauber": FLOOR,
    },
    AreaKind.OFFICE: {
        "Boden sauber": FLOOR,
        "Schreibtische abgewischt": Defect(draw_desk, ("Kaffeeränder am Fensterplatz",)),
        "Stühle staubfrei": None,
        "Papierkörbe geleert": BIN,
        "Türen ohne Griffspuren": None,
        "Lichtschalter sauber": None,
        "Fensterbänke staubfrei": SILL,
        "Heizkörper staubfrei": None,
        "Keine Spinnweben": None,
        "Glasflächen streifenfrei": None,
    },
    AreaKind.OTHER: {},
}
