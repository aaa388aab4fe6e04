from enum import StrEnum


class DocumentKind(StrEnum):
    E_INVOICE = "e_invoice"
    SUPPLIER_INVOICE = "supplier_invoice"
    ORDER = "order"
    DELIVERY_NOTE = "delivery_note"
    RETURN = "return"
    CANCELLATION = "cancellation"


class DocumentStatus(StrEnum):
    RECEIVED = "received"
    PENDING_APPROVAL = "pending_approval"
    APPROVED = "approved"
    REJECTED = "rejected"
    CLOSED = "closed"


class CounterpartyType(StrEnum):
    SUPPLIER = "supplier"
    CUSTOMER = "customer"


ACCEPTED_STATUSES = (DocumentStatus.APPROVED, DocumentStatus.CLOSED)
"""A closed supplier invoice is one that the back office has settled, so it counts as approved."""


def get_initial_status(kind: DocumentKind) -> DocumentStatus:
    if kind is DocumentKind.SUPPLIER_INVOICE:
        return DocumentStatus.PENDING_APPROVAL
    return DocumentStatus.RECEIVED
