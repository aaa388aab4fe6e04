from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.exceptions import RequestValidationError
from fastapi.security import OAuth2PasswordRequestForm
from pydantic import ValidationError

from tillsight.auth import memberships, sessions, throttling, users
from tillsight.auth.dependencies import CurrentCaller, CurrentMember, get_client_address
from tillsight.auth.schemas import (
    LoginRequest,
    LoginResponse,
    OAuthToken,
    Permission,
    PermissionPage,
    RefreshRequest,
    SelectBusinessRequest,
    SessionTokens,
)
from tillsight.businesses.service import list_branches
from tillsight.core.dependencies import Database
from tillsight.core.errors import UnauthorizedError

public_router = APIRouter(prefix="/auth", tags=["auth"])
router = APIRouter()


@public_router.post("/login")
def log_in(db: Database, request: Request, body: LoginRequest) -> LoginResponse:
    """Open a session. `session.businessId` is set when the user has exactly one business."""
    limits = throttling.build_login_limits(
        email=body.email, client_address=get_client_address(request)
    )
    with throttling.limit_failed_attempts(db, limits=limits):
        user = users.authenticate_user(db, email=body.email, password=body.password)

    account = memberships.get_account(db, user=user, server_ref=request.url.netloc)
    business_id = account.businesses[0].id if len(account.businesses) == 1 else None
    session = sessions.create_session(
        db, user_id=user.id, business_id=business_id, device_name=body.device_name
    )
    return LoginResponse(session=session, user=account.user, businesses=account.businesses)


@public_router.post("/token")
def create_oauth_token(
    db: Database, request: Request, form: Annotated[OAuth2PasswordRequestForm, Depends()]
) -> OAuthToken:
    """The OAuth2 password flow, used by the Authorize button of the API docs."""
    try:
        body = LoginRequest(email=form.username, password=form.password, device_name="API docs")
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    return OAuthToken(access_token=log_in(db, request, body).session.token, token_type="bearer")


@public_router.post("/refresh")
def refresh_session(db: Database, body: RefreshRequest) -> SessionTokens:
    """Exchange a refresh token for a new access token and a new refresh token."""
    tokens = sessions.refresh_session(db, refresh_token=body.refresh_token)
    if tokens is None:
        db.commit()  # Persist the revocation that a reused token causes.
        raise UnauthorizedError("refreshToken is invalid, expired or revoked")
    return tokens


@router.post("/auth/select-business", tags=["auth"])
def select_business(
    db: Database, caller: CurrentCaller, body: SelectBusinessRequest
) -> SessionTokens:
    """Issue tokens for one of the user's businesses."""
    return sessions.select_business(db, session_id=caller.session_id, business_id=body.business_id)


@router.post("/auth/logout", tags=["auth"], status_code=204)
def log_out(db: Database, caller: CurrentCaller) -> None:
    """Revoke the current session."""
    sessions.revoke_sessions(db, session_ids=[caller.session_id])


@router.get("/permissions", tags=["permissions"])
def list_permissions(db: Database, member: CurrentMember) -> PermissionPage:
    """List the user's permission codes, each with the branches that it covers."""
    branches = list_branches(db, scope=member.get_visible_scope())
    items = [
        Permission(
            code=code,
            branch_ids=[branch.id for branch in branches if scope.includes_branch(branch.id)],
            all_branches=scope.branch_ids is None,
        )
        for code, scope in sorted(member.scopes.items())
    ]
    return PermissionPage(items=items, next_cursor=None)
