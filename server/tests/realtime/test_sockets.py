from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support import factories
from tests.support.assertions import assert_fields, select_fields
from tests.support.clients import run_cli
from tests.support.operations import (
    SECOND_TABLE,
    TABLE,
    acknowledge_message,
    format_relative_time,
    send_event,
    send_message,
    send_records,
    send_reservation,
    send_shift,
)
from tests.support.receipts import build_open_receipt, build_receipt
from tests.support.shops import create_shop
from tillsight.auth.tokens import decode_access_token, encode_access_token
from tillsight.live.tasks import publish_reserved_tables, publish_silent_tills


def send_activity(till):
    """Cause every branch event. `audit:new` is the last one."""
    till.store_receipts(
        build_open_receipt(table=TABLE), build_open_receipt(serviceType="takeaway"), build_receipt()
    )
    send_event(till)


@pytest.fixture
def owner_socket(connect_socket, owner):
    return connect_socket(owner.token)


@pytest.fixture
def user(business, branch):
    user = factories.create_user()
    factories.grant_access(user, business, role="supervisor", branches=[branch])
    return user


@pytest.fixture
def supervisor_socket(connect_socket, user, business):
    return connect_socket(factories.create_session(user, business).token)


def test_opened_table_is_published_with_the_branch_totals(connect_socket, owner, till):
    till.store_receipts(build_open_receipt("14.00", table=SECOND_TABLE))
    socket = connect_socket(owner.token)

    till.store_receipts(build_open_receipt("86.50", table=TABLE))

    update = socket.wait_for_event("table:update")
    assert_fields(update, name="T1", state="open", amount="86.50")
    assert update["branchTotals"]["openAmount"] == "100.50"


def test_moved_receipt_updates_both_tables(connect_socket, owner, till):
    till.store_receipts(build_open_receipt(externalId="A", table=TABLE))
    socket = connect_socket(owner.token)

    till.store_receipts(build_open_receipt(externalId="A", version=2, table=SECOND_TABLE))

    updates = [socket.wait_for_event("table:update") for _ in range(2)]
    assert select_fields(updates, "name", "state") == [("T1", "free"), ("T2", "open")]


def test_each_table_of_a_batch_is_published(owner_socket, back_office, branch):
    tables = [{**table, "branchId": str(branch.id)} for table in (TABLE, SECOND_TABLE)]

    send_records(back_office, "tables", *tables)

    updates = [owner_socket.wait_for_event("table:update") for _ in range(2)]
    assert select_fields(updates, "name") == [("T1",), ("T2",)]


def test_upcoming_reservation_is_published(owner_socket, back_office, branch):
    send_reservation(back_office, branch)

    assert owner_socket.wait_for_event("table:update")["state"] == "reserved"


def test_reservation_is_published_when_it_becomes_upcoming(
    connect_socket, owner, back_office, branch, advance_time
):
    send_reservation(back_office, branch, at=format_relative_time(minutes=121))
    socket = connect_socket(owner.token)
    advance_time(minutes=2)

    publish_reserved_tables()

    assert socket.wait_for_event("table:update")["state"] == "reserved"


def test_takeaway_order_is_published(owner_socket, till):
    till.store_receipts(build_open_receipt("7.00", serviceType="takeaway", takeawayStatus="ready"))

    assert_fields(owner_socket.wait_for_event("takeaway:update"), status="ready", amount="7.00")


def test_sale_updates_the_till_total(connect_socket, owner, till):
    send_shift(till)
    socket = connect_socket(owner.token)

    till.store_receipts(build_receipt("13.40"))

    assert socket.wait_for_event("till:update")["total"] == "13.40"


def test_till_is_published_when_it_becomes_silent(connect_socket, owner, till, advance_time):
    send_shift(till)
    socket = connect_socket(owner.token)
    advance_time(minutes=11)

    publish_silent_tills()

    assert socket.wait_for_event("till:update")["isSilent"] is True


def test_cancellation_is_published(owner_socket, till):
    send_event(till, receiptNo="0042")

    event = owner_socket.wait_for_event("audit:new")

    assert_fields(event, actor="Cashier 4", receiptNo="0042", amount="184.50")


def test_resent_event_is_published_once(owner_socket, till):
    at = format_relative_time()
    send_event(till, externalId="A", receiptNo="1", at=at)
    send_event(till, externalId="A", receiptNo="1", at=at)
    send_event(till, receiptNo="2")

    events = [owner_socket.wait_for_event("audit:new") for _ in range(2)]

    assert select_fields(events, "receiptNo") == [("1",), ("2",)]


def test_acknowledgement_is_published_to_the_sender(owner_socket, owner, till):
    acknowledge_message(till, send_message(owner))

    assert owner_socket.wait_for_event("message:status")["status"] == "delivered"


def test_user_with_only_sales_view_receives_only_sales_updates(
    connect_socket, business, branch, till
):
    socket = connect_socket(factories.create_access_token(business, codes=["sales.view"]))

    send_event(till)
    send_activity(till)

    socket.wait_for_event("sales:update")
    assert socket.received_events == [("sales:update", {"branchId": str(branch.id)})]


def test_supervisor_receives_nothing_from_other_branches_or_businesses(
    client, supervisor_socket, owner, branch, till, other_till
):
    send_activity(other_till)
    send_activity(create_shop(client).till)
    acknowledge_message(other_till, send_message(owner))

    send_activity(till)

    supervisor_socket.wait_for_event("audit:new")
    branch_ids = {payload.get("branchId") for _, payload in supervisor_socket.received_events}
    assert branch_ids == {str(branch.id)}


def test_supervisor_receives_nothing_after_access_is_revoked(
    supervisor_socket, owner_socket, user, business, till
):
    run_cli("revoke-access", "--email", user.email, "--business", business.id)

    send_activity(till)

    owner_socket.wait_for_event("audit:new")
    supervisor_socket.wait_for_event("disconnect")
    assert supervisor_socket.received_events == [("disconnect", "server disconnect")]


def test_grant_change_closes_the_socket(supervisor_socket, user, business):
    factories.grant_access(user, business, role="accountant")

    assert supervisor_socket.wait_for_event("disconnect") == "server disconnect"


def test_logout_closes_the_socket(owner_socket, owner):
    owner.post("/auth/logout")

    assert owner_socket.wait_for_event("disconnect") == "server disconnect"


def test_remote_sign_out_closes_the_socket(connect_socket, user, business, device):
    remote_socket = connect_socket(factories.create_session(user, business).token)
    remote_session = device.get_json("/account/sessions")["items"][0]

    device.request("DELETE", f"/account/sessions/{remote_session['id']}")

    assert remote_socket.wait_for_event("disconnect") == "server disconnect"


def test_token_expiry_closes_the_socket(connect_socket, owner):
    expires_at = datetime.now(UTC) + timedelta(seconds=3)
    token = encode_access_token(replace(decode_access_token(owner.token), expires_at=expires_at))

    assert connect_socket(token).wait_for_event("disconnect") == "server disconnect"


@pytest.mark.parametrize("token", [None, 17, "invalid"])
def test_invalid_token_is_refused(connect_socket, token):
    with pytest.raises(SocketConnectionError):
        connect_socket(token)


def test_revoked_session_is_refused(connect_socket, owner):
    owner.post("/auth/logout")

    with pytest.raises(SocketConnectionError):
        connect_socket(owner.token)


def test_foreign_origin_is_refused(connect_socket, owner):
    with pytest.raises(SocketConnectionError):
        connect_socket(owner.token, origin="http://localhost:8081")
