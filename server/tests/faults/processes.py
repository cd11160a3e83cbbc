"""Child processes that a test can kill, suspend and start again."""

import asyncio
import os
import signal
import socket
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path

import psutil

SERVER_DIRECTORY = Path(__file__).parents[2]
# Generous, because a passing test never waits for it.
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


async def wait_until(get_result):
    """Return the first truthy result of `get_result`, a function or a coroutine function."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = get_result()
            if asyncio.iscoroutine(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


class Process:
    """Runs in a process group of its own, so that signals also reach its children."""

    def __init__(self, arguments, environment, log_path, port=None):
        self.port = port
        self._arguments = arguments
        self._environment = environment
        self._log_path = log_path
        self._process = None

    def start(self):
        with self._log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._arguments,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill(self):
        if self._process is not None:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal.SIGKILL)
            self._process.wait()
            self._process = None

    @contextmanager
    def suspend(self):
        """Its sockets stay open and answer nothing."""
        os.killpg(self._process.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self._process.pid, signal.SIGCONT)

    def is_listening(self):
        assert self._process.poll() is None, self.read_log()
        with socket.socket() as client:
            return client.connect_ex(("127.0.0.1", self.port)) == 0

    def find_child(self, name):
        for child in psutil.Process(self._process.pid).children(recursive=True):
            with suppress(psutil.NoSuchProcess):
                if child.name() == name:
                    return child
        return None

    def read_log(self):
        return self._log_path.read_text()
