"""An inspection: its ratings in two columns, and its signatures."""

import math
from collections.abc import Sequence

from app.schemas.report_data import ReportInspection, ReportRating
from app.services import palette
from app.services.pdf import layout
from app.services.pdf.canvas import Box, Canvas, TextStyle
from app.services.pdf.document_context import Document
from app.services.pdf.elements import create_continuation
from app.services.pdf.images import draw_image
from app.services.pdf.layout import CONTENT_WIDTH, LEFT, RIGHT, Block, Group
from app.services.reports.geometry import fit_image

COLUMN_GAP = 20
COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2
COLUMN_XS = (LEFT, LEFT + COLUMN_WIDTH + COLUMN_GAP)
ICON_WIDTH = 15
RATING = TextStyle(9.5)
CHECK_ICON = TextStyle(9.5, palette.SUCCESS, is_bold=True)
DEFICIENT_RATING = TextStyle(9.5, palette.ERROR, is_bold=True)
SIGNATURE_LIMITS = (130, 40)
BAND_PADDING = 9


def create_inspection_group(document: Document, inspection: ReportInspection) -> Group:
    day = document.labels.format_short_date_time(inspection.completed_at)
    title = f"{inspection.area_name} · {day}"
    # The checklist runs down the left column, then down the right one.
    row_count = math.ceil(len(inspection.ratings) / 2)
    rating_pairs = [inspection.ratings[index::row_count] for index in range(row_count)]
    blocks = [
        layout.create_bookmark(document.canvas, title, 1),
        create_heading(document, inspection),
        *(create_rating_row(document, pair) for pair in rating_pairs),
        create_signatures(document, inspection),
    ]
    return Group(blocks, continuation=create_continuation(document, title))


def create_heading(document: Document, inspection: ReportInspection) -> Block:
    canvas, labels = document.canvas, document.labels
    width = CONTENT_WIDTH - 100
    name = canvas.wrap_name(inspection.area_name, layout.SECTION, width)
    byline = canvas.wrap_name(labels.format_inspection_byline(inspection), layout.SECONDARY, width)
    text_height = len(name) * layout.SECTION.line_height + len(byline) * layout.BODY.line_height
    height = text_height + 2 * BAND_PADDING

    def draw(y: float) -> None:
        canvas.fill_box(Box(LEFT, y, CONTENT_WIDTH, height), palette.BACKGROUND, radius=8)
        byline_y = canvas.draw_lines(name, layout.SECTION, LEFT + 12, y + BAND_PADDING)
        canvas.draw_lines(byline, layout.SECONDARY, LEFT + 12, byline_y)
        rate_y = y + (height - layout.SECTION.line_height) / 2
        canvas.draw_text(
            labels.format_rate(inspection.rate), layout.SECTION, RIGHT - 12, rate_y, "R"
        )

    return Block(height + 10, draw)


def create_rating_row(document: Document, ratings: Sequence[ReportRating]) -> Block:
    canvas = document.canvas
    cells = [(rating, wrap_rating(document, rating)) for rating in ratings]

    def draw(y: float) -> None:
        for x, (rating, lines) in zip(COLUMN_XS, cells, strict=False):
            draw_rating(canvas, rating, lines, x + 12, y)

    return Block(max(len(lines) for _, lines in cells) * RATING.line_height + 4, draw)


def wrap_rating(document: Document, rating: ReportRating) -> list[str]:
    text, style = rating.label, RATING
    if rating.defect_number is not None:
        text = f"{rating.label} ({document.labels.format_defect_number(rating.defect_number)})"
        style = DEFICIENT_RATING
    return document.canvas.wrap_name(text, style, COLUMN_WIDTH - 12 - ICON_WIDTH)


def draw_rating(canvas: Canvas, rating: ReportRating, lines: list[str], x: float, y: float) -> None:
    if rating.defect_number is None:
        canvas.draw_text("✓", CHECK_ICON, x, y)
        canvas.draw_lines(lines, RATING, x + ICON_WIDTH, y)
    else:
        canvas.draw_text("✗", DEFICIENT_RATING, x, y)
        canvas.draw_lines(lines, DEFICIENT_RATING, x + ICON_WIDTH, y)


def create_signatures(document: Document, inspection: ReportInspection) -> Block:
    canvas = document.canvas
    line_top = SIGNATURE_LIMITS[1] + 6
    signatures = [
        (signature.image, canvas.wrap_name(f"{signature.name} · {role}", layout.CAPTION, 220))
        for signature, role in document.labels.list_signatures(inspection)
    ]

    def draw(y: float) -> None:
        for x, (image, caption) in zip(COLUMN_XS, signatures, strict=False):
            width, height = fit_image(image, *SIGNATURE_LIMITS)
            box = Box(x + 12, y + line_top - height - 1, width, height)
            draw_image(canvas, document.images[image.key], box)
            canvas.fill_box(Box(x + 12, y + line_top, COLUMN_WIDTH - 24, 0.6), palette.BORDER)
            canvas.draw_lines(caption, layout.CAPTION, x + 12, y + line_top + 3)

    line_count = max((len(caption) for _, caption in signatures), default=0)
    return Block(line_top + line_count * layout.CAPTION.line_height + 22, draw)
