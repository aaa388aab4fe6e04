import compact from 'lodash/compact';
import escape from 'lodash/escape';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import moment from 'moment-timezone';

import {
  calculatePdfLayout,
  CELL_PADDING,
  estimateTextHeight,
  FONT_SIZE,
  LINE_HEIGHT,
  paginateRows,
  type PdfLayout,
} from './pdfLayout';
import type { ParameterLabel, ReportResult } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { lightColors } from '../../../theme/colors';
import { createCellFormatter, isNumericColumn } from '../result/cellFormat';
import { formatCutNotice, formatRow, listAllRows, type ResultRow } from '../result/resultRows';

// The business name, the title and the margins of the heading, in CSS pixels.
const TITLE_HEIGHT = 96;
const DETAIL_LABEL_WIDTH = 90;
const DATE_FORMAT = 'D MMMM YYYY';

interface PdfRow {
  kind: ResultRow['kind'];
  texts: string[];
}

function buildStyleSheet({ isLandscape }: PdfLayout): string {
  const { accent, outline, textPrimary, textSecondary } = lightColors;
  return `
    @page { size: A4 ${isLandscape ? 'landscape' : 'portrait'}; margin: 40pt; }
    * { box-sizing: border-box; margin: 0; }
    body { color: ${textPrimary}; overflow-wrap: break-word; -webkit-text-size-adjust: none;
      font: ${FONT_SIZE}px/${LINE_HEIGHT}px -apple-system, Roboto, Helvetica, Arial, sans-serif; }
    section + section { page-break-before: always; }
    header { margin-bottom: 12px; }
    h1 { padding-bottom: 8px; border-bottom: 2px solid ${accent}; font-size: 22px; line-height: 28px; }
    h2 { font-size: 13px; line-height: 18px; }
    dl { display: grid; grid-template-columns: ${DETAIL_LABEL_WIDTH}px 1fr; margin: 10px 0; }
    h2, dt, p, footer { color: ${textSecondary}; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    tr { page-break-inside: avoid; }
    th, td { padding: ${CELL_PADDING.vertical}px ${CELL_PADDING.horizontal}px; text-align: left; }
    th { border-bottom: 1px solid ${textPrimary}; vertical-align: bottom; }
    td { border-top: 1px solid ${outline}; vertical-align: top; }
    .numeric { text-align: right; font-variant-numeric: tabular-nums; }
    .numeric + :not(.numeric) { padding-right: 0; padding-left: ${2 * CELL_PADDING.horizontal}px; }
    td.numeric { white-space: nowrap; }
    .subtotal td, .total td { border-top-color: ${textPrimary}; font-weight: bold; }
    footer { display: flex; justify-content: space-between; margin-top: 14px; }`;
}

function formatPeriod(from: string, to: string): string {
  return uniq([from, to])
    .map((date) => moment.utc(date).format(DATE_FORMAT))
    .join(' – ');
}

function listDetails(result: ReportResult, timeZone: string): ParameterLabel[] {
  const { from, to, branchLabel, currency, currencyColumn } = result;
  const generatedAt = moment(result.generatedAt).tz(timeZone).format(`${DATE_FORMAT}, HH:mm`);
  return compact([
    from && to && { label: i18n.t('reports.share.period'), value: formatPeriod(from, to) },
    branchLabel && { label: i18n.t('common.branch'), value: branchLabel },
    ...result.parameterLabels,
    currencyColumn === null && { label: i18n.t('reports.share.currency'), value: currency },
    { label: i18n.t('reports.share.generated'), value: `${generatedAt} (${timeZone})` },
  ]);
}

function renderHeading(result: ReportResult, details: ParameterLabel[], notes: string[]): string {
  const detailItems = details.map(
    ({ label, value }) => `<dt>${escape(label)}</dt><dd>${escape(value)}</dd>`,
  );
  return `<header>
    <h2>${escape(result.businessName)}</h2>
    <h1>${escape(result.title)}</h1>
    <dl>${detailItems.join('')}</dl>
    ${notes.map((note) => `<p>${escape(note)}</p>`).join('')}
  </header>`;
}

function renderTable(result: ReportResult, rows: PdfRow[], layout: PdfLayout): string {
  function renderCells(tag: 'th' | 'td', texts: string[]): string {
    const cells = texts.map((text, index) => {
      const attributes = isNumericColumn(result, index) ? ' class="numeric"' : '';
      return `<${tag}${attributes}>${escape(text)}</${tag}>`;
    });
    return cells.join('');
  }

  const columns = layout.columnWidths.map(
    (width) => `<col style="width: ${((width / layout.width) * 100).toFixed(2)}%">`,
  );
  const bodyRows = rows.map(
    ({ kind, texts }) => `<tr class="${kind}">${renderCells('td', texts)}</tr>`,
  );
  return `<table>
    <colgroup>${columns.join('')}</colgroup>
    <thead><tr>${renderCells('th', result.columns)}</tr></thead>
    <tbody>${bodyRows.join('')}</tbody>
  </table>`;
}

function renderFooter(
  { businessName, title, from, to }: ReportResult,
  page: number,
  pageCount: number,
): string {
  const source = compact([businessName, title, from && to && formatPeriod(from, to)]).join(' · ');
  const pageLabel = i18n.t('reports.share.page', { page, pageCount });
  return `<footer><span>${escape(source)}</span><span>${pageLabel}</span></footer>`;
}

/** Returns the HTML document to print, and its page orientation. */
export function buildReportPdf(
  result: ReportResult,
  timeZone: string,
): { html: string; isLandscape: boolean } {
  const formatCell = createCellFormatter(result, { timeZone, alwaysShowsYear: true });
  const rows = listAllRows(result).map((row) => ({
    kind: row.kind,
    texts: formatRow(row, formatCell),
  }));
  const layout = calculatePdfLayout(
    result.columns,
    rows.map((row) => row.texts),
  );

  const details = listDetails(result, timeZone);
  const cutNote = result.isCut && `${formatCutNotice(result)} ${i18n.t('reports.cutMessage')}`;
  const notes = compact([cutNote, ...result.notes]);
  const headingLines = [...details.map((detail) => detail.value), ...notes];
  const headingHeight =
    TITLE_HEIGHT +
    sumBy(headingLines, (line) => estimateTextHeight(line, layout.width - DETAIL_LABEL_WIDTH));

  const sections = paginateRows(rows, layout, headingHeight).map(
    (pageRows, index, pages) => `<section>
      ${index === 0 ? renderHeading(result, details, notes) : ''}
      ${renderTable(result, pageRows, layout)}
      ${renderFooter(result, index + 1, pages.length)}
    </section>`,
  );
  const html = `<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <title>${escape(result.title)}</title>
        <style>${buildStyleSheet(layout)}</style>
      </head>
      <body>${sections.join('')}</body>
    </html>`;
  return { html, isLandscape: layout.isLandscape };
}
