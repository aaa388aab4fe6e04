import pytest
from hypothesis import given, settings

from tests.support.generated_requests import generate_request, list_fields
from tests.support.route_table import ROUTES
from tests.support.routes import get_valid_secret, send_request
from tillsight.reports import tasks

EXAMPLES_PER_FIELD = 2
ROUTES_WITH_INPUT = [route for route in ROUTES if route.body or "parameters" in route.operation]


@pytest.fixture(autouse=True, scope="module")
def empty_database(sample):
    """Keep the shared sample. Its report run is completed, so that no request waits for it."""
    tasks.execute_run(sample.values["run_id"])


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT, ids=str)
def test_generated_request_causes_no_server_error(client, sample, route):
    secret = get_valid_secret(route, sample)

    @given(request=generate_request(route, sample))
    @settings(max_examples=EXAMPLES_PER_FIELD * len(dict(list_fields(route))))
    def check_request(request):
        response = send_request(client, route, request, secret=secret)

        assert response.status_code < 500

    check_request()
