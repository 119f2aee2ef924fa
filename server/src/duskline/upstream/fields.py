"""Pydantic field types for upstream records, whose optional values are often malformed."""

from datetime import date, datetime
from typing import Annotated, Any, TypeVar

from pydantic import (
    BeforeValidator,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

ValueT = TypeVar("ValueT")


def replace_invalid_with_none(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return None


def parse_us_date(value: object) -> date:
    return datetime.strptime(str(value), "%m/%d/%Y").date()  # noqa: DTZ007


# An optional value: if it is invalid it becomes None and its record is kept.
Lenient = Annotated[ValueT | None, WrapValidator(replace_invalid_with_none)]
Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
# The app opens these links, so other schemes are refused.
WebUrl = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^https?://\S")]
UsDate = Annotated[date, BeforeValidator(parse_us_date)]
