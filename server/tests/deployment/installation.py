"""The wheel, installed outside the checkout and run as separate processes."""

import os
import secrets
import subprocess
import sys
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx2

from dev.smtp_sink import find_free_port
from tests.support.processes import run_process, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


def install_wheel(directory):
    """Follow the Dockerfile's steps, and return the path of the `reinblick` command."""
    venv = directory / "venv"
    subprocess.run([sys.executable, "-m", "venv", venv], check=True)
    options = {"cwd": SERVER_DIRECTORY, "env": os.environ | {"VIRTUAL_ENV": str(venv)}}
    for arguments in (
        ["install", "--only", "main", "--no-root", "--no-interaction"],
        ["build", "--format", "wheel", "--output", directory],
    ):
        subprocess.run(["poetry", *arguments], check=True, **options)
    [wheel] = directory.glob("*.whl")
    subprocess.run([venv / "bin/pip", "install", "--no-deps", "--no-index", wheel], check=True)
    return venv / "bin/reinblick"


def build_environment(database_url, smtp_settings, s3_settings):
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": "https://api.reinblick.example",
        "MAIL_FROM": "Reinblick <noreply@reinblick.example>",
        "OPERATOR_EMAIL": "kontakt@reinblick.example",
        "SMTP_HOST": smtp_settings.host,
        "SMTP_PORT": str(smtp_settings.port),
        "SMTP_SECURITY": smtp_settings.security,
        "S3_ENDPOINT_URL": s3_settings.endpoint_url,
        "S3_REGION": s3_settings.region,
        "S3_BUCKET": s3_settings.bucket,
        "S3_ACCESS_KEY_ID": s3_settings.access_key_id,
        "S3_SECRET_ACCESS_KEY": s3_settings.secret_access_key.get_secret_value(),
    }


def is_ready(http_client):
    with suppress(httpx2.TransportError):
        return http_client.get("/ready").is_success
    return False


class Installation:
    def __init__(self, command, environment, directory):
        self.environment = environment
        self._command = command
        self._directory = directory
        self._options = {"cwd": directory, "env": environment}

    def run_command(self, *arguments):
        subprocess.run([self._command, *arguments], check=True, **self._options)

    def start_process(self, *arguments):
        log_path = self._directory / f"{arguments[0]}-{secrets.token_hex(4)}.log"
        return run_process([self._command, *arguments], log_path, **self._options)

    def read_logs(self):
        return "".join(path.read_text() for path in self._directory.glob("*.log"))

    @contextmanager
    def start_api(self):
        port = find_free_port()
        client = httpx2.Client(base_url=f"http://127.0.0.1:{port}", trust_env=False, timeout=60)
        with self.start_process("serve", "--port", str(port)), client:
            wait_until(lambda: is_ready(client))
            yield client
