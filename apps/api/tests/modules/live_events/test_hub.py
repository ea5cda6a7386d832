import asyncio

import pytest

from cochonnet.modules.live_events.hub import EventHub
from cochonnet.modules.live_events.schemas import LiveChangeEvent, LiveSubscription

EVENT_MESSAGE = LiveChangeEvent(type="game", id="lyon", cells=["u05kq"]).model_dump_json()


@pytest.fixture
def hub():
    event_hub = EventHub()
    event_hub.set_listening(True)
    return event_hub


@pytest.fixture
def subscriber(hub):
    new_subscriber = hub.add_subscriber()
    hub.replace_subscription(new_subscriber, LiveSubscription(cells=["u05kq"]))
    return new_subscriber


def test_subscriber_is_dropped_when_its_queue_overflows(hub, subscriber):
    subscriber.pending_messages = asyncio.Queue(maxsize=1)
    hub.dispatch_event(EVENT_MESSAGE)

    hub.dispatch_event(EVENT_MESSAGE)

    assert subscriber.missed_events.is_set()


def test_removed_subscriber_receives_nothing(hub, subscriber):
    hub.remove_subscriber(subscriber)

    hub.dispatch_event(EVENT_MESSAGE)

    assert subscriber.pending_messages.empty()


def test_subscriber_is_dropped_while_the_listener_is_disconnected(hub):
    hub.set_listening(False)

    assert hub.add_subscriber().missed_events.is_set()
