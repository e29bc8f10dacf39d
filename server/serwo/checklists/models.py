from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column, relationship

from serwo.core.models import SortedTextColumn, TenantModel, create_tenant_foreign_key


class ChecklistItemType(StrEnum):
    TICK = "tick"
    NUMBER = "number"
    TEXT = "text"


class ChecklistItem:
    """Columns that a template's item and an order's answer share. `label` identifies the item."""

    position: Mapped[int]
    label: Mapped[str]
    type: Mapped[ChecklistItemType]
    unit: Mapped[str | None]


class ChecklistTemplate(TenantModel):
    __tablename__ = "checklist_templates"
    event_entity = "checklistTemplate"

    device_kind: Mapped[SortedTextColumn]

    items: Mapped[list["ChecklistTemplateItem"]] = relationship(
        foreign_keys="ChecklistTemplateItem.template_id",
        order_by="ChecklistTemplateItem.position",
        cascade="all, delete-orphan",
    )


class ChecklistTemplateItem(ChecklistItem, TenantModel):
    __tablename__ = "checklist_template_items"
    __table_args__ = (create_tenant_foreign_key("template_id", "checklist_templates"),)
    event_entity = "checklistTemplate"
    event_id_attribute = "template_id"

    template_id: Mapped[UUID] = mapped_column(index=True)
