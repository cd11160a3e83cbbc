import re
from io import BytesIO
from uuid import uuid4

from setlight.clips.models import ClipStatus
from setlight.events.models import EventSource, EventStatus, SlotState
from setlight.imports.flyers.reading import start_reading
from setlight.imports.models import LinkedSource
from setlight.media.models import MediaKind
from setlight.media.service import store_media
from setlight.mixes.models import Mix
from setlight.moderation.models import DuplicateBasis, DuplicatePair
from setlight.tracks.models import Track
from tests.media_files import encode_image
from tests.moderation.helpers import insert_claim

PLACEHOLDER = re.compile(r"\{(\w+)\}")


class Scenario:
    """Creates the rows behind the placeholders of one route, each when it is first needed."""

    def __init__(self, factory, owner):
        self._factory = factory
        self._owner = owner
        self._rows = {}

    async def get_value(self, name):
        constants = {
            "target_type": "dj",
            "variant": "full.jpg",
            "email_list": "updates",
            "token": "unknown",
            "account_id": self._owner.id,
            # These routes change only the caller's own rows, and ignore any other id.
            "block_id": uuid4(),
            "notification_id": uuid4(),
        }
        if name in constants:
            return str(constants[name])
        row_name = {"target_id": "dj", "media_id": "flyer"}.get(name, name.removesuffix("_id"))
        return str((await self._get_row(row_name)).id)

    async def _get_row(self, name):
        if name not in self._rows:
            self._rows[name] = await getattr(self, f"_create_{name}")()
        return self._rows[name]

    def _create_city(self):
        return self._factory.get_city()

    def _create_venue(self):
        return self._factory.create_venue(created_by=self._owner.id)

    def _create_brand(self):
        return self._factory.create_brand(owner=self._owner)

    def _create_dj(self):
        return self._factory.create_dj(claimed_by=self._owner.id)

    def _create_unclaimed_dj(self):
        return self._factory.create_dj("Nova")

    def _create_event(self):
        return self._factory.create_event(created_by=self._owner.id)

    def _create_draft(self):
        return self._factory.create_event(created_by=self._owner.id, status=EventStatus.DRAFT)

    def _create_imported_event(self):
        return self._factory.create_event(source=EventSource.IMPORT)

    async def _create_slot(self):
        event = await self._get_row("imported_event")
        return await self._factory.create_slot(event, await self._get_row("dj"))

    async def _create_requested_slot(self):
        event, dj = await self._get_row("event"), await self._get_row("unclaimed_dj")
        return await self._factory.create_slot(event, dj, SlotState.REQUESTED)

    async def _create_clip(self):
        return await self._factory.create_clip(await self._get_row("dj"))

    async def _create_failed_clip(self):
        return await self._factory.create_clip(await self._get_row("dj"), status=ClipStatus.FAILED)

    def _create_clip_upload(self):
        return self._factory.create_media(MediaKind.CLIP, owner_id=self._owner.id, duration_sec=45)

    def _create_track_upload(self):
        return self._factory.create_media(MediaKind.TRACK, owner_id=self._owner.id, duration_sec=30)

    async def _create_flyer(self):
        flyer = await self._store_image(MediaKind.FLYER)
        await start_reading(self._factory.context, self._owner.id, flyer.id)
        return flyer

    async def _create_mix(self):
        url = "https://mixes.example.com/winter"
        return await self._insert_dj_row(Mix, title="Winter", url=url, added_at=self._factory.now)

    async def _create_track(self):
        media_id = (await self._get_row("track_upload")).id
        return await self._insert_dj_row(
            Track, title="Top Deck", media_id=media_id, duration_sec=30, added_at=self._factory.now
        )

    async def _create_source(self):
        url = "https://listings.example.com/madra"
        return await self._insert_dj_row(LinkedSource, url=url, created_at=self._factory.now)

    async def _create_claim(self):
        evidence = await self._store_image(MediaKind.EVIDENCE)
        dj = await self._get_row("unclaimed_dj")
        return await insert_claim(self._factory, dj, self._owner, evidence_media_id=evidence.id)

    async def _create_pair(self):
        djs = [await self._get_row("dj"), await self._get_row("unclaimed_dj")]
        first_id, second_id = sorted(dj.id for dj in djs)
        return await self._factory.insert_row(
            DuplicatePair(
                first_dj_id=first_id,
                second_dj_id=second_id,
                basis=DuplicateBasis.SIMILAR_NAME,
                created_at=self._factory.now,
            )
        )

    async def _insert_dj_row(self, model, **values):
        return await self._factory.insert_row(model(dj_id=(await self._get_row("dj")).id, **values))

    async def _store_image(self, kind):
        source = BytesIO(encode_image())
        media = await store_media(self._factory.context, self._owner.id, kind, source)
        return await self._factory.insert_row(media)


async def fill_placeholders(value, route, scenario):
    if isinstance(value, dict):
        return {key: await fill_placeholders(item, route, scenario) for key, item in value.items()}
    if not isinstance(value, str):
        return value
    names = PLACEHOLDER.findall(value)
    return value.format_map(
        {name: await scenario.get_value(route.ids.get(name, name)) for name in names}
    )


async def build_request(route, scenario):
    """Return the arguments of `client.request` for a valid call of `route`."""
    method, path = route.method_and_path.split()
    request = {"method": method, "url": path, "json": route.json, "params": route.params}
    files = {"file": ("upload", route.file)} if route.file else None
    return await fill_placeholders(request, route, scenario) | {"files": files}
