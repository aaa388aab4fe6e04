"""Profit and loss reports. Profit covers only the lines that have a cost."""

from dataclasses import replace
from decimal import Decimal

from sqlalchemy import func, select

from tillsight.auth.permissions import PermissionCode
from tillsight.core.money import calculate_percentage
from tillsight.core.sql import AnySelect
from tillsight.expenses.models import Expense
from tillsight.reports import columns, queries
from tillsight.reports.definitions import (
    IS_SUBTOTAL_KEY,
    Chart,
    Column,
    Report,
    ReportContext,
    ReportData,
    Row,
)
from tillsight.reports.parameters import LIMIT_PARAM
from tillsight.reports.product_sales import (
    COST_OF_GOODS,
    GROSS_PROFIT,
    MARGIN,
    UNKNOWN_COST_SALES,
    calculate_gross_profit,
    calculate_unknown_cost_sales,
    list_unknown_cost_notes,
    select_line_totals,
    select_sales_by_category,
    select_sales_by_product,
)
from tillsight.reports.schemas import ChartType, ColumnType, ReportCategory, ReportIcon

PERMISSIONS = (PermissionCode.PROFIT_VIEW,)

EXPENSES = Column("expenses", "Expenses", ColumnType.MONEY)
NET_PROFIT = Column(
    "net_profit",
    "Net profit",
    ColumnType.MONEY,
    formula=lambda row, _: calculate_net_profit(row),
    is_kpi=True,
)
MARGIN_COLUMNS = (
    GROSS_PROFIT,
    MARGIN,
    columns.TURNOVER,
    columns.NET,
    COST_OF_GOODS,
    UNKNOWN_COST_SALES,
)


def calculate_net_profit(row: Row) -> Decimal:
    return calculate_gross_profit(row) - Decimal(row["expenses"])


def _select_expenses(context: ReportContext) -> AnySelect:
    return select(func.sum(Expense.amount).label("expenses")).where(
        context.scope.build_filter(Expense.business_id, Expense.branch_id),
        queries.build_date_filter(context, Expense.date),
    )


def _list_expense_notes(context: ReportContext) -> list[str]:
    if context.scope.includes_branch(None):
        return []
    return ["Expenses of the whole business count only under All branches."]


def query_expenses_by_category(context: ReportContext) -> ReportData:
    # Categories that differ only in letter case are one, shown in the most frequent spelling.
    category = func.mode().within_group(Expense.category).label("category")
    statement = (
        _select_expenses(context)
        .add_columns(category)
        .group_by(func.lower(Expense.category))
        .order_by(func.sum(Expense.amount).desc(), category)
    )
    return ReportData(queries.fetch_rows(context, statement), _list_expense_notes(context))


def query_profit_and_loss(context: ReportContext) -> ReportData:
    sales = queries.fetch_rows(context, select(select_line_totals(context, "business_id")))
    expenses = query_expenses_by_category(context)
    if not sales and not expenses.rows:
        return ReportData([])
    sums = queries.sum_rows([*sales, *expenses.rows])

    def build_row(label: str, amount: Decimal, *, is_subtotal: bool = False) -> Row:
        share = calculate_percentage(amount, whole=sums["net"])
        return {"line": label, "amount": amount, "share": share, IS_SUBTOTAL_KEY: is_subtotal}

    rows = [
        build_row("Turnover", sums["turnover"]),
        build_row("Tax", -sums["tax"]),
        build_row("Net sales", sums["net"], is_subtotal=True),
    ]
    if unknown_cost_sales := calculate_unknown_cost_sales(sums):
        rows.append(build_row("Sales with no known cost", -unknown_cost_sales))
    rows += [
        build_row("Cost of goods", -sums["cost"]),
        build_row("Gross profit", calculate_gross_profit(sums), is_subtotal=True),
        *(build_row(row["category"], -row["expenses"]) for row in expenses.rows),
        build_row("Total expenses", -sums["expenses"], is_subtotal=True),
        build_row("Net profit", calculate_net_profit(sums), is_subtotal=True),
    ]
    return ReportData(rows, [*list_unknown_cost_notes(sums), *expenses.notes])


def query_profit_by_branch(context: ReportContext) -> ReportData:
    expenses = _select_expenses(context).add_columns(Expense.branch_id).group_by(Expense.branch_id)
    figures = [
        *queries.fetch_rows(context, select(select_line_totals(context, "branch_id"))),
        *queries.fetch_rows(context, expenses),
    ]
    rows = []
    for branch_id, name in [*queries.load_branch_names(context).items(), (None, "Shared expenses")]:
        if branch_figures := [row for row in figures if row["branch_id"] == branch_id]:
            rows.append(queries.sum_rows(branch_figures) | {"branch": name})
    rows.sort(key=calculate_net_profit, reverse=True)
    return ReportData(rows, _list_expense_notes(context))


def query_margin_by_product(context: ReportContext) -> ReportData:
    return _fetch_by_gross_profit(context, select_sales_by_product(context))


def query_margin_by_category(context: ReportContext) -> ReportData:
    return _fetch_by_gross_profit(context, select_sales_by_category(context))


def _fetch_by_gross_profit(context: ReportContext, statement: AnySelect) -> ReportData:
    rows = queries.fetch_rows(context, statement)
    return ReportData(sorted(rows, key=calculate_gross_profit, reverse=True))


REPORTS = [
    Report(
        id="profit-and-loss",
        category=ReportCategory.PROFIT_LOSS,
        title="Profit and loss",
        description="From turnover down to net profit",
        icon=ReportIcon.TREND,
        permissions=PERMISSIONS,
        query=query_profit_and_loss,
        columns=[
            Column("line", "Item", ColumnType.ORDERED_TEXT),
            Column("amount", "Amount", ColumnType.MONEY, is_additive=False),
            Column("share", "Of net sales", ColumnType.PERCENT),
        ],
    ),
    Report(
        id="profit-by-branch",
        category=ReportCategory.PROFIT_LOSS,
        title="Profit by branch",
        description="What each branch earns after costs",
        icon=ReportIcon.SHOP,
        permissions=PERMISSIONS,
        query=query_profit_by_branch,
        columns=[
            columns.BRANCH,
            NET_PROFIT,
            GROSS_PROFIT,
            EXPENSES,
            MARGIN,
            columns.TURNOVER,
            COST_OF_GOODS,
            UNKNOWN_COST_SALES,
        ],
        chart=Chart(ChartType.RANKING, columns.BRANCH, [NET_PROFIT]),
    ),
    Report(
        id="margin-by-product",
        category=ReportCategory.PROFIT_LOSS,
        title="Margin by product",
        description="What each product earns",
        icon=ReportIcon.PERCENT,
        permissions=PERMISSIONS,
        params=[LIMIT_PARAM],
        query=query_margin_by_product,
        columns=[columns.PRODUCT, *MARGIN_COLUMNS],
        chart=Chart(ChartType.RANKING, columns.PRODUCT, [GROSS_PROFIT]),
    ),
    Report(
        id="margin-by-category",
        category=ReportCategory.PROFIT_LOSS,
        title="Margin by category",
        description="What each category earns",
        icon=ReportIcon.CATEGORY,
        permissions=PERMISSIONS,
        query=query_margin_by_category,
        columns=[columns.CATEGORY, *MARGIN_COLUMNS],
        chart=Chart(ChartType.RANKING, columns.CATEGORY, [GROSS_PROFIT]),
    ),
    Report(
        id="expenses-by-category",
        category=ReportCategory.PROFIT_LOSS,
        title="Expenses by category",
        description="Where the money goes",
        icon=ReportIcon.PAYMENT,
        permissions=PERMISSIONS,
        uses_till_data=False,
        query=query_expenses_by_category,
        columns=[
            columns.CATEGORY,
            replace(EXPENSES, is_kpi=True),
            columns.build_share_column("expenses"),
        ],
        chart=Chart(ChartType.DONUT, columns.CATEGORY, [EXPENSES]),
    ),
]
