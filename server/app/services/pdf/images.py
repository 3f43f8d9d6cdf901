"""Loads and draws photos, signatures, logos and QR codes."""

from collections.abc import Iterable, Mapping
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from itertools import groupby
from uuid import UUID

import segno
from PIL import Image, ImageOps

from app.adapters.media_store import MediaStore
from app.models.enums import MediaKind, Rendition
from app.schemas.report_data import ReportImage
from app.services import palette
from app.services.images import JPEG_QUALITY_BY_RENDITION
from app.services.media import format_object_key
from app.services.pdf.canvas import Box, Canvas
from app.services.reports.geometry import MARK_OUTLINE_WIDTH, MARK_STROKE_WIDTH, trace_marks

ImageContents = Mapping[UUID, bytes]

DOWNLOAD_THREAD_COUNT = 8
# Keeps 120 photos with their signatures below 6 MB, even when all of them show carpet.
MAX_PHOTO_BYTES = 40_000
PHOTO_RADIUS = 8
PDF_RENDITION_BY_KIND = {
    MediaKind.PHOTO: Rendition.REPORT,
    MediaKind.LOGO: Rendition.REPORT,
    MediaKind.SIGNATURE: Rendition.THUMBNAIL,
}


def load_images(
    media_store: MediaStore, company_id: UUID, images: Iterable[ReportImage | None]
) -> ImageContents:
    def load_image(image: ReportImage) -> bytes:
        rendition = PDF_RENDITION_BY_KIND[image.kind]
        content = media_store.get_object(
            format_object_key(company_id, image.key, image.kind, rendition)
        )
        return limit_photo_size(content) if image.kind is MediaKind.PHOTO else content

    image_by_key = {image.key: image for image in images if image is not None}
    with ThreadPoolExecutor(DOWNLOAD_THREAD_COUNT) as executor:
        return dict(zip(image_by_key, executor.map(load_image, image_by_key.values()), strict=True))


def limit_photo_size(jpeg: bytes) -> bytes:
    """fpdf2 embeds JPEG data unchanged, so a detailed photo is scaled down until it fits."""
    if len(jpeg) <= MAX_PHOTO_BYTES:
        return jpeg
    original = Image.open(BytesIO(jpeg))
    scale = 1.0
    while len(jpeg) > MAX_PHOTO_BYTES:
        scale *= 0.97 * (MAX_PHOTO_BYTES / len(jpeg)) ** 0.4
        buffer = BytesIO()
        resized = ImageOps.scale(original, scale, Image.Resampling.HAMMING)
        resized.save(buffer, "jpeg", quality=JPEG_QUALITY_BY_RENDITION[Rendition.REPORT])
        jpeg = buffer.getvalue()
    return jpeg


def draw_image(canvas: Canvas, content: bytes, box: Box) -> None:
    canvas.pdf.image(content, box.x, box.y, box.width, box.height)


def draw_photo(canvas: Canvas, content: bytes, image: ReportImage, box: Box) -> None:
    draw_image(canvas, content, box)
    long_edge = max(box.width, box.height)
    polylines = [
        [(box.x + x, box.y + y) for x, y in polyline]
        for polyline in trace_marks(image, box.width, box.height)
    ]
    for color, width in ((palette.SURFACE, MARK_OUTLINE_WIDTH), (palette.MARK, MARK_STROKE_WIDTH)):
        for polyline in polylines:
            canvas.stroke_polyline(polyline, color, long_edge * width)
    # fpdf2 cannot clip to a rounded rectangle, so a white frame covers the corners.
    canvas.stroke_box(box.expand(2), palette.SURFACE, 4, PHOTO_RADIUS + 2)


def draw_qr_code(canvas: Canvas, content: str, x: float, y: float, size: float) -> None:
    """The caller leaves a light margin around the code."""
    matrix = segno.make_qr(content, error="m").matrix
    module_size = size / len(matrix)
    for row_index, row in enumerate(matrix):
        left = x
        for is_dark, run in groupby(row):
            width = len(list(run)) * module_size
            if is_dark:
                box = Box(left, y + row_index * module_size, width, module_size)
                canvas.fill_box(box, palette.TEXT)
            left += width
