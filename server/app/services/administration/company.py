from app.errors import ApiError, ErrorCode
from app.models.enums import MediaKind
from app.models.media import Media
from app.schemas.company import CompanyUpdate
from app.services import access
from app.services.context import Context


def update_company(context: Context, update: CompanyUpdate) -> None:
    if update.logo_key is not None:
        media = access.get_company_record(context, Media, update.logo_key)
        if media.kind is not MediaKind.LOGO:
            message = f"logoKey names an upload of kind {media.kind}"
            raise ApiError(ErrorCode.INVALID_INPUT, message, fields=["logoKey"])
    context.company.sqlmodel_update(update.get_changes())
