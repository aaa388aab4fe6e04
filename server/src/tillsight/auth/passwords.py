from passlib.context import CryptContext

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72  # The input limit of bcrypt.

password_context = CryptContext(schemes=["bcrypt"])


def validate_new_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ValueError(f"password must have at least {MIN_PASSWORD_LENGTH} characters")
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must not exceed {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


def hash_password(password: str) -> str:
    return str(password_context.hash(password))


def verify_password(password: str, *, password_hash: str | None) -> bool:
    """Check `password`. Takes equally long without a hash, so timing reveals no account."""
    if password_hash is None or len(password.encode()) > MAX_PASSWORD_BYTES:
        password_context.dummy_verify()
        return False
    return bool(password_context.verify(password, password_hash))
