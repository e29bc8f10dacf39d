from pydantic import Field

from serwo.auth.passwords import NewPassword, Password
from serwo.companies.schemas import CompanyResponse
from serwo.core.fields import Code, Email, Name
from serwo.core.schemas import ApiModel, RequestModel
from serwo.staff.accounts import Account
from serwo.staff.schemas import UserResponse


class AccountRequest(RequestModel):
    workspace_code: Code
    email: Name

    @property
    def account(self) -> Account:
        return Account(self.workspace_code.lower(), self.email.lower())


class LoginRequest(AccountRequest):
    password: Password


class SetPasswordRequest(AccountRequest):
    code: Code = Field(description="The code from an invitation or password reset e-mail.")
    password: NewPassword


class RegistrationRequest(RequestModel):
    company_name: Name
    name: Name
    email: Email
    password: NewPassword


class RefreshRequest(RequestModel):
    refresh_token: Name


class SignInResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserResponse
    company: CompanyResponse


class AuthOptions(ApiModel):
    registration_enabled: bool
    email_enabled: bool = Field(description="Whether invitations and password resets work.")
