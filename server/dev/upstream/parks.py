"""Synthetic records in the National Park Service's formats. Each name says "Sample"."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from dev.scenarios import Scenario
from duskline.clock import get_current_time
from duskline.parks.catalog import list_provider_codes

Record = dict[str, Any]


def build_offset_page(records: list[Record], params: Mapping[str, str]) -> Record:
    start, limit = int(params["start"]), int(params["limit"])
    data = records[start : start + limit]
    return {"total": str(len(records)), "limit": str(limit), "start": str(start), "data": data}


def build_alert(park_code: str, category: str, title: str) -> Record:
    return {
        "id": f"{park_code}-{category}",
        "parkCode": park_code,
        "category": category,
        "title": f"Sample: {title}",
        "description": "This alert is sample data. Check current conditions with the park.",
        "url": f"https://www.nps.gov/{park_code}/planyourvisit/conditions.htm",
    }


def build_alerts_document(scenario: Scenario, params: Mapping[str, str]) -> Record:
    park_codes = list_provider_codes()
    closure = ("Park Closure", "the scenic drive is closed overnight")
    if scenario is Scenario.CLOSURE:
        alerts = [build_alert(code, *closure) for code in park_codes]
    elif scenario is Scenario.MIXED:
        alerts = [build_alert(code, *closure) for code in park_codes[3::8]]
        alerts += [build_alert(code, "Caution", "wildlife on roads") for code in park_codes[::3]]
    else:
        alerts = []
    return build_offset_page(alerts, params)


def build_events_document(_scenario: Scenario, params: Mapping[str, str]) -> Record:
    today = get_current_time().date()
    dates = [today + timedelta(days=day_count) for day_count in (2, 9, 16)]
    events = [
        {
            "id": f"{params['parkCode']}-{index}",
            "sitecode": params["parkCode"],
            "title": title,
            "description": "<p>This program is <b>sample data</b>.</p>",
            "location": "Visitor center",
            "dates": [day.isoformat() for day in dates],
            "cancelleddatelist": [f"{dates[1]:%m/%d/%Y}"],
            "times": [{"timestart": "08:30 PM", "timeend": "10:00 PM"}],
            "tags": [],
            "isfree": "true",
            "isregresrequired": "false",
            "infourl": "",
        }
        for index, title in enumerate(["Sample star party", "Sample geology talk"])
    ]
    return {"total": str(len(events)), "errors": [], "data": events}


def build_campgrounds_document(_scenario: Scenario, params: Mapping[str, str]) -> Record:
    campground = {
        "id": f"{params['parkCode']}-campground",
        "parkCode": params["parkCode"],
        "name": "Sample campground",
        "description": "This campground is sample data.",
        "latitude": "",
        "longitude": "",
        "campsites": {"totalSites": "48"},
        "numberOfSitesReservable": "36",
        "numberOfSitesFirstComeFirstServe": "12",
        "reservationUrl": "",
    }
    return build_offset_page([campground], params)


def build_measurements_document(_scenario: Scenario, _params: Mapping[str, str]) -> Record:
    """Every other park has a measurement, so that both states can be seen."""
    features = [
        {
            "type": "Feature",
            "properties": {
                "DNIGHT": f"{code.upper()}160707",
                "SITE_NAME": "Sample site",
                "MID_DATE_LMT": "07/07/2016",
                "ZENITH_LUM_MSA": 21.6,
                "BORTLE": 3,
            },
        }
        for code in list_provider_codes()[::2]
    ]
    return {"type": "FeatureCollection", "features": features}
