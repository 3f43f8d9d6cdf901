"""Page 1 of a report."""

from itertools import accumulate

from app.schemas.report_data import AreaSummary, ReportData
from app.services import palette
from app.services.pdf import layout
from app.services.pdf.canvas import Box, TextStyle
from app.services.pdf.charts import create_charts
from app.services.pdf.document_context import Document
from app.services.pdf.elements import create_figure_tiles, create_letterhead
from app.services.pdf.images import draw_qr_code
from app.services.pdf.layout import CONTENT_HEIGHT, CONTENT_WIDTH, LEFT, RIGHT, Block, Group

AREA_NAME_WIDTH = 178
VISITS_X = LEFT + 186
DEFECTS_X = LEFT + 286
BAR_X = LEFT + 352
BAR_WIDTH = 100
ROW_PADDING = 5.5
MISSED = TextStyle(10, palette.WARNING)
LINK_BOX_HEIGHT = 84
QR_SIZE = 62


def create_summary(
    document: Document, data: ReportData, eyebrow: str, viewer_url: str | None
) -> list[Group]:
    """The link stays on page 1; areas that do not fit above it continue on the next page."""
    canvas, labels = document.canvas, document.labels
    areas_title = labels.translate("report.areas")
    head = [
        layout.create_bookmark(canvas, labels.translate("report.summary"), 0),
        create_letterhead(document, data.letterhead, eyebrow),
        create_charts(document, data),
        create_figure_tiles(canvas, labels.list_figures(data)),
    ]
    if (remark := labels.get_remark(data)) is not None:
        head.append(layout.create_text_block(canvas, remark, layout.BODY, 14))
    if data.areas:
        head.append(layout.create_text_block(canvas, areas_title, layout.SECTION, 8))
    foot = [layout.create_text_block(canvas, labels.format_footnote(data), layout.CAPTION)]
    if viewer_url is not None:
        foot.insert(0, create_link_box(document, viewer_url))
    foot.insert(0, layout.create_spacer(12))

    rows = [create_area_row(document, area) for area in data.areas]
    free_height = CONTENT_HEIGHT - Group([*head, *foot]).height
    fitting_count = sum(total < free_height for total in accumulate(row.height for row in rows))
    groups = [Group([*head, *rows[:fitting_count], *foot])]
    if remaining_rows := rows[fitting_count:]:
        title = labels.translate("report.continued", title=areas_title)
        heading = layout.create_text_block(canvas, title, layout.SECTION, 8)
        groups.append(Group([heading, *remaining_rows], starts_page=True, continuation=heading))
    return groups


def create_area_row(document: Document, area: AreaSummary) -> Block:
    canvas, labels = document.canvas, document.labels
    name = canvas.wrap_name(area.name, layout.BODY, AREA_NAME_WIDTH)

    def draw(top: float) -> None:
        y = top + ROW_PADDING
        layout.draw_divider(canvas, top)
        canvas.draw_lines(name, layout.BODY, LEFT, y)
        visits_style = layout.SECONDARY if area.inspection_count else MISSED
        canvas.draw_text(labels.format_area_visits(area), visits_style, VISITS_X, y)
        canvas.draw_text(labels.format_area_defects(area), layout.SECONDARY, DEFECTS_X, y)
        canvas.fill_box(Box(BAR_X, y + 4, BAR_WIDTH, 6), palette.DIVIDER, radius=3)
        if area.rate:
            bar = Box(BAR_X, y + 4, BAR_WIDTH * area.rate / 100, 6)
            canvas.fill_box(bar, palette.PRIMARY, radius=3)
        canvas.draw_text(labels.format_rate(area.rate), layout.BODY_BOLD, RIGHT, y, "R")

    return Block(max(len(name), 1) * layout.BODY.line_height + 2 * ROW_PADDING, draw)


def create_link_box(document: Document, viewer_url: str) -> Block:
    canvas, labels = document.canvas, document.labels
    padding = (LINK_BOX_HEIGHT - QR_SIZE) / 2
    text_x = LEFT + LINK_BOX_HEIGHT + 4
    url_style = TextStyle(7.5, palette.PRIMARY)
    url_lines = canvas.wrap_name(viewer_url, url_style, RIGHT - padding - text_x)

    def draw(y: float) -> None:
        canvas.fill_box(Box(LEFT, y, CONTENT_WIDTH, LINK_BOX_HEIGHT), palette.PRIMARY_TINT, 8)
        draw_qr_code(canvas, viewer_url, LEFT + padding, y + padding, QR_SIZE)
        canvas.draw_text(labels.translate("report.open_in_browser"), layout.STRONG, text_x, y + 19)
        hint = labels.translate("report.open_in_browser_hint")
        canvas.draw_text(hint, layout.BODY, text_x, y + 35)
        canvas.draw_lines(url_lines, url_style, text_x, y + 53)
        canvas.pdf.link(LEFT, y, CONTENT_WIDTH, LINK_BOX_HEIGHT, viewer_url)

    return Block(LINK_BOX_HEIGHT + 8, draw)
