"""The words with which exports name payment types, statuses and service types."""

import re
from collections.abc import Sequence
from enum import StrEnum
from functools import lru_cache

from tillsight.core.errors import InvalidInputError
from tillsight.imports.spreadsheets.cells import CACHE_SIZE, fold_text
from tillsight.sales.enums import PaymentType, ServiceType


class RowStatus(StrEnum):
    SALE = "sale"
    REFUND = "refund"
    CANCELLED = "cancelled"
    VOIDED = "voided"
    SKIPPED = "skipped"


# All patterns apply to the result of `fold_text`.
STATUS_PATTERNS = {
    RowStatus.SALE: re.compile(
        r"|sales?|sold|closed|completed?|paid|success(ful)?|succeeded|ok|done|final(ized)?|finished"
        r"|approved|authori[sz]ed|captured|settled|confirmed|processed|posted|valid|normal|active"
        r"|shipped|delivered|fulfilled|served|invoiced|resolved|partially (refunded|paid)"
        r"|\w+ closed"
        r"|bezahlt|abgeschlossen|erfolgreich|cerrad[oa]|pagad[oa]|completad[oa]|payee?|termine"
        r"|betaald|odendi|kapali|tamamlandi"
    ),
    RowStatus.REFUND: re.compile(
        r"refunds?|returns?|credit note|retoure?|ruckerstattung|reembolso|devolucion"
        r"|remboursement|rimborso|iade|返品"
    ),
    RowStatus.CANCELLED: re.compile(
        r"cancel(l?ed|lation)?|storniert|cancelad[oa]|anulad[oa]|annulee?|annullato|geannuleerd"
        r"|iptal|取消"
    ),
    RowStatus.VOIDED: re.compile(
        r"void(ed)?|deleted|failed|declined|denied|rejected|expired|fehlgeschlagen"
    ),
    RowStatus.SKIPPED: re.compile(
        r"open|pending|unpaid|draft|saved|parked|on hold|offen|quote|training|no sale"
        r"|(pay|paid|cash) ?(in|out)|expense|withdrawal"
    ),
}
REFUNDED_STATUS = re.compile(r"refunded|returned")
TRUE_FLAG = re.compile(r"1|1 0|t|true|y|yes|x|void(ed)?|cancell?ed|ja|oui|si|wahr|vrai|verdadero")
FALSE_FLAG = re.compile(r"|0|0 0+|f|false|n|no|none|nein|non|falsch|falso|faux")
CASH_WORDS = re.compile(
    r"\b(cash|bar|bargeld|barzahlung|efectivo|especes?|contanti?|dinheiro|kontant|nakit)\b|現金"
)
CARD_WORDS = re.compile(
    r"cards?\b|karte|\b(credit|debit|visa|amex|american express|maestro|discover|diners|jcb"
    r"|unionpay|interac|eftpos|contactless|chip|pin|pos|ec|cb|tarjeta|carte|carta|cartao|karti?)\b"
)
OTHER_PAYMENT_WORDS = re.compile(
    r"gift|voucher|loyalty|cash app|store credit|credit note|on credit|direct debit|gutschein"
    r"|geschenk|regalo|cadeau"
)
SERVICE_PATTERNS = {
    ServiceType.DINE_IN: re.compile(r"(dine|eat) ?in|for here"),
    ServiceType.TAKEAWAY: re.compile(r"take ?(away|out)|to go|pick ?up|delivery"),
}


@lru_cache(CACHE_SIZE)
def classify_status(text: str) -> RowStatus | None:
    key = fold_text(text)
    matches = (status for status, pattern in STATUS_PATTERNS.items() if pattern.fullmatch(key))
    return next(matches, None)


@lru_cache(CACHE_SIZE)
def classify_payment(text: str) -> PaymentType:
    """Return `other` for unknown text, and for a split such as "Cash, Card" without amounts."""
    key = fold_text(text)
    is_cash, is_card = bool(CASH_WORDS.search(key)), bool(CARD_WORDS.search(key))
    if is_cash == is_card or OTHER_PAYMENT_WORDS.search(key):
        return PaymentType.OTHER
    return PaymentType.CASH if is_cash else PaymentType.CARD


@lru_cache(CACHE_SIZE)
def classify_service(text: str) -> ServiceType:
    key = fold_text(text)
    matches = (service for service, pattern in SERVICE_PATTERNS.items() if pattern.search(key))
    return next(matches, ServiceType.COUNTER)


def parse_status_overrides(assignments: Sequence[str]) -> dict[str, RowStatus]:
    """Parse the `VALUE=MEANING` values of `--status` into meanings by folded value."""
    overrides = {}
    for assignment in assignments:
        value, separator, meaning = assignment.rpartition("=")
        if not separator or meaning not in list(RowStatus):
            raise InvalidInputError(f"--status {assignment!r} is not VALUE={'|'.join(RowStatus)}")
        overrides[fold_text(value)] = RowStatus(meaning)
    return overrides
