"""The `reinblick` command. docs/configuration.md lists the environment variables it reads."""

from typing import Annotated
from uuid import UUID

import typer
import uvicorn
from pydantic import TypeAdapter

from app.clock import get_system_time
from app.database import migrate_database
from app.errors import ApiError
from app.jobs.monthly_reports import run_month
from app.jobs.worker import lower_process_priority, run_worker
from app.logs import configure_logging
from app.production import create_resources
from app.schemas.base import Month
from app.services import operations
from app.services.calendar import get_berlin_date, get_berlin_month
from app.settings import DatabaseSettings, load_settings

# A phone's only WebSocket message is its session token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Longer than a proxy's usual idle timeout, so that the proxy closes a connection first.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 20

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def prepare_command() -> None:
    """Run and operate the Reinblick server."""
    configure_logging()


@cli.command("migrate")
def migrate_schema() -> None:
    """Create or upgrade the database schema. Needs only DATABASE_URL."""
    migrate_database(load_settings(DatabaseSettings).database_url)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, processes: int = 1) -> None:
    """Serve the API."""
    # Refuse bad settings here, where Uvicorn would restart a failing process.
    create_resources()
    uvicorn.run(
        "app.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command("worker")
def start_worker() -> None:
    """Send reports and morning e-mails, and run the maintenance jobs."""
    lower_process_priority()
    run_worker(create_resources())


def parse_month(text: str) -> str:
    month = TypeAdapter[str](Month).validate_python(text)
    if month >= get_berlin_month(get_system_time()):
        raise typer.BadParameter(f"{month} has not ended")
    return month


@cli.command("run-reports")
def run_reports(month: Annotated[str, typer.Argument(parser=parse_month, help="YYYY-MM")]) -> None:
    """Build and send the reports of a finished month that do not exist yet."""
    run_month(create_resources(), month, typer.echo)


@cli.command("companies")
def print_companies() -> None:
    """List id, status, end of trial, administrators and name, separated by tabs."""
    resources = create_resources()
    for company, admin_emails in operations.list_companies(resources):
        status = company.get_status(resources.clock())
        trial_end = get_berlin_date(company.trial_ends_at)
        # repr() keeps control characters in a name from reaching the terminal.
        typer.echo(f"{company.id}\t{status}\t{trial_end}\t{admin_emails}\t{company.name!r}")


@cli.command("activate")
def activate_company(company_id: UUID) -> None:
    """Lift a company's trial limit once it has subscribed."""
    try:
        company = operations.activate_company(create_resources(), company_id)
    except ApiError as error:
        raise typer.BadParameter(error.message) from error
    typer.echo(f"{company.name!r} is active.")


@cli.command("after-restore")
def invalidate_cursors() -> None:
    """Make every phone reload. Run it after restoring a backup, before starting the API."""
    member_count = operations.invalidate_cursors(create_resources())
    typer.echo(f"The phones of {member_count} members will reload their data.")
