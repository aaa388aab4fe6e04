"""Import of document files, shared by the upload route and the CLI."""

from dataclasses import dataclass
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.core.database import acquire_advisory_lock
from tillsight.core.errors import ConfigurationError
from tillsight.core.settings import get_settings
from tillsight.documents.content import DocumentContent
from tillsight.documents.models import Document
from tillsight.documents.persistence import (
    build_document_draft,
    insert_documents,
    resolve_counterparty_key,
)
from tillsight.documents.readers.files import read_document_file
from tillsight.documents.readers.pdf import is_pdf


@dataclass(frozen=True)
class ParsedFile:
    file_content: bytes
    file_hash: str
    document_content: DocumentContent


@dataclass(frozen=True)
class ImportResult:
    document: Document
    already_imported: bool


def parse_file(file_content: bytes) -> ParsedFile:
    content = read_document_file(file_content)
    return ParsedFile(file_content, sha256(file_content).hexdigest(), content)


def import_document_file(
    db: Session, *, business_id: UUID, branch_id: UUID | None, parsed_file: ParsedFile
) -> ImportResult:
    """Store the file and its document, unless the business already has an identical file."""
    content, file_hash = parsed_file.document_content, parsed_file.file_hash
    acquire_advisory_lock(db, name=f"document-file:{business_id}:{file_hash}")
    document = db.scalar(select(Document).filter_by(business_id=business_id, file_hash=file_hash))
    if document:
        return ImportResult(document, already_imported=True)

    counterparty_key = resolve_counterparty_key(
        db, business_id=business_id, party=content.counterparty
    )
    draft = build_document_draft(
        content, business_id=business_id, branch_id=branch_id, counterparty_key=counterparty_key
    )
    draft.document.file_hash = file_hash
    insert_documents(db, drafts=[draft])
    # Written before the commit, so that no committed document lacks its original.
    _write_original(draft.document, parsed_file.file_content)
    return ImportResult(draft.document, already_imported=False)


def _write_original(document: Document, file_content: bytes) -> None:
    directory = get_settings().storage_directory / "documents" / str(document.business_id)
    extension = "pdf" if is_pdf(file_content) else "xml"
    try:
        directory.mkdir(parents=True, exist_ok=True)
        (directory / f"{document.file_hash}.{extension}").write_bytes(file_content)
    except OSError as error:
        raise ConfigurationError(f"cannot write to STORAGE_DIRECTORY: {error.strerror}") from error
