"""An A4 document with text and shape primitives. Units are points from the top left corner."""

import re
import unicodedata
from collections.abc import Sequence
from contextlib import closing
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from typing import Literal, cast

from fpdf import FPDF
from fpdf.enums import MethodReturnValue
from fpdf.fonts import TTFFont

from app.services import palette

PAGE_WIDTH = 595.28
PAGE_HEIGHT = 841.89
LINE_SPACING = 1.35

FONT_DIRECTORY = Path(__file__).parents[2] / "assets" / "fonts"
# Inter covers Latin, Greek and Cyrillic.
FALLBACK_FONTS = ("NotoSansArabic-Regular", "NotoEmoji-Regular")
MISSING_GLYPH = "□"


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: str = palette.TEXT
    is_bold: bool = False

    @property
    def line_height(self) -> float:
        return self.size * LINE_SPACING


@dataclass(frozen=True)
class Box:
    x: float
    y: float
    width: float
    height: float

    def expand(self, margin: float) -> "Box":
        return Box(
            self.x - margin, self.y - margin, self.width + 2 * margin, self.height + 2 * margin
        )


@cache
def load_characters(font_name: str) -> frozenset[str]:
    pdf = FPDF()
    pdf.add_font("font", fname=FONT_DIRECTORY / f"{font_name}.ttf")
    with closing(cast(TTFFont, pdf.fonts["font"])) as font:
        return frozenset(map(chr, font.cmap))


def replace_unprintable(character: str) -> str:
    """fpdf2 silently drops what no font has; a box at least shows that something is missing."""
    if any(character in load_characters(font) for font in FALLBACK_FONTS):
        return character
    is_invisible = unicodedata.category(character) in ("Cc", "Cf", "Mn")
    return "" if is_invisible else MISSING_GLYPH


def normalize_line(text: str) -> str:
    """Collapse line breaks and runs of spaces, and keep only what can be printed."""
    line = re.sub(r"[^\S\u00a0]+", " ", unicodedata.normalize("NFC", text)).strip()
    characters = load_characters("Inter-Regular")
    return "".join(item if item in characters else replace_unprintable(item) for item in line)


class Canvas:
    def __init__(self, *, title: str, author: str, language: str) -> None:
        self.pdf = FPDF(unit="pt", format="A4")
        self.pdf.set_title(normalize_line(title))
        self.pdf.set_author(normalize_line(author))
        self.pdf.set_creator("Reinblick")
        self.pdf.set_lang(language)
        self.pdf.set_auto_page_break(False)
        # Otherwise "{nb}" in a note would print as the page count.
        self.pdf.alias_nb_pages("")
        self.pdf.c_margin = 0
        self.pdf.add_font("Inter", "", FONT_DIRECTORY / "Inter-Regular.ttf")
        self.pdf.add_font("Inter", "B", FONT_DIRECTORY / "Inter-SemiBold.ttf")
        # Measuring wrapped text needs an open page.
        self.pdf.add_page()
        self._has_fallback_fonts = False

    def measure_text(self, text: str, style: TextStyle) -> float:
        return self.pdf.get_string_width(self._prepare_line(text, style))

    def wrap_text(self, text: str, style: TextStyle, width: float) -> list[str]:
        """Line breaks in `text` are kept, and empty lines are dropped."""
        lines: list[str] = []
        for paragraph in text.splitlines():
            line = self._prepare_line(paragraph, style)
            if self.pdf.get_string_width(line) <= width:
                lines.append(line)
            else:
                wrapped = self.pdf.multi_cell(
                    width, text=line, align="L", dry_run=True, output=MethodReturnValue.LINES
                )
                lines += cast(list[str], wrapped)
        return [line for line in lines if line]

    def wrap_name(self, name: str, style: TextStyle, width: float, max_lines: int = 0) -> list[str]:
        """Line breaks in `name` count as spaces. Text beyond `max_lines` ends in an ellipsis."""
        lines = self.wrap_text(normalize_line(name), style, width)
        if 0 < max_lines < len(lines):
            return [*lines[: max_lines - 1], lines[max_lines - 1][:-1] + "…"]
        return lines

    def draw_text(
        self, text: str, style: TextStyle, x: float, y: float, align: Literal["L", "C", "R"] = "L"
    ) -> None:
        """Draw one line whose left edge, centre or right edge is at `x`, and whose top is `y`."""
        line = self._prepare_line(text, style)
        if align != "L":
            x -= self.pdf.get_string_width(line) * (0.5 if align == "C" else 1)
        self.pdf.set_text_color(style.color)
        self.pdf.set_xy(x, y)
        self.pdf.cell(PAGE_WIDTH, style.line_height, line)

    def draw_lines(
        self,
        lines: Sequence[str],
        style: TextStyle,
        x: float,
        y: float,
        align: Literal["L", "C", "R"] = "L",
    ) -> float:
        """Return the y below the last line."""
        for line in lines:
            self.draw_text(line, style, x, y, align)
            y += style.line_height
        return y

    def fill_box(self, box: Box, color: str, radius: float = 0) -> None:
        self.pdf.set_fill_color(color)
        self.pdf.rect(box.x, box.y, box.width, box.height, "F", radius > 0, radius)

    def stroke_box(self, box: Box, color: str, line_width: float, radius: float) -> None:
        self.pdf.set_draw_color(color)
        self.pdf.set_line_width(line_width)
        self.pdf.rect(box.x, box.y, box.width, box.height, "D", True, radius)

    def stroke_polyline(
        self, points: Sequence[tuple[float, float]], color: str, line_width: float
    ) -> None:
        with self.pdf.local_context(stroke_cap_style="round", stroke_join_style="round"):
            self.pdf.set_draw_color(color)
            self.pdf.set_line_width(line_width)
            self.pdf.polyline(points)

    def render(self) -> bytes:
        return bytes(self.pdf.output())

    def _prepare_line(self, text: str, style: TextStyle) -> str:
        """Select the font. Fallback fonts and shaping are slow, so only lines in need get them."""
        line = normalize_line(text)
        needs_fallback = not load_characters("Inter-Regular").issuperset(line)
        if needs_fallback and not self._has_fallback_fonts:
            for font_name in FALLBACK_FONTS:
                self.pdf.add_font(font_name, fname=FONT_DIRECTORY / f"{font_name}.ttf")
            self._has_fallback_fonts = True
        self.pdf.set_fallback_fonts(FALLBACK_FONTS if needs_fallback else (), exact_match=False)
        self.pdf.set_text_shaping(needs_fallback)
        self.pdf.set_font("Inter", "B" if style.is_bold else "", style.size)
        return line
