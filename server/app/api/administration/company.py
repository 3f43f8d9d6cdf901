from fastapi import APIRouter, BackgroundTasks

from app.api.dependencies import CallerDep
from app.models.enums import Role
from app.schemas.company import CompanyDeletion, CompanyUpdate, Subscription
from app.services.administration import company
from app.services.erasure import erase_deleted_data

router = APIRouter(prefix="/company", tags=["company"])


@router.patch("", status_code=204)
def update_company(body: CompanyUpdate, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        company.update_company(context, body)


@router.get("/subscription")
def get_subscription(caller: CallerDep) -> Subscription:
    with caller.begin_read() as context:
        return Subscription(
            status=context.company.get_status(context.now),
            trial_ends_at=context.company.trial_ends_at,
            operator_email=caller.resources.settings.operator_email,
        )


@router.post("/delete", status_code=204)
def delete_company(body: CompanyDeletion, caller: CallerDep, background: BackgroundTasks) -> None:
    with caller.begin_write(Role.ADMIN, allow_expired=True) as context:
        company.delete_company(context, body.confirmation)
    background.add_task(erase_deleted_data, caller.resources)
