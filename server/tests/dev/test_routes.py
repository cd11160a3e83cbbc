import pytest
from httpx2 import ASGITransport, AsyncClient

from dev.app import create_dev_app


@pytest.fixture(scope="module")
def dev_app(session_settings):
    return create_dev_app(session_settings)


@pytest.fixture
def request_session(dev_app, resources):
    dev_app.state.resources = resources

    async def send_request(client_host):
        transport = ASGITransport(dev_app, client=(client_host, 50000))
        async with AsyncClient(transport=transport, base_url="http://localhost") as client:
            return await client.post("/dev/sessions", json={"email": "lena@example.com"})

    return send_request


async def test_dev_session_signs_in_a_loopback_client(request_session, create_client):
    token = (await request_session("127.0.0.1")).json()["token"]

    response = await create_client(token).get("/me")

    assert response.json()["email"] == "lena@example.com"


async def test_dev_session_is_refused_to_a_network_client(request_session):
    response = await request_session("192.0.2.10")

    assert response.status_code == 403


async def test_production_app_has_no_dev_session_route(anonymous_client):
    response = await anonymous_client.post("/dev/sessions", json={"email": "lena@example.com"})

    assert response.status_code == 404
