"""Recent supplier invoices that trigger each approval check."""

from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

from dev.seed.businesses import DemoBusiness
from dev.seed.deliveries import (
    Delivery,
    build_invoice_draft,
    generate_delivery,
    get_supplier_invoice,
)
from dev.seed.trade_partners import PARTNERS, TradePartner
from tillsight.core.money import round_half_up
from tillsight.documents.enums import DocumentStatus
from tillsight.documents.persistence import DocumentDraft

PRICE_INCREASE_FACTOR = Decimal("1.14")
TOTAL_ERROR_MINOR_UNITS = 2700
# The serial number of a weekly delivery never ends in this digit.
FLAGGED_SERIAL_DIGIT = 9


def build_flagged_invoices(demo: DemoBusiness, *, today: date) -> list[DocumentDraft]:
    branches = {branch.profile.code: branch for branch in demo.branches}
    suppliers = [partner for partner in PARTNERS if partner.weekdays_by_branch.keys() & branches]

    def generate_extra_delivery(supplier: TradePartner, *, age_days: int) -> Delivery:
        day = today - timedelta(days=age_days)
        branch = branches[next(iter(supplier.weekdays_by_branch))]
        return generate_delivery(branch, supplier, day, serial_digit=FLAGGED_SERIAL_DIGIT)

    return [
        _build_invoice_with_new_price_and_account(
            generate_extra_delivery(suppliers[0], age_days=0)
        ),
        *_build_duplicate_invoices(generate_extra_delivery(suppliers[1], age_days=6)),
        build_invoice_draft(
            generate_extra_delivery(suppliers[2], age_days=2),
            total_error=TOTAL_ERROR_MINOR_UNITS * demo.business.minor_unit,
        ),
    ]


def _build_invoice_with_new_price_and_account(delivery: Delivery) -> DocumentDraft:
    line = delivery.lines[0]
    line.unit_price = round_half_up(
        (line.unit_price or 0) * PRICE_INCREASE_FACTOR, delivery.branch.business.minor_unit
    )
    # The account depends on the date, so it is new even if an earlier one was approved.
    account_prefix = (delivery.partner.bank_account or "")[:-4]
    partner = replace(delivery.partner, bank_account=f"{account_prefix}4{delivery.day:%j}")
    return build_invoice_draft(replace(delivery, partner=partner))


def _build_duplicate_invoices(delivery: Delivery) -> list[DocumentDraft]:
    settled_draft = build_invoice_draft(delivery)
    get_supplier_invoice(settled_draft).status = DocumentStatus.CLOSED
    repeated_delivery = replace(delivery, day=delivery.day + timedelta(days=5))
    return [settled_draft, build_invoice_draft(repeated_delivery)]
