from tests.support.assertions import assert_fields
from tests.support.clients import run_cli
from tests.support.imports import build_csv, get_summary

TEA = "1,2026-03-14,3.00,Closed"
CANCELLED_TEA = "1,2026-03-14,3.00,Cancelled"
SOUP = "2,2026-03-14,6.00,Closed"


def import_rows(importer, *rows):
    return importer.import_files(build_csv("Receipt,Date,Total,Status", *rows)).stdout.strip()


def test_revert_keeps_the_receipts_that_another_import_contains(sales_importer, owner):
    first_id = import_rows(sales_importer, TEA, SOUP)
    import_rows(sales_importer, SOUP)

    run_cli("revert-import", first_id)

    assert_fields(get_summary(owner), turnover="6.00", receiptCount=1)


def test_revert_undoes_a_cancellation(sales_importer, owner):
    import_rows(sales_importer, TEA)

    run_cli("revert-import", import_rows(sales_importer, CANCELLED_TEA, SOUP))

    assert_fields(get_summary(owner), turnover="3.00", other="3.00", receiptCount=1)
    assert run_cli("rebuild-rollups", "--check").exit_code == 0


def test_revert_removes_an_import_of_several_batches(sales_importer, owner):
    rows = [f"{number},2026-03-14,1.00,Closed" for number in range(2100)]

    result = run_cli("revert-import", import_rows(sales_importer, *rows))

    assert "Receipts removed: 2100" in result.stderr
    assert_fields(get_summary(owner), turnover="0.00", receiptCount=0)


def test_reverted_receipts_can_be_imported_again(sales_importer, owner):
    run_cli("revert-import", import_rows(sales_importer, TEA))

    import_rows(sales_importer, TEA)

    assert get_summary(owner)["turnover"] == "3.00"


def test_list_imports_shows_the_status_of_each_import(sales_importer, business):
    first_id, second_id = import_rows(sales_importer, TEA), import_rows(sales_importer, SOUP)
    run_cli("revert-import", first_id)

    lines = run_cli("list-imports", "--business", business.id).stdout.splitlines()

    rows = [line.split("\t") for line in lines[1:]]
    assert [(row[0], row[3]) for row in rows] == [(first_id, "reverted"), (second_id, "completed")]
