from fastapi import APIRouter

router = APIRouter(tags=["reservations"])
back_office_router = APIRouter()
