"""Matching of column headers to fields."""

import re
from collections.abc import Mapping, Sequence
from functools import lru_cache

from babel.numbers import list_currencies

from tillsight.core.errors import InvalidInputError
from tillsight.imports.spreadsheets.cells import CACHE_SIZE, fold_text

Synonyms = Mapping[str, str]
"""Headers per field. Commas separate them in order of preference; `|` joins equal alternatives."""

CURRENCY_CODES = "|".join(sorted(list_currencies()))
# The suffixes in "Total (EUR)", "Total €", "total_usd", "Tax 5%" and "Price [Main]".
ANNOTATION = re.compile(
    rf"\((in )?({CURRENCY_CODES}|(\w+/)?kg|kilo|pcs|units?|[dmyhs/.: -]+)\)"
    r"|[$£¥\u20a0-\u20c0]|[ _](usd|eur|gbp|cad|aud|inr)$"
    r"|\d[\d.,]* ?%|(?<=\w) ?\[.*\]",
    re.IGNORECASE,
)
NUMBER_SUFFIX = re.compile(r"(number|nummer|num|nbr|nr)$")


@lru_cache(CACHE_SIZE)
def normalize_header(header: str) -> str:
    """Return the same key for "Invoice No.", "invoice_number" and "Invoice #"."""
    text = ANNOTATION.sub("", header).replace("#", "no").replace("%", "percent")
    return NUMBER_SUFFIX.sub("no", fold_text(text).replace(" ", ""))


def match_headers(
    headers: Sequence[str], *, synonyms: Synonyms, overrides: Mapping[str, str]
) -> dict[str, list[int]]:
    """Return the indexes of the best columns per field. Several indexes are an ambiguity.

    `overrides` maps a field to its header, or to the empty string to leave it unmapped.
    """
    indexes_by_key: dict[str, list[int]] = {}
    for index, header in enumerate(headers):
        indexes_by_key.setdefault(normalize_header(header), []).append(index)

    matches = {
        field: [index for index, header in enumerate(headers) if header == override]
        or indexes_by_key.get(normalize_header(override), [])
        for field, override in overrides.items()
        if override
    }
    for override in overrides.values():
        indexes_by_key.pop(normalize_header(override), None)
    for field, ranked_names in synonyms.items():
        if field not in overrides:
            matches[field] = _pop_best_indexes(indexes_by_key, ranked_names)
    return {field: indexes for field, indexes in matches.items() if indexes}


def parse_column_overrides(assignments: Sequence[str], *, synonyms: Synonyms) -> dict[str, str]:
    """Parse the `FIELD=HEADER` values of `--column`."""
    overrides = {}
    for assignment in assignments:
        field, separator, header = map(str.strip, assignment.partition("="))
        if not separator or field not in synonyms:
            raise InvalidInputError(
                f"--column {assignment!r} is not FIELD=HEADER with one of the fields "
                + ", ".join(synonyms)
            )
        overrides[field] = header
    return overrides


def _pop_best_indexes(indexes_by_key: dict[str, list[int]], ranked_names: str) -> list[int]:
    ranks = _parse_ranks(ranked_names)
    keys = ranks.keys() & indexes_by_key.keys()
    if not keys:
        return []
    best_rank = min(ranks[key] for key in keys)
    best_keys = [key for key in keys if ranks[key] == best_rank]
    return sorted(index for key in best_keys for index in indexes_by_key.pop(key))


@lru_cache(CACHE_SIZE)
def _parse_ranks(ranked_names: str) -> dict[str, int]:
    return {
        normalize_header(name): rank
        for rank, names in enumerate(ranked_names.split(","))
        for name in names.split("|")
        if name
    }
