from typing import Annotated

from fastapi import Query

from gantry.auth.dependencies import create_centre_router
from gantry.comments.schemas import CentreComment, Comment
from gantry.comments.service import COMMENTS
from gantry.core.dependencies import DatabaseDependency
from gantry.core.errors import ErrorCode, describe_errors
from gantry.core.pagination import ListParameters
from gantry.core.schemas import Batch, BatchResult, Page

router = create_centre_router()


@router.get("/comments")
async def list_centre_comments(
    parameters: Annotated[ListParameters, Query()], database: DatabaseDependency
) -> Page[Comment]:
    return await COMMENTS.list_all_entries(database, parameters=parameters)


@router.put("/comments", responses=describe_errors(ErrorCode.MEDIA_MISSING))
async def put_centre_comments(batch: Batch[CentreComment], database: DatabaseDependency) -> BatchResult:
    """Appends comments. An existing id is left as it is."""
    return BatchResult(changed_count=await COMMENTS.append_centre_entries(database, entries=batch.items))
