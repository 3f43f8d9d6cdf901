"""Pages of changed rows. PostgreSQL renders the rows' JSON, which Python only concatenates."""

from functools import cache

from sqlalchemy import (
    BigInteger,
    Executable,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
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

# Most pulls concern two or three tables. This one query spares them a query on each of the others.
SELECT_CHANGED_ENTITIES = select(
    *(
        select(func.max(entity.model.revision) > bindparam("since", type_=BigInteger))
        .where(col(entity.model.company_id) == COMPANY_ID)
        .scalar_subquery()
        for entity in ENTITIES
    )
)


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
    connection = context.session.connection()
    has_changed = connection.execute(SELECT_CHANGED_ENTITIES, parameters | {"since": since}).one()
    position, row_limit = start, PAGE_SIZE
    for index, entity in enumerate(ENTITIES[start.entity_index :], start.entity_index):
        if index > start.entity_index:
            position = PagePosition(until=start.until, entity_index=index, after_revision=since)
        statement = build_statement(entity, context.member.role, is_full_load=since == 0)
        if statement is None or not has_changed[index]:
            continue
        values = parameters | vars(position) | {"row_limit": row_limit}
        page = connection.execute(statement, values).one()
        rows_by_name[entity.name] = page.rows or ""
        row_limit -= page.row_count
        if row_limit == 0:
            last = {"after_revision": page.last_revision, "after_id": page.last_id}
            return rows_by_name, position.model_copy(update=last)
    return rows_by_name, None


@cache
def build_statement(entity: Entity, role: Role, *, is_full_load: bool) -> Executable | None:
    """A query for one row: the entity's part of a page, and the sort key where it ends."""
    model = entity.model
    role_filter = filter_by_role(model, role)
    history_filter = filter_full_load(model) if is_full_load else true()
    if role_filter is None or history_filter is None:
        return None
    revision, row_id = col(model.revision), col(model.id)
    after = tuple_(bindparam("after_revision", type_=BigInteger), bindparam("after_id", type_=Uuid))
    columns = get_row_columns(model, entity.schema)
    page = (
        select(*columns, revision.label("sort_revision"), row_id.label("sort_id"))
        .where(
            col(model.company_id) == COMPANY_ID,
            tuple_(revision, row_id) > after,
            revision <= bindparam("until"),
            role_filter,
            history_filter,
        )
        .order_by(revision, row_id)
        .limit(bindparam("row_limit"))
        .subquery()
    )
    api_row = select(*(page.c[column.name] for column in columns)).correlate(page).lateral()
    descending = (page.c.sort_revision.desc(), page.c.sort_id.desc())
    return select(
        func.string_agg(cast(func.row_to_json(api_row.table_valued()), Text), ",").label("rows"),
        func.count().label("row_count"),
        func.max(page.c.sort_revision).label("last_revision"),
        func.array_agg(aggregate_order_by(page.c.sort_id, *descending))[1].label("last_id"),
    ).select_from(page.join(api_row, true()))
