import pytest

from tests.support import factories
from tests.support.clients import ApiClient
from tests.support.operations import TABLE, send_event, send_reservation
from tests.support.receipts import build_open_receipt

LIST_ROUTES = [
    "/tables",
    "/takeaway",
    "/tills",
    "/events",
    "/events/by-staff",
    "/staff",
    "/reservations",
]


@pytest.fixture(autouse=True)
def other_branch_activity(other_till, other_branch, back_office):
    other_till.store_receipts(
        build_open_receipt(table=TABLE), build_open_receipt(serviceType="takeaway")
    )
    send_event(other_till)
    send_reservation(back_office, other_branch)


@pytest.mark.parametrize("path", LIST_ROUTES)
def test_list_contains_only_permitted_branches(owner, branch_supervisor, path):
    assert len(owner.get_json(path)["items"]) == 1
    assert branch_supervisor.get_json(path)["items"] == []


@pytest.mark.parametrize("path", LIST_ROUTES)
def test_list_excludes_other_businesses(client, path):
    other_owner = ApiClient(client, factories.create_access_token(factories.create_business()))

    assert other_owner.get_json(path)["items"] == []


@pytest.mark.parametrize("path", LIST_ROUTES)
def test_forbidden_branch_filter_returns_403(branch_supervisor, other_branch, path):
    assert branch_supervisor.get(path, branchId=other_branch.id).status_code == 403


@pytest.mark.parametrize(
    "path", [*LIST_ROUTES, "/tables/totals", "/events/unread-count", "/messages"]
)
def test_missing_permission_returns_403(client, business, path):
    user = ApiClient(client, factories.create_access_token(business, codes=["sales.view"]))

    assert user.get(path).status_code == 403
