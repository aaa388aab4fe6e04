"""Selection of the reader for a file, by its content and never by its name."""

from tillsight.documents.content import DocumentContent
from tillsight.documents.readers.cii import CII_ROOT_TAG, read_cii
from tillsight.documents.readers.errors import (
    MAX_FILE_BYTES,
    EmptyFileError,
    FileTooLargeError,
    MultipleDocumentsError,
    PdfWithoutInvoiceDataError,
    UnsupportedDocumentError,
)
from tillsight.documents.readers.pdf import extract_xml_attachments, is_pdf
from tillsight.documents.readers.ubl import UBL_ROOT_TAGS, read_ubl
from tillsight.documents.readers.xml import Element, get_local_name, parse_xml


def read_document_file(file_content: bytes) -> DocumentContent:
    """Return what the file states, or raise one of the errors in `readers.errors`."""
    if not file_content:
        raise EmptyFileError("file is empty")
    if len(file_content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    return _read_pdf(file_content) if is_pdf(file_content) else _read_xml(file_content)


def _read_pdf(file_content: bytes) -> DocumentContent:
    for attachment in extract_xml_attachments(file_content):
        try:
            return _read_xml(attachment)
        except UnsupportedDocumentError:
            continue
    raise PdfWithoutInvoiceDataError("PDF has no embedded invoice data (Factur-X or ZUGFeRD 2 XML)")


def _read_xml(file_content: bytes) -> DocumentContent:
    root = parse_xml(file_content)
    if get_local_name(root) == "StandardBusinessDocument":
        root = _unwrap_envelope(root)
    if root.tag in UBL_ROOT_TAGS:
        return read_ubl(root)
    if root.tag == CII_ROOT_TAG:
        return read_cii(root)
    raise UnsupportedDocumentError(
        f"root element {str(root.tag)[:200]} is not a UBL 2 Invoice, CreditNote, Order or "
        "DespatchAdvice, or a CII CrossIndustryInvoice"
    )


def _unwrap_envelope(envelope: Element) -> Element:
    payloads = list(envelope.iter(*UBL_ROOT_TAGS, CII_ROOT_TAG))
    if not payloads:
        raise UnsupportedDocumentError("StandardBusinessDocument contains no supported document")
    if len(payloads) > 1:
        raise MultipleDocumentsError(
            f"StandardBusinessDocument contains {len(payloads)} documents; use one file for each"
        )
    return payloads[0]
