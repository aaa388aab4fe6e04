from decimal import Decimal

import pytest
from sqlalchemy import select

from tests.support.assertions import assert_fields, select_fields
from tests.support.imports import build_csv
from tests.support.products import find_products
from tillsight.core.database import open_transaction
from tillsight.products.models import PriceChange

HEADER = "SKU;Name;UPC;Category;Price;Cost;VAT rate"
OIL = "17850.0;Olive oil;12345678905;Pantry;9,90 €;6,10;9%"


def test_barcode_without_its_leading_zero_is_found_by_the_scanned_code(product_importer, owner):
    product_importer.import_files(build_csv(HEADER, OIL))

    [product] = find_products(owner, barcode="0012345678905")

    assert_fields(product, sku="17850", category="Pantry", price="9.90", cost="6.10", taxRate="9")


def test_repeated_import_changes_nothing(product_importer):
    product_importer.import_files(build_csv(HEADER, OIL))

    result = product_importer.import_files(build_csv(HEADER, OIL))

    assert "0 created, 0 updated, 1 unchanged" in result.stderr


@pytest.mark.parametrize(
    "lines", [["SKU,Price", "17850,10.90"], ["EAN,Price", "012345678905,10.90"]]
)
def test_price_list_keeps_the_other_fields(product_importer, owner, lines):
    product_importer.import_files(build_csv(HEADER, OIL))

    product_importer.import_files(build_csv(*lines))

    [product] = find_products(owner)
    assert_fields(product, sku="17850", name="Olive oil", price="10.90", cost="6.10")


def test_price_change_is_recorded_with_its_source(product_importer):
    product_importer.import_files(build_csv(HEADER, OIL))

    product_importer.import_files(build_csv("SKU,Price", "17850,10.90"))

    with open_transaction() as db:
        changes = db.execute(select(PriceChange.source, PriceChange.old_price)).all()
    assert changes == [("import", Decimal("9.90"))]


def test_totals_row_is_skipped_but_a_similar_name_is_not(product_importer, owner):
    product_importer.import_files(build_csv("Name,Price", "Toothpaste Total,2.50", "Total,2.50"))

    assert select_fields(find_products(owner), "name") == [("Toothpaste Total",)]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("2;Jam;;;-1;;", "row 3, column 'Price': '-1'"),
        ("2;Jam;;;;;", "row 3, column 'Price': ''"),
        ("2;Jam;;;0,125;;", "multiple of 0.01"),
        ("2;Jam;5,01E+12;;5;;", "has lost digits"),
        ("2;Jam;;;5;;0,2", "either a fraction or a percentage"),
        (OIL.replace("9,90", "8,90"), "has the price '8.90' but '9.90' in row 2"),
    ],
)
def test_bad_row_imports_nothing(product_importer, owner, row, expected_message):
    error = product_importer.get_error(build_csv(HEADER, OIL, row))

    assert expected_message in error
    assert find_products(owner) == []


def test_dry_run_stores_nothing(product_importer, owner):
    result = product_importer.import_files(build_csv(HEADER, OIL), options=["--dry-run"])

    assert "1 created" in result.stderr
    assert find_products(owner) == []
