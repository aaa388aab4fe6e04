import pytest

from tests.support.assertions import assert_fields, select_fields
from tests.support.documents import build_document_line, build_document_record, send_document_record

RECORD = build_document_record(lines=[build_document_line("10.00")], counterpartyTaxId="NL001")
RENAMED_LINES = [build_document_line("10.00", productName="Cod")]


def test_omitted_amounts_are_calculated_from_the_lines(owner, create_document):
    lines = [build_document_line(price, taxRate="10") for price in ("120.00", "80.00")]

    document = owner.get_json(create_document(lines=lines, allowanceAmount="10.00"))

    assert_fields(document, total="209.00", currency="EUR", checks=[])
    assert_fields(document["totals"], subtotal="200.00", netTotal="190.00", taxTotal="19.00")


def test_delivery_note_without_prices_has_no_total(owner, create_document):
    path = create_document(kind="delivery_note", lines=[{"productName": "Cod", "qty": "2"}])

    assert_fields(owner.get_json(path), total=None, currency=None, status="received")


def test_order_names_the_staff_member_who_raised_it_in_the_field(owner, create_document):
    path = create_document(kind="order", staff={"externalId": "9", "name": "Rep 1"}, inField=True)

    assert_fields(owner.get_json(path), raisedBy="Rep 1", inField=True)


def test_identical_record_is_unchanged(back_office, create_document):
    create_document(**RECORD)

    assert send_document_record(back_office, RECORD)["status"] == "unchanged"


def test_changed_lines_replace_the_stored_ones(owner, back_office, create_document):
    path = create_document(**RECORD)

    result = send_document_record(back_office, {**RECORD, "lines": RENAMED_LINES})

    assert result["status"] == "updated"
    assert select_fields(owner.get_json(path)["lines"], "productName") == [("Cod",)]


def test_one_batch_can_repeat_an_external_id(back_office):
    records = [RECORD, RECORD, {**RECORD, "lines": RENAMED_LINES}, RECORD]

    results = back_office.post_json("/integration/documents", {"documents": records})["results"]

    assert [result["status"] for result in results] == [
        "created",
        "unchanged",
        "updated",
        "updated",
    ]


def test_retry_does_not_revert_a_decision(owner, back_office, create_document):
    path = create_document(**RECORD)
    owner.post_json(f"{path}/reject", {"reason": "Too high"})

    result = send_document_record(back_office, RECORD)

    assert result["status"] == "unchanged"
    assert_fields(owner.get_json(path), status="rejected", rejectReason="Too high")


@pytest.mark.parametrize(
    "change",
    [{"total": "99.00"}, {"bankAccount": "NL02"}, {"lines": RENAMED_LINES}, {"status": "rejected"}],
)
def test_decided_invoice_is_read_only(owner, back_office, create_document, change):
    path = create_document(**RECORD)
    approved_invoice = owner.post_json(f"{path}/approve")

    result = send_document_record(back_office, RECORD | change)

    assert "read-only" in result["detail"]
    assert owner.get_json(path) == approved_invoice


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"lines": []}, "requires total or lines"),
        ({"kind": "order", "status": "pending_approval"}, "invalid for kind order"),
        ({"currency": "Euro"}, "currency"),
        ({"branchId": "00000000-0000-0000-0000-000000000000"}, "branch not found"),
        ({"lines": [build_document_line("999999999999", qty="999999999999")]}, "exceeds the limit"),
    ],
)
def test_invalid_record_is_rejected_with_the_cause(back_office, fields, expected_cause):
    result = send_document_record(back_office, RECORD | fields)

    assert result["status"] == "rejected"
    assert expected_cause in result["detail"]
