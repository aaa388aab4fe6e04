"""Event rates per staff member and branch, over the period of the event list."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import StaffMember
from tillsight.businesses.service import list_branches
from tillsight.events.models import AuditEvent, AuditEventType
from tillsight.events.rates import Sample, is_rate_unusual, is_sample_sufficient
from tillsight.events.schemas import EventRate, StaffActivity
from tillsight.events.service import build_event_filter, get_window_start
from tillsight.sales.models import Receipt


@dataclass
class StaffCounts:
    receipt_count: int = 0
    event_counts: Counter[AuditEventType] = field(default_factory=Counter)
    affected_counts: Counter[AuditEventType] = field(default_factory=Counter)
    amounts: dict[AuditEventType, Decimal] = field(default_factory=dict)


def list_staff_activity(db: Session, *, scope: BranchScope) -> list[StaffActivity]:
    """List everyone with a receipt or an event, those with a highlighted rate first."""
    counts_by_branch = _load_counts(db, scope)
    name_statement = select(StaffMember.id, StaffMember.name).filter_by(
        business_id=scope.business.id
    )
    staff_names = dict(db.execute(name_statement).all())
    items = []
    for branch in list_branches(db, scope=scope):
        counts_by_staff = counts_by_branch[branch.id]
        for staff_id, counts in counts_by_staff.items():
            colleagues = [other for other in counts_by_staff.values() if other is not counts]
            rates = [
                _build_rate(event_type, counts, colleagues, scope.business.zero_amount)
                for event_type in AuditEventType
            ]
            items.append(
                StaffActivity(
                    staff_id=staff_id,
                    name=staff_names[staff_id],
                    branch_id=branch.id,
                    branch_name=branch.name,
                    receipt_count=counts.receipt_count,
                    has_sufficient_sample=is_sample_sufficient(
                        counts.receipt_count, rates[0].colleague_receipt_count
                    ),
                    rates=rates,
                )
            )
    return sorted(items, key=_get_sort_key)


def _get_sort_key(item: StaffActivity) -> tuple[bool, str, str]:
    return not any(rate.is_highlighted for rate in item.rates), item.branch_name, item.name


def _load_counts(db: Session, scope: BranchScope) -> dict[UUID, dict[UUID, StaffCounts]]:
    """Return the counts by branch id and staff id. Receipts of every status are counted."""
    window_start = get_window_start()
    receipt_rows = db.execute(
        select(Receipt.branch_id, Receipt.staff_id, func.count())
        .where(
            scope.build_filter(Receipt.business_id, Receipt.branch_id),
            Receipt.business_date >= scope.business.calendar.get_business_date(window_start),
            func.coalesce(Receipt.closed_at, Receipt.opened_at) >= window_start,
            # Imported receipts have no events and would lower the rates.
            ~Receipt.is_imported,
        )
        .group_by(Receipt.branch_id, Receipt.staff_id)
    )
    counts_by_branch: dict[UUID, dict[UUID, StaffCounts]] = defaultdict(
        lambda: defaultdict(StaffCounts)
    )
    for branch_id, staff_id, receipt_count in receipt_rows:
        if staff_id:
            counts_by_branch[branch_id][staff_id].receipt_count = receipt_count

    dated_number = func.concat(func.date(AuditEvent.at), "/", AuditEvent.receipt_no)
    receipt_key = tuple_(
        AuditEvent.till_id, func.coalesce(AuditEvent.receipt_external_id, dated_number)
    )
    group_columns = (AuditEvent.branch_id, AuditEvent.staff_id, AuditEvent.type)
    event_rows = db.execute(
        select(
            *group_columns,
            func.count(),
            func.count(receipt_key.distinct()),
            func.sum(AuditEvent.amount),
        )
        .where(build_event_filter(scope))
        .group_by(*group_columns)
    )
    for branch_id, staff_id, event_type, event_count, affected_count, amount in event_rows:
        counts = counts_by_branch[branch_id][staff_id]
        counts.event_counts[event_type] = event_count
        counts.affected_counts[event_type] = affected_count
        counts.amounts[event_type] = amount
    return counts_by_branch


def _build_rate(
    event_type: AuditEventType,
    counts: StaffCounts,
    colleagues: list[StaffCounts],
    zero_amount: Decimal,
) -> EventRate:
    own_sample = Sample(counts.affected_counts[event_type], counts.receipt_count)
    colleague_sample = Sample(
        sum(colleague.affected_counts[event_type] for colleague in colleagues),
        sum(colleague.receipt_count for colleague in colleagues),
    )
    return EventRate(
        type=event_type,
        event_count=counts.event_counts[event_type],
        amount=counts.amounts.get(event_type, zero_amount),
        affected_receipt_count=own_sample.affected_count,
        receipt_count=own_sample.receipt_count,
        rate_percent=own_sample.rate_percent,
        colleague_affected_receipt_count=colleague_sample.affected_count,
        colleague_receipt_count=colleague_sample.receipt_count,
        colleague_rate_percent=colleague_sample.rate_percent,
        is_highlighted=is_rate_unusual(own_sample, colleague_sample),
    )
