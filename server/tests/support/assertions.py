def assert_fields(actual, **expected):
    """Assert that the mapping `actual` has the `expected` values, ignoring its other keys."""
    actual_fields = {name: actual[name] for name in expected}
    assert actual_fields == expected, f"expected {expected}, received {actual_fields}"


def select_fields(items, *names):
    """Return one tuple per item with the values of the keys `names`."""
    return [tuple(item[name] for name in names) for item in items]
