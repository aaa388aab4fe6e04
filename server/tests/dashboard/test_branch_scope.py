import pytest

from tests.support import factories
from tests.support.assertions import assert_fields, select_fields
from tests.support.clients import ApiClient, TillClient
from tests.support.receipts import SALE_DATE, build_receipt

SALES_ROUTES = ["/summary", "/summary/branches", "/summary/top-products", "/hourly"]


@pytest.fixture(autouse=True)
def second_branch(client, business, till):
    second_branch = factories.create_branch(business, "Second")
    second_till = TillClient(client, factories.create_till_key(second_branch))
    till.store_receipts(build_receipt("10.00"), build_receipt("5.01"))
    second_till.store_receipts(build_receipt("70.00"))
    return second_branch


@pytest.fixture
def supervisor(client, business, branch):
    return ApiClient(client, factories.create_access_token(business, branches=[branch]))


def test_branch_filter_limits_the_summary(owner, second_branch):
    summary = owner.get_json("/summary", date=SALE_DATE, branchId=second_branch.id)

    assert_fields(summary, branchId=str(second_branch.id), turnover="70.00")


def test_branches_are_listed_by_descending_turnover(owner):
    branches = owner.get_json("/summary/branches", date=SALE_DATE)["items"]

    assert select_fields(branches, "name", "turnover", "receiptCount", "averageReceipt") == [
        ("Second", "70.00", 1, "70.00"),
        ("Main", "15.01", 2, "7.51"),
    ]


def test_branch_total_covers_all_branches(owner):
    total = owner.get_json("/summary/branches", date=SALE_DATE)["total"]

    assert_fields(total, turnover="85.01", receiptCount=3, averageReceipt="28.34")


def test_summary_covers_only_permitted_branches(supervisor):
    assert supervisor.get_json("/summary", date=SALE_DATE)["turnover"] == "15.01"


@pytest.mark.parametrize("path", SALES_ROUTES[1:])
def test_lists_cover_only_permitted_branches(supervisor, path):
    items = supervisor.get_json(path, date=SALE_DATE)["items"]

    assert {item["turnover"] for item in items} - {"0.00"} == {"15.01"}


@pytest.mark.parametrize("path", SALES_ROUTES)
def test_forbidden_branch_returns_403(supervisor, second_branch, path):
    assert supervisor.get(path, branchId=second_branch.id).status_code == 403


@pytest.mark.parametrize("path", SALES_ROUTES)
def test_branch_of_another_business_returns_404(owner, path):
    foreign_branch = factories.create_branch(factories.create_business("Aoi"))

    assert owner.get(path, branchId=foreign_branch.id).status_code == 404
