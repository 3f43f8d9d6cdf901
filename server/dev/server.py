"""The development server: the API, the report worker, an SMTP sink and the demo company."""

import multiprocessing
import os
import signal
from email.message import EmailMessage

import uvicorn
from sqlmodel import select

from app.clock import get_system_time
from app.jobs.worker import run_worker
from app.models.member import Member
from app.resources import Resources
from app.settings import Settings, SmtpSettings
from dev import demo
from dev.application import create_dev_app, exit_on_sigterm, prepare_database
from dev.settings import create_dev_settings
from dev.smtp_sink import get_body, run_smtp_sink

API_PORT = 8000
PREVIEW_URL = "http://localhost:8081"

LOGINS = f"""
Browser preview  {PREVIEW_URL}
Administrator    {demo.DEMO_ADMIN_EMAIL} (the code appears in this terminal)
Site manager     {demo.DEMO_SITE_MANAGER_EMAIL}
Foreman          {PREVIEW_URL}/f/{demo.DEMO_FOREMAN_LINK_TOKEN} with PIN {demo.DEMO_FOREMAN_PIN}
"""


def print_message(message: EmailMessage) -> None:
    print(f"\nE-mail to {message['To']}: {message['Subject']}\n{get_body(message, 'plain')}")


def ensure_demo_company(resources: Resources) -> None:
    with resources.begin_transaction() as session:
        admin = session.exec(select(Member).where(Member.email == demo.DEMO_ADMIN_EMAIL)).first()
    if admin is None:
        print("Creating the demo company ...")
        demo.seed_demo_company(resources)


def run_dev_worker(settings: Settings, smtp_settings: SmtpSettings) -> None:
    # Ctrl-C reaches the whole process group. The server ends this daemon process when it exits.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    run_worker(create_dev_app(settings, smtp_settings, get_system_time).state.resources)


def run_dev_server() -> None:
    public_url = os.environ.get("PUBLIC_URL", f"http://localhost:{API_PORT}")
    settings = create_dev_settings(prepare_database(), public_url)
    with run_smtp_sink(print_message) as smtp_settings:
        app = create_dev_app(settings, smtp_settings, get_system_time)
        resources: Resources = app.state.resources
        ensure_demo_company(resources)
        multiprocessing.get_context("spawn").Process(
            target=run_dev_worker, args=(settings, smtp_settings), daemon=True
        ).start()
        print(LOGINS)
        # Every interface, so that a phone on the same network reaches the API.
        uvicorn.run(
            app, host="0.0.0.0", port=API_PORT, log_level="warning", timeout_graceful_shutdown=2
        )


if __name__ == "__main__":
    exit_on_sigterm()
    run_dev_server()
