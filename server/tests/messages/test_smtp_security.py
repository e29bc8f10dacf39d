import secrets
import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tests.factories.messages import read_delivery_result, send_message
from tests.support.smtp import run_smtp_server

# The aiosmtpd option that enables each value of SMTP_SECURITY.
CONTEXT_OPTION_NAMES = {"starttls": "tls_context", "tls": "ssl_context"}


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
        " -subj /CN=serwo-test -addext subjectAltName=IP:127.0.0.1"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture
def server_context(certificate_directory):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(
        certificate_directory / "certificate.pem", certificate_directory / "key.pem"
    )
    return context


@pytest.fixture
def trusted_server_context(server_context, certificate_directory, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))
    return server_context


@pytest.fixture
def send_through_server(owner_client, override_settings):
    def send_email(server_options, **settings):
        with run_smtp_server(**server_options) as server:
            override_settings(**{**server.get_settings(), **settings})
            return read_delivery_result(send_message(owner_client))

    return send_email


@pytest.mark.parametrize("security", CONTEXT_OPTION_NAMES)
def test_trusted_certificate_is_accepted(send_through_server, trusted_server_context, security):
    server_options = {CONTEXT_OPTION_NAMES[security]: trusted_server_context}

    assert send_through_server(server_options, smtp_security=security) == ("sent", None)


@pytest.mark.parametrize("security", CONTEXT_OPTION_NAMES)
def test_untrusted_certificate_is_refused(send_through_server, server_context, security):
    server_options = {CONTEXT_OPTION_NAMES[security]: server_context}

    assert send_through_server(server_options, smtp_security=security) == ("failed", "tls_failed")


def test_server_without_starttls_is_refused(send_through_server):
    assert send_through_server({}, smtp_security="starttls") == ("failed", "tls_failed")


@pytest.mark.parametrize(
    ("password_suffix", "expected"),
    [("", ("sent", None)), ("-wrong", ("failed", "authentication_failed"))],
)
def test_smtp_login_needs_correct_password(
    send_through_server, trusted_server_context, password_suffix, expected
):
    password = secrets.token_hex(8)

    def check_password(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials.password.decode() == password, handled=False)

    result = send_through_server(
        {
            "tls_context": trusted_server_context,
            "authenticator": check_password,
            "auth_required": True,
        },
        smtp_security="starttls",
        smtp_username="serwo",
        smtp_password=SecretStr(password + password_suffix),
    )

    assert result == expected
