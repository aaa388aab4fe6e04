import pytest

from tests.support.assertions import assert_fields, select_fields
from tests.support.documents import (
    CII_INVOICE,
    UBL_INVOICE,
    build_envelope,
    build_pdf,
    build_ubl,
    import_file,
    replace_text,
)


def test_ubl_header_is_read(owner):
    assert_fields(
        import_file(owner, UBL_INVOICE),
        kind="e_invoice",
        number="CM-1001",
        date="2026-06-10",
        dueDate="2026-07-10",
        counterparty="Marée Frères SARL",
        currency="EUR",
        bankAccounts=["FR0012340937"],
    )


def test_ubl_lines_are_read(owner):
    lines = import_file(owner, UBL_INVOICE)["lines"]

    assert select_fields(
        lines, "productName", "qty", "unit", "unitPrice", "taxRate", "lineTotal"
    ) == [
        ("Sea bass", "8", "kg", "15.00", "10", "120.00"),
        ("Oysters", "40", None, "2.00", "10", "80.00"),
    ]


def test_allowance_is_shown_and_reduces_the_payable_amount(owner):
    document = import_file(owner, UBL_INVOICE)

    assert document["total"] == "209.00"
    assert document["totals"]["allowances"] == [{"reason": "Loyalty", "amount": "10.00"}]


UBL_WITH_BASE_QUANTITY = replace_text(
    UBL_INVOICE,
    {
        ">8<": ">2500<",
        "120.00": "31.00",
        "15.00</cbc:PriceAmount>": "12.40</cbc:PriceAmount><BaseQuantity>1000</BaseQuantity>",
    },
)


@pytest.mark.parametrize("file_content", [UBL_WITH_BASE_QUANTITY, CII_INVOICE], ids=["ubl", "cii"])
def test_unit_price_is_divided_by_the_base_quantity(owner, file_content):
    line = import_file(owner, file_content)["lines"][0]

    assert_fields(line, qty="2500", unitPrice="0.0124", lineTotal="31.00")


def test_line_allowance_is_read(owner):
    allowance = (
        "<AllowanceCharge><ChargeIndicator>false</ChargeIndicator><Amount>8.00</Amount>"
        "</AllowanceCharge>"
    )
    file_content = replace_text(UBL_INVOICE, {"<cac:Item>": f"{allowance}<cac:Item>"})

    line = import_file(owner, file_content)["lines"][0]

    assert_fields(line, allowanceAmount="8.00", chargeAmount=None)


def test_cii_header_is_read(owner):
    assert_fields(
        import_file(owner, CII_INVOICE),
        number="PW-77",
        date="2026-06-11",
        counterparty="Papierwerk Süd GmbH",
        total="30.00",
        bankAccounts=["AT0012345678"],
    )


def test_cii_totals_are_read_in_the_document_currency(owner):
    assert_fields(
        import_file(owner, CII_INVOICE)["totals"],
        charges=[{"reason": "Freight", "amount": "4.00"}],
        taxTotal="7.00",
        grossTotal="42.00",
        prepaidAmount="12.00",
    )


@pytest.mark.parametrize("name", ["factur-x.xml", "ZUGFeRD-invoice.xml", "other.xml"])
def test_pdf_is_read_from_its_invoice_attachment(owner, name):
    pdf = build_pdf({"annex.xml": b"<annex/>", name: CII_INVOICE})

    assert import_file(owner, pdf)["number"] == "PW-77"


def test_envelope_is_unwrapped(owner):
    assert import_file(owner, build_envelope(UBL_INVOICE))["number"] == "CM-1001"


@pytest.mark.parametrize("encoding", ["UTF-16", "ISO-8859-1"])
def test_declared_encoding_is_applied(owner, encoding):
    file_content = UBL_INVOICE.decode().replace("UTF-8", encoding).encode(encoding)

    assert import_file(owner, file_content)["counterparty"] == "Marée Frères SARL"


def test_supplier_without_legal_name_gets_the_trading_name(owner):
    file_content = replace_text(UBL_INVOICE, {"Marée Frères SARL": ""})

    assert import_file(owner, file_content)["counterparty"] == "Côte Marée"


def test_unknown_three_letter_currency_is_accepted(owner):
    assert import_file(owner, replace_text(UBL_INVOICE, {"EUR": "QQQ"}))["currency"] == "QQQ"


CREDIT_NOTES = {
    "root": replace_text(UBL_INVOICE, {"Invoiced": "Credited", "Invoice": "CreditNote"}),
    "ubl-381": replace_text(UBL_INVOICE, {">380<": ">381<"}),
    "cii-381": replace_text(CII_INVOICE, {">380<": ">381<"}),
    "iade": replace_text(UBL_INVOICE, {">380<": ">IADE<"}),
    "negative": replace_text(UBL_INVOICE, {'"EUR">': '"EUR">-'}),
}


@pytest.mark.parametrize("name", CREDIT_NOTES)
def test_credit_note_creates_a_linked_return(owner, name):
    document = import_file(owner, CREDIT_NOTES[name])

    assert_fields(document["linkedDocument"], kind="return", status="received")


def test_ubl_order_becomes_an_order(owner):
    body = """
        <AnticipatedMonetaryTotal><PayableAmount currencyID="SEK">50</PayableAmount>
        </AnticipatedMonetaryTotal>
        <OrderLine><LineItem><Quantity>5</Quantity><Item><Name>Cups</Name></Item></LineItem>
        </OrderLine>"""

    document = import_file(owner, build_ubl(body, "Order", "SellerSupplierParty"))

    assert_fields(document, kind="order", total="50", currency="SEK", linkedDocument=None)
    assert select_fields(document["lines"], "productName", "qty") == [("Cups", "5")]


def test_despatch_advice_becomes_a_delivery_note_without_total(owner):
    body = """<DespatchLine><DeliveredQuantity>3</DeliveredQuantity><Item><Name>Cups</Name></Item>
        </DespatchLine>"""

    document = import_file(owner, build_ubl(body, "DespatchAdvice", "DespatchSupplierParty"))

    assert_fields(document, kind="delivery_note", total=None, currency=None)
    assert select_fields(document["lines"], "qty", "unitPrice") == [("3", None)]
