import asyncio
import re
from base64 import b64decode
from datetime import timedelta
from uuid import uuid4

import pytest

from setlight.claims.models import ClaimState
from setlight.claims.schemas import ClaimDetail
from setlight.claims.service import CLAIM_LIMIT, delete_expired_evidence
from setlight.core.context import open_context
from tests.media_files import encode_image, list_stored_files, post_media
from tests.moderation.helpers import REASON, insert_claim
from tests.responses import fetch_items, fetch_model

PROFILE_URL = "https://social.example.com/selvamarr"


def post_claim(client, dj, **fields):
    body = {"djId": str(dj.id), "method": "code", "evidenceUrl": PROFILE_URL}
    return client.post("/claims", json=body | fields)


async def fetch_code(client, dj):
    return (await client.post("/claims/code", json={"djId": str(dj.id)})).json()["code"]


@pytest.fixture
async def evidence_claim(client, dj):
    media = (await post_media(client, "evidence", encode_image())).json()
    response = await post_claim(client, dj, method="evidence", evidenceMediaId=media["id"])
    return {"id": response.json()["id"], "media_id": media["id"]}


async def test_code_is_stable_for_one_user_and_page(client, dj):
    code = await fetch_code(client, dj)

    assert re.fullmatch(r"SET-\w{4}-\w{2}", code)
    assert await fetch_code(client, dj) == code


async def test_another_user_gets_another_code(client, sign_in, factory, dj):
    other_client = await sign_in(await factory.create_user())

    assert await fetch_code(client, dj) != await fetch_code(other_client, dj)


async def test_claim_is_pending_with_the_issued_code(client, dj):
    code = await fetch_code(client, dj)

    await post_claim(client, dj, code="SET-MINE-22")

    [claim] = await fetch_items(client, "/claims", ClaimDetail)
    assert (claim.state, claim.code, claim.evidence_url) == ("pending", code, PROFILE_URL)


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"evidenceUrl": None}, "evidenceUrl"),
        ({"evidenceUrl": "http://social.example.com/selva"}, "evidenceUrl"),
        ({"method": "created"}, "method"),
        ({"method": "evidence"}, "evidenceMediaId"),
        ({"method": "evidence", "evidenceMediaId": str(uuid4())}, "evidenceMediaId"),
    ],
)
async def test_claim_without_proof_names_the_field(client, dj, fields, field_name):
    response = await post_claim(client, dj, **fields)

    assert list(response.json()["fieldErrors"]) == [field_name]
    assert await fetch_items(client, "/claims", ClaimDetail) == []


async def test_retry_with_the_same_id_creates_one_claim(client, dj):
    claim_id = str(uuid4())
    await post_claim(client, dj, id=claim_id)

    response = await post_claim(client, dj, id=claim_id)

    assert (response.status_code, response.json()["id"]) == (201, claim_id)


async def test_second_claim_by_the_same_user_is_refused(client, dj):
    await post_claim(client, dj)

    assert (await post_claim(client, dj)).json()["code"] == "claim_pending"


async def test_pending_claim_does_not_block_another_user(client, factory, dj):
    await insert_claim(factory, dj)

    assert (await post_claim(client, dj)).status_code == 201


async def test_claim_on_a_claimed_page_is_refused(client, owned_content):
    response = await post_claim(client, owned_content["dj"])

    assert (response.status_code, response.json()["code"]) == (409, "dj_claimed")


async def test_owner_of_a_page_cannot_claim_another(client, factory, user, dj):
    await factory.create_dj(claimed_by=user.id)

    assert (await post_claim(client, dj)).json()["code"] == "dj_already_owned"


async def test_rejected_claim_is_resubmitted_with_the_same_code(client, moderator_client, dj):
    first_claim = (await post_claim(client, dj)).json()
    await moderator_client.post(f"/moderation/claims/{first_claim['id']}/reject", json=REASON)

    second_claim = (await post_claim(client, dj)).json()

    assert (second_claim["state"], second_claim["code"]) == ("pending", first_claim["code"])


async def test_claims_are_rate_limited(client, factory):
    djs = [await factory.create_dj() for _ in range(CLAIM_LIMIT.max_per_hour + 1)]

    statuses = [(await post_claim(client, dj)).status_code for dj in djs]

    assert statuses[-2:] == [201, 429]


async def test_withdrawal_deletes_the_claim_and_its_evidence(client, settings, evidence_claim):
    await client.delete(f"/claims/{evidence_claim['id']}")

    assert await fetch_items(client, "/claims", ClaimDetail) == []
    assert list_stored_files(settings) == []


async def test_decided_claim_cannot_be_withdrawn(client, factory, user, dj):
    claim = await insert_claim(factory, dj, user, state=ClaimState.REJECTED)

    assert (await client.delete(f"/claims/{claim.id}")).status_code == 409
    assert (await fetch_model(client, f"/claims/{claim.id}", ClaimDetail)).state == "rejected"


async def test_moderator_reads_the_evidence_uncached(moderator_client, evidence_claim):
    response = await moderator_client.get(f"/moderation/claims/{evidence_claim['id']}/evidence")

    header, content = response.json()["dataUrl"].split(",")
    assert (header, b64decode(content)[:2]) == ("data:image/jpeg;base64", b"\xff\xd8")
    assert response.headers["Cache-Control"] == "no-store"


async def test_evidence_has_no_public_address(client, evidence_claim):
    assert (await client.get(f"/media/{evidence_claim['media_id']}/full.jpg")).status_code == 404


@pytest.mark.parametrize(("day_count", "is_kept"), [(29, True), (30, False)])
async def test_evidence_is_deleted_30_days_after_the_decision(
    moderator_client, resources, clock, settings, evidence_claim, day_count, is_kept
):
    clock.current_time += timedelta(days=40)
    await moderator_client.post(f"/moderation/claims/{evidence_claim['id']}/approve")
    clock.current_time += timedelta(days=day_count)

    async with open_context(resources) as context:
        await delete_expired_evidence(context)

    assert bool(list_stored_files(settings)) is is_kept


async def test_concurrent_retries_return_one_claim(client, dj):
    claim_id = str(uuid4())

    responses = await asyncio.gather(*(post_claim(client, dj, id=claim_id) for _ in range(4)))

    assert [response.json().get("id") for response in responses] == [claim_id] * 4
