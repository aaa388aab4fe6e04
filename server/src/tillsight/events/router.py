from fastapi import APIRouter

router = APIRouter(tags=["events"])
till_router = APIRouter()
