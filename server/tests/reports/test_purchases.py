from tests.support.assertions import assert_fields
from tests.support.documents import build_document_line, build_document_record
from tests.support.operations import send_records
from tests.support.reports import run_report


def build_purchase(net_amount, status="approved", **fields):
    lines = [build_document_line(net_amount, taxRate="10")]
    return build_document_record(lines=lines, status=status, **fields)


def test_purchases_are_approved_invoices_before_tax_less_supplier_returns(owner, back_office):
    send_records(
        back_office,
        "documents",
        build_purchase("100.00"),
        build_purchase("50.00", status="closed"),
        build_purchase("1.00", status="pending_approval"),
        build_purchase("2.00", status="rejected"),
        build_purchase("30.00", status="received", kind="return"),
        build_purchase("4.00", status="received", kind="return", counterpartyType="customer"),
    )

    assert run_report(owner, "purchases-by-supplier")["rows"] == [
        ["Northshore Seafood", "120.00", 2, "150.00", "30.00", "EUR"]
    ]


def test_purchases_in_different_currencies_are_never_added(owner, back_office):
    send_records(
        back_office, "documents", build_purchase("100.00"), build_purchase("5000", currency="JPY")
    )

    assert_fields(
        run_report(owner, "purchases-by-supplier"),
        currencyColumn=5,
        totals=[None, "100.00", 1, "100.00", "0.00", "EUR"],
        otherCurrencyTotals=[[None, "5000", 1, "5000", "0", "JPY"]],
        chart=None,
        kpiColumns=[],
    )


def test_supplier_price_is_compared_with_the_previous_approved_invoice(owner, back_office):
    send_records(
        back_office,
        "documents",
        build_purchase("12.50", date="2026-05-20"),
        build_purchase("99.00", date="2026-06-01", status="rejected"),
        build_purchase("14.125", date="2026-06-05"),
        build_purchase("14.125", date="2026-06-12"),
    )

    assert run_report(owner, "supplier-price-changes")["rows"] == [
        ["Sea bass", "12.50", "14.125", "13.0", "Northshore Seafood", "2026-06-05", "EUR"]
    ]
