"""Stores the demo company, its team and its properties."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from sqlmodel import Session

from app.models.company import Company
from app.models.enums import Locale, Role
from app.models.member import Member
from app.models.property import Area, InspectionPoint, Property, Recipient
from app.services.administration.holidays import add_public_holidays
from app.services.calendar import add_months, get_berlin_month, get_month_start
from app.services.hashing import PIN_HASHER, hash_link_token
from app.services.revisions import begin_write
from dev.demo import content
from dev.demo.checklists import CHECKLISTS
from dev.demo.content import PropertyPlan


@dataclass(frozen=True)
class StoredProperty:
    property_: Property
    area_by_name: dict[str, Area]
    points_by_area_name: dict[str, list[InspectionPoint]]


def store_company(session: Session, now: datetime) -> Company:
    created_at = get_month_start(add_months(get_berlin_month(now), -content.HISTORY_MONTH_COUNT))
    company = Company(
        name=content.COMPANY_NAME,
        locale=Locale.DE,
        created_at=created_at,
        trial_ends_at=created_at + timedelta(days=14),
        activated_at=created_at,
        holiday_region="DE-HH",
    )
    session.add(company)
    session.flush()
    add_public_holidays(session, begin_write(session, company.id), created_at)
    return company


def store_team(session: Session, company: Company) -> dict[str, Member]:
    """Return the members by name."""
    shared: dict[str, Any] = {"company_id": company.id, "locale": company.locale}
    pin_hash = PIN_HASHER.hash(content.DEMO_FOREMAN_PIN)
    link_tokens = {
        content.MAREK: content.DEMO_FOREMAN_LINK_TOKEN,
        content.ELENA: content.SECOND_FOREMAN_LINK_TOKEN,
    }
    members = [
        Member(**shared, role=Role.ADMIN, name=content.ADMIN, email=content.DEMO_ADMIN_EMAIL),
        *(
            Member(**shared, role=Role.SITE_MANAGER, name=name, email=email)
            for name, email in content.SITE_MANAGER_EMAILS.items()
        ),
        *(
            Member(
                **shared,
                role=Role.FOREMAN,
                name=name,
                pin_hash=pin_hash,
                link_token_hash=hash_link_token(token),
            )
            for name, token in link_tokens.items()
        ),
    ]
    session.add_all(members)
    return {member.name: member for member in members}


def store_property(
    session: Session, company: Company, plan: PropertyPlan, team: dict[str, Member]
) -> StoredProperty:
    property_ = Property(
        company_id=company.id,
        name=plan.name,
        address_text=plan.address,
        site_manager_ids=[team[plan.site_manager].id],
        default_foreman_id=team[plan.foreman].id,
        report_locale=plan.report_locale,
        target_rate=plan.target_rate,
        created_at=company.created_at,
    )
    parents: dict[str, Any] = {"company_id": company.id, "property_id": property_.id}
    stored = StoredProperty(property_, {}, {})
    for area_index, (name, kind) in enumerate(plan.areas.items()):
        area = Area(
            **parents, name=name, kind=kind, sort_index=area_index, created_at=company.created_at
        )
        points = [
            InspectionPoint(**parents, area_id=area.id, label=label, sort_index=index)
            for index, label in enumerate(CHECKLISTS[kind])
        ]
        stored.area_by_name[name], stored.points_by_area_name[name] = area, points
        session.add_all([area, *points])
    session.add(property_)
    session.add_all(
        Recipient(**parents, email=email, name=name) for email, name in plan.recipients.items()
    )
    return stored
