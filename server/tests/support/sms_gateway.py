"""An HTTP server on loopback that keeps each `sendsms` request and gives a chosen response."""

from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit


class SendSmsHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append(dict(parse_qsl(urlsplit(self.path).query)))
        status_code, text = self.server.response
        self.send_response_only(status_code)
        self.end_headers()
        self.wfile.write(text.encode())


class SmsGatewayServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), SendSmsHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/cgi-bin/sendsms"
        self.requests = []
        self.response = (202, "0: Accepted for delivery")


@contextmanager
def run_sms_gateway():
    with SmsGatewayServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
