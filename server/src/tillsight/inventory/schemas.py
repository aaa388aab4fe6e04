from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tillsight.core.schemas import (
    DecimalInput,
    NonNegativeDecimalInput,
    Schema,
    ShortText,
    TimestampInput,
)
from tillsight.integration.batches import BatchRecord, BatchRecords
from tillsight.inventory.models import StockMovementType


class StockMovementInput(BatchRecord):
    branch_id: UUID
    sku: ShortText
    type: StockMovementType
    quantity: DecimalInput = Field(description="Only an adjustment can be negative.")
    at: TimestampInput
    unit_cost: NonNegativeDecimalInput | None = Field(
        default=None, description="Before tax. Default: the product's cost on first arrival."
    )
    reason: ShortText | None = None

    @model_validator(mode="after")
    def validate_quantity(self) -> Self:
        if self.quantity < 0 and self.type is not StockMovementType.ADJUSTMENT:
            raise ValueError(f"quantity {self.quantity} must not be negative for type {self.type}")
        return self


class StockMovementBatch(Schema):
    stock_movements: BatchRecords[StockMovementInput]
