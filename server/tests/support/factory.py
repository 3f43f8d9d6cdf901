"""Stores rows directly, for tests whose subject is something else."""

from contextlib import contextmanager
from datetime import timedelta
from uuid import uuid4

from sqlmodel import select

from app.models.company import Company, Holiday
from app.models.enums import AreaKind, Locale, Role
from app.models.member import Member
from app.models.property import Area, InspectionPoint, Property, Recipient
from app.services.revisions import begin_write


class Factory:
    def __init__(self, resources):
        self.resources = resources

    @contextmanager
    def begin_write(self, company_id):
        with self.resources.begin_transaction() as session:
            begin_write(session, company_id)
            yield session

    def save(self, record):
        with self.begin_write(record.company_id) as session:
            session.add(record)
        return record

    def update(self, record, **values):
        with self.begin_write(getattr(record, "company_id", record.id)) as session:
            session.get_one(type(record), record.id).sqlmodel_update(values)

    def load_all(self, model, *conditions):
        with self.resources.begin_transaction() as session:
            return session.exec(select(model).where(*conditions)).all()

    def create_company(self, **values):
        """An activated company, registered two years before the clock's time."""
        created_at = self.resources.clock() - timedelta(days=730)
        defaults = {
            "name": "Glanz GmbH",
            "locale": Locale.EN,
            "created_at": created_at,
            "trial_ends_at": created_at + timedelta(days=14),
            "activated_at": created_at,
        }
        company = Company(**defaults | values)
        with self.resources.begin_transaction() as session:
            session.add(company)
        return company

    def create_member(self, company, role, **values):
        email = None if role is Role.FOREMAN else f"{uuid4().hex}@example.com"
        defaults = {"name": f"Test {role}", "locale": company.locale, "email": email}
        return self.save(Member(company_id=company.id, role=role, **defaults | values))

    def create_property(self, company, **values):
        defaults = {
            "name": "Hansa Tower",
            "report_locale": company.locale,
            "created_at": company.created_at,
        }
        return self.save(Property(company_id=company.id, **defaults | values))

    def create_area(self, property_, point_count=4, **values):
        """An area with the points "Point 1" to "Point <point_count>"."""
        defaults = {
            "name": "Restroom",
            "kind": AreaKind.RESTROOM,
            "sort_index": 0,
            "created_at": property_.created_at,
        }
        parents = {"company_id": property_.company_id, "property_id": property_.id}
        area = Area(**parents, **defaults | values)
        with self.begin_write(area.company_id) as session:
            session.add(area)
            session.add_all(
                InspectionPoint(
                    **parents, area_id=area.id, label=f"Point {index + 1}", sort_index=index
                )
                for index in range(point_count)
            )
        return area

    def load_points(self, area):
        points = self.load_all(InspectionPoint, InspectionPoint.area_id == area.id)
        return sorted(points, key=lambda point: point.sort_index)

    def create_recipient(self, property_, email):
        return self.save(
            Recipient(company_id=property_.company_id, property_id=property_.id, email=email)
        )

    def create_holiday(self, company, day):
        return self.save(Holiday(company_id=company.id, date=day))
