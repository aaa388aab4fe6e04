"""Customer reports. A visit is a closed sale that names a customer."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Subquery, and_, case, cast, func, literal, select

from tillsight.businesses.models import Customer
from tillsight.core.sql import AnySelect
from tillsight.reports import columns, queries
from tillsight.reports.definitions import Chart, Column, Report, ReportContext, ReportData
from tillsight.reports.parameters import (
    CUSTOMER_PARAM,
    INTERVAL_PARAM,
    LIMIT_PARAM,
    build_choice_param,
    get_interval,
)
from tillsight.reports.schemas import ChartType, ColumnType, ReportCategory, ReportIcon
from tillsight.sales.models import Receipt

NAMED_CUSTOMERS_NOTE = "Only receipts that name a customer are counted. Each sale is one visit."
# Maps the lowest visit count of each band to its label, in descending order.
VISIT_BANDS = {
    11: "11 or more visits",
    6: "6–10 visits",
    3: "3–5 visits",
    2: "2 visits",
    1: "1 visit",
    0: "Refunds only",
}
ABSENCE_PARAM = build_choice_param(
    "absentDays",
    "Not seen for",
    {str(days): f"Away {days}+ days" for days in (14, 30, 60, 90, 180)},
    default="30",
)
MIN_VISITS_PARAM = build_choice_param(
    "minVisits",
    "Earlier visits",
    {str(count): f"{count}+ visits" for count in (1, 2, 5, 10)},
    default="2",
)

CUSTOMER = Column("customer", "Customer")
VISITS = replace(columns.RECEIPT_COUNT, label="Visits")
LAST_VISIT = Column("last_visit", "Last visit", ColumnType.DATE)
FIRST_VISITS = Column("first_visits", "New customers", ColumnType.INTEGER, is_kpi=True)
REPEAT_VISITS = Column("repeat_visits", "Repeat visits", ColumnType.INTEGER, is_kpi=True)
VISIT_BAND = Column("band", "How often", ColumnType.ORDERED_TEXT)
CUSTOMER_COUNT = Column("customer_count", "Customers", ColumnType.INTEGER, is_kpi=True)

HAS_CUSTOMER = Receipt.customer_id.is_not(None)


def _select_customer_totals(receipt_filter: ColumnElement[bool]) -> Subquery:
    return (
        queries.select_receipt_totals(Receipt.customer_id)
        .add_columns(func.max(Receipt.business_date).filter(queries.IS_SALE).label("last_visit"))
        .where(receipt_filter, HAS_CUSTOMER)
        .subquery()
    )


def _select_ranked_customers(totals: Subquery) -> AnySelect:
    return (
        select(Customer.name.label("customer"), totals)
        .join_from(totals, Customer, Customer.id == totals.c.customer_id)
        .order_by(totals.c.turnover.desc(), Customer.name, Customer.id)
    )


def query_top_customers(context: ReportContext) -> ReportData:
    totals = _select_customer_totals(queries.build_receipt_filter(context))
    return queries.fetch_data(context, _select_ranked_customers(totals))


def query_new_and_returning_customers(context: ReportContext) -> ReportData:
    visit_number = (
        func.count()
        .filter(queries.IS_SALE)
        .over(
            partition_by=Receipt.customer_id,
            order_by=(Receipt.business_date, Receipt.closed_at),
            rows=(None, 0),
        )
    )
    receipts = (
        select(
            Receipt.business_date,
            Receipt.total_amount,
            queries.IS_SALE.label("is_sale"),
            and_(queries.IS_SALE, visit_number == 1).label("is_first"),
        )
        .where(
            queries.build_closed_receipt_filter(context.scope),
            HAS_CUSTOMER,
            Receipt.business_date <= context.date_range.end,
        )
        .subquery()
    )
    interval = get_interval(context)
    period_start = queries.build_period_start(interval, receipts.c.business_date)
    is_first, spending = receipts.c.is_first, func.sum(receipts.c.total_amount)
    statement = (
        select(
            period_start,
            func.count().filter(is_first).label("first_visits"),
            func.count().filter(receipts.c.is_sale, ~is_first).label("repeat_visits"),
            func.coalesce(spending.filter(is_first), 0).label("first_spending"),
            func.coalesce(spending.filter(~is_first), 0).label("repeat_spending"),
        )
        .where(queries.build_date_filter(context, receipts.c.business_date))
        .group_by(period_start)
    )
    rows = queries.fetch_rows(context, statement)
    return ReportData(queries.fill_periods(context, rows, interval))


def query_lapsed_customers(context: ReportContext) -> ReportData:
    totals = _select_customer_totals(queries.build_closed_receipt_filter(context.scope))
    today = context.business.calendar.get_current_date()
    absent_days = cast(literal(today) - totals.c.last_visit, Integer)
    statement = (
        _select_ranked_customers(totals)
        .add_columns(absent_days.label("absent_days"))
        .where(
            absent_days >= int(context.parameters[ABSENCE_PARAM.name]),
            totals.c.receipt_count >= int(context.parameters[MIN_VISITS_PARAM.name]),
        )
    )
    return queries.fetch_data(context, statement)


def query_visit_frequency(context: ReportContext) -> ReportData:
    totals = _select_customer_totals(queries.build_receipt_filter(context))
    band = case(
        *((totals.c.receipt_count >= minimum, label) for minimum, label in VISIT_BANDS.items())
    ).label("band")
    statement = (
        select(
            band,
            func.count().label("customer_count"),
            func.sum(totals.c.receipt_count).label("receipt_count"),
            func.sum(totals.c.turnover).label("turnover"),
        )
        .group_by(band)
        .order_by(func.min(totals.c.receipt_count))
    )
    return queries.fetch_data(context, statement)


def query_customer_history(context: ReportContext) -> ReportData:
    statement = (
        queries.select_receipt_list(context)
        .add_columns(
            case((queries.IS_SALE, "Sale"), else_="Refund").label("type"),
            Receipt.total_amount.label("turnover"),
        )
        .where(Receipt.customer_id == UUID(context.parameters[CUSTOMER_PARAM.name]))
    )
    return queries.fetch_data(context, statement)


REPORTS = [
    Report(
        id="top-customers",
        category=ReportCategory.CUSTOMER,
        title="Top customers",
        description="Ranked by what they spent",
        icon=ReportIcon.PEOPLE,
        params=[LIMIT_PARAM],
        query=query_top_customers,
        columns=[CUSTOMER, columns.SPENT, VISITS, columns.AVERAGE_RECEIPT, LAST_VISIT],
        chart=Chart(ChartType.RANKING, CUSTOMER, [columns.SPENT]),
        note=NAMED_CUSTOMERS_NOTE,
    ),
    Report(
        id="new-and-returning-customers",
        category=ReportCategory.CUSTOMER,
        title="New and returning",
        description="First visits against repeat visits",
        icon=ReportIcon.REPEAT,
        params=[INTERVAL_PARAM],
        query=query_new_and_returning_customers,
        columns=[
            columns.PERIOD,
            FIRST_VISITS,
            REPEAT_VISITS,
            Column("first_spending", "Spent by new", ColumnType.MONEY),
            Column("repeat_spending", "Spent by returning", ColumnType.MONEY),
        ],
        chart=Chart(ChartType.LINE, columns.PERIOD, [FIRST_VISITS, REPEAT_VISITS]),
        note=NAMED_CUSTOMERS_NOTE,
    ),
    Report(
        id="lapsed-customers",
        category=ReportCategory.CUSTOMER,
        title="Lapsed customers",
        description="Regulars who stopped coming",
        icon=ReportIcon.CLOCK,
        params=[ABSENCE_PARAM, MIN_VISITS_PARAM],
        has_date_range=False,
        query=query_lapsed_customers,
        columns=[
            CUSTOMER,
            columns.SPENT,
            VISITS,
            LAST_VISIT,
            Column("absent_days", "Days away", ColumnType.INTEGER, is_additive=False),
        ],
        chart=Chart(ChartType.RANKING, CUSTOMER, [columns.SPENT]),
        note="Visits and spending cover each customer’s whole history.",
    ),
    Report(
        id="visit-frequency",
        category=ReportCategory.CUSTOMER,
        title="Visit frequency",
        description="How often customers come back",
        icon=ReportIcon.REPEAT,
        query=query_visit_frequency,
        columns=[VISIT_BAND, CUSTOMER_COUNT, VISITS, columns.SPENT, columns.TURNOVER_SHARE],
        chart=Chart(ChartType.RANKING, VISIT_BAND, [CUSTOMER_COUNT]),
        note=NAMED_CUSTOMERS_NOTE,
    ),
    Report(
        id="customer-history",
        category=ReportCategory.CUSTOMER,
        title="Customer history",
        description="Every receipt of one customer",
        icon=ReportIcon.RECEIPT,
        params=[CUSTOMER_PARAM],
        query=query_customer_history,
        columns=[
            columns.DATE,
            columns.SPENT,
            columns.RECEIPT_NUMBER,
            Column("type", "Type"),
            columns.BRANCH,
            columns.STAFF,
        ],
    ),
]
