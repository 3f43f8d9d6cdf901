from datetime import datetime

import pytest

from app.services.calendar import BERLIN


@pytest.fixture
def inspect_area_at(clock, admin):
    """Complete an inspection at a Berlin date and time, and restore the clock."""

    def inspect(area, local_time, deficient_count=0):
        now = clock.now
        clock.now = datetime.fromisoformat(local_time).replace(tzinfo=BERLIN)
        inspection_id = admin.inspect(area, deficient_count)
        clock.now = now
        return inspection_id

    return inspect
