from fastapi import APIRouter

router = APIRouter(tags=["products"])
till_router = APIRouter()
back_office_router = APIRouter()
