import json

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from duskline.openapi import OPENAPI_PATH, build_openapi_document

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


def test_the_committed_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text(encoding="utf-8")) == build_openapi_document()


@pytest.fixture
def unlimited_api(start_api):
    return start_api(rate_limit_per_minute=10**6, open_meteo_api_key="key")


@schema.parametrize()
@hypothesis.settings(max_examples=40)
def test_generated_requests_get_no_server_error(case, unlimited_api):
    response = unlimited_api.request(case.method, case.formatted_path, params=case.query)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
