"""Invented customers, each of whom visits during a different part of the history."""

from datetime import date
from itertools import product
from random import Random

from tillsight.businesses.schemas import ExternalReference

INITIALS = "ABCDEFGHJKLMNPRSTVWY"
SURNAMES = [
    *("Bakker", "Costa", "de Vries", "Evans", "Fischer", "García", "Haddad", "Ito", "Jansen"),
    *("Kaya", "Larsen", "Mori", "Novak", "Okafor", "Petit", "Rossi", "Smit", "Tanaka", "Visser"),
]
ACTIVE_CUSTOMER_COUNT = 120
DAYS_PER_NEW_CUSTOMER = 2

WHOLESALE_CUSTOMER = ExternalReference(external_id="W1", name="Canal View Hotel")
CUSTOMERS = [
    ExternalReference(external_id=f"C{index}", name=f"{initial}. {surname}")
    for index, (initial, surname) in enumerate(product(INITIALS, SURNAMES))
]


def choose_customer(random: Random, day: date) -> ExternalReference:
    """Choose from a window that advances through CUSTOMERS, so some are new and some lapse."""
    window_start = day.toordinal() // DAYS_PER_NEW_CUSTOMER
    offset = int(random.triangular(0, ACTIVE_CUSTOMER_COUNT))
    return CUSTOMERS[(window_start + offset) % len(CUSTOMERS)]
