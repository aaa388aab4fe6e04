import zlib
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from lxml import etree

from tests.support.documents import (
    CII_INVOICE,
    UBL_INVOICE,
    build_envelope,
    build_pdf,
    replace_text,
    upload_file,
)
from tillsight.core.errors import ApplicationError
from tillsight.core.settings import get_settings
from tillsight.documents.readers.files import read_document_file

MEGABYTE = 1024 * 1024
ENTITY_DECLARATION = '<!DOCTYPE Invoice [<!ENTITY name "Acme">]><Invoice '
REFUSED_FILES = [
    ("empty_file", b""),
    ("malformed_xml", UBL_INVOICE[:900]),
    ("malformed_xml", b"number,total\n1,2"),
    ("malformed_xml", b" \n"),
    ("xml_entities_declared", replace_text(UBL_INVOICE, {"<Invoice ": ENTITY_DECLARATION})),
    ("unsupported_document", b"<html/>"),
    ("unsupported_document", build_envelope()),
    ("multiple_documents", build_envelope(UBL_INVOICE, CII_INVOICE)),
    ("missing_document_field", replace_text(UBL_INVOICE, {"CM-1001": ""})),
    ("missing_document_field", replace_text(CII_INVOICE, {">30.00<": "><"})),
    ("invalid_document_field", replace_text(UBL_INVOICE, {"209.00": "209,00"})),
    ("invalid_document_field", replace_text(UBL_INVOICE, {"209.00": "NaN"})),
    ("invalid_document_field", replace_text(UBL_INVOICE, {"2026-06-10": "2026-02-30"})),
    ("invalid_document_field", replace_text(UBL_INVOICE, {">EUR<": ">Euro<"})),
    (
        "too_many_elements",
        replace_text(UBL_INVOICE, {"</Invoice>": "<InvoiceLine/>" * 9999 + "</Invoice>"}),
    ),
    ("malformed_pdf", b"%PDF-1.7 truncated"),
    ("encrypted_pdf", build_pdf({"factur-x.xml": CII_INVOICE}, password="secret")),
    ("pdf_without_invoice_data", build_pdf({})),
    ("pdf_without_invoice_data", build_pdf({"annex.xml": b"<annex/>"})),
]
MUTATED_TEXTS = st.sampled_from(
    [
        "",
        "0",
        "-1",
        "1e9",
        "99999999999999",
        "0.00000001",
        "0.0000000000001",
        "00010101",
        "ß" * 5000,
    ]
)


@pytest.mark.parametrize(
    ("expected_code", "file_content"), REFUSED_FILES, ids=[code for code, _ in REFUSED_FILES]
)
def test_refusal_names_the_cause(owner, expected_code, file_content):
    response = upload_file(owner, file_content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_refused_file_stores_nothing(owner, business):
    upload_file(owner, replace_text(UBL_INVOICE, {">2.00<": ">two<"}))

    assert owner.get_json("/documents")["items"] == []
    assert not (get_settings().storage_directory / "documents" / str(business.id)).exists()


@pytest.mark.parametrize("size", [20 * MEGABYTE + 1, 21 * MEGABYTE])
def test_file_above_20_megabytes_is_refused(owner, size):
    response = upload_file(owner, UBL_INVOICE.ljust(size))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_file_with_a_15_megabyte_attachment_is_accepted(owner):
    attachment = f"<Attachment>{'A' * 15 * MEGABYTE}</Attachment></Invoice>"

    response = upload_file(owner, replace_text(UBL_INVOICE, {"</Invoice>": attachment}))

    assert response.status_code == 200


def test_pdf_attachment_above_20_megabytes_after_decompression_is_refused(owner):
    pdf = build_pdf({"factur-x.xml": zlib.compress(CII_INVOICE.ljust(21 * MEGABYTE))})
    # Both strings have the same length, so the cross-reference offsets stay valid.
    pdf = pdf.replace(b"/Type /EmbeddedFile", b"/Filter/FlateDecode")

    assert upload_file(owner, pdf).json()["code"] == "file_too_large"


@settings(max_examples=100)
@given(
    file_content=st.sampled_from([UBL_INVOICE, CII_INVOICE]),
    mutations=st.lists(st.tuples(st.integers(0, 99), MUTATED_TEXTS), min_size=1, max_size=4),
)
def test_mutated_values_are_imported_or_refused(owner, file_content, mutations):
    root = etree.fromstring(file_content)
    leaves = root.xpath("//*[not(*)]")
    for index, text in mutations:
        leaves[index % len(leaves)].text = text

    assert upload_file(owner, etree.tostring(root)).status_code in (200, 422)


@settings(max_examples=300)
@given(
    file_content=st.sampled_from([UBL_INVOICE, build_pdf({"factur-x.xml": CII_INVOICE})]),
    offset=st.integers(0, 4000),
    deleted_count=st.integers(0, 200),
    inserted_bytes=st.binary(max_size=8),
)
def test_mutated_bytes_raise_only_application_errors(
    file_content, offset, deleted_count, inserted_bytes
):
    mutated_content = (
        file_content[:offset] + inserted_bytes + file_content[offset + deleted_count :]
    )

    with suppress(ApplicationError):
        assert read_document_file(mutated_content).total is not None
