"""Sales reports that split turnover by payment, staff, service type and tax."""

from decimal import Decimal

from sqlalchemy import func, select

from tillsight.businesses.models import StaffMember
from tillsight.reports import columns, queries
from tillsight.reports.definitions import Chart, Column, Report, ReportContext, ReportData
from tillsight.reports.product_sales import select_line_totals
from tillsight.reports.schemas import ChartType, ColumnType, ReportCategory, ReportIcon
from tillsight.rollups.models import DailySales
from tillsight.sales.enums import ServiceType

PAYMENT_LABELS = {"cash": "Cash", "card": "Card", "other": "Other"}
SERVICE_TYPE_LABELS = {
    ServiceType.COUNTER: "Counter",
    ServiceType.DINE_IN: "Dine in",
    ServiceType.TAKEAWAY: "Takeaway",
}

PAYMENT_TYPE = Column("payment_type", "Payment type")
SERVICE_TYPE = Column("service_type", "Service")
TAX_RATE = Column("tax_rate", "Tax rate", ColumnType.ORDERED_TEXT)


def query_sales_by_payment_type(context: ReportContext) -> ReportData:
    statement = queries.select_sales_totals(context, extra_figures=list(PAYMENT_LABELS))
    rows = [
        {"payment_type": label, "turnover": totals[key]}
        for totals in queries.fetch_rows(context, statement.having(func.count() > 0))
        for key, label in PAYMENT_LABELS.items()
    ]
    return ReportData(rows)


def query_sales_by_staff(context: ReportContext) -> ReportData:
    totals = queries.select_till_totals(context, "staff_id")
    statement = (
        select(func.coalesce(StaffMember.name, queries.NOT_RECORDED).label("staff"), totals)
        .outerjoin_from(totals, StaffMember, StaffMember.id == totals.c.staff_id)
        .order_by(totals.c.turnover.desc(), StaffMember.name)
    )
    return queries.fetch_data(context, statement)


def query_sales_by_service_type(context: ReportContext) -> ReportData:
    totals = queries.select_till_totals(context, "service_type")
    statement = select(totals).order_by(totals.c.turnover.desc(), totals.c.service_type)
    rows = [
        {**row, "service_type": SERVICE_TYPE_LABELS[row["service_type"]]}
        for row in queries.fetch_rows(context, statement)
    ]
    return ReportData(rows)


def query_tax_summary(context: ReportContext) -> ReportData:
    totals = select_line_totals(context, "tax_rate")
    rows = queries.fetch_rows(context, select(totals).order_by(totals.c.tax_rate))
    return ReportData([{**row, "tax_rate": _format_tax_rate(row["tax_rate"])} for row in rows])


def _format_tax_rate(tax_rate: Decimal | None) -> str:
    return queries.NOT_RECORDED if tax_rate is None else f"{tax_rate.normalize():f}%"


def query_daily_close(context: ReportContext) -> ReportData:
    statement = queries.select_sales_totals(
        context,
        DailySales.business_date.label("date"),
        extra_figures=["tax", "discounts", "refunds", *PAYMENT_LABELS],
    )
    return queries.fetch_data(context, statement.order_by(DailySales.business_date))


REPORTS = [
    Report(
        id="sales-by-payment-type",
        category=ReportCategory.SALES,
        title="Sales by payment type",
        description="Cash, card and other",
        icon=ReportIcon.PAYMENT,
        query=query_sales_by_payment_type,
        columns=[PAYMENT_TYPE, columns.TURNOVER, columns.TURNOVER_SHARE],
        chart=Chart(ChartType.DONUT, PAYMENT_TYPE, [columns.TURNOVER]),
    ),
    Report(
        id="sales-by-staff",
        category=ReportCategory.SALES,
        title="Sales by staff",
        description="Who sold how much",
        icon=ReportIcon.PEOPLE,
        query=query_sales_by_staff,
        columns=[
            columns.STAFF,
            *columns.SALES_COLUMNS,
            Column("tip_amount", "Tips", ColumnType.MONEY),
        ],
        chart=Chart(ChartType.RANKING, columns.STAFF, [columns.TURNOVER]),
        note="Tips are not part of turnover.",
    ),
    Report(
        id="sales-by-service-type",
        category=ReportCategory.SALES,
        title="Sales by service type",
        description="Counter, dine in and takeaway",
        icon=ReportIcon.SHOP,
        query=query_sales_by_service_type,
        columns=[SERVICE_TYPE, *columns.SALES_COLUMNS, columns.TURNOVER_SHARE],
        chart=Chart(ChartType.DONUT, SERVICE_TYPE, [columns.TURNOVER]),
    ),
    Report(
        id="tax-summary",
        category=ReportCategory.SALES,
        title="Tax summary",
        description="Net, tax and gross for each rate",
        icon=ReportIcon.PERCENT,
        query=query_tax_summary,
        columns=[TAX_RATE, columns.NET, columns.TAX, columns.TURNOVER],
        chart=Chart(ChartType.RANKING, TAX_RATE, [columns.TAX]),
    ),
    Report(
        id="daily-close",
        category=ReportCategory.SALES,
        title="Daily close",
        description="Each day’s takings for the books",
        icon=ReportIcon.RECEIPT,
        query=query_daily_close,
        columns=[
            columns.DATE,
            columns.TURNOVER,
            columns.TAX,
            *(Column(key, label, ColumnType.MONEY) for key, label in PAYMENT_LABELS.items()),
            columns.DISCOUNTS,
            columns.REFUNDS,
        ],
        chart=Chart(ChartType.BAR, columns.DATE, [columns.TURNOVER]),
        note="Discounts and refunds are already taken off turnover.",
    ),
]
