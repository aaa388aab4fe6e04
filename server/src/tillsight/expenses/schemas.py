from uuid import UUID

from pydantic import Field

from tillsight.core.schemas import DateInput, DecimalInput, Schema, ShortText
from tillsight.integration.batches import BatchRecord, BatchRecords


class ExpenseInput(BatchRecord):
    date: DateInput
    category: ShortText
    amount: DecimalInput = Field(description="Before tax. Negative for a credit.")
    branch_id: UUID | None = Field(default=None, description="Default: the whole business.")
    currency: ShortText | None = Field(default=None, description="Must be the business's.")


class ExpenseBatch(Schema):
    expenses: BatchRecords[ExpenseInput]
