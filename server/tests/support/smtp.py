"""A real SMTP server on loopback that keeps the e-mails it accepts."""

import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

SENDER_ADDRESS = "serwo@example.com"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class SmtpServer:
    """`emails` holds `EmailMessage` objects. Set `recipient_reply` to refuse recipients."""

    def __init__(self, **smtp_options):
        self.port = find_free_port()
        self.smtp_options = smtp_options
        self.controller = None
        self.emails = []
        self.recipient_reply = None

    def get_settings(self):
        """Return the arguments of `override_settings` that direct e-mail to this server."""
        return {
            "smtp_host": "127.0.0.1",
            "smtp_port": self.port,
            "smtp_security": "none",
            "smtp_sender_address": SENDER_ADDRESS,
        }

    def get_environment(self):
        """Return `get_settings` as the environment variables of a subprocess."""
        return {name.upper(): str(value) for name, value in self.get_settings().items()}

    def start(self):
        self.controller = Controller(
            self, "127.0.0.1", self.port, server_hostname="localhost", **self.smtp_options
        )
        self.controller.start()

    def stop(self):
        if self.controller:
            self.controller.stop()
            self.controller = None

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.recipient_reply:
            return self.recipient_reply
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.emails.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**smtp_options):
    server = SmtpServer(**smtp_options)
    server.start()
    try:
        yield server
    finally:
        server.stop()


def read_email_text(email):
    return "\n".join(email.get_body().get_content().splitlines())
