from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support import factories
from tests.support.clients import ApiClient, TillClient, run_cli
from tests.support.receipts import build_line, build_receipt
from tests.support.reports import run_report
from tests.support.shops import create_shop
from tillsight.reports.catalog import REPORTS
from tillsight.reports.columns import TURNOVER

BREAKDOWN_REPORT_IDS = [
    report.id for report in REPORTS if TURNOVER in report.columns and report.id != "product-trend"
]
# Range bounds on and around month ends make reports read both the rollup and receipt lines.
BOUNDARY_DATES = ["2026-05-30", "2026-06-01", "2026-06-02", "2026-06-30", "2026-07-01"]


@st.composite
def generate_receipt(draw):
    sign = draw(st.sampled_from([1, 1, 1, -1]))
    amounts = draw(st.lists(st.decimals(1, 90, places=2), min_size=1, max_size=3))
    discount = draw(st.decimals(0, 1, places=2)) * max(sign, 0)
    lines = [
        build_line(
            str(sign * amount),
            draw(st.sampled_from("ABC")),
            str(sign),
            taxRate=draw(st.sampled_from(["9", "21"])),
        )
        for amount in amounts
    ]
    return build_receipt(
        str(sign * sum(amounts) - discount),
        at=f"{draw(st.sampled_from(BOUNDARY_DATES))}T{draw(st.integers(0, 23)):02}:30Z",
        payment=draw(st.sampled_from(["cash", "card", "other"])),
        status=draw(st.sampled_from(["closed", "closed", "closed", "cancelled", "open"])),
        serviceType=draw(st.sampled_from(["counter", "dine_in", "takeaway"])),
        lines=[*lines, build_line(status=draw(st.sampled_from(["deleted", "complimentary"])))],
        discountAmount=str(discount),
    )


def read_turnover(result):
    """Return the turnover of the totals row and the sum of the rows."""
    index = result["columns"].index("Turnover")
    return Decimal(result["totals"][index]), sum(Decimal(row[index]) for row in result["rows"])


def sum_dashboard_turnover(user, start, end, **params):
    return sum(
        Decimal(day["turnover"])
        for month in ("2026-05-01", "2026-06-01", "2026-07-01")
        for day in user.get_json("/summary", period="month", date=month, **params)["days"]
        if start <= day["date"] <= end
    )


@settings(max_examples=8)
@given(
    receipts=st.lists(generate_receipt(), min_size=8, max_size=16),
    bounds=st.lists(st.sampled_from(BOUNDARY_DATES), min_size=2, max_size=2).map(sorted),
    scope_name=st.sampled_from(["all_branches", "branch_filter", "branch_grant"]),
)
def test_every_breakdown_totals_the_dashboard_turnover(client, receipts, bounds, scope_name):
    shop = create_shop(client, time_zone="Europe/Amsterdam", day_start_hour=4)
    second_branch = factories.create_branch(shop.business, "Second")
    shop.till.store_receipts(*receipts[::2])
    TillClient(client, factories.create_till_key(second_branch)).store_receipts(*receipts[1::2])
    branch_user = ApiClient(
        client, factories.create_access_token(shop.business, branches=[second_branch])
    )
    user, branch, params = {
        "all_branches": (shop.owner, None, {}),
        "branch_filter": (shop.owner, shop.branch, {"branchId": str(shop.branch.id)}),
        "branch_grant": (branch_user, None, {}),
    }[scope_name]
    start, end = bounds

    turnovers = {
        report_id: read_turnover(run_report(user, report_id, start=start, end=end, branch=branch))
        for report_id in BREAKDOWN_REPORT_IDS
    }

    expected = sum_dashboard_turnover(user, start, end, **params)
    assert turnovers == dict.fromkeys(BREAKDOWN_REPORT_IDS, (expected, expected))


@pytest.mark.parametrize("report_id", BREAKDOWN_REPORT_IDS)
def test_receipt_discount_of_a_third_totals_the_receipt(owner, till, report_id):
    lines = [build_line("10.00", sku) for sku in "ABC"]
    till.store_receipts(build_receipt("20.00", lines=lines, discountAmount="10.00"))

    assert read_turnover(run_report(owner, report_id)) == (20, 20)


@pytest.mark.parametrize("report_id", BREAKDOWN_REPORT_IDS)
def test_imported_sale_without_time_staff_or_tax_is_counted(
    owner, business, branch, tmp_path, report_id
):
    path = tmp_path / "sales.csv"
    path.write_text("Receipt number,Date,Product name,Quantity,Total\n1,2026-06-10,Soup,2,13.00\n")
    run_cli("import-sales", path, "--business", business.id, "--branch", branch.id)

    assert read_turnover(run_report(owner, report_id)) == (13, 13)
