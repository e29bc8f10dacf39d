from uuid import UUID

from serwo.auth.actor import Actor, require_role
from serwo.auth.models import Role


def get_settlement_scope(actor: Actor) -> UUID | None:
    """Return the only technician whose settlement `actor` may read, or `None` for all."""
    require_role(actor, Role.OWNER, Role.TECHNICIAN)
    return actor.user_id if actor.is_technician else None


def require_settlement_access(actor: Actor, technician_id: UUID) -> None:
    if get_settlement_scope(actor) != technician_id:
        require_role(actor, Role.OWNER)
