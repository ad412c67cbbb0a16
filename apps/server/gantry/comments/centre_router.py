from typing import Annotated

from fastapi import Query

from gantry.auth.dependencies import create_centre_router
from gantry.comments.schemas import CentreComment, Comment
from gantry.comments.service import COMMENTS
from gantry.core.dependencies import DatabaseDependency
from gantry.core.errors import ErrorCode, describe_errors
from gantry.core.pagination import ListParameters
from gantry.core.schemas import Batch, BatchResult, Page
from gantry.core.sync import Clock, read_clock

router = create_centre_router()


@router.get("/comments")
async def list_centre_comments(
    parameters: Annotated[ListParameters, Query()], database: DatabaseDependency
) -> Page[Comment]:
    async with database.open_reader() as connection:
        return await COMMENTS.load_page(connection, parameters, await read_clock(connection, Clock.COMMENTS))


@router.put("/comments", responses=describe_errors(ErrorCode.MEDIA_MISSING))
async def put_centre_comments(batch: Batch[CentreComment], database: DatabaseDependency) -> BatchResult:
    """Appends comments. An existing id is left as it is."""
    async with database.begin_transaction() as connection:
        return BatchResult(changed_count=await COMMENTS.append_centre_entries(connection, batch.items))
