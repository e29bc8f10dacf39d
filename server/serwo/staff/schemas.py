from uuid import UUID

from pydantic import Field

from serwo.auth.models import Role
from serwo.auth.passwords import NewPassword, Password
from serwo.core.fields import Email, Name, Percent, PercentInput
from serwo.core.money import ZERO
from serwo.core.schemas import OMITTED, RESTRICTED, ApiModel, CreateRequest, RequestModel


class UserCreate(CreateRequest):
    email: Email
    name: Name
    role: Role
    commission_pct: PercentInput = ZERO
    active: bool = True
    van_id: UUID | None = None
    password: NewPassword | None = Field(
        default=None, description="Without it, an invitation is e-mailed."
    )


class ProfileUpdate(RequestModel):
    name: Name = OMITTED


class UserUpdate(ProfileUpdate):
    email: Email = OMITTED
    role: Role = OMITTED
    commission_pct: PercentInput = OMITTED
    active: bool = OMITTED
    van_id: UUID | None = None


class PasswordRequest(RequestModel):
    password: NewPassword


class PasswordChange(RequestModel):
    current_password: Password | None = Field(
        default=None, description="Required if the user's `hasPassword` is true."
    )
    new_password: NewPassword


class UserResponse(ApiModel):
    """Only the owner and the user themselves get `email`, `commissionPct` and `hasPassword`."""

    id: UUID
    company_id: UUID
    name: str
    role: Role
    active: bool
    is_invited: bool
    van_id: UUID | None
    van_name: str | None
    email: str | None = RESTRICTED
    commission_pct: Percent | None = RESTRICTED
    has_password: bool | None = RESTRICTED
