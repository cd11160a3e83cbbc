"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file.

SCHEMATHESIS_EXAMPLE_COUNT raises the number of requests per operation for a longer search.
"""

import asyncio
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from setlight.accounts.models import Role
from tests.authorization.route_table import ROUTES, Access
from tests.faults.processes import SERVER_DIRECTORY, TIMEOUT_SECONDS
from tests.scenario import PLACEHOLDER, Scenario, fill_placeholders

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", 6))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
# Otherwise invalid requests replace the bearer token and never get past authentication.
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
ROUTES_BY_LABEL = {route.method_and_path: route for route in ROUTES}


def generate_cases(operation):
    cases = []

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=HealthCheck
    )
    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def mix_values(valid_values, generated_values, index):
    """Replace one field of a valid request, so that the others pass validation and lookups."""
    if not isinstance(generated_values, dict) or not generated_values:
        return valid_values
    name = sorted(generated_values)[index % len(generated_values)]
    return (valid_values or {}) | {name: generated_values[name]}


async def build_valid_values(route, scenario):
    """Return the attributes of a Schemathesis case that `route` accepts."""
    names = PLACEHOLDER.findall(route.method_and_path)
    values = {
        "path_parameters": {name: f"{{{name}}}" for name in names},
        "query": route.params,
        "body": {"file": route.file} if route.file else route.json,
    }
    filled_values = await fill_placeholders(values, route, scenario)
    return {name: value for name, value in filled_values.items() if value}


async def build_cases(operation, route, scenario):
    valid_values = await build_valid_values(route, scenario)
    cases = generate_cases(operation)
    for index, case in enumerate(cases):
        # Every third case stays as generated, with its unknown ids.
        if index % 3 == 0:
            continue
        for name, values in valid_values.items():
            if name != "path_parameters":
                values = mix_values(values, getattr(case, name), index)
            setattr(case, name, values)
    return [*cases, operation.Case(**valid_values)]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_operation_answers_as_documented(stack, factory, user, operation):
    route = ROUTES_BY_LABEL[operation.label]
    is_for_moderators = route.access is Access.MODERATOR
    caller = await factory.create_user(roles=[Role.MODERATOR]) if is_for_moderators else user
    headers = {"Authorization": f"Bearer {await factory.create_session(caller)}"}

    for case in await build_cases(operation, route, Scenario(factory, user)):
        await asyncio.to_thread(
            case.call_and_validate,
            f"http://127.0.0.1:{stack.api.port}",
            headers=headers,
            checks=CHECKS,
            timeout=TIMEOUT_SECONDS,
        )
