from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AliasChoices, Field

from tillsight.core.pagination import Page
from tillsight.core.schemas import (
    DECIMAL_JSON_SCHEMA,
    DecimalInput,
    DecimalString,
    NonNegativeDecimalInput,
    Schema,
    ShortText,
    TaxRateInput,
)
from tillsight.integration.batches import BatchRecord, BatchRecords


class ProductItem(Schema):
    id: UUID
    sku: str
    barcode: str | None
    name: str
    category: str | None
    price: DecimalString = Field(description="Including tax.")
    cost: DecimalString | None = Field(
        description="Excluding tax. Null when unknown, or without `profit.view` for all branches."
    )
    tax_rate: DecimalString | None
    currency: str


class ProductPage(Page[ProductItem]):
    pass


class ProductChangePage(Schema):
    items: list[ProductItem]
    next_cursor: str = Field(description="The `cursor` of the next request. Never null.")
    has_more: bool = Field(description="False when the till has received every change so far.")


class PriceChangeRequest(Schema):
    product_id: UUID
    old_price: NonNegativeDecimalInput = Field(description="The price that the user saw.")
    new_price: Annotated[DecimalInput, Field(gt=0), DECIMAL_JSON_SCHEMA]


class PriceChangeItem(Schema):
    id: UUID
    product_id: UUID
    old_price: DecimalString
    new_price: DecimalString
    at: datetime
    status: Literal["sent", "applied", "failed"] = Field(
        description="The server returns `applied`; the other values exist only on the device."
    )


class ProductInput(BatchRecord):
    """An omitted optional field keeps its stored value; null clears it."""

    external_id: ShortText = Field(
        validation_alias=AliasChoices("externalId", "sku"), description="Default: `sku`."
    )
    sku: ShortText | None = Field(
        default=None, description="The code on receipt lines. Default: `externalId`."
    )
    name: ShortText
    price: NonNegativeDecimalInput = Field(description="Including tax.")
    barcode: ShortText | Literal[""] | None = None
    category: ShortText | None = None
    cost: NonNegativeDecimalInput | None = Field(
        default=None,
        validation_alias=AliasChoices("cost", "unitCost"),
        description="Excluding tax.",
    )
    tax_rate: TaxRateInput | None = None


class ProductBatch(Schema):
    products: BatchRecords[ProductInput]
