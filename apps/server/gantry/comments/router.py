from functools import partial
from typing import Annotated

from fastapi import Depends, Path, Query, Request, Response

from gantry.auth.dependencies import Principal, Reader, RequirePermission, RequireReader
from gantry.auth.permissions import Permission
from gantry.comments.schemas import Comment, CommentCreate
from gantry.comments.service import COMMENTS
from gantry.core.cache import respond_cached
from gantry.core.dependencies import DatabaseDependency
from gantry.core.errors import ErrorCode, describe_errors
from gantry.core.pagination import ListParameters
from gantry.core.routing import create_router
from gantry.core.schemas import Page, RecordId
from gantry.core.sync import Clock
from gantry.entries.routing import EntryId, describe_create_responses, describe_delete_responses

router = create_router("comments")

EventId = Annotated[RecordId, Path(alias="id")]
CommentAuthor = Annotated[Principal, Depends(RequirePermission(Permission.EVENTS_WRITE))]


@router.get("/events/{id}/comments", response_model=Page[Comment], responses=describe_errors(ErrorCode.NOT_FOUND))
async def list_comments(
    request: Request,
    reader: Annotated[Reader, Depends(RequireReader(Permission.EVENTS_READ, Clock.COMMENTS))],
    event_id: EventId,
    parameters: Annotated[ListParameters, Query()],
    database: DatabaseDependency,
) -> Response:
    load = partial(
        COMMENTS.list_entries, database, parameters=parameters, clock_value=reader.clock_value, parent_id=event_id
    )
    return await respond_cached(request, reader.clock_value, load)


@router.post(
    "/events/{id}/comments", status_code=201, responses=describe_create_responses(Comment, ErrorCode.NOT_FOUND)
)
async def create_comment(
    author: CommentAuthor, event_id: EventId, body: CommentCreate, response: Response, database: DatabaseDependency
) -> Comment:
    """Adds a comment and moves the event's `updatedAt`. A closed event accepts comments."""
    comment, is_created = await COMMENTS.create_entry(database, author=author, entry=body, parent_id=event_id)
    response.status_code = 201 if is_created else 200
    return comment


@router.delete("/events/{id}/comments/{itemId}", status_code=204, responses=describe_delete_responses())
async def delete_comment(
    author: CommentAuthor, event_id: EventId, entry_id: EntryId, database: DatabaseDependency
) -> None:
    """Deletes the caller's own comment, until its `deletableUntil`."""
    await COMMENTS.delete_entry(database, author=author, entry_id=entry_id, parent_id=event_id)
