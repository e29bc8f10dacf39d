"""The text of account e-mails. The recipient's language is unknown, so each has both."""

from email.message import EmailMessage

from serwo.core.clock import BUSINESS_TIME_ZONE
from serwo.core.config import get_settings
from serwo.core.mail import build_email
from serwo.staff.codes import derive_code
from serwo.staff.models import AccountCode, CodePurpose

INVITATION_TEXT = """\
{company_name} zaprasza Cię do aplikacji Serwo. Na ekranie logowania wybierz „Mam kod”, \
wpisz poniższe dane i ustaw swoje hasło.

{company_name} invites you to the Serwo app. On the sign-in screen choose "I have a code", \
enter the details below and set your password.
"""

PASSWORD_RESET_TEXT = """\
Wpisz poniższy kod w aplikacji Serwo, aby ustawić nowe hasło do konta w firmie {company_name}. \
Jeśli ta prośba nie pochodzi od Ciebie, zignoruj wiadomość. Hasło się nie zmieni.

Enter the code below in the Serwo app to set a new password for your account at {company_name}. \
If you did not ask for this, ignore the message. Your password will stay the same.
"""

DETAILS_TEXT = """
Kod jednorazowy / One-time code: {code}
Ważny do / Valid until: {expires_at:%d.%m.%Y %H:%M %Z}

Kod firmy / Workspace code: {workspace_code}
E-mail: {email}
Adres serwera / Server address: {server_url}
"""

SUBJECTS_AND_TEXTS = {
    CodePurpose.INVITATION: ("Zaproszenie do Serwo / Invitation to Serwo", INVITATION_TEXT),
    CodePurpose.PASSWORD_RESET: ("Nowe hasło w Serwo / New Serwo password", PASSWORD_RESET_TEXT),
}


def build_account_email(account_code: AccountCode, *, company_name: str) -> EmailMessage:
    subject, text = SUBJECTS_AND_TEXTS[account_code.purpose]
    body = (text + DETAILS_TEXT).format(
        company_name=company_name,
        code=derive_code(account_code.id),
        expires_at=account_code.expires_at.astimezone(BUSINESS_TIME_ZONE),
        workspace_code=account_code.workspace_code,
        email=account_code.email,
        server_url=get_settings().public_url,
    )
    return build_email(
        message_id=account_code.id,
        sender_name="Serwo",
        recipient=account_code.email,
        subject=subject,
        body=body,
    )
