"""The product import. Every row is validated before the first write."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from uuid import UUID

from rich.progress import Progress
from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.businesses.models import Business
from tillsight.businesses.references import get_or_create_ids
from tillsight.core.database import open_transaction
from tillsight.core.errors import InvalidInputError
from tillsight.core.sql import build_any_filter
from tillsight.imports.history import complete_import, create_import
from tillsight.imports.models import ImportKind
from tillsight.imports.products.rows import PRODUCT_SCHEMA, ProductRow, parse_product_row
from tillsight.imports.spreadsheets.reading import ReadResult, read_files
from tillsight.imports.spreadsheets.rows import Row
from tillsight.imports.spreadsheets.tables import ReadOptions
from tillsight.imports.staging import StagingStore, split_into_batches
from tillsight.integration.batches import RecordStatus
from tillsight.products.models import PriceChangeSource, Product
from tillsight.products.service import lock_catalog, update_product

BATCH_SIZE = 500


@dataclass
class ProductImportSummary:
    files: ReadResult
    import_id: UUID | None = None
    """None for a dry run."""
    counts: Counter[RecordStatus] = field(default_factory=Counter)


def import_products(
    path: Path, *, business: Business, options: ReadOptions, dry_run: bool, progress: Progress
) -> ProductImportSummary:
    with StagingStore[ProductRow]() as rows:

        def stage_row(row: Row) -> None:
            product_row = parse_product_row(row, minor_unit=business.minor_unit)
            rows.add_item(product_row.sku, product_row)

        files = read_files(
            [path], schema=PRODUCT_SCHEMA, options=options, handle_row=stage_row, progress=progress
        )
        for group in rows.iterate_groups(min_size=2):
            _validate_duplicates(group, path)

        summary = ProductImportSummary(files)
        if not dry_run:
            with open_transaction() as db:
                summary.import_id = create_import(
                    db,
                    business_id=business.id,
                    kind=ImportKind.PRODUCTS,
                    paths=[path],
                    row_count=files.row_count,
                )
        groups = progress.track(rows.iterate_groups(), files.row_count, description="Importing")
        for batch in split_into_batches(map(next, groups), size=BATCH_SIZE):
            with open_transaction() as db:
                summary.counts.update(_store_batch(db, business, batch))
                if dry_run:
                    db.rollback()
    if summary.import_id:
        with open_transaction() as db:
            complete_import(db, import_id=summary.import_id)
    return summary


def _validate_duplicates(rows: Iterator[ProductRow], path: Path) -> None:
    first_row = next(rows)
    for row in rows:
        for name in sorted(first_row.values.keys() | row.values.keys()):
            first_value, value = first_row.values.get(name, ""), row.values.get(name, "")
            if first_value != value:
                raise InvalidInputError(
                    f"{path.name}, row {row.row_number}: product {row.sku!r} has the {name} "
                    f"'{value}' but '{first_value}' in row {first_row.row_number}; "
                    "nothing was imported"
                )


def _store_batch(db: Session, business: Business, rows: Sequence[ProductRow]) -> list[RecordStatus]:
    lock_catalog(db, business_id=business.id)
    rows_by_sku = _resolve_skus(db, business, rows)
    is_in_batch = (Product.business_id == business.id) & build_any_filter(Product.sku, rows_by_sku)
    stored_skus = set(db.scalars(select(Product.sku).where(is_in_batch)))
    empty_values = dict.fromkeys(["category", "barcode", "cost", "tax_rate"])
    new_values_by_sku = {
        sku: {
            **empty_values,
            "name": sku,
            "price": business.zero_amount,
            "normalized_barcode": row.normalized_barcode,
            **row.values,
        }
        for sku, row in rows_by_sku.items()
    }
    product_ids = get_or_create_ids(
        db,
        key_column=Product.sku,
        owner={"business_id": business.id},
        values_by_key=new_values_by_sku,
    )
    statement = select(Product).where(build_any_filter(Product.id, product_ids.values()))
    statuses = []
    for product in db.scalars(statement.with_for_update(key_share=True)).all():
        values = rows_by_sku[product.sku].values
        status = update_product(db, product=product, values=values, source=PriceChangeSource.IMPORT)
        statuses.append(status if product.sku in stored_skus else RecordStatus.CREATED)
    return statuses


def _resolve_skus(
    db: Session, business: Business, rows: Sequence[ProductRow]
) -> dict[str, ProductRow]:
    """Key `rows` by SKU. A row without one takes the SKU of the product with its barcode."""
    barcodes = [row.normalized_barcode for row in rows if not row.has_sku]
    statement = select(Product.normalized_barcode, Product.sku).where(
        Product.business_id == business.id, build_any_filter(Product.normalized_barcode, barcodes)
    )
    skus_by_barcode = dict(db.execute(statement).all())
    return {
        row.sku if row.has_sku else skus_by_barcode.get(row.normalized_barcode, row.sku): row
        for row in rows
    }
