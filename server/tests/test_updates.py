import pytest
from fastapi import WebSocketDisconnect

from dev.harness import wait_until
from tests.support.jobs import run_job
from tests.support.upstream import build_alert

LISTENER_QUERY = (
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND query = 'LISTEN feed_updates' AND state = 'idle'"
)


@pytest.fixture
def websocket(api, database):
    wait_until(lambda: database.select_values(LISTENER_QUERY))
    with api.websocket_connect("/updates") as connection:
        yield connection


@pytest.fixture
def refresh_alerts(create_settings, upstream, database):
    def refresh_with_title(title):
        database.advance_time(minutes=20)
        upstream.set_records("alerts", [build_alert(title=title)])
        run_job(create_settings(), upstream, lambda services: services.alerts.refresh_alerts())

    return refresh_with_title


def test_announces_a_change_by_another_process_and_then_serves_it(api, websocket, refresh_alerts):
    for title in ("First", "Second"):
        refresh_alerts(title)

        update = websocket.receive_json()

        (alert,) = api.get("/alerts?parkCode=yell").json()
        assert alert["title"] == title
        assert update == {"feed": "alerts", "fetchedAt": alert["fetchedAt"]}


def test_announces_neither_unchanged_alerts_nor_forecasts(api, websocket, refresh_alerts):
    refresh_alerts("Same")
    refresh_alerts("Same")
    api.get("/forecast?regionId=r-1.0-1.0")
    api.get("/aurora")

    assert [websocket.receive_json()["feed"] for _ in range(2)] == ["alerts", "aurora"]


def test_announces_a_change_made_while_the_listener_was_disconnected(
    websocket, refresh_alerts, database, monkeypatch
):
    monkeypatch.setattr("duskline.updates.channel.RECONNECT_DELAY_SECONDS", 2)
    database.select_values(f"SELECT pg_terminate_backend(pid) FROM ({LISTENER_QUERY}) AS listeners")

    refresh_alerts("Missed")

    assert websocket.receive_json()["feed"] == "alerts"


def test_disconnects_a_client_that_sends_a_message(websocket):
    websocket.send_text("subscribe")

    with pytest.raises(WebSocketDisconnect) as error:
        websocket.receive_text()

    assert error.value.code == 1003


def test_refuses_a_client_past_the_subscriber_limit(api, websocket, monkeypatch):
    monkeypatch.setattr("duskline.updates.service.MAX_SUBSCRIBER_COUNT", 1)

    with pytest.raises(WebSocketDisconnect) as error, api.websocket_connect("/updates"):
        pass

    assert error.value.code == 1013
