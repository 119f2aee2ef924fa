import pytest

from duskline_pipeline.catalog.tables import read_park_tables
from duskline_pipeline.csv_rows import read_rows
from duskline_pipeline.errors import PipelineError
from duskline_pipeline.importers.viirs import Measurement

PARK_TABLE = "id,name,kind,lat,lon\nde-rhon,Rhön,darkSite,50.45,9.95\n"


@pytest.fixture
def read_measurements(tmp_path):
    def read_content(content):
        (tmp_path / "sqm.csv").write_bytes(content)
        return read_rows(tmp_path / "sqm.csv", Measurement)

    return read_content


@pytest.mark.parametrize(
    "content",
    [
        b"\xef\xbb\xbflat,lon,mag\r\n48.1,11.5,21.3\r\n",
        b"Lat, Lon , MAG\n48.1, 11.5 , 21.3\n",
        b",,,\nlat,lon,mag,\n\n48.1,11.5,21.3,\n,,,\n",
        "site,mag,lon,lat\nRhön,21.3,11.5,48.1\n".encode("cp1252"),
    ],
)
def test_spreadsheet_exports_are_read(read_measurements, content):
    assert read_measurements(content) == [Measurement(lat=48.1, lon=11.5, mag=21.3)]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "sqm.csv:1: the first line must be a comma-separated header"),
        (b"lat;lon;mag\n48,1;11,5;21,3\n", "comma-separated header .* got 'lat;lon;mag'"),
        (b"lat,lon,mag,mag\n48,11,21,20\n", "repeats the column mag"),
        (b"lat,lon,mag\n48.1,11.5,21,3\n", "sqm.csv:2: .* write decimals with a point"),
        (b'lat,lon,mag,site\n48,11,21,"A\n49,11,20,B\n', "quoted value"),
        (b"lat,lon,mag\n48,11,\n", "sqm.csv:2: mag is empty"),
        (b"lat,lon,mag\n48 N,11,21\n", "sqm.csv:2: lat is '48 N'"),
        ("lat,lon,mag\n48,11,21\n".encode("utf-16"), "not UTF-8"),
    ],
)
def test_rejection_names_the_cause(read_measurements, content, expected_message):
    with pytest.raises(PipelineError, match=expected_message):
        read_measurements(content)


def test_no_break_space_and_decomposed_accent_are_normalized(tmp_path):
    text = PARK_TABLE.replace("Rhön", "Hohe\u00a0Rho\u0308n")
    (tmp_path / "DE.csv").write_text(text, encoding="utf-8")

    [row], _ = read_park_tables(tmp_path)

    assert row.name == "Hohe Rhön"


def test_unknown_park_column_is_rejected(tmp_path):
    (tmp_path / "DE.csv").write_text(PARK_TABLE.replace("lon", "lon,name_it"), encoding="utf-8")

    _, [error] = read_park_tables(tmp_path)

    assert error.startswith("DE.csv:1: unknown column 'name_it'")


def test_park_name_in_another_encoding_is_rejected(tmp_path):
    (tmp_path / "DE.csv").write_text(PARK_TABLE, encoding="cp1252")

    _, [error] = read_park_tables(tmp_path)

    assert error.startswith("DE.csv:2: the text is not UTF-8")


@pytest.mark.parametrize("file_name", ["DE.CSV", "de.csv", "Germany.csv"])
def test_misnamed_park_table_is_rejected(tmp_path, file_name):
    (tmp_path / file_name).write_text(PARK_TABLE, encoding="utf-8")

    _, [error] = read_park_tables(tmp_path)

    assert "must be its country code" in error
