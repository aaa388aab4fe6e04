import pytest


def list_numbers(page):
    return [document["number"] for document in page["items"]]


@pytest.fixture(autouse=True)
def document_paths(create_document, branch):
    return [
        create_document(number="A-1", date="2026-06-01", counterparty="Café Şirin"),
        create_document(number="B_2", date="2026-06-02", status="approved"),
        create_document(number="C-3", date="2026-06-02", kind="order", branchId=str(branch.id)),
    ]


@pytest.mark.parametrize(
    ("params", "expected_numbers"),
    [
        ({}, ["C-3", "B_2", "A-1"]),
        ({"kind": "order"}, ["C-3"]),
        ({"status": "approved"}, ["B_2"]),
        ({"from": "2026-06-02"}, ["C-3", "B_2"]),
        ({"to": "2026-06-01"}, ["A-1"]),
        ({"search": "SIRIN cafe"}, ["A-1"]),
        ({"search": "c-3"}, ["C-3"]),
        ({"search": "_"}, ["B_2"]),
        ({"search": "%"}, []),
    ],
)
def test_filters_select_documents_newest_first(owner, params, expected_numbers):
    assert list_numbers(owner.get_json("/documents", **params)) == expected_numbers


def test_cursor_continues_within_one_date(owner):
    first_page = owner.get_json("/documents", limit=1)

    second_page = owner.get_json("/documents", cursor=first_page["nextCursor"])

    assert (list_numbers(second_page), second_page["nextCursor"]) == (["B_2", "A-1"], None)


@pytest.mark.parametrize(
    "params",
    [
        {"cursor": "x"},
        {"search": "\x00"},
        {"kind": "memo"},
        {"from": "2026-06-02", "to": "2026-06-01"},
    ],
)
def test_invalid_parameter_returns_422(owner, params):
    assert owner.get("/documents", **params).status_code == 422


def test_list_is_limited_to_the_permitted_branches(branch_manager):
    assert list_numbers(branch_manager.get_json("/documents")) == ["C-3"]


def test_detail_without_branch_requires_an_all_branches_grant(branch_manager, document_paths):
    assert branch_manager.get(document_paths[0]).status_code == 403
