from datetime import date

import pytest
import time_machine
from sqlalchemy import select

from dev.seed.businesses import seed_business
from dev.seed.documents import seed_documents
from dev.seed.profiles import BUSINESS_PROFILES, HARBOUR_STREET_GROUP
from tillsight.auth.scope import BranchScope
from tillsight.core.database import open_transaction
from tillsight.documents.checks import find_checks
from tillsight.documents.enums import DocumentKind
from tillsight.documents.models import Document


def run_seed(profile=HARBOUR_STREET_GROUP, today="2026-06-10"):
    """Return all documents and the types of their checks."""
    with time_machine.travel(f"{today}T12:00:00Z"), open_transaction() as db:
        demo = seed_business(db, profile)
        seed_documents(db, demo, history_days=1)
        documents = db.scalars(select(Document)).all()
        checks_by_id = find_checks(db, scope=BranchScope(demo.business), documents=documents)
    return documents, {check.type for checks in checks_by_id.values() for check in checks}


@pytest.mark.parametrize("profile", BUSINESS_PROFILES)
def test_seed_creates_every_kind(profile):
    documents, _ = run_seed(profile)

    assert {document.kind for document in documents} == set(DocumentKind)


@pytest.mark.parametrize("profile", BUSINESS_PROFILES)
def test_seed_triggers_every_check(profile):
    _, check_types = run_seed(profile)

    assert check_types == {
        "price_increase",
        "probable_duplicate",
        "bank_account_changed",
        "totals_mismatch",
    }


def test_second_run_on_the_same_day_adds_nothing():
    first_documents, _ = run_seed()

    second_documents, _ = run_seed()

    assert len(second_documents) == len(first_documents)


def test_later_run_adds_the_intervening_days():
    run_seed()

    documents, _ = run_seed(today="2026-06-19")

    assert {document.date for document in documents} >= {
        date(2026, 6, day) for day in range(11, 20)
    }
