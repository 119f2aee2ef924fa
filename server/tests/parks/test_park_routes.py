from datetime import timedelta

import httpx2
import pytest

from duskline.clock import get_current_time
from duskline.parks.catalog import list_provider_codes, load_parks
from tests.support.upstream import build_envelope


def get_date(day_offset):
    return get_current_time().date() + timedelta(days=day_offset)


def build_event(event_id="1", **fields):
    return {"id": event_id, "title": "Star party", "dates": [str(get_date(3))], **fields}


def build_feature(**properties):
    defaults = {
        "DNIGHT": "YELL160707",
        "SITE_NAME": "Mount Washburn",
        "MID_DATE_LMT": "07/08/2016",
        "ZENITH_LUM_MSA": 21.7,
        "BORTLE": 2,
        "OBSERVERS": "A. Ranger",
    }
    return {"type": "Feature", "properties": defaults | properties}


@pytest.fixture
def list_programs(api, upstream):
    def list_with_events(*events):
        upstream.set_records("events", events)
        return api.get("/parks/yell").json()["scheduledPrograms"]

    return list_with_events


def test_catalog_has_64_parks_under_63_provider_codes():
    assert (len(load_parks()), len(list_provider_codes())) == (64, 63)


def test_without_a_key_the_bundled_content_and_measurements_remain(start_api):
    info = start_api(nps_api_key=None).get("/parks/YELL").json()

    assert info["parkCode"] == "yell"
    assert info["viewingSpots"][0]["name"] == load_parks()["yell"].viewing_spots[0].name
    assert (info["scheduledPrograms"], info["campgroundDetails"]) == (None, None)
    assert info["skyMeasurements"] is not None


def test_a_failed_feed_is_null_and_spares_the_others(api, upstream):
    upstream.set_response("events", 500)

    info = api.get("/parks/yell").json()

    assert info["scheduledPrograms"] is None
    assert len(info["campgroundDetails"]) == 1


def test_requests_one_provider_code_at_a_time(api, upstream):
    api.get("/parks/kica")

    for endpoint in ("events", "campgrounds"):
        assert upstream.list_requests(endpoint)[0].url.params["parkCode"] == "seki"


def test_program_has_plain_text_24_hour_times_and_no_contact_details(list_programs):
    event = build_event(
        description="<p>Stars &amp; <b>plan</b>ets.</p><p>Dress<br>warmly.</p>",
        times=[{"timestart": "08:30 PM", "timeend": "12:15 AM"}, {"timestart": ""}],
        contactname="A. Ranger",
        location="Amphitheater",
        isfree="true",
        isregresrequired=False,
        infourl="",
    )

    assert list_programs(event) == [
        {
            "id": "1",
            "title": "Star party",
            "description": "Stars & planets. Dress warmly.",
            "location": "Amphitheater",
            "dates": [str(get_date(3))],
            "times": [{"start": "20:30", "end": "00:15"}],
            "isFree": True,
            "requiresRegistration": False,
            "url": None,
        }
    ]


def test_selects_night_sky_programs_by_title_or_tag(list_programs):
    programs = list_programs(
        build_event("1", title="Full Moon Hike"),
        build_event("2", title="Evening talk", tags=["stargazing"]),
        build_event("3", title="Gastronomy of the pioneers"),
        build_event("4", title="Start your walk"),
    )

    assert [program["id"] for program in programs] == ["1", "2"]


def test_omits_cancelled_dates_and_dates_outside_the_range(list_programs):
    dates = [str(get_date(day_offset)) for day_offset in (-9, 2, 5, 90)]

    programs = list_programs(
        build_event("1", dates=dates, cancelleddatelist=[f"{get_date(2):%m/%d/%Y}"]),
        build_event("2", dates=dates[:1]),
    )

    assert [program["dates"] for program in programs] == [[str(get_date(5))]]


def test_pages_events_by_one_based_page_number(api, upstream):
    def get_page(request):
        event = build_event(request.url.params["pageNumber"])
        return httpx2.Response(200, json=build_envelope([event]) | {"total": 2})

    upstream.handlers["events"] = get_page

    programs = api.get("/parks/yell").json()["scheduledPrograms"]

    assert [program["id"] for program in programs] == ["1", "2"]


def test_campground_numbers_are_parsed_and_a_dump_station_is_omitted(api, upstream):
    campground = {"id": "1", "name": "Madison", "latitude": "", "longitude": "-110.86"}
    dump_station = {"id": "2", "name": "Dump Station", "campsites": {"totalSites": "0"}}
    upstream.set_records(
        "campgrounds", [campground | {"campsites": {"totalSites": "276"}}, dump_station]
    )

    (result,) = api.get("/parks/yell").json()["campgroundDetails"]

    assert (result["lat"], result["lon"], result["totalSites"]) == (None, -110.86, 276)


def test_measurements_are_newest_first_without_blanks_or_observers(api, upstream):
    features = [
        build_feature(),
        build_feature(MID_DATE_LMT="01/02/2020", BORTLE=" ", ZENITH_LUM_MSA="21.5"),
        build_feature(ZENITH_LUM_MSA=" "),
        build_feature(DNIGHT="ZION160707"),
    ]
    upstream.set_response("nsdmap.geojson", json={"features": features})

    assert api.get("/parks/yell").json()["skyMeasurements"] == [
        {"siteName": "Mount Washburn", "date": "2020-01-02", "zenithMag": 21.5, "bortle": None},
        {"siteName": "Mount Washburn", "date": "2016-07-08", "zenithMag": 21.7, "bortle": 2},
    ]
