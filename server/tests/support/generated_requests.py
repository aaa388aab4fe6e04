"""Strategies that replace fields of a valid request. The OpenAPI file supplies the fields."""

import json
from base64 import urlsafe_b64encode
from functools import cache

from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from tests.support.routes import OPENAPI, build_request

NIL_UUID = "00000000-0000-0000-0000-000000000000"
EXTREME_DATES = ["0001-01-01", "1970-01-01", "2199-12-31", "9999-12-31", "2026-02-30"]
EXTREME_TIMES = [
    "0001-01-01T00:00:00+23:59",
    "1970-01-01T00:00:00Z",
    "2026-06-10T12:00:00",
    "2026-06-10T12:00:00+23:59",
    "2199-12-31T23:59:59Z",
    "9999-12-31T23:59:59-23:59",
]
EXTREME_DECIMALS = [
    *("0", "-0", "0.000001", "999999999999.99", "-999999999999.99", "9" * 100),
    *("1e11", "1e999999999", "1e-999999999", "0e999999999", "0e-999999999", "NaN", "Infinity"),
]
EXTREME_TEXTS = ["", " ", "a\x00b", "%_\\'\"", "a\r\nb", "ﷺ" * 200, "😀" * 200, "9" * 5000]
BROKEN_CURSORS = [
    urlsafe_b64encode(json.dumps(sort_key).encode()).decode()
    for sort_key in [
        -1,
        2**63,
        [],
        *([value, NIL_UUID] for value in ["\x00", *EXTREME_DATES, *EXTREME_TIMES]),
    ]
]
EXTREME_VALUES_BY_KIND = {
    "cursor": BROKEN_CURSORS,
    "date": EXTREME_DATES,
    "date-time": EXTREME_TIMES,
    "decimal": EXTREME_DECIMALS,
    "integer": [-1, 0, 2**31 - 1, 2**31, 2**63 - 1, 2**63, 10**400],
    "uuid": [NIL_UUID],
}
JSON_ONLY_VALUES = [None, True, 1e308, 10**400, float("nan"), "\ud800", [], [None], {"\ud800": {}}]


@st.composite
def generate_request(draw, route, sample):
    """Generate the valid request of `route` with another value in up to two fields."""
    request = build_request(route, sample)
    fields = dict(list_fields(route))
    locations = draw(st.lists(st.sampled_from(list(fields)), min_size=1, max_size=2, unique=True))
    # Deepest first, so that no location passes through a value that was already replaced.
    for location in sorted(locations, key=len, reverse=True):
        is_json = location[0] == "body" and "application/json" in route.body_content
        strategy = _build_value_strategy(location[-1], json.dumps(fields[location]), is_json)
        set_value(request, location, draw(strategy))
    return request


def list_fields(route):
    """Yield the location and the schema of each parameter and each nested body field."""
    for parameter in route.operation.get("parameters", []):
        yield from _list_schema_fields((parameter["in"], parameter["name"]), parameter["schema"])
    for content in route.body_content.values():
        for name, schema in _resolve_schema(content["schema"])["properties"].items():
            yield from _list_schema_fields(("body", name), schema)


def set_value(container, location, value):
    """Return `container` with `value` at `location`. Missing objects and arrays are created."""
    if not location:
        return value
    key, *remaining_keys = location
    if key == 0:
        return [set_value(container[0] if container else None, remaining_keys, value)]
    container = {} if container is None else container
    container[key] = set_value(container.get(key), remaining_keys, value)
    return container


def _list_schema_fields(location, schema):
    schema = _resolve_schema(schema)
    yield location, schema
    for name, property_schema in schema.get("properties", {}).items():
        yield from _list_schema_fields((*location, name), property_schema)
    if "items" in schema:
        yield from _list_schema_fields((*location, 0), schema["items"])


def _resolve_schema(schema):
    """Follow a reference, and drop the null alternative of an optional field."""
    schema = schema.get("anyOf", [schema])[0]
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


@cache
def _build_value_strategy(field_name, schema_json, is_json):
    schema = json.loads(schema_json)
    kind = "cursor" if field_name == "cursor" else schema.get("format", schema["type"])
    strategies = [st.sampled_from(EXTREME_TEXTS + (JSON_ONLY_VALUES if is_json else []))]
    if kind in EXTREME_VALUES_BY_KIND:
        strategies.append(st.sampled_from(EXTREME_VALUES_BY_KIND[kind]))
    if kind not in ("object", "array"):
        formats = {"uuid": st.uuids().map(str), "decimal": st.decimals(places=2).map(str)}
        strategies.append(from_schema(schema, custom_formats=formats))
    return st.one_of(strategies)
