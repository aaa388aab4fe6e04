import { calculateTableLayout } from './tableLayout';

function calculateWidths(contentWidths: number[], tableWidth: number) {
  const columns = contentWidths.map((width, index) => ({
    index,
    width,
    label: '',
    isNumeric: index > 0,
    paddingLeft: 0,
  }));
  const { labelColumn, pages } = calculateTableLayout(columns, tableWidth);
  return { label: labelColumn.width, pages: pages.map((page) => page.map(({ width }) => width)) };
}

it('shares spare width equally among the columns', () => {
  expect(calculateWidths([100, 60, 80], 300)).toEqual({ label: 120, pages: [[80, 100]] });
});

it('narrows a long first column to keep the table on one page', () => {
  expect(calculateWidths([150, 100, 100], 300)).toEqual({ label: 100, pages: [[100, 100]] });
});

it('splits eight columns on a 320 dp phone into pages of whole columns', () => {
  expect(calculateWidths([72, 92, 84, 84, 92, 84, 76, 66], 252)).toEqual({
    label: 72,
    pages: [[94, 86], [86, 94], [94, 86], [180]],
  });
});
