"""The client's addresses that receive a property's monthly report."""

from uuid import UUID

from sqlmodel import select

from app.errors import ApiError, ErrorCode
from app.models.property import Recipient
from app.schemas.properties import RecipientCreation, RecipientUpdate
from app.services import access
from app.services.administration.records import (
    find_created_record,
    get_active_property,
    require_within_limit,
)
from app.services.context import Context

MAX_RECIPIENTS_PER_PROPERTY = 50


def create_recipient(context: Context, property_id: UUID, creation: RecipientCreation) -> None:
    get_active_property(context, property_id)
    recipient = find_created_record(context, Recipient, creation.id) or Recipient(
        id=creation.id, company_id=context.company.id, property_id=property_id, email=creation.email
    )
    save_recipient(context, recipient, creation)


def update_recipient(context: Context, recipient_id: UUID, update: RecipientUpdate) -> None:
    save_recipient(context, access.get_property_record(context, Recipient, recipient_id), update)


def delete_recipient(context: Context, recipient_id: UUID) -> None:
    context.session.delete(access.get_property_record(context, Recipient, recipient_id))


def save_recipient(context: Context, recipient: Recipient, update: RecipientUpdate) -> None:
    statement = select(Recipient.email).where(
        Recipient.property_id == recipient.property_id, Recipient.id != recipient.id
    )
    other_emails = context.session.exec(statement).all()
    if update.email in other_emails:
        raise ApiError(ErrorCode.DUPLICATE, "email is a recipient already", fields=["email"])
    require_within_limit(len(other_emails) + 1, MAX_RECIPIENTS_PER_PROPERTY, "recipients")
    recipient.email, recipient.name = update.email, update.name
    context.session.add(recipient)
