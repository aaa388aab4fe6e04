"""Execution of a report's query and assembly of its result."""

from collections.abc import Sequence
from uuid import UUID

from tillsight.auth.scope import BranchScope
from tillsight.businesses.service import list_branches
from tillsight.core.clock import get_current_time
from tillsight.live.tills import list_silent_tills
from tillsight.reports.cells import format_row, format_totals
from tillsight.reports.charts import build_chart
from tillsight.reports.columns import CURRENCY, PERIOD, PERIOD_COLUMNS
from tillsight.reports.definitions import (
    IS_SUBTOTAL_KEY,
    ROW_LIMIT,
    Column,
    Report,
    ReportContext,
    ReportData,
    Row,
)
from tillsight.reports.parameters import get_interval, get_row_limit
from tillsight.reports.pickers import get_picker_item
from tillsight.reports.product_sales import MARGIN, list_unknown_cost_notes
from tillsight.reports.queries import sum_rows
from tillsight.reports.schemas import Cell, ParamDef, ParameterLabel, ParamType, ReportResult


def build_result(
    report: Report, context: ReportContext, *, include_cost_columns: bool
) -> ReportResult:
    currency = context.business.currency
    columns = [
        PERIOD_COLUMNS[get_interval(context)] if column is PERIOD else column
        for column in report.columns
        if include_cost_columns or not column.is_cost
    ]
    data = report.query(context)
    sums = data.sums or sum_rows(data.rows)
    rows = data.rows[: get_row_limit(context)]
    total_rows = _build_total_rows(data.rows, columns, sums, currency)
    chart = None
    # Amounts in different currencies cannot share an axis.
    if report.chart and rows and len(total_rows) <= 1:
        chart = build_chart(report.chart, columns=columns, rows=rows, sums=sums)
    return ReportResult(
        report_id=report.id,
        title=report.title,
        business_name=context.business.name,
        generated_at=get_current_time(),
        from_date=context.date_range.start if report.has_date_range else None,
        to_date=context.date_range.end if report.has_date_range else None,
        branch_label=_build_branch_label(context) if report.has_branch_filter else None,
        parameter_labels=[_build_parameter_label(context, param) for param in report.params],
        columns=[column.label for column in columns],
        column_types=[column.type for column in columns],
        currency=currency,
        currency_column=columns.index(CURRENCY) if CURRENCY in columns else None,
        rows=[format_row(row, columns=columns, sums=sums, currency=currency) for row in rows],
        subtotal_rows=[index for index, row in enumerate(rows) if row.get(IS_SUBTOTAL_KEY)],
        totals=total_rows[0] if total_rows else None,
        other_currency_totals=total_rows[1:],
        kpi_columns=[
            index for index, column in enumerate(columns) if column.is_kpi and len(total_rows) == 1
        ],
        chart=chart,
        notes=_list_notes(report, context, data, columns, sums),
        row_count=data.row_count,
        row_limit=ROW_LIMIT,
        is_cut=len(rows) == ROW_LIMIT < data.row_count,
    )


def _build_total_rows(
    rows: Sequence[Row], columns: Sequence[Column], sums: Row, business_currency: str
) -> list[list[Cell]]:
    """Return one totals row per currency, starting with the business's."""
    if not any(column.has_total for column in columns):
        return []
    if CURRENCY not in columns or not rows:
        return [format_totals(sums, columns=columns, currency=business_currency)]
    currencies = {row[CURRENCY.key] for row in rows}
    return [
        format_totals(
            sum_rows([row for row in rows if row[CURRENCY.key] == currency]),
            columns=columns,
            currency=currency,
        )
        for currency in sorted(currencies, key=lambda code: (code != business_currency, code))
    ]


def _list_notes(
    report: Report, context: ReportContext, data: ReportData, columns: Sequence[Column], sums: Row
) -> list[str]:
    notes = []
    if report.uses_till_data and (
        tills := list_silent_tills(context.db, scope=context.scope, date_range=context.date_range)
    ):
        names = ", ".join(f"{till.name} ({till.branch_name})" for till in tills)
        notes.append(f"These figures may be incomplete: no recent contact with {names}.")
    if MARGIN in columns:
        notes += list_unknown_cost_notes(sums)
    if (limit := get_row_limit(context)) < min(ROW_LIMIT, data.row_count):
        notes.append(f"Showing the top {limit} of {data.row_count:,}. The total covers them all.")
    fixed_notes = [report.note, *(column.note for column in columns)]
    return [*notes, *data.notes, *filter(None, fixed_notes)]


def _build_branch_label(context: ReportContext) -> str:
    if context.scope.branch_ids is None:
        return "All branches"
    return ", ".join(branch.name for branch in list_branches(context.db, scope=context.scope))


def _build_parameter_label(context: ReportContext, param: ParamDef) -> ParameterLabel:
    value = context.parameters[param.name]
    if param.type is ParamType.CHOICE:
        text = next(option.label for option in param.options if option.value == value)
    else:
        # The user's access to the item was checked when the run was created.
        scope = BranchScope(context.business)
        item = get_picker_item(context.db, scope=scope, param_type=param.type, item_id=UUID(value))
        text = item.name
    return ParameterLabel(label=param.label, value=text)
