from typing import Annotated

from fastapi import Depends, Request

from homestand.media.storage import ObjectStorage


async def get_storage(request: Request) -> ObjectStorage:
    storage: ObjectStorage = request.app.state.adapters.storage
    return storage


Storage = Annotated[ObjectStorage, Depends(get_storage)]
