import pytest

from tests.support import factories
from tests.support.assertions import assert_fields, select_fields
from tests.support.clients import ApiClient
from tests.support.products import build_product, find_products, send_products
from tests.support.shops import create_shop


@pytest.mark.parametrize(
    ("stored", "scanned"),
    [
        ("012345678905", "012345678905"),
        ("012345678905", "0012345678905"),
        ("12345678905", "012345678905"),
        ("042100005264", "04252614"),
        ("4252614", "0042100005264"),
        ("012300000451", "01234531"),
        ("012340000053", "01234543"),
        ("012345000065", "01234565"),
        ("96385074", "00000096385074"),
        ("2100042000001", "2100042003750"),
        ("SHELF-7", "SHELF-7"),
    ],
)
def test_scanned_code_finds_the_stored_barcode(owner, back_office, stored, scanned):
    send_products(back_office, build_product(barcode=stored), build_product("JAM", barcode="5"))

    assert select_fields(find_products(owner, barcode=scanned), "sku") == [("OIL",)]


def test_exact_barcode_takes_precedence_over_a_scale_label(owner, back_office):
    cheese = build_product("CHEESE", barcode="2100042000001")
    send_products(back_office, cheese, build_product("HAMPER", barcode="2100042003750"))

    assert select_fields(find_products(owner, barcode="2100042003750"), "sku") == [("HAMPER",)]


def test_only_in_store_prefixes_are_scale_labels(owner, back_office):
    send_products(back_office, build_product(barcode="4100042000009"))

    assert find_products(owner, barcode="4100042003758") == []


@pytest.mark.parametrize(
    ("search", "expected"), [("oil OLIVE", [("OIL",)]), ("%", [("JUICE",)]), ("_", [])]
)
def test_search_matches_every_word_literally(owner, back_office, search, expected):
    juice = build_product("JUICE", name="Orange 100%")
    send_products(back_office, build_product(name="Olive oil"), juice)

    assert select_fields(find_products(owner, search=search), "sku") == expected


def test_next_cursor_continues_in_name_order(owner, back_office):
    send_products(back_office, *map(build_product, ["C", "A", "B"]))
    cursor = owner.get_json("/products", limit=2)["nextCursor"]

    assert select_fields(find_products(owner, cursor=cursor), "sku") == [("C",)]


@pytest.mark.parametrize(
    ("codes", "expected_cost"), [(["price.edit", "profit.view"], "6.10"), (["price.edit"], None)]
)
def test_cost_requires_profit_view(client, business, back_office, codes, expected_cost):
    send_products(back_office, build_product(cost="6.10", taxRate="9"))
    user = ApiClient(client, factories.create_access_token(business, codes=codes))

    [product] = find_products(user)

    assert_fields(product, price="10.00", taxRate="9", currency="EUR", cost=expected_cost)


def test_products_of_another_business_are_not_found(client, back_office):
    send_products(back_office, build_product(barcode="012345678905"))

    assert find_products(create_shop(client).owner, barcode="012345678905") == []
