"""The compliance ring and the six-month trend."""

import math

from app.schemas.report_data import ReportData
from app.services import palette
from app.services.pdf import layout
from app.services.pdf.canvas import Box, Canvas, TextStyle
from app.services.pdf.document_context import Document
from app.services.pdf.layout import LEFT, RIGHT, Block
from app.services.reports.trend_plot import TrendMarker, plot_trend

RING_RADIUS = 52
RING_STROKE_WIDTH = 11
RING_CENTER = RING_RADIUS + RING_STROKE_WIDTH / 2
RING_VALUE = TextStyle(19, is_bold=True)
TREND_LEFT = LEFT + 138
TREND_WIDTH = RIGHT - TREND_LEFT
PLOT_TOP = 44
PLOT_HEIGHT = 44
AXIS_TOP = 99
TARGET = TextStyle(9, palette.SUCCESS, is_bold=True)
CHARTS_HEIGHT = 134


def create_charts(document: Document, data: ReportData) -> Block:
    def draw(y: float) -> None:
        draw_ring(document, data.rate, LEFT + RING_CENTER, y + RING_CENTER + 2)
        draw_trend(document, data, y)

    return Block(CHARTS_HEIGHT, draw)


def draw_ring(document: Document, rate: float | None, x: float, y: float) -> None:
    def trace_arc(degrees: int) -> list[tuple[float, float]]:
        angles = (math.radians(degree) for degree in range(degrees + 1))
        return [
            (x + RING_RADIUS * math.sin(angle), y - RING_RADIUS * math.cos(angle))
            for angle in angles
        ]

    canvas = document.canvas
    canvas.stroke_polyline(trace_arc(360), palette.DIVIDER, RING_STROKE_WIDTH)
    if rate:
        canvas.stroke_polyline(trace_arc(round(rate * 3.6)), palette.PRIMARY, RING_STROKE_WIDTH)
    value = document.labels.format_rate(rate)
    canvas.draw_text(value, RING_VALUE, x, y - RING_VALUE.line_height / 2, "C")


def draw_trend(document: Document, data: ReportData, y: float) -> None:
    canvas, labels = document.canvas, document.labels
    plot = plot_trend(data, TREND_WIDTH, PLOT_HEIGHT)
    top = y + PLOT_TOP
    canvas.draw_text(labels.translate("report.trend"), layout.SECTION, TREND_LEFT, y)
    canvas.fill_box(Box(TREND_LEFT, y + AXIS_TOP, TREND_WIDTH, 0.75), palette.DIVIDER)
    if plot.target_y is not None:
        draw_dashed_line(canvas, TREND_LEFT, RIGHT, top + plot.target_y)
        legend = labels.translate("report.target", rate=labels.format_rate(data.target_rate))
        legend_left = RIGHT - canvas.measure_text(legend, TARGET)
        draw_dashed_line(canvas, legend_left - 20, legend_left - 5, y + 9)
        canvas.draw_text(legend, TARGET, legend_left, y + 3)
    for polyline in plot.polylines:
        points = [(TREND_LEFT + point_x, top + point_y) for point_x, point_y in polyline]
        canvas.stroke_polyline(points, palette.PRIMARY, 2.2)
    for marker in plot.markers:
        draw_marker(document, marker, top)
        month = labels.format_short_month(marker.month)
        canvas.draw_text(month, layout.SECONDARY, TREND_LEFT + marker.x, y + AXIS_TOP + 5, "C")


def draw_marker(document: Document, marker: TrendMarker, top: float) -> None:
    canvas = document.canvas
    x, y = TREND_LEFT + marker.x, top + marker.y
    value = document.labels.format_decimal(marker.rate)
    if marker.rate is None:
        canvas.draw_text(value, layout.SECONDARY, x, y - 6, "C")
        return
    # The white background keeps the target line from striking through the value.
    width = canvas.measure_text(value, layout.BODY_BOLD) + 4
    canvas.fill_box(Box(x - width / 2, y - 19, width, 10), palette.SURFACE)
    canvas.draw_text(value, layout.BODY_BOLD, x, y - 21, "C")
    canvas.fill_box(Box(x, y, 0, 0).expand(4), palette.PRIMARY, radius=4)


def draw_dashed_line(canvas: Canvas, left: float, right: float, y: float) -> None:
    canvas.pdf.set_dash_pattern(dash=3, gap=3)
    canvas.stroke_polyline([(left, y), (right, y)], palette.SUCCESS, 0.8)
    canvas.pdf.set_dash_pattern()
