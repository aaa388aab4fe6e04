"""A streaming XLSX reader.

openpyxl's read-only mode retains an element and the attributes of every row that it has read, so
its memory grows with the sheet. This reader holds one row and the shared strings.
"""

import posixpath
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Context, Decimal
from functools import lru_cache, partial
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from lxml import etree
from openpyxl.styles.numbers import BUILTIN_FORMATS, is_date_format
from openpyxl.utils import column_index_from_string

from tillsight.core.errors import InvalidInputError
from tillsight.imports.spreadsheets.cells import CACHE_SIZE, Cell
from tillsight.imports.spreadsheets.dates import convert_serial_date
from tillsight.imports.spreadsheets.sheets import (
    MAX_FILE_SIZE,
    MEGABYTE,
    NumberedRow,
    Sheet,
    validate_size,
)

CHUNK_SIZE = 64 * 1024
MAX_COMPRESSION_RATIO = 100
MIN_EXPANSION_LIMIT = 10 * MEGABYTE
MAX_ELEMENT_SIZE = 8 * MEGABYTE
MAX_RESIDENT_PART_SIZE = 64 * MEGABYTE
DAYS_FROM_1900_TO_1904 = 1462
MAX_SERIAL_DATE = 2_900_000
# Bounds the memory of the cache of converted numbers.
MAX_NUMBER_LENGTH = 1000
# Spreadsheets display 15 significant digits; further digits are floating-point error.
FLOAT_CONTEXT = Context(prec=15, Emin=-20, Emax=308)


@dataclass(frozen=True)
class WorkbookContext:
    shared_strings: list[str]
    date_styles: set[str]
    percent_styles: set[str]
    date_offset: int


def list_xlsx_sheets(path: Path) -> list[Sheet]:
    """Return the visible sheets of the workbook."""
    with _open_archive(path) as archive:
        # ZipFile stops reading a member at its declared size, so the declaration is binding.
        expanded_size = sum(member.file_size for member in archive.infolist())
        ratio_limit = max(path.stat().st_size * MAX_COMPRESSION_RATIO, MIN_EXPANSION_LIMIT)
        subject = f"the uncompressed size of {path.name}"
        validate_size(expanded_size, limit=min(ratio_limit, MAX_FILE_SIZE), subject=subject)

        parts_by_id, parts_by_type = {}, {}
        for relation in _stream_resident_part(
            archive, "xl/_rels/workbook.xml.rels", "Relationship"
        ):
            part = posixpath.normpath(posixpath.join("/xl", relation.attrib["Target"])).lstrip("/")
            parts_by_id[relation.attrib["Id"]] = part
            parts_by_type[posixpath.basename(relation.attrib["Type"])] = part
        context = _load_context(archive, parts_by_type)
        return [
            Sheet(
                f"{path.name} [{sheet.get('name')}]",
                partial(_read_rows, path, parts_by_id[relation_id], context),
                is_delimited=False,
            )
            for sheet in _stream_resident_part(archive, "xl/workbook.xml", "sheet")
            for attribute_name, relation_id in sheet.items()
            if attribute_name.endswith("}id") and sheet.get("state", "visible") == "visible"
        ]


@contextmanager
def _open_archive(path: Path) -> Iterator[ZipFile]:
    archive_errors = (BadZipFile, zlib.error, EOFError, OSError, RuntimeError)
    content_errors = (etree.LxmlError, LookupError, ValueError, ArithmeticError)
    try:
        with ZipFile(path) as archive:
            yield archive
    except (*archive_errors, *content_errors) as error:
        raise InvalidInputError(f"{path.name} is not a readable XLSX file ({error})") from error


def _stream_elements(archive: ZipFile, part: str, tag: str) -> Iterator[etree.Element]:
    """Yield each `tag` element of `part`, and free it when the caller requests the next one."""
    parser = etree.XMLPullParser(tag=f"{{*}}{tag}", resolve_entities=False, remove_comments=True)
    buffered_size = 0
    with archive.open(part) as file:
        while chunk := file.read(CHUNK_SIZE):
            buffered_size += len(chunk)
            validate_size(buffered_size, limit=MAX_ELEMENT_SIZE, subject=f"an element of {part}")
            parser.feed(chunk)
            for _, element in parser.read_events():
                buffered_size = 0
                yield element
                element.clear()
                parent = element.getparent()
                while parent is not None and element.getprevious() is not None:
                    del parent[0]
    parser.close()


def _stream_resident_part(archive: ZipFile, part: str | None, tag: str) -> Iterator[etree.Element]:
    """Stream a part whose content stays in memory. A `part` of None has no elements."""
    if part:
        subject = f"{part} in {archive.filename}"
        validate_size(
            archive.getinfo(part).file_size, limit=MAX_RESIDENT_PART_SIZE, subject=subject
        )
        yield from _stream_elements(archive, part, tag)


def _load_context(archive: ZipFile, parts_by_type: dict[str, str]) -> WorkbookContext:
    styles_part = parts_by_type.get("styles")
    format_codes = BUILTIN_FORMATS | {
        int(element.attrib["numFmtId"]): element.get("formatCode", "")
        for formats in _stream_resident_part(archive, styles_part, "numFmts")
        for element in formats
    }
    codes_by_style = {
        str(index): format_codes.get(int(element.get("numFmtId", 0)), "")
        for styles in _stream_resident_part(archive, styles_part, "cellXfs")
        for index, element in enumerate(styles)
    }
    uses_1904_dates = any(
        properties.get("date1904") in ("1", "true")
        for properties in _stream_resident_part(archive, "xl/workbook.xml", "workbookPr")
    )
    strings = _stream_resident_part(archive, parts_by_type.get("sharedStrings"), "si")
    return WorkbookContext(
        shared_strings=[_read_rich_text(element) for element in strings],
        date_styles={style for style, code in codes_by_style.items() if is_date_format(code)},
        percent_styles={style for style, code in codes_by_style.items() if code.endswith("0%")},
        date_offset=DAYS_FROM_1900_TO_1904 if uses_1904_dates else 0,
    )


def _read_rows(path: Path, part: str, context: WorkbookContext) -> Iterator[NumberedRow]:
    row_number = 0
    with _open_archive(path) as archive:
        for row in _stream_elements(archive, part, "row"):
            row_number = int(row.get("r", row_number + 1))
            cells: list[Cell] = []
            # One search per row is faster than one per cell.
            values = {value.getparent(): value.text for value in row.iter("{*}v")}
            for element in row.iterchildren("{*}c"):
                if reference := element.get("r"):
                    column_number = column_index_from_string(reference.rstrip("0123456789"))
                    cells += [""] * (column_number - 1 - len(cells))
                cells.append(_read_cell(element, values.get(element), context))
            yield row_number, cells


def _read_cell(element: etree.Element, value: str | None, context: WorkbookContext) -> Cell:
    cell_type = element.get("t", "n")
    if cell_type == "inlineStr":
        return _read_rich_text(element)
    if not value:
        return ""
    if cell_type == "s":
        return context.shared_strings[int(value)]
    if cell_type != "n":
        return value.strip()
    style = element.get("s")
    date_offset = context.date_offset if style in context.date_styles else None
    return _convert_number(value, date_offset, style in context.percent_styles)


@lru_cache(CACHE_SIZE)
def _convert_number(value: str, date_offset: int | None, is_percentage: bool) -> Cell:
    """`date_offset` is None unless the cell has a date format."""
    if len(value) > MAX_NUMBER_LENGTH:
        raise ValueError(f"a number has more than {MAX_NUMBER_LENGTH} characters")
    number = Decimal(value) if value.isdecimal() else FLOAT_CONTEXT.normalize(Decimal(value))
    if not number.is_finite():
        return value
    if date_offset is not None and 0 <= number < MAX_SERIAL_DATE:
        timestamp = convert_serial_date(float(number) + date_offset)
        return timestamp.time() if number < 1 else timestamp
    # Four decimals, so that the text cannot be read as having a thousands separator.
    return f"{number:.4%}" if is_percentage else number


def _read_rich_text(element: etree.Element) -> str:
    # `rPh` elements hold phonetic annotations, which are not part of the value.
    etree.strip_elements(element, "{*}rPh")
    return "".join(run.text or "" for run in element.iter("{*}t")).strip()
