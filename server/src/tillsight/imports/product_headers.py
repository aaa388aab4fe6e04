"""The headers that describe a product in both sales exports and product lists."""

from tillsight.imports.spreadsheets.cells import MAX_TEXT_LENGTH, fold_text

SKU_HEADERS = """sku, product sku, product sku no, item sku, lineitem sku, variant sku, sku no,
    sku code, sku id, custom sku, stock code, product code, item code, article no, item no,
    product no, plu, product id, item id, menu item id, artikelnummer, stok kodu, urun kodu,
    codigo"""
NAME_HEADERS = """product name, item name, lineitem name, menu item, product long name,
    product title, product detail, item, product, article, item description, product description,
    item desc, dish, dish name, pizza name, coffee name, item purchased, artikel, artikelname,
    produkt, bezeichnung, producto, articulo, produit, designation, prodotto, produto, urun,
    urun adi, omschrijving, 商品名"""
VARIANT_HEADERS = (
    "variant, variant name, variation, variation name, price point name, option1 value"
)
CATEGORY_HEADERS = """category, product category, item category, category name, item category name,
    product category name, sales category, menu group, product line, product group, department,
    product type, item type, pizza category, kategorie, warengruppe, categoria, categorie,
    kategori"""
UNIT_COST_HEADERS = """unit cost, cost price, cost per item, cost per unit, default unit cost,
    purchase price, supply price, einkaufspreis"""
TAX_RATE_HEADERS = """tax rate, vat rate, tax %, vat %, gst %, tax rate %, vat rate %,
    tax percentage, mwst satz, steuersatz, taux tva, kdv orani"""
DEFAULT_VARIANTS = ("", "regular", "default", "default title")


def join_variant(name: str, variant: str) -> str:
    if not name or fold_text(variant) in DEFAULT_VARIANTS:
        return name
    return f"{name}, {variant}"[:MAX_TEXT_LENGTH]
