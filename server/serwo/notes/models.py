from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from serwo.core.models import TenantModel, create_tenant_foreign_key
from serwo.core.search import create_search_column, create_search_index


class Note(TenantModel):
    __tablename__ = "notes"
    __table_args__ = (
        create_tenant_foreign_key("customer_id", "customers"),
        create_tenant_foreign_key("order_id", "orders"),
        create_tenant_foreign_key("author_id", "users"),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "company_id", "customer_id", "created_at", "id"),
        Index(None, "company_id", "order_id", "created_at", "id"),
        create_search_index("notes"),
    )
    event_entity = "note"

    customer_id: Mapped[UUID]
    order_id: Mapped[UUID | None]
    text: Mapped[str]
    author_id: Mapped[UUID]
    author_name: Mapped[str]
    search_text: Mapped[str] = create_search_column("text")
