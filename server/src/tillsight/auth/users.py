from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.auth.models import User
from tillsight.auth.passwords import hash_password, verify_password
from tillsight.auth.schemas import UserInput
from tillsight.core.errors import ConflictError, NotFoundError, UnauthorizedError


def find_user(db: Session, *, email: str) -> User | None:
    return db.scalar(select(User).filter_by(email=email.strip().lower()))


def get_user(db: Session, *, email: str) -> User:
    user = find_user(db, email=email)
    if user is None:
        raise NotFoundError(f"user not found (email={email})")
    return user


def create_user(db: Session, *, user_input: UserInput) -> User:
    if find_user(db, email=user_input.email):
        raise ConflictError(f"user already exists (email={user_input.email})")
    password_hash = hash_password(user_input.password)
    user = User(email=user_input.email, name=user_input.name, password_hash=password_hash)
    db.add(user)
    db.flush()
    return user


def authenticate_user(db: Session, *, email: str, password: str) -> User:
    user = find_user(db, email=email)
    is_valid = verify_password(password, password_hash=user.password_hash if user else None)
    if user is None or not is_valid:
        raise UnauthorizedError("email or password is incorrect", code="invalid_credentials")
    return user
