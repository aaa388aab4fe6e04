"""One error class, and one `code`, per cause for which a file is refused."""

from tillsight.core.errors import InvalidInputError, PayloadTooLargeError

MAX_FILE_MEGABYTES = 20
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024


class FileTooLargeError(PayloadTooLargeError):
    code = "file_too_large"

    def __init__(self, subject: str = "file") -> None:
        super().__init__(f"{subject} exceeds the size limit of {MAX_FILE_MEGABYTES} MB")


class EmptyFileError(InvalidInputError):
    code = "empty_file"


class MalformedXmlError(InvalidInputError):
    code = "malformed_xml"


class XmlEntitiesError(InvalidInputError):
    code = "xml_entities_declared"


class MalformedPdfError(InvalidInputError):
    code = "malformed_pdf"


class EncryptedPdfError(InvalidInputError):
    code = "encrypted_pdf"


class PdfWithoutInvoiceDataError(InvalidInputError):
    code = "pdf_without_invoice_data"


class UnsupportedDocumentError(InvalidInputError):
    code = "unsupported_document"


class MultipleDocumentsError(InvalidInputError):
    code = "multiple_documents"


class TooManyElementsError(InvalidInputError):
    code = "too_many_elements"


class MissingFieldError(InvalidInputError):
    code = "missing_document_field"


class InvalidFieldError(InvalidInputError):
    code = "invalid_document_field"
