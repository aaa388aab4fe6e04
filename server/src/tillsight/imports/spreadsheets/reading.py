"""The two passes over the files of an import: profile every column, then parse every row."""

import gc
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from itertools import chain
from pathlib import Path

from rich.progress import Progress

from tillsight.core.errors import InvalidInputError
from tillsight.imports.spreadsheets.data_rows import CellsByField, iterate_data_rows
from tillsight.imports.spreadsheets.profiles import (
    TableProfile,
    select_date_order,
    select_separators,
)
from tillsight.imports.spreadsheets.rows import Row, TableContext
from tillsight.imports.spreadsheets.tables import ReadOptions, Table, TableSchema, find_tables
from tillsight.imports.staging import StagingStore, split_into_batches

CHUNK_ROW_COUNT = 2000
MAX_REPORTED_ROWS = 10

Chunk = list[tuple[int, CellsByField]]


@dataclass
class ReadResult:
    profiles: list[TableProfile] = field(default_factory=list)
    ignored_sheets: list[str] = field(default_factory=list)

    @property
    def row_count(self) -> int:
        return sum(profile.row_count for profile in self.profiles)


def read_files(
    paths: Sequence[Path],
    *,
    schema: TableSchema,
    options: ReadOptions,
    handle_row: Callable[[Row], None],
    progress: Progress,
) -> ReadResult:
    """Pass each data row to `handle_row`, then raise the InvalidInputErrors that it raised."""
    # Rows cause frequent garbage collections, which would each traverse all loaded modules.
    gc.freeze()
    result = ReadResult()
    with StagingStore[Chunk]() as chunks:
        for path in progress.track(paths, description="Reading files"):
            tables, ignored_sheets = find_tables(path, schema=schema, options=options)
            result.ignored_sheets += ignored_sheets
            for table in tables:
                profile = _scan_table(table, schema, chunks, table_index=len(result.profiles))
                if profile.row_count:
                    result.profiles.append(profile)
                else:
                    result.ignored_sheets.append(table.sheet.label)
        if not result.profiles:
            raise InvalidInputError(f"{paths[0].name} has a header but no data rows")

        errors: list[str] = []
        rows = _iterate_rows(result.profiles, chunks, options)
        for row in progress.track(rows, total=result.row_count, description="Checking rows"):
            try:
                handle_row(row)
            except InvalidInputError as error:
                errors.append(error.detail)
                if len(errors) == MAX_REPORTED_ROWS:
                    errors.append("later rows were not checked")
                    break
    if errors:
        raise InvalidInputError("\n".join([*dict.fromkeys(errors), "nothing was imported"]))
    return result


def _scan_table(
    table: Table, schema: TableSchema, chunks: StagingStore[Chunk], *, table_index: int
) -> TableProfile:
    profile = TableProfile(table)
    for batch in split_into_batches(iterate_data_rows(table, schema=schema), size=CHUNK_ROW_COUNT):
        chunk = [(row_number, cells) for row_number, cells in batch if cells is not None]
        profile.skipped_row_count += len(batch) - len(chunk)
        if chunk:
            profile.add_rows([cells for _, cells in chunk], number_fields=schema.number_fields)
            chunks.add_item(table_index, chunk)
    return profile


def _iterate_rows(
    profiles: Sequence[TableProfile], chunks: StagingStore[Chunk], options: ReadOptions
) -> Iterator[Row]:
    for index, table_chunks in enumerate(chunks.iterate_groups()):
        profile = profiles[index]
        # Tables with identical headers come from the same program, so they share its formats.
        peers = [peer for peer in profiles if peer.table.headers == profile.table.headers]
        context = TableContext(
            index=index,
            profile=profile,
            explicit_fields=frozenset(options.column_overrides),
            date_order=select_date_order(profile, peers=peers, options=options),
            separators=select_separators(profile, peers=peers, options=options),
        )
        for row_number, cells in chain.from_iterable(table_chunks):
            yield Row(context, row_number, cells)
