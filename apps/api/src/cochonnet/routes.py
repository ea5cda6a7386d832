from cochonnet.modules.account_deletion.router import router as account_deletion_router
from cochonnet.modules.agenda.router import router as agenda_router
from cochonnet.modules.auth.router import router as auth_router
from cochonnet.modules.calendar.router import router as calendar_router
from cochonnet.modules.games.router import router as games_router
from cochonnet.modules.geocoding.router import router as geocoding_router
from cochonnet.modules.health.router import router as health_router
from cochonnet.modules.live_events.router import router as live_events_router
from cochonnet.modules.moderation.router import router as moderation_router
from cochonnet.modules.notifications.router import router as notifications_router
from cochonnet.modules.search.router import router as search_router
from cochonnet.modules.season_import.router import router as season_import_router
from cochonnet.modules.share_pages.router import router as share_pages_router
from cochonnet.modules.tournaments.router import router as tournaments_router
from cochonnet.modules.users.router import router as users_router

# Routes are matched in order, so the map queries come first.
ROUTERS = (
    games_router,
    tournaments_router,
    search_router,
    geocoding_router,
    agenda_router,
    calendar_router,
    season_import_router,
    moderation_router,
    auth_router,
    users_router,
    account_deletion_router,
    notifications_router,
    live_events_router,
    health_router,
    share_pages_router,
)
