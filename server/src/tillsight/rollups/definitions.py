"""The grouping keys and measures of each rollup, shared by increments, rebuilds and checks."""

from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    case,
    func,
    literal,
    true,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import InstrumentedAttribute

from tillsight.businesses.periods import Period
from tillsight.core.sql import truncate_date
from tillsight.rollups.models import (
    BusinessProductSales,
    DailySales,
    HourlySales,
    MonthlyProductSales,
    MonthlyTillSales,
    RollupRow,
)
from tillsight.sales.enums import LineStatus, ReceiptStatus, ReceiptType
from tillsight.sales.models import Receipt, ReceiptLine


@dataclass(frozen=True, kw_only=True, eq=False)
class RollupDefinition:
    model: type[RollupRow]
    source_model: type[Receipt | ReceiptLine]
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
# Selecting this column repeats each source row once per period.
_period = func.unnest(array([period.value for period in Period]), type_=Text).column_valued(
    "periods", joins_implicitly=True
)

HOURLY_SALES = RollupDefinition(
    model=HourlySales,
    source_model=Receipt,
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

DAILY_SALES = replace(
    HOURLY_SALES,
    model=DailySales,
    keys={name: key for name, key in HOURLY_SALES.keys.items() if name != "hour"},
    is_empty=DailySales.receipt_count + DailySales.refund_count == 0,
)

MONTHLY_TILL_SALES = replace(
    HOURLY_SALES,
    model=MonthlyTillSales,
    keys={
        "business_id": Receipt.business_id,
        "month": truncate_date(Period.MONTH.value, Receipt.business_date),
        "branch_id": Receipt.branch_id,
        "till_id": Receipt.till_id,
        "staff_id": Receipt.staff_id,
        "service_type": Receipt.service_type,
    },
    is_empty=MonthlyTillSales.receipt_count + MonthlyTillSales.refund_count == 0,
)

MONTHLY_PRODUCT_SALES = RollupDefinition(
    model=MonthlyProductSales,
    source_model=ReceiptLine,
    keys={
        "business_id": ReceiptLine.business_id,
        "month": truncate_date(Period.MONTH.value, ReceiptLine.business_date),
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

BUSINESS_PRODUCT_SALES = replace(
    MONTHLY_PRODUCT_SALES,
    model=BusinessProductSales,
    keys={
        "business_id": ReceiptLine.business_id,
        "period": _period,
        "start_date": truncate_date(_period, ReceiptLine.business_date),
        "product_id": ReceiptLine.product_id,
        "tax_rate": ReceiptLine.tax_rate,
    },
    is_empty=BusinessProductSales.line_count == 0,
)

# In update order. The rows that all branches share are last, so their locks are held the shortest.
ROLLUPS = (
    HOURLY_SALES,
    DAILY_SALES,
    MONTHLY_TILL_SALES,
    MONTHLY_PRODUCT_SALES,
    BUSINESS_PRODUCT_SALES,
)
