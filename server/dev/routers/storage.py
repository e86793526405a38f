from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from dev.fakes.storage import FakeObjectStorage
from homestand.core.errors import ApiError, ErrorCode

router = APIRouter()


@router.get("/storage/{name}")
async def download_object(
    name: str, expires: int, signature: str, request: Request
) -> FileResponse:
    storage: FakeObjectStorage = request.app.state.adapters.storage
    path = storage.directory / name
    if not storage.is_valid_signature(name, expires=expires, signature=signature):
        raise ApiError(ErrorCode.NOT_FOUND, f"signature for name={name} is invalid or expired")
    if not path.exists():
        raise ApiError(ErrorCode.NOT_FOUND, f"object name={name} does not exist")
    return FileResponse(path)
