"""The injected components that development and tests replace with fakes."""

from dataclasses import dataclass

from setlight.accounts.apple_client import HttpAppleClient
from setlight.core.apple import AppleClient
from setlight.core.clock import Clock, SystemClock
from setlight.core.settings import Settings


@dataclass(frozen=True)
class Dependencies:
    clock: Clock
    apple_client: AppleClient


def create_production_dependencies(settings: Settings) -> Dependencies:
    return Dependencies(
        clock=SystemClock(),
        apple_client=HttpAppleClient(settings),
    )
