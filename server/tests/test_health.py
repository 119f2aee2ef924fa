from dev.harness import find_free_port
from tests.support.upstream import FORECAST_PATH


def test_reports_the_status_and_age_of_each_feed(start_api, upstream, database):
    api = start_api(nps_api_key=None)
    upstream.set_response("air-quality", 500)
    api.get(FORECAST_PATH)
    database.advance_time(hours=1)

    feeds = {feed["name"]: feed for feed in api.get("/health").json()["feeds"]}

    statuses = [feeds[name]["status"] for name in ("forecast", "smoke", "aurora", "alerts")]
    assert statuses == ["ok", "failing", "idle", "disabled"]
    assert 3_600 <= feeds["forecast"]["ageSeconds"] < 3_900


def test_starts_and_answers_503_without_postgresql(start_api):
    api = start_api(database_url=f"postgresql://user@127.0.0.1:{find_free_port()}/duskline")

    response = api.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, "unavailable")
    assert api.get(FORECAST_PATH).status_code == 503
