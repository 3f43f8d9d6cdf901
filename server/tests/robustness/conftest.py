import pytest

from app.jobs.monthly_reports import run_month
from dev.example_requests import Targets, create_records


@pytest.fixture
def admin_client(client, admin):
    client.headers["Authorization"] = f"Bearer {admin.token}"
    return client


@pytest.fixture
def targets(admin_client, admin, resources, clock, task_id):
    """One record of every kind in the company of `admin`."""
    clock.advance(days=31)
    run_month(resources, "2027-01", lambda line: None)
    rows = admin.pull()["rows"]
    [task] = rows["tasks"]
    targets = Targets(
        property_id=task["propertyId"],
        inspection_id=task["inspectionId"],
        task_id=task_id,
        report_id=rows["reports"][0]["id"],
        month="2027-01",
        key=task["photoKeys"][0],
    )
    create_records(admin_client, targets)
    return targets
