"""A business with one record of each kind that a route can name."""

from dataclasses import dataclass

from tests.support import factories
from tests.support.clients import ApiClient, TillClient, read_json
from tests.support.documents import build_document_record, send_document_record
from tests.support.operations import (
    format_relative_time,
    send_event,
    send_message,
    send_reservation,
)
from tests.support.products import build_product, send_products
from tests.support.receipts import build_line, build_open_receipt, build_receipt
from tests.support.reports import build_reference, start_run
from tillsight.auth.models import User
from tillsight.businesses.models import Business

PRIVATE_NAME = "Private"
PRIVATE_AMOUNT = "731.19"


@dataclass(frozen=True)
class SampleBusiness:
    business: Business
    user: User
    till_key: str
    back_office_key: str
    values: dict[str, str]
    """The values of the placeholders in `ROUTES`."""


def create_sample_business(client):
    business, user = factories.create_business(), factories.create_user()
    branch = factories.create_branch(business, PRIVATE_NAME)
    factories.grant_access(user, business)
    session = factories.create_session(user, business)
    owner = ApiClient(client, session.token)
    till = TillClient(client, factories.create_till_key(branch, PRIVATE_NAME))
    back_office = ApiClient(client, factories.create_back_office_key(business))
    _send_back_office_records(back_office, branch)
    _send_till_records(till)

    def get_first_id(path):
        return owner.get_json(path)["items"][0]["id"]

    message = send_message(owner, targetType="branch", targetId=str(branch.id), text=PRIVATE_NAME)
    values = {
        "business_id": str(business.id),
        "branch_id": str(branch.id),
        "email": user.email,
        "refresh_token": session.refresh_token,
        "session_id": get_first_id("/account/sessions"),
        "receipt_id": get_first_id("/takeaway"),
        "event_id": get_first_id("/events"),
        "document_id": get_first_id("/documents"),
        "product_id": get_first_id("/products"),
        "message_id": message["id"],
        "run_id": read_json(start_run(owner, "sales-by-hour"))["id"],
    }
    return SampleBusiness(business, user, till.token, back_office.token, values)


def _send_back_office_records(back_office, branch):
    send_products(back_office, build_product(PRIVATE_NAME))
    send_reservation(back_office, branch, guestName=PRIVATE_NAME)
    send_document_record(
        back_office, build_document_record(branchId=str(branch.id), counterparty=PRIVATE_NAME)
    )


def _send_till_records(till):
    reference = build_reference(PRIVATE_NAME)
    fields = {"at": format_relative_time(), "lines": [build_line(PRIVATE_AMOUNT, PRIVATE_NAME)]}
    till.store_receipts(
        build_receipt(PRIVATE_AMOUNT, customer=reference, **fields),
        build_open_receipt(PRIVATE_AMOUNT, table=reference, **fields),
        build_open_receipt(PRIVATE_AMOUNT, serviceType="takeaway", **fields),
    )
    send_event(till, staff=reference)
