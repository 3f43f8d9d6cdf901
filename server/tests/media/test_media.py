from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from app.models.enums import Role
from tests.support.images import create_image_bytes
from tests.support.phone import Phone


def download_image(phone, key, rendition="full"):
    url = phone.get(f"/media/{key}", rendition=rendition).json()["url"]
    return Image.open(BytesIO(phone.client.get(url).content))


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def get_defect_photo_key(foreman):
    return foreman.pull()["rows"]["tasks"][0]["photoKeys"][0]


@pytest.mark.parametrize(
    ("rendition", "size"),
    [("full", (1600, 1200)), ("report", (640, 480)), ("thumbnail", (320, 240))],
)
def test_rendition_is_downscaled(admin, rendition, size):
    key = admin.upload(content=create_image_bytes((4000, 3000)))

    assert download_image(admin, key, rendition).size == size


def test_portrait_photo_is_stored_upright(admin):
    exif = create_exif(ExifTags.Base.Orientation, 6)

    key = admin.upload(content=create_image_bytes((64, 48), exif=exif))

    assert download_image(admin, key).size == (48, 64)


def test_metadata_is_stripped(admin):
    content = create_image_bytes(exif=create_exif(ExifTags.Base.Artist, "Anna"), comment="Anna")

    image = download_image(admin, admin.upload(content=content))

    assert (dict(image.getexif()), image.info.get("comment")) == ({}, None)


def test_second_upload_under_one_key_keeps_the_first_image(admin):
    key = admin.upload(content=create_image_bytes((30, 20)))

    admin.upload(content=create_image_bytes((10, 10)), key=key)

    assert download_image(admin, key).size == (30, 20)


@pytest.mark.parametrize(
    "content",
    [b"", create_image_bytes((800, 600))[:-2000], b"<svg/>"],
    ids=["empty", "truncated", "text"],
)
def test_file_that_is_no_complete_image_is_refused(admin, content):
    assert admin.post_media(content).json()["code"] == "media_invalid"


def test_image_with_too_many_pixels_is_refused(admin):
    buffer = BytesIO()
    Image.new("1", (8000, 8000)).save(buffer, "png")

    assert admin.post_media(buffer.getvalue()).status_code == 413


def test_oversized_upload_is_refused(admin):
    assert admin.post_media(bytes(13 * 1024 * 1024)).status_code == 413


def test_key_of_another_company_cannot_be_overwritten(admin, other_company_admin):
    response = other_company_admin.post_media(create_image_bytes(), key=admin.upload())

    assert response.status_code == 404


def test_foreman_reads_the_photo_of_an_own_task(foreman, task_id):
    assert foreman.get(f"/media/{get_defect_photo_key(foreman)}").status_code == 200


def test_foreman_cannot_read_the_photo_of_a_colleague(client, factory, company, foreman, task_id):
    colleague = Phone(client, factory.create_member(company, Role.FOREMAN))

    assert colleague.get(f"/media/{get_defect_photo_key(foreman)}").status_code == 404


def test_foreman_cannot_read_a_signature(admin, foreman, task_id):
    key = admin.pull()["rows"]["inspections"][0]["managerSignatureKey"]

    assert foreman.get(f"/media/{key}").status_code == 404


def test_photo_of_an_unassigned_property_cannot_be_attached(
    admin, site_manager, factory, company, area
):
    key = str(uuid4())
    foreign_area = factory.create_area(factory.create_property(company))
    admin.inspect(foreign_area, deficient_count=1, photoKeys=[admin.upload(key=key)])
    start = site_manager.build_start(area)

    results = site_manager.push(
        start, site_manager.build_rating(start, 0, "deficient", photoKeys=[key])
    )

    assert results[1]["code"] == "media_missing"
