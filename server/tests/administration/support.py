from uuid import uuid4


def build_creation(**fields):
    return {"id": str(uuid4()), **fields}


def pull_rows(phone, entity_name):
    return phone.pull()["rows"][entity_name]


def pull_row(phone, entity_name, row_id):
    return next(row for row in pull_rows(phone, entity_name) if row["id"] == str(row_id))


def pull_checklists(phone):
    """The labels of the active points by area name, both in display order."""

    def pull_active(entity_name):
        rows = [row for row in pull_rows(phone, entity_name) if row["active"]]
        return sorted(rows, key=lambda row: row["sortIndex"])

    points = pull_active("points")
    return {
        area["name"]: [point["label"] for point in points if point["areaId"] == area["id"]]
        for area in pull_active("areas")
    }
