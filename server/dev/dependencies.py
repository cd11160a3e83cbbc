"""The fakes that the development entry points and the tests inject."""

from dev.fakes.apple import FakeAppleClient
from dev.fakes.page_fetcher import FakePageFetcher
from dev.fakes.push_gateway import RecordingPushGateway
from setlight.core.clock import Clock
from setlight.core.settings import Settings
from setlight.dependencies import Dependencies
from setlight.notifications.push_gateway import RedisPushGateway


def create_fake_dependencies(settings: Settings, clock: Clock) -> Dependencies:
    return Dependencies(
        clock=clock,
        apple_client=FakeAppleClient(),
        push_gateway=RecordingPushGateway(RedisPushGateway(settings)),
        page_fetcher=FakePageFetcher(clock),
    )
