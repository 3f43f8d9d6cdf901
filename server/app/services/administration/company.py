from sqlmodel import col, delete, select, update

from app.errors import ApiError, ErrorCode
from app.models.company import PendingDeletion
from app.models.enums import MediaKind
from app.models.media import Media
from app.models.member import Member
from app.models.property import Property, Recipient
from app.models.report import ReportVersion
from app.schemas.company import CompanyUpdate
from app.services import access
from app.services.administration.holidays import translate_public_holidays
from app.services.administration.records import normalize_text
from app.services.context import Context


def update_company(context: Context, changes: CompanyUpdate) -> None:
    if changes.logo_key is not None:
        media = access.get_company_record(context, Media, changes.logo_key)
        if media.kind is not MediaKind.LOGO:
            message = f"logoKey names an upload of kind {media.kind}"
            raise ApiError(ErrorCode.INVALID_INPUT, message, fields=["logoKey"])
    previous_locale = context.company.locale
    context.company.sqlmodel_update(changes.get_changes())
    if context.company.locale != previous_locale:
        reset_report_locales(context)
        translate_public_holidays(context)


def reset_report_locales(context: Context) -> None:
    statement = select(Property).where(Property.company_id == context.company.id)
    for property_ in context.session.exec(statement):
        property_.report_locale = context.company.locale


def delete_company(context: Context, confirmation: str) -> None:
    """End all access at once, and queue the erasure, which is too slow for a request."""
    company = context.company
    if normalize_text(confirmation) != normalize_text(company.name):
        message = "confirmation differs from the company's name"
        raise ApiError(ErrorCode.CONFIRMATION_MISMATCH, message, fields=["confirmation"])
    for statement in (
        # Ends sessions, foreman links and export links, and frees the e-mail addresses.
        update(Member).where(col(Member.company_id) == company.id).values(active=False, email=None),
        # Ends viewer links, builds and deliveries.
        delete(ReportVersion).where(col(ReportVersion.company_id) == company.id),
        # A report that falls due before the erasure reaches nobody.
        delete(Recipient).where(col(Recipient.company_id) == company.id),
    ):
        context.session.exec(statement)
    context.session.add(
        PendingDeletion(
            company_id=company.id, object_prefix=f"{company.id}/", created_at=context.now
        )
    )
