"""The totals of a UBL document, including the conventions of UBL-TR."""

from tillsight.core.money import ZERO
from tillsight.documents.arithmetic import sum_adjustments, sum_amounts
from tillsight.documents.content import DocumentAdjustment, DocumentTax, DocumentTotals
from tillsight.documents.readers.fields import (
    has_currency,
    parse_boolean,
    reconcile_adjustments,
    sum_tax_totals,
)
from tillsight.documents.readers.xml import (
    Element,
    find_decimal,
    find_element,
    find_elements,
    find_text,
)

SHIPMENT_CHARGE_PATHS = {
    "Freight": "Delivery/Shipment/DeclaredForCarriageValueAmount",
    "Insurance": "Delivery/Shipment/InsuranceValueAmount",
}


def find_monetary_total(root: Element) -> Element | None:
    return find_element(root, "LegalMonetaryTotal", "AnticipatedMonetaryTotal")


def read_totals(root: Element, *, currency: str | None) -> DocumentTotals:
    monetary_total = find_monetary_total(root)
    totals = DocumentTotals(
        subtotal=find_decimal(monetary_total, "LineExtensionAmount"),
        allowances=reconcile_adjustments(
            read_adjustments(root, is_charge=False),
            stated_total=find_decimal(monetary_total, "AllowanceTotalAmount"),
        ),
        charges=reconcile_adjustments(
            read_adjustments(root, is_charge=True),
            stated_total=find_decimal(monetary_total, "ChargeTotalAmount"),
        ),
        net_total=find_decimal(monetary_total, "TaxExclusiveAmount"),
        taxes=[
            _read_tax(subtotal)
            for subtotal in find_elements(root, "TaxTotal/TaxSubtotal")
            if has_currency(find_element(subtotal, "TaxAmount"), currency=currency)
        ],
        tax_total=sum_tax_totals(find_elements(root, "TaxTotal/TaxAmount"), currency=currency),
        gross_total=find_decimal(monetary_total, "TaxInclusiveAmount"),
        withholding_amount=sum_tax_totals(
            find_elements(root, "WithholdingTaxTotal/TaxAmount"), currency=currency
        ),
        prepaid_amount=find_decimal(monetary_total, "PrepaidAmount"),
        rounding_amount=find_decimal(monetary_total, "PayableRoundingAmount"),
    )
    customization = find_text(root, "CustomizationID") or ""
    if customization.startswith("TR"):
        _apply_turkish_conventions(root, totals)
    if "extension:xrechnung" in customization:
        # The XRechnung extension uses PrepaidPayment for amounts collected for third parties.
        totals.third_party_amount = sum_amounts(
            find_decimal(payment, "PaidAmount") for payment in find_elements(root, "PrepaidPayment")
        )
    return totals


def read_adjustments(parent: Element, *, is_charge: bool) -> list[DocumentAdjustment]:
    return [
        DocumentAdjustment(
            reason=find_text(element, "AllowanceChargeReason"),
            amount=find_decimal(element, "Amount") or ZERO,
        )
        for element in find_elements(parent, "AllowanceCharge")
        if parse_boolean(find_text(element, "ChargeIndicator")) == is_charge
    ]


def _read_tax(subtotal: Element) -> DocumentTax:
    return DocumentTax(
        name=find_text(subtotal, "TaxCategory/TaxScheme/Name"),
        rate=find_decimal(subtotal, "TaxCategory/Percent", "Percent"),
        taxable_amount=find_decimal(subtotal, "TaxableAmount"),
        amount=find_decimal(subtotal, "TaxAmount") or ZERO,
    )


def _apply_turkish_conventions(root: Element, totals: DocumentTotals) -> None:
    """Update `totals` so that each amount counts once, as it does in EN 16931."""
    # TaxTotal/TaxAmount can be net of withholding, while its subtotals are not.
    tax_sum = sum_amounts(tax.amount for tax in totals.taxes)
    if tax_sum == sum_amounts([totals.tax_total, totals.withholding_amount]):
        totals.tax_total = tax_sum

    # AllowanceTotalAmount can repeat line allowances that the subtotal already excludes.
    line_allowance_sum = sum(
        sum_adjustments(read_adjustments(line, is_charge=False))
        for line in find_elements(root, "InvoiceLine")
    )
    allowance_sum = sum_adjustments(totals.allowances)
    if totals.subtotal == totals.net_total and allowance_sum == line_allowance_sum:
        totals.allowances = []

    # The net total of an export invoice can include the shipment's freight and insurance.
    shipment_charges = [
        DocumentAdjustment(reason=reason, amount=amount)
        for reason, path in SHIPMENT_CHARGE_PATHS.items()
        if (amount := find_decimal(root, path))
    ]
    shipment_sum = sum_adjustments(shipment_charges)
    if totals.subtotal and totals.subtotal - allowance_sum + shipment_sum == totals.net_total:
        totals.charges = totals.charges or shipment_charges
