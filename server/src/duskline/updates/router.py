import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from duskline.dependencies import ServicesDep

router = APIRouter()


async def forward_messages(queue: asyncio.Queue[str], websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await queue.get())


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket, services: ServicesDep) -> None:
    """Send a `FeedUpdate` whenever alerts or aurora change. Clients send nothing."""
    broadcaster = services.broadcaster
    if broadcaster.is_full:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        return
    with broadcaster.subscribe() as queue:
        await websocket.accept()
        sender = asyncio.create_task(forward_messages(queue, websocket))
        try:
            message = await websocket.receive()
        finally:
            sender.cancel()
    if message["type"] != "websocket.disconnect":
        await websocket.close(status.WS_1003_UNSUPPORTED_DATA, "Clients must not send messages")
