"""The invented suppliers and trade customers of the demo businesses."""

from dataclasses import dataclass
from typing import NamedTuple

from tillsight.documents.enums import CounterpartyType


class TradeItem(NamedTuple):
    name: str
    unit: str | None
    typical_quantity: int
    base_price: str


@dataclass(frozen=True, kw_only=True)
class TradePartner:
    name: str
    code: str
    tax_rate: int
    items: tuple[TradeItem, ...]
    weekdays_by_branch: dict[str, int]
    """The weekly delivery day (Monday is 0) for each branch code."""
    type: CounterpartyType = CounterpartyType.SUPPLIER
    bank_account: str | None = None
    address_lines: tuple[str, ...] = ()
    sends_e_invoices: bool = False


PARTNERS = (
    TradePartner(
        name="Northshore Seafood",
        code="NS",
        tax_rate=9,
        items=(
            TradeItem("Sea bass, whole", "kg", 40, "12.98"),
            TradeItem("King prawns", "kg", 18, "21.00"),
            TradeItem("Mussels", "kg", 32, "6.50"),
        ),
        weekdays_by_branch={"HK": 4, "OT": 1},
        bank_account="NL00DEMO0417160937",
        address_lines=("Visafslag 12", "1976 CX IJmuiden"),
        sends_e_invoices=True,
    ),
    TradePartner(
        name="Valley Dairy",
        code="VD",
        tax_rate=9,
        items=(
            TradeItem("Whole milk", "litre", 140, "1.12"),
            TradeItem("Butter, unsalted", "kg", 12, "8.40"),
            TradeItem("Aged Gouda", "kg", 9, "13.60"),
        ),
        weekdays_by_branch={"SC": 3, "MD": 0},
        bank_account="NL00DEMO0288215562",
        address_lines=("Polderweg 88", "3441 AB Woerden"),
        sends_e_invoices=True,
    ),
    TradePartner(
        name="Bean & Barrel Roasters",
        code="BB",
        tax_rate=9,
        items=(
            TradeItem("House espresso beans", "kg", 42, "18.50"),
            TradeItem("Decaf beans", "kg", 5, "21.80"),
        ),
        weekdays_by_branch={"SC": 2},
        bank_account="NL00DEMO0644717730",
    ),
    TradePartner(
        name="Greenfield Produce",
        code="GP",
        tax_rate=9,
        items=(
            TradeItem("Vine tomatoes", "kg", 55, "3.20"),
            TradeItem("Potatoes", "kg", 180, "0.95"),
            TradeItem("Salad leaves", "box", 22, "9.80"),
            TradeItem("Lemons", "box", 5, "22.50"),
        ),
        weekdays_by_branch={"HK": 1, "MD": 5},
        bank_account="NL00DEMO0103882214",
        address_lines=("Veilingweg 4", "2675 BR Honselersdijk"),
        sends_e_invoices=True,
    ),
    TradePartner(
        name="City Linen Service",
        code="CL",
        tax_rate=21,
        items=(TradeItem("Tablecloths", None, 70, "1.45"), TradeItem("Napkins", None, 360, "0.22")),
        weekdays_by_branch={"HK": 0},
        bank_account="NL00DEMO0955206148",
    ),
    TradePartner(
        name="Oakridge Butchers",
        code="OB",
        tax_rate=9,
        items=(
            TradeItem("Ribeye, dry-aged", "kg", 30, "38.50"),
            TradeItem("Chicken thighs", "kg", 26, "7.90"),
        ),
        weekdays_by_branch={"OT": 3},
        bank_account="NL00DEMO0731094425",
    ),
    TradePartner(
        name="Canal View Hotel",
        code="CV",
        type=CounterpartyType.CUSTOMER,
        tax_rate=9,
        items=(
            TradeItem("Breakfast pastries", "box", 8, "19.50"),
            TradeItem("Cheese board", None, 4, "32.00"),
        ),
        weekdays_by_branch={"MD": 2},
    ),
    TradePartner(
        name="Dockside Studios",
        code="DS",
        type=CounterpartyType.CUSTOMER,
        tax_rate=9,
        items=(
            TradeItem("Lunch platter", None, 7, "46.00"),
            TradeItem("Lemon tart, whole", None, 3, "28.00"),
        ),
        weekdays_by_branch={"HK": 3},
    ),
    TradePartner(
        name="Musashino Coffee Traders",
        code="MC",
        tax_rate=8,
        items=(
            TradeItem("House blend beans", "kg", 9, "3400"),
            TradeItem("Matcha", "tin", 4, "2200"),
        ),
        weekdays_by_branch={"KJ": 1},
        bank_account="00001234561",
        address_lines=("2-14-6 Nakacho", "Musashino, Tokyo 180-0006"),
        sends_e_invoices=True,
    ),
    TradePartner(
        name="Tama Hills Dairy",
        code="TH",
        tax_rate=8,
        items=(TradeItem("Whole milk", "litre", 40, "260"), TradeItem("Cream", "litre", 6, "1350")),
        weekdays_by_branch={"YN": 3},
        bank_account="00007654329",
    ),
    TradePartner(
        name="Komugi Bakery",
        code="KB",
        tax_rate=8,
        items=(TradeItem("Milk bread", "loaf", 30, "480"),),
        weekdays_by_branch={"KJ": 5},
        bank_account="00002468135",
    ),
    TradePartner(
        name="Hanare Gallery",
        code="HG",
        type=CounterpartyType.CUSTOMER,
        tax_rate=8,
        items=(TradeItem("Drip coffee bags", "box", 6, "1800"),),
        weekdays_by_branch={"YN": 4},
    ),
)
