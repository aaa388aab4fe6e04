import pytest
from sqlalchemy import select

from tests.support import factories
from tests.support.assertions import assert_fields
from tests.support.clients import ApiClient
from tests.support.documents import build_document_record, send_document_record
from tests.support.mail import collect_mail
from tillsight.accounts.tasks import process_deletion_requests
from tillsight.core.database import open_transaction
from tillsight.models import metadata

PATH = "/account/deletion-request"


def request_deletion(device, password=factories.PASSWORD):
    return device.post(PATH, {"password": password})


def log_in(client, user):
    return client.post("/auth/login", json={"email": user.email, "password": factories.PASSWORD})


def dump_database():
    with open_transaction() as db:
        return str([db.execute(select(table)).all() for table in metadata.sorted_tables])


@pytest.fixture
def run_erasure_after(advance_time):
    def run_erasure(days):
        advance_time(days=days, minutes=1)
        process_deletion_requests()

    return run_erasure


def test_request_requires_the_password(device):
    request_deletion(device, "wrong")

    assert device.get_json(PATH) == {"eraseAt": None}


def test_repeated_request_sends_one_mail(device, user):
    request_deletion(device)
    request_deletion(device)

    assert [mail.recipient for mail in collect_mail()] == [user.email]


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (30, 401)])
def test_login_ends_after_30_days(client, device, user, run_erasure_after, days, expected_status):
    request_deletion(device)

    run_erasure_after(days)

    assert log_in(client, user).status_code == expected_status


def test_withdrawn_request_erases_nothing(client, device, user, run_erasure_after):
    request_deletion(device)
    device.request("DELETE", PATH)

    run_erasure_after(30)

    assert log_in(client, user).status_code == 200


@pytest.mark.parametrize("field", ["email", "name", "password_hash"])
def test_erasure_leaves_personal_data_in_no_table(device, user, run_erasure_after, field):
    request_deletion(device)

    run_erasure_after(30)

    assert getattr(user, field) not in dump_database()


def test_erasure_keeps_the_users_approvals(
    client, business, device, back_office, run_erasure_after
):
    send_document_record(back_office, build_document_record())
    document_path = f"/documents/{device.get_json('/documents')['items'][0]['id']}"
    device.post(f"{document_path}/approve")
    request_deletion(device)

    run_erasure_after(30)

    document = ApiClient(client, factories.create_access_token(business)).get_json(document_path)
    assert_fields(document, status="approved", decidedBy="Former user")
