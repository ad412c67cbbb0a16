import json
import re

from tests.support.operations import OPENAPI, OPERATIONS


def test_operation_ids_are_unique():
    assert len({operation["operationId"] for operation in OPERATIONS.values()}) == len(OPERATIONS)


def test_every_reference_resolves():
    referenced_names = set(re.findall(r'"#/components/schemas/([^"]+)"', json.dumps(OPENAPI)))

    assert referenced_names - OPENAPI["components"]["schemas"].keys() == set()


def test_every_error_is_documented_as_a_problem():
    media_types = {
        media_type
        for operation in OPERATIONS.values()
        for status, response in operation["responses"].items()
        if status >= "400"
        for media_type in response["content"]
    }

    assert media_types == {"application/problem+json"}


def test_routes_own_errors_are_merged_with_the_common_ones():
    assert OPERATIONS["POST /events"]["responses"]["422"]["description"] == "`media_missing`, `validation_failed`"
