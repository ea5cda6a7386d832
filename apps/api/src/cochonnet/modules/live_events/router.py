import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from cochonnet.modules.live_events.hub import EventHub, Subscriber
from cochonnet.modules.live_events.listener import EventListener
from cochonnet.modules.live_events.schemas import LiveSubscribedEvent, LiveSubscription

SUBSCRIBED_MESSAGE = LiveSubscribedEvent().model_dump_json()


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = EventHub()
    async with EventListener(app.state.database, app.state.event_hub).run_in_background():
        yield


router = APIRouter(lifespan=run_event_hub)


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    hub: EventHub = websocket.app.state.event_hub
    await websocket.accept()
    subscriber = hub.add_subscriber()
    try:
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(_receive_subscriptions(websocket, hub, subscriber))
            task_group.create_task(_send_messages(websocket, subscriber))
            await subscriber.missed_events.wait()
            raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "Events may have been missed")
    except* WebSocketDisconnect:
        pass
    except* WebSocketException as group:
        # FastAPI closes the socket with the exception's code.
        raise group.exceptions[0] from None
    finally:
        hub.remove_subscriber(subscriber)


async def _receive_subscriptions(websocket: WebSocket, hub: EventHub, subscriber: Subscriber) -> None:
    while (message := await websocket.receive())["type"] == "websocket.receive":
        try:
            subscription = LiveSubscription.model_validate_json(message.get("text") or "")
        except ValidationError as error:
            raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "Invalid LiveSubscription") from error
        hub.replace_subscription(subscriber, subscription)
        subscriber.enqueue_message(SUBSCRIBED_MESSAGE)
    raise WebSocketDisconnect


async def _send_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        await websocket.send_text(await subscriber.pending_messages.get())
