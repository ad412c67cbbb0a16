from typing import Annotated

from fastapi import Path, Query

from gantry.auth import service
from gantry.auth.dependencies import create_centre_router
from gantry.auth.schemas import User, UserUpdate
from gantry.core.dependencies import DatabaseDependency
from gantry.core.errors import ErrorCode, describe_errors
from gantry.core.pagination import ListParameters
from gantry.core.schemas import Page, RecordId

router = create_centre_router()


@router.get("/users")
async def list_centre_users(parameters: Annotated[ListParameters, Query()], database: DatabaseDependency) -> Page[User]:
    """Lists every account that has signed in."""
    return await service.list_users(database, parameters=parameters)


@router.patch("/users/{id}", responses=describe_errors(ErrorCode.NOT_FOUND))
async def update_centre_user(
    user_id: Annotated[RecordId, Path(alias="id")], body: UserUpdate, database: DatabaseDependency
) -> User:
    """Deactivating a user revokes their auth sessions at once."""
    return await service.set_user_active(database, user_id=user_id, active=body.active)
