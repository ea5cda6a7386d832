from datetime import UTC, timedelta
from urllib.parse import urlsplit

from icalendar import Calendar, Event

from cochonnet.modules.games.schemas import GameDetail
from cochonnet.modules.tournaments.schemas import TournamentDetail


def render_calendar(
    item: GameDetail | TournamentDetail, *, summary: str, description: str, duration: timedelta, url: str
) -> bytes:
    """Return an iCalendar file with one event. Importing it again updates the event, by UID and SEQUENCE."""
    page = urlsplit(url)
    event = Event()
    event.add("uid", f"{page.path.strip('/').replace('/', '-')}@{page.hostname}")
    event.add("sequence", item.revision)
    event.add("dtstamp", item.updated_at.astimezone(UTC))
    event.add("dtstart", item.start_at.astimezone(UTC))
    event.add("dtend", item.start_at.astimezone(UTC) + duration)
    event.add("status", "CANCELLED" if item.status == "cancelled" else "CONFIRMED")
    event.add("summary", summary)
    event.add("description", "\n\n".join(filter(None, [item.cancel_reason, description, url])))
    event.add("location", ", ".join(filter(None, [item.pitch_name, item.address])))
    event.add("geo", (item.lat, item.lng))
    event.add("url", url)

    calendar = Calendar()
    calendar.add("prodid", "-//Cochonnet//Calendar export//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    content: bytes = calendar.to_ical()
    return content
