from uuid import uuid4

import pytest
import segno

from app.models.report import MonthlyReport
from tests.reports.support import extract_text, read_pdf

ROUTES = [
    ("GET", "/reports/{report}/pdf"),
    ("GET", "/reports/{report}/link"),
    ("GET", "/reports/{report}/deliveries"),
    ("POST", "/reports/{report}/resend"),
    ("POST", "/properties/{property}/report-preview"),
    ("POST", "/properties/{property}/door-labels"),
    ("POST", "/inspections/{inspection}/pdf"),
]


def download_pdf(client, response):
    return read_pdf(client.get(response.raise_for_status().json()["url"]).content)


@pytest.mark.parametrize(
    ("caller", "expected_statuses"),
    [
        ("site_manager", {200, 204}),
        ("unassigned_site_manager", {404}),
        ("other_company_admin", {404}),
        ("foreman", {403}),
    ],
)
def test_routes_serve_only_managers_of_the_property(
    request, worker, site_manager, area, caller, expected_statuses
):
    ids = {"inspection": site_manager.inspect(area), "property": area.property_id}
    ids["report"] = worker.run_january().id
    phone = request.getfixturevalue(caller)

    responses = [
        phone.request(method, path.format(**ids), json={"id": str(uuid4())})
        for method, path in ROUTES
    ]

    assert {response.status_code for response in responses} == expected_statuses


def test_report_pdf_has_a_file_name_that_every_phone_accepts(
    worker, client, factory, property_, admin
):
    factory.update(property_, name="../Büro: A/B 🧽")
    response = admin.get(f"/reports/{worker.run_january().id}/pdf")

    assert response.json()["fileName"] == "Quality-report-Büro-A-B-2027-01.pdf"
    assert len(download_pdf(client, response).pages) == 1


def test_preview_shows_the_running_month_and_stores_no_report(
    client, factory, admin, property_, task_id
):
    pdf = download_pdf(client, admin.post(f"/properties/{property_.id}/report-preview"))

    text = extract_text(pdf.pages[0])
    assert all(item in text for item in ("January 2027 · Preview", "75.0%"))
    assert "/r/" not in text
    assert factory.load_all(MonthlyReport) == []


def test_inspection_pdf_holds_that_inspection_only(client, site_manager, area):
    site_manager.inspect(area, deficient_count=1, note="Dust")
    inspection_id = site_manager.inspect(area, deficient_count=2, note="Stains")

    pdf = download_pdf(client, site_manager.post(f"/inspections/{inspection_id}/pdf"))

    text = extract_text(*pdf.pages)
    assert all(item in text for item in ("Inspection record of 13 Jan 2027", "50.0%", "Stains"))
    assert "Dust" not in text


def test_inspection_in_progress_has_no_pdf(site_manager, area):
    (result,) = site_manager.push(site_manager.build_start(area))

    assert site_manager.post(f"/inspections/{result['inspectionId']}/pdf").status_code == 422


def test_door_labels_encode_each_active_area(client, factory, admin, property_, monkeypatch):
    areas = [factory.create_area(property_, name=f"Room {index}") for index in range(9)]
    factory.create_area(property_, name="Deleted", active=False)
    codes, make_qr = [], segno.make_qr

    def record_code(content, **options):
        codes.append(content)
        return make_qr(content, **options)

    monkeypatch.setattr(segno, "make_qr", record_code)

    pdf = download_pdf(client, admin.post(f"/properties/{property_.id}/door-labels"))

    assert codes == [f"reinblick://area/{area.id}" for area in areas]
    assert [extract_text(page).count("Room") for page in pdf.pages] == [8, 1]


def test_property_without_areas_has_no_door_labels(admin, property_):
    assert admin.post(f"/properties/{property_.id}/door-labels").status_code == 422
