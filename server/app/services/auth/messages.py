"""The e-mails of sign-in and invitation."""

from datetime import timedelta

from app.models.company import Company
from app.models.enums import Role
from app.models.member import Member
from app.resources import Resources
from app.schemas.auth import CodeRequest
from app.services.mail import MailContent, build_message
from app.services.translation import Translator


def send_login_code(
    resources: Resources, request: CodeRequest, code: str, lifetime: timedelta
) -> None:
    translate = Translator(request.locale).translate
    content = MailContent(
        subject=translate("accounts.code_subject", code=code),
        heading=translate("accounts.code_heading"),
        paragraphs=[translate("accounts.code_text", minutes=lifetime // timedelta(minutes=1))],
        code=code,
        footnotes=[translate("accounts.code_footnote")],
    )
    resources.mailer.send_message(build_message(resources, request.locale, request.email, content))


def send_invitation(
    resources: Resources, email: str, member: Member, inviter: Member, company: Company
) -> None:
    translate = Translator(member.locale).translate
    is_admin = member.role is Role.ADMIN
    role = translate("accounts.role_admin" if is_admin else "accounts.role_site_manager")
    content = MailContent(
        subject=translate("accounts.invitation_subject", company=company.name),
        company_name=company.name,
        heading=translate("accounts.invitation_heading", name=member.name),
        paragraphs=[
            translate(
                "accounts.invitation_text", inviter=inviter.name, company=company.name, role=role
            ),
            translate("accounts.invitation_steps", email=email),
        ],
    )
    resources.mailer.send_message(build_message(resources, member.locale, email, content))
