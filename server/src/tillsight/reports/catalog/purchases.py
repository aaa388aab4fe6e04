"""Inventory reports on supplier documents. Their amounts are costs."""

from sqlalchemy import and_, func, or_, select

from tillsight.auth.permissions import PermissionCode
from tillsight.documents.enums import (
    ACCEPTED_STATUSES,
    CounterpartyType,
    DocumentKind,
    DocumentStatus,
)
from tillsight.documents.models import Document, DocumentLine
from tillsight.reports import columns, queries
from tillsight.reports.definitions import Chart, Column, Report, ReportContext, ReportData
from tillsight.reports.schemas import ChartType, ColumnType, ReportCategory, ReportIcon

PERMISSIONS = (PermissionCode.DOC_VIEW, PermissionCode.PROFIT_VIEW)

SUPPLIER = Column("supplier", "Supplier")
PURCHASES = Column("purchases", "Purchases", ColumnType.MONEY, is_kpi=True)

IS_APPROVED_INVOICE = and_(
    Document.kind == DocumentKind.SUPPLIER_INVOICE, Document.status.in_(ACCEPTED_STATUSES)
)
IS_SUPPLIER_RETURN = and_(
    Document.kind == DocumentKind.RETURN,
    Document.counterparty_type == CounterpartyType.SUPPLIER,
    Document.status != DocumentStatus.REJECTED,
)


def query_purchases_by_supplier(context: ReportContext) -> ReportData:
    supplier = func.max(Document.counterparty).label("supplier")
    currency = queries.build_document_currency(context)
    net_amount = func.sum(Document.signed_net_amount)
    statement = (
        select(
            supplier,
            currency,
            func.coalesce(net_amount, 0).label("purchases"),
            func.count().filter(IS_APPROVED_INVOICE).label("invoice_count"),
            func.coalesce(net_amount.filter(IS_APPROVED_INVOICE), 0).label("invoiced"),
            func.coalesce(-net_amount.filter(IS_SUPPLIER_RETURN), 0).label("returned"),
        )
        .where(
            context.scope.build_filter(Document.business_id, Document.branch_id),
            queries.build_date_filter(context, Document.date),
            or_(IS_APPROVED_INVOICE, IS_SUPPLIER_RETURN),
        )
        .group_by(Document.counterparty_key, currency)
        .order_by(currency, net_amount.desc().nulls_last(), supplier)
    )
    return ReportData(queries.fetch_rows(context, statement))


def query_supplier_price_changes(context: ReportContext) -> ReportData:
    # An invoice with several lines for one item counts with the highest of their prices.
    price = func.max(DocumentLine.unit_price)
    previous_price = func.lag(price).over(
        partition_by=DocumentLine.item_key, order_by=(Document.date, Document.id)
    )
    prices = (
        select(
            func.max(DocumentLine.product_name).label("product"),
            Document.counterparty.label("supplier"),
            Document.date,
            queries.build_document_currency(context),
            previous_price.label("old_price"),
            price.label("new_price"),
        )
        .join_from(DocumentLine, Document)
        .where(
            context.scope.build_filter(Document.business_id, Document.branch_id),
            Document.date <= context.date_range.end,
            IS_APPROVED_INVOICE,
            DocumentLine.unit_price > 0,
        )
        .group_by(DocumentLine.item_key, Document.id)
        .subquery()
    )
    statement = (
        select(prices)
        .where(
            queries.build_date_filter(context, prices.c.date),
            prices.c.new_price != prices.c.old_price,
        )
        .order_by(prices.c.date.desc(), prices.c.supplier, prices.c.product)
    )
    return queries.fetch_data(context, statement)


REPORTS = [
    Report(
        id="purchases-by-supplier",
        category=ReportCategory.INVENTORY,
        title="Purchases by supplier",
        description="What you bought from whom",
        icon=ReportIcon.TRUCK,
        permissions=PERMISSIONS,
        uses_till_data=False,
        query=query_purchases_by_supplier,
        columns=[
            SUPPLIER,
            PURCHASES,
            Column("invoice_count", "Invoices", ColumnType.INTEGER, is_kpi=True),
            Column("invoiced", "Invoiced", ColumnType.MONEY),
            Column("returned", "Returned", ColumnType.MONEY),
            columns.CURRENCY,
        ],
        chart=Chart(ChartType.RANKING, SUPPLIER, [PURCHASES]),
        note="Purchases are approved supplier invoices before tax, less returns to suppliers.",
    ),
    Report(
        id="supplier-price-changes",
        category=ReportCategory.INVENTORY,
        title="Supplier price changes",
        description="What got dearer or cheaper to buy",
        icon=ReportIcon.TREND,
        permissions=PERMISSIONS,
        uses_till_data=False,
        query=query_supplier_price_changes,
        columns=[
            columns.PRODUCT,
            *columns.PRICE_CHANGE_COLUMNS,
            SUPPLIER,
            columns.DATE,
            columns.CURRENCY,
        ],
        note="Each price is before tax, against the supplier’s previous approved invoice.",
    ),
]
