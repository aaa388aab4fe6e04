"""Table visits and takeaway orders as a function of time, so the seed and the simulator agree.

A slot is a table or a position in the takeaway queue. It produces one receipt per cycle.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from random import Random

from dev.seed.businesses import DemoBranch
from dev.seed.receipts import (
    assign_payment,
    build_line,
    build_staff_reference,
    build_table_reference,
)
from dev.seed.reservations import list_unreserved_table_numbers
from tillsight.businesses.models import Till
from tillsight.core.money import ZERO
from tillsight.sales.enums import (
    LineStatus,
    ReceiptStatus,
    ReceiptType,
    ServiceType,
    TakeawayStatus,
)
from tillsight.sales.schemas import LineInput, ReceiptInput

EPOCH = datetime(2020, 1, 1, tzinfo=UTC)
TABLE_PERIOD = timedelta(minutes=100)
TAKEAWAY_PERIOD = timedelta(minutes=24)
TAKEAWAY_SLOT_COUNT = 4
# Positions within a cycle, as fractions of its period.
BILL_REQUEST_FRACTION = 0.6
CLOSING_FRACTION = 0.75
TAKEAWAY_FRACTIONS = {
    TakeawayStatus.NEW: 0,
    TakeawayStatus.PREPARING: 0.25,
    TakeawayStatus.READY: 0.5,
}
# Every nth takeaway order is cancelled, which keeps one in the list of recent orders.
CANCELLED_ORDER_INTERVAL = 11
UNSOLD_LINE_RATE = 0.2


@dataclass(frozen=True)
class ReceiptVersion:
    sent_at: datetime
    receipt: ReceiptInput


@dataclass(frozen=True)
class Slot:
    demo: DemoBranch
    index: int
    period: timedelta
    phase: float
    table_number: int | None = None

    def get_cycle(self, instant: datetime) -> int:
        return (instant - self.get_time(0)) // self.period

    def get_time(self, cycle: int, fraction: float = 0) -> datetime:
        return EPOCH + self.period * cycle + self.period * (self.phase + fraction)


def list_slots(demo: DemoBranch, till: Till) -> list[Slot]:
    """Return the slots of `till`. Phases are evenly spaced, so every state occurs at any time."""
    random = Random(demo.profile.code)
    table_numbers = list_unreserved_table_numbers(demo.profile)
    random.shuffle(table_numbers)
    branch_phase = random.random()
    slots = [
        Slot(demo, index, TAKEAWAY_PERIOD, branch_phase + index / TAKEAWAY_SLOT_COUNT)
        for index in range(TAKEAWAY_SLOT_COUNT)
    ]
    for index, table_number in enumerate(table_numbers, start=TAKEAWAY_SLOT_COUNT):
        phase = branch_phase + index / len(table_numbers)
        slots.append(Slot(demo, index, TABLE_PERIOD, phase, table_number))
    return slots[demo.tills.index(till) :: len(demo.tills)]


def generate_versions(slot: Slot, cycle: int) -> list[ReceiptVersion]:
    """Return every version of the receipt that `slot` produces in `cycle`."""
    random = Random(f"{slot.demo.profile.code}/{slot.index}/{cycle}")
    receipt = _generate_open_receipt(random, slot, cycle)
    receipts_by_fraction: dict[float, ReceiptInput] = {}
    if slot.table_number:
        for index in range(len(receipt.lines)):
            lines = receipt.lines[: index + 1]
            fraction = BILL_REQUEST_FRACTION * index / len(receipt.lines)
            receipts_by_fraction[fraction] = receipt.model_copy(
                update={"lines": lines, "total_amount": _sum_lines(lines)}
            )
        receipts_by_fraction[BILL_REQUEST_FRACTION] = receipt.model_copy(
            update={"status": ReceiptStatus.BILL_REQUESTED}
        )
    else:
        for status, fraction in TAKEAWAY_FRACTIONS.items():
            receipts_by_fraction[fraction] = receipt.model_copy(update={"takeaway_status": status})
    receipts_by_fraction[CLOSING_FRACTION] = _close_receipt(random, receipt, slot, cycle)
    return [
        ReceiptVersion(slot.get_time(cycle, fraction), item.model_copy(update={"version": version}))
        for version, (fraction, item) in enumerate(receipts_by_fraction.items(), start=1)
    ]


def _generate_open_receipt(random: Random, slot: Slot, cycle: int) -> ReceiptInput:
    profile, table_number = slot.demo.profile, slot.table_number
    line_count = random.randint(4, 7) if table_number else random.randint(1, 2)
    lines = [
        build_line(item, quantity=random.choice([1, 1, 2]))
        for item in random.sample(profile.menu, line_count)
    ]
    return ReceiptInput(
        external_id=f"floor/{slot.index}/{cycle}",
        version=1,
        number=f"{profile.code}-{1000 + (cycle * 20 + slot.index) % 9000}",
        type=ReceiptType.SALE,
        status=ReceiptStatus.OPEN,
        service_type=ServiceType.DINE_IN if table_number else ServiceType.TAKEAWAY,
        opened_at=slot.get_time(cycle),
        staff=build_staff_reference(random.choice(profile.staff_names)),
        table=build_table_reference(table_number) if table_number else None,
        guest_count=random.randint(2, 4) if table_number else None,
        lines=lines,
        total_amount=_sum_lines(lines),
    )


def _close_receipt(
    random: Random, open_receipt: ReceiptInput, slot: Slot, cycle: int
) -> ReceiptInput:
    receipt = open_receipt.model_copy()
    receipt.status = ReceiptStatus.CLOSED
    receipt.closed_at = slot.get_time(cycle, CLOSING_FRACTION)
    if slot.table_number is None:
        receipt.takeaway_status = TakeawayStatus.DELIVERED
        if (cycle * TAKEAWAY_SLOT_COUNT + slot.index) % CANCELLED_ORDER_INTERVAL == 0:
            receipt.status = ReceiptStatus.CANCELLED
            receipt.takeaway_status = TakeawayStatus.CANCELLED
    if random.random() < UNSOLD_LINE_RATE:
        status = random.choice([LineStatus.DELETED, LineStatus.COMPLIMENTARY])
        unsold_line = build_line(random.choice(slot.demo.profile.menu), quantity=1, status=status)
        receipt.lines = [*receipt.lines, unsold_line]
    assign_payment(random, receipt, minor_unit=slot.demo.business.minor_unit)
    return receipt


def _sum_lines(lines: list[LineInput]) -> Decimal:
    return sum((line.total_amount for line in lines), ZERO)
