"""Product reports."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, select

from tillsight.auth.models import User
from tillsight.core.money import ZERO, calculate_percentage
from tillsight.products.models import PriceChange, PriceChangeSource, Product
from tillsight.reports import columns, queries
from tillsight.reports.definitions import Chart, Column, Report, ReportContext, ReportData
from tillsight.reports.parameters import INTERVAL_PARAM, LIMIT_PARAM, PRODUCT_PARAM, get_interval
from tillsight.reports.product_sales import (
    CATEGORY_NAME,
    MARGIN,
    build_assortment_filter,
    select_line_totals,
    select_sales_by_category,
    select_sales_by_product,
)
from tillsight.reports.schemas import ChartType, ColumnType, ReportCategory, ReportIcon
from tillsight.sales.models import ReceiptLine

# A product belongs to the first class whose limit the products before it have not reached.
ABC_CLASS_LIMITS = {"A": Decimal("0.80"), "B": Decimal("0.95")}
PRICE_SOURCE_LABELS = {
    PriceChangeSource.APP: "App",
    PriceChangeSource.BACK_OFFICE: "Back office",
    PriceChangeSource.IMPORT: "Import",
}


def query_top_products(context: ReportContext) -> ReportData:
    return queries.fetch_data(context, select_sales_by_product(context))


def query_slow_moving_products(context: ReportContext) -> ReportData:
    totals = select_line_totals(context, "product_id")
    quantity = func.coalesce(totals.c.quantity, 0).label("quantity")
    turnover = func.coalesce(totals.c.turnover, 0).label("turnover")
    statement = (
        select(Product.name.label("product"), CATEGORY_NAME, quantity, turnover)
        .outerjoin_from(Product, totals, totals.c.product_id == Product.id)
        .where(build_assortment_filter(context.scope))
        .order_by(quantity, turnover, Product.name, Product.sku)
    )
    return queries.fetch_data(context, statement)


def query_sales_by_category(context: ReportContext) -> ReportData:
    return queries.fetch_data(context, select_sales_by_category(context))


def query_product_trend(context: ReportContext) -> ReportData:
    interval = get_interval(context)
    period_start = queries.build_period_start(interval, ReceiptLine.business_date)
    statement = (
        select(
            period_start,
            func.sum(ReceiptLine.quantity).label("quantity"),
            func.sum(ReceiptLine.total_amount).label("turnover"),
        )
        .where(
            context.scope.build_filter(ReceiptLine.business_id, ReceiptLine.branch_id),
            queries.build_date_filter(context, ReceiptLine.business_date),
            ReceiptLine.product_id == UUID(context.parameters[PRODUCT_PARAM.name]),
            ReceiptLine.is_counted,
        )
        .group_by(period_start)
    )
    rows = queries.fetch_rows(context, statement)
    return ReportData(queries.fill_periods(context, rows, interval))


def query_abc_analysis(context: ReportContext) -> ReportData:
    products = queries.fetch_rows(context, select_sales_by_product(context))
    total = sum((product["turnover"] for product in products), ZERO)
    running_total = ZERO
    rows = []
    for product in products:
        abc_class = next(
            (name for name, limit in ABC_CLASS_LIMITS.items() if running_total < total * limit), "C"
        )
        running_total += product["turnover"]
        running_share = calculate_percentage(running_total, whole=total)
        rows.append({**product, "class": abc_class, "running_share": running_share})
    return ReportData(rows)


def query_price_changes(context: ReportContext) -> ReportData:
    source_label = case(PRICE_SOURCE_LABELS, value=PriceChange.source)
    statement = (
        select(
            PriceChange.changed_at.label("time"),
            Product.name.label("product"),
            PriceChange.old_price,
            PriceChange.new_price,
            func.coalesce(User.name, source_label).label("author"),
        )
        .join_from(PriceChange, Product)
        .outerjoin(User, User.id == PriceChange.user_id)
        .where(
            PriceChange.business_id == context.business.id,
            queries.build_time_filter(context, PriceChange.changed_at),
        )
        .order_by(PriceChange.changed_at.desc(), PriceChange.id.desc())
    )
    return queries.fetch_data(context, statement)


REPORTS = [
    Report(
        id="top-products",
        category=ReportCategory.PRODUCT,
        title="Top products",
        description="Best sellers by turnover",
        icon=ReportIcon.TAG,
        params=[LIMIT_PARAM],
        query=query_top_products,
        columns=[columns.PRODUCT, columns.QUANTITY_SOLD, columns.TURNOVER, MARGIN],
        chart=Chart(ChartType.RANKING, columns.PRODUCT, [columns.TURNOVER]),
    ),
    Report(
        id="slow-moving-products",
        category=ReportCategory.PRODUCT,
        title="Slow-moving products",
        description="What sold least, or not at all",
        icon=ReportIcon.CLOCK,
        query=query_slow_moving_products,
        columns=[columns.PRODUCT, columns.QUANTITY_SOLD, columns.TURNOVER, columns.CATEGORY],
    ),
    Report(
        id="sales-by-category",
        category=ReportCategory.PRODUCT,
        title="Sales by category",
        description="Each category’s share of turnover",
        icon=ReportIcon.CATEGORY,
        query=query_sales_by_category,
        columns=[columns.CATEGORY, columns.QUANTITY_SOLD, columns.TURNOVER, columns.TURNOVER_SHARE],
        chart=Chart(ChartType.DONUT, columns.CATEGORY, [columns.TURNOVER]),
    ),
    Report(
        id="product-trend",
        category=ReportCategory.PRODUCT,
        title="Product trend",
        description="One product’s sales over time",
        icon=ReportIcon.TREND,
        params=[PRODUCT_PARAM, INTERVAL_PARAM],
        query=query_product_trend,
        columns=[
            columns.PERIOD,
            columns.QUANTITY_SOLD,
            columns.TURNOVER,
            Column(
                "average_price",
                "Average price",
                ColumnType.MONEY,
                formula=columns.build_ratio_formula("turnover", "quantity"),
                is_kpi=True,
            ),
        ],
        chart=Chart(ChartType.LINE, columns.PERIOD, [columns.TURNOVER]),
    ),
    Report(
        id="abc-analysis",
        category=ReportCategory.PRODUCT,
        title="ABC analysis",
        description="The few products that bring most turnover",
        icon=ReportIcon.CATEGORY,
        query=query_abc_analysis,
        columns=[
            columns.PRODUCT,
            Column("class", "Class"),
            columns.TURNOVER,
            columns.TURNOVER_SHARE,
            Column("running_share", "Running share", ColumnType.PERCENT),
        ],
        chart=Chart(ChartType.RANKING, columns.PRODUCT, [columns.TURNOVER]),
        note="Class A brings the first 80% of turnover, B the next 15% and C the rest.",
    ),
    Report(
        id="price-changes",
        category=ReportCategory.PRODUCT,
        title="Price changes",
        description="Who changed which price, and when",
        icon=ReportIcon.TAG,
        has_branch_filter=False,
        uses_till_data=False,
        query=query_price_changes,
        columns=[
            columns.PRODUCT,
            *columns.PRICE_CHANGE_COLUMNS,
            columns.TIME,
            Column("author", "Changed by"),
        ],
    ),
]
