"""The fakes that the development entry points and the tests inject."""

from dev.fakes.apple import FakeAppleClient
from dev.fakes.page_fetcher import FakePageFetcher
from setlight.core.clock import Clock
from setlight.core.settings import Settings
from setlight.dependencies import Dependencies


def create_fake_dependencies(settings: Settings, clock: Clock) -> Dependencies:
    return Dependencies(
        clock=clock,
        apple_client=FakeAppleClient(),
        page_fetcher=FakePageFetcher(clock),
    )
