import asyncio
from contextlib import suppress
from typing import Any

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from gantry.auth.tokens import AccessClaims, decode_access_token
from gantry.core.dependencies import SettingsDependency
from gantry.core.errors import ApiError
from gantry.live.hub import LiveHub
from gantry.live.schemas import LiveAuthMessage
from gantry.live.subscriber import CloseCode, Subscriber

AUTH_TIMEOUT_SECONDS = 5
CLOSE_TIMEOUT_SECONDS = 5

router = APIRouter()


@router.websocket("/live")
async def serve_live_socket(websocket: WebSocket, settings: SettingsDependency) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        claims = await receive_claims(websocket, settings.token_secret.get_secret_value())
        if claims is None:
            await websocket.close(CloseCode.UNAUTHENTICATED)
            return
        with hub.add_subscriber(claims) as subscriber:
            await forward_until_closed(websocket, subscriber)
        if subscriber.close_code.done():
            # A phone that has stopped reading never takes the close frame either.
            with suppress(TimeoutError):
                await asyncio.wait_for(websocket.close(subscriber.close_code.result()), CLOSE_TIMEOUT_SECONDS)


async def receive_claims(websocket: WebSocket, token_secret: str) -> AccessClaims | None:
    """Returns None unless the first message arrives in time and holds an unexpired access token."""
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTH_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        auth_message = LiveAuthMessage.model_validate_json(message.get("text") or "")
        return decode_access_token(auth_message.access_token, token_secret)
    except (TimeoutError, ValidationError, ApiError):
        return None


async def forward_until_closed(websocket: WebSocket, subscriber: Subscriber) -> None:
    """Returns when the hub asks to close the socket, and raises `WebSocketDisconnect` when the phone has left."""
    tasks: list[asyncio.Future[Any]] = [
        asyncio.create_task(forward_messages(websocket, subscriber)),
        asyncio.create_task(wait_for_disconnect(websocket)),
    ]
    try:
        await asyncio.wait([*tasks, subscriber.close_code], return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
    for result in await asyncio.gather(*tasks, return_exceptions=True):
        if isinstance(result, Exception):
            raise result


async def forward_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        message = await subscriber.take_message()
        try:
            await websocket.send_text(message)
        except RuntimeError as error:
            # Uvicorn raises this once it has itself closed the socket, as after an unanswered ping.
            raise WebSocketDisconnect from error


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (message := await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect(message["code"])
