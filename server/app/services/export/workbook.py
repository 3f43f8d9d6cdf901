"""Writes the export's .xlsx file row by row, in constant memory."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import date, datetime
from enum import StrEnum
from pathlib import Path
from threading import Event
from typing import Any

from sqlmodel import Session
from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from app.models.company import Company
from app.models.enums import (
    AreaKind,
    InspectionStatus,
    Locale,
    RatingResult,
    Role,
    TaskEventKind,
    TaskStatus,
)
from app.resources import Resources
from app.services.calendar import BERLIN
from app.services.export.sheet_layout import Sheet
from app.services.export.sheets import SHEETS
from app.services.translation import Translator

# Excel's limit, without the header row. Further rows continue on another worksheet.
MAX_ROWS_PER_WORKSHEET = 1_048_575
FETCH_SIZE = 2000
TEXT_KEY_BY_VALUE: dict[StrEnum | bool, str] = {
    True: "export.yes",
    False: "export.no",
    Role.ADMIN: "export.admin",
    Role.SITE_MANAGER: "export.site_manager",
    Role.FOREMAN: "export.foreman",
    AreaKind.OFFICE: "export.office",
    AreaKind.RESTROOM: "export.restroom",
    AreaKind.STAIRWELL: "export.stairwell",
    AreaKind.KITCHEN: "export.kitchen",
    AreaKind.OTHER: "export.other",
    InspectionStatus.IN_PROGRESS: "export.in_progress",
    InspectionStatus.COMPLETED: "export.completed",
    RatingResult.OK: "export.satisfactory",
    RatingResult.DEFICIENT: "export.deficient",
    TaskStatus.OPEN: "export.open",
    TaskStatus.IN_REVIEW: "export.in_review",
    # These two also cover the `TaskEventKind`s of the same value.
    TaskStatus.RETURNED: "export.returned",
    TaskStatus.APPROVED: "export.approved",
    TaskEventKind.ASSIGNED: "export.assigned",
    TaskEventKind.REPORTED: "export.reported",
}


def write_workbook(resources: Resources, company: Company, path: Path, cancellation: Event) -> None:
    """Temporary files go beside `path`. All sheets show one snapshot of the database.

    Setting `cancellation` ends the work early and leaves the workbook incomplete.
    """
    options = {"constant_memory": True, "tmpdir": path.parent, "use_zip64": True}
    with Workbook(path, options) as workbook, resources.begin_transaction() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        writer = SheetWriter(workbook, company.locale)
        for sheet in SHEETS:
            writer.write_sheet(sheet, iterate_rows(session, sheet, company, cancellation))


def iterate_rows(
    session: Session, sheet: Sheet, company: Company, cancellation: Event
) -> Iterator[Sequence[Any]]:
    statement = sheet.build_statement(company.id).execution_options(yield_per=FETCH_SIZE)
    with session.connection().execute(statement) as result:
        while not cancellation.is_set() and (rows := result.fetchmany(FETCH_SIZE)):
            yield from rows


class SheetWriter:
    def __init__(self, workbook: Workbook, locale: Locale) -> None:
        self._workbook = workbook
        self._translate = Translator(locale).translate
        self._header_format = workbook.add_format({"bold": True, "bottom": 1})
        self._date_format = workbook.add_format({"num_format": "yyyy-mm-dd"})
        self._time_format = workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"})

    def write_sheet(self, sheet: Sheet, rows: Iterable[Sequence[Any]]) -> None:
        title = self._translate(sheet.title_key)
        worksheet = self._add_worksheet(sheet, title)
        for index, row in enumerate(rows):
            part_index, row_index = divmod(index, MAX_ROWS_PER_WORKSHEET)
            if part_index > 0 and row_index == 0:
                worksheet = self._add_worksheet(sheet, f"{title} {part_index + 1}")
            for column_index, (column, value) in enumerate(zip(sheet.columns, row, strict=True)):
                if value is not None:
                    content = column.convert(value) if column.convert else value
                    self._write_cell(worksheet, (row_index + 1, column_index), content)

    def _add_worksheet(self, sheet: Sheet, title: str) -> Worksheet:
        worksheet = self._workbook.add_worksheet(title)
        worksheet.freeze_panes(1, 0)
        for index, column in enumerate(sheet.columns):
            worksheet.set_column(index, index, column.width)
            worksheet.write_string(0, index, self._translate(column.title_key), self._header_format)
        return worksheet

    def _write_cell(self, worksheet: Worksheet, cell: tuple[int, int], value: Any) -> None:
        if isinstance(value, StrEnum | bool):
            worksheet.write_string(*cell, self._translate(TEXT_KEY_BY_VALUE[value]))
        elif isinstance(value, datetime):
            local_time = value.astimezone(BERLIN).replace(tzinfo=None)
            worksheet.write_datetime(*cell, local_time, self._time_format)
        elif isinstance(value, date):
            worksheet.write_datetime(*cell, value, self._date_format)
        elif isinstance(value, int | float):
            worksheet.write_number(*cell, value)
        elif text := str(value):
            # Unlike `write`, `write_string` never turns text into a formula or a link.
            worksheet.write_string(*cell, text)
