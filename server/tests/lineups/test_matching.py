async def parse_text(client, text):
    return (await client.post("/lineups/parse", json={"text": text})).json()["slots"]


async def test_known_duo_is_not_split(client, factory):
    await factory.create_dj("Salt & Smoke")

    slots = await parse_text(client, "SALT & SMOKE (live), Nova & Oku")

    assert [slot["name"] for slot in slots] == ["SALT & SMOKE", "Nova", "Oku"]


async def test_dj_is_matched_by_normalized_name_or_alias(client, factory):
    dj = await factory.create_dj("Røza", aliases=["Rose Gold"])

    slots = await parse_text(client, "00:00 roza\n02:00 Rose Gold")

    assert [(slot["djId"], slot["startTime"]) for slot in slots] == [
        (str(dj.id), "00:00"),
        (str(dj.id), "02:00"),
    ]


async def test_namesakes_are_left_to_the_promoter(client, factory):
    for _ in range(2):
        await factory.create_dj("Nova")

    (slot,) = await parse_text(client, "NOVA")

    assert (slot["djId"], len(slot["candidates"]), slot["hasExactMatch"]) == (None, 2, True)


async def test_misspelled_name_suggests_the_similar_dj(client, factory):
    await factory.create_dj("Oku Lindqvist")

    (slot,) = await parse_text(client, "Oku Lindquist")

    assert (slot["djId"], slot["candidates"][0]["name"]) == (None, "Oku Lindqvist")


async def test_more_than_200_names_are_refused(client):
    response = await client.post("/lineups/parse", json={"text": "Nova, " * 201})

    assert "200" in response.json()["fieldErrors"]["text"]


async def test_pasted_announcement_gives_only_its_artists(client):
    text = "FRIDAY 22 JANUARY\n23:00\t01:00\tNova\nTickets: €15"

    [slot] = (await client.post("/lineups/parse", json={"text": text})).json()["slots"]

    assert (slot["name"], slot["startTime"], slot["endTime"]) == ("Nova", "23:00", "01:00")
