"""Settings, read from environment variables and from `.env` in the working directory."""

from typing import Literal, Self

from pydantic import (
    EmailStr,
    Field,
    HttpUrl,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: SecretStr = SecretStr("postgresql://postgres@127.0.0.1:5432/duskline")
    redis_url: SecretStr = SecretStr("redis://127.0.0.1:6379/0")

    open_meteo_api_key: SecretStr | None = None
    open_meteo_daily_quota: int | None = Field(default=None, gt=0)
    open_meteo_forecast_url: HttpUrl | None = None
    open_meteo_air_quality_url: HttpUrl | None = None
    nps_api_key: SecretStr | None = None
    nps_api_url: HttpUrl = HttpUrl("https://developer.nps.gov/api/v1")
    nps_night_sky_url: HttpUrl = HttpUrl("https://www.nps.gov/subjects/nightskies/nsdmap.geojson")
    aurora_url: HttpUrl = HttpUrl("https://services.swpc.noaa.gov/json/ovation_aurora_latest.json")

    # The app abandons a request after 10 s, so the upper bound leaves time to answer 503.
    upstream_wait_seconds: float = Field(default=8, gt=0, le=8)
    rate_limit_per_minute: int = Field(default=300, gt=0)
    cold_cell_limit_per_hour: int = Field(default=1_000, gt=0)
    response_cache_megabytes: int = Field(default=64, gt=0)
    schedule_interval_seconds: int = Field(default=60, gt=0)
    access_log: bool = False

    mail_to: EmailStr | None = None
    mail_from: EmailStr | None = None
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")

    s3_bucket: str | None = None
    s3_endpoint_url: HttpUrl | None = None

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, value: SecretStr) -> SecretStr:
        """Accept `postgres://`, `postgresql://` and any `+driver` suffix; select psycopg."""
        message = "must have the form postgresql://USER:PASSWORD@HOST:PORT/DATABASE"
        try:
            url = make_url(value.get_secret_value().strip())
        except (ArgumentError, ValueError):
            raise ValueError(message) from None
        if url.get_backend_name() not in {"postgres", "postgresql"} or not url.database:
            raise ValueError(message)
        url = url.set(drivername="postgresql+psycopg")
        return SecretStr(url.render_as_string(hide_password=False))

    @model_validator(mode="after")
    def check_mail_settings(self) -> Self:
        values = (self.mail_to, self.mail_from, self.smtp_host)
        if any(values) and not all(values):
            raise ValueError("MAIL_TO, MAIL_FROM and SMTP_HOST must be set together")
        return self


def load_settings() -> Settings:
    """Read the settings, or exit with one line for each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = (
            " ".join(["Invalid setting", *(str(name).upper() for name in item["loc"])])
            + f": {item['msg'].removeprefix('Value error, ')}"
            for item in error.errors()
        )
        raise SystemExit("\n".join(lines)) from None
