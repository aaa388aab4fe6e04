"""Shared report parameters, and the validation of a run's values."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from tillsight.businesses.periods import Period
from tillsight.core.errors import InvalidInputError
from tillsight.reports.definitions import ROW_LIMIT, ReportContext
from tillsight.reports.schemas import ParamDef, ParamOption, ParamType

MAX_DAYS_FOR_DAILY_INTERVAL = 31
MAX_DAYS_FOR_WEEKLY_INTERVAL = 183


def build_choice_param(name: str, label: str, options: dict[str, str], *, default: str) -> ParamDef:
    return ParamDef(
        name=name,
        type=ParamType.CHOICE,
        required=False,
        label=label,
        default=default,
        options=[ParamOption(value=value, label=text) for value, text in options.items()],
    )


def _build_picker_param(name: str, label: str, param_type: ParamType) -> ParamDef:
    return ParamDef(
        name=name, type=param_type, required=True, label=label, default=None, options=[]
    )


PRODUCT_PARAM = _build_picker_param("productId", "Product", ParamType.PRODUCT)
CUSTOMER_PARAM = _build_picker_param("customerId", "Customer", ParamType.CUSTOMER)
LIMIT_PARAM = build_choice_param(
    "limit",
    "Show",
    {"all": "Whole list", **{str(limit): f"Top {limit}" for limit in (5, 10, 20, 50, 100)}},
    default="all",
)
INTERVAL_PARAM = build_choice_param(
    "interval",
    "Grouping",
    {"auto": "Best fit", "day": "By day", "week": "By week", "month": "By month"},
    default="auto",
)


def get_row_limit(context: ReportContext) -> int:
    limit = context.parameters.get(LIMIT_PARAM.name, "all")
    return ROW_LIMIT if limit == "all" else int(limit)


def get_interval(context: ReportContext) -> Period:
    interval = context.parameters[INTERVAL_PARAM.name]
    if interval != "auto":
        return Period(interval)
    day_count = context.date_range.day_count
    if day_count <= MAX_DAYS_FOR_DAILY_INTERVAL:
        return Period.DAY
    return Period.WEEK if day_count <= MAX_DAYS_FOR_WEEKLY_INTERVAL else Period.MONTH


def resolve_parameters(
    params: Sequence[ParamDef], values: Mapping[str, str | int | None]
) -> dict[str, str]:
    """Return a valid value for each of `params`, using its default when `values` has none."""
    if unknown_names := values.keys() - {param.name for param in params}:
        raise InvalidInputError(f"unknown parameters: {', '.join(sorted(unknown_names))}")
    return {param.name: _resolve_value(param, values.get(param.name)) for param in params}


def _resolve_value(param: ParamDef, raw_value: str | int | None) -> str:
    value = param.default if raw_value is None else str(raw_value)
    if value is None:
        raise InvalidInputError(f"parameters.{param.name} is required")
    if param.type is not ParamType.CHOICE:
        try:
            return str(UUID(value))
        except ValueError as error:
            raise InvalidInputError(f"parameters.{param.name} is not a UUID") from error
    allowed_values = [option.value for option in param.options]
    if value not in allowed_values:
        raise InvalidInputError(
            f"parameters.{param.name} must be one of {', '.join(allowed_values)}"
        )
    return value
