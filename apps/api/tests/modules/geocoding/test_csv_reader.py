import pytest

from cochonnet.modules.geocoding.csv_reader import PlaceFileError, read_place_rows
from tests.support.places import CSV_HEADER


@pytest.mark.parametrize(
    ("header", "line"),
    [
        (CSV_HEADER, "town,Évry,,07120,FR,44.5,-4.25,"),
        (f"\ufeff{CSV_HEADER}", "town,Évry,,07120,FR,44.5,-4.25,"),
        (f"Towns of 2027\n\n{CSV_HEADER}", ",,,\n TOWN , Évry ,,07120,fr,44.5,-4.25\n\n"),
        (CSV_HEADER.replace(",", ";"), "town;Évry;;07120;FR;44,5;-4,25;"),
        (
            "Name\tKind\tCountry code\tLatitude\tLongitude\tPostcode\tNote",
            "Évry\ttown\tFR\t44.5\t-4.25\t07120\tx",
        ),
    ],
)
def test_reader_accepts_files_as_spreadsheets_save_them(write_place_file, header, line):
    [row] = read_place_rows(write_place_file(line, header=header))

    assert (row.kind, row.name, row.postcode) == ("town", "Évry", "07120")
    assert (row.country_code, row.lat, row.lng) == ("FR", 44.5, -4.25)


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("hotel,Ritz,,,FR,48.8,2.3,", "line 2: kind='hotel'"),
        ("town,,,,FR,48.8,2.3,", "line 2: name=''"),
        ("town,Paris,,,France,48.8,2.3,", "line 2: country_code='France'"),
        ("town,Paris,,,FR,148.8,2.3,", "line 2: lat='148.8'"),
        ("town,Paris,,,FR,48.8,nan,", "line 2: lng='nan'"),
        ("town,Paris,,,FR,48.8,2.3,2.5", "line 2: population='2.5'"),
        ("town,Paris,,,FR,48,8,2,3,", "line 2: 10 cells under 8 columns"),
        ('town,"Paris,,,FR,48.8,2.3,', "line 2: unexpected end of data"),
    ],
)
def test_reader_names_the_line_and_value_of_a_problem(write_place_file, line, expected_message):
    with pytest.raises(PlaceFileError, match=expected_message):
        read_place_rows(write_place_file(line))


@pytest.mark.parametrize("text", ["31000", "31 000", "31.000", '"31,000"', "31000.0"])
def test_reader_accepts_a_population_with_digit_grouping(write_place_file, text):
    [row] = read_place_rows(write_place_file(f"town,Vienne,,,FR,45.5,4.9,{text}"))

    assert row.population == 31000


def test_reader_restores_the_leading_zero_of_a_french_postcode(write_place_file):
    [row] = read_place_rows(write_place_file("town,Ruoms,,7120,FR,44.45,4.34,"))

    assert row.postcode == "07120"


def test_reader_names_the_required_columns_when_there_is_no_header(write_place_file):
    with pytest.raises(PlaceFileError, match="kind, name, country_code, lat, lng"):
        read_place_rows(write_place_file("Paris,48.8", header="name,lat"))


def test_reader_suggests_the_encoding_option_for_a_file_that_is_not_utf_8(write_place_file):
    with pytest.raises(PlaceFileError, match="--encoding"):
        read_place_rows(write_place_file("town,Évry,,,FR,48.6,2.4,", encoding="cp1252"))
