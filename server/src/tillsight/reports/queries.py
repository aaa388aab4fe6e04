"""Filters, aggregates and fetch functions that the report queries share."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from itertools import product
from typing import Any
from uuid import UUID

from babel.numbers import get_currency_precision
from sqlalchemy import (
    ColumnElement,
    Integer,
    Label,
    Numeric,
    SQLColumnExpression,
    Subquery,
    and_,
    func,
    select,
)

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Branch, StaffMember
from tillsight.businesses.periods import ONE_DAY, DateRange, Period, calculate_period_range
from tillsight.businesses.service import list_branches
from tillsight.core.sql import AnySelect, truncate_date
from tillsight.documents.models import Document
from tillsight.reports.definitions import ROW_LIMIT, ReportContext, ReportData, Row
from tillsight.rollups.models import DailySales, HourlySales
from tillsight.rollups.queries import build_sales_sums, select_till_sales
from tillsight.sales.enums import ReceiptStatus, ReceiptType
from tillsight.sales.models import Receipt

NOT_RECORDED = "Not recorded"
IS_SALE = Receipt.type == ReceiptType.SALE


def fetch_rows(context: ReportContext, statement: AnySelect) -> list[Row]:
    result = context.db.execute(statement)
    keys = list(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result.all()]


def fetch_data(context: ReportContext, statement: AnySelect) -> ReportData:
    """Fetch up to ROW_LIMIT rows. Window functions sum each numeric column over all rows."""
    window_sums = {
        key: func.coalesce(func.sum(statement.selected_columns[key]).over(), 0).label(
            f"sum_of_{key}"
        )
        for key in _list_numeric_keys(statement)
    }
    row_count = func.count().over().label("row_count")
    rows = fetch_rows(
        context, statement.add_columns(row_count, *window_sums.values()).limit(ROW_LIMIT)
    )
    if not rows:
        return ReportData(rows)
    sums = {key: rows[0][window_sum.name] for key, window_sum in window_sums.items()}
    return ReportData(rows, sums=sums, omitted_row_count=rows[0]["row_count"] - len(rows))


def fetch_long_list(context: ReportContext, statement: AnySelect) -> ReportData:
    """Like `fetch_data`, for ungrouped rows. A second query sums them without sorting them."""
    rows = fetch_rows(context, statement.limit(ROW_LIMIT))
    all_rows = statement.order_by(None).subquery()
    sum_columns = [
        func.coalesce(func.sum(all_rows.c[key]), 0).label(key)
        for key in _list_numeric_keys(statement)
    ]
    [sums] = fetch_rows(context, select(func.count().label("row_count"), *sum_columns))
    return ReportData(rows, sums=sums, omitted_row_count=sums["row_count"] - len(rows))


def _list_numeric_keys(statement: AnySelect) -> list[str]:
    columns = statement.selected_columns.items()
    return [key for key, column in columns if isinstance(column.type, Integer | Numeric)]


def load_branch_names(context: ReportContext) -> dict[UUID, str]:
    return {branch.id: branch.name for branch in list_branches(context.db, scope=context.scope)}


def round_amount(context: ReportContext, amount: ColumnElement[Any]) -> ColumnElement[Decimal]:
    """Round a calculated amount before it is summed, so that the rows add up to their total."""
    return func.round(amount, get_currency_precision(context.business.currency), type_=Numeric())


def build_document_currency(context: ReportContext) -> Label[Any]:
    """A document without amounts has no currency, and is listed under the business's."""
    return func.coalesce(Document.currency, context.business.currency).label("currency")


def sum_rows(rows: Sequence[Row]) -> defaultdict[str, Any]:
    """Sum the numeric values of `rows` by key. A key without values reads as zero."""
    sums: defaultdict[str, Decimal] = defaultdict(Decimal)
    for row in rows:
        for key, value in row.items():
            if isinstance(value, int | Decimal):
                sums[key] += value
    return sums


def build_closed_receipt_filter(scope: BranchScope) -> ColumnElement[bool]:
    return and_(
        scope.build_filter(Receipt.business_id, Receipt.branch_id),
        Receipt.status == ReceiptStatus.CLOSED,
    )


def build_receipt_filter(context: ReportContext) -> ColumnElement[bool]:
    """Select the receipts that make up the turnover of the run's branches and dates."""
    return and_(
        build_closed_receipt_filter(context.scope),
        build_date_filter(context, Receipt.business_date),
    )


def build_date_filter(
    context: ReportContext, column: SQLColumnExpression[date]
) -> ColumnElement[bool]:
    return column.between(context.date_range.start, context.date_range.end)


def build_time_filter(
    context: ReportContext, column: SQLColumnExpression[datetime]
) -> ColumnElement[bool]:
    """Select the instants that fall on the run's business dates."""
    calendar = context.business.calendar
    return and_(
        column >= calendar.get_day_start(context.date_range.start),
        column < calendar.get_day_start(context.date_range.end + ONE_DAY),
    )


def select_sales_totals(
    context: ReportContext,
    *keys: SQLColumnExpression[Any],
    extra_figures: Sequence[str] = (),
    model: type[DailySales | HourlySales] = DailySales,
) -> AnySelect:
    """Select the Dashboard's turnover, receipt count and `extra_figures`, grouped by `keys`."""
    names = {"turnover", "receipt_count", *extra_figures}
    figures = [item for item in build_sales_sums(model) if item.name in names]
    return (
        select(*keys, *figures)
        .where(
            context.scope.build_filter(model.business_id, model.branch_id),
            build_date_filter(context, model.business_date),
        )
        .group_by(*keys)
    )


def select_till_totals(context: ReportContext, *key_names: str) -> Subquery:
    """Select turnover, receipt count and tips, grouped by columns of `monthly_till_sales`."""
    measure_names = ("turnover", "receipt_count", "tip_amount")
    sales = select_till_sales(
        context.scope, context.date_range, column_names=[*key_names, *measure_names]
    )
    keys = [sales.c[name] for name in key_names]
    sums = [func.sum(sales.c[name]).label(name) for name in measure_names]
    return select(*keys, *sums).group_by(*keys).subquery()


def select_receipt_totals(*keys: SQLColumnExpression[Any]) -> AnySelect:
    """Select turnover and receipt count by receipt columns that no rollup has."""
    return select(
        *keys,
        func.sum(Receipt.total_amount).label("turnover"),
        func.count().filter(IS_SALE).label("receipt_count"),
    ).group_by(*keys)


def select_receipt_list(context: ReportContext) -> AnySelect:
    """Select the date, number, branch and staff of the run's receipts, newest first."""
    return (
        select(
            Receipt.business_date.label("date"),
            Receipt.number,
            Branch.name.label("branch"),
            StaffMember.name.label("staff"),
        )
        .join_from(Receipt, Branch, Branch.id == Receipt.branch_id)
        .outerjoin(StaffMember, StaffMember.id == Receipt.staff_id)
        .where(build_receipt_filter(context))
        .order_by(Receipt.closed_at.desc(), Receipt.id.desc())
    )


def build_period_start(period: Period, column: SQLColumnExpression[date]) -> Label[date]:
    if period is Period.DAY:
        return column.label("period")
    return truncate_date(period.value, column).label("period")


def fill_gaps(rows: Sequence[Row], **axes: Sequence[object]) -> list[Row]:
    """Return a row for each combination of the values in `axes`, with zeros where `rows` has none.

    Empty `rows` stay empty, so that the result shows its empty state.
    """
    if not rows:
        return []
    rows_by_key = {tuple(row[name] for name in axes): row for row in rows}
    zeros = dict.fromkeys(rows[0], Decimal(0))
    return [
        rows_by_key.get(key) or zeros | dict(zip(axes, key, strict=True))
        for key in product(*axes.values())
    ]


def fill_periods(
    context: ReportContext, rows: Sequence[Row], period: Period, **axes: Sequence[object]
) -> list[Row]:
    """Sort `rows` by period. Add the empty periods up to today, unless they exceed ROW_LIMIT."""
    end = min(context.date_range.end, context.business.calendar.get_current_date())
    days = DateRange(context.date_range.start, end).list_dates()
    starts = {calculate_period_range(period, day).start for day in days}
    starts |= {row["period"] for row in rows}
    if len(starts) * len(list(product(*axes.values()))) > ROW_LIMIT:
        return sorted(rows, key=lambda row: [row[name] for name in ("period", *axes)])
    return fill_gaps(rows, period=sorted(starts), **axes)
