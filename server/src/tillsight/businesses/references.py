"""Resolution of external identifiers to row ids, creating unknown records."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from tillsight.businesses.models import ExternalRecord, StaffMember
from tillsight.businesses.schemas import ExternalReference
from tillsight.core.sql import build_any_filter


def get_or_create_ids(
    db: Session,
    *,
    key_column: InstrumentedAttribute[str],
    owner: Mapping[str, UUID],
    values_by_key: Mapping[str, Mapping[str, object]],
) -> dict[str, UUID]:
    """Map each key to its row id among the rows of `owner`, inserting the missing rows."""
    if not values_by_key:
        return {}
    model = key_column.parent.class_
    lookup = (
        select(key_column, model.id)
        .filter_by(**owner)
        .where(build_any_filter(key_column, values_by_key))
    )
    ids_by_key: dict[str, UUID] = dict(db.execute(lookup).all())
    # Sort so that concurrent transactions acquire unique-index locks in the same order.
    missing_keys = sorted(values_by_key.keys() - ids_by_key.keys())
    if not missing_keys:
        return ids_by_key
    rows = [{**owner, key_column.key: key, **values_by_key[key]} for key in missing_keys]
    db.execute(insert(model.__table__).on_conflict_do_nothing(), rows)
    return dict(db.execute(lookup).all())


def resolve_references(
    db: Session,
    *,
    model: type[ExternalRecord],
    owner: Mapping[str, UUID],
    references: Iterable[ExternalReference | None],
) -> dict[str, UUID]:
    """Map each reference's `external_id` to the id of its `model` row."""
    values_by_key = {
        reference.external_id: {"name": reference.name} for reference in references if reference
    }
    return get_or_create_ids(
        db, key_column=model.external_id, owner=owner, values_by_key=values_by_key
    )


def resolve_staff_id(db: Session, *, business_id: UUID, staff: ExternalReference) -> UUID:
    owner = {"business_id": business_id}
    staff_ids = resolve_references(db, model=StaffMember, owner=owner, references=[staff])
    return staff_ids[staff.external_id]
