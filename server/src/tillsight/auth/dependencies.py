"""Dependencies that resolve an access token to a caller, a member or a branch scope."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request, params
from fastapi.security import OAuth2PasswordBearer

from tillsight.auth.callers import Caller, Member, load_caller
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.auth.tokens import decode_access_token
from tillsight.core.dependencies import Database, run_in_transaction
from tillsight.core.errors import ForbiddenError

access_token_scheme = OAuth2PasswordBearer(tokenUrl="auth/token", scheme_name="AccessToken")

BranchIdQuery = Annotated[UUID | None, Query(alias="branchId")]


def get_caller(token: Annotated[str, Depends(access_token_scheme)], db: Database) -> Caller:
    return load_caller(db, claims=decode_access_token(token))


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_member(caller: CurrentCaller) -> Member:
    if caller.member is None:
        raise ForbiddenError(
            "the session has no business; call /auth/select-business", code="business_not_selected"
        )
    return caller.member


CurrentMember = Annotated[Member, Depends(get_member)]


async def get_detached_member(
    request: Request, token: Annotated[str, Depends(access_token_scheme)]
) -> Member:
    claims = decode_access_token(token)
    caller = await run_in_transaction(request, lambda db: load_caller(db, claims=claims))
    return await get_member(caller)


DetachedMember = Annotated[Member, Depends(get_detached_member)]
"""Like `CurrentMember`, but without holding a connection until the request ends."""


def require_scope(*codes: PermissionCode) -> params.Depends:
    """Return a dependency on the branches for which the user holds all `codes`."""

    async def get_scope(member: CurrentMember) -> BranchScope:
        return member.require_scope(*codes)

    return params.Depends(get_scope)


def require_filtered_scope(*codes: PermissionCode) -> params.Depends:
    """Like `require_scope`, narrowed by the optional `branchId` query parameter."""

    def get_filtered_scope(
        db: Database, member: CurrentMember, branch_id: BranchIdQuery = None
    ) -> BranchScope:
        return member.require_scope(*codes).narrow_to_branch(db, branch_id)

    return params.Depends(get_filtered_scope)


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"
