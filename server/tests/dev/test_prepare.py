import socket

import pytest

from dev.prepare import MissingPrerequisiteError, check_programs, prepare_database


@pytest.fixture
def closed_port():
    """A port that is bound without listening, so that connections are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.mark.parametrize(
    ("setting_name", "scheme"), [("database_url", "postgresql"), ("redis_url", "redis")]
)
async def test_unreachable_service_is_reported_with_its_setting(
    settings, closed_port, setting_name, scheme
):
    url = f"{scheme}://127.0.0.1:{closed_port}/0"

    with pytest.raises(MissingPrerequisiteError, match=f"set {setting_name.upper()}"):
        await prepare_database(settings.model_copy(update={setting_name: url}))


def test_missing_ffmpeg_is_reported(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(MissingPrerequisiteError, match="ffmpeg is not on PATH"):
        check_programs()
