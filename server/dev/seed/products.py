from sqlalchemy.orm import Session

from dev.seed.businesses import DemoBusiness


def seed_products(db: Session, demo: DemoBusiness, *, history_days: int) -> None:
    pass
