"""Sales and cost of goods from receipt lines, shared by the product and profit reports."""

from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Label, Subquery, and_, func, select, union

from tillsight.auth.scope import BranchScope
from tillsight.core.money import calculate_percentage
from tillsight.core.sql import AnySelect
from tillsight.inventory.models import StockMovement
from tillsight.products.models import Product
from tillsight.reports.definitions import Column, ReportContext, Row
from tillsight.reports.schemas import ColumnType
from tillsight.rollups.definitions import MONTHLY_PRODUCT_SALES
from tillsight.rollups.models import MonthlyProductSales
from tillsight.rollups.queries import select_product_sales

CATEGORY_NAME = func.coalesce(Product.category, "No category").label("category")


def calculate_gross_profit(row: Row) -> Decimal:
    """Return net sales less cost of goods, over the lines that have a cost."""
    return Decimal(row["costed_net"] - row["cost"])


def calculate_unknown_cost_sales(row: Row) -> Decimal:
    """Return the net sales of the lines that have no cost."""
    return Decimal(row["net"] - row["costed_net"])


UNKNOWN_COST_SALES = Column(
    "unknown_cost_sales",
    "Sales with no cost",
    ColumnType.MONEY,
    formula=lambda row, _: calculate_unknown_cost_sales(row),
    is_cost=True,
)
COST_OF_GOODS = Column(
    "cost",
    "Cost of goods",
    ColumnType.MONEY,
    formula=lambda row, _: row["cost"] if row["costed_line_count"] else None,
    is_cost=True,
)
GROSS_PROFIT = Column(
    "gross_profit",
    "Gross profit",
    ColumnType.MONEY,
    formula=lambda row, _: calculate_gross_profit(row) if row["costed_line_count"] else None,
    is_cost=True,
    is_kpi=True,
)
MARGIN = Column(
    "margin",
    "Margin",
    ColumnType.PERCENT,
    formula=lambda row, _: calculate_percentage(
        calculate_gross_profit(row), whole=row["costed_net"]
    ),
    is_cost=True,
    is_kpi=True,
)


def list_unknown_cost_notes(sums: Row) -> list[str]:
    """Return the note on sales without a cost, if `sums` includes any."""
    if sums["line_count"] == sums["costed_line_count"]:
        return []
    share = calculate_percentage(calculate_unknown_cost_sales(sums), whole=sums["net"])
    subject = f"{share}% of sales" if share and 0 < share <= 100 else "Some sales"
    return [f"{subject} have no known cost. Profit and margin leave those sales out."]


def build_line_sums(sales: Subquery) -> list[Label[Any]]:
    """Return the aggregates of a `select_product_sales` subquery."""
    return [
        func.sum(sales.c.quantity).label("quantity"),
        func.sum(sales.c.turnover).label("turnover"),
        func.sum(sales.c.tax_amount).label("tax"),
        (func.sum(sales.c.turnover) - func.sum(sales.c.tax_amount)).label("net"),
        func.sum(sales.c.costed_net_amount).label("costed_net"),
        func.sum(sales.c.cost_amount).label("cost"),
        func.sum(sales.c.line_count).label("line_count"),
        func.sum(sales.c.costed_line_count).label("costed_line_count"),
    ]


def select_line_totals(context: ReportContext, key: str) -> Subquery:
    """Select `build_line_sums` grouped by the `monthly_product_sales` column named `key`."""
    sales = select_product_sales(
        context.scope, context.date_range, column_names=[key, *MONTHLY_PRODUCT_SALES.measures]
    )
    return select(sales.c[key], *build_line_sums(sales)).group_by(sales.c[key]).subquery()


def select_sales_by_product(context: ReportContext) -> AnySelect:
    totals = select_line_totals(context, "product_id")
    return (
        select(Product.name.label("product"), totals)
        .join_from(totals, Product, Product.id == totals.c.product_id)
        .order_by(totals.c.turnover.desc(), Product.name, Product.sku)
    )


def select_sales_by_category(context: ReportContext) -> AnySelect:
    totals = select_line_totals(context, "product_id")
    sums = [
        func.sum(column).label(column.name) for column in totals.c if column.name != "product_id"
    ]
    return (
        select(CATEGORY_NAME, *sums)
        .join_from(totals, Product, Product.id == totals.c.product_id)
        .group_by(CATEGORY_NAME)
        .order_by(func.sum(totals.c.turnover).desc(), CATEGORY_NAME)
    )


def build_assortment_filter(scope: BranchScope) -> ColumnElement[bool]:
    """Select the products that the branches in `scope` have sold or stocked; all if unlimited."""
    business_filter = Product.business_id == scope.business.id
    if scope.branch_ids is None:
        return business_filter
    product_ids = (
        select(model.product_id).where(scope.build_filter(model.business_id, model.branch_id))
        for model in (MonthlyProductSales, StockMovement)
    )
    return and_(business_filter, Product.id.in_(union(*product_ids)))
