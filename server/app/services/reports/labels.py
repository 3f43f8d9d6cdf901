"""Wording that the PDF, the viewer page and the e-mail share."""

import re
from dataclasses import dataclass
from itertools import zip_longest
from typing import Literal

from app.models.enums import TaskStatus
from app.schemas.report_data import (
    AreaSummary,
    Findings,
    ReportData,
    ReportDefect,
    ReportImage,
    ReportInspection,
    ReportSignature,
)
from app.services.calendar import get_berlin_date
from app.services.translation import NO_VALUE, Figure, Translator

Tone = Literal["success", "primary", "warning"]

MAX_FILE_NAME_SUBJECT_LENGTH = 50


@dataclass(frozen=True)
class CaptionedPhoto:
    image: ReportImage
    label: str
    time: str


@dataclass(frozen=True)
class ReportLabels(Translator):
    def format_title(self, data: ReportData) -> str:
        return self.translate("report.title", month=self.format_month(data.month))

    def format_full_title(self, data: ReportData) -> str:
        return f"{data.letterhead.property_name} · {self.format_title(data)}"

    def format_file_name(self, prefix_key: str, name: str, *suffixes: str) -> str:
        """Only the letters and digits of `name` are kept, so every file system accepts it."""
        words = re.findall(r"[^\W_]+", name[:MAX_FILE_NAME_SUBJECT_LENGTH])
        return "-".join([self.translate(prefix_key), *words, *suffixes]) + ".pdf"

    def format_report_file_name(self, data: ReportData) -> str:
        return self.format_file_name("report.file_name", data.letterhead.property_name, data.month)

    def format_share(self, count: int, total: int) -> str:
        return self.translate("report.share", count=count, total=total) if total else NO_VALUE

    def get_rate_figure(self, findings: Findings) -> Figure:
        return Figure(self.format_rate(findings.rate), self.translate("report.compliance_rate"))

    def list_figures(self, data: ReportData) -> list[Figure]:
        inspected_count = sum(area.inspection_count > 0 for area in data.areas)
        coverage = self.format_share(inspected_count, len(data.areas))
        label = self.translate("report.areas_inspected")
        return [Figure(coverage, label), *self.list_rating_figures(data)]

    def list_rating_figures(self, findings: Findings) -> list[Figure]:
        rating_count = sum(len(inspection.ratings) for inspection in findings.inspections)
        defect_count = len(findings.defects)
        fixed_count = sum(defect.status is TaskStatus.APPROVED for defect in findings.defects)
        return [
            self._create_count_figure(rating_count, "report.points"),
            self._create_count_figure(defect_count, "report.defects"),
            Figure(self.format_share(fixed_count, defect_count), self.translate("report.fixed")),
        ]

    def get_remark(self, data: ReportData) -> str | None:
        """Explains why the report has no inspections or no defects to show."""
        if not data.inspections:
            return self.translate("report.no_inspections")
        return None if data.defects else self.translate("report.no_defects")

    def format_footnote(self, findings: Findings) -> str:
        time = self.format_date_time(findings.created_at)
        return self.translate("report.footnote", time=time)

    def format_area_visits(self, area: AreaSummary) -> str:
        if area.last_inspected_at is None:
            return self.translate("report.not_inspected")
        day = self.format_short_date(get_berlin_date(area.last_inspected_at))
        return self.translate_plural("report.area_visits", area.inspection_count, day=day)

    def format_area_defects(self, area: AreaSummary) -> str:
        count = area.defect_count
        return self.translate_plural("report.defect_count", count) if count else ""

    def format_defect_number(self, number: int) -> str:
        return self.translate("report.defect_number", number=number)

    def get_defect_status(self, defect: ReportDefect) -> tuple[str, Tone]:
        if defect.status is TaskStatus.APPROVED:
            return self.translate("report.status_approved"), "success"
        if defect.status is TaskStatus.IN_REVIEW:
            return self.translate("report.status_in_review"), "primary"
        due_day = self.format_short_date(defect.due_date)
        return self.translate("report.status_open", day=due_day), "warning"

    def list_defect_times(self, defect: ReportDefect) -> list[str]:
        """The times that no photo caption shows."""
        times = {
            "report.found_at": None if defect.photos else defect.found_at,
            "report.approved_at": defect.approved_at,
        }
        return [
            self.translate(key, time=self.format_short_date_time(instant))
            for key, instant in times.items()
            if instant is not None
        ]

    def list_defect_photos(self, defect: ReportDefect) -> list[CaptionedPhoto]:
        """Defect and rework photos alternate, so that two columns show them side by side."""
        found_at = self.format_short_date_time(defect.found_at)
        done_at = self.format_short_date_time(defect.done_at or defect.found_at)
        before, after = self.translate("report.before"), self.translate("report.after")
        pairs = zip_longest(
            [CaptionedPhoto(image, before, found_at) for image in defect.photos],
            [CaptionedPhoto(image, after, done_at) for image in defect.rework_photos],
        )
        return [photo for pair in pairs for photo in pair if photo is not None]

    def format_inspection_byline(self, inspection: ReportInspection) -> str:
        return f"{self.format_date_time(inspection.completed_at)} · {inspection.inspector_name}"

    def list_signatures(self, inspection: ReportInspection) -> list[tuple[ReportSignature, str]]:
        """Each signature with its signer's role."""
        signatures = (
            (inspection.inspector_signature, self.translate("report.site_manager")),
            (inspection.contact_signature, self.translate("report.contact")),
        )
        return [(signature, role) for signature, role in signatures if signature is not None]

    def _create_count_figure(self, count: int, label_key: str) -> Figure:
        return Figure(self.format_integer(count), self.translate_plural(label_key, count))
