"""Builders for spreadsheets, and a runner for the import commands."""

from dataclasses import dataclass
from io import BytesIO
from itertools import count
from pathlib import Path

from openpyxl import Workbook

from tests.support.clients import run_cli
from tillsight.businesses.models import Business

file_numbers = count(1)


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_xlsx(epoch=None, **rows_by_sheet):
    workbook = Workbook()
    workbook.epoch = epoch or workbook.epoch
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def get_summary(user, period="month", date="2026-03-14", **params):
    return user.get_json("/summary", period=period, date=date, **params)


def get_hourly_turnover(user, date="2026-03-14"):
    items = user.get_json("/hourly", date=date)["items"]
    return {item["hour"]: item["turnover"] for item in items if item["receiptCount"]}


@dataclass(frozen=True)
class ImportRunner:
    command: str
    business: Business
    directory: Path

    def run_command(self, *contents, options=()):
        """Import one file per item of `contents` and return the result, also of a failure."""
        paths = [self.directory / f"export-{next(file_numbers)}" for _ in contents]
        for path, content in zip(paths, contents, strict=True):
            path.write_bytes(content)
        return run_cli(self.command, *paths, "--business", self.business.id, *options)

    def import_files(self, *contents, options=()):
        result = self.run_command(*contents, options=options)
        assert result.exit_code == 0, result.stderr
        return result

    def get_error(self, *contents, options=()):
        result = self.run_command(*contents, options=options)
        assert result.exit_code == 1, result.stderr
        return result.stderr
