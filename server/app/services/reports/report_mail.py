"""The e-mail that carries a monthly report to one recipient."""

from email.message import EmailMessage

from app.models.property import Recipient
from app.models.report import MonthlyReport, ReportVersion
from app.resources import Resources
from app.schemas.report_data import ReportData
from app.services.mail import MailContent, MailLink, MailLogo, build_message
from app.services.reports import versions
from app.services.reports.geometry import fit_image
from app.services.reports.labels import ReportLabels

# Base64 adds a third, and many mail servers refuse messages above 10 MB.
MAX_ATTACHMENT_BYTES = 7_000_000
LOGO_LIMITS = (200, 48)


def build_report_message(
    resources: Resources, report: MonthlyReport, version: ReportVersion, recipient: Recipient
) -> EmailMessage:
    data = ReportData.model_validate(version.snapshot)
    head, labels = data.letterhead, ReportLabels(data.letterhead.locale)
    pdf = resources.media_store.get_object(versions.get_pdf_key(version))
    is_attached = len(pdf) <= MAX_ATTACHMENT_BYTES
    coverage, _, defects, fixed = labels.list_figures(data)
    content = MailContent(
        subject=labels.format_full_title(data),
        company_name=head.company_name,
        logo=load_logo(resources, version, data),
        eyebrow=labels.format_title(data),
        heading=head.property_name,
        paragraphs=list_paragraphs(labels, data, recipient, is_attached),
        figures=[labels.get_rate_figure(data), coverage, defects, fixed],
        button=MailLink(
            labels.translate("report.open_in_browser"),
            versions.get_viewer_url(resources.settings, report),
        ),
        footnotes=[labels.translate("report_mail.link_notice")],
    )
    message = build_message(resources, head.locale, recipient.email, content)
    if is_attached:
        message.add_attachment(
            pdf, "application", "pdf", filename=labels.format_report_file_name(data)
        )
    return message


def list_paragraphs(
    labels: ReportLabels, data: ReportData, recipient: Recipient, is_attached: bool
) -> list[str]:
    greeting_key = "report_mail.named_greeting" if recipient.name else "report_mail.greeting"
    introduction = labels.translate(
        "report_mail.attached" if is_attached else "report_mail.too_large",
        month=labels.format_month(data.month),
        property=data.letterhead.property_name,
    )
    paragraphs = [labels.translate(greeting_key, name=recipient.name), introduction]
    if (remark := labels.get_remark(data)) is not None:
        paragraphs.append(remark)
    return paragraphs


def load_logo(resources: Resources, version: ReportVersion, data: ReportData) -> MailLogo | None:
    if data.letterhead.logo is None:
        return None
    width, height = fit_image(data.letterhead.logo, *LOGO_LIMITS)
    png = resources.media_store.get_object(versions.get_logo_key(version))
    return MailLogo(png, round(width), round(height))
