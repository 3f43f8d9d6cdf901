"""Six-digit codes that prove ownership of an e-mail address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from app.errors import ApiError, ErrorCode
from app.models.auth import LoginCode
from app.resources import Resources
from app.schemas.auth import CodeRequest, CodeVerification
from app.services.auth.messages import send_login_code
from app.services.hashing import hash_with_secret
from app.services.rate_limits import RateLimit, enforce_rate_limit

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
CLIENT_CODE_LIMIT = RateLimit("codes per client and hour", 200, timedelta(hours=1))
CLIENT_ATTEMPT_LIMIT = RateLimit("code attempts per client and hour", 500, timedelta(hours=1))
EMAIL_CODE_LIMITS = (
    RateLimit("codes per address in 15 minutes", 5, timedelta(minutes=15)),
    RateLimit("codes per address and day", 20, timedelta(days=1)),
)


def issue_code(resources: Resources, request: CodeRequest, client_address: str) -> None:
    """Replace the address's code. Reads no member, so every address gets the same answer."""
    enforce_rate_limit(resources, CLIENT_CODE_LIMIT, client_address)
    for limit in EMAIL_CODE_LIMITS:
        enforce_rate_limit(resources, limit, request.email)
    code = f"{secrets.randbelow(1_000_000):06}"
    values = LoginCode(
        email_hash=hash_with_secret(resources.settings, request.email),
        code_hash=hash_with_secret(resources.settings, f"{request.email}:{code}"),
        expires_at=resources.clock() + CODE_LIFETIME,
    ).model_dump()
    with resources.begin_transaction() as session:
        statement = insert(LoginCode).values(values)
        session.exec(statement.on_conflict_do_update(index_elements=["email_hash"], set_=values))
    send_login_code(resources, request, code, CODE_LIFETIME)


def consume_code(resources: Resources, attempt: CodeVerification, client_address: str) -> None:
    """Raise unless the code is right. The row lock makes parallel attempts count one by one."""
    enforce_rate_limit(resources, CLIENT_ATTEMPT_LIMIT, client_address)
    email_hash = hash_with_secret(resources.settings, attempt.email)
    code_hash = hash_with_secret(resources.settings, f"{attempt.email}:{attempt.code}")
    with resources.begin_transaction() as session:
        stored = session.get(LoginCode, email_hash, with_for_update=True)
        if stored is None or stored.expires_at <= resources.clock():
            raise ApiError(ErrorCode.CODE_EXPIRED, "the address has no valid code")
        stored.attempt_count += 1
        attempts_left = MAX_ATTEMPT_COUNT - stored.attempt_count
        is_correct = hmac.compare_digest(stored.code_hash, code_hash)
        if is_correct or attempts_left == 0:
            session.delete(stored)
    # Raised after the commit, which stores the attempt.
    if not is_correct:
        raise ApiError(ErrorCode.CODE_INVALID, "code is wrong", attempts_left=attempts_left)
