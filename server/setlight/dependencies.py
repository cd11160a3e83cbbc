"""The injected components that development and tests replace with fakes."""

from dataclasses import dataclass

from setlight.accounts.apple_client import HttpAppleClient
from setlight.core.apple import AppleClient
from setlight.core.clock import Clock, SystemClock
from setlight.core.settings import Settings
from setlight.imports.fetching.http_fetcher import HttpPageFetcher
from setlight.imports.fetching.page_fetcher import PageFetcher


@dataclass(frozen=True)
class Dependencies:
    clock: Clock
    apple_client: AppleClient
    page_fetcher: PageFetcher


def create_production_dependencies(settings: Settings) -> Dependencies:
    return Dependencies(
        clock=SystemClock(),
        apple_client=HttpAppleClient(settings),
        page_fetcher=HttpPageFetcher(),
    )
