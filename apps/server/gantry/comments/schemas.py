from typing import Annotated

from pydantic import StringConstraints

from gantry.core.limits import MAX_COMMENT_LENGTH
from gantry.core.schemas import DeviceId, Name, RecordId
from gantry.entries.schemas import Entry, EntryInput

CommentText = Annotated[str, StringConstraints(max_length=MAX_COMMENT_LENGTH)]


class Comment(Entry):
    event_id: str


class CommentCreate(EntryInput):
    id: DeviceId
    text: CommentText = ""


class CentreComment(EntryInput):
    event_id: RecordId
    author_name: Name
    text: CommentText = ""
