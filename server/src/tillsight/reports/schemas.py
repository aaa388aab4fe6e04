from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from tillsight.auth.permissions import PermissionCode
from tillsight.core.pagination import Page
from tillsight.core.schemas import DateInput, DecimalString, Schema, ShortText

Cell = str | int | None


class ReportCategory(StrEnum):
    SALES = "sales"
    CUSTOMER = "customer"
    PRODUCT = "product"
    BRANCH = "branch"
    INVENTORY = "inventory"
    PROFIT_LOSS = "profit_loss"


class ReportIcon(StrEnum):
    CALENDAR = "calendar"
    CLOCK = "clock"
    PEOPLE = "people"
    PAYMENT = "payment"
    PERCENT = "percent"
    RECEIPT = "receipt"
    REPEAT = "repeat"
    WARNING = "warning"
    TREND = "trend"
    TAG = "tag"
    CATEGORY = "category"
    SHOP = "shop"
    BOX = "box"
    TRUCK = "truck"


class ParamType(StrEnum):
    CHOICE = "choice"
    PRODUCT = "product"
    CUSTOMER = "customer"


class ParamOption(Schema):
    value: str
    label: str


class ParamDef(Schema):
    name: str
    type: ParamType
    required: bool
    label: str
    default: str | None
    options: list[ParamOption] = Field(description="Empty unless `type` is choice.")


class ReportDef(Schema):
    id: str
    category: ReportCategory
    title: str
    description: str
    icon: ReportIcon
    has_date_range: bool
    has_branch_filter: bool
    permissions: list[PermissionCode] = Field(description="Required in addition to `report.run`.")
    params: list[ParamDef]


class ReportPage(Page[ReportDef]):
    pass


class PickerItem(Schema):
    id: UUID
    name: str
    code: str = Field(description="The product's SKU or the customer's number.")


class PickerPage(Page[PickerItem]):
    pass


class ColumnType(StrEnum):
    """The format of a column's cells. Any cell can be null.

    text: a string. ordered_text: a string that sorts by row order, such as a weekday.
    integer: a number. duration: a number of minutes.
    quantity, money, percent (12.5 is 12.5%): decimal strings.
    unit_price: money that can have more decimals than its currency.
    date, week, month: the ISO date of the first day. datetime: an ISO timestamp.
    """

    TEXT = "text"
    ORDERED_TEXT = "ordered_text"
    INTEGER = "integer"
    QUANTITY = "quantity"
    MONEY = "money"
    UNIT_PRICE = "unit_price"
    PERCENT = "percent"
    DATE = "date"
    WEEK = "week"
    MONTH = "month"
    DATETIME = "datetime"
    DURATION = "duration"


class ChartType(StrEnum):
    """bar: a vertical bar per row. ranking: horizontal bars for the first rows."""

    BAR = "bar"
    RANKING = "ranking"
    LINE = "line"
    DONUT = "donut"
    HEAT_MAP = "heat_map"


class DonutSlice(Schema):
    label: str
    value: DecimalString
    share_percent: DecimalString | None = Field(
        description="Null when `value` is not positive: list the slice but do not draw it."
    )


class ReportChart(Schema):
    type: ChartType
    label_column: int = Field(description="The x axis, or the label of a ranking bar.")
    value_columns: list[int] = Field(description="One series each. Only a line has several.")
    series_column: int | None = Field(
        description="Each distinct cell of this column is one line, or one row of a heat map."
    )
    slices: list[DonutSlice] = Field(description="At most six. Empty unless `type` is donut.")


class ParameterLabel(Schema):
    label: str
    value: str


class ReportResult(Schema):
    from_date: date | None = Field(alias="from")
    to_date: date | None = Field(alias="to")
    branch_label: str | None = Field(description="Null when the report has no branch filter.")
    parameter_labels: list[ParameterLabel]
    report_id: str
    title: str
    business_name: str
    generated_at: datetime
    columns: list[str]
    column_types: list[ColumnType]
    currency: str
    currency_column: int | None = Field(
        description="The column with each row's currency code, which overrides `currency`."
    )
    rows: list[list[Cell]]
    subtotal_rows: list[int] = Field(description="The indexes of the `rows` to emphasize.")
    totals: list[Cell] | None = Field(
        description="Covers all `rowCount` rows. The first cell is null: show a label there."
    )
    other_currency_totals: list[list[Cell]] = Field(
        description="One more totals row for each further currency in `currencyColumn`."
    )
    kpi_columns: list[int] = Field(description="The cells of `totals` to show as cards.")
    chart: ReportChart | None
    notes: list[str]
    row_count: int = Field(description="The number of rows before any limit.")
    row_limit: int
    is_cut: bool = Field(description="True when rows past `rowLimit` were dropped.")


class ReportRunInput(Schema):
    from_date: DateInput | None = Field(
        default=None, alias="from", description="Default: 29 days before `to`."
    )
    to_date: DateInput | None = Field(default=None, alias="to", description="Default: today.")
    branch_id: UUID | None = None
    parameters: dict[ShortText, ShortText | int | None] | None = Field(default=None, max_length=20)


class ReportRunStatus(StrEnum):
    QUEUED = "queued"
    COMPLETED = "completed"
    FAILED = "failed"


class ReportRunReference(Schema):
    id: UUID
    status: ReportRunStatus


class ReportRunItem(ReportRunReference):
    result: ReportResult | None = Field(description="Null unless `status` is completed.")
