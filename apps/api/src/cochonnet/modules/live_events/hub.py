"""Routing of change events to the sockets of this process."""

import asyncio
from collections import defaultdict

from cochonnet.modules.live_events.schemas import LiveChangeEvent, LiveSubscription

MAX_PENDING_MESSAGES = 1000


class Subscriber:
    def __init__(self) -> None:
        self.topics: set[str] = set()
        self.pending_messages: asyncio.Queue[str] = asyncio.Queue(MAX_PENDING_MESSAGES)
        # Once set, the socket is closed so that the client reconnects and refetches.
        self.missed_events = asyncio.Event()

    def enqueue_message(self, message: str) -> None:
        try:
            self.pending_messages.put_nowait(message)
        except asyncio.QueueFull:
            self.missed_events.set()


class EventHub:
    def __init__(self) -> None:
        self._is_listening = False
        self._subscribers: set[Subscriber] = set()
        self._subscribers_by_topic: defaultdict[str, set[Subscriber]] = defaultdict(set)

    def set_listening(self, is_listening: bool) -> None:
        """Record whether the database delivers events. It replays none, so a gap drops every subscriber."""
        self._is_listening = is_listening
        if not is_listening:
            for subscriber in self._subscribers:
                subscriber.missed_events.set()

    def add_subscriber(self) -> Subscriber:
        subscriber = Subscriber()
        self._subscribers.add(subscriber)
        if not self._is_listening:
            subscriber.missed_events.set()
        return subscriber

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        self.replace_subscription(subscriber, LiveSubscription())
        self._subscribers.remove(subscriber)

    def replace_subscription(self, subscriber: Subscriber, subscription: LiveSubscription) -> None:
        topics = {
            *(f"cell:{cell}" for cell in subscription.cells),
            *(f"game:{game_id}" for game_id in subscription.game_ids),
            *(f"tournament:{tournament_id}" for tournament_id in subscription.tournament_ids),
        }
        for topic in subscriber.topics - topics:
            self._subscribers_by_topic[topic].remove(subscriber)
            if not self._subscribers_by_topic[topic]:
                del self._subscribers_by_topic[topic]
        for topic in topics:
            self._subscribers_by_topic[topic].add(subscriber)
        subscriber.topics = topics

    def dispatch_event(self, message: str) -> None:
        event = LiveChangeEvent.model_validate_json(message)
        cell_topics = [f"cell:{cell[:length]}" for cell in event.cells for length in range(1, len(cell) + 1)]
        topics = [f"{event.type}:{event.id}", *cell_topics]
        recipients = {
            subscriber for topic in topics for subscriber in self._subscribers_by_topic.get(topic, ())
        }
        for subscriber in recipients:
            subscriber.enqueue_message(message)
