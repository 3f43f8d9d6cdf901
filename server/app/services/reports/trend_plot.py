"""The coordinates of the six-month trend, which the PDF and the viewer page both draw."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

from app.schemas.report_data import ReportData
from app.services.reports.geometry import Point

# In percentage points. A smaller range would make small changes look dramatic.
MIN_TREND_RANGE = 15


@dataclass(frozen=True)
class TrendMarker:
    month: str
    rate: float | None
    x: float
    y: float


@dataclass(frozen=True)
class TrendPlot:
    # A month without a rate lies at the bottom.
    markers: Sequence[TrendMarker]
    # The line is interrupted at a month without a rate.
    polylines: Sequence[Sequence[Point]]
    target_y: float | None


def plot_trend(data: ReportData, width: float, height: float) -> TrendPlot:
    rates = [point.rate for point in data.trend] + [data.target_rate]
    known_rates = [rate for rate in rates if rate is not None] or [100]
    highest = max(known_rates)
    rate_range = max(highest - min(known_rates), MIN_TREND_RANGE)

    def get_y(rate: float | None) -> float:
        return height if rate is None else (highest - rate) / rate_range * height

    step = width / len(data.trend)
    markers = [
        TrendMarker(point.month, point.rate, (index + 0.5) * step, get_y(point.rate))
        for index, point in enumerate(data.trend)
    ]
    polylines = [
        [(marker.x, marker.y) for marker in run]
        for has_rate, run in groupby(markers, lambda marker: marker.rate is not None)
        if has_rate
    ]
    target_y = None if data.target_rate is None else get_y(data.target_rate)
    return TrendPlot(markers, polylines, target_y)
