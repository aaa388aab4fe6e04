"""The products of the demo businesses."""

from dataclasses import dataclass
from decimal import Decimal


@dataclass(frozen=True)
class MenuItem:
    sku: str
    name: str
    category: str
    price: Decimal
    cost: Decimal | None
    tax_rate: Decimal
    weight: int
    """The relative probability of a sale."""


def _build_menu(
    sku_prefix: str, rows: list[tuple[str, str, str, str | None, int, int]]
) -> tuple[MenuItem, ...]:
    return tuple(
        MenuItem(
            sku=f"{sku_prefix}-{number}",
            name=name,
            category=category,
            price=Decimal(price),
            cost=Decimal(cost) if cost else None,
            tax_rate=Decimal(tax_rate),
            weight=weight,
        )
        for number, (name, category, price, cost, tax_rate, weight) in enumerate(rows, start=101)
    )


# Columns: name, category, price, cost, tax rate, weight.
RESTAURANT_MENU = _build_menu(
    "RES",
    [
        ("Grilled sea bass", "Mains", "24.50", "8.70", 9, 14),
        ("Ribeye 250 g", "Mains", "29.00", "13.70", 9, 10),
        ("Mussels and fries", "Mains", "21.00", "6.40", 9, 9),
        ("Wild mushroom risotto", "Mains", "18.50", "4.60", 9, 8),
        ("King prawn linguine", "Mains", "22.00", "7.30", 9, 7),
        ("Catch of the day", "Mains", "26.00", None, 9, 2),
        ("Tomato soup", "Starters", "7.50", "1.40", 9, 7),
        ("Burrata and beetroot", "Starters", "12.50", "4.10", 9, 6),
        ("Oysters, half dozen", "Starters", "19.00", "8.40", 9, 3),
        ("Lemon tart", "Desserts", "9.50", "2.20", 9, 8),
        ("Chocolate fondant", "Desserts", "9.90", "2.50", 9, 6),
        ("House white, bottle", "Wine and beer", "34.00", "9.55", 21, 5),
        ("House red, glass", "Wine and beer", "6.80", "1.70", 21, 11),
        ("Draught pilsner", "Wine and beer", "4.60", "1.05", 21, 12),
        ("Sparkling water", "Soft drinks", "3.80", "0.60", 9, 10),
    ],
)

DELI_MENU = _build_menu(
    "DEL",
    [
        ("Olive oil 500 ml", "Pantry", "9.90", "6.10", 9, 7),
        ("Sourdough loaf", "Bakery", "4.50", "1.60", 9, 18),
        ("Espresso beans 250 g", "Pantry", "8.90", "4.80", 9, 8),
        ("Sea salt flakes", "Pantry", "3.10", "1.50", 9, 3),
        ("Fig jam", "Pantry", "5.20", "2.70", 9, 4),
        ("Aged Gouda 300 g", "Cheese and meat", "8.40", "4.90", 9, 12),
        ("Serrano ham 100 g", "Cheese and meat", "5.90", "3.30", 9, 9),
        ("Marinated olives", "Pantry", "4.30", "2.00", 9, 8),
        ("Fresh tagliatelle", "Pantry", "3.90", "1.70", 9, 7),
        ("Truffle honey", "Pantry", "12.50", "7.40", 9, 1),
        ("Rioja Crianza", "Wine and beer", "13.50", "6.90", 21, 6),
        ("Gift hamper", "Gifts", "45.00", None, 21, 1),
    ],
)

CAFE_MENU = _build_menu(
    "CAF",
    [
        ("Flat white", "Coffee and tea", "3.80", "0.61", 9, 26),
        ("Espresso", "Coffee and tea", "2.80", "0.38", 9, 14),
        ("Oat latte", "Coffee and tea", "4.30", "0.82", 9, 14),
        ("Fresh mint tea", "Coffee and tea", "3.40", "0.35", 9, 7),
        ("Butter croissant", "Bakery", "2.90", "0.85", 9, 15),
        ("Cinnamon bun", "Bakery", "3.70", "1.05", 9, 9),
        ("Ham and cheese toastie", "Sandwiches", "6.50", "2.10", 9, 10),
        ("Smoked salmon bagel", "Sandwiches", "8.20", "3.30", 9, 6),
        ("Orange juice", "Soft drinks", "4.20", "1.30", 9, 7),
    ],
)

KISSATEN_MENU = _build_menu(
    "AOI",
    [
        ("Hand-drip coffee", "Coffee and tea", "580", "120", 10, 24),
        ("Iced coffee", "Coffee and tea", "480", "90", 10, 16),
        ("Matcha latte", "Coffee and tea", "620", "160", 10, 14),
        ("Melon cream soda", "Soft drinks", "680", "170", 10, 8),
        ("Egg sandwich", "Food", "750", "240", 10, 12),
        ("Napolitan spaghetti", "Food", "980", "310", 10, 9),
        ("Custard pudding", "Desserts", "520", "130", 10, 10),
        ("House blend beans 200 g", "Retail", "1600", "780", 8, 3),
    ],
)
