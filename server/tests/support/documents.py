"""Builders for e-invoice files and back-office documents."""

from io import BytesIO
from itertools import count
from pathlib import Path

from pypdf import PdfWriter

from tests.support.clients import read_json
from tests.support.operations import send_records

FIXTURE_DIRECTORY = Path(__file__).parent.parent / "documents" / "fixtures"
UBL_INVOICE = (FIXTURE_DIRECTORY / "ubl-invoice.xml").read_bytes()
CII_INVOICE = (FIXTURE_DIRECTORY / "cii-invoice.xml").read_bytes()

document_numbers = count(1)


def replace_text(file_content, replacements):
    text = file_content.decode()
    for old_text, new_text in replacements.items():
        assert old_text in text, f"{old_text!r} is not in the file"
        text = text.replace(old_text, new_text)
    return text.encode()


def build_ubl(body, root_name="Invoice", supplier_role="AccountingSupplierParty"):
    """Return a UBL document with only the required header fields, followed by `body`."""
    return f"""<{root_name} xmlns="urn:oasis:names:specification:ubl:schema:xsd:{root_name}-2">
        <ID>A-1</ID><IssueDate>2026-06-10</IssueDate>
        <{supplier_role}><Party><PartyName><Name>Acme</Name></PartyName></Party></{supplier_role}>
        {body}</{root_name}>""".encode()


def build_envelope(*documents):
    payload = b"".join(document.partition(b"?>")[2] for document in documents)
    return b"<StandardBusinessDocument><Package>%s</Package></StandardBusinessDocument>" % payload


def build_pdf(attachments, password=None):
    writer = PdfWriter()
    writer.add_blank_page(100, 100)
    for name, file_content in attachments.items():
        writer.add_attachment(name, file_content)
    if password:
        writer.encrypt(password, algorithm="RC4-128")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def upload_file(api_client, file_content, **form):
    files = {"file": ("invoice", file_content)}
    return api_client.request("POST", "/documents/upload", files=files, data=form)


def import_file(api_client, file_content, **form):
    return read_json(upload_file(api_client, file_content, **form))


def build_document_line(unit_price="10.00", **fields):
    return {"productName": "Sea bass", "qty": "1", "unit": "kg", "unitPrice": unit_price, **fields}


def build_document_record(unit_price="10.00", **fields):
    """Return a supplier invoice whose number and total are unique."""
    number = next(document_numbers)
    return {
        "externalId": f"document-{number}",
        "kind": "supplier_invoice",
        "number": f"N-{number}",
        "counterparty": "Northshore Seafood",
        "date": "2026-06-10",
        "lines": [build_document_line(unit_price, qty=str(number))],
        **fields,
    }


def send_document_record(back_office, record):
    return send_records(back_office, "documents", record)[0]
