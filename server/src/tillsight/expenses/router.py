from fastapi import APIRouter

from tillsight.core.dependencies import Database
from tillsight.expenses.schemas import ExpenseBatch, ExpenseInput
from tillsight.expenses.service import store_expense
from tillsight.integration.batches import BatchResponse
from tillsight.integration.dependencies import BackOfficeBusiness
from tillsight.integration.records import process_records

back_office_router = APIRouter()


@back_office_router.post("/expenses")
def ingest_expenses(
    db: Database, business: BackOfficeBusiness, body: ExpenseBatch
) -> BatchResponse:
    """Create or replace expenses, idempotently on `externalId`."""
    return process_records(
        db,
        raw_records=body.expenses,
        schema=ExpenseInput,
        source_id=business.id,
        store_record=lambda record: store_expense(db, business=business, record=record),
    )
