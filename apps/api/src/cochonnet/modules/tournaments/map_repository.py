from sqlalchemy import ARRAY, Boolean, Text, any_, bindparam

from cochonnet.core.sql_json import label_in_camel_case
from cochonnet.modules.map_query.source import MapSource
from cochonnet.modules.tournaments.enums import PosterRendition
from cochonnet.modules.tournaments.models import IS_LISTED, Tournament
from cochonnet.modules.tournaments.posters.repository import build_url_column

tournaments = Tournament.__table__.c

# The fields of TournamentPin.
PIN_COLUMNS = label_in_camel_case(
    id=tournaments.id,
    name=tournaments.name,
    lat=tournaments.lat,
    lng=tournaments.lng,
    start_at=tournaments.start_at,
    time_zone=tournaments.time_zone,
    format=tournaments.format,
    category=tournaments.category,
    entry_fee=tournaments.entry_fee,
    entry_fee_unit=tournaments.entry_fee_unit,
    currency=tournaments.currency,
    approved=tournaments.is_approved,
    thumbnail_url=build_url_column(PosterRendition.THUMBNAIL),
)

TOURNAMENT_MAP_SOURCE = MapSource(
    name="tournaments",
    table=Tournament.__table__,
    pin_columns=PIN_COLUMNS,
    conditions=[
        IS_LISTED,
        tournaments.category == any_(bindparam("categories", type_=ARRAY(Text))),
        ~bindparam("approved_only", type_=Boolean) | tournaments.is_approved,
        ~bindparam("has_poster", type_=Boolean) | tournaments.poster_version.is_not(None),
    ],
)
