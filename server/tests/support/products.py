"""Builders for the products that a back office sends."""

from tests.support.operations import send_records


def build_product(external_id="OIL", **fields):
    return {"externalId": external_id, "name": external_id.capitalize(), "price": "10.00", **fields}


def send_products(back_office, *products):
    """Return the status of each product."""
    return [result["status"] for result in send_records(back_office, "products", *products)]


def find_products(user, **params):
    return user.get_json("/products", **params)["items"]
