from fastapi import APIRouter

router = APIRouter(tags=["season_import"])
