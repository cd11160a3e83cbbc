async def test_missing_token_is_401_in_the_error_format(anonymous_client):
    response = await anonymous_client.get("/feed")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_unknown_route_uses_the_error_format(client):
    assert (await client.get("/unknown")).json() == {"code": "not_found", "message": "Not Found"}


async def test_invalid_field_is_named(client):
    response = await client.post("/saved", json={"eventId": "1"})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["eventId"])


async def test_malformed_json_is_422(client):
    headers = {"content-type": "application/json"}

    response = await client.post("/saved", content=b'{"eventId": ', headers=headers)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["body"])


async def test_null_character_in_a_body_names_the_field(client):
    response = await client.post("/djs", json={"name": "a\x00b"})

    assert list(response.json()["fieldErrors"]) == ["name"]


async def test_null_character_in_a_query_is_422(client):
    assert (await client.get("/search", params={"q": "a\x00b"})).status_code == 422
