import pytest

from tests.support.documents import CII_INVOICE, UBL_INVOICE, build_ubl, replace_text
from tillsight.documents.arithmetic import find_total_mismatches
from tillsight.documents.readers.files import read_document_file


def list_mismatches(file_content):
    return [
        (mismatch.field, str(mismatch.stated_amount), str(mismatch.calculated_amount))
        for mismatch in find_total_mismatches(read_document_file(file_content))
    ]


def build_invoice(body="", customization="TR1.2", **amounts):
    """Return an invoice whose monetary totals are 100 unless `amounts` overrides them."""
    names = ["LineExtension", "TaxExclusive", "TaxInclusive", "Payable"]
    elements = "".join(
        f"<{name}Amount>{amount}</{name}Amount>"
        for name, amount in (dict.fromkeys(names, 100) | amounts).items()
    )
    return build_ubl(f"""
        <CustomizationID>{customization}</CustomizationID>
        <DocumentCurrencyCode>TRY</DocumentCurrencyCode>
        <LegalMonetaryTotal>{elements}</LegalMonetaryTotal>{body}""")


WITHHELD_TAX = """
    <TaxTotal><TaxAmount>2</TaxAmount><TaxSubtotal><TaxAmount>20</TaxAmount></TaxSubtotal></TaxTotal>
    <WithholdingTaxTotal><TaxAmount>18</TaxAmount></WithholdingTaxTotal>"""
DISCOUNTED_LINE = """
    <InvoiceLine><LineExtensionAmount>100</LineExtensionAmount>
    <AllowanceCharge><ChargeIndicator>false</ChargeIndicator><Amount>5</Amount></AllowanceCharge>
    </InvoiceLine>"""
INSURED_SHIPMENT = (
    "<Delivery><Shipment><InsuranceValueAmount>7</InsuranceValueAmount></Shipment></Delivery>"
)
THIRD_PARTY_PAYMENT = "<PrepaidPayment><PaidAmount>30</PaidAmount></PrepaidPayment>"
CONSISTENT_INVOICES = {
    "allowance": UBL_INVOICE,
    "charge-and-prepaid": CII_INVOICE,
    "rounding": build_invoice(PayableRounding="0.40", Payable="100.40"),
    "no-subtotal-or-prepaid-field": build_invoice(LineExtension="", Payable=60),
    "withholding": build_invoice(WITHHELD_TAX, TaxInclusive=120, Payable=102),
    "withholding-in-gross-total": build_invoice(WITHHELD_TAX, TaxInclusive=102, Payable=102),
    "subtotal-before-discount": build_invoice(DISCOUNTED_LINE, LineExtension=105, AllowanceTotal=5),
    "subtotal-after-discount": build_invoice(DISCOUNTED_LINE, AllowanceTotal=5),
    "export-insurance": build_invoice(INSURED_SHIPMENT, LineExtension=93),
    "third-party": build_invoice(THIRD_PARTY_PAYMENT, "kosit:extension:xrechnung_3.0", Payable=130),
}


@pytest.mark.parametrize("name", CONSISTENT_INVOICES)
def test_consistent_totals_have_no_mismatch(name):
    assert list_mismatches(CONSISTENT_INVOICES[name]) == []


@pytest.mark.parametrize(
    ("replacements", "expected_mismatch"),
    [
        ({"120.00": "110.00"}, ("subtotal", "200.00", "190.00")),
        ({">10.00<": ">15.00<"}, ("netTotal", "190.00", "185.00")),
        ({"19.00": "29.00", "209.00": "219.00"}, ("taxTotal", "29.00", "19.00")),
        ({"209.00": "290.00"}, ("grossTotal", "290.00", "209.00")),
        ({"209.00</cbc:Payable": "290.00</cbc:Payable"}, ("total", "290.00", "209.00")),
    ],
)
def test_wrong_amount_is_reported_once(replacements, expected_mismatch):
    assert list_mismatches(replace_text(UBL_INVOICE, replacements)) == [expected_mismatch]
