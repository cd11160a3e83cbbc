import pytest
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from setlight.core.context import open_context
from setlight.djs.models import Dj
from setlight.events.models import Event, SlotState
from setlight.imports.fetching.page_fetcher import PageResponse


class SourceDriver:
    """Links one URL for a DJ, and syncs it with the content that a test serves there."""

    def __init__(self, dj, client, fetcher, run_pending_tasks):
        self.dj = dj
        self.client = client
        self.fetcher = fetcher
        self.run_pending_tasks = run_pending_tasks
        self.url = f"https://gigs.example/{dj.id}"

    def serve_content(self, content=b"", status_code=200, headers=None):
        self.fetcher.responses_by_url[self.url] = PageResponse(status_code, content, headers or {})

    async def sync_content(self, content=b"", status_code=200, headers=None, **settings):
        self.serve_content(content, status_code, headers)
        body = {"djId": str(self.dj.id), "url": self.url, **settings}
        (await self.client.post("/linked-sources", json=body)).raise_for_status()
        await self.run_pending_tasks()
        return await self.get_source()

    async def get_source(self):
        response = await self.client.get("/linked-sources", params={"djId": str(self.dj.id)})
        [source] = response.json()["items"]
        return source


@pytest.fixture
def create_driver(factory, sign_in, dependencies, run_pending_tasks, mailbox):
    async def create(name):
        owner = await factory.create_user()
        dj = await factory.create_dj(name, claimed_by=owner.id)
        return SourceDriver(dj, await sign_in(owner), dependencies.page_fetcher, run_pending_tasks)

    return create


@pytest.fixture
async def driver(create_driver):
    return await create_driver("Madra Vey")


@pytest.fixture
def list_events(resources):
    """`await list_events()` returns the stored events by start, with their `lineup` names."""

    async def list_stored_events():
        async with open_context(resources) as context:
            statement = select(Event).options(joinedload(Event.slots), joinedload(Event.venue))
            events = (await context.session.scalars(statement.order_by(Event.starts_at))).unique()
            rows = await context.session.execute(select(Dj.id, Dj.name))
            names = dict(rows.all())
            events = list(events)
        for event in events:
            confirmed_slots = [slot for slot in event.slots if slot.state == SlotState.CONFIRMED]
            event.lineup = [names[slot.dj_id] for slot in confirmed_slots]
        return events

    return list_stored_events
