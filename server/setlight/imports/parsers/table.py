"""Reader for delimited text as spreadsheets save it."""

import csv
import io
import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from itertools import islice

from setlight.imports.parsers.text import clean_text
from setlight.imports.parsers.types import ImportFileError

_DELIMITERS = ",;\t|"
_MAX_ROWS_ABOVE_HEADER = 30


@dataclass(frozen=True, slots=True)
class Row:
    line_number: int
    # Has an entry for each column that the header names.
    cells: Mapping[str, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class Table:
    text: str
    delimiter: str
    header_line_number: int
    header: list[str]
    indexes_by_column: Mapping[str, int]

    def iterate_rows(self) -> Iterator[Row]:
        """Yield the rows below the header, except empty ones and repetitions of the header."""
        for line_number, values in _iterate_records(self.text, self.delimiter):
            if line_number <= self.header_line_number or values == self.header:
                continue
            padded_values = values + [""] * len(self.header)
            cells = {
                column: clean_text(padded_values[index])
                for column, index in self.indexes_by_column.items()
            }
            if any(cells.values()):
                has_extra_cells = any(value.strip() for value in values[len(self.header) :])
                yield Row(line_number, cells, has_extra_cells)


def find_table(text: str, columns_by_heading: Mapping[str, str]) -> Table | None:
    """Return the table whose header has the most known headings, or None if no row has one.

    The keys of `columns_by_heading` are lowercase letters only: "setstart" matches "Set_Start".
    """
    best_table = None
    for delimiter in _DELIMITERS:
        reader = _iterate_records(text, delimiter, is_strict=False)
        for line_number, values in islice(reader, _MAX_ROWS_ABOVE_HEADER):
            indexes_by_column: dict[str, int] = {}
            for index, value in enumerate(values):
                if column := columns_by_heading.get(re.sub("[^a-z]", "", value.lower())):
                    indexes_by_column.setdefault(column, index)
            if len(indexes_by_column) > len(best_table.indexes_by_column if best_table else {}):
                best_table = Table(text, delimiter, line_number, values, indexes_by_column)
    return best_table


def _iterate_records(
    text: str, delimiter: str, *, is_strict: bool = True
) -> Iterator[tuple[int, list[str]]]:
    """Yield each record with its first line's number. Unless `is_strict`, stop at a broken one."""
    reader = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    line_number = 1
    try:
        for values in reader:
            # A quote that is never closed swallows the rows below it into one cell.
            if is_strict and values and values[-1].count(delimiter) > values[-1].count("\n") > 1:
                raise csv.Error("unterminated quoted field")
            yield line_number, values
            line_number = reader.line_num + 1
    except csv.Error as error:
        if is_strict:
            raise ImportFileError(f"Line {line_number} has a quote that isn’t closed.") from error
