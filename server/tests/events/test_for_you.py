from datetime import timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from setlight.events.models import Event, SlotState
from setlight.events.read_schemas import ListedEvent, ReasonKind
from tests.factories import get_genre_ids
from tests.responses import fetch_items

GENRE_IDS = get_genre_ids("Techno", "House", "Acid")


async def list_for_you(client, user, **params):
    city_id = str(user.home_city_id)
    return await fetch_items(
        client, "/events", ListedEvent, cityId=city_id, view="forYou", **params
    )


@pytest.fixture
async def dj(factory):
    return await factory.create_dj()


async def test_unrelated_event_is_hidden(client, user, factory, dj):
    await factory.create_event(djs=[dj], genre_ids=GENRE_IDS)

    assert await list_for_you(client, user) == []


async def test_followed_dj_is_the_strongest_reason(client, user, factory, dj):
    brand = await factory.create_brand()
    await factory.create_event(djs=[dj], brand_id=brand.id)
    await factory.create_follow(user, dj)
    await factory.create_follow(user, brand)

    [event] = await list_for_you(client, user)

    assert (event.reason.kind, event.reason.name) == (ReasonKind.FOLLOWED_DJ, "Madra Vey")


async def test_reason_names_the_shared_genre(client, user, factory):
    await factory.update_row(user, genre_ids=get_genre_ids("Acid"))
    await factory.create_event(genre_ids=GENRE_IDS)

    [event] = await list_for_you(client, user)

    assert (event.reason.kind, event.reason.name) == (ReasonKind.GENRE, "Acid")


async def test_dj_of_a_past_saved_event_is_a_reason(client, user, factory, dj):
    past_event = await factory.create_event(djs=[dj], starts_at=factory.now - timedelta(days=30))
    await factory.create_save(user, past_event)
    await factory.create_event(djs=[dj])

    [event] = await list_for_you(client, user)

    assert event.reason.kind is ReasonKind.SAVED_DJ


async def test_saving_an_event_does_not_recommend_that_event(client, user, factory, dj):
    await factory.create_save(user, await factory.create_event(djs=[dj]))

    assert await list_for_you(client, user) == []


indexes = st.integers(0, 2)
event_specs = st.fixed_dictionaries(
    {
        "start_hours": st.sampled_from([-50, -6, -2, 3, 3, 9, 11, 27, 27]),
        "brand": st.none() | indexes,
        "genres": st.sets(indexes),
        "slots": st.lists(
            st.tuples(indexes, st.sampled_from([SlotState.CONFIRMED, SlotState.REQUESTED])),
            max_size=4,
        ),
        "is_saved": st.booleans(),
    }
)
preference_specs = st.fixed_dictionaries(
    {key: st.sets(indexes) for key in ("djs", "brands", "genres")}
)


def get_confirmed_djs(spec):
    return {dj for dj, state in spec["slots"] if state is SlotState.CONFIRMED}


def calculate_reference_score(spec, all_specs, preferences):
    other_saved_specs = [other for other in all_specs if other is not spec and other["is_saved"]]
    saved_djs = {dj for other in other_saved_specs for dj in get_confirmed_djs(other)}
    return (
        3 * len(get_confirmed_djs(spec) & preferences["djs"])
        + 2 * (spec["brand"] in preferences["brands"])
        + len(spec["genres"] & preferences["genres"])
        + len(get_confirmed_djs(spec) & saved_djs)
    )


@pytest.fixture
async def create_scenario(factory):
    """Replaces all events with those of `specs`, and returns them with a fan with `preferences`."""
    venue = await factory.create_venue()
    djs = [await factory.create_dj() for _ in range(3)]
    brands = [await factory.create_brand() for _ in range(3)]

    async def create_event(fan, spec):
        event = await factory.create_event(
            venue=venue,
            starts_at=factory.now + timedelta(hours=spec["start_hours"]),
            brand_id=None if spec["brand"] is None else brands[spec["brand"]].id,
            genre_ids=[GENRE_IDS[index] for index in spec["genres"]],
        )
        for index, state in spec["slots"]:
            await factory.create_slot(event, djs[index], state)
        if spec["is_saved"]:
            await factory.create_save(fan, event)
        return event

    async def create(specs, preferences):
        await factory.session.execute(delete(Event))
        fan = await factory.create_user(
            genre_ids=[GENRE_IDS[index] for index in preferences["genres"]]
        )
        for index in preferences["djs"]:
            await factory.create_follow(fan, djs[index])
        for index in preferences["brands"]:
            await factory.create_follow(fan, brands[index])
        return fan, [await create_event(fan, spec) for spec in specs]

    return create


@settings(max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(event_specs, min_size=3, max_size=9), preference_specs, st.integers(1, 3))
async def test_pages_equal_the_reference_implementation(
    create_scenario, sign_in, factory, specs, preferences, page_size
):
    fan, events = await create_scenario(specs, preferences)
    scores = [calculate_reference_score(spec, specs, preferences) for spec in specs]
    expected_keys = sorted(
        (event.night_date, -score, event.starts_at, event.id)
        for event, score in zip(events, scores, strict=True)
        if score > 0 and event.ends_at > factory.now
    )

    listed_events = await list_for_you(await sign_in(fan), fan, limit=page_size)

    assert [
        (event.night_date, -event.score, event.starts_at, event.id) for event in listed_events
    ] == expected_keys
