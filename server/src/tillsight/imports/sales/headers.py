"""The fields of a sales export and the headers under which tills write them."""

from collections.abc import Sequence

from tillsight.imports import product_headers
from tillsight.imports.spreadsheets.headers import Synonyms, match_headers, normalize_header
from tillsight.imports.spreadsheets.tables import TableSchema

RECEIPT_TOTAL_HEADERS = """grand total | order total | receipt total | invoice total | bill total
    | ticket total | check total | transaction total, order amount | invoice amount | bill amount
    | order value | total bill"""

SALES_SYNONYMS = {
    "receipt_number": """receipt no, receipt id, invoice no, invoice id,
        transaction id, transaction no, order id, order no, order name, ticket no, ticket id,
        ticket, bill no, bill id, check id, check no, sale id, sale no, sales id, transaction code,
        txn id, txn no, trans id, document no, receipt, invoice, transaction, order,
        bon no, bon, beleg no, beleg,
        rechnungsnummer, numero de recibo, numero de ticket, no ticket, factura, fis no, fatura no,
        adisyon no, 伝票番号""",
    "date": """date, sale date, sales date, transaction date, receipt date, invoice date,
        order date, bill date, purchase date, date of sale, date of purchase, txn date, date time,
        date and time, timestamp, order datetime, transaction datetime, sale datetime,
        transaction timestamp, order timestamp, closed at, closed, sold at, completed at,
        created at, paid at, opened, business date, datum, belegdatum, fecha, data, tarih, 日付,
        日時, day, time, transaction time, order time""",
    "time": """time, sale time, transaction time, receipt time, invoice time, order time,
        purchase time, bill time, date time, timestamp, uhrzeit, zeit, hora, heure, ora, tijd, saat,
        時刻, hour, hour of day""",
    "branch": """branch, branch name, store name, store location, location name, outlet name,
        shop name, store, outlet, shop, location, site, restaurant, restaurant name, venue,
        pos location name, shopping mall, branch id, branch code, store id, store no, store code,
        outlet id, sales outlet id, location id, filiale, standort, tienda, sucursal, magasin,
        negozio, loja, vestiging, sube, magaza, 店舗""",
    "till": """till, till name, till no, till id, pos, pos name, pos id, register, register name,
        register no, register id, terminal, terminal id, device name, kasse, caja, caisse, kasa""",
    "sku": f"{product_headers.SKU_HEADERS}, pizza name id",
    "product_name": f"{product_headers.NAME_HEADERS}, description, beschreibung, descripcion",
    "variant": product_headers.VARIANT_HEADERS,
    "category": product_headers.CATEGORY_HEADERS,
    "quantity": """quantity, qty, transaction qty, lineitem quantity, quantity sold, qty sold,
        units sold, quantity ordered, order quantity, order qty, item quantity, item qty,
        quantity purchased, qty ordered, total quantity, total qty, no of items, number of items,
        sales quantity, sales qty, net quantity, items sold, units, count, menge, anzahl, cantidad,
        quantite, qte, quantita, quantidade, aantal, miktar, adet, 数量""",
    "unit_price": """unit price, price per unit, price each, price per item, item price,
        lineitem price, unit selling price, selling price, sale price, sales price, product price,
        price, retail price, rate, einzelpreis, preis, precio unitario, precio, prix unitaire, prix,
        prezzo, preco unitario, preco, prijs, birim fiyat, fiyat, 単価""",
    "total": """total collected, total incl tax | total incl vat | total inc tax | total inc vat
        | total including tax | total with tax | total tax incl | amount incl tax | amount incl vat
        | total ttc | montant ttc,
        final amount | final price | final total | total after discount,
        line total | line amount | line item amount | item total | item total price | row total,
        total | total amount | total price | total sales | total sale | total revenue | total spent
        | total value | total sales amount | transaction amount | sales amount | sale amount
        | gesamt | gesamtbetrag | gesamtpreis | importe total | valor total | totale | totaal
        | toplam | toplam tutar | 合計,
        amount | sales | revenue | turnover | takings | money | sales value | betrag | umsatz
        | summe | importe | montant | importo | valor | bedrag | tutar | 金額,
        gross amount | gross total | total gross | gross | brutto, total paid | amount paid""",
    "net_total": """net sales, net sale, total excl tax, total excl vat, total ex vat,
        total tax excl, amount excl tax, amount excl vat, net total, total net, net amount,
        net revenue, net, netto, total ht, montant ht""",
    "subtotal": "subtotal, gross sales",
    "receipt_total": RECEIPT_TOTAL_HEADERS,
    "refunded_total": "order refunded amount",
    "discount": """discount amount, discount, discounts, line discount, total discount, discnt,
        rabatt, descuento, remise, sconto, desconto, korting, indirim, iskonto""",
    "discount_percent": "discount %, discount percentage, discount pct, discount rate",
    "discount_fraction": "",
    "tax": """tax amount, vat amount, total tax, tax total, order tax total, tax,
        taxes, sales tax, vat, gst, mwst,
        ust, steuer, iva, impuestos, tva, btw, kdv, kdv tutari, 消費税""",
    "tax_rate": product_headers.TAX_RATE_HEADERS,
    "tip": "tip, tips, tip amount, trinkgeld, propina, pourboire",
    "gratuity": "gratuity",
    "cost": "cost of goods, cost of goods sold, cogs, total cost, line cost, cost amount, cost",
    "unit_cost": product_headers.UNIT_COST_HEADERS,
    "currency": "currency, currency code",
    "payment_type": """payment type, payment method, payment mode, mode of payment, payment,
        method of payment, tender type, tender, paid by, paid with, pay method, cash type, zahlart,
        zahlungsart, forma de pago, metodo de pago, tipo de pago, mode de paiement,
        moyen de paiement, pagamento, betaalwijze, odeme tipi, odeme turu, odeme, 支払方法""",
    "cash_amount": "cash, cash amount, cash payment, cash sales",
    "card_amount": "card, card amount, card payment, card sales",
    "staff": """staff name, cashier name, employee name, server name, staff, cashier, employee,
        server, waiter, salesperson, sales rep, sold by, operator, clerk, staff id, cashier id,
        employee id, kassierer, mitarbeiter, cajero, vendedor, caissier, kasiyer""",
    "customer": """customer name, customer, client, client name, customer id, customer no, kunde,
        cliente""",
    "service_type": "dining option, dining options, service type, order type",
    "type": "receipt type, event type, transaction type, sale type, sale or return, type",
    "status": """status, transaction status, receipt status, order status, sale status,
        financial status, payment status, estado, statut, durum""",
    "voided": "void, voided, is void, is voided, cancelled, canceled, is cancelled, is canceled",
    "line_type": "",
    "paid_amount": "",
}

# The headers that identify a layout, and the synonyms that replace the general ones in it.
LAYOUTS: list[tuple[list[str], Synonyms]] = [
    # Loyverse: net sales include the tax that is part of the price.
    (["receipt no", "net sales", "taxes"], {"total": "total collected, net sales", "subtotal": ""}),
    (["gross profit", "net sales", "taxes"], {"total": "total collected, net sales"}),
    # Square transactions and Loyverse receipts: the description lists all items of a receipt.
    (["total collected", "description"], {"product_name": product_headers.NAME_HEADERS}),
    # Shopify orders: only the first row of an order has the order's amounts.
    (
        ["lineitem quantity", "lineitem price"],
        {
            "receipt_number": "name, order name, order id",
            "total": "",
            "subtotal": "",
            "receipt_total": "total",
            "refunded_total": "refunded amount",
            "discount": "lineitem discount",
            "customer": "billing name",
            "voided": "cancelled at, canceled at",
        },
    ),
    # Toast item selections.
    (
        ["menu item", "net price"],
        {"net_total": "net price", "subtotal": "gross price", "sku": "sku"},
    ),
    # Toast orders and payments.
    (
        ["amount", "tip", "gratuity", "total"],
        {
            "net_total": "amount",
            "payment_type": "payment type, type",
            "refunded_total": "refund amount",
        },
    ),
    # SumUp sales: prices are amounts per row.
    (["price gross", "price net"], {"total": "price gross", "net_total": "price net"}),
    # Zettle items.
    (["name", "variant", "final price"], {"product_name": "name"}),
    # Lightspeed Retail ledger: a sale has a summary row, line rows and payment rows.
    (
        ["line type", "details", "paid"],
        {
            "line_type": "line type",
            "product_name": "details",
            "paid_amount": "paid",
            "staff": "user",
        },
    ),
]


def select_sales_synonyms(headers: Sequence[str]) -> Synonyms:
    keys = set(map(normalize_header, headers))
    synonyms = dict(SALES_SYNONYMS)
    for signature, replacements in LAYOUTS:
        if keys.issuperset(map(normalize_header, signature)):
            synonyms.update(replacements)
    fields = match_headers(headers, synonyms=synonyms, overrides={}).keys()
    if fields.isdisjoint(["sku", "product_name", "category"]):
        # Each row is a receipt, so the receipt's total is the row's total.
        synonyms["total"] = f"{RECEIPT_TOTAL_HEADERS}, {synonyms['total']}"
    if "payment_type" in fields and "cash_amount" not in fields:
        # Next to a payment type, a lone "Card" column holds card numbers or brands.
        synonyms["card_amount"] = ""
    if fields >= {"unit_price", "quantity"}:
        # Next to a unit price, "Cost" is either per unit or per row.
        synonyms["cost"] = synonyms["cost"].removesuffix(", cost")
    return synonyms


AMOUNT_FIELDS = ("total", "net_total", "subtotal", "unit_price", "receipt_total")
"""The fields from which a row's amount can come, in order of preference."""

SALES_SCHEMA = TableSchema(
    select_synonyms=select_sales_synonyms,
    required_fields=[["date"], AMOUNT_FIELDS],
    key_fields=frozenset(["date", "time", "receipt_number", "sku", "product_name"]),
    number_fields=frozenset(AMOUNT_FIELDS).union(
        ["quantity", "discount", "discount_fraction", "tax", "tip", "gratuity", "cost"],
        ["unit_cost", "cash_amount", "card_amount", "paid_amount", "refunded_total"],
    ),
)
