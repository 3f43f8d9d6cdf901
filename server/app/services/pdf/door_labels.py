"""QR labels for the doors of a property, eight to an A4 sheet of 105 x 74 mm labels."""

from collections.abc import Sequence

from app.models.company import Company
from app.models.property import Area, Property
from app.services import palette
from app.services.pdf import layout
from app.services.pdf.canvas import PAGE_HEIGHT, PAGE_WIDTH, Box, Canvas, TextStyle
from app.services.pdf.images import draw_qr_code
from app.services.translation import Translator

COLUMN_COUNT = 2
ROW_COUNT = 4
LABEL_WIDTH = PAGE_WIDTH / COLUMN_COUNT
LABEL_HEIGHT = PAGE_HEIGHT / ROW_COUNT
# Keeps the frame inside the area that office printers can reach.
LABEL_MARGIN = 17
PADDING = 16
QR_SIZE = 108
AREA_NAME = TextStyle(14, is_bold=True)
HINT = TextStyle(9, palette.PRIMARY, is_bold=True)


def get_area_code(area: Area) -> str:
    """Only the app of a member who may see the area can resolve it."""
    return f"reinblick://area/{area.id}"


def render_door_labels(company: Company, property_: Property, areas: Sequence[Area]) -> bytes:
    translator = Translator(company.locale)
    title = f"{property_.name} · {translator.translate('report.door_labels')}"
    canvas = Canvas(title=title, author=company.name, language=company.locale)
    for index, area in enumerate(areas):
        row, column = divmod(index % (COLUMN_COUNT * ROW_COUNT), COLUMN_COUNT)
        if index > 0 and row == column == 0:
            canvas.pdf.add_page()
        label = Box(column * LABEL_WIDTH, row * LABEL_HEIGHT, LABEL_WIDTH, LABEL_HEIGHT)
        frame = label.expand(-LABEL_MARGIN)
        canvas.stroke_box(frame, palette.BORDER, 0.75, radius=12)
        draw_area(canvas, property_, area, frame.expand(-PADDING))
        draw_hint(canvas, translator, company, frame.expand(-PADDING))
    return canvas.render()


def draw_area(canvas: Canvas, property_: Property, area: Area, box: Box) -> None:
    draw_qr_code(canvas, get_area_code(area), box.x, box.y, QR_SIZE)
    x, width = box.x + QR_SIZE + 14, box.width - QR_SIZE - 10
    longest_word = max(canvas.measure_text(word, AREA_NAME) for word in area.name.split() or [""])
    style = AREA_NAME if longest_word <= width and len(area.name) <= 40 else layout.BODY_BOLD
    max_lines = int(QR_SIZE * 0.75 // style.line_height)
    y = canvas.draw_lines(canvas.wrap_name(area.name, style, width, max_lines), style, x, box.y - 3)
    property_name = canvas.wrap_name(property_.name, layout.SECONDARY, width, max_lines=2)
    canvas.draw_lines(property_name, layout.SECONDARY, x, y + 3)


def draw_hint(canvas: Canvas, translator: Translator, company: Company, box: Box) -> None:
    hint = [translator.translate("report.door_label_hint")]
    y = canvas.draw_lines(hint, HINT, box.x, box.y + QR_SIZE + 14)
    company_name = canvas.wrap_name(company.name, layout.CAPTION, box.width, max_lines=1)
    canvas.draw_lines(company_name, layout.CAPTION, box.x, y)
