from fastapi import APIRouter

router = APIRouter(tags=["documents"])
back_office_router = APIRouter()
