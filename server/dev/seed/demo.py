"""The demo seed. It is idempotent, and a later run adds what has happened since the last one."""

from sqlalchemy import text

from dev.seed.businesses import seed_business
from dev.seed.documents import seed_documents
from dev.seed.expenses import seed_expenses
from dev.seed.inventory import seed_inventory
from dev.seed.operations import seed_operations
from dev.seed.products import seed_products
from dev.seed.profiles import BUSINESS_PROFILES
from dev.seed.sales import seed_sales
from dev.seed.users import seed_users
from tillsight.core.database import open_transaction

DEFAULT_HISTORY_DAYS = 397  # 13 months.
SUBJECT_SEEDS = (seed_operations, seed_documents, seed_products, seed_inventory, seed_expenses)


def seed_demo(*, history_days: int) -> None:
    with open_transaction() as db:
        demos = [seed_business(db, profile) for profile in BUSINESS_PROFILES]
        seed_users(db, demos)
    seed_sales([branch for demo in demos for branch in demo.branches], history_days=history_days)
    with open_transaction() as db:
        db.execute(text("ANALYZE"))
    for demo in demos:
        for seed_subject in SUBJECT_SEEDS:
            with open_transaction() as db:
                seed_subject(db, demo, history_days=history_days)
