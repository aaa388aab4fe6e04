"""Room names. A socket joins one room per permission and branch that its user is granted."""

from uuid import UUID

from tillsight.auth.callers import Member
from tillsight.auth.permissions import PermissionCode


def list_member_rooms(member: Member) -> set[str]:
    rooms = {
        _format_room(member.business.id, code, branch_id)
        for code, scope in member.scopes.items()
        for branch_id in ([None] if scope.branch_ids is None else scope.branch_ids)
    }
    if PermissionCode.MESSAGE_SEND in member.scopes:
        rooms.add(format_sender_room(member.business.id, member.user.id))
    return rooms


def list_branch_rooms(business_id: UUID, code: PermissionCode, branch_id: UUID) -> list[str]:
    """Return the rooms of the users who hold `code` for `branch_id`."""
    return [_format_room(business_id, code, branch_id), _format_room(business_id, code, None)]


def format_sender_room(business_id: UUID, user_id: UUID) -> str:
    return f"{business_id}:sender:{user_id}"


def _format_room(business_id: UUID, code: PermissionCode, branch_id: UUID | None) -> str:
    return f"{business_id}:{code}:{branch_id or 'all'}"
