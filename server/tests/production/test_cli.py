from uuid import uuid4

import pytest
from typer.testing import CliRunner

from app.cli import cli

pytestmark = pytest.mark.usefixtures("production_environment")


def run_command(*arguments):
    return CliRunner().invoke(cli, [str(argument) for argument in arguments])


def test_companies_lists_id_and_administrators(admin, company):
    [line] = run_command("companies").stdout.splitlines()

    assert line.split("\t")[:2] == [str(company.id), "active"]
    assert admin.member.email in line


def test_activate_reaches_the_phones(admin, factory, company):
    factory.update(company, activated_at=None)
    before = admin.pull()

    run_command("activate", company.id)

    after = admin.pull(before["cursor"])
    assert (before["company"]["status"], after["company"]["status"]) == ("expired", "active")
    assert after["revision"] > before["revision"]


def test_activate_refuses_an_unknown_company():
    result = run_command("activate", uuid4())

    assert result.exit_code == 2
    assert "exist" in result.output


def test_after_restore_makes_phones_reload(admin):
    cursor = admin.pull()["cursor"]

    run_command("after-restore")

    assert admin.pull(cursor)["reset"]


@pytest.mark.parametrize("month", ["2027-13", "January", "2099-01"])
def test_run_reports_needs_a_finished_month(month):
    assert run_command("run-reports", month).exit_code == 2
