"""The company's own checklist templates. The built-in ones are part of the app."""

from uuid import UUID

from app.models.property import ChecklistTemplate
from app.schemas.checklists import TemplateContent
from app.services import access
from app.services.administration.records import find_created_record
from app.services.context import Context


def save_template(context: Context, template_id: UUID, content: TemplateContent) -> None:
    values = content.model_dump()
    if template := find_created_record(context, ChecklistTemplate, template_id):
        template.sqlmodel_update(values)
    else:
        context.session.add(
            ChecklistTemplate(id=template_id, company_id=context.company.id, **values)
        )


def delete_template(context: Context, template_id: UUID) -> None:
    context.session.delete(access.get_company_record(context, ChecklistTemplate, template_id))
