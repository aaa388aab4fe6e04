"""A mutated file is imported or rejected with a message. The runner re-raises any exception."""

from datetime import date, time
from io import BytesIO
from zipfile import ZipFile

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.clients import run_cli
from tests.support.imports import build_csv, build_xlsx

SALES_ROWS = [
    [
        "Receipt",
        "Date",
        "Time",
        "Store",
        "Item",
        "Qty",
        "Price",
        "Discount",
        "Tax",
        "Total",
        "Cash",
    ],
    [1, date(2026, 3, 14), time(9, 15), "Quay", "Tea", 2, 3.5, 1, 0.5, 6, 10],
    [1, date(2026, 3, 14), time(9, 15), "Quay", "Bun", 1, 2.5, 0, 0.2, 2.5, 0],
    [2, date(2026, 3, 15), time(18), "North", "Tea", -1, 3.5, 0, -0.3, -3.5, 0],
]
PRODUCT_ROWS = [
    ["SKU", "Name", "Barcode", "Price", "Cost", "Tax rate"],
    [1, "Tea", "012345678905", 3.5, 1.2, 9],
    [2, "Bun", "", 2.5, "", 9],
]
BOUNDARY_VALUES = [
    *["", "0", "-0", "-", "NaN", "1e99", "1e-99", "999999999999", "1,234", "50%", "9" * 5000],
    *['"', "\x00", "Total", "Cancelled", "Order total", "Net sales", "Tip", "Tax rate", "Status"],
    *["9999-12-31", "1970-01-01 00:01+23:59", "24:00", "12:00+99", "²", "٣/٣/٢٠٢٦"],
]
BYTE_FRAGMENTS = [b"", b"-", b"9" * 12, b"e999", b'"', b"<", b"\n", b"\xff", b"\x00"]


@st.composite
def mutate_cells(draw, rows):
    rows = [list(map(str, row)) for row in rows]
    for _ in range(draw(st.integers(1, 3))):
        row = rows[draw(st.integers(0, len(rows) - 1))]
        value = draw(st.sampled_from(BOUNDARY_VALUES) | st.text(max_size=8))
        row[draw(st.integers(0, len(row) - 1))] = value
    return build_csv(*map(";".join, rows))


@st.composite
def mutate_bytes(draw, content):
    start = draw(st.sampled_from(range(len(content))))
    end = start + draw(st.integers(0, 4))
    return content[:start] + draw(st.sampled_from(BYTE_FRAGMENTS)) + content[end:]


@st.composite
def mutate_workbook_part(draw, content):
    mutated_part = draw(st.sampled_from(["sheet1.xml", "styles.xml", "workbook.xml", ".rels"]))
    output = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(output, "w") as target:
        for name in source.namelist():
            part = source.read(name)
            target.writestr(name, draw(mutate_bytes(part)) if name.endswith(mutated_part) else part)
    return output.getvalue()


def mutate_file(rows):
    workbook = build_xlsx(Sheet=rows)
    return st.one_of(
        mutate_cells(rows),
        mutate_cells(rows).flatmap(mutate_bytes),
        mutate_bytes(workbook),
        mutate_workbook_part(workbook),
    )


@settings(max_examples=100)
@given(content=mutate_file(SALES_ROWS))
def test_mutated_sales_file_is_imported_or_rejected(sales_importer, content):
    result = sales_importer.run_command(content)

    assert result.exit_code == 0 or result.stderr.startswith("error: ")


@given(content=mutate_cells(SALES_ROWS))
def test_mutated_sales_file_leaves_the_rollups_consistent(sales_importer, content):
    sales_importer.run_command(content)

    assert run_cli("rebuild-rollups", "--check").exit_code == 0


@given(content=mutate_file(PRODUCT_ROWS))
def test_mutated_product_file_is_imported_or_rejected(product_importer, content):
    result = product_importer.run_command(content)

    assert result.exit_code == 0 or result.stderr.startswith("error: ")
