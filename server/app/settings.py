"""Configuration, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    # The server's own address, used in foreman links and viewer links.
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    mail_from: str
    # Shown in the subscribe prompt.
    operator_email: str


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    username: str | None = None
    password: SecretStr | None = None
    security: Literal["starttls", "tls", "none"] = "starttls"


class S3Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="S3_")

    endpoint_url: str
    region: str
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr
