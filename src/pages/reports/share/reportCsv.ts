import moment from 'moment-timezone';

import type { ReportResult } from '../../../api/generated';
import { type CellFormatter, isNumericColumn } from '../result/cellFormat';
import { formatCutNotice, formatRow, listAllRows } from '../result/resultRows';

// Excel reads a file without a byte order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
// Where the list separator is a semicolon, Excel starts a new cell there, even inside quotes.
const EMBEDDED_FORMULA_PREFIX = /([;\t\r\n])(?=[ "]*[=+\-@])/g;
const QUOTED_CHARACTERS = /[",;\t\r\n]/;

/** Adds an apostrophe wherever a spreadsheet would start to evaluate `text` as a formula. */
function escapeFormula(text: string): string {
  const escapedText = text.replace(EMBEDDED_FORMULA_PREFIX, "$1'");
  return FORMULA_PREFIX.test(text) ? `'${escapedText}` : escapedText;
}

function quoteField(field: string): string {
  return QUOTED_CHARACTERS.test(field) ? `"${field.replaceAll('"', '""')}"` : field;
}

function listHeaders({ columns, columnTypes, currency, currencyColumn }: ReportResult): string[] {
  return columns.map((label, index) => {
    const isAmount = columnTypes[index] === 'money' || columnTypes[index] === 'unit_price';
    if (isAmount && currencyColumn === null) {
      return `${label} (${currency})`;
    }
    return columnTypes[index] === 'percent' ? `${label} (%)` : label;
  });
}

/** Returns RFC 4180 text with plain numbers, ISO dates and the units in the header. */
export function buildReportCsv(result: ReportResult, timeZone: string): string {
  const formatCell: CellFormatter = (row, columnIndex) => {
    const text = String(row[columnIndex] ?? '');
    if (text && result.columnTypes[columnIndex] === 'datetime') {
      return moment(text).tz(timeZone).format('YYYY-MM-DD HH:mm:ss');
    }
    return isNumericColumn(result, columnIndex) ? text : escapeFormula(text);
  };
  const records = [
    listHeaders(result).map(escapeFormula),
    ...listAllRows(result).map((row) => formatRow(row, formatCell)),
  ];
  if (result.rows.length < result.rowCount) {
    records.push([formatCutNotice(result), ...result.columns.slice(1).fill('')]);
  }
  return (
    BYTE_ORDER_MARK + records.map((fields) => `${fields.map(quoteField).join(',')}\r\n`).join('')
  );
}
