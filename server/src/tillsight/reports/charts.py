"""The chart description of a result."""

from collections.abc import Sequence
from decimal import Decimal

from tillsight.core.money import ZERO, calculate_percentage
from tillsight.reports.definitions import Chart, Column, Row
from tillsight.reports.schemas import ChartType, DonutSlice, ReportChart

MAX_SLICE_COUNT = 6


def build_chart(
    chart: Chart, *, columns: Sequence[Column], rows: Sequence[Row], sums: Row
) -> ReportChart:
    keys = [column.key for column in columns]
    return ReportChart(
        type=chart.type,
        label_column=keys.index(chart.label.key),
        value_columns=[keys.index(column.key) for column in chart.values],
        series_column=keys.index(chart.series.key) if chart.series else None,
        slices=_build_slices(chart, rows, sums) if chart.type is ChartType.DONUT else [],
    )


def _build_slices(chart: Chart, rows: Sequence[Row], sums: Row) -> list[DonutSlice]:
    """Return a slice per row. The last slice sums the rows that exceed MAX_SLICE_COUNT."""
    value_key = chart.values[0].key
    entries: list[tuple[str, Decimal]] = [(row[chart.label.key], row[value_key]) for row in rows]
    if len(entries) > MAX_SLICE_COUNT:
        entries = entries[: MAX_SLICE_COUNT - 1]
        entries.append(("All others", sums[value_key] - sum(value for _, value in entries)))
    positive_sum = sum((value for _, value in entries if value > 0), ZERO)
    return [
        DonutSlice(
            label=label,
            value=value,
            share_percent=calculate_percentage(value, whole=positive_sum) if value > 0 else None,
        )
        for label, value in entries
    ]
