import json
import subprocess
import sys

from structlog.testing import capture_logs

LOG_EXCEPTION = """
import structlog
from setlight.core.logs import configure_logging
configure_logging()
structlog.get_logger().error("failed", exc_info=ValueError("<lena@example.com> was refused"))
"""


def test_email_address_in_an_exception_is_redacted():
    process = subprocess.run([sys.executable, "-c", LOG_EXCEPTION], capture_output=True, check=True)

    assert json.loads(process.stderr)["exception"] == "ValueError: <[email address]> was refused"


async def test_request_is_logged_without_its_token(anonymous_client):
    with capture_logs() as records:
        await anonymous_client.get("/sign-in?token=secret")

    assert records[0]["route"] == "/sign-in"
    assert "secret" not in str(records)


async def test_response_carries_the_request_id(anonymous_client):
    assert len((await anonymous_client.get("/health")).headers["x-request-id"]) == 32
