from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal

import pytest
from sqlalchemy import select

from tests.support.assertions import assert_fields, select_fields
from tests.support.clients import run_cli
from tests.support.documents import (
    FIXTURE_DIRECTORY,
    UBL_INVOICE,
    import_file,
    replace_text,
    upload_file,
)
from tests.support.shops import create_shop
from tillsight.core.database import open_transaction
from tillsight.core.settings import get_settings
from tillsight.documents.models import Document

UBL_PATH = FIXTURE_DIRECTORY / "ubl-invoice.xml"


def test_invoice_creates_a_linked_supplier_invoice_that_awaits_approval(owner, branch):
    e_invoice = import_file(owner, UBL_INVOICE, branchId=str(branch.id))

    invoice = owner.get_json(f"/documents/{e_invoice['linkedDocument']['id']}")

    assert_fields(invoice, kind="supplier_invoice", status="pending_approval", branchName="Main")
    assert invoice["linkedDocument"]["id"] == e_invoice["id"]


def test_original_is_kept_on_disk(owner, business):
    import_file(owner, UBL_INVOICE)

    directory = get_settings().storage_directory / "documents" / str(business.id)
    assert [path.read_bytes() for path in directory.iterdir()] == [UBL_INVOICE]


def test_concurrent_uploads_of_one_file_create_one_document(owner):
    with ThreadPoolExecutor(4) as executor:
        documents = list(executor.map(import_file, [owner] * 4, [UBL_INVOICE] * 4))

    assert len({document["id"] for document in documents}) == 1
    assert [document["alreadyImported"] for document in documents].count(False) == 1


def test_two_businesses_import_the_same_file_independently(client, owner):
    import_file(owner, UBL_INVOICE)

    assert import_file(create_shop(client).owner, UBL_INVOICE)["alreadyImported"] is False


@pytest.mark.parametrize(
    ("replacements", "expected_amount"),
    [({}, "190"), ({">380<": ">381<"}, "-190"), ({'"EUR">': '"EUR">-'}, "-190")],
)
def test_signed_net_amount_is_negative_only_for_credit_notes(owner, replacements, expected_amount):
    import_file(owner, replace_text(UBL_INVOICE, replacements))

    with open_transaction() as db:
        assert set(db.scalars(select(Document.signed_net_amount))) == {Decimal(expected_amount)}


def test_upload_without_branch_requires_an_all_branches_grant(branch_manager):
    assert upload_file(branch_manager, UBL_INVOICE).status_code == 403


def test_repeated_upload_does_not_return_a_document_outside_the_scope(
    owner, branch_manager, branch
):
    import_file(owner, UBL_INVOICE)

    response = upload_file(branch_manager, UBL_INVOICE, branchId=str(branch.id))

    assert (response.status_code, response.json()["code"]) == (409, "imported_for_other_branch")


def test_cli_prints_only_the_document_id(owner, business, branch):
    result = run_cli("import-documents", UBL_PATH, "--business", business.id, "--branch", branch.id)

    document = owner.get_json(f"/documents/{result.stdout.strip()}")
    assert_fields(document, number="CM-1001", branchName="Main")


def test_cli_continues_after_an_unreadable_file_and_exits_with_1(owner, business, tmp_path):
    result = run_cli("import-documents", tmp_path / "a.xml", UBL_PATH, "--business", business.id)

    assert result.exit_code == 1
    assert "a.xml: refused: cannot read file" in result.stderr
    documents = owner.get_json("/documents", kind="e_invoice")["items"]
    assert select_fields(documents, "number") == [("CM-1001",)]


def test_cli_refuses_a_branch_of_another_business(client, business):
    branch = create_shop(client).branch

    result = run_cli("import-documents", UBL_PATH, "--business", business.id, "--branch", branch.id)

    assert "branch not found" in result.stderr
