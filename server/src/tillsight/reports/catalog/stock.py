"""Inventory reports on stock levels and movements."""

from dataclasses import replace
from datetime import timedelta

from sqlalchemy import Integer, Subquery, and_, case, cast, func, literal, select

from tillsight.businesses.models import Branch
from tillsight.businesses.periods import DateRange
from tillsight.core.sql import AnySelect
from tillsight.inventory.models import StockLevel, StockMovement, StockMovementType
from tillsight.products.models import Product
from tillsight.reports import columns, queries
from tillsight.reports.definitions import Chart, Column, Report, ReportContext, ReportData
from tillsight.reports.parameters import build_choice_param
from tillsight.reports.product_sales import build_assortment_filter
from tillsight.reports.schemas import ChartType, ColumnType, ReportCategory, ReportIcon
from tillsight.rollups.models import DailySales
from tillsight.rollups.queries import select_product_sales

SALES_RATE_DAY_COUNT = 28
STOCK_NOTE = "Stock on hand is the last count, plus movements since, less what was sold since."
UNKNOWN_COST_NOTE = "Amounts leave out products with no known cost."
MOVEMENT_LABELS = {
    StockMovementType.DELIVERY: "Delivery",
    StockMovementType.WASTE: "Waste",
    StockMovementType.COUNT: "Count",
    StockMovementType.ADJUSTMENT: "Adjustment",
}
COVER_PARAM = build_choice_param(
    "coverDays",
    "Runs out",
    {str(days): f"Within {days} days" for days in (3, 7, 14, 30)},
    default="7",
)

ON_HAND = Column("on_hand", "On hand", ColumnType.QUANTITY)
WASTED = Column("quantity", "Wasted", ColumnType.QUANTITY, is_kpi=True)


def _select_stock_levels(context: ReportContext) -> Subquery:
    scope_filter = context.scope.build_filter(StockLevel.business_id, StockLevel.branch_id)
    return select(StockLevel).where(scope_filter).subquery()


def query_stock_on_hand(context: ReportContext) -> ReportData:
    levels = _select_stock_levels(context)
    on_hand = levels.c.on_hand
    value = case((on_hand >= 0, on_hand * Product.cost))
    status = case(
        (on_hand > 0, "In stock"),
        (on_hand == 0, "Out of stock"),
        (on_hand < 0, "Count again"),
        else_="Not counted",
    )
    statement = (
        select(
            Product.name.label("product"),
            Branch.name.label("branch"),
            on_hand,
            status.label("status"),
            levels.c.count_date,
            queries.round_amount(context, value).label("value"),
        )
        .outerjoin_from(Product, levels, levels.c.product_id == Product.id)
        .outerjoin(Branch, Branch.id == levels.c.branch_id)
        .where(build_assortment_filter(context.scope))
        .order_by(on_hand.is_(None), Product.name, Product.sku, Branch.name)
    )
    return queries.fetch_data(context, statement)


def _select_recent_sales(context: ReportContext) -> Subquery:
    """Select the `quantity` of each branch and product over the last `day_count` days.

    `day_count` is SALES_RATE_DAY_COUNT, or less for a branch whose first sale is more recent.
    """
    today = context.business.calendar.get_current_date()
    recent_days = DateRange(today - timedelta(days=SALES_RATE_DAY_COUNT - 1), today)
    lines = select_product_sales(
        context.scope, recent_days, column_names=["branch_id", "product_id", "quantity"]
    )
    first_sale_date = select(func.min(DailySales.business_date)).filter_by(
        business_id=Branch.business_id, branch_id=Branch.id
    )
    age_days = cast(literal(today) - first_sale_date.scalar_subquery(), Integer) + 1
    branches = (
        select(Branch.id, func.least(age_days, SALES_RATE_DAY_COUNT).label("day_count"))
        .filter_by(business_id=context.business.id)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    keys = (lines.c.branch_id, lines.c.product_id)
    quantity = func.sum(lines.c.quantity).label("quantity")
    totals = select(*keys, quantity).group_by(*keys).having(quantity > 0).subquery()
    return (
        select(totals, branches.c.day_count)
        .join_from(totals, branches, branches.c.id == totals.c.branch_id)
        .subquery()
    )


def query_low_stock(context: ReportContext) -> ReportData:
    levels = _select_stock_levels(context)
    sales = _select_recent_sales(context)
    cover_days = case(
        (levels.c.on_hand <= 0, 0), else_=levels.c.on_hand * sales.c.day_count / sales.c.quantity
    )
    statement = (
        select(
            Product.name.label("product"),
            Branch.name.label("branch"),
            levels.c.on_hand,
            func.round(cover_days, 1).label("cover_days"),
            func.round(sales.c.quantity / sales.c.day_count, 2).label("daily_sales"),
        )
        .join_from(levels, Product, Product.id == levels.c.product_id)
        .join(Branch, Branch.id == levels.c.branch_id)
        .outerjoin(
            sales,
            and_(
                sales.c.branch_id == levels.c.branch_id, sales.c.product_id == levels.c.product_id
            ),
        )
        .where(cover_days <= int(context.parameters[COVER_PARAM.name]))
        .order_by(cover_days, Product.name, Branch.name)
    )
    return queries.fetch_data(context, statement)


def _select_movements(context: ReportContext) -> AnySelect:
    return (
        select(Product.name.label("product"))
        .join_from(StockMovement, Product, Product.id == StockMovement.product_id)
        .where(
            context.scope.build_filter(StockMovement.business_id, StockMovement.branch_id),
            queries.build_date_filter(context, StockMovement.business_date),
        )
    )


def query_stock_movements(context: ReportContext) -> ReportData:
    is_count = StockMovement.type == StockMovementType.COUNT
    statement = (
        _select_movements(context)
        .add_columns(
            case(MOVEMENT_LABELS, value=StockMovement.type).label("type"),
            case((~is_count, StockMovement.quantity)).label("change"),
            case((is_count, StockMovement.quantity)).label("counted"),
            StockMovement.at.label("time"),
            Branch.name.label("branch"),
            StockMovement.reason,
        )
        .join(Branch, Branch.id == StockMovement.branch_id)
        # `at` implies the order of `business_date`, but only the latter is indexed.
        .order_by(
            StockMovement.business_date.desc(), StockMovement.at.desc(), StockMovement.id.desc()
        )
    )
    return queries.fetch_long_list(context, statement)


def query_waste(context: ReportContext) -> ReportData:
    quantity = func.sum(-StockMovement.quantity).label("quantity")
    cost = func.sum(-StockMovement.quantity * StockMovement.unit_cost)
    statement = (
        _select_movements(context)
        .add_columns(
            quantity,
            queries.round_amount(context, cost).label("cost"),
            func.count().label("record_count"),
        )
        .where(StockMovement.type == StockMovementType.WASTE)
        .group_by(Product.id)
        .order_by(quantity.desc(), Product.name)
    )
    return queries.fetch_data(context, statement)


REPORTS = [
    Report(
        id="stock-on-hand",
        category=ReportCategory.INVENTORY,
        title="Stock on hand",
        description="What is on the shelves now",
        icon=ReportIcon.BOX,
        has_date_range=False,
        query=query_stock_on_hand,
        columns=[
            columns.PRODUCT,
            ON_HAND,
            Column("status", "Status"),
            columns.BRANCH,
            Column("count_date", "Last count", ColumnType.DATE),
            Column(
                "value",
                "Value at cost",
                ColumnType.MONEY,
                is_cost=True,
                is_kpi=True,
                note=UNKNOWN_COST_NOTE,
            ),
        ],
        note=STOCK_NOTE,
    ),
    Report(
        id="low-stock",
        category=ReportCategory.INVENTORY,
        title="Low stock",
        description="What will run out first",
        icon=ReportIcon.WARNING,
        params=[COVER_PARAM],
        has_date_range=False,
        query=query_low_stock,
        columns=[
            columns.PRODUCT,
            Column("cover_days", "Days of cover", ColumnType.QUANTITY, is_additive=False),
            replace(ON_HAND, is_additive=False),
            Column("daily_sales", "Sold a day", ColumnType.QUANTITY, is_additive=False),
            columns.BRANCH,
        ],
        note=(
            f"Days of cover use the sales of the last {SALES_RATE_DAY_COUNT} days. "
            "Products that were never counted are left out."
        ),
    ),
    Report(
        id="stock-movements",
        category=ReportCategory.INVENTORY,
        title="Stock movements",
        description="Deliveries, waste and counts",
        icon=ReportIcon.REPEAT,
        uses_till_data=False,
        query=query_stock_movements,
        columns=[
            columns.PRODUCT,
            Column("type", "Type"),
            Column("change", "Change", ColumnType.QUANTITY),
            Column("counted", "Counted", ColumnType.QUANTITY, is_additive=False),
            columns.TIME,
            columns.BRANCH,
            Column("reason", "Reason"),
        ],
    ),
    Report(
        id="waste",
        category=ReportCategory.INVENTORY,
        title="Waste",
        description="What was thrown away",
        icon=ReportIcon.WARNING,
        uses_till_data=False,
        query=query_waste,
        columns=[
            columns.PRODUCT,
            WASTED,
            Column("record_count", "Times", ColumnType.INTEGER),
            Column(
                "cost", "Cost", ColumnType.MONEY, is_cost=True, is_kpi=True, note=UNKNOWN_COST_NOTE
            ),
        ],
        chart=Chart(ChartType.RANKING, columns.PRODUCT, [WASTED]),
    ),
]
