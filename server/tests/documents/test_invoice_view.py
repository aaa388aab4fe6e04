import pytest
from lxml import html

from tests.support.documents import CII_INVOICE, UBL_INVOICE, import_file, replace_text


def render_page(owner, file_content):
    return html.fromstring(import_file(owner, file_content)["viewHtml"])


def get_visible_text(page):
    return " ".join(page.body.text_content().split())


def test_view_lists_the_totals_in_order(owner):
    text = get_visible_text(render_page(owner, CII_INVOICE))

    assert (
        "Subtotal 31.00 Charge: Freight 4.00 Total before tax 35.00 Tax 20% 7.00 "
        "Total with tax 42.00 Already paid -12.00 Total due EUR 30.00"
    ) in text


def test_view_does_not_round_unit_prices(owner):
    assert "Napkins 2,500 0.0124 20% 31.00" in get_visible_text(render_page(owner, CII_INVOICE))


@pytest.mark.parametrize(
    "text",
    ["CM-1001", "Marée Frères SARL", "Roscoff", "Harbour Group", "Loyalty", "Oysters", "Thank you"],
)
def test_view_escapes_document_text(owner, text):
    page = render_page(owner, replace_text(UBL_INVOICE, {text: "&lt;b&gt;bold&lt;/b&gt;"}))

    assert page.xpath("//b") == []
    assert "<b>bold</b>" in get_visible_text(page)


def test_view_forbids_scripts_and_remote_resources(owner):
    page = render_page(owner, UBL_INVOICE)

    assert page.xpath("//head/meta[@http-equiv='Content-Security-Policy']/@content") == [
        "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'"
    ]


def test_back_office_e_invoice_has_a_view(owner, create_document):
    path = create_document(kind="e_invoice", lines=[], total="1440", currency="JPY")

    assert "JPY 1,440<" in owner.get_json(path)["viewHtml"]
