from collections import Counter
from datetime import UTC, datetime

import pytest

from app.models.enums import InspectionStatus, ReportStatus, TaskStatus
from app.models.inspection import Inspection
from app.models.report import MonthlyReport
from app.models.task import Task
from app.services.calendar import get_berlin_date
from dev.demo import seed_demo_company
from dev.demo.content import PROPERTY_PLANS


@pytest.mark.parametrize(
    "now",
    [
        pytest.param(datetime(2027, 1, 13, 9, 0, tzinfo=UTC), id="Wednesday morning"),
        pytest.param(datetime(2027, 2, 28, 23, 10, tzinfo=UTC), id="first minutes of a month"),
    ],
)
def test_the_demo_has_work_in_every_state(resources, factory, clock, now):
    clock.now = now

    seed_demo_company(resources, report_month_count=1)

    tasks = factory.load_all(Task)
    open_tasks = [task for task in tasks if task.status is TaskStatus.OPEN]
    assert {task.status for task in tasks} == set(TaskStatus)
    assert any(task.due_date < get_berlin_date(now) for task in open_tasks)
    assert any(task.foreman_id is None for task in open_tasks)
    assert len(factory.load_all(Inspection, Inspection.status == InspectionStatus.IN_PROGRESS)) == 1
    report_statuses = {report.status for report in factory.load_all(MonthlyReport)}
    assert report_statuses == {ReportStatus.SENT, ReportStatus.FAILED}


def test_the_demo_has_six_months_of_reports(resources, factory):
    seed_demo_company(resources)

    reports = factory.load_all(MonthlyReport, MonthlyReport.compliance_rate > 0)
    assert Counter(report.month for report in reports) == {
        f"2026-{month:02}": len(PROPERTY_PLANS) for month in range(7, 13)
    }
