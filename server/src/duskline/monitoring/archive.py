import asyncio

import boto3
from botocore.config import Config

from duskline.clock import get_current_time
from duskline.config import Settings


class ResponseArchive:
    """Stores upstream responses that failed validation in an S3-compatible bucket."""

    def __init__(self, bucket: str, settings: Settings) -> None:
        self._bucket = bucket
        self._client = boto3.Session().client(
            "s3",
            endpoint_url=str(settings.s3_endpoint_url) if settings.s3_endpoint_url else None,
            config=Config(connect_timeout=5, read_timeout=10, retries={"total_max_attempts": 1}),
        )

    async def store_body(self, feed_name: str, body: bytes) -> str:
        """Return the `s3://` URL of the stored object."""
        key = f"invalid-responses/{feed_name}/{get_current_time():%Y-%m-%dT%H%M%SZ}.txt"
        await asyncio.to_thread(
            self._client.put_object,
            Bucket=self._bucket,
            Key=key,
            Body=body,
            ContentType="text/plain",
        )
        return f"s3://{self._bucket}/{key}"
