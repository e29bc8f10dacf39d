from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from serwo.core.models import SortedTextColumn, TenantModel
from serwo.core.search import create_search_column, create_search_index


class Supplier(TenantModel):
    __tablename__ = "suppliers"
    __table_args__ = (Index(None, "company_id", "name", "id"), create_search_index("suppliers"))
    event_entity = "supplier"

    name: Mapped[SortedTextColumn]
    nip: Mapped[str | None]
    address: Mapped[str | None]
    postal_code: Mapped[str | None]
    city: Mapped[str | None]
    is_archived: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = create_search_column("name", "nip")
