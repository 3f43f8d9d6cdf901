from datetime import datetime
from io import BytesIO
from threading import Event
from types import SimpleNamespace
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook
from PIL import Image

from app.errors import UpstreamError
from app.models import enums
from app.models.report import MonthlyReport
from app.services.export import archive, files, workbook


@pytest.fixture
def download_export(client, admin):
    def download_archive(phone=admin):
        url = phone.post("/company/export").json()["url"]
        return ZipFile(BytesIO(client.get(url).raise_for_status().content))

    return download_archive


def open_workbook(zip_file):
    return load_workbook(BytesIO(zip_file.read("reinblick.xlsx")))


def read_rows(zip_file, sheet_name):
    header, *rows = open_workbook(zip_file)[sheet_name].values
    return [dict(zip(header, row, strict=True)) for row in rows]


def test_workbook_holds_inspections_ratings_and_tasks(download_export, foreman, task_id):
    foreman.report_done(task_id)

    zip_file = download_export()

    [inspection] = read_rows(zip_file, "Inspections")
    assert (inspection["Satisfactory"], inspection["Deficient"]) == (3, 1)
    results = {row["Point"]: row["Result"] for row in read_rows(zip_file, "Ratings")}
    assert (results["Point 1"], results["Point 4"]) == ("Deficient", "Satisfactory")
    [task] = read_rows(zip_file, "Tasks")
    assert (task["Status"], task["Foreman"]) == ("In review", foreman.member.name)
    assert len(read_rows(zip_file, "Task history")) == 2


def test_workbook_holds_the_structure(
    download_export, admin, factory, area, property_, site_manager
):
    factory.create_recipient(property_, "client@example.com")
    admin.put(f"/templates/{area.id}", {"name": "Ward", "kind": "other", "items": ["Bed", "Rail"]})

    zip_file = download_export()

    assert read_rows(zip_file, "Properties")[0]["Site manager"] == site_manager.member.name
    assert [row["Active"] for row in read_rows(zip_file, "Checklists")] == ["Yes"] * 4
    assert read_rows(zip_file, "Recipients")[0]["E-mail"] == "client@example.com"
    assert [row["Point"] for row in read_rows(zip_file, "Templates")] == ["Bed", "Rail"]


def test_times_are_berlin_time(download_export, task_id):
    [inspection] = read_rows(download_export(), "Inspections")

    assert inspection["Completed"] == datetime.fromisoformat("2027-01-13T10:00")


def test_cells_name_files_of_the_archive(download_export, foreman, task_id, monkeypatch):
    monkeypatch.setattr(files, "PAGE_SIZE", 2)
    foreman.report_done(task_id)

    zip_file = download_export()

    [task] = read_rows(zip_file, "Tasks")
    for path in (task["Photos"], task["Rework photos"]):
        assert Image.open(zip_file.open(path)).format == "JPEG"
    assert len(zip_file.namelist()) == 4


def test_report_path_stays_inside_the_archive(download_export, factory, company, media_store):
    property_ = factory.create_property(company, name="../Süd\\Haus")
    pdf_key = f"{company.id}/reports/a.pdf"
    media_store.put_object(pdf_key, b"%PDF", "application/pdf")
    values = {"month": "2026-12", "viewer_token": "token", "pdf_key": pdf_key}
    factory.save(MonthlyReport(company_id=company.id, property_id=property_.id, **values))

    assert download_export().read(f"reports/Süd-Haus_{property_.id.hex[:8]}/2026-12.pdf") == b"%PDF"


@pytest.mark.parametrize(
    "note", ["=1+1", "{=A1}", "https://example.com", "007", "<r>&</r>", "ş 🧽"]
)
def test_text_stays_text(download_export, site_manager, area, note):
    site_manager.inspect(area, deficient_count=1, note=note)

    cell = open_workbook(download_export())["Tasks"]["D2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (note, "s", None)


def test_workbook_uses_the_company_language(download_export, factory, company):
    factory.update(company, locale=enums.Locale.DE)

    assert open_workbook(download_export()).sheetnames[:3] == [
        "Kontrollen",
        "Bewertungen",
        "Aufgaben",
    ]


def test_every_exported_enum_value_has_a_text():
    values = [*enums.Role, *enums.AreaKind, *enums.InspectionStatus, *enums.RatingResult]

    assert {*values, *enums.TaskStatus, *enums.TaskEventKind} <= workbook.TEXT_KEY_BY_VALUE.keys()


def test_rows_over_the_excel_limit_continue_on_another_sheet(download_export, task_id, monkeypatch):
    monkeypatch.setattr(workbook, "MAX_ROWS_PER_WORKSHEET", 3)

    zip_file = download_export()

    assert [len(read_rows(zip_file, name)) for name in ("Ratings", "Ratings 2")] == [3, 1]


def test_export_holds_nothing_of_another_company(download_export, other_company_admin, task_id):
    zip_file = download_export(other_company_admin)

    assert zip_file.namelist() == ["reinblick.xlsx"]
    assert [sheet.title for sheet in open_workbook(zip_file) if sheet.max_row > 1] == ["Team"]


def test_unreadable_files_are_listed(download_export, media_store, company, task_id):
    media_store.delete_prefix(f"{company.id}/")

    assert len(download_export().read("MISSING-FILES.txt").splitlines()) == 2


def test_store_outage_yields_no_complete_archive(resources, company, task_id, monkeypatch):
    monkeypatch.setattr(archive, "MAX_MISSING_FILE_COUNT", 1)
    resources.media_store.delete_prefix(f"{company.id}/")

    with pytest.raises(UpstreamError):
        list(archive.stream_archive(resources, company))


@pytest.fixture
def blocked_build(monkeypatch):
    """The workbook's build waits for `may_start`, and sets `has_ended` when it returns."""
    build = SimpleNamespace(may_start=Event(), has_ended=Event())

    def write_workbook_later(*arguments):
        build.may_start.wait(timeout=30)
        workbook.write_workbook(*arguments)
        build.has_ended.set()

    monkeypatch.setattr(archive, "write_workbook", write_workbook_later)
    monkeypatch.setattr(archive, "KEEP_ALIVE_SECONDS", 0.01)
    yield build
    build.may_start.set()
    build.has_ended.wait(timeout=30)


def test_bytes_keep_flowing_while_the_workbook_is_built(resources, company, blocked_build):
    chunks = archive.stream_archive(resources, company)

    early_chunks = [next(chunks), next(chunks)]
    blocked_build.may_start.set()

    assert early_chunks == [b"P", b"K"]
    assert "Tasks" in open_workbook(ZipFile(BytesIO(b"".join([*early_chunks, *chunks]))))


def test_cancelled_download_does_not_wait_for_the_workbook(resources, company, blocked_build):
    chunks = archive.stream_archive(resources, company)
    next(chunks)

    chunks.close()

    assert not blocked_build.has_ended.is_set()


def test_cancelled_build_writes_no_further_rows(resources, company, task_id, tmp_path):
    cancellation = Event()
    cancellation.set()

    workbook.write_workbook(resources, company, tmp_path / "export.xlsx", cancellation)

    assert {sheet.max_row for sheet in load_workbook(tmp_path / "export.xlsx")} == {1}


def test_link_expires_after_an_hour(client, admin, clock):
    url = admin.post("/company/export").json()["url"]
    clock.advance(hours=1)

    assert client.get(url).status_code == 404


def test_link_ends_with_the_administrator_role(client, admin, factory):
    url = admin.post("/company/export").json()["url"]
    factory.update(admin.member, role=enums.Role.SITE_MANAGER)

    assert client.get(url).status_code == 404


def test_session_token_is_no_export_link(client, admin):
    assert client.get(f"/exports/{admin.token}").status_code == 404
