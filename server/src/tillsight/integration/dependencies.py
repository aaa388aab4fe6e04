"""Dependencies that resolve an integration key to a till or a back office."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tillsight.businesses.models import Business, Till
from tillsight.core.dependencies import Database
from tillsight.core.errors import ForbiddenError
from tillsight.integration.keys import authenticate_key
from tillsight.live.updates import record_till_request

till_key_scheme = HTTPBearer(scheme_name="TillKey")
back_office_key_scheme = HTTPBearer(scheme_name="BackOfficeKey")


@dataclass(frozen=True)
class TillCaller:
    business: Business
    till: Till


def get_till_caller(
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(till_key_scheme)], db: Database
) -> TillCaller:
    key = authenticate_key(db, secret=authorization.credentials)
    if key.till is None:
        raise ForbiddenError("this route requires a till key, not a back-office key")
    record_till_request(db, business=key.business, till=key.till)
    return TillCaller(key.business, key.till)


def get_back_office_business(
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(back_office_key_scheme)],
    db: Database,
) -> Business:
    key = authenticate_key(db, secret=authorization.credentials)
    if key.till is not None:
        raise ForbiddenError("this route requires a back-office key, not a till key")
    return key.business


CurrentTill = Annotated[TillCaller, Depends(get_till_caller)]
BackOfficeBusiness = Annotated[Business, Depends(get_back_office_business)]
