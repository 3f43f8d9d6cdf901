from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from app.models.enums import Locale
from app.schemas.base import ApiModel, EmailAddress, Name, Pin, Storable
from app.schemas.rows import CompanyRow, MemberRow

Token = Annotated[str, StringConstraints(max_length=1000), Storable]


class CodeRequest(ApiModel):
    email: EmailAddress
    # The language of the e-mail.
    locale: Locale = Locale.DE


class CodeVerification(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class MemberSession(ApiModel):
    token: str
    member: MemberRow
    company: CompanyRow


class VerificationResult(ApiModel):
    """Holds `session` for an active member's address, and `setupToken` for any other."""

    session: MemberSession | None = None
    setup_token: str | None = None
    # The company that deactivated this address's member, if there is one.
    deactivated_company_name: str | None = None


class Registration(ApiModel):
    setup_token: Token
    company_name: Name
    # The administrator's own name.
    name: Name
    locale: Locale


class ForemanLinkQuery(ApiModel):
    link_token: Token


class ForemanGreeting(ApiModel):
    member_name: str
    company_name: str
    locale: Locale
    locked_until: datetime | None
    pin_reset_required: bool


class ForemanCredentials(ForemanLinkQuery):
    pin: Pin
