"""The types from which a report is defined."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import KW_ONLY, dataclass, field
from decimal import Decimal
from typing import Any

from sqlalchemy.orm import Session

from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business
from tillsight.businesses.periods import DateRange
from tillsight.reports.schemas import ChartType, ColumnType, ParamDef, ReportCategory, ReportIcon

ROW_LIMIT = 5000
IS_SUBTOTAL_KEY = "is_subtotal"
SUMMED_TYPES = (ColumnType.INTEGER, ColumnType.QUANTITY, ColumnType.MONEY)

Row = Mapping[str, Any]
Formula = Callable[[Row, Row], Decimal | None]
"""Calculates a cell from its row and the sums of all rows. The totals row passes the sums twice."""


@dataclass(frozen=True)
class Column:
    key: str
    label: str
    type: ColumnType = ColumnType.TEXT
    _: KW_ONLY
    formula: Formula | None = None
    note: str | None = None
    is_additive: bool = True
    is_kpi: bool = False
    is_cost: bool = False
    """The column is omitted unless `profit.view` covers every branch of the run."""

    @property
    def has_total(self) -> bool:
        return self.is_additive and (self.type in SUMMED_TYPES or self.formula is not None)


@dataclass(frozen=True)
class Chart:
    type: ChartType
    label: Column
    values: Sequence[Column]
    series: Column | None = None


@dataclass(frozen=True, kw_only=True)
class ReportContext:
    db: Session
    scope: BranchScope
    date_range: DateRange
    parameters: Mapping[str, str]

    @property
    def business(self) -> Business:
        return self.scope.business


@dataclass
class ReportData:
    rows: Sequence[Row]
    notes: list[str] = field(default_factory=list)
    sums: Row | None = None
    """The sums of all rows, including omitted ones. None means the sums of `rows`."""
    omitted_row_count: int = 0

    @property
    def row_count(self) -> int:
        return len(self.rows) + self.omitted_row_count


@dataclass(frozen=True, kw_only=True)
class Report:
    id: str
    category: ReportCategory
    title: str
    description: str
    icon: ReportIcon
    query: Callable[[ReportContext], ReportData]
    columns: Sequence[Column]
    chart: Chart | None = None
    params: Sequence[ParamDef] = ()
    note: str | None = None
    permissions: Sequence[PermissionCode] = ()
    """Required in addition to `report.run`."""
    has_date_range: bool = True
    has_branch_filter: bool = True
    """False for records without a branch, which require an all-branches grant."""
    uses_till_data: bool = True
    """True when a silent till can make the result incomplete."""
