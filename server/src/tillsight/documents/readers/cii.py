"""Reader for the UN/CEFACT Cross Industry Invoice, the syntax of Factur-X and ZUGFeRD 2."""

from tillsight.core.money import ZERO
from tillsight.documents.arithmetic import sum_adjustments
from tillsight.documents.content import (
    MAX_BANK_ACCOUNT_COUNT,
    DocLine,
    DocumentAdjustment,
    DocumentContent,
    DocumentTax,
    DocumentTotals,
    Party,
)
from tillsight.documents.enums import DocumentKind
from tillsight.documents.readers import fields
from tillsight.documents.readers.fields import require_field
from tillsight.documents.readers.xml import (
    Element,
    find_date,
    find_decimal,
    find_element,
    find_elements,
    find_text,
    find_texts,
)

CII_ROOT_TAG = "{urn:un:unece:uncefact:data:standard:CrossIndustryInvoice:100}CrossIndustryInvoice"
SUMMATION_PATH = "SpecifiedTradeSettlementHeaderMonetarySummation"
ACCOUNT_PATH = "SpecifiedTradeSettlementPaymentMeans/PayeePartyCreditorFinancialAccount"
# Lines of these subtypes repeat or explain the amounts of other lines.
NON_BILLED_LINE_TYPES = ("GROUP", "INFORMATION")


def read_cii(root: Element) -> DocumentContent:
    header = find_element(root, "ExchangedDocument")
    transaction = find_element(root, "SupplyChainTradeTransaction")
    agreement = find_element(transaction, "ApplicableHeaderTradeAgreement")
    settlement = find_element(transaction, "ApplicableHeaderTradeSettlement")
    currency = fields.parse_currency(find_text(settlement, "InvoiceCurrencyCode"))
    notes = [
        *find_texts(header, "IncludedNote/Content"),
        *find_texts(settlement, "SpecifiedTradePaymentTerms/Description"),
    ]
    return DocumentContent(
        kind=DocumentKind.E_INVOICE,
        number=require_field(find_text(header, "ID"), name="number (ExchangedDocument/ID)"),
        date=require_field(
            find_date(header, "IssueDateTime/DateTimeString"), name="issue date (IssueDateTime)"
        ),
        due_date=find_date(settlement, "SpecifiedTradePaymentTerms/DueDateDateTime/DateTimeString"),
        counterparty=require_field(
            _read_party(find_element(agreement, "SellerTradeParty")), name="supplier name"
        ),
        buyer=_read_party(find_element(agreement, "BuyerTradeParty")),
        currency=require_field(currency, name="currency (InvoiceCurrencyCode)"),
        total=require_field(
            find_decimal(settlement, f"{SUMMATION_PATH}/DuePayableAmount"),
            name="payable amount (DuePayableAmount)",
        ),
        totals=_read_totals(settlement, currency=currency),
        lines=list(map(_read_line, find_elements(transaction, "IncludedSupplyChainTradeLineItem"))),
        bank_accounts=find_texts(
            settlement,
            f"{ACCOUNT_PATH}/IBANID",
            f"{ACCOUNT_PATH}/ProprietaryID",
            limit=MAX_BANK_ACCOUNT_COUNT,
        ),
        note="\n".join(notes) or None,
        has_credit_type=find_text(header, "TypeCode") in fields.CREDIT_TYPE_CODES,
    )


def _read_party(party: Element | None) -> Party | None:
    name = find_text(party, "Name", "SpecifiedLegalOrganization/TradingBusinessName")
    if name is None:
        return None
    address = find_element(party, "PostalTradeAddress")
    address_lines = [
        *find_texts(address, "LineOne", "LineTwo", "LineThree"),
        " ".join(find_texts(address, "PostcodeCode", "CityName")),
        find_text(address, "CountryID"),
    ]
    tax_id = find_text(
        party, "SpecifiedTaxRegistration/ID[@schemeID='VA']", "SpecifiedTaxRegistration/ID"
    )
    return Party(name=name, tax_id=tax_id, address_lines=list(filter(None, address_lines)))


def _read_line(line: Element) -> DocLine:
    product = find_element(line, "SpecifiedTradeProduct")
    price = find_element(
        line,
        "SpecifiedLineTradeAgreement/NetPriceProductTradePrice",
        "SpecifiedLineTradeAgreement/GrossPriceProductTradePrice",
    )
    delivery = find_element(line, "SpecifiedLineTradeDelivery")
    settlement = find_element(line, "SpecifiedLineTradeSettlement")
    sku = find_text(product, "SellerAssignedID", "GlobalID")
    line_type = find_text(line, "AssociatedDocumentLineDocument/LineStatusReasonCode")
    line_total = find_decimal(
        settlement, "SpecifiedTradeSettlementLineMonetarySummation/LineTotalAmount"
    )
    return DocLine(
        product_name=find_text(product, "Name", "Description") or sku or "",
        sku=sku,
        qty=find_decimal(delivery, "BilledQuantity"),
        unit=fields.get_unit_label(find_element(delivery, "BilledQuantity")),
        unit_price=fields.calculate_unit_price(
            find_decimal(price, "ChargeAmount"), base_quantity=find_decimal(price, "BasisQuantity")
        ),
        tax_rate=find_decimal(settlement, "ApplicableTradeTax/RateApplicablePercent"),
        allowance_amount=sum_adjustments(_read_adjustments(settlement, is_charge=False)) or None,
        charge_amount=sum_adjustments(_read_adjustments(settlement, is_charge=True)) or None,
        line_total=None if line_type in NON_BILLED_LINE_TYPES else line_total,
    )


def _read_totals(settlement: Element | None, *, currency: str | None) -> DocumentTotals:
    summation = find_element(settlement, SUMMATION_PATH)
    logistics_charges = [
        DocumentAdjustment(
            reason=find_text(charge, "Description"),
            amount=find_decimal(charge, "AppliedAmount") or ZERO,
        )
        for charge in find_elements(settlement, "SpecifiedLogisticsServiceCharge")
    ]
    return DocumentTotals(
        subtotal=find_decimal(summation, "LineTotalAmount"),
        allowances=fields.reconcile_adjustments(
            _read_adjustments(settlement, is_charge=False),
            stated_total=find_decimal(summation, "AllowanceTotalAmount"),
        ),
        charges=fields.reconcile_adjustments(
            _read_adjustments(settlement, is_charge=True) + logistics_charges,
            stated_total=find_decimal(summation, "ChargeTotalAmount"),
        ),
        net_total=find_decimal(summation, "TaxBasisTotalAmount"),
        taxes=[
            DocumentTax(
                rate=find_decimal(tax, "RateApplicablePercent"),
                taxable_amount=find_decimal(tax, "BasisAmount"),
                amount=find_decimal(tax, "CalculatedAmount") or ZERO,
            )
            for tax in find_elements(settlement, "ApplicableTradeTax")
        ],
        tax_total=fields.sum_tax_totals(
            find_elements(summation, "TaxTotalAmount"), currency=currency
        ),
        gross_total=find_decimal(summation, "GrandTotalAmount"),
        prepaid_amount=find_decimal(summation, "TotalPrepaidAmount"),
        rounding_amount=find_decimal(summation, "RoundingAmount"),
    )


def _read_adjustments(settlement: Element | None, *, is_charge: bool) -> list[DocumentAdjustment]:
    return [
        DocumentAdjustment(
            reason=find_text(element, "Reason"),
            amount=find_decimal(element, "ActualAmount") or ZERO,
        )
        for element in find_elements(settlement, "SpecifiedTradeAllowanceCharge")
        if fields.parse_boolean(find_text(element, "ChargeIndicator/Indicator")) == is_charge
    ]
