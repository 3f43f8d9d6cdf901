"""The small elements that the sections of a PDF share."""

from collections.abc import Sequence

from app.schemas.report_data import Letterhead
from app.services import palette
from app.services.pdf import layout
from app.services.pdf.canvas import Box, Canvas, TextStyle
from app.services.pdf.document_context import Document
from app.services.pdf.images import draw_image
from app.services.pdf.layout import CONTENT_WIDTH, LEFT, RIGHT, Block
from app.services.reports.geometry import fit_image
from app.services.reports.labels import Tone
from app.services.translation import Figure

EYEBROW = TextStyle(10.5, palette.PRIMARY, is_bold=True)
LONG_TITLE = TextStyle(18, is_bold=True)
FIGURE = TextStyle(18, is_bold=True)
PROPERTY_COLUMN_WIDTH = 310
COMPANY_COLUMN_WIDTH = 185
LOGO_LIMITS = (130, 40)
TILE_HEIGHT = 60
TILE_GAP = 8
BADGE_HEIGHT = 18
COLORS_BY_TONE = {
    "success": (palette.SUCCESS, palette.SUCCESS_TINT),
    "primary": (palette.PRIMARY, palette.PRIMARY_TINT),
    "warning": (palette.WARNING, palette.WARNING_TINT),
}


def create_letterhead(document: Document, head: Letterhead, eyebrow: str) -> Block:
    canvas = document.canvas
    is_short = canvas.measure_text(head.property_name, layout.TITLE) <= PROPERTY_COLUMN_WIDTH
    title_style = layout.TITLE if is_short else LONG_TITLE
    title = canvas.wrap_name(head.property_name, title_style, PROPERTY_COLUMN_WIDTH)
    address = canvas.wrap_name(
        head.address_text, layout.SECONDARY, PROPERTY_COLUMN_WIDTH, max_lines=3
    )
    company = canvas.wrap_name(head.company_name, layout.BODY_BOLD, COMPANY_COLUMN_WIDTH)
    logo_width, logo_height = fit_image(head.logo, *LOGO_LIMITS) if head.logo else (0, 0)
    company_top = logo_height + 5 if head.logo else 0

    def draw(y: float) -> None:
        title_y = canvas.draw_lines([eyebrow], EYEBROW, LEFT, y)
        address_y = canvas.draw_lines(title, title_style, LEFT, title_y)
        canvas.draw_lines(address, layout.SECONDARY, LEFT, address_y)
        if head.logo:
            box = Box(RIGHT - logo_width, y, logo_width, logo_height)
            draw_image(canvas, document.images[head.logo.key], box)
        canvas.draw_lines(company, layout.BODY_BOLD, RIGHT, y + company_top, "R")

    left_height = (
        EYEBROW.line_height
        + len(title) * title_style.line_height
        + len(address) * layout.SECONDARY.line_height
    )
    right_height = company_top + len(company) * layout.BODY_BOLD.line_height
    return Block(max(left_height, right_height) + 20, draw)


def create_figure_tiles(canvas: Canvas, figures: Sequence[Figure]) -> Block:
    width = (CONTENT_WIDTH + TILE_GAP) / len(figures) - TILE_GAP

    def draw(y: float) -> None:
        for index, figure in enumerate(figures):
            x = LEFT + index * (width + TILE_GAP)
            canvas.fill_box(Box(x, y, width, TILE_HEIGHT), palette.BACKGROUND, radius=8)
            overflow = max(1, canvas.measure_text(figure.value, FIGURE) / (width - 24))
            style = TextStyle(FIGURE.size / overflow, is_bold=True)
            canvas.draw_text(figure.value, style, x + 12, y + 35 - style.line_height)
            canvas.draw_text(figure.label, layout.SECONDARY, x + 12, y + 36)

    return Block(TILE_HEIGHT + 16, draw)


def draw_badge(canvas: Canvas, text: str, tone: Tone, x: float, y: float) -> None:
    color, tint = COLORS_BY_TONE[tone]
    style = TextStyle(9, color, is_bold=True)
    box = Box(x, y, canvas.measure_text(text, style) + 16, BADGE_HEIGHT)
    canvas.fill_box(box, tint, radius=BADGE_HEIGHT / 2)
    canvas.draw_text(text, style, x + 8, y + (BADGE_HEIGHT - style.line_height) / 2)


def create_continuation(document: Document, title: str) -> Block:
    text = document.labels.translate("report.continued", title=title)
    return layout.create_text_block(document.canvas, text, layout.SECONDARY, 8)
