"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file.

SCHEMATHESIS_EXAMPLE_COUNT raises the number of requests per operation for a longer search.
"""

import asyncio
import os
from uuid import UUID

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_snake
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from setlight.accounts.models import Role
from tests.faults.processes import SERVER_DIRECTORY, TIMEOUT_SECONDS
from tests.scenario import Scenario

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


def is_uuid(value):
    try:
        return bool(UUID(str(value)))
    except ValueError:
        return False


async def insert_existing_ids(values, scenario):
    """Replace random ids, which would only ever reach a 404, with those of the caller's rows."""
    if not isinstance(values, dict):
        return
    for name, value in values.items():
        if is_uuid(value) and scenario.has_value(to_snake(name)):
            values[name] = await scenario.get_value(to_snake(name))


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_operation_answers_as_documented(stack, factory, operation):
    user = await factory.create_user(roles=list(Role))
    headers = {"Authorization": f"Bearer {await factory.create_session(user)}"}
    scenario = Scenario(factory, user)

    for index, case in enumerate(generate_cases(operation)):
        # Every third request keeps its unknown ids.
        if index % 3 != 2:
            for values in (case.path_parameters, case.query, case.body):
                await insert_existing_ids(values, scenario)
        await asyncio.to_thread(
            case.call_and_validate,
            f"http://127.0.0.1:{stack.api.port}",
            headers=headers,
            checks=CHECKS,
            timeout=TIMEOUT_SECONDS,
        )
