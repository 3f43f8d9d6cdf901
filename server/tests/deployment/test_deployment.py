import json
import re
import subprocess
from io import BytesIO
from itertools import cycle
from uuid import uuid4
from zipfile import ZipFile

import pytest
from pypdf import PdfReader
from websockets.sync.client import connect

from app.models.enums import ReportStatus
from app.models.report import MonthlyReport
from app.services.calendar import get_berlin_month
from dev.smtp_sink import get_body
from tests.support.phone import Phone
from tests.support.processes import wait_until
from tests.support.responses import send_in_parallel

PUBLIC_URL = "https://api.reinblick.example"


def create_property(phone, name):
    phone.post("/properties", {"id": str(uuid4()), "name": name}).raise_for_status()


def create_link_token(admin):
    body = {"id": str(uuid4()), "name": "Ahmet", "pin": "471108"}
    return admin.post("/members/foremen", body).json()["url"].rpartition("/")[2]


def test_wheel_sends_a_report_with_its_fonts_and_serves_the_viewer(
    installation, client, admin, factory, property_, area, clock, inbox
):
    factory.create_recipient(property_, "client@example.com")
    admin.inspect(area, deficient_count=1, note="Größe ł ş Привет")

    installation.run_command("run-reports", get_berlin_month(clock.now))

    [message] = inbox
    [attachment] = message.iter_attachments()
    pages = PdfReader(BytesIO(attachment.get_content())).pages
    assert "Größe ł ş Привет" in "".join(page.extract_text() for page in pages)
    viewer_path = re.search(rf"{PUBLIC_URL}(\S+)", get_body(message, "plain"))[1]
    assert "75.0%" in client.get(viewer_path).text
    assert viewer_path.rpartition("/")[2] not in installation.read_logs()


def test_export_streams_the_files_from_s3(client, admin, task_id):
    path = admin.post("/company/export").json()["url"].removeprefix(PUBLIC_URL)

    names = ZipFile(BytesIO(client.get(path).content)).namelist()

    assert sorted(name.partition("/")[0] for name in names) == [
        "photos",
        "reinblick.xlsx",
        "signatures",
    ]


def test_logs_are_json_without_secrets(installation, client, admin, inbox):
    link_token = create_link_token(admin)
    client.get(f"/f/{link_token}").raise_for_status()
    client.post("/auth/request-code", json={"email": admin.member.email})
    client.post("/auth/foreman", json={"linkToken": link_token, "pin": "471108"})
    wait_until(lambda: "/auth/foreman" in installation.read_logs())

    records = [json.loads(line) for line in installation.read_logs().splitlines()]

    text = json.dumps([record | {"request_id": None} for record in records])
    code = inbox[0]["Subject"][:6]
    assert "/f/{link_token}" in text
    secrets = (link_token, admin.token, "471108", code, admin.member.email)
    assert [secret for secret in secrets if secret in text] == []


def test_two_workers_send_each_report_once(installation, factory, company, inbox):
    emails = [f"client{index}@example.com" for index in range(10)]
    for email in emails:
        factory.create_recipient(factory.create_property(company), email)
    is_sent = MonthlyReport.status == ReportStatus.SENT

    with installation.start_process("worker"), installation.start_process("worker"):
        wait_until(lambda: len(factory.load_all(MonthlyReport, is_sent)) == len(emails))

    assert sorted(message["To"] for message in inbox) == emails
    assert '"ERROR"' not in installation.read_logs()


def test_two_processes_share_the_pin_lock(client, second_client, admin):
    body = {"linkToken": create_link_token(admin), "pin": "0000"}
    clients = cycle([client, second_client])

    responses = send_in_parallel(lambda: next(clients).post("/auth/foreman", json=body), 50)

    assert sorted(response.status_code for response in responses) == [400] * 4 + [423] * 46


def test_two_processes_share_the_code_limit(client, second_client, inbox):
    for http_client in [client, second_client] * 5:
        http_client.post("/auth/request-code", json={"email": "anna@example.com"})

    assert len(inbox) == 5


def test_write_in_one_process_reaches_a_websocket_of_the_other(second_client, admin):
    url = second_client.base_url.copy_with(scheme="ws", path="/live")
    with connect(str(url), proxy=None) as websocket:
        websocket.send(admin.token)
        revision = json.loads(websocket.recv(timeout=30))["revision"]

        create_property(admin, "Clinic")

        while (announced := json.loads(websocket.recv(timeout=30))["revision"]) == revision:
            continue
    assert announced == revision + 1


@pytest.mark.parametrize("write_count", [0, 1], ids=["cursor ahead", "cursor collides"])
def test_phone_reloads_after_a_restore(
    installation, start_api, admin, database_url, tmp_path, write_count
):
    dump_path = tmp_path / "backup.dump"
    create_property(admin, "Backed up")
    subprocess.run(["pg_dump", "--format=custom", "--file", dump_path, database_url], check=True)
    create_property(admin, "Lost")
    cursor = admin.pull()["cursor"]

    restore = ["pg_restore", "--clean", "--if-exists", "--no-owner", "--single-transaction"]
    subprocess.run([*restore, "--dbname", database_url, dump_path], check=True)
    installation.run_command("after-restore")

    with start_api() as http_client:
        phone = Phone(http_client, admin.member)
        for _ in range(write_count):
            create_property(phone, "New")
        page = phone.pull(cursor)
    assert page["reset"]
    names = sorted(row["name"] for row in page["rows"]["properties"])
    assert names == ["Backed up"] + ["New"] * write_count
