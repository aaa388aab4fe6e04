import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tillsight.businesses.periods import Period
from tillsight.core.pagination import Page
from tillsight.core.schemas import DecimalString, Schema
from tillsight.live.schemas import TillContact

SilentTills = Annotated[
    list[TillContact],
    Field(description="Silent tills whose sales may be missing from the figures."),
]


class TurnoverFigures(Schema):
    turnover: DecimalString
    prev_turnover: DecimalString
    change_percent: DecimalString | None
    receipt_count: int
    average_receipt: DecimalString | None


class TurnoverBreakdown(Schema):
    """gross − discounts − complimentary − refunds = turnover = net + tax."""

    gross: DecimalString
    discounts: DecimalString
    complimentary: DecimalString
    refunds: DecimalString
    tax: DecimalString
    net: DecimalString


class DailySales(Schema):
    date: datetime.date
    turnover: DecimalString
    receipt_count: int


class TurnoverCurve(Schema):
    """Cumulative turnover after each hour of the business day, or each day of a longer period."""

    current: list[DecimalString] = Field(description="Ends at the current hour or day.")
    previous: list[DecimalString]


class PeriodRange(Schema):
    period: Period
    from_date: datetime.date = Field(alias="from")
    to_date: datetime.date = Field(alias="to")


class SalesSummary(TurnoverFigures, PeriodRange):
    branch_id: UUID | None
    cash: DecimalString
    card: DecimalString
    other: DecimalString
    compared_until: datetime.datetime | None = Field(
        description="Set while the period is in progress: comparisons end at this local time."
    )
    last_week_turnover: DecimalString | None = Field(description="Only for period=day.")
    last_week_change_percent: DecimalString | None
    breakdown: TurnoverBreakdown
    days: list[DailySales]
    curve: TurnoverCurve
    silent_tills: SilentTills
    last_sale_date: datetime.date | None = Field(
        description="Set only when the period has no receipts: the latest date that has some."
    )


class BranchSummary(TurnoverFigures):
    branch_id: UUID
    name: str


class BranchSummaryPage(Page[BranchSummary], PeriodRange):
    total: TurnoverFigures
    silent_tills: SilentTills
    compared_until: datetime.datetime | None


class HourlySalesItem(Schema):
    branch_id: UUID | None
    date: datetime.date
    hour: int
    turnover: DecimalString
    receipt_count: int


class HourlySalesPage(Page[HourlySalesItem]):
    untimed_turnover: DecimalString = Field(description="Imported sales without a time.")


class TopProduct(Schema):
    product_id: UUID
    name: str
    quantity: DecimalString
    turnover: DecimalString


class TopProductPage(Page[TopProduct]):
    pass
