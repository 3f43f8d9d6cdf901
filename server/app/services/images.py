"""Validates uploaded images by content and encodes their renditions."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from app.errors import ApiError, ErrorCode
from app.models.enums import MediaKind, Rendition

MAX_PIXEL_COUNT = 52_000_000
# Largest first, so that each rendition is reduced from the previous one.
LONG_EDGE_BY_RENDITION = {Rendition.FULL: 1600, Rendition.REPORT: 640, Rendition.THUMBNAIL: 320}
JPEG_QUALITY_BY_RENDITION = {Rendition.FULL: 82, Rendition.REPORT: 65, Rendition.THUMBNAIL: 72}


@dataclass(frozen=True)
class EncodedImage:
    width: int
    height: int
    renditions: dict[Rendition, bytes]


def get_image_format(kind: MediaKind) -> str:
    """Signatures and logos are PNG, which keeps their edges and transparency."""
    return "jpeg" if kind is MediaKind.PHOTO else "png"


def encode_renditions(file: BinaryIO, kind: MediaKind) -> EncodedImage:
    """Return upright renditions without metadata, or raise `media_invalid` or `too_large`."""
    image = decode_upright_image(file, "RGB" if kind is MediaKind.PHOTO else "RGBA")
    sizes, renditions = {}, {}
    for rendition, long_edge in LONG_EDGE_BY_RENDITION.items():
        image.thumbnail((long_edge, long_edge), Image.Resampling.HAMMING)
        buffer = BytesIO()
        image.save(buffer, get_image_format(kind), quality=JPEG_QUALITY_BY_RENDITION[rendition])
        sizes[rendition], renditions[rendition] = image.size, buffer.getvalue()
    return EncodedImage(*sizes[Rendition.FULL], renditions)


def decode_upright_image(file: BinaryIO, mode: str) -> Image.Image:
    try:
        source = Image.open(file, formats=("JPEG", "PNG", "WEBP"))
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        # Lets the JPEG decoder skip resolution that no rendition needs.
        long_edge = LONG_EDGE_BY_RENDITION[Rendition.FULL]
        source.draft(None, (long_edge, long_edge))
        ImageOps.exif_transpose(source, in_place=True)
        image = source.convert(mode)
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.TOO_LARGE, f"file exceeds {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is not a complete JPEG, PNG or WebP image"
        raise ApiError(ErrorCode.MEDIA_INVALID, message) from error
    image.info.clear()
    return image
