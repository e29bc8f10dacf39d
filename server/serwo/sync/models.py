from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from serwo.core.models import TenantModel


class AppliedMutation(TenantModel):
    """Stored in the mutation's own transaction, so a repeated id has no second effect."""

    __tablename__ = "applied_mutations"
    __table_args__ = (UniqueConstraint("company_id", "mutation_id"),)

    mutation_id: Mapped[UUID]
