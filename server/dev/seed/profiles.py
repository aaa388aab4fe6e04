"""The demo businesses and the trading pattern of each branch."""

from dataclasses import dataclass

from dev.seed.menus import CAFE_MENU, DELI_MENU, KISSATEN_MENU, RESTAURANT_MENU, MenuItem
from tillsight.businesses.schemas import BusinessInput


@dataclass(frozen=True, kw_only=True)
class BranchProfile:
    name: str
    code: str
    menu: tuple[MenuItem, ...]
    daily_receipt_count: int
    hour_weights: dict[int, int]
    weekday_factors: tuple[float, ...]
    staff_names: tuple[str, ...]
    till_names: tuple[str, ...] = ("Till 1",)
    table_count: int = 0
    max_line_count: int = 3
    has_standing_order: bool = False
    """Bills a wholesale order when each business day starts, so no day begins without sales."""


@dataclass(frozen=True)
class BusinessProfile:
    business_input: BusinessInput
    branches: tuple[BranchProfile, ...]


RESTAURANT_HOURS = dict(enumerate([3, 11, 14, 8, 3, 3, 6, 12, 17, 15, 9, 4], start=11))
SHOP_HOURS = dict(enumerate([4, 6, 8, 10, 14, 12, 8, 8, 11, 13, 8, 3], start=8))
STATION_HOURS = dict(
    enumerate([1, 1, 1, 1, 1, 4, 9, 18, 22, 14, 9, 9, 14, 13, 8, 8, 10, 12, 8, 5, 3, 3, 2, 2])
)
WEEKEND_PEAK = (0.72, 0.8, 0.88, 1.0, 1.3, 1.42, 1.05)
WEEKDAY_PEAK = (1.1, 1.15, 1.1, 1.15, 1.1, 0.75, 0.6)

HARBOUR_STREET_GROUP = BusinessProfile(
    BusinessInput(
        name="Harbour Street Group", currency="EUR", time_zone="Europe/Amsterdam", day_start_hour=5
    ),
    (
        BranchProfile(
            name="Harbour Kitchen",
            code="HK",
            menu=RESTAURANT_MENU,
            daily_receipt_count=44,
            hour_weights=RESTAURANT_HOURS,
            weekday_factors=WEEKEND_PEAK,
            staff_names=("Cashier 4", "Waiter 1", "Waiter 3", "Waiter 7"),
            till_names=("Till 1", "Till 2"),
            table_count=12,
            max_line_count=5,
        ),
        BranchProfile(
            name="Old Town Bistro",
            code="OT",
            menu=RESTAURANT_MENU,
            daily_receipt_count=36,
            hour_weights=RESTAURANT_HOURS,
            weekday_factors=WEEKEND_PEAK,
            staff_names=("Cashier 6", "Waiter 2", "Waiter 5"),
            till_names=("Bar", "Terrace"),
            table_count=9,
            max_line_count=4,
        ),
        BranchProfile(
            name="Market Deli",
            code="MD",
            menu=DELI_MENU,
            daily_receipt_count=42,
            hour_weights=SHOP_HOURS,
            weekday_factors=WEEKEND_PEAK,
            staff_names=("Cashier 1", "Cashier 2"),
            max_line_count=4,
            has_standing_order=True,
        ),
        BranchProfile(
            name="Station Café",
            code="SC",
            menu=CAFE_MENU,
            daily_receipt_count=72,
            hour_weights=STATION_HOURS,
            weekday_factors=WEEKDAY_PEAK,
            staff_names=("Barista 1", "Barista 2", "Cashier 9"),
            has_standing_order=True,
        ),
    ),
)

AOI_COFFEE = BusinessProfile(
    BusinessInput(name="Aoi Coffee House", currency="JPY", time_zone="Asia/Tokyo"),
    tuple(
        BranchProfile(
            name=name,
            code=code,
            menu=KISSATEN_MENU,
            daily_receipt_count=daily_receipt_count,
            hour_weights=SHOP_HOURS,
            weekday_factors=WEEKEND_PEAK,
            staff_names=staff_names,
            has_standing_order=True,
        )
        for name, code, daily_receipt_count, staff_names in [
            ("Kichijoji", "KJ", 22, ("Barista 1", "Barista 2")),
            ("Yanaka", "YN", 15, ("Barista 3", "Barista 4")),
        ]
    ),
)

BUSINESS_PROFILES = (HARBOUR_STREET_GROUP, AOI_COFFEE)
