"""Which reports, branches and columns a member may see."""

from tillsight.auth.callers import Member
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.core.errors import ForbiddenError
from tillsight.reports.definitions import Report


def require_report_scope(member: Member, report: Report) -> BranchScope:
    """Return the branches for which `member` may run `report`, or raise 403."""
    scope = member.require_scope(PermissionCode.REPORT_RUN, *report.permissions)
    if not report.has_branch_filter:
        scope.require_branch(None)
    return scope


def can_run_report(member: Member, report: Report) -> bool:
    try:
        require_report_scope(member, report)
    except ForbiddenError:
        return False
    return True


def can_view_costs(member: Member, scope: BranchScope) -> bool:
    profit_scope = member.scopes.get(PermissionCode.PROFIT_VIEW)
    return profit_scope is not None and _contains_scope(profit_scope, scope)


def require_result_access(
    member: Member, report: Report, *, scope: BranchScope, includes_cost_columns: bool
) -> None:
    """Raise 403 unless the current grants of `member` cover a result for `scope`."""
    if not _contains_scope(require_report_scope(member, report), scope):
        raise ForbiddenError("the result covers branches that are no longer granted")
    if includes_cost_columns and not can_view_costs(member, scope):
        raise ForbiddenError(f"permission {PermissionCode.PROFIT_VIEW} is required")


def _contains_scope(outer: BranchScope, inner: BranchScope) -> bool:
    return outer.intersect_with(inner).branch_ids == inner.branch_ids
