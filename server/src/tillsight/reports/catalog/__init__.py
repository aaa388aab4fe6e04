"""All reports in display order. Each module holds definitions beside their query functions."""

from tillsight.core.errors import NotFoundError
from tillsight.reports.catalog import (
    branches,
    customers,
    products,
    profit,
    purchases,
    sales_breakdowns,
    sales_over_time,
    staff_activity,
    stock,
)
from tillsight.reports.definitions import Report

REPORTS = [
    *sales_over_time.REPORTS,
    *sales_breakdowns.REPORTS,
    *staff_activity.REPORTS,
    *customers.REPORTS,
    *products.REPORTS,
    *branches.REPORTS,
    *stock.REPORTS,
    *purchases.REPORTS,
    *profit.REPORTS,
]
REPORTS_BY_ID = {report.id: report for report in REPORTS}


def get_report(report_id: str) -> Report:
    if report_id not in REPORTS_BY_ID:
        raise NotFoundError(f"report not found (id={report_id!r})")
    return REPORTS_BY_ID[report_id]
