"""Session tokens."""

from dataclasses import dataclass
from uuid import UUID

import jwt

from app.errors import ApiError, ErrorCode
from app.models.member import Member
from app.settings import Settings

ALGORITHM = "HS256"
AUDIENCE = "session"


@dataclass(frozen=True)
class SessionClaims:
    member_id: UUID
    company_id: UUID
    token_version: int


def get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def create_session_token(settings: Settings, member: Member) -> str:
    """The token has no expiry, since phones stay offline for weeks.

    Every request checks it against the member row, so deactivation or a new `token_version`
    ends it.
    """
    payload = {
        "aud": AUDIENCE,
        "sub": str(member.id),
        "company": str(member.company_id),
        "version": member.token_version,
    }
    return jwt.encode(payload, get_signing_key(settings))


def decode_session_token(settings: Settings, token: str) -> SessionClaims:
    try:
        payload = jwt.decode(token, get_signing_key(settings), audience=AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "the session token is invalid") from error
    return SessionClaims(UUID(payload["sub"]), UUID(payload["company"]), payload["version"])
