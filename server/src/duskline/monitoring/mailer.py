from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType

from duskline.cache.models import FeedStatus
from duskline.config import Settings


class OperatorMailer:
    def __init__(self, settings: Settings) -> None:
        self._recipient = settings.mail_to
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Duskline",
                TIMEOUT=10,
            )
        )

    async def send_status(self, status: FeedStatus) -> None:
        if status.failing_since:
            subject = f"Duskline: feed {status.feed} is failing"
            lines = [
                f"Every refresh has failed since {status.failing_since:%Y-%m-%d %H:%M} UTC.",
                f"Latest error: {status.error_message}",
            ]
            if status.invalid_response_url:
                lines.append(f"Latest invalid response: {status.invalid_response_url}")
        else:
            subject = f"Duskline: feed {status.feed} has recovered"
            lines = [f"A refresh succeeded at {status.fetched_at:%Y-%m-%d %H:%M} UTC."]
        await self._client.send_message(
            MessageSchema(
                subject=subject,
                recipients=[self._recipient],
                body="\n".join(lines),
                subtype=MessageType.plain,
            )
        )
