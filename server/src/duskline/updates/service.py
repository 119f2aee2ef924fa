import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from duskline.updates.schemas import FeedUpdate

MAX_SUBSCRIBER_COUNT = 10_000
MAX_QUEUED_MESSAGE_COUNT = 8


class Broadcaster:
    """Distributes updates to the WebSocket clients of one process."""

    def __init__(self) -> None:
        self._queues: set[asyncio.Queue[str]] = set()

    @property
    def is_full(self) -> bool:
        return len(self._queues) >= MAX_SUBSCRIBER_COUNT

    @contextmanager
    def subscribe(self) -> Iterator[asyncio.Queue[str]]:
        queue: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)
        self._queues.add(queue)
        try:
            yield queue
        finally:
            self._queues.remove(queue)

    def broadcast_update(self, update: FeedUpdate) -> None:
        message = update.model_dump_json()
        for queue in self._queues:
            # A client that has stopped reading misses updates and holds up no other.
            with suppress(asyncio.QueueFull):
                queue.put_nowait(message)
