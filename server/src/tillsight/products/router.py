from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from tillsight.auth.callers import Member
from tillsight.auth.dependencies import CurrentMember
from tillsight.auth.permissions import PermissionCode
from tillsight.core.dependencies import Database
from tillsight.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, CursorQuery, LimitQuery
from tillsight.core.query_parameters import (
    SearchQuery,
)
from tillsight.core.schemas import ShortText
from tillsight.integration.batches import BatchResponse
from tillsight.integration.dependencies import BackOfficeBusiness, CurrentTill
from tillsight.integration.records import process_records
from tillsight.products import change_feed, queries, service
from tillsight.products.models import Product
from tillsight.products.schemas import (
    PriceChangeItem,
    PriceChangeRequest,
    ProductBatch,
    ProductChangePage,
    ProductInput,
    ProductItem,
    ProductPage,
)

router = APIRouter(tags=["products"])
till_router = APIRouter()
back_office_router = APIRouter()


async def get_price_editor(member: CurrentMember) -> Member:
    """Require `price.edit` for all branches, because a price applies to every branch."""
    member.require_scope(PermissionCode.PRICE_EDIT).require_branch(None)
    return member


PriceEditor = Annotated[Member, Depends(get_price_editor)]


@router.get("/products")
def list_products(
    db: Database,
    member: PriceEditor,
    barcode: ShortText | None = None,
    search: SearchQuery = "",
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
) -> ProductPage:
    """Find products by a scanned `barcode`, or by the words of `search`."""
    products, next_cursor = queries.list_products(
        db, business=member.business, barcode=barcode, search=search, cursor=cursor, limit=limit
    )
    items = [_build_visible_item(product, member) for product in products]
    return ProductPage(items=items, next_cursor=next_cursor)


@router.get("/products/{id}")
def get_product(
    db: Database, member: PriceEditor, product_id: Annotated[UUID, Path(alias="id")]
) -> ProductItem:
    """Return a product with its current price."""
    product = queries.get_product(db, business=member.business, product_id=product_id)
    return _build_visible_item(product, member)


@router.post("/prices")
def change_price(db: Database, member: PriceEditor, body: PriceChangeRequest) -> PriceChangeItem:
    """Change a price in all branches. A stale `oldPrice` is a 409 with code `price_changed`."""
    change = service.change_price(
        db, business=member.business, user_id=member.user.id, request=body
    )
    return PriceChangeItem(
        id=change.id,
        product_id=change.product_id,
        old_price=change.old_price,
        new_price=change.new_price,
        at=change.changed_at,
        status="applied",
    )


@till_router.get("/products")
def list_product_changes(
    db: Database, caller: CurrentTill, cursor: CursorQuery = None, limit: LimitQuery = MAX_PAGE_SIZE
) -> ProductChangePage:
    """Return the products changed since `cursor`, or all products without it."""
    return change_feed.list_product_changes(
        db, business=caller.business, cursor=cursor, limit=limit
    )


@back_office_router.post("/products")
def ingest_products(
    db: Database, business: BackOfficeBusiness, body: ProductBatch
) -> BatchResponse:
    """Create or update products, idempotently on `externalId`."""
    service.lock_catalog(db, business_id=business.id)
    return process_records(
        db,
        raw_records=body.products,
        schema=ProductInput,
        source_id=business.id,
        store_record=lambda record: service.store_back_office_product(
            db, business=business, record=record
        ),
    )


def _build_visible_item(product: Product, member: Member) -> ProductItem:
    profit_scope = member.scopes.get(PermissionCode.PROFIT_VIEW)
    include_cost = profit_scope is not None and profit_scope.includes_branch(None)
    return queries.build_product_item(product, business=member.business, include_cost=include_cost)
