"""The development servers in dev/ accept what the production clients send."""

import json
from contextlib import contextmanager
from pathlib import Path

from tests.factories.messages import CUSTOMER_EMAIL, CUSTOMER_PHONE, send_message
from tests.support.processes import is_listening, run_module, wait_until
from tests.support.smtp import SmtpServer, find_free_port

DEV_DIRECTORY = Path(__file__).parents[3] / "dev"
BODY = "Zażółć\ngęślą jaźń"


@contextmanager
def run_fake_server(module_name, record_path):
    port = find_free_port()
    arguments = [module_name, "--port", str(port), "--record-file", str(record_path)]
    with run_module(arguments, environment={"PYTHONPATH": str(DEV_DIRECTORY)}) as process:
        wait_until(lambda: is_listening(process, port))
        yield port


def test_fake_smtp_server_records_email(owner_client, override_settings, tmp_path):
    record_path = tmp_path / "emails.jsonl"
    with run_fake_server("fake_smtp_server", record_path) as port:
        override_settings(**{**SmtpServer().get_settings(), "smtp_port": port})
        send_message(owner_client, subject="Część", body=BODY)

    record = json.loads(record_path.read_text())
    assert (record["to"], record["subject"], record["body"]) == (CUSTOMER_EMAIL, "Część", BODY)


def test_fake_sms_gateway_records_sms(owner_client, override_settings, tmp_path):
    record_path = tmp_path / "sms.jsonl"
    with run_fake_server("fake_sms_gateway", record_path) as port:
        override_settings(sms_gateway_url=f"http://127.0.0.1:{port}/cgi-bin/sendsms")
        send_message(owner_client, channel="sms", body=BODY)

    record = json.loads(record_path.read_text())
    assert (record["to"], record["body"]) == (CUSTOMER_PHONE, BODY)
