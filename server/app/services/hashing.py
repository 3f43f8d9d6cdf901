import hashlib
import hmac

from pwdlib import PasswordHash

from app.settings import Settings

PIN_HASHER = PasswordHash.recommended()


def hash_with_secret(settings: Settings, value: str) -> str:
    """For guessable values: a database dump alone does not reveal them."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), hashlib.sha256).hexdigest()


def hash_link_token(link_token: str) -> str:
    """Unkeyed, so that links survive a new SECRET_KEY. The token's 32 random bytes suffice."""
    return hashlib.sha256(link_token.encode()).hexdigest()
