"""A fake Kannel in the test's own process, so that its record of messages survives every outage."""

import time
from collections import Counter
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Lock, Thread
from urllib.parse import parse_qs, urlsplit

# Keeps the worker between a send and its status for most of the time, so that kills occur there.
RESPONSE_DELAY_SECONDS = 0.3

message_counts_by_mobile: Counter[str] = Counter()
_counter_lock = Lock()


class SendSmsHandler(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        [recipient] = parse_qs(urlsplit(self.path).query)["to"]
        with _counter_lock:
            message_counts_by_mobile[recipient.removeprefix("91")] += 1
        time.sleep(RESPONSE_DELAY_SECONDS)
        self.send_response_only(202)
        self.end_headers()


def start_gateway() -> str:
    """Return the gateway's URL."""
    server = ThreadingHTTPServer(("127.0.0.1", 0), SendSmsHandler)
    Thread(target=server.serve_forever, daemon=True).start()
    return f"http://127.0.0.1:{server.server_port}"
