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
from tillsight.rollups.definitions import (
    MONTHLY_PRODUCT_SALES,
    MONTHLY_TILL_SALES,
    RollupDefinition,
)
from tillsight.rollups.models import (
    BusinessProductSales,
    DailySales,
    HourlySales,
    ReceiptRollupRow,
)
from tillsight.sales.models import Receipt, ReceiptLine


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
    model: type[HourlySales | DailySales | Receipt | ReceiptLine],
    scope: BranchScope,
    dates: Collection[date],
) -> ColumnElement[bool]:
    """Unlike BETWEEN, a list of `dates` lets the index scan skip the entries of other branches."""
    return and_(
        scope.build_filter(model.business_id, model.branch_id),
        build_any_filter(model.business_date, dates),
    )


def select_till_sales(
    scope: BranchScope, date_range: DateRange, *, column_names: Sequence[str]
) -> Subquery:
    """Return ungrouped rows with `column_names` of `monthly_till_sales` for any date range."""
    return _select_monthly_rollup(MONTHLY_TILL_SALES, scope, date_range, column_names)


def select_product_sales(
    scope: BranchScope, date_range: DateRange, *, column_names: Sequence[str]
) -> Subquery:
    """Return ungrouped rows with `column_names` of `monthly_product_sales` for any date range."""
    if scope.branch_ids is not None or "branch_id" in column_names:
        return _select_monthly_rollup(MONTHLY_PRODUCT_SALES, scope, date_range, column_names)
    selects = (
        select(*(getattr(BusinessProductSales, name) for name in column_names)).where(
            BusinessProductSales.business_id == scope.business.id,
            BusinessProductSales.period == period,
            BusinessProductSales.start_date.between(days.start, days.end),
        )
        for period, days in _split_into_periods(date_range)
    )
    return union_all(*selects).subquery()


def _split_into_periods(date_range: DateRange) -> list[tuple[Period, DateRange]]:
    """Split `date_range` into ranges that each consist of whole periods of one length."""
    if date_range == calculate_period_range(Period.WEEK, date_range.start):
        return [(Period.WEEK, date_range)]
    whole_months, partial_months = split_by_whole_months(date_range)
    ranges = [(Period.DAY, days) for days in partial_months]
    return [*ranges, (Period.MONTH, whole_months)] if whole_months else ranges


def _select_monthly_rollup(
    rollup: RollupDefinition, scope: BranchScope, date_range: DateRange, column_names: Sequence[str]
) -> Subquery:
    """Read whole months from `rollup`, and the remaining days from its source table."""
    expressions = rollup.keys | rollup.measures
    whole_months, partial_months = split_by_whole_months(date_range)
    selects: list[AnySelect] = [
        select(*(expressions[name].label(name) for name in column_names)).where(
            build_dates_filter(rollup.source_model, scope, days.list_dates()), rollup.is_counted
        )
        for days in partial_months
    ]
    if whole_months:
        columns = rollup.model.__table__.columns
        selects.append(
            select(*(columns[name] for name in column_names)).where(
                scope.build_filter(columns.business_id, columns.branch_id),
                columns.month.in_([day for day in whole_months.list_dates() if day.day == 1]),
            )
        )
    return union_all(*selects).subquery()
