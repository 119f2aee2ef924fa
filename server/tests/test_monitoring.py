"""Operator mail against a local SMTP server, and the archive against a local S3 server."""

import email
import email.policy

import boto3
import pytest
from aiosmtpd.controller import Controller
from moto.server import ThreadedMotoServer

from dev.harness import find_free_port
from tests.support.jobs import run_job

BUCKET = "duskline-responses"
TRUNCATED_BODY = b'{"total": "3", "data": ['


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"

    def list_subjects(self):
        return [message["Subject"] for message in self.messages]


@pytest.fixture
def inbox():
    handler = Inbox()
    handler.port = find_free_port()
    controller = Controller(handler, hostname="127.0.0.1", port=handler.port, ready_timeout=60)
    controller.start()
    yield handler
    controller.stop()


@pytest.fixture
def s3_client(monkeypatch):
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "s3-secret")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    port = find_free_port()
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=port, verbose=False)
    server.start()
    client = boto3.Session().client("s3", endpoint_url=f"http://127.0.0.1:{port}")
    client.create_bucket(Bucket=BUCKET)
    yield client
    server.stop()


@pytest.fixture
def refresh_after(create_settings, upstream, database, inbox):
    """Refresh alerts, which fail until the test removes the handler, after some minutes."""
    upstream.set_response("alerts", content=TRUNCATED_BODY)
    mail_settings = {
        "mail_to": "operator@example.org",
        "mail_from": "duskline@example.org",
        "smtp_host": "127.0.0.1",
        "smtp_port": inbox.port,
        "smtp_security": "none",
    }

    def refresh(minutes, **overrides):
        database.advance_time(minutes=minutes)
        settings = create_settings(**mail_settings | overrides)
        run_job(settings, upstream, lambda services: services.alerts.refresh_alerts())

    return refresh


def test_mails_once_after_an_hour_and_once_on_recovery(refresh_after, inbox, upstream):
    for minutes in (0, 61, 30):
        refresh_after(minutes)
    upstream.handlers.clear()
    for minutes in (20, 20):
        refresh_after(minutes)

    assert inbox.list_subjects() == [
        "Duskline: feed alerts is failing",
        "Duskline: feed alerts has recovered",
    ]
    assert "operator@example.org" in inbox.messages[0]["To"]


def test_a_shorter_failure_sends_no_mail(refresh_after, inbox, upstream):
    refresh_after(0)
    refresh_after(50)
    upstream.handlers.clear()
    refresh_after(20)

    assert inbox.messages == []


def test_retries_a_mail_that_could_not_be_sent(refresh_after, inbox, caplog):
    refresh_after(0)
    refresh_after(61, smtp_port=find_free_port(), smtp_username="user", smtp_password="secret")
    assert "Failed to send mail" in caplog.text
    assert "secret" not in caplog.text

    refresh_after(10)

    assert inbox.list_subjects() == ["Duskline: feed alerts is failing"]


def test_the_mail_cites_the_stored_invalid_response(refresh_after, inbox, s3_client):
    for minutes in (0, 61):
        refresh_after(minutes, s3_bucket=BUCKET, s3_endpoint_url=s3_client.meta.endpoint_url)

    key = inbox.messages[0].get_body().get_content().partition(f"s3://{BUCKET}/")[2].strip()

    assert s3_client.get_object(Bucket=BUCKET, Key=key)["Body"].read() == TRUNCATED_BODY


def test_a_failed_upload_does_not_prevent_the_mail(refresh_after, inbox, s3_client, caplog):
    for minutes in (0, 61):
        refresh_after(minutes, s3_bucket="missing", s3_endpoint_url=s3_client.meta.endpoint_url)

    assert "Failed to store an invalid response" in caplog.text
    assert len(inbox.messages) == 1
