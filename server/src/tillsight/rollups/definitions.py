"""The grouping keys and measures of each rollup, shared by increments, rebuilds and checks."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    SQLColumnExpression,
    case,
    cast,
    func,
    literal,
    true,
)
from sqlalchemy.orm import InstrumentedAttribute

from tillsight.rollups.models import HourlySales, MonthlyProductSales, RollupRow
from tillsight.sales.enums import LineStatus, ReceiptStatus, ReceiptType
from tillsight.sales.models import Receipt, ReceiptLine


@dataclass(frozen=True, kw_only=True)
class RollupDefinition:
    model: type[RollupRow]
    keys: dict[str, SQLColumnExpression[Any]]
    measures: dict[str, SQLColumnExpression[Any]]
    """Each source row's contribution to a summed column."""
    receipt_id: InstrumentedAttribute[UUID]
    is_eligible: SQLColumnExpression[bool]
    """Selects the source rows that count while their receipt is closed."""
    is_counted: SQLColumnExpression[bool]
    """Selects the source rows that count now."""
    is_empty: ColumnElement[bool]
    """Selects the rollup rows that no source row contributes to."""


_is_sale = Receipt.type == ReceiptType.SALE
_has_cost = ReceiptLine.cost_amount.is_not(None)

HOURLY_SALES = RollupDefinition(
    model=HourlySales,
    keys={
        "business_id": Receipt.business_id,
        "business_date": Receipt.business_date,
        "branch_id": Receipt.branch_id,
        "hour": Receipt.hour,
    },
    measures={
        "turnover": Receipt.total_amount,
        "tax_amount": Receipt.tax_amount,
        "receipt_count": case((_is_sale, 1), else_=0),
        "refund_count": case((_is_sale, 0), else_=1),
        "refund_amount": case((_is_sale, 0), else_=-Receipt.total_amount),
        "discount_amount": case((_is_sale, Receipt.discount_amount), else_=0),
        "complimentary_amount": case((_is_sale, Receipt.complimentary_amount), else_=0),
        "cash_amount": Receipt.cash_amount,
        "card_amount": Receipt.card_amount,
        "other_amount": Receipt.other_amount,
        "tip_amount": Receipt.tip_amount,
    },
    receipt_id=Receipt.id,
    is_eligible=true(),
    is_counted=Receipt.status == ReceiptStatus.CLOSED,
    is_empty=HourlySales.receipt_count + HourlySales.refund_count == 0,
)

MONTHLY_PRODUCT_SALES = RollupDefinition(
    model=MonthlyProductSales,
    keys={
        "business_id": ReceiptLine.business_id,
        "month": cast(func.date_trunc("month", cast(ReceiptLine.business_date, DateTime)), Date),
        "branch_id": ReceiptLine.branch_id,
        "product_id": ReceiptLine.product_id,
        "tax_rate": ReceiptLine.tax_rate,
    },
    measures={
        "turnover": ReceiptLine.total_amount,
        "tax_amount": ReceiptLine.tax_amount,
        "line_count": literal(1),
        "quantity": ReceiptLine.quantity,
        "costed_line_count": case((_has_cost, 1), else_=0),
        "costed_net_amount": case(
            (_has_cost, ReceiptLine.total_amount - ReceiptLine.tax_amount), else_=0
        ),
        "cost_amount": func.coalesce(ReceiptLine.cost_amount, 0),
    },
    receipt_id=ReceiptLine.receipt_id,
    is_eligible=ReceiptLine.status != LineStatus.DELETED,
    is_counted=ReceiptLine.is_counted,
    is_empty=MonthlyProductSales.line_count == 0,
)

ROLLUPS = (HOURLY_SALES, MONTHLY_PRODUCT_SALES)
