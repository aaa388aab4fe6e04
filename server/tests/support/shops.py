from dataclasses import dataclass

from tests.support import factories
from tests.support.clients import ApiClient, TillClient
from tillsight.businesses.models import Branch, Business


@dataclass(frozen=True)
class Shop:
    business: Business
    branch: Branch
    owner: ApiClient
    till: TillClient


def create_shop(client, **business_fields):
    """Create a one-branch business, for tests that need a second one or other settings."""
    business = factories.create_business(**business_fields)
    branch = factories.create_branch(business)
    return Shop(
        business=business,
        branch=branch,
        owner=ApiClient(client, factories.create_access_token(business)),
        till=TillClient(client, factories.create_till_key(branch)),
    )
