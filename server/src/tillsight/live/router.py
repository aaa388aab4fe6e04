from fastapi import APIRouter

router = APIRouter(tags=["live"])
till_router = APIRouter()
back_office_router = APIRouter()
