"""Finds the rough area of an IP address in a local MMDB file. Nothing is stored or logged."""

from functools import cache
from pathlib import Path
from typing import Any, NamedTuple, cast

import maxminddb

from cochonnet.modules.geocoding.records import Point


class IpRecord(NamedTuple):
    point: Point | None
    country_code: str | None


def find_ip_record(database_path: Path, ip_address: str) -> IpRecord:
    """Read the flat layout of ip-location-db files or the nested one of MaxMind and DB-IP files."""
    try:
        record = cast("dict[str, Any]", _open_database(database_path).get(ip_address) or {})
    except ValueError:
        # Not an address, or an IPv6 address in an IPv4 file.
        return IpRecord(None, None)
    location = record.get("location", record)
    point = Point(location["latitude"], location["longitude"]) if "latitude" in location else None
    return IpRecord(point, record.get("country_code") or record.get("country", {}).get("iso_code"))


@cache
def _open_database(database_path: Path) -> maxminddb.Reader:
    return maxminddb.open_database(database_path)
