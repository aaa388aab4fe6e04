from tests.support.documents import build_document_record
from tests.support.operations import STAFF, build_event, send_records, send_shift
from tests.support.receipts import SALE_TIME, build_receipt
from tests.support.reports import run_report


def test_events_by_staff_covers_a_range_older_than_the_event_list(owner, till):
    send_records(
        till,
        "events",
        build_event(at=SALE_TIME, amount="20.00"),
        build_event(at=SALE_TIME, amount="1.50", type="discount"),
        build_event(at=SALE_TIME, amount="2.00", type="discount"),
        build_event(at="2026-07-01T00:00Z"),
    )

    rows = run_report(owner, "events-by-staff")["rows"]

    assert rows == [["Cashier 4", 3, "23.50", 1, 0, 0, 2, "Main"]]


def test_cash_variance_compares_counted_cash_with_float_plus_cash_sales(owner, till):
    till.store_receipts(build_receipt("13.40", payment="cash"), build_receipt("50.00"))
    send_shift(till, openingFloat="100.00", countedCash="110.00", closedAt="2026-06-10T20:00Z")

    assert run_report(owner, "cash-variance")["rows"] == [
        ["2026-06-10T08:00:00Z", "-3.40", "113.40", "110.00", "Cashier 4", "Till 1", "Main"]
    ]


def test_field_orders_omits_rejected_and_in_house_orders(owner, back_office):
    order = {"kind": "order", "staff": STAFF, "lines": []}
    send_records(
        back_office,
        "documents",
        build_document_record(**order, total="100.00", inField=True),
        build_document_record(**order, total="20.50", inField=True),
        build_document_record(**order, total="7.00", inField=True, status="rejected"),
        build_document_record(**order, total="9.00"),
    )

    assert run_report(owner, "field-orders-by-staff")["rows"] == [["Cashier 4", 2, "120.50", "EUR"]]
