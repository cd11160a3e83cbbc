import pytest
from fastapi.routing import iter_route_contexts

from tests.authorization.route_table import NON_HTTP_PATHS, ROUTES, Access
from tests.scenario import build_request

# In the order of the calls. An allowed caller comes last, because their request may change rows.
EXPECTED_OUTCOMES = {
    Access.SIGNED_IN: {
        "signed_out": "unauthorized",
        "fan": "allowed",
        "other_owner": "allowed",
        "moderator": "allowed",
    },
    Access.OWNER: {
        "signed_out": "unauthorized",
        "fan": "refused",
        "other_owner": "refused",
        "moderator": "refused",
        "owner": "allowed",
    },
    Access.MODERATOR: {
        "signed_out": "unauthorized",
        "fan": "refused",
        "other_owner": "refused",
        "owner": "refused",
        "moderator": "allowed",
    },
    Access.PUBLIC: dict.fromkeys(["signed_out", "fan", "other_owner", "moderator"], "allowed"),
}


def classify_response(response, route, private_values):
    status = response.status_code
    if any(value in response.text for value in private_values):
        return "leaked the owner's account"
    if status == 401:
        return "unauthorized"
    # A 409 comes from a rule that is checked after authorization, such as "already removed".
    if response.is_success or (status == 409 and route.access is not Access.OWNER):
        return "allowed"
    # Public routes are called without their secret or body, which they may report.
    if route.access is Access.PUBLIC and status in (400, 404, 410, 422):
        return "allowed"
    # Another account's id in a request body is refused as a field error.
    if status in (403, 404) or (status == 422 and route.access is Access.OWNER):
        return "refused"
    return f"{status} {response.text}"


@pytest.mark.parametrize(
    "route", ROUTES, ids=lambda route: f"{route.access.name} {route.method_and_path}"
)
async def test_route_admits_only_its_callers(route, accounts, scenario, sign_in, anonymous_client):
    request = await build_request(route, scenario)
    owner = accounts["owner"]
    expected_outcomes = EXPECTED_OUTCOMES[route.access]

    outcomes = {}
    for caller in expected_outcomes:
        client = await sign_in(accounts[caller]) if caller in accounts else anonymous_client
        is_moderating = caller == "moderator" and route.access is Access.MODERATOR
        may_see_owner = caller == "owner" or is_moderating
        private_values = [] if may_see_owner else [owner.email, str(owner.id)]
        outcomes[caller] = classify_response(await client.request(**request), route, private_values)

    assert outcomes == expected_outcomes


def test_every_route_is_in_the_table(session_app):
    declared_routes = {
        f"{method} {route.path_format}"
        for route in iter_route_contexts(session_app.routes)
        if route.path_format not in NON_HTTP_PATHS
        for method in route.methods or ["WEBSOCKET"]
    }

    assert declared_routes == {route.method_and_path for route in ROUTES}
