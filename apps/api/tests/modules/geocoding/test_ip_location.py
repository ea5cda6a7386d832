import pytest
from mmdb_writer import MMDBWriter
from netaddr import IPSet

LYON = {"lat": 45.76, "lng": 4.84, "countryCode": "FR"}
PARIS = {"lat": 48.853, "lng": 2.349, "countryCode": "FR"}


@pytest.fixture
def write_ip_database(tmp_path):
    def write(network, record):
        writer = MMDBWriter()
        writer.insert_network(IPSet([network]), record)
        writer.to_db_file(str(tmp_path / "ip.mmdb"))
        return tmp_path / "ip.mmdb"

    return write


@pytest.mark.parametrize(
    ("record", "expected_area"),
    [
        ({"country_code": "FR", "latitude": 45.76, "longitude": 4.84}, LYON),
        ({"country": {"iso_code": "FR"}, "location": {"latitude": 45.76, "longitude": 4.84}}, LYON),
        ({"country_code": "FR"}, PARIS),
    ],
)
async def test_caller_is_located_in_each_file_layout(
    create_client, world_places, write_ip_database, record, expected_area
):
    client = await create_client(ip_database_path=write_ip_database("127.0.0.0/8", record))

    assert (await client.get("/geocode/ip")).json() == {"area": expected_area}


@pytest.mark.parametrize(("trusted_proxies", "expected_area"), [([], None), (["127.0.0.1"], PARIS)])
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    create_client, world_places, write_ip_database, trusted_proxies, expected_area
):
    path = write_ip_database("192.0.2.0/24", {"country_code": "FR"})
    client = await create_client(ip_database_path=path, trusted_proxies=trusted_proxies)

    response = await client.get("/geocode/ip", headers={"X-Forwarded-For": "192.0.2.1"})

    assert response.json() == {"area": expected_area}


@pytest.mark.parametrize(("query", "expected_area"), [({}, None), ({"countryCode": "FR"}, PARIS)])
async def test_device_region_decides_without_an_ip_database(client, world_places, query, expected_area):
    assert (await client.get("/geocode/ip", params=query)).json() == {"area": expected_area}
