{#
  One page for the native renderer, the WebView and print. The native renderer ignores <style>
  and <table>, and its default flex direction is column, so layout uses explicit inline styles.
#}
{% set title = "Credit note" if document.is_credit_note else "Invoice" %}
{% set row = "display:flex;flex-direction:row;" %}
{% set wrapping_row = row ~ "flex-wrap:wrap;" %}
{% set muted = "color:#625b55;" %}
{% set caption = muted ~ "font-size:11px;font-weight:600;letter-spacing:0.5px;text-transform:uppercase;" %}
{% macro flex(grow, basis) %}flex-grow:{{ grow }};flex-shrink:1;flex-basis:{{ basis }}px;{% endmacro %}
{% macro render_address(lines, tax_id) %}
{% for line in lines %}
<div style="{{ muted }}">{{ line }}</div>
{% endfor %}
{% if tax_id %}
<div style="{{ muted }}">Tax number {{ tax_id }}</div>
{% endif %}
{% endmacro %}
{% macro render_field(label, value) %}
<div style="{{ flex(1, 0) }}">
  <div style="{{ caption }}">{{ label }}</div>
  <div style="font-weight:600">{{ value }}</div>
</div>
{% endmacro %}
{% macro render_line(name, quantity, price, tax, amount, style, adjustments=()) %}
<div class="unbroken" style="{{ wrapping_row }}padding:8px 0;{{ style }}">
  <div style="{{ flex(3, 220) }}font-weight:600">{{ name }}</div>
  <div style="{{ row }}{{ flex(1, 280) }}">
    <div style="{{ flex(5, 0) }}">{{ quantity }}</div>
    <div style="{{ flex(6, 0) }}text-align:right">{{ price }}</div>
    <div style="{{ flex(3, 0) }}text-align:right">{{ tax }}</div>
    <div style="{{ flex(7, 0) }}text-align:right">{{ amount }}</div>
  </div>
  {% for label, adjustment in adjustments if adjustment %}
  <div style="{{ muted }}width:100%;text-align:right">{{ label }} {{ format_amount(adjustment) }}</div>
  {% endfor %}
</div>
{% endmacro %}
{% macro render_total(label, amount, style) %}
<div style="{{ row }}{{ style }}">
  <div style="{{ flex(1, 0) }}padding-right:12px">{{ label }}</div>
  <div style="text-align:right">{{ amount }}</div>
</div>
{% endmacro %}
<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no, address=no, date=no">
<title>{{ title }} {{ document.number }}</title>
<style>
  @page { size: A4; margin: 16mm; }
  body { margin: 0 auto; max-width: 794px; background: #fff; overflow-wrap: anywhere;
    font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif;
    font-variant-numeric: tabular-nums; }
  .unbroken { break-inside: avoid; }
</style>
</head>
<body>
<div style="background-color:#ffffff;color:#1c1917;font-size:13px;line-height:19px;padding:20px 16px">
  <div style="{{ wrapping_row }}border-bottom-width:2px;border-bottom-style:solid;border-bottom-color:#1c1917">
    <div style="{{ flex(3, 220) }}margin-bottom:16px">
      <div style="font-size:19px;line-height:26px;font-weight:700;padding-right:16px">{{ document.counterparty }}</div>
      {{ render_address(document.counterparty_address, document.counterparty_tax_id) }}
    </div>
    <div style="{{ flex(1, 280) }}margin-bottom:16px">
      <div style="font-size:19px;line-height:26px;letter-spacing:2px;text-transform:uppercase">{{ title }}</div>
      <div style="font-weight:600">{{ document.number }}</div>
    </div>
  </div>
  <div style="{{ wrapping_row }}margin-top:16px">
    {% if document.buyer %}
    <div style="{{ flex(3, 220) }}margin-bottom:16px">
      <div style="{{ caption }}">Billed to</div>
      <div style="font-weight:600">{{ document.buyer.name }}</div>
      {{ render_address(document.buyer.address_lines, document.buyer.tax_id) }}
    </div>
    {% endif %}
    <div style="{{ row }}{{ flex(1, 280) }}margin-bottom:16px">
      {{ render_field("Issued", format_date(document.date)) }}
      {% if document.due_date %}
      {{ render_field("Due", format_date(document.due_date)) }}
      {% endif %}
      {{ render_field("Currency", document.currency) }}
    </div>
  </div>
  {% set rule = "border-bottom-width:1px;border-bottom-style:solid;border-bottom-color:" %}
  {% if document.lines %}
  {{ render_line("Item", "Qty", "Price", "Tax", "Amount", caption ~ rule ~ "#1c1917") }}
  {% endif %}
  {% for line in document.lines %}
  {{ render_line(
    line.product_name,
    format_number(line.qty) ~ " " ~ (line.unit or ""),
    format_amount(line.unit_price),
    "" if line.tax_rate is none else format_number(line.tax_rate) ~ "%",
    format_amount(line.line_total),
    rule ~ "#e2ded9",
    [("after an allowance of", line.allowance_amount), ("with a charge of", line.charge_amount)],
  ) }}
  {% endfor %}
  <div class="unbroken" style="{{ wrapping_row }}margin-top:12px">
    <div style="{{ flex(3, 220) }}"></div>
    <div style="{{ flex(1, 280) }}">
      {% for label, amount in total_rows %}
      {{ render_total(label, format_amount(amount), "padding:3px 0") }}
      {% endfor %}
      {{ render_total(
        "Total" if document.is_credit_note else "Total due",
        document.currency ~ " " ~ format_amount(document.total),
        "margin-top:8px;padding-top:10px;font-size:16px;line-height:22px;font-weight:700;"
        ~ "border-top-width:2px;border-top-style:solid;border-top-color:#1c1917",
      ) }}
    </div>
  </div>
  {% for label, paragraphs in [("Bank account", document.bank_accounts), ("Notes", (document.note or "").splitlines())] if paragraphs %}
  <div class="unbroken" style="margin-top:20px">
    <div style="{{ caption }}">{{ label }}</div>
    {% for paragraph in paragraphs %}
    <div>{{ paragraph }}</div>
    {% endfor %}
  </div>
  {% endfor %}
</div>
</body>
</html>
