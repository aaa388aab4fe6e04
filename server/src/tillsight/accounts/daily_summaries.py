"""The morning mail with the previous business day's figures."""

from datetime import date

from sqlalchemy import true
from sqlalchemy.orm import Session

from tillsight.accounts.models import NotificationPreference
from tillsight.accounts.notification_settings import list_subscribers
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.businesses.periods import ONE_DAY, Period
from tillsight.core.clock import get_current_time
from tillsight.core.database import acquire_advisory_lock
from tillsight.dashboard.branches import list_branch_summaries
from tillsight.dashboard.summary import get_sales_summary
from tillsight.mail.formatting import format_amount, format_change, format_day
from tillsight.mail.outbox import queue_mail
from tillsight.mail.rendering import MailContent

EARLIEST_LOCAL_HOUR = 7


def queue_daily_summaries(db: Session) -> None:
    """Queue one mail per subscriber and business day, once the day has ended and it is morning."""
    acquire_advisory_lock(db, name="daily-summaries")
    condition = NotificationPreference.daily_summary == true()
    for subscriber in list_subscribers(db, code=PermissionCode.SALES_VIEW, condition=condition):
        calendar = subscriber.scope.business.calendar
        yesterday = calendar.get_current_date() - ONE_DAY
        local_hour = calendar.get_local_time(get_current_time()).hour
        is_due = local_hour >= max(EARLIEST_LOCAL_HOUR, calendar.day_start_hour)
        if is_due and subscriber.preference.summarized_date != yesterday:
            subscriber.preference.summarized_date = yesterday
            content = _build_summary_mail(db, subscriber.scope, yesterday)
            queue_mail(db, user=subscriber.user, content=content)


def _build_summary_mail(db: Session, scope: BranchScope, day: date) -> MailContent:
    name, currency = scope.business.name, scope.business.currency
    summary = get_sales_summary(db, scope=scope, period=Period.DAY, day=day)
    branches = list_branch_summaries(db, scope=scope, period=Period.DAY, day=day).items
    turnover = format_amount(summary.turnover, currency)
    warning = " A till is not reporting, so it may be incomplete." if summary.silent_tills else ""
    shares = {"Cash": summary.cash, "Card": summary.card, "Other": summary.other}
    return MailContent(
        subject=f"{name}: {turnover} on {format_day(day)}",
        introduction=f"Turnover at {name} on {format_day(day)}.{warning}",
        highlight=turnover,
        tables=[
            [
                ("Against the day before", format_change(summary.change_percent)),
                ("Against a week earlier", format_change(summary.last_week_change_percent)),
                ("Receipts", f"{summary.receipt_count:,}"),
                ("Average receipt", format_amount(summary.average_receipt, currency)),
            ],
            [(label, format_amount(amount, currency)) for label, amount in shares.items()],
            [(branch.name, format_amount(branch.turnover, currency)) for branch in branches],
        ],
        footnote="You can turn this summary off in the app's Settings.",
    )
