"""Synthetic upstream responses, written from the providers' documentation."""

import httpx2

from dev.scenarios import Scenario
from dev.upstream.transport import StandInTransport, get_endpoint

NPS_API_KEY = "nps-secret-key"
REGION_ID = "r-48.0-11.5"
FORECAST_PATH = f"/forecast?regionId={REGION_ID}"
# 2027-01-09T00:00:00Z
START_TIMESTAMP = 1_799_452_800


class RecordingUpstream(StandInTransport):
    """The dev stand-in, with a request log and replaceable endpoints."""

    def __init__(self):
        super().__init__(Scenario.MIXED)
        self.requests = []
        self.handlers = {}

    def set_response(self, endpoint, status_code=200, **options):
        self.handlers[endpoint] = lambda _request: httpx2.Response(status_code, **options)

    def set_records(self, endpoint, records):
        self.set_response(endpoint, json=build_envelope(records))

    def list_requests(self, endpoint):
        return [request for request in self.requests if get_endpoint(request) == endpoint]

    async def handle_async_request(self, request):
        self.requests.append(request)
        if handler := self.handlers.get(get_endpoint(request)):
            return handler(request)
        return await super().handle_async_request(request)


def build_location(start_hour=0, **columns):
    hour_count = len(next(iter(columns.values())))
    times = [START_TIMESTAMP + (start_hour + index) * 3_600 for index in range(hour_count)]
    return {"latitude": 1.0, "longitude": 2.0, "hourly": {"time": times, **columns}}


def build_envelope(records, total_count=None):
    return {"total": str(total_count or len(records)), "limit": "50", "start": "0", "data": records}


def build_alert(alert_id="1", **fields):
    defaults = {"parkCode": "yell", "title": "Road closed", "category": "Park Closure"}
    return {"id": alert_id, "description": "Until May.", "url": "", **defaults, **fields}
