import pytest
from sqlalchemy import select

from tests.support import factories
from tests.support.clients import ApiClient
from tests.support.documents import build_document_record, send_document_record
from tillsight.core.database import open_transaction
from tillsight.documents.models import Document


@pytest.fixture
def create_document(back_office):
    """A function that sends a back-office document and returns its URL path."""

    def send_record(**fields):
        record = build_document_record(**fields)
        result = send_document_record(back_office, record)
        assert result["status"] == "created", result
        with open_transaction() as db:
            document_id = db.scalar(select(Document.id).filter_by(external_id=record["externalId"]))
        return f"/documents/{document_id}"

    return send_record


@pytest.fixture
def branch_manager(client, business, branch):
    token = factories.create_access_token(business, role="manager", branches=[branch])
    return ApiClient(client, token)


@pytest.fixture
def supervisor(client, business):
    return ApiClient(client, factories.create_access_token(business, role="supervisor"))
