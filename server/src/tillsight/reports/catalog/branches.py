"""Branch reports."""

from dataclasses import replace
from decimal import Decimal

from sqlalchemy import Numeric, cast, func, select

from tillsight.auth.permissions import PermissionCode
from tillsight.businesses.models import Branch, DiningTable, Till
from tillsight.core.money import calculate_percentage
from tillsight.reports import columns, queries
from tillsight.reports.definitions import Chart, Column, Report, ReportContext, ReportData, Row
from tillsight.reports.parameters import INTERVAL_PARAM, get_interval
from tillsight.reports.schemas import ChartType, ColumnType, ReportCategory, ReportIcon
from tillsight.reservations.models import Reservation, ReservationStatus
from tillsight.rollups.models import DailySales
from tillsight.sales.models import Receipt

SECONDS_PER_MINUTE = 60
RESERVATION_LABELS = {
    ReservationStatus.SEATED: "Seated",
    ReservationStatus.CANCELLED: "Cancelled",
    ReservationStatus.NO_SHOW: "No-shows",
    ReservationStatus.BOOKED: "Still booked",
}

TABLE = Column("table", "Table")
RESERVATION_COUNT = Column("reservation_count", "Reservations", ColumnType.INTEGER, is_kpi=True)


def query_branch_comparison(context: ReportContext) -> ReportData:
    statement = queries.select_sales_totals(
        context, DailySales.branch_id, extra_figures=["discounts", "refunds"]
    )
    names = queries.load_branch_names(context)
    rows = queries.fill_gaps(queries.fetch_rows(context, statement), branch_id=list(names))
    rows.sort(key=lambda row: -row["turnover"])
    return ReportData([{**row, "branch": names[row["branch_id"]]} for row in rows])


def query_branch_trend(context: ReportContext) -> ReportData:
    interval = get_interval(context)
    period_start = queries.build_period_start(interval, DailySales.business_date)
    statement = queries.select_sales_totals(context, period_start, DailySales.branch_id)
    names = queries.load_branch_names(context)
    rows = [
        {**row, "branch": names[row["branch_id"]]} for row in queries.fetch_rows(context, statement)
    ]
    return ReportData(queries.fill_periods(context, rows, interval, branch=list(names.values())))


def query_till_performance(context: ReportContext) -> ReportData:
    totals = queries.select_till_totals(context, "branch_id", "till_id")
    till_name = func.coalesce(Till.name, "Imported sales")
    statement = (
        select(func.concat(till_name, ", ", Branch.name).label("till"), totals)
        .join_from(totals, Branch, Branch.id == totals.c.branch_id)
        .outerjoin(Till, Till.id == totals.c.till_id)
        .order_by(totals.c.turnover.desc(), Branch.name, Till.name)
    )
    return queries.fetch_data(context, statement)


def query_table_turnover(context: ReportContext) -> ReportData:
    duration = func.sum(Receipt.closed_at - Receipt.opened_at).filter(queries.IS_SALE)
    minutes = cast(func.extract("epoch", duration), Numeric) / SECONDS_PER_MINUTE
    totals = (
        queries.select_receipt_totals(Receipt.table_id)
        .add_columns(
            func.sum(Receipt.guest_count).filter(queries.IS_SALE).label("guest_count"),
            minutes.label("minutes"),
        )
        .where(queries.build_receipt_filter(context), Receipt.table_id.is_not(None))
        .subquery()
    )
    statement = (
        select(func.concat(DiningTable.name, ", ", Branch.name).label("table"), totals)
        .join_from(totals, DiningTable, DiningTable.id == totals.c.table_id)
        .join(Branch, Branch.id == DiningTable.branch_id)
        .order_by(totals.c.turnover.desc(), Branch.name, DiningTable.name)
    )
    return queries.fetch_data(context, statement)


def query_reservation_outcomes(context: ReportContext) -> ReportData:
    statement = (
        select(
            Branch.name.label("branch"),
            func.count().label("reservation_count"),
            *(
                func.count().filter(Reservation.status == status).label(status.value)
                for status in RESERVATION_LABELS
            ),
        )
        .join_from(Reservation, Branch, Branch.id == Reservation.branch_id)
        .where(
            context.scope.build_filter(Reservation.business_id, Reservation.branch_id),
            queries.build_time_filter(context, Reservation.at),
        )
        .group_by(Branch.id)
        .order_by(func.count().desc(), Branch.name)
    )
    return queries.fetch_data(context, statement)


def calculate_no_show_rate(row: Row, _: Row) -> Decimal | None:
    no_show_count = Decimal(row[ReservationStatus.NO_SHOW])
    return calculate_percentage(no_show_count, whole=no_show_count + row[ReservationStatus.SEATED])


REPORTS = [
    Report(
        id="branch-comparison",
        category=ReportCategory.BRANCH,
        title="Branch comparison",
        description="Your branches side by side",
        icon=ReportIcon.SHOP,
        query=query_branch_comparison,
        columns=[
            columns.BRANCH,
            *columns.SALES_COLUMNS,
            columns.TURNOVER_SHARE,
            columns.DISCOUNTS,
            columns.REFUNDS,
        ],
        chart=Chart(ChartType.RANKING, columns.BRANCH, [columns.TURNOVER]),
    ),
    Report(
        id="branch-trend",
        category=ReportCategory.BRANCH,
        title="Branch trend",
        description="Each branch’s turnover over time",
        icon=ReportIcon.TREND,
        params=[INTERVAL_PARAM],
        query=query_branch_trend,
        columns=[columns.PERIOD, columns.BRANCH, columns.TURNOVER, columns.RECEIPT_COUNT],
        chart=Chart(ChartType.LINE, columns.PERIOD, [columns.TURNOVER], series=columns.BRANCH),
    ),
    Report(
        id="till-performance",
        category=ReportCategory.BRANCH,
        title="Till performance",
        description="Turnover and receipts for each till",
        icon=ReportIcon.RECEIPT,
        query=query_till_performance,
        columns=[columns.TILL, *columns.SALES_COLUMNS, columns.TURNOVER_SHARE],
        chart=Chart(ChartType.RANKING, columns.TILL, [columns.TURNOVER]),
    ),
    Report(
        id="table-turnover",
        category=ReportCategory.BRANCH,
        title="Table turnover",
        description="Sittings, length of stay and spend per table",
        icon=ReportIcon.CLOCK,
        query=query_table_turnover,
        columns=[
            TABLE,
            replace(columns.RECEIPT_COUNT, label="Sittings"),
            columns.SPENT,
            Column(
                "average_stay",
                "Average stay",
                ColumnType.DURATION,
                formula=columns.build_ratio_formula("minutes", "receipt_count"),
                is_kpi=True,
            ),
            Column("guest_count", "Guests", ColumnType.INTEGER),
            replace(columns.AVERAGE_RECEIPT, is_kpi=False),
        ],
        chart=Chart(ChartType.RANKING, TABLE, [columns.SPENT]),
        note="Only receipts with a table are counted. Each sale is one sitting.",
    ),
    Report(
        id="reservation-outcomes",
        category=ReportCategory.BRANCH,
        title="Reservation outcomes",
        description="Seated, cancelled and no-shows",
        icon=ReportIcon.CALENDAR,
        permissions=[PermissionCode.DOC_VIEW],
        uses_till_data=False,
        query=query_reservation_outcomes,
        columns=[
            columns.BRANCH,
            RESERVATION_COUNT,
            *(Column(key, label, ColumnType.INTEGER) for key, label in RESERVATION_LABELS.items()),
            Column(
                "no_show_rate",
                "No-show rate",
                ColumnType.PERCENT,
                formula=calculate_no_show_rate,
                is_kpi=True,
            ),
        ],
        chart=Chart(ChartType.RANKING, columns.BRANCH, [RESERVATION_COUNT]),
        note="The no-show rate leaves out reservations that are cancelled or still booked.",
    ),
]
