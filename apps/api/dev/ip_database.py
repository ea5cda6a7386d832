"""An IP database for development, in which every address is in Lyon, where the sample games are."""

from pathlib import Path
from tempfile import gettempdir

from mmdb_writer import MMDBWriter
from netaddr import IPSet

LYON_RECORD = {"country_code": "FR", "latitude": 45.764, "longitude": 4.835}


def write_ip_database() -> Path:
    """Write the file unless it exists, and return its path."""
    path = Path(gettempdir()) / "cochonnet-dev-ip.mmdb"
    if not path.exists():
        writer = MMDBWriter(ip_version=6, ipv4_compatible=True)
        # The writer cannot store a network with an empty prefix, so each half is inserted by itself.
        for half in ("::/1", "8000::/1"):
            writer.insert_network(IPSet([half]), LYON_RECORD)
        writer.to_db_file(str(path))
    return path
