from typing import Annotated

from fastapi import APIRouter, Query, Response

from app.api.dependencies import CallerDep
from app.schemas.changes import PushRequest, PushResponse
from app.schemas.pull import PullResponse
from app.services.sync import pull, push

router = APIRouter(tags=["sync"])


@router.post("/sync", response_model_exclude_none=True)
def push_changes(body: PushRequest, caller: CallerDep) -> PushResponse:
    with caller.begin_write(allow_expired=True, announce=False) as context:
        return push.apply_changes(context, body.changes)


@router.get("/sync", response_model=PullResponse)
def pull_rows(
    caller: CallerDep, since: Annotated[str | None, Query(max_length=500)] = None
) -> Response:
    with caller.begin_read() as context:
        return Response(pull.render_page(context, since), media_type="application/json")
