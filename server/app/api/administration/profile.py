from fastapi import APIRouter

from app.api.dependencies import CallerDep
from app.schemas.company import ProfileUpdate
from app.services.administration import account_deletion

router = APIRouter(prefix="/me", tags=["profile"])


@router.patch("", status_code=204)
def update_profile(body: ProfileUpdate, caller: CallerDep) -> None:
    with caller.begin_write(allow_expired=True) as context:
        context.member.sqlmodel_update(body.get_changes())


@router.delete("", status_code=204)
def delete_account(caller: CallerDep) -> None:
    with caller.begin_write(allow_expired=True) as context:
        account_deletion.delete_account(context)
