import pytest

from tests.support import factories
from tests.support.clients import ApiClient, TillClient
from tests.support.documents import build_document_record
from tests.support.operations import (
    format_relative_time,
    send_event,
    send_records,
    send_reservation,
    send_shift,
)
from tests.support.products import build_product, send_products
from tests.support.receipts import SALE_TIME, build_line, build_receipt
from tests.support.reports import (
    build_expense,
    build_movement,
    build_product_sale,
    build_reference,
    create_run_path,
    find_option_id,
    run_report,
    send_movements,
    start_run,
)
from tests.support.shops import create_shop

PROFIT_REPORT_IDS = {
    "profit-and-loss",
    "profit-by-branch",
    "margin-by-product",
    "margin-by-category",
    "expenses-by-category",
    "purchases-by-supplier",
    "supplier-price-changes",
}


def store_branch_records(client, business, branch):
    """Store records for every report, with names both shared and specific to `branch`."""
    till = TillClient(client, factories.create_till_key(branch))
    back_office = ApiClient(client, factories.create_back_office_key(business))
    for name in ("Shared", branch.name):
        reference = build_reference(name)
        parties = {"staff": reference, "customer": reference, "table": reference}
        document = {"branchId": str(branch.id), "counterparty": name}
        send_products(back_office, build_product(name, category=name, cost="3.37"))
        till.store_receipts(
            *(build_receipt(lines=[build_line(sku=name)], **parties) for _ in range(2)),
            build_receipt("-5.00", lines=[build_line("-5.00", name, "-1")], **parties),
            build_product_sale(name, "9.00", at=format_relative_time(days=-1)),
        )
        send_event(till, at=SALE_TIME, staff=reference)
        send_movements(
            back_office,
            *(build_movement(branch, kind, "1", sku=name) for kind in ("count", "waste")),
        )
        send_records(
            back_office,
            "expenses",
            build_expense(name, "7.00", branch),
            build_expense(name, "2.00"),
        )
        send_records(
            back_office,
            "documents",
            build_document_record("10.00", status="approved", **document),
            build_document_record("11.00", status="approved", **document),
            build_document_record(kind="order", inField=True, staff=reference, **document),
        )
    send_shift(till, countedCash="5.00", closedAt="2026-06-10T20:00Z")
    send_reservation(back_office, branch, externalId=branch.name, at=SALE_TIME)


def list_report_ids(user):
    return {report["id"] for report in user.get_json("/reports")["items"]}


def run_catalog(user):
    """Return the result of every report that `user` may run, without its timestamp."""
    results = {}
    for report in user.get_json("/reports")["items"]:
        parameters = {
            param["name"]: find_option_id(user, param["type"], "Shared")
            for param in report["params"]
            if param["required"]
        }
        results[report["id"]] = run_report(user, report["id"], **parameters) | {"generatedAt": None}
    return results


@pytest.fixture
def create_member(client, business):
    return lambda **access: ApiClient(client, factories.create_access_token(business, **access))


@pytest.fixture
def member(client, business, user):
    return ApiClient(client, factories.create_session(user, business).token)


def test_owner_has_42_reports(owner):
    assert len(list_report_ids(owner)) == 42


def test_other_branch_changes_no_result_of_a_one_branch_user(
    client, business, branch, create_member
):
    manager = create_member(role="manager", branches=[branch])
    store_branch_records(client, business, branch)
    expected_results = run_catalog(manager)

    store_branch_records(client, business, factories.create_branch(business, "Other"))

    assert sum(bool(result["rows"]) for result in expected_results.values()) == 41
    assert run_catalog(manager) == expected_results


def test_other_business_changes_no_result(client, business, branch, owner):
    store_branch_records(client, business, branch)
    expected_results = run_catalog(owner)
    shop = create_shop(client)

    store_branch_records(client, shop.business, shop.branch)

    assert run_catalog(owner) == expected_results


def test_catalog_hides_cost_reports_without_profit_view(owner, create_member):
    assert (
        list_report_ids(owner) - list_report_ids(create_member(role="supervisor"))
        == PROFIT_REPORT_IDS
    )


def test_no_result_has_a_cost_without_profit_view(client, business, branch, create_member):
    store_branch_records(client, business, branch)

    text = str(run_catalog(create_member(role="supervisor"))).lower()

    assert [word for word in ("cost", "margin", "profit", "3.37") if word in text] == []


@pytest.mark.parametrize("report_id", [*sorted(PROFIT_REPORT_IDS), "price-changes"])
def test_hidden_report_returns_403(branch_supervisor, report_id):
    assert start_run(branch_supervisor, report_id).status_code == 403


@pytest.mark.parametrize(
    "path", ["/reports", "/report-options/product", "/report-options/customer"]
)
def test_route_returns_403_without_report_run(create_member, path):
    assert create_member(codes=["sales.view"]).get(path).status_code == 403


def test_forbidden_branch_returns_403(branch_supervisor, other_branch):
    assert start_run(branch_supervisor, "sales-by-day", branch=other_branch).status_code == 403


@pytest.fixture
def one_branch_profit_grant(user, business, branch, till, other_till):
    factories.grant_access(
        user, business, codes=["profit.view"], branches=[branch], keep_existing=True
    )
    till.store_receipts(build_receipt("10.00"))
    other_till.store_receipts(build_receipt("70.00"))


def test_profit_report_covers_only_the_branches_with_profit_view(member, one_branch_profit_grant):
    result = run_report(member, "profit-and-loss")

    assert (result["branchLabel"], result["rows"][0][1]) == ("Main", "10.00")


def test_margin_column_needs_profit_view_for_every_branch_of_the_run(
    member, one_branch_profit_grant
):
    assert run_report(member, "top-products")["rows"] == [["Soup", "2", "80.00"]]


@pytest.mark.parametrize("report_id", ["top-products", "profit-and-loss"])
def test_stored_costs_return_403_after_profit_view_is_revoked(user, member, business, report_id):
    path = create_run_path(member, report_id)

    factories.grant_access(user, business, role="supervisor")

    assert member.get(path).status_code == 403


def test_stored_result_returns_403_after_a_branch_is_revoked(user, member, business, branch):
    path = create_run_path(member, "sales-by-day")

    factories.grant_access(user, business, branches=[branch])

    assert member.get(path).status_code == 403


def test_result_of_another_user_returns_404(owner, member):
    assert member.get(create_run_path(owner, "sales-by-day")).status_code == 404


def test_result_returns_401_without_a_token(client, owner):
    assert client.get(create_run_path(owner, "sales-by-day")).status_code == 401


@pytest.mark.parametrize("param_type", ["product", "customer"])
def test_picker_omits_items_of_other_branches(
    client, business, branch, other_branch, branch_supervisor, param_type
):
    store_branch_records(client, business, branch)
    store_branch_records(client, business, other_branch)

    items = branch_supervisor.get_json(f"/report-options/{param_type}")["items"]

    assert [item["name"] for item in items] == ["Main", "Shared"]


def test_customer_of_another_branch_returns_404(owner, other_till, branch_supervisor):
    other_till.store_receipts(build_receipt(customer=build_reference("Ada")))
    customer_id = find_option_id(owner, "customer", "Ada")

    assert (
        start_run(branch_supervisor, "customer-history", customerId=customer_id).status_code == 404
    )
