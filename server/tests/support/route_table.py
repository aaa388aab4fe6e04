"""Every route of the OpenAPI file. A new route needs a row here."""

from tests.support.documents import UBL_INVOICE, build_document_record
from tests.support.factories import PASSWORD
from tests.support.operations import STAFF, TABLE, build_event, build_message
from tests.support.products import build_product
from tests.support.receipts import SALE_TIME, build_receipt
from tests.support.reports import build_expense
from tests.support.routes import Credential, Route

BRANCH = {"branchId": "$branch_id"}
DOCUMENT = {"id": "$document_id"}
NEW_RECORD = {"externalId": "$unique_id"}
MESSAGE = {"id": "$message_id"}


def define_public_route(name, body=None):
    return Route(name, credential=Credential.NONE, body=body)


def define_branch_route(name, permissions, **request):
    """Define a route whose request names a branch, or a record that needs a grant for one."""
    return Route(name, permissions, other_business=404, other_branch=403, **request)


def define_filtered_route(path, permission):
    """Define a read route that has an optional `branchId` filter."""
    return define_branch_route(f"GET {path}", [permission], query=BRANCH, lists_data=True)


def define_till_batch(name, record):
    return Route(
        f"POST /integration/{name}",
        credential=Credential.TILL_KEY,
        body={name: [record | NEW_RECORD]},
    )


def define_back_office_batch(name, record, field_name=None):
    return Route(
        f"POST /integration/{name}",
        credential=Credential.BACK_OFFICE_KEY,
        body={field_name or name: [record | NEW_RECORD]},
        other_business="rejected" if "branchId" in record else None,
    )


ROUTES = [
    define_public_route("GET /health"),
    define_public_route("POST /auth/login", {"email": "$email", "password": PASSWORD}),
    define_public_route("POST /auth/token", {"username": "$email", "password": PASSWORD}),
    define_public_route("POST /auth/refresh", {"refreshToken": "$refresh_token"}),
    define_public_route("POST /auth/password-reset", {"email": "$email"}),
    define_public_route(
        "POST /auth/password-reset/confirm",
        {"email": "$email", "code": "12345678", "newPassword": PASSWORD},
    ),
    Route("POST /auth/select-business", body={"businessId": "$business_id"}, other_business=404),
    Route("POST /auth/logout"),
    Route("GET /permissions"),
    Route("GET /account"),
    Route("GET /account/notification-settings"),
    Route(
        "PUT /account/notification-settings",
        body={"eventTypes": [], "dailySummary": False, "cancellationAlertAmount": None},
    ),
    Route("GET /account/sessions"),
    Route(
        "DELETE /account/sessions/{id}",
        path={"id": "$session_id"},
        other_business=404,
        other_branch=404,
    ),
    Route("POST /account/password", body={"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    Route("GET /account/deletion-request"),
    Route("POST /account/deletion-request", body={"password": PASSWORD}),
    Route("DELETE /account/deletion-request"),
    Route("GET /branches", lists_data=True),
    define_filtered_route("/summary", "sales.view"),
    define_filtered_route("/summary/branches", "sales.view"),
    define_filtered_route("/summary/top-products", "sales.view"),
    define_filtered_route("/hourly", "sales.view"),
    define_filtered_route("/tables", "live.view"),
    define_filtered_route("/tables/totals", "live.view"),
    define_filtered_route("/takeaway", "live.view"),
    define_filtered_route("/tills", "live.view"),
    define_branch_route("GET /receipts/{id}", ["live.view"], path={"id": "$receipt_id"}),
    define_filtered_route("/events", "event.view"),
    define_filtered_route("/events/by-staff", "event.view"),
    Route("GET /events/unread-count", ["event.view"], lists_data=True),
    define_branch_route("GET /events/{id}", ["event.view"], path={"id": "$event_id"}),
    define_branch_route("POST /events/read", ["event.view"], body=BRANCH),
    define_filtered_route("/staff", "message.send"),
    Route("GET /messages", ["message.send"], lists_data=True),
    define_branch_route(
        "POST /messages",
        ["message.send"],
        body=build_message(targetType="branch", targetId="$branch_id"),
    ),
    define_branch_route("DELETE /messages/{id}", ["message.send"], path=MESSAGE),
    define_filtered_route("/reservations", "doc.view"),
    define_filtered_route("/documents", "doc.view"),
    define_filtered_route("/documents/pending-count", "doc.view"),
    define_branch_route("GET /documents/{id}", ["doc.view"], path=DOCUMENT),
    define_branch_route("POST /documents/{id}/approve", ["doc.view", "doc.approve"], path=DOCUMENT),
    define_branch_route(
        "POST /documents/{id}/reject",
        ["doc.view", "doc.approve"],
        path=DOCUMENT,
        body={"reason": "Wrong price"},
    ),
    define_branch_route(
        "POST /documents/upload", ["doc.upload"], body=BRANCH, files={"file": UBL_INVOICE}
    ),
    Route("GET /products", ["price.edit"], other_branch=403, lists_data=True),
    define_branch_route("GET /products/{id}", ["price.edit"], path={"id": "$product_id"}),
    define_branch_route(
        "POST /prices",
        ["price.edit"],
        body={"productId": "$product_id", "oldPrice": "10.00", "newPrice": "11.00"},
    ),
    Route("GET /reports", ["report.run"]),
    define_branch_route(
        "POST /reports/{id}/runs", ["report.run"], path={"id": "sales-by-hour"}, body=BRANCH
    ),
    Route(
        "GET /report-runs/{id}",
        ["report.run"],
        path={"id": "$run_id"},
        query={"waitSeconds": 0},
        other_business=404,
        other_branch=404,
    ),
    Route(
        "GET /report-options/{param_type}",
        ["report.run"],
        path={"param_type": "customer"},
        lists_data=True,
    ),
    define_till_batch("receipts", build_receipt()),
    define_till_batch("events", build_event()),
    define_till_batch("shifts", {"staff": STAFF, "openedAt": SALE_TIME}),
    Route("GET /integration/products", credential=Credential.TILL_KEY, lists_data=True),
    Route("GET /integration/messages", credential=Credential.TILL_KEY, lists_data=True),
    Route(
        "POST /integration/messages/{id}/acknowledge",
        credential=Credential.TILL_KEY,
        path=MESSAGE,
        other_business=404,
        other_branch=403,
    ),
    define_back_office_batch("products", build_product()),
    define_back_office_batch("tables", {**TABLE, **BRANCH}),
    define_back_office_batch("documents", build_document_record(**BRANCH)),
    define_back_office_batch("expenses", build_expense("Rent", "900.00", **BRANCH)),
    define_back_office_batch(
        "reservations", {"guestName": "Rossi", "partySize": 4, "at": SALE_TIME, **BRANCH}
    ),
    define_back_office_batch(
        "stock-movements",
        {"sku": "Private", "type": "count", "quantity": "5", "at": SALE_TIME, **BRANCH},
        field_name="stockMovements",
    ),
]
