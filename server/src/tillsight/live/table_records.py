"""Tables that the back office sends."""

from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business, DiningTable
from tillsight.integration.batches import RecordStatus
from tillsight.integration.records import upsert_row
from tillsight.live.schemas import TableInput
from tillsight.live.updates import publish_tables


def store_table(db: Session, *, business: Business, record: TableInput) -> RecordStatus:
    BranchScope(business).narrow_to_branch(db, record.branch_id)
    table, status = upsert_row(
        db,
        model=DiningTable,
        key={"business_id": business.id, **record.model_dump(include={"branch_id", "external_id"})},
        values={"name": record.name, "is_active": record.is_active},
    )
    if status is not RecordStatus.UNCHANGED:
        publish_tables(db, business=business, branch_id=table.branch_id, table_ids=[table.id])
    return status
