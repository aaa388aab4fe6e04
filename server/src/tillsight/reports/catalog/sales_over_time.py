"""Sales reports by date and time of day. All read the Dashboard's rollups."""

from collections.abc import Sequence
from datetime import date
from functools import partial

from sqlalchemy import Integer, Label, SQLColumnExpression, case, cast, func, select

from tillsight.businesses.periods import DateRange, Period, calculate_period_range
from tillsight.reports import columns, queries
from tillsight.reports.definitions import Chart, Column, Report, ReportContext, ReportData, Row
from tillsight.reports.schemas import ChartType, ColumnType, ReportCategory, ReportIcon
from tillsight.rollups.models import DailySales, HourlySales

WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
NO_TIME = "No time"

WEEKDAY = Column("weekday", "Weekday", ColumnType.ORDERED_TEXT)
HOUR = Column("hour", "Hour", ColumnType.ORDERED_TEXT)


def _build_weekday_name(business_date: SQLColumnExpression[date]) -> Label[str]:
    weekday_number = cast(func.date_part("isodow", business_date), Integer)
    return case(dict(enumerate(WEEKDAY_NAMES, start=1)), value=weekday_number).label("weekday")


def query_sales_by_period(context: ReportContext, *, period: Period) -> ReportData:
    period_start = queries.build_period_start(period, DailySales.business_date)
    statement = queries.select_sales_totals(context, period_start)
    data = ReportData(queries.fill_periods(context, queries.fetch_rows(context, statement), period))
    whole_periods = DateRange(
        calculate_period_range(period, context.date_range.start).start,
        calculate_period_range(period, context.date_range.end).end,
    )
    if whole_periods != context.date_range:
        data.notes.append(f"The first and last {period} count only the days that you chose.")
    return data


def query_sales_by_hour(context: ReportContext) -> ReportData:
    statement = queries.select_sales_totals(context, HourlySales.hour, model=HourlySales)
    rows = queries.fetch_rows(context, statement)
    return ReportData(_fill_hours(context, rows))


def query_sales_by_weekday(context: ReportContext) -> ReportData:
    days = (
        queries.select_sales_totals(context, DailySales.business_date)
        .add_columns(_build_weekday_name(DailySales.business_date))
        .subquery()
    )
    statement = select(
        days.c.weekday,
        func.sum(days.c.turnover).label("turnover"),
        func.sum(days.c.receipt_count).label("receipt_count"),
        func.count().label("day_count"),
    ).group_by(days.c.weekday)
    rows = queries.fetch_rows(context, statement)
    return ReportData(queries.fill_gaps(rows, weekday=WEEKDAY_NAMES))


def query_sales_by_weekday_and_hour(context: ReportContext) -> ReportData:
    weekday = _build_weekday_name(HourlySales.business_date)
    statement = queries.select_sales_totals(context, weekday, HourlySales.hour, model=HourlySales)
    rows = queries.fetch_rows(context, statement)
    return ReportData(_fill_hours(context, rows, weekday=WEEKDAY_NAMES))


def _fill_hours(context: ReportContext, rows: list[Row], **axes: Sequence[object]) -> list[Row]:
    """Label every hour from the first to the last with sales, in business-day order."""
    used_hours = {row["hour"] for row in rows}
    day_hours = context.business.calendar.list_hours()
    indexes = [index for index, hour in enumerate(day_hours) if hour in used_hours]
    hours = day_hours[indexes[0] : indexes[-1] + 1] if indexes else []
    labels: dict[int | None, str] = {hour: f"{hour:02}:00" for hour in hours}
    if None in used_hours:
        labels[None] = NO_TIME
    filled_rows = queries.fill_gaps(rows, **axes, hour=list(labels))
    return [{**row, "hour": labels[row["hour"]]} for row in filled_rows]


def _build_period_report(period: Period) -> Report:
    period_column = columns.PERIOD_COLUMNS[period]
    return Report(
        id=f"sales-by-{period}",
        category=ReportCategory.SALES,
        title=f"Sales by {period}",
        description=f"Turnover and receipts for each {period}",
        icon=ReportIcon.CALENDAR,
        query=partial(query_sales_by_period, period=period),
        columns=[period_column, *columns.SALES_COLUMNS],
        chart=Chart(ChartType.BAR, period_column, [columns.TURNOVER]),
    )


REPORTS = [
    *map(_build_period_report, Period),
    Report(
        id="sales-by-hour",
        category=ReportCategory.SALES,
        title="Sales by hour",
        description="How turnover spreads over the day",
        icon=ReportIcon.CLOCK,
        query=query_sales_by_hour,
        columns=[HOUR, *columns.SALES_COLUMNS, columns.TURNOVER_SHARE],
        chart=Chart(ChartType.BAR, HOUR, [columns.TURNOVER]),
    ),
    Report(
        id="sales-by-weekday",
        category=ReportCategory.SALES,
        title="Sales by weekday",
        description="Your strong and quiet days",
        icon=ReportIcon.CALENDAR,
        query=query_sales_by_weekday,
        columns=[
            WEEKDAY,
            *columns.SALES_COLUMNS,
            Column(
                "average_day",
                "Average day",
                ColumnType.MONEY,
                formula=columns.build_ratio_formula("turnover", "day_count"),
            ),
        ],
        chart=Chart(ChartType.BAR, WEEKDAY, [columns.TURNOVER]),
        note="The average day counts only days with sales.",
    ),
    Report(
        id="sales-by-weekday-and-hour",
        category=ReportCategory.SALES,
        title="Busiest hours",
        description="Weekdays against hours",
        icon=ReportIcon.CLOCK,
        query=query_sales_by_weekday_and_hour,
        columns=[WEEKDAY, HOUR, columns.TURNOVER, columns.RECEIPT_COUNT],
        chart=Chart(ChartType.HEAT_MAP, HOUR, [columns.TURNOVER], series=WEEKDAY),
    ),
]
