import asyncio
from collections import deque
from enum import IntEnum

from gantry.auth.permissions import Profile
from gantry.auth.tokens import AccessClaims

MAX_QUEUED_CHARACTERS = 2_000_000


class CloseCode(IntEnum):
    TOO_SLOW = 1013
    UNAUTHENTICATED = 4401
    FORBIDDEN = 4403


class Subscriber:
    """One socket's bounded queue. The hub never waits for it, so a slow phone delays no other."""

    def __init__(self, claims: AccessClaims) -> None:
        self.claims = claims
        # None until the hub has read the user from the database, and again once the socket is to be closed.
        self.profile: Profile | None = None
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()
        self.messages: deque[str] = deque()
        self.queued_character_count = 0
        self.has_messages = asyncio.Event()

    def queue_message(self, message: str, *, is_urgent: bool = False) -> None:
        if self.queued_character_count > MAX_QUEUED_CHARACTERS:
            self.request_close(CloseCode.TOO_SLOW)
            return
        if is_urgent:
            self.messages.appendleft(message)
        else:
            self.messages.append(message)
        self.queued_character_count += len(message)
        self.has_messages.set()

    async def take_message(self) -> str:
        while not self.messages:
            self.has_messages.clear()
            await self.has_messages.wait()
        message = self.messages.popleft()
        self.queued_character_count -= len(message)
        return message

    def close_if_behind(self) -> None:
        """Call it when the user's access changes: what is still queued was addressed under the previous access."""
        if self.messages:
            self.request_close(CloseCode.TOO_SLOW)

    def request_close(self, code: CloseCode) -> None:
        self.profile = None
        self.messages.clear()
        if not self.close_code.done():
            self.close_code.set_result(code)
