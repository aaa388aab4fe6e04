import pytest

from tests.support import factories
from tests.support.assertions import assert_fields, select_fields
from tests.support.imports import ImportRunner, build_csv, get_hourly_turnover, get_summary
from tests.support.receipts import build_receipt
from tests.support.shops import create_shop

HEADER = "Receipt,Date,Item,Total,Status"
TEA = "1,2026-03-14 09:00,Tea,3.00,Closed"
SOUP = "2,2026-03-14 12:00,Soup,6.00,Closed"


def test_rows_of_a_receipt_need_not_be_adjacent(sales_importer, owner):
    sales_importer.import_files(build_csv(HEADER, TEA, SOUP, TEA))

    assert_fields(get_summary(owner), turnover="12.00", receiptCount=2)


def test_receipt_takes_the_time_of_its_last_row(sales_importer, owner):
    sales_importer.import_files(build_csv(HEADER, TEA, "1,2026-03-14 10:01,Bun,2.00,Closed"))

    assert get_hourly_turnover(owner) == {10: "5.00"}


def test_receipt_number_can_repeat_across_branches_days_and_tills(sales_importer, owner):
    rows = ["North,2026-03-14,A", "South,2026-03-14,A", "North,2026-03-15,A", "North,2026-03-14,B"]

    sales_importer.import_files(
        build_csv("Store,Date,POS,Receipt,Total", *(f"{row},1,5" for row in rows))
    )

    assert get_summary(owner)["receiptCount"] == 4


def test_overlapping_files_of_one_import_add_each_receipt_once(sales_importer, owner):
    sales_importer.import_files(build_csv(HEADER, TEA, TEA), build_csv(HEADER, TEA, TEA, SOUP))

    assert_fields(get_summary(owner), turnover="12.00", receiptCount=2)


def test_stored_receipt_is_skipped_and_a_different_total_is_reported(sales_importer, owner):
    sales_importer.import_files(build_csv(HEADER, TEA))

    result = sales_importer.import_files(build_csv(HEADER, "001.0,14/03/2026,Tea,4,Closed", SOUP))

    assert "Skipped receipts whose total differs: 1" in result.stderr
    assert get_summary(owner)["turnover"] == "9.00"


def test_identical_rows_without_numbers_are_separate_receipts_added_once(sales_importer, owner):
    row = "2026-03-14 09:00,Tea,3.00"
    sales_importer.import_files(build_csv("Date,Item,Total", row, row))

    sales_importer.import_files(build_csv("Date,Item,Total", row, row, row))

    assert_fields(get_summary(owner), turnover="9.00", receiptCount=3)


def test_cancelled_row_cancels_a_stored_receipt(sales_importer, owner):
    sales_importer.import_files(build_csv(HEADER, TEA, SOUP))

    sales_importer.import_files(build_csv(HEADER, TEA.replace("Closed", "Cancelled")))

    assert_fields(get_summary(owner), turnover="6.00", receiptCount=1)


def test_cancelled_row_cancels_an_earlier_row_of_the_same_file(sales_importer, owner):
    sales_importer.import_files(build_csv(HEADER, TEA, SOUP, TEA.replace("Closed", "Cancelled")))

    assert_fields(get_summary(owner), turnover="6.00", receiptCount=1)


def test_open_receipt_is_added_by_the_export_that_closes_it(sales_importer, owner):
    sales_importer.import_files(build_csv(HEADER, "1,2026-03-14 09:00,Tea,1.00,Open"))

    sales_importer.import_files(build_csv(HEADER, TEA))

    assert get_summary(owner)["turnover"] == "3.00"


def test_rows_from_the_first_till_receipt_onward_are_skipped(sales_importer, owner, till):
    till.store_receipts(build_receipt("6.00", at="2026-03-14T12:00:20Z"))

    result = sales_importer.import_files(build_csv(HEADER, TEA, SOUP))

    assert "Rows skipped from the first till receipt onward: 1" in result.stderr
    assert get_summary(owner)["turnover"] == "9.00"


@pytest.mark.parametrize("timestamp", ["2026-03-14", "2026-03-14 00:00:00"])
def test_sale_without_a_time_counts_for_no_hour(sales_importer, owner, timestamp):
    sales_importer.import_files(build_csv("Date,Total", f"{timestamp},5"))

    assert owner.get_json("/hourly", date="2026-03-14")["untimedTurnover"] == "5.00"


@pytest.mark.parametrize("timestamp", ["2026-03-15 01:30", "2026-03-15T07:30:00Z"])
def test_time_zone_and_day_start_decide_the_business_date(client, tmp_path, timestamp):
    shop = create_shop(client, time_zone="America/Mexico_City", day_start_hour=4)
    importer = ImportRunner("import-sales", shop.business, tmp_path)

    importer.import_files(build_csv("Date,Total", f"{timestamp},5"))

    assert get_hourly_turnover(shop.owner, date="2026-03-14") == {1: "5.00"}


def test_branch_column_matches_stored_branches_and_creates_others(sales_importer, business, owner):
    factories.create_branch(business, "Café Nord")

    sales_importer.import_files(
        build_csv("Store,Date,Total", "CAFE NORD,2026-03-14,7", "Quay,2026-03-14,5")
    )

    branches = owner.get_json("/summary/branches", period="day", date="2026-03-14")["items"]
    assert select_fields(branches, "name", "turnover") == [("Café Nord", "7.00"), ("Quay", "5.00")]


def test_branch_option_overrides_the_branch_column(sales_importer, owner, branch):
    content = build_csv("Store,Date,Total", "Quay,2026-03-14,5")

    sales_importer.import_files(content, options=["--branch", branch.id])

    assert get_summary(owner, branchId=str(branch.id))["turnover"] == "5.00"


def test_branch_of_another_business_is_rejected(sales_importer, client):
    options = ["--branch", create_shop(client).branch.id]

    assert "branch not found" in sales_importer.get_error(build_csv(HEADER, TEA), options=options)


def test_several_branches_require_a_branch_column_or_option(sales_importer, business, branch):
    factories.create_branch(business, "Quay")

    assert "pass --branch ID" in sales_importer.get_error(build_csv(HEADER, TEA))


def test_dry_run_prints_the_summary_and_stores_nothing(sales_importer, owner):
    result = sales_importer.import_files(build_csv(HEADER, TEA, SOUP), options=["--dry-run"])

    assert "product_name = Item" in result.stderr
    assert "Dates: 2026-03-14 to 2026-03-14" in result.stderr
    assert "New: turnover 9.00 EUR" in result.stderr
    assert owner.get_json("/branches")["items"] == []


def test_tip_outside_the_total_does_not_reduce_the_card_share(sales_importer, owner):
    content = build_csv("Date,Net Sales,Tip,Total,Card,Cash", "2026-03-14,20,3,20,20,0")

    sales_importer.import_files(content)

    assert_fields(get_summary(owner), card="20.00", other="0.00")


@pytest.mark.parametrize(("number", "expected_turnover"), [("7", "20.00"), ("8", "40.00")])
def test_till_receipt_counts_unless_it_is_already_imported(
    sales_importer, till, owner, number, expected_turnover
):
    sales_importer.import_files(build_csv("Date,Receipt number,Total", "2026-03-14,7,20"))

    till.send_receipts(build_receipt("20.00", at="2026-03-14T12:00Z", number=number))

    assert get_summary(owner)["turnover"] == expected_turnover
