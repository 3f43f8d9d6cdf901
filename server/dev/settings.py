from pydantic import SecretStr

from app.settings import Settings


def create_dev_settings(database_url: str, public_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        public_url=public_url,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        mail_from="Reinblick <noreply@reinblick.example>",
        operator_email="kontakt@reinblick.example",
    )
