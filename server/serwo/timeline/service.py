from functools import lru_cache
from uuid import UUID

from sqlalchemy import func, select, union_all
from sqlalchemy.orm import Session

from serwo.auth.actor import Actor
from serwo.auth.models import Role
from serwo.core.pagination import Page, SortKey, build_page_window, fetch_page
from serwo.core.records import get_record
from serwo.core.search_terms import SearchTerm, parse_search_terms
from serwo.customers.models import Customer
from serwo.timeline.schemas import TimelineEntry, TimelineQuery
from serwo.timeline.sources import EntrySelect, build_sources


def get_sort_key(entries: EntrySelect) -> SortKey:
    columns = entries.selected_columns
    return columns.date, columns.occurred_at, columns.id


def limit_to_page(source: EntrySelect, query: TimelineQuery, *terms: SearchTerm) -> EntrySelect:
    """Keep the rows of `source` that can be on the page, so that only their lines are read."""
    columns = source.selected_columns
    search_column = func.fold_text_inline(func.concat_ws(" ", columns.title, columns.description))
    matching_rows = source.where(*(term.match_prepared_column(search_column) for term in terms))
    window = build_page_window(query, get_sort_key(source), descending=True)
    return window.limit_statement(matching_rows)


@lru_cache(maxsize=16)
def select_page_entries(role: Role, query: TimelineQuery, *terms: SearchTerm) -> EntrySelect | None:
    """Cached, because building this takes longer than running it. `None` if `role` reads none."""
    sources = [
        limit_to_page(source, query, *terms)
        for kind, source in build_sources(role).items()
        if query.kind in (None, kind)
    ]
    if not sources:
        return None
    return select(union_all(*sources).subquery()).execution_options(prepare=True)


def fetch_entry_page(
    session: Session, *, role: Role, customer_id: UUID, query: TimelineQuery
) -> Page[TimelineEntry]:
    terms, patterns = parse_search_terms(query.q) if query.q else ([], {})
    # Without `q`, all searches with the same `terms` share one cached statement.
    entries = select_page_entries(role, query.model_copy(update={"q": None}), *terms)
    if entries is None:
        return Page[TimelineEntry](items=[], next_cursor=None)

    return fetch_page(
        session,
        entries,
        parameters={"customer_id": customer_id, **patterns},
        item_model=TimelineEntry,
        query=query,
        sort_key=get_sort_key(entries),
        descending=True,
    )


def list_timeline_entries(
    session: Session, *, actor: Actor, customer_id: UUID, query: TimelineQuery
) -> Page[TimelineEntry]:
    page = fetch_entry_page(session, role=actor.role, customer_id=customer_id, query=query)
    # An entry proves that its customer exists.
    if not page.items:
        get_record(session, Customer, customer_id)
    return page
