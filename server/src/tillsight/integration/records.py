"""Batches whose records are stored one at a time through the ORM."""

from collections.abc import Callable, Mapping, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.core.database import acquire_advisory_lock
from tillsight.core.errors import ApplicationError
from tillsight.core.models import Base
from tillsight.integration.batches import (
    BatchRecord,
    BatchResponse,
    RecordResult,
    RecordStatus,
    build_rejection,
    process_batch,
)

InputT = TypeVar("InputT", bound=BatchRecord)
ModelT = TypeVar("ModelT", bound=Base)


def process_records(
    db: Session,
    *,
    raw_records: Sequence[object],
    schema: type[InputT],
    source_id: UUID,
    store_record: Callable[[InputT], RecordStatus],
) -> BatchResponse:
    """Store each valid record in a savepoint. An ApplicationError rejects only that record.

    Batches with the same `schema` and `source_id` (a till or a business) are serialized.
    """
    acquire_advisory_lock(db, name=f"{schema.__name__}:{source_id}")

    def store_in_savepoint(record: InputT) -> RecordResult:
        try:
            with db.begin_nested():
                return RecordResult(external_id=record.external_id, status=store_record(record))
        except ApplicationError as error:
            return build_rejection(record.external_id, cause=error.detail)

    return process_batch(
        raw_records,
        parse_record=schema.model_validate,
        store_records=lambda records: [store_in_savepoint(record) for record in records],
    )


def upsert_row(
    db: Session, *, model: type[ModelT], key: Mapping[str, object], values: Mapping[str, object]
) -> tuple[ModelT, RecordStatus]:
    """Create or update the `model` row that `key` identifies."""
    row = db.scalar(select(model).filter_by(**key))
    if row is None:
        row = model(**key, **values)
        db.add(row)
        status = RecordStatus.CREATED
    else:
        for name, value in values.items():
            setattr(row, name, value)
        status = RecordStatus.UPDATED if db.is_modified(row) else RecordStatus.UNCHANGED
    db.flush()
    return row, status
