from email import message_from_bytes, policy

import pytest

from app.models.enums import Locale
from app.services.mail import MailContent, MailLink, build_message


def transmit_message(resources, **fields):
    content = MailContent(**{"subject": "Subject", "heading": "Heading"} | fields)
    message = build_message(resources, Locale.EN, "client@example.com", content)
    return message_from_bytes(message.as_bytes(), policy=policy.default)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_both_alternatives_hold_the_content(resources, subtype):
    button = MailLink("Open", "https://example.com/r/1")

    message = transmit_message(resources, paragraphs=["Grüße"], code="123456", button=button)

    body = message.get_body(subtype).get_content()
    assert all(text in body for text in ("Grüße", "123456", button.url))


def test_markup_stays_text(resources):
    message = transmit_message(resources, heading="<b>A & B</b>")

    assert "&lt;b&gt;A &amp; B&lt;/b&gt;" in message.get_body("html").get_content()
    assert "<b>A & B</b>" in message.get_body("plain").get_content()


@pytest.mark.parametrize(
    "name", ["A\r\nBcc: spy@example.com", "=?utf-8?q?A=0ABcc:_spy@example.com?=", 'A" <a@b.c>,']
)
def test_names_cannot_add_headers_or_addresses(resources, name):
    message = transmit_message(resources, subject=name, company_name=name)

    assert message["Bcc"] is None
    assert [sender.addr_spec for sender in message["From"].addresses] == [
        "noreply@reinblick.example"
    ]


def test_domain_with_an_umlaut_is_sent_in_its_ascii_form(resources):
    content = MailContent(subject="Subject", heading="Heading")

    message = build_message(resources, Locale.DE, "info@müller.example", content)

    assert b"To: info@xn--mller-kva.example" in message.as_bytes()
