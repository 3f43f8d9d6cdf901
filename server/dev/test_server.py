"""Serves the API and the control routes on loopback, for end-to-end tests.

Prints its URL as the first line of standard output once the port accepts connections.
"""

import shutil
import socket
from email.message import EmailMessage

import typer
import uvicorn

from app.production import tune_interpreter
from dev.application import create_dev_app, exit_on_sigterm, get_media_directory, prepare_database
from dev.control_routes import AdjustableClock, create_control_router
from dev.databases import drop_database
from dev.settings import create_dev_settings
from dev.smtp_sink import LOOPBACK_HOST, run_smtp_sink


def serve_api(database_url: str, port: int) -> None:
    clock = AdjustableClock()
    messages: list[EmailMessage] = []
    with (
        socket.create_server((LOOPBACK_HOST, port)) as listener,
        run_smtp_sink(messages.append) as smtp_settings,
    ):
        public_url = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        app = create_dev_app(create_dev_settings(database_url, public_url), smtp_settings, clock)
        app.include_router(create_control_router(clock, messages))
        # As in production, since the benchmarks use this server.
        tune_interpreter()
        print(public_url, flush=True)
        config = uvicorn.Config(
            app, log_level="warning", timeout_keep_alive=600, timeout_graceful_shutdown=2
        )
        uvicorn.Server(config).run(sockets=[listener])


def run_test_server(database_name: str, port: int = 0, keep_data: bool = False) -> None:
    """Port 0 picks a free port. The database and its media are erased on exit unless kept."""
    exit_on_sigterm()
    database_url = prepare_database(database_name)
    try:
        serve_api(database_url, port)
    finally:
        if not keep_data:
            drop_database(database_name)
            shutil.rmtree(get_media_directory(database_url), ignore_errors=True)


if __name__ == "__main__":
    typer.run(run_test_server)
