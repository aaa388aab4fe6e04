from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business
from tillsight.core.errors import InvalidInputError
from tillsight.core.money import validate_amount
from tillsight.expenses.models import Expense
from tillsight.expenses.schemas import ExpenseInput
from tillsight.integration.batches import RecordStatus
from tillsight.integration.records import upsert_row


def store_expense(db: Session, *, business: Business, record: ExpenseInput) -> RecordStatus:
    """Create or replace an expense."""
    BranchScope(business).narrow_to_branch(db, record.branch_id)
    if record.currency and record.currency.upper() != business.currency:
        raise InvalidInputError(
            f"currency {record.currency} differs from the business's currency {business.currency}"
        )
    key = {"business_id": business.id, "external_id": record.external_id}
    values = {
        **record.model_dump(include={"branch_id", "date", "category"}),
        "amount": validate_amount(record.amount, name="amount", minor_unit=business.minor_unit),
    }
    _, status = upsert_row(db, model=Expense, key=key, values=values)
    return status
