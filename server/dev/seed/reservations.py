"""Demo reservations for the branches that have tables."""

from datetime import date, datetime, time, timedelta
from random import Random

from dev.seed.businesses import DemoBranch
from dev.seed.profiles import BranchProfile
from dev.seed.receipts import build_table_reference
from tillsight.businesses.periods import DateRange
from tillsight.core.clock import get_current_time
from tillsight.reservations.models import ReservationStatus
from tillsight.reservations.schemas import ReservationInput

GUEST_NAMES = (
    "Bakker",
    "Costa",
    "De Vries",
    "Demir",
    "Dubois",
    "Jansen",
    "Kowalski",
    "Lindqvist",
    "Meijer",
    "Nguyen",
    "Okafor",
    "Rossi",
    "Smit",
    "Visser",
)
SEATING_TIMES = (time(12, 30), time(13), time(18), time(18, 30), time(19), time(20), time(20, 30))
BOOKING_HORIZON = timedelta(days=14)
CANCELLATION_RATE = 0.08
NO_SHOW_RATE = 0.06
ONE_HOUR = timedelta(hours=1)


def list_reserved_table_numbers(profile: BranchProfile) -> range:
    """Return the tables that have an upcoming reservation at any hour."""
    return range(5, profile.table_count + 1, 5)


def list_unreserved_table_numbers(profile: BranchProfile) -> list[int]:
    reserved_numbers = list_reserved_table_numbers(profile)
    return [
        number for number in range(1, profile.table_count + 1) if number not in reserved_numbers
    ]


def generate_reservations(demo: DemoBranch, *, since: datetime) -> list[ReservationInput]:
    """Return the reservations from `since` until BOOKING_HORIZON, with their current status."""
    if not demo.profile.table_count:
        return []
    calendar = demo.business.calendar
    days = DateRange(
        calendar.get_business_date(since), calendar.get_current_date() + BOOKING_HORIZON
    )
    reservations = [item for day in days.list_dates() for item in _generate_day(demo, day)]
    current_hour = get_current_time().replace(minute=0, second=0, microsecond=0)
    reservations += [
        _build_reservation(demo, at, table_number)
        for table_number in list_reserved_table_numbers(demo.profile)
        for at in (current_hour, current_hour + ONE_HOUR)
    ]
    return reservations


def _generate_day(demo: DemoBranch, day: date) -> list[ReservationInput]:
    profile = demo.profile
    random = Random(f"reservations/{profile.code}/{day}")
    reservation_count = random.randint(2, 4)
    local_times = random.sample(SEATING_TIMES, reservation_count)
    table_numbers = random.sample(list_unreserved_table_numbers(profile), reservation_count)
    return [
        _build_reservation(demo, demo.business.calendar.get_instant(day, local_time), table_number)
        for local_time, table_number in zip(local_times, table_numbers, strict=True)
    ]


def _build_reservation(demo: DemoBranch, at: datetime, table_number: int) -> ReservationInput:
    external_id = f"{demo.profile.code}/{table_number}/{at.isoformat()}"
    random = Random(external_id)
    outcome = random.random()
    can_be_cancelled = table_number not in list_reserved_table_numbers(demo.profile)
    if can_be_cancelled and outcome < CANCELLATION_RATE:
        status = ReservationStatus.CANCELLED
    elif at > get_current_time():
        status = ReservationStatus.BOOKED
    elif outcome > 1 - NO_SHOW_RATE:
        status = ReservationStatus.NO_SHOW
    else:
        status = ReservationStatus.SEATED
    return ReservationInput(
        external_id=external_id,
        branch_id=demo.branch.id,
        table=build_table_reference(table_number),
        guest_name=f"{random.choice(GUEST_NAMES)} party",
        party_size=random.choice([2, 2, 2, 3, 4, 4, 6]),
        at=at,
        status=status,
    )
