"""A server on loopback that speaks Kannel's `sendsms` protocol and prints and records each SMS."""

import argparse
import json
from contextlib import suppress
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path
from urllib.parse import parse_qsl, urlsplit


class SmsGatewayServer(ThreadingHTTPServer):
    def __init__(self, port: int, record_path: Path) -> None:
        super().__init__(("127.0.0.1", port), SendSmsHandler)
        self.record_path = record_path

    def record_sms(self, parameters: dict[str, str]) -> None:
        record = {
            "channel": "sms",
            "from": parameters.get("from"),
            "to": parameters["to"],
            "body": parameters.get("text", ""),
            "coding": parameters.get("coding"),
        }
        with self.record_path.open("a", encoding="utf-8") as record_file:
            record_file.write(json.dumps(record) + "\n")
        print(f"SMS to {record['to']}: {record['body']}", flush=True)


class SendSmsHandler(BaseHTTPRequestHandler):
    server: SmsGatewayServer

    def do_GET(self) -> None:
        url = urlsplit(self.path)
        parameters = dict(parse_qsl(url.query))
        if url.path != "/cgi-bin/sendsms":
            self.send_text(HTTPStatus.NOT_FOUND, "Unknown request.")
        elif "to" not in parameters:
            self.send_text(HTTPStatus.BAD_REQUEST, "Missing receiver number, rejected")
        else:
            self.server.record_sms(parameters)
            self.send_text(HTTPStatus.ACCEPTED, "0: Accepted for delivery")

    def send_text(self, status: HTTPStatus, text: str) -> None:
        self.send_response_only(status)
        self.send_header("Content-Type", "text/plain")
        self.end_headers()
        self.wfile.write(text.encode())


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--record-file", type=Path, required=True, help="JSON Lines output")
    arguments = parser.parse_args()
    arguments.record_file.parent.mkdir(parents=True, exist_ok=True)
    arguments.record_file.touch()
    with SmsGatewayServer(arguments.port, arguments.record_file) as server:
        print(f"Fake SMS gateway on 127.0.0.1:{server.server_port}", flush=True)
        with suppress(KeyboardInterrupt):
            server.serve_forever()


if __name__ == "__main__":
    main()
