"""The fields of a product list, and the parsing of its rows."""

from decimal import Decimal
from typing import NamedTuple

from tillsight.core.money import round_half_up
from tillsight.imports import product_headers
from tillsight.imports.spreadsheets.cells import fold_text
from tillsight.imports.spreadsheets.rows import Row
from tillsight.imports.spreadsheets.tables import TableSchema
from tillsight.products.barcodes import normalize_barcode

PRODUCT_SYNONYMS = {
    "sku": f"{product_headers.SKU_HEADERS}, code, reference, ref, id",
    "name": f"name, {product_headers.NAME_HEADERS}, title, nombre, nom, naam, description",
    "variant": product_headers.VARIANT_HEADERS,
    "barcode": """barcode, gtin, ean, upc, ean13, gtin13, gtin14, upc a, ean code, upc code, upc no,
        barcode no, upc ean, ean upc, variant barcode, product barcode, item barcode, product upc,
        product base upc no, strichcode, codigo de barras, code barres, code barre, barkod, jan""",
    "category": f"{product_headers.CATEGORY_HEADERS}, categories, group, type",
    "price": """price incl tax | price incl vat | price inc vat, price, selling price, sell price,
        retail price, sales price, unit price, product price, item price, variant price,
        default price, current price, regular price, sale price, verkaufspreis, preis, precio, pvp,
        prix, prezzo, preco, prijs, satis fiyati, fiyat, 価格""",
    "cost": f"cost, {product_headers.UNIT_COST_HEADERS}, default cost, costo, coste, maliyet",
    "tax_rate": f"{product_headers.TAX_RATE_HEADERS}, vat, mwst, iva, tva, btw, kdv",
}
IDENTITY_FIELDS = ("name", "sku", "barcode")
PRODUCT_SCHEMA = TableSchema(
    select_synonyms=lambda _: PRODUCT_SYNONYMS,
    required_fields=[IDENTITY_FIELDS, ["price"]],
    key_fields=frozenset(IDENTITY_FIELDS),
    number_fields=frozenset(["price", "cost", "tax_rate"]),
)


class ProductRow(NamedTuple):
    row_number: int
    sku: str
    has_sku: bool
    """False when `sku` is the barcode or the name, because the row states no SKU."""
    normalized_barcode: str | None
    values: dict[str, str | Decimal]
    """The non-empty values, by attribute of Product."""


def parse_product_row(row: Row, *, minor_unit: Decimal) -> ProductRow:
    sku, barcode = row.get_identifier("sku"), row.get_identifier("barcode")
    name = product_headers.join_variant(row.get_text("name"), row.get_text("variant"))
    if not (sku or barcode or name):
        columns = row.context.profile.table.column_indexes
        field = next(field for field in IDENTITY_FIELDS if field in columns)
        raise row.build_error(field, "identifies no product")
    cost = row.get_number("cost")
    if cost is not None and cost < 0:
        raise row.build_error("cost", "is negative")
    values: dict[str, str | Decimal | None] = {
        "name": name or None,
        "barcode": barcode or None,
        "category": row.get_text("category") or None,
        "price": _read_price(row, minor_unit),
        "cost": cost,
        "tax_rate": row.get_percentage("tax_rate"),
    }
    return ProductRow(
        row_number=row.number,
        sku=sku or barcode or name,
        has_sku=bool(sku),
        normalized_barcode=normalize_barcode(barcode) if barcode else None,
        values={field: value for field, value in values.items() if value is not None},
    )


def _read_price(row: Row, minor_unit: Decimal) -> Decimal | None:
    # Square and Loyverse write "variable" for a price that the cashier enters.
    if fold_text(row.get_text("price")) == "variable":
        return None
    price = row.require_number("price")
    rounded_price = round_half_up(price, minor_unit)
    if price < 0 or price != rounded_price:
        raise row.build_error("price", f"is not a non-negative multiple of {minor_unit}")
    return rounded_price
