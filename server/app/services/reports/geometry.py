"""The size of an image and the shapes of its marks, for the PDF and the viewer page."""

import math

from app.schemas.report_data import ReportImage

Point = tuple[float, float]

# Fractions of the photo's long edge, as in the app's photo editor.
MARK_STROKE_WIDTH = 0.012
MARK_OUTLINE_WIDTH = 1.6 * MARK_STROKE_WIDTH
ARROW_HEAD_LENGTH = 0.06
ARROW_HEAD_ANGLE = math.radians(28)
ELLIPSE_SEGMENT_COUNT = 48


def fit_image(image: ReportImage, max_width: float, max_height: float) -> tuple[float, float]:
    """The largest width and height within the limits that keep the aspect ratio."""
    scale = min(max_width / image.width, max_height / image.height)
    return image.width * scale, image.height * scale


def trace_marks(image: ReportImage, width: float, height: float) -> list[list[Point]]:
    """The image's marks as polylines, for the image shown at `width` x `height`."""
    polylines = []
    for mark in image.marks:
        points = [(point.x * width, point.y * height) for point in mark.points]
        if mark.kind == "arrow":
            polylines += trace_arrow(points[0], points[-1], max(width, height))
        elif mark.kind == "circle":
            polylines.append(trace_ellipse(points[0], points[-1]))
        else:
            polylines.append(points)
    return polylines


def trace_arrow(tail: Point, tip: Point, long_edge: float) -> list[list[Point]]:
    length = min(long_edge * ARROW_HEAD_LENGTH, math.dist(tail, tip) / 2)
    direction = math.atan2(tail[1] - tip[1], tail[0] - tip[0])
    left, right = (
        (tip[0] + length * math.cos(angle), tip[1] + length * math.sin(angle))
        for angle in (direction - ARROW_HEAD_ANGLE, direction + ARROW_HEAD_ANGLE)
    )
    return [[tail, tip], [left, tip, right]]


def trace_ellipse(corner: Point, opposite: Point) -> list[Point]:
    radius_x, radius_y = (opposite[0] - corner[0]) / 2, (opposite[1] - corner[1]) / 2
    angles = (
        math.tau * index / ELLIPSE_SEGMENT_COUNT for index in range(ELLIPSE_SEGMENT_COUNT + 1)
    )
    return [
        (corner[0] + radius_x * (1 + math.cos(angle)), corner[1] + radius_y * (1 + math.sin(angle)))
        for angle in angles
    ]
