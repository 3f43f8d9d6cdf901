"""Distributes blocks of known height over pages. A block is never split."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from app.services import palette
from app.services.pdf.canvas import PAGE_HEIGHT, PAGE_WIDTH, Box, Canvas, TextStyle, normalize_line
from app.services.reports.labels import ReportLabels

MARGIN = 44
LEFT = MARGIN
RIGHT = PAGE_WIDTH - MARGIN
CONTENT_WIDTH = RIGHT - LEFT
TOP = 40
CONTENT_HEIGHT = PAGE_HEIGHT - TOP - 52
FOOTER_Y = PAGE_HEIGHT - 35

TITLE = TextStyle(26, is_bold=True)
CHAPTER = TextStyle(18, is_bold=True)
SECTION = TextStyle(13, is_bold=True)
STRONG = TextStyle(11, is_bold=True)
BODY = TextStyle(10)
BODY_BOLD = TextStyle(10, is_bold=True)
SECONDARY = TextStyle(10, palette.TEXT_SECONDARY)
CAPTION = TextStyle(8.5, palette.TEXT_SECONDARY)


@dataclass(frozen=True)
class Block:
    height: float
    # Takes the y of the block's top edge.
    draw: Callable[[float], object]


@dataclass(frozen=True)
class Group:
    """Blocks that share a page, unless they are taller than one."""

    blocks: list[Block]
    starts_page: bool = False
    # Drawn at the top of each further page that the group reaches.
    continuation: Block | None = None

    @property
    def height(self) -> float:
        return sum(block.height for block in self.blocks)


def create_spacer(height: float) -> Block:
    return Block(height, lambda _: None)


def create_text_block(canvas: Canvas, text: str, style: TextStyle, padding: float = 0) -> Block:
    """A short full-width text with `padding` below it."""
    lines = canvas.wrap_name(text, style, CONTENT_WIDTH)
    height = len(lines) * style.line_height + padding
    return Block(height, lambda y: canvas.draw_lines(lines, style, LEFT, y))


def draw_divider(canvas: Canvas, y: float) -> None:
    canvas.fill_box(Box(LEFT, y, CONTENT_WIDTH, 0.75), palette.DIVIDER)


def create_bookmark(canvas: Canvas, title: str, level: int) -> Block:
    def draw(y: float) -> None:
        canvas.pdf.set_y(y)
        canvas.pdf.start_section(normalize_line(title), level)

    return Block(0, draw)


def create_chapter(
    canvas: Canvas, title: str, groups: list[Group], starts_page: bool
) -> list[Group]:
    """Put a heading before `groups`, on the same page as the first."""
    if not groups:
        return []
    first = groups[0]
    heading = [create_bookmark(canvas, title, 0), create_text_block(canvas, title, CHAPTER, 12)]
    spacing = [] if starts_page else [create_spacer(16)]
    blocks = [*spacing, *heading, *first.blocks]
    return [Group(blocks, starts_page, first.continuation), *groups[1:]]


def paginate(groups: Iterable[Group]) -> list[list[Block]]:
    pages: list[list[Block]] = [[]]
    free_height = CONTENT_HEIGHT
    for group in groups:
        if pages[-1] and (group.starts_page or group.height > free_height):
            pages.append([])
            free_height = CONTENT_HEIGHT
        for block in group.blocks:
            if block.height > free_height:
                pages.append([group.continuation] if group.continuation else [])
                free_height = CONTENT_HEIGHT - sum(item.height for item in pages[-1])
            pages[-1].append(block)
            free_height -= block.height
    return pages


def render_pages(
    canvas: Canvas, labels: ReportLabels, groups: Iterable[Group], footer: str
) -> bytes:
    pages = paginate(groups)
    footer_lines = canvas.wrap_name(footer, CAPTION, CONTENT_WIDTH - 90, max_lines=2)
    for number, blocks in enumerate(pages, start=1):
        if number > 1:
            canvas.pdf.add_page()
        y: float = TOP
        for block in blocks:
            block.draw(y)
            y += block.height
        page_number = labels.translate("report.page_number", number=number, count=len(pages))
        canvas.draw_lines(footer_lines, CAPTION, LEFT, FOOTER_Y)
        canvas.draw_text(page_number, CAPTION, RIGHT, FOOTER_Y, "R")
    return canvas.render()
