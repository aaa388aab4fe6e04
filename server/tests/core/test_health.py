def test_health_needs_no_credentials(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_route_returns_the_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "detail": "Not Found"}
