"""Builders for the products that a back office sends."""


def build_product(external_id="OIL", **fields):
    return {"externalId": external_id, "name": external_id.capitalize(), "price": "10.00", **fields}


def send_products(back_office, *products):
    """Return the status of each product."""
    response = back_office.post_json("/integration/products", {"products": products})
    return [result["status"] for result in response["results"]]


def find_products(user, **params):
    return user.get_json("/products", **params)["items"]
