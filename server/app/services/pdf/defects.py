"""A defect: its description, with its photos beside the rework photos."""

from collections.abc import Sequence
from functools import partial

from app.schemas.report_data import Findings, ReportDefect
from app.services import palette
from app.services.pdf import layout
from app.services.pdf.canvas import Box, TextStyle
from app.services.pdf.document_context import Document
from app.services.pdf.elements import BADGE_HEIGHT, create_continuation, draw_badge
from app.services.pdf.images import draw_photo
from app.services.pdf.layout import CONTENT_WIDTH, LEFT, RIGHT, Block, Group
from app.services.reports.geometry import fit_image
from app.services.reports.labels import CaptionedPhoto

PHOTO_WIDTH = 150
MAX_PHOTO_HEIGHT = 170
PHOTO_GAP = 12
PHOTOS_X = RIGHT - 2 * PHOTO_WIDTH - PHOTO_GAP
DESCRIPTION_WIDTH = PHOTOS_X - LEFT - 14
PADDING = 12
CAPTION_HEIGHT = 26
CAPTION_LABEL = TextStyle(9.5, palette.TEXT_SECONDARY, is_bold=True)
CAPTION_TIME = TextStyle(9.5, palette.TEXT_SECONDARY)
# A longer note moves below the photos, where it can use the full width and further pages.
MAX_SIDE_NOTE_LINES = 7


def create_defect_chapters(
    document: Document, findings: Findings, starts_page: bool
) -> list[Group]:
    chapters = {
        "report.defects_and_rework": findings.defects,
        "report.earlier_defects": findings.earlier_defects,
    }
    groups: list[Group] = []
    for title_key, defects in chapters.items():
        groups += layout.create_chapter(
            document.canvas,
            document.labels.translate(title_key),
            [create_defect_group(document, defect) for defect in defects],
            starts_page and not groups,
        )
    return groups


def create_defect_group(document: Document, defect: ReportDefect) -> Group:
    canvas, labels = document.canvas, document.labels
    photos = labels.list_defect_photos(defect)
    photo_rows = [
        create_photo_row(document, photos[index : index + 2]) for index in range(0, len(photos), 2)
    ]
    width = DESCRIPTION_WIDTH if photos else CONTENT_WIDTH
    side_note = canvas.wrap_text(defect.note or "", layout.BODY, width)
    note_rows = []
    if len(side_note) > MAX_SIDE_NOTE_LINES:
        side_note = []
        note_rows = create_note_rows(document, defect.note or "")
    description = create_description(document, defect, side_note, width)
    first_photo_row = photo_rows[0] if photo_rows else layout.create_spacer(0)

    def draw_first_row(y: float) -> None:
        layout.draw_divider(canvas, y)
        description.draw(y + PADDING)
        first_photo_row.draw(y + PADDING)

    title = f"{labels.format_defect_number(defect.number)} · {defect.point_label}"
    first_row = Block(PADDING + max(description.height, first_photo_row.height), draw_first_row)
    return Group(
        [layout.create_bookmark(canvas, title, 1), first_row, *photo_rows[1:], *note_rows],
        continuation=create_continuation(document, title),
    )


def create_description(
    document: Document, defect: ReportDefect, note: list[str], width: float
) -> Block:
    canvas, labels = document.canvas, document.labels
    location = f"{labels.format_defect_number(defect.number)} · {defect.area_name}"
    paragraphs = [
        (canvas.wrap_name(location, layout.SECONDARY, width), layout.SECONDARY),
        (canvas.wrap_name(defect.point_label, layout.STRONG, width), layout.STRONG),
        (note, layout.BODY),
    ]
    text_height = sum(len(lines) * style.line_height + 2 for lines, style in paragraphs)
    times = labels.list_defect_times(defect)
    badge_top = text_height + 5
    times_top = badge_top + BADGE_HEIGHT + 5

    def draw(top: float) -> None:
        y = top
        for lines, style in paragraphs:
            y = canvas.draw_lines(lines, style, LEFT, y) + 2
        draw_badge(canvas, *labels.get_defect_status(defect), LEFT, top + badge_top)
        canvas.draw_lines(times, layout.CAPTION, LEFT, top + times_top)

    return Block(times_top + len(times) * layout.CAPTION.line_height + PADDING, draw)


def create_note_rows(document: Document, note: str) -> list[Block]:
    canvas = document.canvas
    rows = [
        Block(layout.BODY.line_height, partial(canvas.draw_text, line, layout.BODY, LEFT))
        for line in canvas.wrap_text(note, layout.BODY, CONTENT_WIDTH)
    ]
    return [*rows[:-1], Block(rows[-1].height + PADDING, rows[-1].draw)]


def create_photo_row(document: Document, photos: Sequence[CaptionedPhoto]) -> Block:
    canvas = document.canvas
    sizes = [fit_image(photo.image, PHOTO_WIDTH, MAX_PHOTO_HEIGHT) for photo in photos]

    def draw(y: float) -> None:
        for index, (photo, (width, height)) in enumerate(zip(photos, sizes, strict=True)):
            x = PHOTOS_X + index * (PHOTO_WIDTH + PHOTO_GAP)
            content = document.images[photo.image.key]
            draw_photo(canvas, content, photo.image, Box(x, y, width, height))
            canvas.draw_text(photo.label, CAPTION_LABEL, x, y + height + 4)
            time_x = x + canvas.measure_text(photo.label, CAPTION_LABEL) + 3
            canvas.draw_text(photo.time, CAPTION_TIME, time_x, y + height + 4)

    return Block(max(height for _, height in sizes) + CAPTION_HEIGHT, draw)
