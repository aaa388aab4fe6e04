"""All routes, grouped by caller. Each group authenticates, so a route is closed by default."""

from fastapi import APIRouter, Depends

from tillsight.accounts import router as accounts
from tillsight.auth import router as auth
from tillsight.auth.dependencies import get_caller, get_detached_member
from tillsight.businesses import router as businesses
from tillsight.core import health
from tillsight.core.schemas import ErrorResponse
from tillsight.dashboard import router as dashboard
from tillsight.documents import router as documents
from tillsight.events import router as events
from tillsight.expenses import router as expenses
from tillsight.integration.dependencies import get_back_office_business, get_till_caller
from tillsight.inventory import router as inventory
from tillsight.live import router as live
from tillsight.messages import router as messages
from tillsight.products import router as products
from tillsight.reports import router as reports
from tillsight.reservations import router as reservations
from tillsight.sales import router as sales

PUBLIC_ROUTERS = [health.public_router, auth.public_router, accounts.public_router]
USER_ROUTERS = [
    auth.router,
    accounts.router,
    businesses.router,
    dashboard.router,
    sales.router,
    live.router,
    events.router,
    messages.router,
    reservations.router,
    documents.router,
    products.router,
    reports.router,
]
# `get_caller` would hold a connection while these routes wait or parse a file.
LONG_RUNNING_USER_ROUTERS = [reports.long_poll_router, documents.upload_router]
TILL_ROUTERS = [
    sales.till_router,
    live.till_router,
    events.till_router,
    messages.till_router,
    products.till_router,
]
BACK_OFFICE_ROUTERS = [
    live.back_office_router,
    reservations.back_office_router,
    documents.back_office_router,
    products.back_office_router,
    inventory.back_office_router,
    expenses.back_office_router,
]


def build_api_router() -> APIRouter:
    api_router = APIRouter(responses={"4XX": {"model": ErrorResponse}})
    for router in PUBLIC_ROUTERS:
        api_router.include_router(router)
    for router in USER_ROUTERS:
        api_router.include_router(router, dependencies=[Depends(get_caller)])
    for router in LONG_RUNNING_USER_ROUTERS:
        api_router.include_router(router, dependencies=[Depends(get_detached_member)])

    integration_router = APIRouter(prefix="/integration", tags=["integration"])
    for router in TILL_ROUTERS:
        integration_router.include_router(router, dependencies=[Depends(get_till_caller)])
    for router in BACK_OFFICE_ROUTERS:
        integration_router.include_router(router, dependencies=[Depends(get_back_office_business)])
    api_router.include_router(integration_router)
    return api_router
