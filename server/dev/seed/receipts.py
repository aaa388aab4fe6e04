"""Generation of demo receipts. The same branch and date always give the same receipts."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from random import Random

from dev.seed.customers import WHOLESALE_CUSTOMER, choose_customer
from dev.seed.menus import MenuItem
from dev.seed.profiles import BranchProfile
from tillsight.businesses.models import Business
from tillsight.businesses.schemas import ExternalReference
from tillsight.core.money import ZERO, round_half_up
from tillsight.sales.enums import (
    LineStatus,
    PaymentType,
    ReceiptStatus,
    ReceiptType,
    ServiceType,
    TakeawayStatus,
)
from tillsight.sales.schemas import LineInput, PaymentInput, ReceiptInput

MONTH_FACTORS = (0.92, 0.9, 0.95, 1.0, 1.05, 1.1, 1.15, 1.15, 1.03, 0.98, 0.95, 1.02)
PAYMENT_WEIGHTS = {PaymentType.CARD: 67, PaymentType.CASH: 25, PaymentType.OTHER: 8}
LINE_STATUS_WEIGHTS = {LineStatus.SOLD: 985, LineStatus.DELETED: 9, LineStatus.COMPLIMENTARY: 6}
DEFAULT_CANCELLATION_RATE = 0.005
CANCELLATION_RATES = {"Cashier 4": 0.08}
REFUND_RATE = 0.005
DISCOUNT_RATE = 0.02
TAKEAWAY_RATE = 0.15
CUSTOMER_RATE = 0.16
TEN_PERCENT = Decimal("0.1")


def build_staff_reference(name: str) -> ExternalReference:
    return ExternalReference(external_id=name.lower().replace(" ", "-"), name=name)


def build_table_reference(table_number: int) -> ExternalReference:
    return ExternalReference(external_id=str(table_number), name=f"T{table_number}")


def build_line(item: MenuItem, *, quantity: int, status: LineStatus = LineStatus.SOLD) -> LineInput:
    return LineInput(
        sku=item.sku,
        name=item.name,
        quantity=Decimal(quantity),
        unit_price=item.price,
        tax_rate=item.tax_rate,
        total_amount=item.price * quantity,
        status=status,
    )


def generate_lines(random: Random, profile: BranchProfile) -> list[LineInput]:
    line_count = random.randint(2 if profile.table_count else 1, profile.max_line_count)
    choices = random.choices(profile.menu, [item.weight for item in profile.menu], k=line_count)
    items = list(dict.fromkeys(choices))
    statuses = random.choices(
        list(LINE_STATUS_WEIGHTS), list(LINE_STATUS_WEIGHTS.values()), k=len(items)
    )
    statuses[0] = LineStatus.SOLD
    return [
        build_line(item, quantity=random.choice([1, 1, 1, 2, 2, 3]), status=status)
        for item, status in zip(items, statuses, strict=True)
    ]


def generate_day_receipts(
    profile: BranchProfile, *, business: Business, day: date
) -> list[ReceiptInput]:
    """Return the receipts of a whole business day, ordered by closing time."""
    random = Random(f"{profile.code}/{day}")
    day_start = business.calendar.get_day_start(day)
    receipts = []
    for index, closed_at in enumerate(_generate_closing_times(random, profile, business, day)):
        receipt = ReceiptInput(
            external_id=f"{day}/{index}",
            version=1,
            number=f"{profile.code}-{10_000 + (day.toordinal() * 200 + index) % 90_000}",
            type=ReceiptType.SALE,
            status=ReceiptStatus.CLOSED,
            service_type=ServiceType.COUNTER,
            opened_at=closed_at - timedelta(minutes=1),
            closed_at=closed_at,
            staff=build_staff_reference(random.choice(profile.staff_names)),
            lines=generate_lines(random, profile),
            total_amount=ZERO,
        )
        if closed_at == day_start:
            receipt.customer = WHOLESALE_CUSTOMER
            items = random.sample(profile.menu[:6], 3)
            receipt.lines = [build_line(item, quantity=random.randint(4, 9)) for item in items]
        else:
            _assign_service(random, receipt, profile=profile, day=day)
            _assign_outcome(random, receipt, profile=profile)
        assign_payment(random, receipt, minor_unit=business.minor_unit)
        receipts.append(receipt)
    return receipts


def assign_payment(random: Random, receipt: ReceiptInput, *, minor_unit: Decimal) -> None:
    """Set the discount, the total and one payment from the lines of `receipt`."""
    subtotal = sum(
        (line.total_amount for line in receipt.lines if line.status is LineStatus.SOLD), ZERO
    )
    ten_percent = round_half_up(subtotal * TEN_PERCENT, minor_unit)
    if subtotal > 0 and random.random() < DISCOUNT_RATE:
        receipt.discount_amount = ten_percent
    receipt.total_amount = subtotal - (receipt.discount_amount or ZERO)
    [payment_type] = random.choices(list(PAYMENT_WEIGHTS), list(PAYMENT_WEIGHTS.values()))
    has_tip = receipt.table is not None and subtotal > 0 and payment_type is PaymentType.CARD
    tip = ten_percent if has_tip else ZERO
    receipt.payments = [
        PaymentInput(type=payment_type, amount=receipt.total_amount + tip, tip_amount=tip)
    ]


def _generate_closing_times(
    random: Random, profile: BranchProfile, business: Business, day: date
) -> list[datetime]:
    factor = profile.weekday_factors[day.weekday()] * MONTH_FACTORS[day.month - 1]
    receipt_count = round(profile.daily_receipt_count * factor * random.uniform(0.9, 1.1))
    hours = random.choices(
        list(profile.hour_weights), list(profile.hour_weights.values()), k=receipt_count
    )
    local_times = [time(hour, random.randrange(60), random.randrange(1, 60)) for hour in hours]
    if profile.has_standing_order:
        local_times.append(time(business.day_start_hour))
    return sorted(business.calendar.get_instant(day, local_time) for local_time in local_times)


def _assign_service(
    random: Random, receipt: ReceiptInput, *, profile: BranchProfile, day: date
) -> None:
    if random.random() < CUSTOMER_RATE:
        receipt.customer = choose_customer(random, day)
    if random.random() < TAKEAWAY_RATE:
        receipt.service_type = ServiceType.TAKEAWAY
        receipt.takeaway_status = TakeawayStatus.DELIVERED
        receipt.opened_at -= timedelta(minutes=random.randint(5, 20))
    elif profile.table_count:
        receipt.service_type = ServiceType.DINE_IN
        receipt.table = build_table_reference(random.randint(1, profile.table_count))
        receipt.guest_count = random.randint(1, 4)
        receipt.opened_at -= timedelta(minutes=random.randint(35, 100))


def _assign_outcome(random: Random, receipt: ReceiptInput, *, profile: BranchProfile) -> None:
    staff_name = receipt.staff.name if receipt.staff else ""
    if random.random() < CANCELLATION_RATES.get(staff_name, DEFAULT_CANCELLATION_RATE):
        receipt.status = ReceiptStatus.CANCELLED
    elif random.random() < REFUND_RATE:
        receipt.type = ReceiptType.REFUND
        receipt.lines = [build_line(random.choice(profile.menu), quantity=-1)]
