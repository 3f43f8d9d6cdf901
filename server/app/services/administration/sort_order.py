from collections.abc import Sequence
from uuid import UUID

from app.models.property import Area, InspectionPoint


def get_next_sort_index(records: Sequence[Area | InspectionPoint]) -> int:
    """`records` must be in display order."""
    return records[-1].sort_index + 1 if records else 0


def apply_sort_order(records: Sequence[Area | InspectionPoint], ids: Sequence[UUID]) -> None:
    """Tolerates an outdated list: unknown ids are ignored, and unlisted records go last."""
    rank_by_id = {record_id: rank for rank, record_id in enumerate(ids)}
    ordered = sorted(records, key=lambda record: rank_by_id.get(record.id, len(ids)))
    for sort_index, record in enumerate(ordered):
        if record.sort_index != sort_index:
            record.sort_index = sort_index
