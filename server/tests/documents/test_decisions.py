from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.assertions import assert_fields


def test_approve_records_who_decided_and_when(owner, create_document):
    path = create_document()

    owner.post_json(f"{path}/approve")

    document = owner.get_json(path)
    assert_fields(document, status="approved", decidedBy="Account Owner", canDecide=False)
    assert document["decidedAt"] is not None


def test_reject_records_the_reason(owner, create_document):
    document = owner.post_json(f"{create_document()}/reject", {"reason": " Wrong price "})

    assert_fields(document, status="rejected", rejectReason="Wrong price", canDecide=False)


@pytest.mark.parametrize("body", [None, {}, {"reason": " no "}, {"reason": "x" * 251}])
def test_reject_returns_422_without_a_reason_of_3_to_250_characters(owner, create_document, body):
    path = create_document()

    response = owner.post(f"{path}/reject", body)

    assert response.status_code == 422
    assert_fields(owner.get_json(path), status="pending_approval", canDecide=True)


def test_one_of_several_concurrent_decisions_succeeds(owner, create_document):
    path = create_document()
    decision_paths = [f"{path}/approve", f"{path}/reject"] * 2

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(owner.post, decision_paths, [{"reason": "Too high"}] * 4)
    success, *conflicts = sorted(responses, key=lambda response: response.status_code)

    assert [response.json()["code"] for response in conflicts] == ["already_decided"] * 3
    assert owner.get_json(path)["status"] == success.json()["status"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"kind": "order"}, "not_supplier_invoice"),
        ({"status": "rejected"}, "already_decided"),
        ({"status": "closed"}, "not_pending_approval"),
    ],
)
def test_only_a_pending_supplier_invoice_can_be_approved(
    owner, create_document, fields, expected_code
):
    response = owner.post(f"{create_document(**fields)}/approve")

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


def test_user_without_doc_approve_cannot_decide(supervisor, create_document):
    path = create_document()

    assert supervisor.get_json(path)["canDecide"] is False


def test_approve_without_branch_requires_an_all_branches_grant(branch_manager, create_document):
    assert branch_manager.post(f"{create_document()}/approve").status_code == 403


@pytest.mark.parametrize(
    ("caller", "expected_count"), [("owner", 2), ("branch_manager", 1), ("supervisor", 0)]
)
def test_pending_count_covers_what_the_caller_may_approve(
    request, branch, create_document, caller, expected_count
):
    create_document()
    create_document(branchId=str(branch.id))
    create_document(branchId=str(branch.id), status="approved")

    response = request.getfixturevalue(caller).get_json("/documents/pending-count")

    assert response == {"count": expected_count}
