"""Signed tokens that are valid for one purpose and a short time."""

from datetime import datetime
from typing import Any

import jwt

from app.errors import ApiError, ErrorCode
from app.resources import Resources
from app.services.tokens import get_signing_key


def create_expiring_token(
    resources: Resources, audience: str, claims: dict[str, Any], expires_at: datetime
) -> str:
    payload = claims | {"aud": audience, "exp": expires_at}
    return jwt.encode(payload, get_signing_key(resources.settings))


def decode_expiring_token(
    resources: Resources, audience: str, token: str, error_code: ErrorCode
) -> dict[str, Any]:
    key = get_signing_key(resources.settings)
    try:
        # The expiry is checked below, against the injected clock.
        claims = jwt.decode(token, key, options={"verify_exp": False}, audience=audience)
    except jwt.InvalidTokenError as error:
        raise ApiError(error_code, f"the {audience} token is invalid") from error
    if claims["exp"] <= resources.clock().timestamp():
        raise ApiError(error_code, f"the {audience} token has expired")
    return claims
