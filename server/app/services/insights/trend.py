from collections.abc import Sequence

from app.schemas.insights import ComplianceTrend, TrendPoint
from app.services.monthly_rates import TREND_MONTH_COUNT, MonthlyRate


def drop_current_month(rates: list[MonthlyRate]) -> list[MonthlyRate]:
    """End `rates` with the last reported month, unless only the current one has a rate."""
    *_, previous, current = rates
    return rates if previous.rate is None and current.rate is not None else rates[:-1]


def compute_change(rates: Sequence[MonthlyRate]) -> float | None:
    """The difference between the last two rates as they are displayed."""
    *_, previous, last = rates
    if previous.rate is None or last.rate is None:
        return None
    return round(last.rate - previous.rate, 1)


def build_trend(rates: Sequence[MonthlyRate]) -> ComplianceTrend:
    points = [TrendPoint.model_validate(rate) for rate in rates[-TREND_MONTH_COUNT:]]
    return ComplianceTrend(points=points, change=compute_change(rates))
