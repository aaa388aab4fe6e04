"""Rejection of tables in which an unrecognized or ambiguous column could change the turnover."""

import re

from tillsight.core.errors import InvalidInputError
from tillsight.imports.sales.lines import select_amount_field
from tillsight.imports.spreadsheets.headers import normalize_header
from tillsight.imports.spreadsheets.rows import TableContext

OPERANDS_BY_AMOUNT_FIELD = {
    "unit_price": ["quantity", "discount"],
    "subtotal": ["discount", "tax"],
    "net_total": ["tax"],
}
HEADER_FRAGMENTS = {
    "quantity": re.compile(r"qty|quant|units|pieces|items|weight"),
    "discount": re.compile(r"disc(ount|$)(?!name|code|type|reason|yesno)"),
    "tax": re.compile(r"tax(?!able|exempt|id|no|code|name)|^vat|vat$|gst"),
}


def validate_columns(context: TableContext) -> None:
    table = context.profile.table
    decided_fields = context.explicit_fields | table.column_indexes.keys()
    amount_field = select_amount_field(context.profile.filled_fields) or ""
    for operand in OPERANDS_BY_AMOUNT_FIELD.get(amount_field, []):
        # `discount_percent` supplies the discount, and `tax_rate` the tax.
        if any(field.startswith(operand) for field in decided_fields):
            continue
        for header in table.list_ignored_headers():
            if HEADER_FRAGMENTS[operand].search(normalize_header(header)):
                raise InvalidInputError(
                    f"{table.sheet.label}: the column {header!r} may be the {operand}; "
                    f"pass --column {operand}=HEADER to use it or --column {operand}= to ignore it"
                )
    if (
        amount_field == "total"
        and normalize_header(table.get_header("total")) == "amount"
        and "total" not in context.explicit_fields
        and decided_fields & {"unit_price", "quantity"} == {"unit_price"}
    ):
        raise InvalidInputError(
            f"{table.sheet.label}: next to a price, {table.get_header('total')!r} is either the "
            "quantity or the total; pass --column quantity=HEADER or --column total=HEADER"
        )
