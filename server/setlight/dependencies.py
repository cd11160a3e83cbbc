"""The injected components that development and tests replace with fakes."""

from dataclasses import dataclass

from setlight.accounts.apple_client import HttpAppleClient
from setlight.core.apple import AppleClient
from setlight.core.clock import Clock, SystemClock
from setlight.core.settings import Settings
from setlight.imports.fetching.http_fetcher import HttpPageFetcher
from setlight.imports.fetching.page_fetcher import PageFetcher
from setlight.notifications.push_gateway import PushGateway, RedisPushGateway


@dataclass(frozen=True)
class Dependencies:
    clock: Clock
    apple_client: AppleClient
    push_gateway: PushGateway
    page_fetcher: PageFetcher


def create_production_dependencies(settings: Settings) -> Dependencies:
    return Dependencies(
        clock=SystemClock(),
        apple_client=HttpAppleClient(settings),
        push_gateway=RedisPushGateway(settings),
        page_fetcher=HttpPageFetcher(),
    )
