import random
from io import BytesIO
from itertools import pairwise

import pytest
from PIL import ExifTags, Image

from app.models.enums import Locale
from app.services.pdf.images import MAX_PHOTO_BYTES, limit_photo_size
from tests.reports.support import extract_text, get_viewer_path
from tests.support.images import create_image_bytes


def list_image_boxes(page):
    """The width, height and bottom edge of each image, in points."""
    operations = page.get_contents().operations
    return [
        (matrix[0], matrix[3], matrix[5])
        for (matrix, _), (_, operator) in pairwise(operations)
        if operator == b"Do"
    ]


def test_first_page_has_the_figures_and_the_link(worker, factory, property_, task_id):
    factory.create_area(property_, name="Kitchen")
    factory.update(property_, target_rate=95)
    report = worker.run_january()

    page = worker.load_pdf().pages[0]

    expected = ("75.0%", "Target 95.0%", "1 of 2 Areas inspected", "0 of 1 Fixed", "not inspected")
    assert [text for text in expected if text not in extract_text(page)] == []
    assert page["/Annots"][0]["/A"]["/URI"] == f"http://testserver{get_viewer_path(report)}"


def test_pdf_is_in_the_language_of_the_property(worker, factory, property_, task_id):
    factory.update(property_, report_locale=Locale.DE)
    worker.run_january()

    text = extract_text(*worker.load_pdf().pages)

    assert all(item in text for item in ("75,0 %", "Mängel und Nacharbeit", "Seite 3 von 3"))


def test_month_without_ratings_shows_a_dash(worker, area):
    worker.run_january()

    (page,) = worker.load_pdf().pages

    assert "—" in extract_text(page)
    assert "%" not in extract_text(page)


def test_chapters_have_bookmarks(worker, task_id):
    worker.run_january()

    pdf = worker.load_pdf()

    chapters = [item for item in pdf.outline if not isinstance(item, list)]
    assert [(item.title, pdf.get_destination_page_number(item)) for item in chapters] == [
        ("Summary", 0),
        ("Defects and rework", 1),
        ("Inspections", 2),
    ]


def test_link_stays_on_the_first_page_when_the_areas_overflow(worker, factory, property_):
    names = [f"Room {index:02}" for index in range(45)]
    for name in names:
        factory.create_area(property_, point_count=1, name=name)
    worker.run_january()

    pages = worker.load_pdf().pages

    assert "View this report in your browser" in extract_text(pages[0])
    assert [name for name in names if name not in extract_text(*pages)] == []


@pytest.mark.parametrize("note", ["äöüß € ł ş ț", "Грязь в углу", "🧽 👍", "{nb} **a** <b>"])
def test_note_prints_unchanged(worker, site_manager, area, note):
    site_manager.inspect(area, deficient_count=1, note=note)
    worker.run_january()

    assert note in extract_text(worker.load_pdf().pages[1])


def test_arabic_prints_every_letter(worker, site_manager, area):
    site_manager.inspect(area, deficient_count=1, note="وسخ على المرآة")
    worker.run_january()

    assert set("وسخعلىمر") <= set(extract_text(worker.load_pdf().pages[1]))


def test_character_without_a_glyph_prints_as_a_box(worker, site_manager, area):
    site_manager.inspect(area, deficient_count=1, note="a汚b")
    worker.run_january()

    assert "a□b" in extract_text(worker.load_pdf().pages[1])


def test_note_longer_than_a_page_keeps_every_line(worker, site_manager, area):
    lines = [f"Line {index:03}" for index in range(150)]
    site_manager.inspect(area, deficient_count=1, note="\n".join(lines))
    worker.run_january()

    text = extract_text(*worker.load_pdf().pages)

    assert [line for line in lines if line not in text] == []
    assert "Defect 1 · Point 1 (continued)" in text


def test_portrait_photo_is_upright_and_undistorted(worker, site_manager, area):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    key = site_manager.upload(content=create_image_bytes((400, 300), exif=exif))
    site_manager.inspect(area, deficient_count=1, photoKeys=[key])
    worker.run_january()

    ((width, height, _),) = list_image_boxes(worker.load_pdf().pages[1])

    assert width / height == pytest.approx(3 / 4, abs=0.01)


def test_every_photo_is_printed_above_the_footer(worker, site_manager, area):
    keys = [site_manager.upload(content=create_image_bytes((30, 40))) for _ in range(5)]
    site_manager.inspect(area, deficient_count=4, photoKeys=keys)
    worker.run_january()

    boxes = [box for page in worker.load_pdf().pages[:-1] for box in list_image_boxes(page)]

    assert len(boxes) == 20
    assert min(bottom for _, _, bottom in boxes) > 50


def test_marks_are_drawn_in_the_mark_colour(worker, site_manager, area):
    key = site_manager.upload()
    arrow = {"kind": "arrow", "points": [{"x": 0.1, "y": 0.1}, {"x": 0.5, "y": 0.5}]}
    site_manager.inspect(area, 1, photoKeys=[key], photoMarks={key: [arrow]})
    worker.run_january()

    operations = worker.load_pdf().pages[1].get_contents().operations

    colors = [[round(255 * value) for value in rgb] for rgb, name in operations if name == b"RG"]
    assert colors.count([0xFF, 0x3B, 0x30]) == 2


def test_logo_is_on_the_first_page(worker, property_, logo_key):
    worker.run_january()

    assert len(list_image_boxes(worker.load_pdf().pages[0])) == 1


def test_detailed_photo_is_reduced_to_the_size_limit():
    noise = Image.frombytes("RGB", (640, 480), random.Random(1).randbytes(640 * 480 * 3))
    buffer = BytesIO()
    noise.save(buffer, "jpeg")

    reduced = limit_photo_size(buffer.getvalue())

    assert len(reduced) <= MAX_PHOTO_BYTES < len(buffer.getvalue())
