import re
from datetime import datetime
from io import BytesIO

from pypdf import PdfReader

from app.jobs.worker import run_due_jobs
from app.models.report import MonthlyReport, ReportVersion
from app.schemas.report_data import ReportData
from app.services.calendar import BERLIN

JANUARY_SEND_TIME = datetime(2027, 2, 1, 6, tzinfo=BERLIN)


class Worker:
    """Runs the worker's jobs at chosen times, and reads what they stored."""

    def __init__(self, resources, factory):
        self.resources = resources
        self.factory = factory

    def run_jobs(self):
        run_due_jobs(self.resources)

    def run_at(self, now):
        self.resources.clock.now = now
        self.run_jobs()

    def run_after(self, **delay):
        self.resources.clock.advance(**delay)
        self.run_jobs()

    def run_january(self):
        self.run_at(JANUARY_SEND_TIME)
        return self.load_report()

    def load_reports(self, *conditions):
        return self.factory.load_all(MonthlyReport, *conditions)

    def load_report(self, month="2027-01"):
        (report,) = self.load_reports(MonthlyReport.month == month)
        return report

    def load_snapshot(self, month="2027-01"):
        version_id = self.load_report(month).version_id
        (version,) = self.factory.load_all(ReportVersion, ReportVersion.id == version_id)
        return ReportData.model_validate(version.snapshot)

    def load_pdf(self):
        return read_pdf(self.resources.media_store.get_object(self.load_report().pdf_key))


def read_pdf(content):
    return PdfReader(BytesIO(content))


def extract_text(*pages):
    return re.sub(r"\s+", " ", " ".join(page.extract_text() for page in pages))


def get_addresses(messages):
    return sorted(message["To"] for message in messages)


def get_viewer_path(report):
    return f"/r/{report.viewer_token}"
