"""XML parsing and typed access to elements. Paths consist of local names: `Item/Name`."""

import re
from contextlib import suppress
from datetime import date
from decimal import Decimal
from functools import cache
from io import BytesIO
from typing import TypeAlias

from lxml import etree

from tillsight.core.money import round_half_up
from tillsight.documents.content import MAX_AMOUNT, MAX_LINE_COUNT
from tillsight.documents.readers.errors import (
    InvalidFieldError,
    MalformedXmlError,
    TooManyElementsError,
    XmlEntitiesError,
)

Element: TypeAlias = etree._Element

MAX_ELEMENT_COUNT = 500_000
MAX_TEXT_LENGTH = 4000
MAX_PRECISION = Decimal("1e-8")
DECIMAL_PATTERN = re.compile(r"[+-]?(\d+(\.\d*)?|\.\d+)", re.ASCII)
# xsd:date with an optional time zone (UBL), or UN/CEFACT format 102 (CII).
DATE_PATTERN = re.compile(r"(\d{4}-\d\d-\d\d|\d{8})(Z|[+-]\d\d:\d\d)?", re.ASCII)


def parse_xml(content: bytes) -> Element:
    """Return the root element. No entity, DTD or stylesheet is ever loaded."""
    # huge_tree permits text nodes above 10 MB, which base64 attachments can reach.
    events = etree.iterparse(
        BytesIO(content.lstrip()),
        events=("start",),
        resolve_entities=False,
        load_dtd=False,
        no_network=True,
        remove_comments=True,
        remove_pis=True,
        huge_tree=True,
    )
    try:
        _, root = next(events)
        dtd = root.getroottree().docinfo.internalDTD
        if dtd is not None and (dtd.entities() or dtd.system_url):
            raise XmlEntitiesError("file declares XML entities or an external DTD")
        for element_count, _event in enumerate(events):
            if element_count > MAX_ELEMENT_COUNT:
                raise TooManyElementsError(f"file has more than {MAX_ELEMENT_COUNT} XML elements")
    except etree.XMLSyntaxError as error:
        raise MalformedXmlError(f"file is not well-formed XML: {error.msg}") from error
    return root


@cache
def _add_namespace_wildcards(path: str) -> str:
    return "/".join(f"{{*}}{name}" for name in path.split("/"))


def get_local_name(element: Element) -> str:
    return str(element.tag).rpartition("}")[2]


def find_elements(
    parent: Element | None, *paths: str, limit: int = MAX_LINE_COUNT
) -> list[Element]:
    """Return the matches of all `paths`, in the order of `paths`."""
    if parent is None:
        return []
    elements = [match for path in paths for match in parent.findall(_add_namespace_wildcards(path))]
    if len(elements) > limit:
        raise TooManyElementsError(f"document has more than {limit} {paths[0]} elements")
    return elements


def find_element(parent: Element | None, *paths: str) -> Element | None:
    return next(iter(find_elements(parent, *paths)), None)


def get_text(element: Element) -> str:
    return (element.text or "").strip()[:MAX_TEXT_LENGTH]


def find_texts(parent: Element | None, *paths: str, limit: int = MAX_LINE_COUNT) -> list[str]:
    return list(filter(None, map(get_text, find_elements(parent, *paths, limit=limit))))


def find_text(parent: Element | None, *paths: str) -> str | None:
    """Return the first non-blank text among the matches of `paths`."""
    return next((text for path in paths for text in find_texts(parent, path)), None)


def bound_decimal(value: Decimal, *, name: str) -> Decimal:
    """Round `value` to at most 8 decimals, or raise if its magnitude reaches MAX_AMOUNT."""
    if abs(value) >= MAX_AMOUNT:
        raise InvalidFieldError(f"{name} must be less than {MAX_AMOUNT} in magnitude")
    has_excess_decimals = int(value.as_tuple().exponent) < MAX_PRECISION.adjusted()
    return round_half_up(value, MAX_PRECISION) if has_excess_decimals else value


def parse_decimal(text: str | None, *, name: str) -> Decimal | None:
    if not text:
        return None
    if not DECIMAL_PATTERN.fullmatch(text):
        raise InvalidFieldError(f"{name} {text[:40]!r} is not a decimal number such as 1234.50")
    return bound_decimal(Decimal(text), name=name)


def find_decimal(parent: Element | None, *paths: str) -> Decimal | None:
    return parse_decimal(find_text(parent, *paths), name=paths[0])


def find_date(parent: Element | None, *paths: str) -> date | None:
    text = find_text(parent, *paths)
    if text is None:
        return None
    if match := DATE_PATTERN.fullmatch(text):
        with suppress(ValueError):
            return date.fromisoformat(match[1])
    raise InvalidFieldError(f"{paths[0]} {text[:40]!r} is not a date (YYYY-MM-DD or YYYYMMDD)")
