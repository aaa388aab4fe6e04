import sum from 'lodash/sum';

import { estimateMaxTextWidth, estimateTextWidth } from '../../../domain/textWidth';

// All lengths are CSS pixels.
export const FONT_SIZE = 11;
export const LINE_HEIGHT = 14;
export const CELL_PADDING = { horizontal: 8, vertical: 3 };

// The printable area of A4 on iOS, which is smaller than on Android.
const SHORT_SIDE = 640;
const LONG_SIDE = 950;
// Two header lines, the footer and a reserve.
const PAGE_OVERHEAD = 80;
const MAX_PORTRAIT_COLUMN_COUNT = 6;
const MAX_COLUMN_WIDTH = 240;
// Wide enough for any amount, because amounts do not wrap.
const MIN_SHRUNK_COLUMN_WIDTH = 110;
// Lines break between words, so wrapped text does not fill its column.
const WRAPPED_FILL_RATIO = 0.85;

export interface PdfLayout {
  isLandscape: boolean;
  width: number;
  height: number;
  columnWidths: number[];
}

/** Shares spare width equally, and takes missing width from the widest columns. */
function fitColumnWidths(widths: number[], totalWidth: number): number[] {
  const spareWidth = totalWidth - sum(widths);
  const getWeight = (width: number): number =>
    spareWidth >= 0 ? 1 : Math.max(width - MIN_SHRUNK_COLUMN_WIDTH, 1);
  const totalWeight = sum(widths.map(getWeight));
  return widths.map((width) => width + (spareWidth * getWeight(width)) / totalWeight);
}

export function calculatePdfLayout(headers: string[], rows: string[][]): PdfLayout {
  const contentWidths = headers.map((header, index) => {
    const texts = [...header.split(' '), ...rows.map((row) => row[index] ?? '')];
    return Math.min(
      estimateMaxTextWidth(texts, FONT_SIZE) + 2 * CELL_PADDING.horizontal,
      MAX_COLUMN_WIDTH,
    );
  });
  const contentWidth = sum(contentWidths);
  const isLandscape = headers.length > MAX_PORTRAIT_COLUMN_COUNT || contentWidth > SHORT_SIDE;
  const width = isLandscape ? LONG_SIDE : SHORT_SIDE;
  return {
    isLandscape,
    width,
    height: isLandscape ? SHORT_SIDE : LONG_SIDE,
    columnWidths: fitColumnWidths(contentWidths, width),
  };
}

export function estimateTextHeight(text: string, width: number): number {
  const lineCount = estimateTextWidth(text, FONT_SIZE) / width;
  return LINE_HEIGHT * (lineCount <= 1 ? 1 : Math.ceil(lineCount / WRAPPED_FILL_RATIO));
}

function estimateRowHeight(texts: string[], { columnWidths }: PdfLayout): number {
  const textHeights = columnWidths.map((width, index) =>
    estimateTextHeight(texts[index] ?? '', width - 2 * CELL_PADDING.horizontal),
  );
  return Math.max(...textHeights) + 2 * CELL_PADDING.vertical + 1;
}

/** Splits `rows` into a table per page, because WebKit does not repeat a printed table's header. */
export function paginateRows<Row extends { texts: string[] }>(
  rows: Row[],
  layout: PdfLayout,
  headingHeight: number,
): Row[][] {
  const pageHeight = layout.height - PAGE_OVERHEAD;
  const pages: Row[][] = [[]];
  let usedHeight = headingHeight;
  for (const row of rows) {
    const rowHeight = estimateRowHeight(row.texts, layout);
    if (usedHeight + rowHeight > pageHeight) {
      pages.push([]);
      usedHeight = 0;
    }
    pages.at(-1)?.push(row);
    usedHeight += rowHeight;
  }
  return pages;
}
