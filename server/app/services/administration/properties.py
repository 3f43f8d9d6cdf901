"""The properties of a company."""

from uuid import UUID

from app.models.property import Property
from app.schemas.properties import PropertyCreation, PropertyUpdate
from app.services import access
from app.services.administration.areas import load_areas
from app.services.administration.assignments import set_default_foreman, set_site_managers
from app.services.administration.records import find_created_record, get_active_property
from app.services.context import Context


def create_property(context: Context, creation: PropertyCreation) -> None:
    if find_created_record(context, Property, creation.id) is None:
        context.session.add(
            Property(
                id=creation.id,
                company_id=context.company.id,
                name=creation.name,
                report_locale=context.company.locale,
                created_at=context.now,
            )
        )
    update_property(context, creation.id, creation)


def update_property(context: Context, property_id: UUID, update: PropertyUpdate) -> None:
    property_ = get_active_property(context, property_id)
    changes = update.get_changes()
    if "site_manager_ids" in changes:
        set_site_managers(context, property_, changes.pop("site_manager_ids"))
    if "default_foreman_id" in changes:
        set_default_foreman(context, property_, changes.pop("default_foreman_id"))
    property_.sqlmodel_update(changes)


def delete_property(context: Context, property_id: UUID) -> None:
    """Its inspections, tasks and reports remain."""
    access.get_property(context, property_id).active = False
    for area in load_areas(context, property_id):
        area.active = False
