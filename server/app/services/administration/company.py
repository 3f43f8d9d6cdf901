from uuid import UUID

from app.errors import ApiError, ErrorCode
from app.models.company import Company
from app.models.enums import MediaKind
from app.models.media import Media
from app.resources import Resources
from app.schemas.company import CompanyUpdate
from app.services import access
from app.services.context import Context
from app.services.revisions import begin_write


def update_company(context: Context, update: CompanyUpdate) -> None:
    if update.logo_key is not None:
        media = access.get_company_record(context, Media, update.logo_key)
        if media.kind is not MediaKind.LOGO:
            message = f"logoKey names an upload of kind {media.kind}"
            raise ApiError(ErrorCode.INVALID_INPUT, message, fields=["logoKey"])
    context.company.sqlmodel_update(update.get_changes())


def activate_company(resources: Resources, company_id: UUID) -> Company:
    """Lift the trial's time limit. Only the operator's command calls this."""
    with resources.begin_transaction() as session:
        company = begin_write(session, company_id)
        company.activated_at = company.activated_at or resources.clock()
    return company
