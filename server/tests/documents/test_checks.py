import pytest

from tests.support.assertions import assert_fields, select_fields
from tests.support.documents import build_document_line

EARLIER_APPROVED = {"date": "2026-06-02", "status": "approved"}


def test_price_increase_is_relative_to_the_last_approved_invoice(owner, create_document):
    create_document(unit_price="12.98", **EARLIER_APPROVED)
    create_document(unit_price="11.00", date="2026-05-01", status="approved")
    path = create_document(unit_price="14.80")

    [check] = owner.get_json(path)["checks"]

    assert_fields(check, type="price_increase", previousUnitPrice="12.98", changePercent="14.0")
    assert check["previousDocument"]["date"] == "2026-06-02"


@pytest.mark.parametrize(
    "earlier_fields",
    [
        {"unit_price": "14.80"},
        {"unit_price": "15.00"},
        {"unit_price": "0"},
        {"status": "rejected"},
        {"status": "pending_approval"},
        {"kind": "order"},
        {"currency": "GBP"},
        {"counterparty": "Valley Dairy"},
        {"lines": [build_document_line(unit="box")]},
        {"lines": [build_document_line(productName="Mussels")]},
    ],
)
def test_price_check_needs_a_lower_comparable_price(owner, create_document, earlier_fields):
    create_document(**EARLIER_APPROVED | earlier_fields)
    path = create_document(unit_price="14.80")

    assert owner.get_json(path)["checks"] == []


def test_same_number_in_another_spelling_is_a_probable_duplicate(owner, create_document):
    create_document(number="NS-0142", counterparty="Acme B.V.", **EARLIER_APPROVED)
    path = create_document(number="ns 0142", counterparty="ACME BV")

    [check] = owner.get_json(path)["checks"]

    assert_fields(check, type="probable_duplicate", match="same_number")
    assert check["otherDocument"]["number"] == "NS-0142"


def test_same_date_and_total_is_a_probable_duplicate(owner, create_document):
    create_document(lines=[], total="50.00")
    path = create_document(lines=[], total="50")

    assert select_fields(owner.get_json(path)["checks"], "match") == [("same_date_and_total",)]


def test_equal_invoices_for_two_branches_are_not_duplicates(
    owner, branch, other_branch, create_document
):
    create_document(lines=[], total="50.00", branchId=str(other_branch.id))
    path = create_document(lines=[], total="50.00", branchId=str(branch.id))

    assert owner.get_json(path)["checks"] == []


def test_tax_id_identifies_a_renamed_supplier(owner, create_document):
    create_document(number="7", counterparty="Acme", counterpartyTaxId="NL 001")
    path = create_document(number="7", counterparty="Acme Foods", counterpartyTaxId="nl001")

    assert select_fields(owner.get_json(path)["checks"], "type") == [("probable_duplicate",)]


@pytest.mark.parametrize("tax_id", ["N/A", "-", "000000000"])
def test_placeholder_tax_id_does_not_merge_suppliers(owner, create_document, tax_id):
    create_document(number="7", counterparty="Acme", counterpartyTaxId=tax_id)
    path = create_document(number="7", counterparty="Valley Dairy", counterpartyTaxId=tax_id)

    assert owner.get_json(path)["checks"] == []


@pytest.mark.parametrize(("name", "other_name"), [("ハンダ商店", "パンダ商店"), ("राम", "रोम")])
def test_names_that_differ_in_a_non_latin_mark_are_different_suppliers(
    owner, create_document, name, other_name
):
    create_document(number="7", counterparty=name)
    path = create_document(number="7", counterparty=other_name)

    assert owner.get_json(path)["checks"] == []


@pytest.mark.parametrize("earlier_status", ["approved", "pending_approval"])
def test_new_bank_account_is_reported(owner, create_document, earlier_status):
    create_document(bankAccount="NL01 0937", date="2026-06-02", status=earlier_status)
    path = create_document(bankAccount="NL01 4410")

    assert owner.get_json(path)["checks"] == [
        {
            "type": "bank_account_changed",
            "bankAccount": "NL014410",
            "previousBankAccounts": ["NL010937"],
        }
    ]


def test_bank_account_stays_new_until_an_invoice_with_it_is_approved(owner, create_document):
    create_document(bankAccount="NL010937", **EARLIER_APPROVED)
    create_document(bankAccount="NL014410", date="2026-06-01")
    path = create_document(bankAccount="NL014410")

    assert select_fields(owner.get_json(path)["checks"], "type") == [("bank_account_changed",)]


def test_bank_account_formatting_is_not_a_change(owner, create_document):
    create_document(bankAccount="nl01 0937", **EARLIER_APPROVED)
    path = create_document(bankAccount="NL010937")

    assert owner.get_json(path)["checks"] == []


def test_totals_mismatch_has_both_amounts(owner, create_document):
    path = create_document(lines=[build_document_line("100.00", taxRate="9")], total="190.00")

    assert owner.get_json(path)["checks"] == [
        {
            "type": "totals_mismatch",
            "field": "total",
            "statedAmount": "190.00",
            "calculatedAmount": "109.00",
        }
    ]


def test_checks_do_not_block_approval(owner, create_document):
    path = create_document(total="0.50")

    assert owner.post_json(f"{path}/approve")["status"] == "approved"


def test_check_count_of_a_row_ignores_the_branch_filter(owner, branch, create_document):
    create_document(bankAccount="NL010937", **EARLIER_APPROVED)
    create_document(bankAccount="NL014410", unit_price="11.00", branchId=str(branch.id))

    page = owner.get_json("/documents", branchId=str(branch.id))

    assert select_fields(page["items"], "checkCount") == [(2,)]


def test_evidence_excludes_documents_outside_the_scope(branch_manager, branch, create_document):
    create_document(number="7", bankAccount="NL010937", **EARLIER_APPROVED)
    path = create_document(
        number="7", bankAccount="NL014410", unit_price="11.00", branchId=str(branch.id)
    )

    assert branch_manager.get_json(path)["checks"] == []
