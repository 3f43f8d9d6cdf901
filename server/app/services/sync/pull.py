"""Pages of changed rows. PostgreSQL renders the rows' JSON, which Python only concatenates."""

from functools import cache
from uuid import UUID

from sqlalchemy import BigInteger, Select, Text, Uuid, bindparam, cast, func, select, true, tuple_
from sqlmodel import col

from app.models.enums import Role
from app.schemas.pull import PullHeader
from app.schemas.rows import CompanyRow
from app.services.calendar import get_berlin_month, get_month_start
from app.services.context import Context
from app.services.sync.cursor import Cursor, PagePosition, decode_cursor
from app.services.sync.entities import ENTITIES, Entity, get_row_columns
from app.services.sync.visibility import COMPANY_ID, filter_by_role, filter_full_load

PAGE_SIZE = 5000


def render_page(context: Context, since: str | None) -> str:
    """The JSON of a `PullResponse`.

    The company's revision was read first and bounds the pull. A row that changes meanwhile leaves
    this range and arrives with the next pull.
    """
    known_cursor = decode_cursor(context, since)
    cursor = known_cursor or Cursor(access_version=context.member.access_version, since=0)
    start = cursor.position or PagePosition(
        until=context.company.revision, entity_index=0, after_revision=cursor.since
    )
    rows_by_name, next_position = load_page(context, cursor.since, start)
    next_cursor = Cursor(
        access_version=cursor.access_version,
        since=cursor.since if next_position else start.until,
        position=next_position,
    )
    header = PullHeader(
        cursor=next_cursor.encode(),
        has_more=next_position is not None,
        reset=known_cursor is None,
        revision=start.until,
        server_time=context.now,
        company=CompanyRow.from_company(context.company, context.now),
    )
    lists = ",".join(
        f'"{entity.name}":[{rows_by_name.get(entity.name, "")}]' for entity in ENTITIES
    )
    return f'{header.model_dump_json().removesuffix("}")},"rows":{{{lists}}}}}'


def load_page(
    context: Context, since: int, start: PagePosition
) -> tuple[dict[str, str], PagePosition | None]:
    """Comma-separated JSON rows by entity name, and the next page's position if there is one."""
    rows_by_name: dict[str, str] = {}
    if since == start.until:
        return rows_by_name, None
    parameters = {
        "company_id": context.company.id,
        "member_id": context.member.id,
        "month_start": get_month_start(get_berlin_month(context.now)),
    }
    position, row_limit = start, PAGE_SIZE
    for index, entity in enumerate(ENTITIES[start.entity_index :], start.entity_index):
        if index > start.entity_index:
            position = PagePosition(until=start.until, entity_index=index, after_revision=since)
        statement = build_statement(entity, context.member.role, is_full_load=since == 0)
        if statement is None:
            continue
        values = parameters | vars(position) | {"row_limit": row_limit}
        rows = context.session.connection().execute(statement, values).all()
        rows_by_name[entity.name] = ",".join([row[0] for row in rows])
        row_limit -= len(rows)
        if row_limit == 0:
            last = {"after_revision": rows[-1].revision, "after_id": rows[-1].id}
            return rows_by_name, position.model_copy(update=last)
    return rows_by_name, None


@cache
def build_statement(
    entity: Entity, role: Role, *, is_full_load: bool
) -> Select[str, int, UUID] | None:
    model = entity.model
    role_filter = filter_by_role(model, role)
    history_filter = filter_full_load(model) if is_full_load else true()
    if role_filter is None or history_filter is None:
        return None
    sort_key = (col(model.revision), col(model.id))
    after = tuple_(bindparam("after_revision", type_=BigInteger), bindparam("after_id", type_=Uuid))
    row = select(*get_row_columns(model, entity.schema)).correlate(model).lateral("api_row")
    return (
        select(cast(func.row_to_json(row.table_valued()), Text), *sort_key)
        .select_from(model)
        .join(row, true())
        .where(
            col(model.company_id) == COMPANY_ID,
            tuple_(*sort_key) > after,
            col(model.revision) <= bindparam("until"),
            role_filter,
            history_filter,
        )
        .order_by(*sort_key)
        .limit(bindparam("row_limit"))
    )
