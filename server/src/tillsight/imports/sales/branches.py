"""Assignment of rows to branches."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business
from tillsight.businesses.service import list_branches
from tillsight.core.errors import InvalidInputError
from tillsight.imports.spreadsheets.cells import fold_text
from tillsight.imports.spreadsheets.rows import Row
from tillsight.sales.models import Receipt

DEFAULT_BRANCH_NAME = "Main"
MAX_NEW_BRANCH_COUNT = 500


class BranchResolver:
    """Maps each row to the name of a stored branch or of one to create."""

    def __init__(self, db: Session, *, business: Business, branch_id: UUID | None) -> None:
        branches = list_branches(db, scope=BranchScope(business).narrow_to_branch(db, branch_id))
        self.stored_ids = {branch.name: branch.id for branch in branches}
        self.new_names: list[str] = []
        self._names_by_key = {fold_text(name): name for name in self.stored_ids}
        self._ignores_column = branch_id is not None

    def resolve_name(self, row: Row) -> str:
        if self._ignores_column or not row.has_column("branch"):
            name = self._get_default_name(row)
        elif not (name := row.get_identifier("branch")):
            raise row.build_error("branch", "names no branch; fill it in or pass --branch ID")
        if name in self.stored_ids:
            return name
        key = fold_text(name)
        if key not in self._names_by_key:
            if len(self.new_names) == MAX_NEW_BRANCH_COUNT:
                cause = f"exceeds the limit of {MAX_NEW_BRANCH_COUNT} new branches; pass --branch"
                raise row.build_error("branch", cause)
            self._names_by_key[key] = name
            self.new_names.append(name)
        return self._names_by_key[key]

    def _get_default_name(self, row: Row) -> str:
        if len(self.stored_ids) > 1:
            raise InvalidInputError(
                f"{row.context.profile.table.sheet.label} has no branch column and the business "
                f"has {len(self.stored_ids)} branches; pass --branch ID or --column branch=HEADER"
            )
        return next(iter(self.stored_ids), DEFAULT_BRANCH_NAME)


def load_till_start_times(db: Session, *, business: Business) -> dict[UUID, datetime]:
    """Return the minute of each branch's first till receipt. Exports often omit seconds."""
    statement = (
        select(Receipt.branch_id, func.date_trunc("minute", func.min(Receipt.opened_at)))
        .filter_by(business_id=business.id, is_imported=False)
        .group_by(Receipt.branch_id)
    )
    return dict(db.execute(statement).all())
