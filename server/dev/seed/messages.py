"""Sent messages in each status for every demo user."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.businesses import DemoBusiness
from tillsight.auth.models import PermissionGrant
from tillsight.auth.permissions import PermissionCode
from tillsight.core.clock import get_current_time
from tillsight.messages.models import (
    MessageAcknowledgement,
    MessageLevel,
    MessageStatus,
    MessageTargetType,
    StaffMessage,
)

# Columns: age in minutes, level, target type, status, text.
MESSAGES = [
    (2, "warning", "branch", "pending", "Card terminal 2 is down. Use the spare one."),
    (190, "info", "all", "delivered", "New menu on Monday"),
    (1320, "critical", "branch", "delivered", "Check the fridge temperature before opening."),
    (4400, "info", "branch", "failed", "The window cleaner comes at 07:00 tomorrow."),
]


def seed_messages(db: Session, demo: DemoBusiness) -> None:
    if db.scalar(select(StaffMessage.id).filter_by(business_id=demo.business.id).limit(1)):
        return
    grants = db.scalars(
        select(PermissionGrant).filter_by(
            business_id=demo.business.id, code=PermissionCode.MESSAGE_SEND
        )
    )
    for grant in grants.all():
        _seed_sender_messages(db, demo, grant)


def _seed_sender_messages(db: Session, demo: DemoBusiness, grant: PermissionGrant) -> None:
    permitted_ids = grant.branch_ids or [branch.branch.id for branch in demo.branches]
    tills = [till for branch in demo.branches for till in branch.tills]
    for age_minutes, level, target_type, status, text in MESSAGES:
        target_id = permitted_ids[-1] if target_type == MessageTargetType.BRANCH else None
        message = StaffMessage(
            business_id=demo.business.id,
            sender_id=grant.user_id,
            level=MessageLevel(level),
            target_type=MessageTargetType(target_type),
            target_id=target_id,
            branch_ids=[target_id] if target_id else permitted_ids,
            text=text,
            status=MessageStatus(status),
            created_at=get_current_time() - timedelta(minutes=age_minutes),
        )
        db.add(message)
        db.flush()
        if message.status is MessageStatus.DELIVERED:
            message.delivered_at = message.created_at + timedelta(seconds=5)
            db.add_all(
                MessageAcknowledgement(message_id=message.id, till_id=till.id)
                for till in tills
                if till.branch_id in message.branch_ids
            )
