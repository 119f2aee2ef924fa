"""Reads a CSV file that a person may have edited, with one Pydantic model per row."""

import csv
import unicodedata
from collections.abc import Iterator, Mapping
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from duskline_pipeline.errors import PipelineError

Row = TypeVar("Row", bound=BaseModel)

REPLACEMENT_CHARACTER = "\ufffd"
ENCODING_MESSAGE = 'the text is not UTF-8; save the file as "CSV UTF-8"'


def read_rows(path: Path, row_type: type[Row]) -> list[Row]:
    """Return all rows, or raise `PipelineError` with one line for each invalid row."""
    rows, errors = parse_rows(path, row_type, {})
    if errors:
        raise PipelineError("\n".join(errors))
    return rows


def parse_rows(
    path: Path, row_type: type[Row], constants: Mapping[str, str]
) -> tuple[list[Row], list[str]]:
    """Return the valid rows and the error messages.

    `constants` holds the fields that are not columns. An empty value counts as absent.
    """
    try:
        (line_number, header), *lines = list(_read_lines(path)) or [(1, [])]
    except csv.Error as error:
        return [], [f"{path.name}:{error}"]
    columns = [column.lower() for column in header]
    if cause := _find_header_error(columns, row_type, constants):
        return [], [f"{path.name}:{line_number}: {cause}"]

    rows, errors = [], []
    for line_number, values in lines:
        try:
            rows.append(_parse_row(columns, values, row_type, constants))
        except ValueError as error:
            errors.append(f"{path.name}:{line_number}: {error}")
    return rows, errors


def _read_lines(path: Path) -> Iterator[tuple[int, list[str]]]:
    """Yield the line number and the normalized values of each line that has a value."""
    # An undecodable byte is an error only in a column that is read.
    with path.open(encoding="utf-8-sig", errors="replace", newline="") as file:
        reader = csv.reader(file, skipinitialspace=True, strict=True)
        try:
            for raw_values in reader:
                values = [_normalize_text(value) for value in raw_values]
                if any(values):
                    yield reader.line_num, values
        except csv.Error as error:
            cause = f"a quoted value must end at a comma or a line break ({error})"
            raise csv.Error(f"{reader.line_num}: {cause}") from error


def _normalize_text(text: str) -> str:
    """Compose accents, and reduce whitespace, such as a no-break space, to single spaces."""
    return " ".join(unicodedata.normalize("NFC", text).split())


def _find_header_error(
    columns: list[str], row_type: type[BaseModel], constants: Mapping[str, str]
) -> str | None:
    fields = {name: field for name, field in row_type.model_fields.items() if name not in constants}
    required_names = [name for name, field in fields.items() if field.is_required()]
    if not set(required_names) <= set(columns):
        header = ",".join(columns)
        if REPLACEMENT_CHARACTER in header:
            return ENCODING_MESSAGE
        return (
            "the first line must be a comma-separated header with the columns "
            f"{', '.join(required_names)}; got {header!r}"
        )
    if repeated_names := [name for name in fields if columns.count(name) > 1]:
        return f"the header repeats the column {repeated_names[0]}"
    unknown_names = [column for column in columns if column and column not in fields]
    if unknown_names and row_type.model_config.get("extra") == "forbid":
        return f"unknown column {unknown_names[0]!r}; expected only {', '.join(fields)}"
    return None


def _parse_row(
    columns: list[str], values: list[str], row_type: type[Row], constants: Mapping[str, str]
) -> Row:
    # A value without a column name usually means that an unquoted comma shifted the others.
    record = {column: value for column, value in zip(columns, values, strict=False) if value}
    if "" in record or any(values[len(columns) :]):
        raise ValueError(
            "the row has a value outside the header's columns; "
            "write decimals with a point, and quote text that holds a comma"
        )
    if any(REPLACEMENT_CHARACTER in record.get(name, "") for name in row_type.model_fields):
        raise ValueError(ENCODING_MESSAGE)
    try:
        return row_type.model_validate({**record, **constants})
    except ValidationError as error:
        raise ValueError("; ".join(map(_format_error, error.errors()))) from error


def _format_error(error: ErrorDetails) -> str:
    if not error["loc"]:
        return error["msg"]
    if error["type"] == "missing":
        return f"{error['loc'][0]} is empty"
    return f"{error['loc'][0]} is {error['input']!r}: {error['msg']}"
