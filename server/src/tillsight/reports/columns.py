"""Columns and formulas that several reports share."""

from decimal import Decimal

from tillsight.businesses.periods import Period
from tillsight.core.money import calculate_change_percent, calculate_percentage
from tillsight.reports.definitions import Column, Formula
from tillsight.reports.schemas import ColumnType


def build_ratio_formula(dividend_key: str, divisor_key: str) -> Formula:
    return lambda row, _: (
        Decimal(row[dividend_key]) / row[divisor_key] if row[divisor_key] else None
    )


def build_share_column(key: str) -> Column:
    """Return a column with each row's percentage of the sum of `key`."""
    return Column(
        "share",
        "Share",
        ColumnType.PERCENT,
        formula=lambda row, sums: calculate_percentage(row[key], whole=sums[key]),
    )


PERIOD_COLUMNS = {
    Period.DAY: Column("period", "Date", ColumnType.DATE),
    Period.WEEK: Column("period", "Week", ColumnType.WEEK),
    Period.MONTH: Column("period", "Month", ColumnType.MONTH),
}
# A placeholder for the entry of PERIOD_COLUMNS that the run's `interval` parameter selects.
PERIOD = Column("period", "Period", ColumnType.DATE)
# The amounts of a row are in this column's currency, and each currency has its own totals.
CURRENCY = Column("currency", "Currency")

TIME = Column("time", "Time", ColumnType.DATETIME)
DATE = Column("date", "Date", ColumnType.DATE)
BRANCH = Column("branch", "Branch")
TILL = Column("till", "Till")
STAFF = Column("staff", "Staff")
PRODUCT = Column("product", "Product")
CATEGORY = Column("category", "Category")
RECEIPT_NUMBER = Column("number", "Receipt")

TURNOVER = Column("turnover", "Turnover", ColumnType.MONEY, is_kpi=True)
# The turnover of a subset of receipts. Only a total that equals the Dashboard's is "Turnover".
SPENT = Column("turnover", "Spent", ColumnType.MONEY, is_kpi=True)
TURNOVER_SHARE = build_share_column("turnover")
NET = Column("net", "Net sales", ColumnType.MONEY)
TAX = Column("tax", "Tax", ColumnType.MONEY, is_kpi=True)
DISCOUNTS = Column("discounts", "Discounts", ColumnType.MONEY)
REFUNDS = Column("refunds", "Refunds", ColumnType.MONEY)
QUANTITY_SOLD = Column("quantity", "Sold", ColumnType.QUANTITY, is_kpi=True)
RECEIPT_COUNT = Column("receipt_count", "Receipts", ColumnType.INTEGER, is_kpi=True)
AVERAGE_RECEIPT = Column(
    "average_receipt",
    "Average receipt",
    ColumnType.MONEY,
    formula=build_ratio_formula("turnover", "receipt_count"),
    is_kpi=True,
)
SALES_COLUMNS = (TURNOVER, RECEIPT_COUNT, AVERAGE_RECEIPT)
PRICE_CHANGE_COLUMNS = (
    Column("old_price", "Old price", ColumnType.UNIT_PRICE),
    Column("new_price", "New price", ColumnType.UNIT_PRICE),
    Column(
        "change",
        "Change",
        ColumnType.PERCENT,
        formula=lambda row, _: calculate_change_percent(
            row["new_price"], previous=row["old_price"]
        ),
        is_additive=False,
    ),
)
