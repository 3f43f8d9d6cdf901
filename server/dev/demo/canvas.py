"""Drawing primitives for the demo's photos, in a coordinate system of 400 by 300 units."""

from collections.abc import Sequence
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter

WIDTH, HEIGHT = 400, 300
# The image is drawn at this many pixels per unit and then halved, which smooths its edges.
PIXELS_PER_UNIT = 4

Point = tuple[float, float]
Box = tuple[float, float, float, float]


def scale_values(values: Sequence[float]) -> list[int]:
    return [round(value * PIXELS_PER_UNIT) for value in values]


class Canvas:
    def __init__(self) -> None:
        self._image = Image.new("RGB", (WIDTH * PIXELS_PER_UNIT, HEIGHT * PIXELS_PER_UNIT))
        self._draw = ImageDraw.Draw(self._image, "RGBA")
        self._random = Random(0)

    def draw_gradient(self, box: Box, top_color: str, bottom_color: str) -> None:
        left, top, right, bottom = scale_values(box)
        column = Image.composite(
            Image.new("RGB", (1, 256), bottom_color),
            Image.new("RGB", (1, 256), top_color),
            Image.linear_gradient("L").crop((0, 0, 1, 256)),
        )
        size = (right - left, bottom - top)
        self._image.paste(column.resize(size, Image.Resampling.NEAREST), (left, top))

    def draw_rectangle(self, box: Box, color: str, radius: float = 0) -> None:
        self._draw.rounded_rectangle(scale_values(box), radius * PIXELS_PER_UNIT, color)

    def draw_ellipse(self, box: Box, color: str) -> None:
        self._draw.ellipse(scale_values(box), color)

    def draw_polygon(self, points: Sequence[Point], color: str) -> None:
        self._draw.polygon([scale_values(point) for point in points], color)

    def draw_line(self, points: Sequence[Point], color: str, width: float) -> None:
        pixels = [scale_values(point) for point in points]
        self._draw.line(pixels, color, round(width * PIXELS_PER_UNIT), "curve")

    def draw_arc(self, box: Box, angles: tuple[int, int], color: str, width: float) -> None:
        self._draw.arc(scale_values(box), *angles, color, round(width * PIXELS_PER_UNIT))

    def draw_tiles(self, box: Box, tile_size: int, joint_color: str) -> None:
        left, top, right, bottom = box
        for x in range(int(left) + tile_size // 2, int(right), tile_size):
            self.draw_line([(x, top), (x, bottom)], joint_color, 1.5)
        for y in range(int(bottom), int(top), -tile_size):
            self.draw_line([(left, y), (right, y)], joint_color, 1.5)

    def draw_blot(self, box: Box, color: str, opacity: float, softness: float) -> None:
        """Draw an ellipse whose edge fades over `softness` units."""
        left, top, right, bottom = scale_values(box)
        margin = round(3 * softness * PIXELS_PER_UNIT)
        width, height = right - left, bottom - top
        mask = Image.new("L", (width + 2 * margin, height + 2 * margin))
        ellipse = (margin, margin, margin + width, margin + height)
        ImageDraw.Draw(mask).ellipse(ellipse, round(255 * opacity))
        mask = mask.filter(ImageFilter.GaussianBlur(softness * PIXELS_PER_UNIT))
        self._image.paste(color, (left - margin, top - margin), mask)

    def draw_shadow(self, box: Box) -> None:
        self.draw_blot(box, "#10181c", opacity=0.35, softness=4)

    def draw_specks(self, box: Box, color: str, count: int) -> None:
        for _ in range(count):
            x, y = self._pick_point(box)
            radius = self._random.uniform(0.5, 1.9)
            self.draw_ellipse((x - 1.4 * radius, y - radius, x + 1.4 * radius, y + radius), color)

    def draw_stain(self, box: Box, color: str) -> None:
        """Draw overlapping blots and specks, densest at the centre of `box`."""
        width, height = box[2] - box[0], box[3] - box[1]
        for _ in range(12):
            x, y = self._pick_point(box)
            radius_x = width * self._random.uniform(0.06, 0.2)
            radius_y = height * self._random.uniform(0.08, 0.22)
            blot = (x - radius_x, y - radius_y, x + radius_x, y + radius_y)
            self.draw_blot(blot, color, opacity=0.42, softness=0.8)
        self.draw_specks(box, color, 14)

    def encode_jpeg(self) -> bytes:
        image = self._image.reduce(2)
        vignette = Image.radial_gradient("L").point(lambda level: level**2 // 1100)
        image.paste("#141c22", mask=vignette.resize(image.size, Image.Resampling.BILINEAR))
        buffer = BytesIO()
        image.save(buffer, "jpeg", quality=90)
        return buffer.getvalue()

    def _pick_point(self, box: Box) -> Point:
        return self._random.triangular(box[0], box[2]), self._random.triangular(box[1], box[3])
