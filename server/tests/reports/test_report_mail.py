from app.models.enums import Locale
from app.services.reports import report_mail
from dev.smtp_sink import get_body
from tests.reports.support import extract_text, get_viewer_path, read_pdf


def test_message_carries_the_figures_the_link_and_the_pdf(worker, mailer, task_id, recipient):
    report = worker.run_january()

    (message,) = mailer.messages
    (attachment,) = message.iter_attachments()
    assert message["Subject"] == "Hansa Tower · Quality report January 2027"
    assert "Compliance rate: 75.0%" in get_body(message)
    assert f'href="http://testserver{get_viewer_path(report)}"' in get_body(message, "html")
    assert attachment.get_filename() == "Quality-report-Hansa-Tower-2027-01.pdf"
    assert "75.0%" in extract_text(read_pdf(attachment.get_content()).pages[0])


def test_message_is_in_the_language_of_the_property(worker, mailer, factory, property_, recipient):
    factory.update(property_, report_locale=Locale.DE)

    worker.run_january()

    assert mailer.messages[0]["Subject"] == "Hansa Tower · Qualitätsbericht Januar 2027"


def test_report_too_large_to_mail_goes_out_as_its_link(worker, mailer, recipient, monkeypatch):
    monkeypatch.setattr(report_mail, "MAX_ATTACHMENT_BYTES", 1000)

    report = worker.run_january()

    (message,) = mailer.messages
    assert list(message.iter_attachments()) == []
    assert "too large for an e-mail" in get_body(message)
    assert get_viewer_path(report) in get_body(message)


def test_logo_is_embedded_in_the_message(worker, mailer, recipient, logo_key):
    worker.run_january()

    (message,) = mailer.messages
    (logo,) = (part for part in message.walk() if part["Content-ID"] == "<logo>")
    assert logo.get_content_type() == "image/png"
    assert 'src="cid:logo"' in get_body(message, "html")


def test_markup_and_line_breaks_in_names_stay_text(worker, mailer, factory, property_, recipient):
    factory.update(property_, name="<b>Tower</b>\r\nBcc: spy@example.com")

    worker.run_january()

    (message,) = mailer.messages
    assert message["Subject"].startswith("<b>Tower</b> Bcc: spy@example.com")
    assert "<b>" not in get_body(message, "html")
