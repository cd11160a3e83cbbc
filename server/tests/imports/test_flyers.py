import pytest

from setlight.imports.flyers.name_matching import match_names
from setlight.imports.flyers.ocr import TextLine
from tests.imports.listings import build_flyer

DJ_NAMES = ["Søren Halvik", "Oku Lindqvist", "Nova", "Nova Reyes", "Zip"]


def match_text(text):
    return match_names([TextLine(text, confidence=90, top=0, left=0)], DJ_NAMES)


async def upload_flyer(client):
    content = build_flyer("MADRA VEY", "PIA HALDEN")
    return (await client.post("/media?kind=flyer", files={"file": content})).json()["id"]


@pytest.fixture
def read_flyer(client, run_pending_tasks):
    async def read():
        media_id = await upload_flyer(client)
        await client.post("/flyer-readings", json={"mediaId": media_id})
        await run_pending_tasks()
        return (await client.get(f"/flyer-readings/{media_id}")).json()

    return read


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("S0REN HALV1K", ["Søren Halvik"]),
        ("with OKU LINDOVIST x SORENHALVIK", ["Oku Lindqvist", "Søren Halvik"]),
        ("NOVA REYES", ["Nova Reyes"]),
        ("ZAP NOVEL", []),
    ],
)
def test_misreads_are_tolerated_in_long_names_only(text, expected):
    assert match_text(text).known_names == expected


def test_dates_and_details_are_not_offered_as_names():
    assert match_text("Pia Halden / Friday 23:00 / Tickets €15").other_names == ["Pia Halden"]


async def test_reading_separates_known_djs_from_other_text(read_flyer, factory):
    await factory.create_dj("Madra Vey")

    reading = await read_flyer()

    assert (reading["djNames"], reading["otherNames"]) == (["Madra Vey"], ["PIA HALDEN"])


async def test_reading_without_tesseract_fails_with_that_cause(read_flyer, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    reading = await read_flyer()

    assert reading["state"] == "failed"
    assert "Tesseract isn’t installed" in reading["errorMessage"]


async def test_another_account_cannot_read_a_flyer(client, sign_in, factory):
    other_client = await sign_in(await factory.create_user())

    body = {"mediaId": await upload_flyer(client)}

    assert (await other_client.post("/flyer-readings", json=body)).status_code == 404
