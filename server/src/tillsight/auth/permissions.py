"""Permission codes and the role presets."""

from enum import StrEnum


class PermissionCode(StrEnum):
    SALES_VIEW = "sales.view"
    LIVE_VIEW = "live.view"
    EVENT_VIEW = "event.view"
    DOC_VIEW = "doc.view"
    DOC_UPLOAD = "doc.upload"
    DOC_APPROVE = "doc.approve"
    REPORT_RUN = "report.run"
    PROFIT_VIEW = "profit.view"
    PRICE_EDIT = "price.edit"
    MESSAGE_SEND = "message.send"


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    SUPERVISOR = "supervisor"
    ACCOUNTANT = "accountant"


ROLE_PRESETS: dict[Role, list[PermissionCode]] = {
    Role.OWNER: list(PermissionCode),
    Role.MANAGER: list(PermissionCode),
    Role.SUPERVISOR: [
        PermissionCode.SALES_VIEW,
        PermissionCode.LIVE_VIEW,
        PermissionCode.EVENT_VIEW,
        PermissionCode.DOC_VIEW,
        PermissionCode.REPORT_RUN,
        PermissionCode.MESSAGE_SEND,
    ],
    Role.ACCOUNTANT: [
        PermissionCode.SALES_VIEW,
        PermissionCode.DOC_VIEW,
        PermissionCode.REPORT_RUN,
        PermissionCode.PROFIT_VIEW,
    ],
}
