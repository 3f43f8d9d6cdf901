"""The demo's photos and signatures."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from io import BytesIO
from random import Random
from uuid import UUID

from PIL import Image, ImageDraw

from app.models.enums import MediaKind
from app.models.media import Media
from app.models.property import Property
from app.resources import Resources
from app.services.images import EncodedImage, encode_renditions
from app.services.media import put_renditions
from dev.demo.canvas import Canvas

# Draws one subject, dirty when its second argument is true.
Scene = Callable[[Canvas, bool], None]

SIGNATURE_SIZE = (1200, 480)
SIGNATURE_STEP_COUNT = 400


@cache
def render_photo(scene: Scene, is_dirty: bool) -> EncodedImage:
    canvas = Canvas()
    scene(canvas, is_dirty)
    return encode_renditions(BytesIO(canvas.encode_jpeg()), MediaKind.PHOTO)


@cache
def render_signature(name: str) -> EncodedImage:
    """Draw a slanted line of loops whose heights depend on `name`."""
    random = Random(name)
    loop_heights = [170, *(random.choice((30, 45, 60, 120)) for _ in range(7)), 12]
    points = []
    for step in range(SIGNATURE_STEP_COUNT):
        position = step / SIGNATURE_STEP_COUNT * len(loop_heights)
        angle, height = 2 * math.pi * position, loop_heights[int(position)]
        rise = height * (1 - math.cos(angle))
        x = 110 + 105 * position + 0.4 * height * math.sin(angle) + 0.3 * rise
        points.append((x, 410 - rise - 9 * position))
    image = Image.new("RGBA", SIGNATURE_SIZE)
    ImageDraw.Draw(image).line(points, "#10239e", 9, "curve")
    buffer = BytesIO()
    image.reduce(2).save(buffer, "png")
    return encode_renditions(buffer, MediaKind.SIGNATURE)


@dataclass
class ImageLibrary:
    """Stores each image once for a property, so that seeding encodes no image twice."""

    resources: Resources
    property_: Property
    uploader_id: UUID
    created_at: datetime

    def __post_init__(self) -> None:
        self._key_by_image_id: dict[int, UUID] = {}

    def store_photo(self, scene: Scene, *, is_dirty: bool) -> UUID:
        return self._store_image(render_photo(scene, is_dirty), MediaKind.PHOTO)

    def store_signature(self, name: str) -> UUID:
        return self._store_image(render_signature(name), MediaKind.SIGNATURE)

    def _store_image(self, image: EncodedImage, kind: MediaKind) -> UUID:
        if id(image) in self._key_by_image_id:
            return self._key_by_image_id[id(image)]
        media = Media(
            company_id=self.property_.company_id,
            kind=kind,
            uploader_id=self.uploader_id,
            property_id=self.property_.id,
            width=image.width,
            height=image.height,
            created_at=self.created_at,
        )
        put_renditions(self.resources.media_store, media, image)
        with self.resources.begin_transaction() as session:
            session.add(media)
        self._key_by_image_id[id(image)] = media.id
        return media.id
