"""Sales reports on what staff did: refunds, audit events, cash counts and field orders."""

from dataclasses import replace

from sqlalchemy import func, or_, select, true

from tillsight.auth.permissions import PermissionCode
from tillsight.businesses.models import Branch, StaffMember, Till
from tillsight.documents.enums import DocumentKind, DocumentStatus
from tillsight.documents.models import Document
from tillsight.events.models import AuditEvent, AuditEventType
from tillsight.live.models import Shift
from tillsight.live.shifts import build_shift_totals
from tillsight.reports import columns, queries
from tillsight.reports.definitions import Chart, Column, Report, ReportContext, ReportData
from tillsight.reports.schemas import ChartType, ColumnType, ReportCategory, ReportIcon
from tillsight.sales.enums import ReceiptType
from tillsight.sales.models import Receipt

EVENT_LABELS = {
    AuditEventType.RECEIPT_CANCEL: "Cancelled receipts",
    AuditEventType.LINE_DELETE: "Deleted lines",
    AuditEventType.COMPLIMENTARY: "Complimentary",
    AuditEventType.DISCOUNT: "Discounts",
}

AMOUNT = Column("amount", "Amount", ColumnType.MONEY, is_kpi=True)


def query_refunds(context: ReportContext) -> ReportData:
    statement = (
        queries.select_receipt_list(context)
        .add_columns((-Receipt.total_amount).label("amount"), (-Receipt.cash_amount).label("cash"))
        .where(Receipt.type == ReceiptType.REFUND)
    )
    return queries.fetch_data(context, statement)


def query_events_by_staff(context: ReportContext) -> ReportData:
    amount = func.sum(AuditEvent.amount).label("amount")
    statement = (
        select(
            StaffMember.name.label("staff"),
            Branch.name.label("branch"),
            amount,
            func.count().label("event_count"),
            *(func.count().filter(AuditEvent.type == key).label(key.value) for key in EVENT_LABELS),
        )
        .join_from(AuditEvent, StaffMember, StaffMember.id == AuditEvent.staff_id)
        .join(Branch, Branch.id == AuditEvent.branch_id)
        .where(
            context.scope.build_filter(AuditEvent.business_id, AuditEvent.branch_id),
            queries.build_time_filter(context, AuditEvent.at),
        )
        .group_by(StaffMember.id, Branch.id)
        .order_by(amount.desc(), StaffMember.name, Branch.name)
    )
    return queries.fetch_data(context, statement)


def query_cash_variance(context: ReportContext) -> ReportData:
    # Other receipts do not change the expected cash. A partial index matches this condition.
    has_cash = or_(Receipt.cash_amount != 0, Receipt.cash_tip_amount != 0)
    totals = build_shift_totals(context.business, has_cash)
    statement = (
        select(
            Shift.opened_at,
            Branch.name.label("branch"),
            Till.name.label("till"),
            StaffMember.name.label("staff"),
            totals.c.expected_cash,
            Shift.counted_cash,
            totals.c.cash_difference,
        )
        .join_from(Shift, Till, Till.id == Shift.till_id)
        .join(Branch, Branch.id == Shift.branch_id)
        .outerjoin(StaffMember, StaffMember.id == Shift.staff_id)
        .join(totals, true())
        .where(
            context.scope.build_filter(Shift.business_id, Shift.branch_id),
            queries.build_time_filter(context, Shift.opened_at),
            Shift.closed_at.is_not(None),
            Shift.counted_cash.is_not(None),
        )
        .order_by(Shift.opened_at.desc(), Branch.name, Till.name)
    )
    return queries.fetch_data(context, statement)


def query_field_orders_by_staff(context: ReportContext) -> ReportData:
    currency = queries.build_document_currency(context)
    amount = func.coalesce(func.sum(Document.total), 0).label("amount")
    statement = (
        select(
            func.coalesce(StaffMember.name, queries.NOT_RECORDED).label("staff"),
            currency,
            func.count().label("order_count"),
            amount,
        )
        .outerjoin_from(Document, StaffMember, StaffMember.id == Document.staff_id)
        .where(
            context.scope.build_filter(Document.business_id, Document.branch_id),
            queries.build_date_filter(context, Document.date),
            Document.kind == DocumentKind.ORDER,
            Document.status != DocumentStatus.REJECTED,
            Document.in_field,
        )
        .group_by(StaffMember.id, currency)
        .order_by(currency, amount.desc(), StaffMember.name)
    )
    return ReportData(queries.fetch_rows(context, statement))


REPORTS = [
    Report(
        id="refunds",
        category=ReportCategory.SALES,
        title="Refunds",
        description="Every refund and who gave it",
        icon=ReportIcon.REPEAT,
        query=query_refunds,
        columns=[
            columns.DATE,
            replace(AMOUNT, label="Refunded"),
            Column("cash", "In cash", ColumnType.MONEY, is_kpi=True),
            columns.RECEIPT_NUMBER,
            columns.BRANCH,
            columns.STAFF,
        ],
    ),
    Report(
        id="events-by-staff",
        category=ReportCategory.SALES,
        title="Events by staff",
        description="Who cancelled, deleted and discounted",
        icon=ReportIcon.WARNING,
        permissions=[PermissionCode.EVENT_VIEW],
        query=query_events_by_staff,
        columns=[
            columns.STAFF,
            Column("event_count", "Events", ColumnType.INTEGER, is_kpi=True),
            AMOUNT,
            *(Column(key, label, ColumnType.INTEGER) for key, label in EVENT_LABELS.items()),
            columns.BRANCH,
        ],
        chart=Chart(ChartType.RANKING, columns.STAFF, [AMOUNT]),
    ),
    Report(
        id="cash-variance",
        category=ReportCategory.SALES,
        title="Cash variance",
        description="Counted against expected cash per shift",
        icon=ReportIcon.PAYMENT,
        query=query_cash_variance,
        columns=[
            Column("opened_at", "Shift", ColumnType.DATETIME),
            Column("cash_difference", "Difference", ColumnType.MONEY, is_kpi=True),
            Column("expected_cash", "Expected", ColumnType.MONEY),
            Column("counted_cash", "Counted", ColumnType.MONEY),
            columns.STAFF,
            columns.TILL,
            columns.BRANCH,
        ],
        note="Lists closed shifts whose cash was counted. A negative difference is missing cash.",
    ),
    Report(
        id="field-orders-by-staff",
        category=ReportCategory.SALES,
        title="Field orders by staff",
        description="Orders taken out on the road",
        icon=ReportIcon.TRUCK,
        permissions=[PermissionCode.DOC_VIEW],
        uses_till_data=False,
        query=query_field_orders_by_staff,
        columns=[
            columns.STAFF,
            Column("order_count", "Orders", ColumnType.INTEGER, is_kpi=True),
            AMOUNT,
            columns.CURRENCY,
        ],
        chart=Chart(ChartType.RANKING, columns.STAFF, [AMOUNT]),
        note="Amounts include tax. An order is not turnover until a till closes its receipt.",
    ),
]
