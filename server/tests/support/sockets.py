import asyncio
from collections import defaultdict

import socketio

EVENT_TIMEOUT_SECONDS = 20


class RecordingSocket:
    """A Socket.IO client that queues the events it receives, by name."""

    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.events = defaultdict(asyncio.Queue)
        self.client.on("*", lambda event, payload: self.events[event].put_nowait(payload))
        self.refusal_code = None
        self.client.on("connect_error", self._record_refusal)

    async def connect(self, url, *, token):
        await self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )

    async def disconnect(self):
        await self.client.disconnect()

    async def emit_event(self, event, payload):
        """Return the acknowledgement: `{"data": …}` or `{"error": …}`."""
        return await self.client.call(event, payload, timeout=EVENT_TIMEOUT_SECONDS)

    async def receive_event(self, event):
        return await asyncio.wait_for(self.events[event].get(), EVENT_TIMEOUT_SECONDS)

    def _record_refusal(self, error):
        self.refusal_code = error["message"]
