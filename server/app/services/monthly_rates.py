"""Compliance rates per property and month: the one source of the reports and the charts."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func
from sqlmodel import Session, col, select

from app.models.inspection import Inspection
from app.services.calendar import BERLIN, add_months, get_month_start, list_months
from app.services.compliance import compute_compliance_rate

TREND_MONTH_COUNT = 6


@dataclass(frozen=True)
class MonthlyRate:
    month: str
    ok_count: int
    deficient_count: int

    @property
    def rate(self) -> float | None:
        return compute_compliance_rate(self.ok_count, self.deficient_count)


def load_monthly_rates(
    session: Session,
    property_ids: Collection[UUID],
    last_month: str,
    month_count: int = TREND_MONTH_COUNT,
) -> dict[UUID, list[MonthlyRate]]:
    """For each property, `month_count` entries that end with `last_month`, oldest first."""
    months = list_months(last_month, month_count)
    month_column = func.to_char(func.timezone(BERLIN.key, Inspection.completed_at), "YYYY-MM")
    statement = (
        select(
            Inspection.property_id,
            month_column.label("month"),
            func.sum(Inspection.ok_count),
            func.sum(Inspection.deficient_count),
        )
        .where(
            col(Inspection.property_id).in_(property_ids),
            col(Inspection.completed_at) >= get_month_start(months[0]),
            col(Inspection.completed_at) < get_month_start(add_months(last_month, 1)),
        )
        .group_by(col(Inspection.property_id), "month")
    )
    counts: dict[tuple[UUID, str], tuple[int, int]] = defaultdict(lambda: (0, 0))
    for property_id, month, ok_count, deficient_count in session.exec(statement):
        counts[property_id, month] = ok_count, deficient_count
    return {
        property_id: [MonthlyRate(month, *counts[property_id, month]) for month in months]
        for property_id in property_ids
    }
