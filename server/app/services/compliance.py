from decimal import ROUND_HALF_UP, Decimal


def compute_compliance_rate(ok_count: int, deficient_count: int) -> float | None:
    """The percentage of satisfactory ratings, rounded half up to one decimal; None without any."""
    rating_count = ok_count + deficient_count
    if rating_count == 0:
        return None
    rate = Decimal(100 * ok_count) / rating_count
    return float(rate.quantize(Decimal("0.1"), ROUND_HALF_UP))
