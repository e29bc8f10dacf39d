from serwo.auth.passwords import NewPassword, Password
from serwo.companies.schemas import CompanyResponse
from serwo.core.fields import Code, Email, Name
from serwo.core.schemas import ApiModel, RequestModel
from serwo.staff.schemas import UserResponse


class LoginRequest(RequestModel):
    workspace_code: Code
    email: Name
    password: Password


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
