import pytest

from tests.support.operations import send_records
from tests.support.reports import build_expense


def test_expense_is_idempotent_on_external_id(back_office):
    expense = build_expense("Rent", "900")

    results = send_records(back_office, "expenses", expense, expense, expense | {"amount": "950"})

    assert [result["status"] for result in results] == ["created", "unchanged", "updated"]


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"amount": "1.005"}, "amount 1.005 is not a multiple"),
        ({"currency": "USD"}, "currency USD differs from the business's currency EUR"),
    ],
)
def test_invalid_expense_is_rejected_with_its_cause(back_office, fields, expected_cause):
    expense = build_expense("Rent", "900") | fields

    assert expected_cause in send_records(back_office, "expenses", expense)[0]["detail"]
