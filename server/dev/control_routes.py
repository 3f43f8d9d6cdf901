"""Routes through which end-to-end tests control their server. `dev.server` does not mount them."""

from base64 import b64encode
from datetime import datetime, timedelta
from email.message import EmailMessage
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body
from pydantic import AwareDatetime

from app.api.dependencies import ResourcesDep
from app.clock import get_system_time
from app.jobs.worker import run_due_jobs
from app.services import operations
from app.services.reports.scheduling import CATCH_UP_MONTH_COUNT
from dev import demo
from dev.databases import delete_all_rows
from dev.smtp_sink import get_body


class AdjustableClock:
    """Runs at normal speed, `offset` ahead of the system time."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def __call__(self) -> datetime:
        return get_system_time() + self.offset


def serialize_message(message: EmailMessage) -> dict[str, object]:
    return {
        "to": [address.addr_spec for address in message["To"].addresses],
        "subject": str(message["Subject"]),
        "text": get_body(message, "plain"),
        "html": get_body(message, "html"),
        "attachments": [
            {"fileName": part.get_filename(), "base64": b64encode(part.get_content())}
            for part in message.iter_attachments()
        ],
    }


def create_control_router(clock: AdjustableClock, messages: list[EmailMessage]) -> APIRouter:
    router = APIRouter(prefix="/dev/control", include_in_schema=False)

    @router.post("/reset")
    def reset_state(resources: ResourcesDep) -> None:
        clock.offset = timedelta()
        messages.clear()
        delete_all_rows(resources.engine)

    @router.get("/clock")
    def get_time() -> datetime:
        return clock()

    @router.put("/clock")
    def set_time(now: Annotated[AwareDatetime, Body(embed=True)]) -> None:
        clock.offset = now - get_system_time()

    @router.get("/messages")
    def list_messages() -> list[dict[str, object]]:
        return [serialize_message(message) for message in messages]

    @router.post("/jobs")
    def run_jobs(resources: ResourcesDep) -> None:
        run_due_jobs(resources)

    @router.post("/activation")
    def activate_company(
        company_id: Annotated[UUID, Body(embed=True, alias="companyId")], resources: ResourcesDep
    ) -> None:
        operations.activate_company(resources, company_id)

    @router.post("/demo")
    def seed_demo(resources: ResourcesDep) -> dict[str, str]:
        # Reports are slow to build, so tests get only those that the worker would catch up on.
        demo.seed_demo_company(resources, report_month_count=1 + CATCH_UP_MONTH_COUNT)
        return {
            "adminEmail": demo.DEMO_ADMIN_EMAIL,
            "siteManagerEmail": demo.DEMO_SITE_MANAGER_EMAIL,
            "foremanLinkToken": demo.DEMO_FOREMAN_LINK_TOKEN,
            "foremanPin": demo.DEMO_FOREMAN_PIN,
        }

    return router
