"""Refuses the test process's connections and DNS lookups for hosts outside this machine."""

import socket
import sys

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class ForbiddenHostError(RuntimeError):
    """Not an `OSError`, which the code under test would handle as an outage."""


def check_socket_event(allowed_hosts, event_name, arguments):
    """Raise `ForbiddenHostError` if the audit event names a host outside `allowed_hosts`."""
    if event_name == "socket.getaddrinfo":
        host = arguments[0]
    elif event_name == "socket.connect" and arguments[0].family != socket.AF_UNIX:
        host = arguments[1][0]
    else:
        return
    if isinstance(host, bytes):
        host = host.decode()
    if host is not None and host not in allowed_hosts:
        raise ForbiddenHostError(f"{event_name} for {host!r}; allowed: {sorted(allowed_hosts)}")


def install_network_guard(service_hosts):
    """Allow loopback and `service_hosts`. Python runs audit hooks before the system call."""
    allowed_hosts = set(LOOPBACK_HOSTS)
    for host in filter(None, service_hosts):
        allowed_hosts |= {host, *(info[4][0] for info in socket.getaddrinfo(host, None))}
    sys.addaudithook(lambda name, arguments: check_socket_event(allowed_hosts, name, arguments))
