from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSON
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.auth.scope import BranchScope, build_grant_scope
from tillsight.businesses.models import Business
from tillsight.core.models import Base, BusinessId, CreatedAt, PrimaryKey
from tillsight.reports.schemas import ReportRunStatus


class ReportRun(Base):
    __tablename__ = "report_runs"

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    report_id: Mapped[str]
    from_date: Mapped[date]
    to_date: Mapped[date]
    # The branches that the result covers. NULL means all branches.
    branch_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    includes_cost_columns: Mapped[bool]
    parameters: Mapped[dict[str, str]] = mapped_column(JSON)
    status: Mapped[ReportRunStatus]
    result: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    created_at: Mapped[CreatedAt]
    # A run that is still queued at this time has failed. The worker extends it when it starts.
    deadline: Mapped[datetime]

    def build_scope(self, business: Business) -> BranchScope:
        return build_grant_scope(business, self.branch_ids)
