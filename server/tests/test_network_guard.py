"""These tests pass audit events to the guard as data, and open no connection."""

import socket
import sys
from types import SimpleNamespace

import pytest

from tests.network_guard import ForbiddenHostError

TCP_SOCKET = SimpleNamespace(family=socket.AF_INET)


def test_lookup_of_an_outside_host_is_refused():
    with pytest.raises(ForbiddenHostError, match=r"outside\.invalid"):
        sys.audit("socket.getaddrinfo", "outside.invalid", 443, 0, 0, 0)


def test_connection_to_an_outside_host_is_refused():
    with pytest.raises(ForbiddenHostError, match=r"outside\.invalid"):
        sys.audit("socket.connect", TCP_SOCKET, ("outside.invalid", 443))
