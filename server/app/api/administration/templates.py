from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CallerDep
from app.models.enums import Role
from app.schemas.checklists import TemplateContent
from app.services.administration import templates

router = APIRouter(tags=["templates"])


@router.put("/templates/{template_id}", status_code=204)
def save_template(template_id: UUID, body: TemplateContent, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        templates.save_template(context, template_id, body)


@router.delete("/templates/{template_id}", status_code=204)
def delete_template(template_id: UUID, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        templates.delete_template(context, template_id)
