from datetime import date, time
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl.utils.datetime import MAC_EPOCH

from tests.support.assertions import assert_fields
from tests.support.clients import run_cli
from tests.support.imports import build_csv, build_xlsx, get_hourly_turnover, get_summary

HEADER = "Receipt number,Date,Item,Total"
ROWS = ["1,2026-03-02 09:15,Café,7.60", "2,2026-03-14 13:40,Grinder,1249.50"]
WORKBOOK_ROWS = [
    [None, "March sales"],
    [],
    [None, "Receipt", "Date", "Time", "Total"],
    [None, 1, date(2026, 3, 2), time(9, 15), 7.6000000000000005],
    [None, 2, date(2026, 3, 14), time(13, 40), 1249.5],
]
EQUIVALENT_FILES = {
    "comma": build_csv(HEADER, *ROWS),
    "tab": build_csv(HEADER, *ROWS).replace(b",", b"\t"),
    "carriage_return": build_csv(HEADER, *ROWS).replace(b"\n", b"\r"),
    "byte_order_mark": build_csv('\ufeff"INVOICE_NO",OrderDate,product,Total (EUR)', *ROWS),
    "title_and_empty_rows": build_csv("Sales, March", "Date:,2026-04-01", "", HEADER, ",,,", *ROWS),
    "totals_and_note": build_csv(HEADER, *ROWS, "Total,,,1257.10", "Exported on 1 April 2026"),
    "unlabelled_totals": build_csv(HEADER, *ROWS, ",,,1257.10"),
    "daily_subtotal": build_csv(HEADER, ROWS[0], ",2026-03-02,Daily total,7.60", ROWS[1]),
    "units_row": build_csv(HEADER, "-,,,€", *ROWS),
    "repeated_header": build_csv(HEADER, ROWS[0], HEADER, ROWS[1]),
    "german": build_csv(
        "Bon-Nr.;Datum;Uhrzeit;Betrag", "1;02.03.2026;09:15;7,60 €", "2;14.03.2026;13:40;1.249,50 €"
    ),
    "month_first": build_csv(
        HEADER, "1,3/2/26 9:15 AM,Café,$7.60", '2,3/14/26 1:40 PM,Grinder,"$1,249.50"'
    ),
    "workbook": build_xlsx(Notes=[["Exported from the till"]], Sales=WORKBOOK_ROWS),
    "workbook_1904": build_xlsx(epoch=MAC_EPOCH, Sales=WORKBOOK_ROWS),
    "sheet_per_week": build_xlsx(First=WORKBOOK_ROWS[:4], Second=WORKBOOK_ROWS[2::2]),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_equivalent_files_give_the_same_figures(sales_importer, owner, name):
    sales_importer.import_files(EQUIVALENT_FILES[name])

    assert_fields(get_summary(owner), turnover="1257.10", receiptCount=2)
    assert get_hourly_turnover(owner) == {13: "1249.50"}


@pytest.mark.parametrize(
    ("lines", "expected_message"),
    [
        ([], "is empty"),
        ([HEADER], "no data rows"),
        (["Receipt,When,Total", "1,2026-03-14,5"], "--column date=HEADER"),
        (["Date,Total,Total amount", "2026-03-14,5,6"], "--column total=HEADER"),
        ([HEADER, "1,02/03/2026,Tea,5"], "--date-order dmy"),
        ([HEADER, "1,14/03/2026,Tea,5", "2,03/15/2026,Tea,5"], "'03/15/2026' has the month first"),
        ([HEADER, "1,2026-03-14,Tea,1.250"], "--decimal-separator point"),
        ([HEADER, *ROWS, "3,2026-03-14,Tea,free"], "row 4, column 'Total': 'free' is not a number"),
        ([HEADER, *ROWS, "3,,Total,5"], "row 4, column 'Date': '' is not a date"),
        ([HEADER, *ROWS, "3,2026-03-14,Tea,5,50"], "row 4: 5 values but 4 headers"),
        ([HEADER, '3,2026-03-14,"Tea,5', *ROWS], "row 2: malformed CSV"),
        ([HEADER, "5.01E+12,2026-03-14,Tea,5"], "has lost digits"),
        (["Date,Total,Currency", "2026-03-14,5,USD"], "is not the business's currency EUR"),
        (["Date,Total,Status", "2026-03-14,5,Refunded"], "--status 'Refunded="),
        (["Date,Total,Tip", "2026-03-14,5,1"], "--column tip=HEADER"),
        (["Date,Total,Void", "2026-03-14,500,12.50"], "--column voided="),
        (["Date,Qty billed,Price", "2026-03-14,2,5"], "--column quantity=HEADER"),
    ],
)
def test_invalid_file_is_rejected_with_the_cause(sales_importer, lines, expected_message):
    assert expected_message in sales_importer.get_error(build_csv(*lines))


@pytest.mark.parametrize(
    ("content", "options", "expected_turnover"),
    [
        (build_csv(HEADER, "1,02/03/2026,Tea,5"), ["--date-order=dmy"], "5.00"),
        (build_csv(HEADER, "1,2026-03-14,Tea,1.250"), ["--decimal-separator=comma"], "1250.00"),
        (build_csv("When,Total", "2026-03-14,5"), ["--column=date=when"], "5.00"),
        (build_csv("Date,Total,Tip", "2026-03-14,5,1"), ["--column=tip=Tip"], "4.00"),
        (build_csv("Date,Total,Tip", "2026-03-14,5,1"), ["--column=tip="], "5.00"),
        (build_csv("Date,Total,Status", "2026-03-14,5,R"), ["--status=R=refund"], "-5.00"),
        (f"{HEADER}\n{ROWS[0]}".encode("cp1252"), ["--encoding=cp1252"], "7.60"),
    ],
)
def test_option_resolves_an_ambiguity(sales_importer, owner, content, options, expected_turnover):
    sales_importer.import_files(content, options=options)

    assert get_summary(owner)["turnover"] == expected_turnover


def test_other_encoding_is_rejected_with_the_option(sales_importer):
    assert "--encoding" in sales_importer.get_error(f"{HEADER}\n{ROWS[0]}".encode("cp1252"))


def test_column_decides_the_decimal_separator(sales_importer, owner):
    sales_importer.import_files(build_csv("Date;Total", "2026-03-14;1.250", "2026-03-14;0,50"))

    assert get_summary(owner)["turnover"] == "1250.50"


def test_file_with_the_same_headers_decides_the_date_order(sales_importer, owner):
    files = [build_csv(HEADER, "1,02/03/2026,Tea,5"), build_csv(HEADER, "1,14/03/2026,Tea,6")]

    sales_importer.import_files(*files)

    assert get_summary(owner)["turnover"] == "11.00"


def test_dates_that_a_spreadsheet_half_converted_are_rejected(sales_importer):
    content = build_xlsx(Sales=[["Date", "Total"], [date(2026, 2, 3), 5], ["14/03/2026", 6]])

    assert "swapped day and month" in sales_importer.get_error(content)


def test_bad_row_in_the_last_file_imports_nothing(sales_importer, owner):
    sales_importer.get_error(build_csv(HEADER, *ROWS), build_csv(HEADER, "3,2026-03-14,Tea,free"))

    assert get_summary(owner)["turnover"] == "0.00"
    assert owner.get_json("/branches")["items"] == []


def test_file_above_the_size_limit_is_rejected(business, tmp_path):
    path = tmp_path / "sales.csv"
    with path.open("wb") as file:
        file.truncate(1024**3 + 1)

    assert "limit of 1,024 MB" in run_cli("import-sales", path, "--business", business.id).stderr


def test_workbook_with_an_excessive_compression_ratio_is_rejected(sales_importer):
    output = BytesIO(EQUIVALENT_FILES["workbook"])
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet9.xml", bytes(11 * 1024**2))

    assert "uncompressed size" in sales_importer.get_error(output.getvalue())
