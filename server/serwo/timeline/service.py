from functools import lru_cache
from uuid import UUID

from sqlalchemy import Subquery, func, select, tuple_, union_all
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import Role
from serwo.core.pagination import Page, bind_cursor, fetch_page
from serwo.core.records import get_record
from serwo.core.search import match_search_text
from serwo.customers.models import Customer
from serwo.timeline.schemas import TimelineEntry, TimelineQuery
from serwo.timeline.sources import EntrySelect, build_sources

SORT_KEY_NAMES = ("date", "occurred_at", "id")


def limit_to_page(source: EntrySelect, query: TimelineQuery) -> EntrySelect:
    """Keep the rows of `source` that can be on the page, so that only their lines are read."""
    columns = source.selected_columns
    sort_key = tuple(columns[name] for name in SORT_KEY_NAMES)
    if query.q:
        search_column = func.fold_search_text(
            func.concat_ws(" ", columns.title, columns.description)
        )
        source = source.where(match_search_text(search_column, query.q))
    if query.cursor:
        source = source.where(tuple_(*sort_key) < tuple_(*bind_cursor(sort_key)))
    return source.order_by(*(column.desc() for column in sort_key)).limit(query.limit + 1)


@lru_cache(maxsize=16)
def select_page_entries(role: Role, query: TimelineQuery) -> Subquery | None:
    """Cached, because building this takes longer than running it. `None` if `role` reads none."""
    sources = [
        limit_to_page(source, query)
        for kind, source in build_sources(role).items()
        if query.kind in (None, kind)
    ]
    return union_all(*sources).subquery() if sources else None


def list_timeline_entries(
    session: Session, *, actor: Actor, customer_id: UUID, query: TimelineQuery
) -> Page[TimelineEntry]:
    get_record(session, Customer, customer_id)
    entries = select_page_entries(actor.role, query)
    if entries is None:
        return Page[TimelineEntry](items=[], next_cursor=None)

    return fetch_page(
        session,
        select(entries).execution_options(prepare=not query.q),
        parameters={"customer_id": customer_id},
        item_model=TimelineEntry,
        query=query,
        sort_key=tuple(entries.c[name] for name in SORT_KEY_NAMES),
        descending=True,
    )
