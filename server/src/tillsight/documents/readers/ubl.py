"""Reader for UBL 2.x: EN 16931, Peppol BIS 3, XRechnung and UBL-TR."""

from tillsight.documents.arithmetic import sum_adjustments
from tillsight.documents.content import MAX_BANK_ACCOUNT_COUNT, DocLine, DocumentContent, Party
from tillsight.documents.enums import DocumentKind
from tillsight.documents.readers.fields import (
    CREDIT_TYPE_CODES,
    calculate_unit_price,
    get_unit_label,
    parse_currency,
    require_field,
)
from tillsight.documents.readers.ubl_totals import (
    find_monetary_total,
    read_adjustments,
    read_totals,
)
from tillsight.documents.readers.xml import (
    Element,
    find_date,
    find_decimal,
    find_element,
    find_elements,
    find_text,
    find_texts,
    get_local_name,
)

KINDS_BY_ROOT_NAME = {
    "Invoice": DocumentKind.E_INVOICE,
    "CreditNote": DocumentKind.E_INVOICE,
    "Order": DocumentKind.ORDER,
    "DespatchAdvice": DocumentKind.DELIVERY_NOTE,
}
UBL_ROOT_TAGS = [
    f"{{urn:oasis:names:specification:ubl:schema:xsd:{name}-2}}{name}"
    for name in KINDS_BY_ROOT_NAME
]
SUPPLIER_PATHS = ("AccountingSupplierParty", "DespatchSupplierParty", "SellerSupplierParty")
BUYER_PATHS = ("AccountingCustomerParty", "DeliveryCustomerParty", "BuyerCustomerParty")
LINE_PATHS = ("InvoiceLine", "CreditNoteLine", "OrderLine/LineItem", "DespatchLine")
QUANTITY_PATHS = ("InvoicedQuantity", "CreditedQuantity", "DeliveredQuantity", "Quantity")
DUE_DATE_PATHS = ("DueDate", "PaymentMeans/PaymentDueDate", "PaymentTerms/PaymentDueDate")
TURKISH_TAX_ID_SCHEMES = ("VKN", "TCKN")


def read_ubl(root: Element) -> DocumentContent:
    root_name = get_local_name(root)
    kind = KINDS_BY_ROOT_NAME[root_name]
    number = require_field(find_text(root, "ID"), name="number (ID)")
    currency = _read_currency(root)
    total = find_decimal(find_monetary_total(root), "PayableAmount")
    if kind is DocumentKind.E_INVOICE:
        require_field(total, name="payable amount (PayableAmount)")
        require_field(currency, name="currency (DocumentCurrencyCode)")
    type_code = find_text(root, "InvoiceTypeCode") or ""
    return DocumentContent(
        kind=kind,
        number=number,
        date=require_field(find_date(root, "IssueDate"), name="issue date (IssueDate)"),
        due_date=find_date(root, *DUE_DATE_PATHS),
        counterparty=require_field(
            _read_party(find_element(root, *SUPPLIER_PATHS)), name="supplier name"
        ),
        buyer=_read_party(find_element(root, *BUYER_PATHS)),
        currency=currency,
        total=total,
        totals=read_totals(root, currency=currency),
        lines=[_read_line(line) for line in find_elements(root, *LINE_PATHS)],
        bank_accounts=find_texts(
            root, "PaymentMeans/PayeeFinancialAccount/ID", limit=MAX_BANK_ACCOUNT_COUNT
        ),
        note="\n".join(find_texts(root, "Note", "PaymentTerms/Note")) or None,
        has_credit_type=root_name == "CreditNote" or type_code.upper() in CREDIT_TYPE_CODES,
    )


def _read_currency(root: Element) -> str | None:
    # Plain UBL makes DocumentCurrencyCode optional, but every amount names its currency.
    payable_amount = find_element(find_monetary_total(root), "PayableAmount")
    amount_currency = None if payable_amount is None else payable_amount.get("currencyID")
    return parse_currency(find_text(root, "DocumentCurrencyCode") or amount_currency)


def _read_party(role: Element | None) -> Party | None:
    party = find_element(role, "Party")
    name = find_text(party, "PartyLegalEntity/RegistrationName", "PartyName/Name") or " ".join(
        find_texts(party, "Person/FirstName", "Person/MiddleName", "Person/FamilyName")
    )
    if not name:
        return None
    address = find_element(party, "PostalAddress")
    address_lines = [
        " ".join(find_texts(address, "StreetName", "BuildingNumber")),
        *find_texts(address, "AdditionalStreetName", "AddressLine/Line"),
        " ".join(find_texts(address, "PostalZone", "CitySubdivisionName", "CityName")),
        find_text(address, "Country/Name", "Country/IdentificationCode"),
    ]
    tax_id = find_text(
        party,
        "PartyTaxScheme/CompanyID",
        *(f"PartyIdentification/ID[@schemeID='{scheme}']" for scheme in TURKISH_TAX_ID_SCHEMES),
    )
    return Party(name=name, tax_id=tax_id, address_lines=list(filter(None, address_lines)))


def _read_line(line: Element) -> DocLine:
    sku = find_text(line, "Item/SellersItemIdentification/ID", "Item/StandardItemIdentification/ID")
    return DocLine(
        product_name=find_text(line, "Item/Name", "Item/Description") or sku or "",
        sku=sku,
        qty=find_decimal(line, *QUANTITY_PATHS),
        unit=get_unit_label(find_element(line, *QUANTITY_PATHS)),
        unit_price=calculate_unit_price(
            find_decimal(line, "Price/PriceAmount"),
            base_quantity=find_decimal(line, "Price/BaseQuantity"),
        ),
        tax_rate=find_decimal(
            line,
            "Item/ClassifiedTaxCategory/Percent",
            "TaxTotal/TaxSubtotal/Percent",
            "TaxTotal/TaxSubtotal/TaxCategory/Percent",
        ),
        allowance_amount=sum_adjustments(read_adjustments(line, is_charge=False)) or None,
        charge_amount=sum_adjustments(read_adjustments(line, is_charge=True)) or None,
        line_total=find_decimal(line, "LineExtensionAmount"),
    )
