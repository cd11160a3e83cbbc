"""A TCP proxy that makes PostgreSQL appear stalled to one client, without affecting any other."""

import asyncio
import os
from contextlib import asynccontextmanager, contextmanager, suppress

from sqlalchemy import make_url


class DatabaseProxy:
    def __init__(self, database_url):
        self._target_url = make_url(database_url)
        self._is_forwarding = asyncio.Event()
        self._is_forwarding.set()

    @asynccontextmanager
    async def serve(self):
        """Yield the database URL that leads through the proxy."""
        server = await asyncio.start_server(self._handle_client, "127.0.0.1", 0)
        host, port = server.sockets[0].getsockname()
        url = self._target_url.set(host=host, port=port).difference_update_query(["host"])
        try:
            yield url.render_as_string(hide_password=False)
        finally:
            server.close()

    @contextmanager
    def stall(self):
        self._is_forwarding.clear()
        try:
            yield
        finally:
            self._is_forwarding.set()

    async def _handle_client(self, client_reader, client_writer):
        server_reader, server_writer = await self._connect_to_server()
        await asyncio.gather(
            self._forward_bytes(client_reader, server_writer),
            self._forward_bytes(server_reader, client_writer),
        )

    async def _connect_to_server(self):
        url = self._target_url
        host = url.host or url.query.get("host", "localhost")
        port = url.port or int(os.environ.get("PGPORT", 5432))
        if host.startswith("/"):
            return await asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
        return await asyncio.open_connection(host, port)

    async def _forward_bytes(self, reader, writer):
        with suppress(ConnectionError):
            while data := await reader.read(65536):
                await self._is_forwarding.wait()
                writer.write(data)
        writer.close()
