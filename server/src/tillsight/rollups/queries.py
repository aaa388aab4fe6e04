"""Read access to the rollups, shared by the Dashboard and the reports."""

from collections.abc import Collection, Sequence
from datetime import date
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
from tillsight.businesses.periods import (
    DateRange,
    Period,
    calculate_period_range,
    split_by_whole_months,
)
from tillsight.core.sql import AnySelect, build_any_filter
from tillsight.rollups.definitions import MONTHLY_PRODUCT_SALES
from tillsight.rollups.models import BusinessProductSales, MonthlyProductSales, ReceiptRollupRow
from tillsight.sales.models import ReceiptLine


def sum_amount(amount: SQLColumnExpression[Decimal], business: Business) -> ColumnElement[Decimal]:
    """Return SUM(amount) with the currency's scale, and zero when no row matches."""
    return func.coalesce(func.sum(amount), 0) + business.zero_amount


def build_sales_sums(model: type[ReceiptRollupRow]) -> list[Label[Any]]:
    """Return the labelled aggregates of `model` that define the sales figures."""
    deductions = model.discount_amount + model.complimentary_amount + model.refund_amount
    figures: dict[str, SQLColumnExpression[Any]] = {
        "gross": model.turnover + deductions,
        "discounts": model.discount_amount,
        "complimentary": model.complimentary_amount,
        "refunds": model.refund_amount,
        "turnover": model.turnover,
        "tax": model.tax_amount,
        "net": model.turnover - model.tax_amount,
        "cash": model.cash_amount,
        "card": model.card_amount,
        "other": model.other_amount,
        "receipt_count": model.receipt_count,
        "refund_count": model.refund_count,
    }
    return [func.sum(figure).label(name) for name, figure in figures.items()]


def build_dates_filter(
    model: type[ReceiptRollupRow | ReceiptLine], scope: BranchScope, dates: Collection[date]
) -> ColumnElement[bool]:
    """Unlike BETWEEN, a list of `dates` lets the index scan skip the entries of other branches."""
    return and_(
        scope.build_filter(model.business_id, model.branch_id),
        build_any_filter(model.business_date, dates),
    )


def select_product_sales(
    scope: BranchScope, date_range: DateRange, *, column_names: Sequence[str]
) -> Subquery:
    """Return ungrouped rows with `column_names` of `monthly_product_sales` for any date range."""
    whole_months, partial_months = split_by_whole_months(date_range)
    if scope.branch_ids is None and "branch_id" not in column_names:
        select_days, select_months = _select_business_days, _select_business_months
    else:
        select_days, select_months = _select_branch_days, _select_branch_months
    selects = [select_days(scope, days, column_names) for days in partial_months]
    if whole_months:
        selects.append(select_months(scope, whole_months, column_names))
    return union_all(*selects).subquery()


def _select_branch_days(
    scope: BranchScope, days: DateRange, column_names: Sequence[str]
) -> AnySelect:
    expressions = MONTHLY_PRODUCT_SALES.keys | MONTHLY_PRODUCT_SALES.measures
    return select(*(expressions[name].label(name) for name in column_names)).where(
        build_dates_filter(ReceiptLine, scope, days.list_dates()),
        MONTHLY_PRODUCT_SALES.is_counted,
    )


def _select_branch_months(
    scope: BranchScope, months: DateRange, column_names: Sequence[str]
) -> AnySelect:
    return select(*(getattr(MonthlyProductSales, name) for name in column_names)).where(
        scope.build_filter(MonthlyProductSales.business_id, MonthlyProductSales.branch_id),
        build_any_filter(
            MonthlyProductSales.month, [day for day in months.list_dates() if day.day == 1]
        ),
    )


def _select_business_days(
    scope: BranchScope, days: DateRange, column_names: Sequence[str]
) -> AnySelect:
    is_week = days == calculate_period_range(Period.WEEK, days.start)
    return _select_business_periods(
        scope, days, column_names, period=Period.WEEK if is_week else Period.DAY
    )


def _select_business_months(
    scope: BranchScope, months: DateRange, column_names: Sequence[str]
) -> AnySelect:
    return _select_business_periods(scope, months, column_names, period=Period.MONTH)


def _select_business_periods(
    scope: BranchScope, date_range: DateRange, column_names: Sequence[str], *, period: Period
) -> AnySelect:
    return select(*(getattr(BusinessProductSales, name) for name in column_names)).where(
        BusinessProductSales.business_id == scope.business.id,
        BusinessProductSales.period == period,
        BusinessProductSales.start_date.between(date_range.start, date_range.end),
    )
