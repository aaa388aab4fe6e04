"""Report runs, and builders for the records that reports read."""

from itertools import count

from tests.support.clients import read_json
from tests.support.receipts import SALE_DATE, build_line, build_receipt

record_numbers = count(1)


def start_run(user, report_id, start="2026-06-01", end="2026-06-30", branch=None, **parameters):
    body = {
        "from": start,
        "to": end,
        "branchId": branch and str(branch.id),
        "parameters": parameters,
    }
    given_fields = {name: value for name, value in body.items() if value}
    return user.post(f"/reports/{report_id}/runs", given_fields)


def create_run_path(user, report_id, **options):
    return f"/report-runs/{read_json(start_run(user, report_id, **options))['id']}"


def run_report(user, report_id, **options):
    """Return the result of a run that the test expects to complete. The default is June 2026."""
    run = user.get_json(create_run_path(user, report_id, **options))
    assert run["status"] == "completed"
    return run["result"]


def find_option_id(user, param_type, search):
    return user.get_json(f"/report-options/{param_type}", search=search)["items"][0]["id"]


def build_reference(name):
    return {"externalId": name, "name": name}


def build_product_sale(sku, total, quantity="1", at=f"{SALE_DATE}T12:00Z", **line_fields):
    return build_receipt(total, at=at, lines=[build_line(total, sku, quantity, **line_fields)])


def build_movement(branch, movement_type, quantity, at=f"{SALE_DATE}T08:00Z", sku="OIL", **fields):
    return {
        "externalId": f"movement-{next(record_numbers)}",
        "branchId": str(branch.id),
        "sku": sku,
        "type": movement_type,
        "quantity": quantity,
        "at": at,
        **fields,
    }


def send_movements(back_office, *movements):
    response = back_office.post_json("/integration/stock-movements", {"stockMovements": movements})
    return response["results"]


def build_expense(category, amount, branch=None, **fields):
    return {
        "externalId": f"expense-{next(record_numbers)}",
        "branchId": branch and str(branch.id),
        "date": SALE_DATE,
        "category": category,
        "amount": amount,
        **fields,
    }
