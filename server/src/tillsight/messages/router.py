from fastapi import APIRouter

router = APIRouter(tags=["messages"])
till_router = APIRouter()
