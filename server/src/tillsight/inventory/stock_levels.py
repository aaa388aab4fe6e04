"""Stock on hand: the last count, plus movements since, less quantities sold since."""

from decimal import Decimal

from sqlalchemy import CTE, ColumnElement, Date, DateTime, Subquery, cast, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from tillsight.auth.scope import BranchScope
from tillsight.inventory.models import StockMovement, StockMovementType
from tillsight.rollups.models import MonthlyProductSales
from tillsight.sales.models import Receipt, ReceiptLine


def select_stock_levels(scope: BranchScope) -> CTE:
    """Select `branch_id`, `product_id`, `count_date` and `on_hand` of each counted product."""
    counts = _select_last_counts(scope)
    later_months = _select_sales_after_count_month(scope, counts)
    on_hand = (
        counts.c.quantity
        + _sum_later_movements(counts)
        - _sum_sales_in_count_month(counts)
        - func.coalesce(later_months.c.quantity, 0)
    )
    return (
        select(
            counts.c.branch_id,
            counts.c.product_id,
            counts.c.business_date.label("count_date"),
            on_hand.label("on_hand"),
        )
        .outerjoin_from(counts, later_months, later_months.c.count_id == counts.c.id)
        .cte("stock_levels")
        # Inlining would repeat the correlated subqueries for each reference to `on_hand`.
        .prefix_with("MATERIALIZED")
    )


def _select_last_counts(scope: BranchScope) -> CTE:
    keys = (StockMovement.product_id, StockMovement.branch_id)
    return (
        select(
            *keys,
            StockMovement.id,
            StockMovement.at,
            StockMovement.business_date,
            StockMovement.quantity,
        )
        .where(
            scope.build_filter(StockMovement.business_id, StockMovement.branch_id),
            StockMovement.type == StockMovementType.COUNT,
        )
        .ext(distinct_on(*keys))
        .order_by(*(column.desc() for column in (*keys, StockMovement.at, StockMovement.id)))
        .cte("last_counts")
    )


def _sum_later_movements(counts: CTE) -> ColumnElement[Decimal]:
    return (
        select(func.coalesce(func.sum(StockMovement.quantity), 0))
        .where(
            StockMovement.product_id == counts.c.product_id,
            StockMovement.branch_id == counts.c.branch_id,
            StockMovement.at > counts.c.at,
        )
        .scalar_subquery()
    )


def _sum_sales_in_count_month(counts: CTE) -> ColumnElement[Decimal]:
    """Sum lines from the count to its month's end. Only the count's day needs receipt times."""
    sold_quantity = select(func.coalesce(func.sum(ReceiptLine.quantity), 0)).where(
        ReceiptLine.product_id == counts.c.product_id,
        ReceiptLine.branch_id == counts.c.branch_id,
        ReceiptLine.is_counted,
    )
    closed_at = select(Receipt.closed_at).where(Receipt.id == ReceiptLine.receipt_id)
    on_count_date = sold_quantity.where(
        ReceiptLine.business_date == counts.c.business_date,
        closed_at.scalar_subquery() > counts.c.at,
    )
    count_month = func.date_trunc("month", cast(counts.c.business_date, DateTime))
    on_later_dates = sold_quantity.where(
        ReceiptLine.business_date > counts.c.business_date,
        ReceiptLine.business_date < cast(count_month + func.make_interval(0, 1), Date),
    )
    return on_count_date.scalar_subquery() + on_later_dates.scalar_subquery()


def _select_sales_after_count_month(scope: BranchScope, counts: CTE) -> Subquery:
    earliest_count_date = select(func.min(counts.c.business_date)).correlate(None).scalar_subquery()
    return (
        select(
            counts.c.id.label("count_id"), func.sum(MonthlyProductSales.quantity).label("quantity")
        )
        .where(
            scope.build_filter(MonthlyProductSales.business_id, MonthlyProductSales.branch_id),
            # Implied by the last condition, but it bounds the index scan.
            MonthlyProductSales.month > earliest_count_date,
            MonthlyProductSales.branch_id == counts.c.branch_id,
            MonthlyProductSales.product_id == counts.c.product_id,
            MonthlyProductSales.month > counts.c.business_date,
        )
        .group_by(counts.c.id)
        .subquery()
    )
