"""The processes of a deployment: Redis, an SMTP server, two APIs, and two prefork workers."""

import os
import shutil
import sys
from contextlib import asynccontextmanager, contextmanager

from aiosmtpd.controller import Controller
from httpx2 import AsyncClient
from redis import Redis

from tests.faults.processes import TIMEOUT_SECONDS, Process, find_free_port, wait_until
from tests.mailbox import Mailbox

PROXIED_DATABASE_TIMEOUT_SECONDS = 3

# Runs the real ffmpeg, at a hundredth of playback speed while the marker file exists.
FFMPEG_WRAPPER = """#!/bin/sh
[ -e "{marker_path}" ] && set -- -readrate 0.01 "$@"
exec "{ffmpeg_path}" "$@"
"""


class Stack:
    def __init__(self, settings, directory, proxied_database_url):
        self._directory = directory
        self._smtp_port = find_free_port()
        self._smtp_server = None
        self.mailbox = Mailbox()
        self.media_directory = directory / "media"
        self.redis = self._define_redis()
        self.environment = os.environ | {
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": f"redis://127.0.0.1:{self.redis.port}/0",
            "REDIS_PREFIX": "setlight:",
            "PUBLIC_BASE_URL": settings.public_base_url,
            "MEDIA_DIRECTORY": str(self.media_directory),
            "SUPPORT_EMAIL": settings.support_email,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self._smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": settings.smtp_sender,
            "APPLE_CLIENT_IDS": "",
        }
        self.api = self._define_api("api")
        self.proxied_api = self._define_api(
            "proxied_api",
            DATABASE_URL=proxied_database_url,
            DATABASE_TIMEOUT_SECONDS=str(PROXIED_DATABASE_TIMEOUT_SECONDS),
        )
        self.worker = self._define_worker(
            "worker", ["--queues=celery", "--beat", f"--schedule={directory / 'schedule'}"]
        )
        self.media_worker = self._define_worker(
            "media_worker", ["--queues=media,imports"], PATH=self._write_ffmpeg_wrapper()
        )

    @asynccontextmanager
    async def run(self):
        python_processes = [self.api, self.proxied_api, self.worker, self.media_worker]
        self._start_smtp_server()
        try:
            await self._start_redis()
            for process in python_processes:
                process.start()
            await wait_until(lambda: self.api.is_listening() and self.proxied_api.is_listening())
            yield self
        finally:
            for process in [*python_processes, self.redis]:
                process.kill()
            self._smtp_server.stop()

    def create_client(self, token=None, api=None):
        return AsyncClient(
            base_url=f"http://127.0.0.1:{(api or self.api).port}",
            # Without keep-alive, no request races the server's idle timeout.
            headers={"Connection": "close"}
            | ({"Authorization": f"Bearer {token}"} if token else {}),
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )

    @asynccontextmanager
    async def stop_redis(self):
        """It starts again empty."""
        self.redis.kill()
        try:
            yield
        finally:
            await self._start_redis()

    @contextmanager
    def stop_smtp_server(self):
        self._smtp_server.stop()
        try:
            yield
        finally:
            self._start_smtp_server()

    @contextmanager
    def throttle_transcoding(self):
        """An ffmpeg process that starts inside the block runs until it is killed."""
        marker_path = self._directory / "throttled"
        marker_path.touch()
        try:
            yield
        finally:
            marker_path.unlink()

    def count_push_subscribers(self):
        with Redis.from_url(self.environment["REDIS_URL"]) as redis:
            return dict(redis.pubsub_numsub("setlight:push"))[b"setlight:push"]

    def list_emails(self, recipient):
        return [message for message in self.mailbox.messages if message["To"] == recipient]

    def list_media_files(self):
        """Files under `staging/` are included."""
        return {path for path in self.media_directory.rglob("*") if path.is_file()}

    async def _start_redis(self):
        self.redis.start()
        await wait_until(self.redis.is_listening)

    def _start_smtp_server(self):
        self._smtp_server = Controller(
            self.mailbox, "127.0.0.1", self._smtp_port, ready_timeout=TIMEOUT_SECONDS
        )
        self._smtp_server.start()

    def _define_redis(self):
        port = find_free_port()
        arguments = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        arguments += ["--dir", self._directory]
        return Process(arguments, os.environ, self._directory / "redis.log", port)

    def _define_api(self, name, **variables):
        port = find_free_port()
        arguments = [sys.executable, "-m", "uvicorn", "tests.faults.api_app:app", f"--port={port}"]
        log_path = self._directory / f"{name}.log"
        return Process(arguments, self.environment | variables, log_path, port)

    def _define_worker(self, name, options, **variables):
        arguments = [sys.executable, "-m", "celery", "--app=tests.faults.worker_app", "--quiet"]
        arguments += ["worker", f"--hostname={name}", "--concurrency=1", "--without-mingle"]
        log_path = self._directory / f"{name}.log"
        return Process([*arguments, *options], self.environment | variables, log_path)

    def _write_ffmpeg_wrapper(self):
        """Return a PATH that finds the wrapper first."""
        path = self._directory / "ffmpeg"
        path.write_text(
            FFMPEG_WRAPPER.format(
                marker_path=self._directory / "throttled", ffmpeg_path=shutil.which("ffmpeg")
            )
        )
        path.chmod(0o755)
        return f"{self._directory}{os.pathsep}{os.environ['PATH']}"
