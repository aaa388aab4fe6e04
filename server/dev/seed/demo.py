"""The demo seed. It is idempotent, and a later run adds what has happened since the last one."""

from sqlalchemy import text

from dev.seed.businesses import seed_business
from dev.seed.profiles import BUSINESS_PROFILES
from dev.seed.sales import seed_sales
from dev.seed.users import seed_users
from tillsight.core.database import open_transaction

DEFAULT_HISTORY_DAYS = 397  # 13 months.


def seed_demo(*, history_days: int) -> None:
    with open_transaction() as db:
        demos = [seed_business(db, profile) for profile in BUSINESS_PROFILES]
        seed_users(db, demos)
    seed_sales([branch for demo in demos for branch in demo.branches], history_days=history_days)
    with open_transaction() as db:
        db.execute(text("ANALYZE"))
