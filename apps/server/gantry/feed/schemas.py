from pydantic import Field

from gantry.core.schemas import ResponseModel, Timestamp


class FeedStatus(ResponseModel):
    centre_last_seen_at: Timestamp | None = Field(
        description="The centre's last heartbeat, alarm write or alert write. Null before the first."
    )
