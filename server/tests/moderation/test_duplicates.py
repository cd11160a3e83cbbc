import pytest

from setlight.moderation.duplicates import suggest_duplicates
from tests.moderation.helpers import fetch_log, fetch_queue, post_merge, post_report


@pytest.fixture
def fetch_suggestions(context, moderator_client):
    async def scan_and_fetch_pairs():
        await suggest_duplicates(context)
        return [item.duplicate for item in await fetch_queue(moderator_client, kind="duplicate")]

    return scan_and_fetch_pairs


@pytest.mark.parametrize(
    ("name", "other_name", "expected_bases"),
    [
        ("Nova", "NOVA", ["same_name"]),
        ("Røza", "DJ Roza", ["same_name"]),
        ("Kaito Brandt", "Kaito Brandt (live)", ["same_name"]),
        ("Oku Lindqvist", "Oku Lindquist", ["similar_name"]),
        ("Nova", "Nora", []),
        ("!!!", "???", []),
        ("Madra Vey", "Maddox Rhee", []),
    ],
)
async def test_names_are_compared(factory, fetch_suggestions, name, other_name, expected_bases):
    await factory.create_dj(name)
    await factory.create_dj(other_name)

    assert [pair.basis for pair in await fetch_suggestions()] == expected_bases


async def test_alias_matches_a_page_that_is_distant_in_name_order(factory, fetch_suggestions):
    await factory.create_dj("Amber Cole", aliases=["Zuri"])
    for name in ["Bo", "Cy", "Di", "Ed", "Fa"]:
        await factory.create_dj(name)
    await fetch_suggestions()

    await factory.create_dj("Zuri")

    assert [pair.basis for pair in await fetch_suggestions()] == ["same_name"]


async def test_two_typos_match_on_a_shared_lineup(factory, fetch_suggestions):
    djs = [await factory.create_dj("Oku Lindqvist"), await factory.create_dj("Uku Lindquist")]
    await factory.create_event(djs=djs)

    [pair] = await fetch_suggestions()

    assert (pair.basis, pair.first_dj.event_count) == ("same_event", 1)


async def test_pages_with_two_owners_are_not_suggested(factory, user, owner, fetch_suggestions):
    await factory.create_dj("Nova", claimed_by=user.id)
    await factory.create_dj("Nova", claimed_by=owner.id)

    assert await fetch_suggestions() == []


async def test_page_of_a_draft_is_suggested_once_it_is_public(factory, user, fetch_suggestions):
    await factory.create_dj("Nova")
    draft_dj = await factory.create_dj("Nova", draft_owner_id=user.id)
    assert await fetch_suggestions() == []

    await factory.update_row(draft_dj, draft_owner_id=None)

    assert len(await fetch_suggestions()) == 1


@pytest.fixture
async def merged_dismissed_pair(moderator_client, factory, fetch_suggestions):
    """Keeps both of two namesakes, then merges one of them into a third."""
    await factory.create_dj("Nova")
    namesake = await factory.create_dj("Nova")
    [pair] = await fetch_suggestions()
    await moderator_client.post(f"/moderation/duplicates/{pair.id}/dismiss")
    await post_merge(moderator_client, await factory.create_dj("Nova"), namesake)


async def test_dismissal_survives_a_merge(merged_dismissed_pair, fetch_suggestions):
    assert await fetch_suggestions() == []


async def test_dismissal_and_merge_are_logged(merged_dismissed_pair, moderator_client):
    log = await fetch_log(moderator_client)

    assert {entry.kind for entry in log} == {"dismiss_duplicate", "merge_djs"}


async def test_djs_duplicate_report_pairs_the_page_with_their_own(
    sign_in, moderator_client, owner, owned_content, dj
):
    await post_report(await sign_in(owner), "dj", dj, "duplicate")

    [item] = await fetch_queue(moderator_client)
    assert {item.duplicate.first_dj.id, item.duplicate.second_dj.id} == {
        dj.id,
        owned_content["dj"].id,
    }


async def test_flag_of_a_dismissed_pair_becomes_a_report(
    sign_in, moderator_client, owner, owned_content, dj
):
    owner_client = await sign_in(owner)
    await post_report(owner_client, "dj", dj, "duplicate")
    [item] = await fetch_queue(moderator_client)
    await moderator_client.post(f"/moderation/duplicates/{item.id}/dismiss")

    await post_report(owner_client, "dj", dj, "duplicate")

    assert [item.report.target_id for item in await fetch_queue(moderator_client)] == [dj.id]


async def test_moderator_cannot_dismiss_a_pair_with_their_own_page(
    moderator_client, moderator, factory, fetch_suggestions
):
    await factory.create_dj("Nova", claimed_by=moderator.id)
    await factory.create_dj("Nova")
    [pair] = await fetch_suggestions()

    response = await moderator_client.post(f"/moderation/duplicates/{pair.id}/dismiss")

    assert response.status_code == 403
