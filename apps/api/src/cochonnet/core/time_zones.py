import tzfpy


def find_time_zone(lat: float, lng: float) -> str:
    """Return the IANA time zone at the coordinates; at sea, an `Etc/GMT±N` zone."""
    return tzfpy.get_tz(lng, lat)
