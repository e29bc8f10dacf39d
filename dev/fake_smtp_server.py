"""An SMTP server on loopback that prints and records each e-mail and delivers none."""

import argparse
import asyncio
import base64
import json
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path
from typing import Any

from aiosmtpd.smtp import SMTP, Envelope, Session


def build_record(envelope: Envelope) -> dict[str, Any]:
    email = message_from_bytes(envelope.content, policy=policy.default)
    return {
        "channel": "email",
        "from": email["From"],
        "to": ", ".join(envelope.rcpt_tos),
        "replyTo": email["Reply-To"],
        "subject": email["Subject"],
        "body": "\n".join(email.get_body().get_content().splitlines()),
        "attachments": [
            {
                "fileName": attachment.get_filename(),
                "contentType": attachment.get_content_type(),
                "contentBase64": base64.b64encode(attachment.get_payload(decode=True)).decode(),
            }
            for attachment in email.iter_attachments()
        ],
    }


class RecordingHandler:
    def __init__(self, record_path: Path) -> None:
        self.record_path = record_path

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        record = build_record(envelope)
        with self.record_path.open("a", encoding="utf-8") as record_file:
            record_file.write(json.dumps(record) + "\n")
        print(
            f"E-mail to {record['to']}: {record['subject']}",
            record["body"],
            *(f"Attachment: {attachment['fileName']}" for attachment in record["attachments"]),
            sep="\n",
            flush=True,
        )
        return "250 OK"


async def serve_smtp(port: int, record_path: Path) -> None:
    handler = RecordingHandler(record_path)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )
    print(f"Fake SMTP server on 127.0.0.1:{server.sockets[0].getsockname()[1]}", flush=True)
    await server.serve_forever()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--record-file", type=Path, required=True, help="JSON Lines output")
    arguments = parser.parse_args()
    arguments.record_file.parent.mkdir(parents=True, exist_ok=True)
    arguments.record_file.touch()
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(arguments.port, arguments.record_file))


if __name__ == "__main__":
    main()
