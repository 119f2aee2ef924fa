"""Pagination of the National Park Service Data API."""

from collections.abc import Callable, Mapping
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from typing import Any, Generic, TypeVar

import httpx2
from pydantic import BaseModel, ValidationError

from duskline.config import Settings
from duskline.upstream.client import fetch_document
from duskline.upstream.errors import UpstreamError
from duskline.upstream.fields import Text

NPS_TIMEOUT = timedelta(seconds=30)
MAX_PAGE_COUNT = 40


class NpsRecord(BaseModel):
    id: Text


RecordT = TypeVar("RecordT", bound=NpsRecord)

# Maps the counts of pages and records received so far to the next page's parameters.
Paginator = Callable[[int, int], dict[str, int]]


def get_offset_params(page_count: int, record_count: int) -> dict[str, int]:
    return {"limit": 500, "start": record_count}


def get_page_number_params(page_count: int, record_count: int) -> dict[str, int]:
    return {"pageSize": 50, "pageNumber": page_count + 1}


class Envelope(BaseModel):
    total: int
    data: list[Any]
    errors: list[Any] = []


@dataclass(frozen=True)
class Page(Generic[RecordT]):
    records: list[RecordT]
    # Includes the invalid records that `records` omits.
    received_count: int
    total_count: int


def parse_page(record_type: type[RecordT], body: bytes) -> Page[RecordT]:
    envelope = Envelope.model_validate_json(body)
    records = []
    for item in envelope.data:
        with suppress(ValidationError):
            records.append(record_type.model_validate(item))
    # A changed format or a reported error must not be mistaken for an empty result. A page of
    # one invalid record is accepted, since that is too few to indicate a changed format.
    if not records and (len(envelope.data) > 1 or envelope.errors):
        raise ValueError(f"none of the page's {len(envelope.data)} records is valid")
    return Page(records, len(envelope.data), envelope.total)


class NpsClient:
    def __init__(self, http_client: httpx2.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._base_url = str(settings.nps_api_url).rstrip("/")
        self._api_key = settings.nps_api_key

    @property
    def has_api_key(self) -> bool:
        return self._api_key is not None

    async def fetch_records(
        self,
        path: str,
        record_type: type[RecordT],
        params: Mapping[str, str],
        get_page_params: Paginator = get_offset_params,
    ) -> list[RecordT]:
        """Return the valid records of all pages, or raise `UpstreamError` if any page fails."""
        # A record repeats if the list shifts between two pages.
        record_by_id: dict[str, RecordT] = {}
        received_count = 0
        for page_count in range(MAX_PAGE_COUNT):
            page = await fetch_document(
                self._http_client,
                self._base_url + path,
                partial(parse_page, record_type),
                {**params, **get_page_params(page_count, received_count)},
                self._api_key,
            )
            record_by_id |= {record.id: record for record in page.records}
            received_count += page.received_count
            if not received_count and page.total_count:
                raise UpstreamError(f"{path} reports {page.total_count} records and returns none")
            if not page.received_count or received_count >= page.total_count:
                return list(record_by_id.values())
        raise UpstreamError(f"{path} has more than {MAX_PAGE_COUNT} pages")
