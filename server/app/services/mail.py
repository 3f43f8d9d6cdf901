"""Builds every e-mail in one layout, as HTML with a plain-text alternative."""

from collections.abc import Sequence
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

from email_validator import validate_email

from app.models.enums import Locale
from app.resources import Resources
from app.services.templating import render_template
from app.services.translation import Figure


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


@dataclass(frozen=True)
class MailItem:
    title: str
    detail: str


@dataclass(frozen=True)
class MailSection:
    title: str
    items: Sequence[MailItem]
    footnote: str | None = None


@dataclass(frozen=True)
class MailLogo:
    png: bytes
    width: int
    height: int


@dataclass(frozen=True, kw_only=True)
class MailContent:
    """Translated plain text. The layout shows the fields after `subject` in this order."""

    subject: str
    # The company in whose name the message is sent. Without one, the product signs.
    company_name: str | None = None
    logo: MailLogo | None = None
    eyebrow: str | None = None
    heading: str
    paragraphs: Sequence[str] = ()
    code: str | None = None
    figures: Sequence[Figure] = ()
    sections: Sequence[MailSection] = ()
    button: MailLink | None = None
    footnotes: Sequence[str] = ()


def build_message(
    resources: Resources, locale: Locale, recipient_email: str, content: MailContent
) -> EmailMessage:
    """Send the result with `resources.mailer.send_message`."""
    product_name, sender_email = parseaddr(resources.settings.mail_from)
    sender_name = sanitize_header(content.company_name or product_name)
    sender = Address(sender_name, addr_spec=sender_email)
    message = EmailMessage()
    message["Subject"] = sanitize_header(content.subject)
    message["From"] = sender
    message["To"] = encode_domain(recipient_email)
    message["Date"] = format_datetime(resources.clock())
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    text = render_template("mail/message.txt", locale, mail=content)
    html = render_template("mail/message.html", locale, mail=content)
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    if content.logo is not None:
        _, html_part = message.iter_parts()
        html_part.add_related(content.logo.png, "image", "png", cid="<logo>", disposition="inline")
    return message


def encode_domain(email: str) -> str:
    """A domain such as "müller.de" in its ASCII form, which SMTP servers without SMTPUTF8 need."""
    return validate_email(email, check_deliverability=False).ascii_email or email


def sanitize_header(text: str) -> str:
    """Remove line breaks, and keep "=?" from being decoded as the start of an encoded word."""
    printable = "".join(character if character >= " " else " " for character in text)
    return " ".join(printable.split()).replace("=?", "= ?")
