"""Download links for a company's export. They need no header, so a browser can open them."""

from datetime import timedelta
from uuid import UUID

from app.errors import ApiError, ErrorCode
from app.models.company import Company
from app.models.enums import Role
from app.resources import Resources
from app.schemas.media import SignedUrl
from app.services.context import Caller
from app.services.expiring_tokens import create_expiring_token, decode_expiring_token
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.tokens import SessionClaims

EXPORT_AUDIENCE = "export"
LINK_LIFETIME = timedelta(hours=1)
EXPORT_LIMIT = RateLimit("exports per company and hour", 10, timedelta(hours=1))


def create_export_link(caller: Caller) -> SignedUrl:
    with caller.begin_read(Role.ADMIN) as context:
        expires_at = context.now + LINK_LIFETIME
    claims = {
        "sub": str(context.member.id),
        "company": str(context.company.id),
        "version": context.member.token_version,
    }
    token = create_expiring_token(caller.resources, EXPORT_AUDIENCE, claims, expires_at)
    url = f"{caller.resources.settings.public_url}/exports/{token}"
    return SignedUrl(url=url, expires_at=expires_at)


def authorize_export(resources: Resources, token: str) -> Company | None:
    """None once the link has expired, or its member is no longer an active administrator."""
    try:
        claims = decode_expiring_token(resources, EXPORT_AUDIENCE, token, ErrorCode.NOT_FOUND)
        member_claims = SessionClaims(
            UUID(claims["sub"]), UUID(claims["company"]), claims["version"]
        )
        with Caller(resources, member_claims).begin_read(Role.ADMIN) as context:
            company = context.company
    except ApiError:
        return None
    enforce_rate_limit(resources, EXPORT_LIMIT, str(company.id))
    return company
