from uuid import UUID

from serwo.auth.models import Role
from serwo.auth.passwords import NewPassword
from serwo.core.fields import Email, Name, Percent, PercentInput
from serwo.core.money import ZERO
from serwo.core.schemas import OMITTED, RESTRICTED, ApiModel, CreateRequest, RequestModel


class UserCreate(CreateRequest):
    email: Email
    name: Name
    role: Role
    commission_pct: PercentInput = ZERO
    active: bool = True
    password: NewPassword


class UserUpdate(RequestModel):
    name: Name = OMITTED
    role: Role = OMITTED
    commission_pct: PercentInput = OMITTED
    active: bool = OMITTED


class UserResponse(ApiModel):
    """`email` and `commissionPct` are present for the owner and for the user themselves."""

    id: UUID
    company_id: UUID
    name: str
    role: Role
    active: bool
    email: str | None = RESTRICTED
    commission_pct: Percent | None = RESTRICTED
