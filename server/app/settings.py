"""Configuration, read from environment variables of the same names in upper case."""

import re
import sys
from email.utils import parseaddr
from typing import Annotated, Literal, Self, TypeVar
from urllib.parse import urlsplit

from pydantic import (
    AfterValidator,
    Field,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

# An allowlist, since names mislead: at AWS, eu-west-2 is London and eu-central-2 is Zurich.
EU_STORAGE_REGIONS = {
    *("eu-central-1", "eu-north-1", "eu-south-1", "eu-south-2", "eu-west-1", "eu-west-3"),  # AWS
    *("fsn1", "hel1", "nbg1"),  # Hetzner
    *("de", "gra", "rbx", "sbg", "waw"),  # OVHcloud
    *("fr-par", "nl-ams", "pl-waw"),  # Scaleway
    "eu-self-hosted",
}
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
PLACEHOLDER_PATTERN = re.compile("secret|change|default|example|development", re.IGNORECASE)
MIN_DISTINCT_SECRET_CHARACTERS = 10


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    # The server's own address, used in foreman links and viewer links.
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    mail_from: str
    # Shown in the subscribe prompt.
    operator_email: str
    requests_per_minute: int = Field(default=3000, ge=100)
    # With these, a foreman link opens the app without the landing page.
    apple_team_id: str | None = None
    android_cert_fingerprint: str | None = None


class ProductionSettings(Settings):
    @field_validator("secret_key")
    @classmethod
    def refuse_guessable_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if PLACEHOLDER_PATTERN.search(value) or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("must be random, such as the output of `openssl rand -hex 32`")
        return secret_key

    @field_validator("public_url")
    @classmethod
    def require_https(cls, url: str) -> str:
        if not re.fullmatch(r"https://[^/?#\s]+", url):
            raise ValueError("must be an https:// address without a path")
        return url

    @field_validator("mail_from", "operator_email")
    @classmethod
    def require_email_address(cls, value: str) -> str:
        if not re.fullmatch(r"[^@\s]+@[^@\s]+", parseaddr(value)[1]):
            raise ValueError("must contain an e-mail address")
        return value


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    username: str | None = None
    password: SecretStr | None = None
    security: Literal["starttls", "tls", "none"] = "starttls"


class S3Settings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="S3_")

    endpoint_url: str
    region: str
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr

    @field_validator("region")
    @classmethod
    def require_eu_region(cls, region: str) -> str:
        if region not in EU_STORAGE_REGIONS:
            raise ValueError(f"must be in the EU: {', '.join(sorted(EU_STORAGE_REGIONS))}")
        return region

    @model_validator(mode="after")
    def check_endpoint(self) -> Self:
        url = urlsplit(self.endpoint_url)
        if url.scheme != "https" and url.hostname not in LOOPBACK_HOSTS:
            raise ValueError("S3_ENDPOINT_URL must be an https:// address")
        if url.netloc.endswith("amazonaws.com") and self.region not in url.netloc:
            raise ValueError(f"S3_ENDPOINT_URL must be the endpoint of {self.region}")
        return self


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the names, never the values, of the invalid variables."""
    try:
        return settings_type()
    except ValidationError as error:
        prefix = settings_type.model_config["env_prefix"]
        problems = [
            f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"]
            for item in error.errors()
        ]
        sys.exit("\n  ".join(["Invalid configuration:", *problems]))
