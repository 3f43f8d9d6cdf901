import re
from base64 import urlsafe_b64decode
from io import BytesIO

import pytest
from PIL import Image

from tests.reports.support import extract_text, get_viewer_path, read_pdf


def list_image_paths(page):
    return [f"/r/{source}" for source in re.findall(r'<img src="([^"]+)"', page.text)]


def test_link_opens_without_sign_in(worker, client, site_manager, task_id):
    report = worker.run_january()
    url = site_manager.get(f"/reports/{report.id}/link").json()["url"]

    page = client.get(url)

    assert all(text in page.text for text in ("Hansa Tower", "75.0%", "Point 1", "Limescale"))


def test_token_has_32_bytes(worker, property_):
    assert len(urlsafe_b64decode(worker.run_january().viewer_token + "=")) == 32


def test_page_forbids_indexing_referrers_and_other_origins(worker, client, task_id):
    page = client.get(get_viewer_path(worker.run_january()))

    assert "noindex" in page.headers["X-Robots-Tag"]
    assert page.headers["Referrer-Policy"] == "no-referrer"
    assert page.headers["Content-Security-Policy"].startswith("default-src 'none'")
    assert "//" not in page.text


def test_pdf_is_available_from_the_link(worker, client, task_id):
    response = client.get(f"{get_viewer_path(worker.run_january())}/pdf")

    assert "75.0%" in extract_text(read_pdf(response.content).pages[0])


def test_images_still_load_weeks_later_and_after_a_logo_change(
    worker, client, admin, task_id, logo_key
):
    paths = list_image_paths(client.get(get_viewer_path(worker.run_january())))
    admin.patch("/company", {"logoKey": None})

    worker.run_after(weeks=20)

    formats = [Image.open(BytesIO(client.get(path).content)).format for path in paths]
    assert formats == ["PNG", "JPEG", "JPEG", "PNG"]


def test_link_reaches_no_image_outside_its_report(worker, client, site_manager, area, task_id):
    report = worker.run_january()
    february_key = site_manager.upload()
    site_manager.inspect(area, deficient_count=1, photoKeys=[february_key])
    worker.run_after(days=30)

    response = client.get(f"{get_viewer_path(report)}/images/{february_key}/full")

    assert response.status_code == 404


def test_revoked_link_reaches_nothing(worker, client, factory, task_id, logo_key):
    report = worker.run_january()
    path = get_viewer_path(report)
    paths = [path, f"{path}/pdf", *list_image_paths(client.get(path))]

    factory.update(report, viewer_token="another-token")

    assert {client.get(item).status_code for item in paths} == {404}


@pytest.mark.parametrize("token", ["unknown", "a%00b"])
def test_unknown_link_gets_a_friendly_page(client, token):
    page = client.get(f"/r/{token}", headers={"Accept-Language": "en"})

    assert page.status_code == 404
    assert "open the link in the latest e-mail" in page.text


def test_link_keeps_working_after_the_trial(worker, client, factory, company, task_id):
    report = worker.run_january()

    factory.update(company, activated_at=None)

    assert client.get(get_viewer_path(report)).status_code == 200


def test_markup_in_names_and_notes_stays_text(worker, client, factory, property_, site_manager):
    markup = '"><script>alert(1)</script>'
    factory.update(property_, name=markup, address_text=markup)
    factory.update(site_manager.member, name=markup)
    site_manager.inspect(factory.create_area(property_, name=markup), 1, note=f"{markup}\nline 2")

    page = client.get(get_viewer_path(worker.run_january()))

    assert "<script" not in page.text
    assert "&lt;script&gt;alert(1)&lt;/script&gt;\nline 2" in page.text


def test_marks_are_drawn_over_the_unmarked_photo(worker, client, site_manager, area):
    key = site_manager.upload()
    mark = {"kind": "freehand", "points": [{"x": 0.25, "y": 0.5}, {"x": 1, "y": 1}]}
    site_manager.inspect(area, 1, photoKeys=[key], photoMarks={key: [mark]})

    page = client.get(get_viewer_path(worker.run_january()))

    assert 'points="16,24 64,48 "' in page.text
