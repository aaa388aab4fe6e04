"""Batches with one result per record, so an invalid record never blocks the others."""

from collections.abc import Callable, Sequence
from enum import StrEnum
from typing import Annotated, TypeVar

from pydantic import Field, SkipValidation, ValidationError

from tillsight.core.errors import InvalidInputError
from tillsight.core.schemas import Schema, ShortText, format_validation_errors

MAX_BATCH_SIZE = 500

RecordT = TypeVar("RecordT")

BatchRecords = Annotated[list[SkipValidation[RecordT]], Field(max_length=MAX_BATCH_SIZE)]
"""Documented in OpenAPI as a list of `RecordT`, but validated per record by `process_batch`."""


class BatchRecord(Schema):
    external_id: ShortText


class VersionedRecord(BatchRecord):
    version: int = Field(default=1, ge=0, lt=2**31, description="A lower version is ignored.")


class RecordStatus(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REJECTED = "rejected"


class RecordResult(Schema):
    external_id: str | None
    status: RecordStatus
    detail: str | None = Field(default=None, description="The cause of a rejection.")


class BatchResponse(Schema):
    results: list[RecordResult] = Field(description="One result per record, in request order.")


def build_rejection(external_id: str | None, *, cause: str) -> RecordResult:
    detail = f"{cause} (externalId={external_id})" if external_id else cause
    return RecordResult(external_id=external_id, status=RecordStatus.REJECTED, detail=detail)


def process_batch(
    raw_records: Sequence[object],
    *,
    parse_record: Callable[[object], RecordT],
    store_records: Callable[[list[RecordT]], Sequence[RecordResult]],
) -> BatchResponse:
    """Parse each record, store the valid ones, and return all results in request order.

    `parse_record` rejects a record by raising ValidationError or InvalidInputError.
    """
    results: dict[int, RecordResult] = {}
    valid_records: dict[int, RecordT] = {}
    for index, raw_record in enumerate(raw_records):
        try:
            valid_records[index] = parse_record(raw_record)
        except ValidationError as error:
            cause = format_validation_errors(error.errors())
            results[index] = build_rejection(_find_external_id(raw_record), cause=cause)
        except InvalidInputError as error:
            results[index] = build_rejection(_find_external_id(raw_record), cause=error.detail)
    results.update(zip(valid_records, store_records(list(valid_records.values())), strict=True))
    return BatchResponse(results=[results[index] for index in sorted(results)])


def _find_external_id(raw_record: object) -> str | None:
    try:
        return BatchRecord.model_validate(raw_record).external_id
    except ValidationError:
        return None
