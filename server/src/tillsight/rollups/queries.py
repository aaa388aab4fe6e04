"""Read access to the rollups, shared by the Dashboard and the reports."""

from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Label,
    SQLColumnExpression,
    Subquery,
    and_,
    func,
    select,
    union_all,
)

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business
from tillsight.businesses.periods import DateRange, split_by_whole_months
from tillsight.core.sql import AnySelect
from tillsight.rollups.definitions import MONTHLY_PRODUCT_SALES
from tillsight.rollups.models import HourlySales, MonthlyProductSales
from tillsight.sales.models import ReceiptLine


def sum_amount(amount: SQLColumnExpression[Decimal], business: Business) -> ColumnElement[Decimal]:
    """Return SUM(amount) with the currency's scale, and zero when no row matches."""
    return func.coalesce(func.sum(amount), 0) + business.zero_amount


def build_sales_total_columns(business: Business) -> list[Label[Any]]:
    """Return the labelled aggregates of `hourly_sales` that define the sales figures."""
    deductions = (
        HourlySales.discount_amount + HourlySales.complimentary_amount + HourlySales.refund_amount
    )
    amounts: dict[str, SQLColumnExpression[Decimal]] = {
        "gross": HourlySales.turnover + deductions,
        "discounts": HourlySales.discount_amount,
        "complimentary": HourlySales.complimentary_amount,
        "refunds": HourlySales.refund_amount,
        "turnover": HourlySales.turnover,
        "tax": HourlySales.tax_amount,
        "net": HourlySales.turnover - HourlySales.tax_amount,
        "cash": HourlySales.cash_amount,
        "card": HourlySales.card_amount,
        "other": HourlySales.other_amount,
    }
    return [
        *(sum_amount(amount, business).label(name) for name, amount in amounts.items()),
        func.coalesce(func.sum(HourlySales.receipt_count), 0).label("receipt_count"),
        func.coalesce(func.sum(HourlySales.refund_count), 0).label("refund_count"),
    ]


def build_hourly_sales_filter(scope: BranchScope, date_range: DateRange) -> ColumnElement[bool]:
    return and_(
        scope.build_filter(HourlySales.business_id, HourlySales.branch_id),
        HourlySales.business_date.between(date_range.start, date_range.end),
    )


def select_product_sales(scope: BranchScope, date_range: DateRange) -> Subquery:
    """Return ungrouped rows with the columns of `monthly_product_sales` for any date range.

    Whole months are read from the rollup, and the remaining days from receipt lines.
    """
    expressions = MONTHLY_PRODUCT_SALES.keys | MONTHLY_PRODUCT_SALES.measures
    whole_months, partial_months = split_by_whole_months(date_range)
    selects: list[AnySelect] = [
        select(*(expression.label(name) for name, expression in expressions.items())).where(
            scope.build_filter(ReceiptLine.business_id, ReceiptLine.branch_id),
            ReceiptLine.business_date.between(days.start, days.end),
            MONTHLY_PRODUCT_SALES.is_counted,
        )
        for days in partial_months
    ]
    if whole_months:
        selects.append(
            select(*(getattr(MonthlyProductSales, name) for name in expressions)).where(
                scope.build_filter(MonthlyProductSales.business_id, MonthlyProductSales.branch_id),
                MonthlyProductSales.month.between(whole_months.start, whole_months.end),
            )
        )
    return union_all(*selects).subquery()
