"""The products and customers that a user can choose as a report parameter."""

from uuid import UUID

from sqlalchemy import Subquery, or_, select, tuple_
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Customer
from tillsight.core.errors import NotFoundError
from tillsight.core.pagination import decode_cursor, split_page
from tillsight.products.models import Product
from tillsight.products.queries import SORT_KEY_ADAPTER
from tillsight.reports.product_sales import build_assortment_filter
from tillsight.reports.queries import build_closed_receipt_filter
from tillsight.reports.schemas import ParamType, PickerItem, PickerPage
from tillsight.sales.models import Receipt


def search_picker_items(
    db: Session,
    *,
    scope: BranchScope,
    param_type: ParamType,
    search: str,
    cursor: str | None,
    limit: int,
) -> PickerPage:
    """List by name the items in whose name or code every word of `search` occurs."""
    items = _select_items(scope, param_type)
    statement = select(items).order_by(items.c.name, items.c.id).limit(limit + 1)
    for term in search.split():
        matches = (items.c[name].icontains(term, autoescape=True) for name in ("name", "code"))
        statement = statement.where(or_(*matches))
    if cursor:
        sort_key = decode_cursor(cursor, key_adapter=SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(items.c.name, items.c.id) > sort_key)
    page_items, next_cursor = split_page(
        [PickerItem.model_validate(row) for row in db.execute(statement).mappings()],
        limit=limit,
        get_sort_key=lambda item: (item.name, item.id),
    )
    return PickerPage(items=page_items, next_cursor=next_cursor)


def get_picker_item(
    db: Session, *, scope: BranchScope, param_type: ParamType, item_id: UUID
) -> PickerItem:
    items = _select_items(scope, param_type)
    row = db.execute(select(items).where(items.c.id == item_id)).mappings().first()
    if row is None:
        raise NotFoundError(f"{param_type} not found (id={item_id})")
    return PickerItem.model_validate(row)


def _select_items(scope: BranchScope, param_type: ParamType) -> Subquery:
    if param_type is ParamType.PRODUCT:
        products = select(Product.id, Product.name, Product.sku.label("code"))
        return products.where(build_assortment_filter(scope)).subquery()
    customers = select(Customer.id, Customer.name, Customer.external_id.label("code"))
    if scope.branch_ids is not None:
        receipts = select(Receipt.customer_id).where(
            build_closed_receipt_filter(scope), Receipt.customer_id.is_not(None)
        )
        customers = customers.where(Customer.id.in_(receipts))
    return customers.where(Customer.business_id == scope.business.id).subquery()
