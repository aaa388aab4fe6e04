"""Extraction of the XML that a Factur-X or ZUGFeRD PDF embeds."""

from io import BytesIO

from pypdf import Configuration, PdfReader, apply_configuration
from pypdf.errors import DependencyError, FileNotDecryptedError, LimitReachedError
from pypdf.generic import EmbeddedFile

from tillsight.documents.readers.errors import (
    MAX_FILE_BYTES,
    EncryptedPdfError,
    FileTooLargeError,
    MalformedPdfError,
)

STANDARD_ATTACHMENT_NAMES = ("factur-x.xml", "zugferd-invoice.xml", "xrechnung.xml")
MAX_ATTACHMENT_COUNT = 5
DECOMPRESSION_LIMITS = Configuration(
    zlib_maximum_output_length=MAX_FILE_BYTES,
    lzw_maximum_output_length=MAX_FILE_BYTES,
    run_length_maximum_output_length=MAX_FILE_BYTES,
    brotli_maximum_output_length=MAX_FILE_BYTES,
    ascii85_maximum_output_length=MAX_FILE_BYTES,
    jbig2dec_binary=None,
)


def is_pdf(file_content: bytes) -> bool:
    """PDF readers accept the header within the first 1024 bytes; in XML it would follow a `<`."""
    return b"%PDF-" in file_content[:1024].partition(b"<")[0]


def extract_xml_attachments(file_content: bytes) -> list[bytes]:
    """Return the attachments with a standard name or, if there are none, any XML attachments."""
    try:
        with apply_configuration(DECOMPRESSION_LIMITS):
            files = list(PdfReader(BytesIO(file_content)).attachment_list)
            standard_files = [
                file for file in files if _get_name(file) in STANDARD_ATTACHMENT_NAMES
            ]
            xml_files = [file for file in files if _get_name(file).endswith(".xml")]
            return [file.content for file in (standard_files or xml_files)[:MAX_ATTACHMENT_COUNT]]
    except LimitReachedError as error:
        raise FileTooLargeError("decompressed PDF content") from error
    # pypdf raises DependencyError for AES, which needs its optional cryptography package.
    except (FileNotDecryptedError, DependencyError) as error:
        raise EncryptedPdfError("PDF is encrypted") from error
    # On corrupt input pypdf also raises built-in exceptions, such as KeyError and TypeError.
    except Exception as error:
        raise MalformedPdfError("PDF is corrupt or truncated") from error


def _get_name(file: EmbeddedFile) -> str:
    return str(file.alternative_name or file.name).lower()
