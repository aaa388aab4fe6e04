from collections.abc import Sequence

from sqlalchemy import and_
from sqlalchemy.orm import Session

from tillsight.accounts.models import NotificationPreference
from tillsight.accounts.notification_settings import list_subscribers
from tillsight.auth.permissions import PermissionCode
from tillsight.businesses.models import Business
from tillsight.events.models import AuditEventType
from tillsight.events.schemas import AuditEventItem
from tillsight.mail.formatting import MISSING_VALUE, format_amount, format_day
from tillsight.mail.outbox import queue_mail
from tillsight.mail.rendering import MailContent


def queue_cancellation_alerts(
    db: Session, *, business: Business, events: Sequence[AuditEventItem]
) -> None:
    """Mail each cancellation to the users who may see it and whose threshold it exceeds."""
    for event in events:
        if event.type is not AuditEventType.RECEIPT_CANCEL:
            continue
        condition = and_(
            NotificationPreference.business_id == business.id,
            NotificationPreference.cancellation_alert_amount < abs(event.amount),
        )
        for subscriber in list_subscribers(db, code=PermissionCode.EVENT_VIEW, condition=condition):
            if subscriber.scope.includes_branch(event.branch_id):
                queue_mail(db, user=subscriber.user, content=_build_alert_mail(business, event))


def _build_alert_mail(business: Business, event: AuditEventItem) -> MailContent:
    amount = format_amount(event.amount, business.currency)
    local_time = event.at.astimezone(business.calendar.time_zone)
    return MailContent(
        subject=f"{amount} cancelled at {event.branch_name}",
        introduction=f"A receipt was cancelled at {business.name}.",
        highlight=amount,
        tables=[
            [
                ("Receipt", event.receipt_no),
                ("Cancelled by", event.actor),
                ("Where", f"{event.branch_name} · {event.till_name}"),
                ("When", f"{format_day(local_time.date())}, {local_time:%H:%M}"),
                ("Reason", event.reason or MISSING_VALUE),
            ]
        ],
        footnote="You can change the amount or turn this alert off in the app's Settings.",
    )
