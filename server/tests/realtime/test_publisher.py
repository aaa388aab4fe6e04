from threading import Event

from redis import RedisError

from tests.support.receipts import build_receipt
from tillsight.main import build_api
from tillsight.realtime import publisher


def test_ingestion_completes_while_redis_is_unresponsive(till, monkeypatch):
    response_received, redis_timed_out = Event(), Event()

    def block_until_response():
        response_received.wait(timeout=30)
        redis_timed_out.set()
        raise RedisError("timeout")

    monkeypatch.setattr(publisher, "get_emitter", block_until_response)

    [result] = till.send_receipts(build_receipt())
    has_waited_for_redis = redis_timed_out.is_set()
    response_received.set()

    assert (result["status"], has_waited_for_redis) == ("created", False)


def test_openapi_file_declares_every_event():
    assert sorted(build_api().openapi()["webhooks"]) == [
        "audit:new",
        "message:status",
        "sales:update",
        "table:update",
        "takeaway:update",
        "till:update",
    ]
