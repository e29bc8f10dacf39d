"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

import base64
from collections.abc import Mapping, Sequence
from functools import cache, lru_cache
from typing import Annotated, Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Select,
    SQLColumnExpression,
    bindparam,
    exc,
    literal,
    tuple_,
)
from sqlalchemy.orm import Session

from serwo.core.errors import InvalidFieldsError, NotFoundError
from serwo.core.fields import OptionalName
from serwo.core.models import Base
from serwo.core.schemas import ApiModel

Item = TypeVar("Item", bound=ApiModel)
SortKey = tuple[SQLColumnExpression[Any], ...]


class PageQuery(ApiModel):
    cursor: Annotated[str, Field(max_length=2000)] | None = None
    limit: Annotated[int, Field(ge=1, le=200)] = 50
    q: OptionalName = None


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class InvalidCursorError(InvalidFieldsError):
    def __init__(self) -> None:
        super().__init__({"cursor": "invalid"})


@cache
def get_type_adapter(python_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(python_type)


def parse_cursor_value(parameter: BindParameter[Any], value: object) -> Any:
    python_type: type = parameter.type.python_type
    return get_type_adapter(python_type).validate_python(value)


@lru_cache(maxsize=64)
def bind_cursor(sort_key: SortKey) -> list[BindParameter[Any]]:
    return [
        bindparam(f"cursor_{index}", type_=column.label(None).type)
        for index, column in enumerate(sort_key)
    ]


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(list(values))).decode()


def decode_cursor(cursor: str | None, sort_key: SortKey) -> dict[str, Any]:
    """Return the values of the parameters in `bind_cursor`, or none without a `cursor`."""
    if not cursor:
        return {}
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return {
            parameter.key: parse_cursor_value(parameter, value)
            for parameter, value in zip(bind_cursor(sort_key), values, strict=True)
        }
    except (ValueError, TypeError):
        raise InvalidCursorError from None


def fetch_items(
    session: Session, statement: Select[*tuple[Any, ...]], item_model: type[Item]
) -> list[Item]:
    """Run a `statement` whose column names are the field names of `item_model`."""
    return [item_model.model_validate(dict(row)) for row in session.execute(statement).mappings()]


def fetch_item(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    item_model: type[Item],
    *,
    model: type[Base],
    record_id: UUID,
) -> Item:
    """Return the row of `statement` for the `model` with `record_id`, or raise `NotFoundError`."""
    items = fetch_items(session, statement.where(model.id == record_id), item_model)
    if not items:
        raise NotFoundError(model.__name__, record_id)
    return items[0]


class PageWindow(NamedTuple):
    """The order and the extent of a page, without the values of its cursor."""

    sort_key: SortKey
    descending: bool
    has_cursor: bool
    row_count: int

    def limit_statement(self, statement: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
        if self.has_cursor:
            row_key, cursor_key = tuple_(*self.sort_key), tuple_(*bind_cursor(self.sort_key))
            is_after_cursor = row_key < cursor_key if self.descending else row_key > cursor_key
            statement = statement.where(is_after_cursor)
        ordering = [column.desc() if self.descending else column.asc() for column in self.sort_key]
        # The plan of a prepared statement depends on its limit, so the limit is part of the text.
        return statement.order_by(*ordering).limit(literal(self.row_count, literal_execute=True))


def build_page_window(query: PageQuery, sort_key: SortKey, *, descending: bool) -> PageWindow:
    """The window has one extra row, which shows whether a next page exists."""
    return PageWindow(sort_key, descending, bool(query.cursor), row_count=query.limit + 1)


def select_page(
    statement: Select[*tuple[Any, ...]], *conditions: ColumnElement[bool], window: PageWindow
) -> Select[*tuple[Any, ...]]:
    key_columns: list[ColumnElement[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(window.sort_key)
    ]
    return window.limit_statement(statement.where(*conditions).add_columns(*key_columns))


# Keyed by the identity of the SQL arguments.
select_cached_page = lru_cache(maxsize=64)(select_page)


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    *conditions: ColumnElement[bool],
    item_model: type[Item],
    query: PageQuery,
    sort_key: SortKey,
    descending: bool = False,
    parameters: Mapping[str, Any] | None = None,
) -> Page[Item]:
    """Return one page of a `statement` whose column names are the fields of `item_model`.

    `sort_key` must be unique and not null, so it ends with the primary key. A frequent list passes
    a reused `statement` and `conditions`, and their values in `parameters`. They are then combined
    only once.
    """
    build_statement = select_page if parameters is None else select_cached_page
    window = build_page_window(query, sort_key, descending=descending)
    page_statement = build_statement(statement, *conditions, window=window)
    cursor_values = decode_cursor(query.cursor, sort_key)
    try:
        result = session.execute(page_statement, {**(parameters or {}), **cursor_values})
    except exc.DataError:
        if query.cursor:
            raise InvalidCursorError from None
        raise
    column_names = list(result.keys())
    rows = result.all()
    page_rows = rows[: query.limit]
    has_next_page = len(rows) > query.limit
    items = [dict(zip(column_names, row, strict=True)) for row in page_rows]
    next_cursor = encode_cursor(page_rows[-1][-len(sort_key) :]) if has_next_page else None
    return Page[item_model](items=items, next_cursor=next_cursor)  # type: ignore[valid-type]


def get_item_columns(model: type[Base], item_model: type[ApiModel]) -> list[Any]:
    """Return the columns of `model` that are also fields of `item_model`."""
    column_names = model.__table__.columns.keys()
    return [getattr(model, name) for name in item_model.model_fields if name in column_names]
