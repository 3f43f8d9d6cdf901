"""The monthly report and the record of one inspection, composed from the same sections."""

from dataclasses import replace

from app.adapters.media_store import MediaStore
from app.schemas.report_data import Findings, ReportData
from app.services.calendar import get_berlin_date
from app.services.pdf import layout
from app.services.pdf.defects import create_defect_chapters
from app.services.pdf.document_context import Document
from app.services.pdf.elements import create_figure_tiles, create_letterhead
from app.services.pdf.inspections import create_inspection_group
from app.services.pdf.summary import create_summary
from app.services.reports.labels import ReportLabels

PDF_CONTENT_TYPE = "application/pdf"


def render_report_pdf(media_store: MediaStore, data: ReportData, viewer_url: str | None) -> bytes:
    """Without `viewer_url`, the PDF is marked as a preview."""
    labels = ReportLabels(data.letterhead.locale)
    eyebrow = labels.format_title(data)
    if viewer_url is None:
        eyebrow = labels.translate("report.preview_title", title=eyebrow)
    title = f"{data.letterhead.property_name} · {eyebrow}"
    document = Document.open(media_store, data, title)
    first_page, *further_areas = create_summary(document, data, eyebrow, viewer_url)
    groups = [
        first_page,
        *further_areas,
        *create_defect_chapters(document, data, starts_page=not further_areas),
        *layout.create_chapter(
            document.canvas,
            labels.translate("report.inspections"),
            [create_inspection_group(document, inspection) for inspection in data.inspections],
            starts_page=True,
        ),
    ]
    return layout.render_pages(document.canvas, labels, groups, title)


def render_inspection_pdf(media_store: MediaStore, findings: Findings) -> bytes:
    (inspection,) = findings.inspections
    labels = ReportLabels(findings.letterhead.locale)
    day = labels.format_date(get_berlin_date(inspection.completed_at))
    eyebrow = labels.translate("report.inspection_title", day=day)
    title = f"{findings.letterhead.property_name} · {eyebrow}"
    document = Document.open(media_store, findings, title)
    figures = [labels.get_rate_figure(findings), *labels.list_rating_figures(findings)]
    inspection_group = create_inspection_group(document, inspection)
    head = [
        layout.create_bookmark(document.canvas, eyebrow, 0),
        create_letterhead(document, findings.letterhead, eyebrow),
        create_figure_tiles(document.canvas, figures),
    ]
    groups = [
        replace(inspection_group, blocks=[*head, *inspection_group.blocks]),
        *create_defect_chapters(document, findings, starts_page=False),
    ]
    return layout.render_pages(document.canvas, labels, groups, title)
