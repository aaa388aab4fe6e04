from enum import StrEnum


class ReceiptType(StrEnum):
    SALE = "sale"
    REFUND = "refund"


class ReceiptStatus(StrEnum):
    OPEN = "open"
    BILL_REQUESTED = "bill_requested"
    CLOSED = "closed"
    CANCELLED = "cancelled"


OPEN_STATUSES = (ReceiptStatus.OPEN, ReceiptStatus.BILL_REQUESTED)


class ServiceType(StrEnum):
    COUNTER = "counter"
    DINE_IN = "dine_in"
    TAKEAWAY = "takeaway"


class TakeawayStatus(StrEnum):
    NEW = "new"
    PREPARING = "preparing"
    READY = "ready"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


class LineStatus(StrEnum):
    SOLD = "sold"
    DELETED = "deleted"
    COMPLIMENTARY = "complimentary"


class PaymentType(StrEnum):
    CASH = "cash"
    CARD = "card"
    OTHER = "other"
