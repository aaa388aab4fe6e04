import { FIXTURE_DATE, FIXTURE_TIME, harbourGroup } from './businesses';
import type { RouteTable } from './types';
import type {
  PickerItem,
  PickerPage,
  ReportChart,
  ReportDef,
  ReportPage,
  ReportResult,
  ReportRunItem,
  ReportRunReference,
} from '../../src/api/generated';

const RUN_ID = 'report-run';

export const salesByDay: ReportDef = {
  id: 'sales-by-day',
  category: 'sales',
  title: 'Sales by day',
  description: 'Turnover and receipts for each day',
  icon: 'calendar',
  hasDateRange: true,
  hasBranchFilter: true,
  permissions: [],
  params: [],
};

const topProducts: ReportDef = {
  ...salesByDay,
  id: 'top-products',
  category: 'product',
  title: 'Top products',
  description: 'Your best sellers',
  icon: 'tag',
  params: [
    {
      name: 'limit',
      type: 'choice',
      required: false,
      label: 'Show',
      default: 'all',
      options: [
        { value: 'all', label: 'Whole list' },
        { value: '5', label: 'Top 5' },
      ],
    },
  ],
};

const productTrend: ReportDef = {
  ...topProducts,
  id: 'product-trend',
  title: 'Product trend',
  description: 'One product over time',
  icon: 'trend',
  params: [
    {
      name: 'productId',
      type: 'product',
      required: true,
      label: 'Product',
      default: null,
      options: [],
    },
  ],
};

const pickerItems: PickerItem[] = [
  { id: 'product-tart', name: 'Lemon tart', code: 'RES-110' },
  { id: 'product-oil', name: 'Olive oil 500 ml', code: 'DEL-101' },
];

export function buildReportChart(overrides: Partial<ReportChart>): ReportChart {
  return {
    type: 'bar',
    labelColumn: 0,
    valueColumns: [1],
    seriesColumn: null,
    slices: [],
    ...overrides,
  };
}

/** Returns a result of Top products with `overrides`. */
export function buildReportResult(overrides: Partial<ReportResult> = {}): ReportResult {
  return {
    reportId: topProducts.id,
    title: topProducts.title,
    businessName: harbourGroup.name,
    generatedAt: FIXTURE_TIME,
    from: '2026-12-10',
    to: FIXTURE_DATE,
    branchLabel: 'All branches',
    parameterLabels: [],
    columns: ['Product', 'Turnover', 'Sold'],
    columnTypes: ['text', 'money', 'quantity'],
    currency: 'EUR',
    currencyColumn: null,
    rows: [
      ['Grilled sea bass', '7056.00', '288'],
      ['Flat white', '4712.00', '1240'],
      ['Lemon tart', '959.50', '101'],
    ],
    subtotalRows: [],
    totals: [null, '12727.50', '1629'],
    otherCurrencyTotals: [],
    kpiColumns: [1, 2],
    chart: buildReportChart({ type: 'ranking' }),
    notes: [],
    rowCount: overrides.rows?.length ?? 3,
    rowLimit: 5000,
    isCut: false,
    ...overrides,
  };
}

const dailyResult = buildReportResult({
  reportId: salesByDay.id,
  title: salesByDay.title,
  columns: ['Date', 'Turnover', 'Receipts'],
  columnTypes: ['date', 'money', 'integer'],
  rows: [
    ['2027-01-07', '7200.00', 240],
    [FIXTURE_DATE, '5527.50', 172],
  ],
  totals: [null, '12727.50', 412],
  chart: buildReportChart({ type: 'bar' }),
});

export function buildCompletedRun(result: ReportResult): ReportRunItem {
  return { id: RUN_ID, status: 'completed', result };
}

export function createReportsRoutes(): RouteTable {
  let lastReportId: string | undefined;
  return {
    'GET /reports': (): ReportPage => ({
      items: [salesByDay, topProducts, productTrend],
      nextCursor: null,
    }),
    'GET /report-options/:type': ({ params: { search = '' } }): PickerPage => ({
      items: pickerItems.filter(({ name }) => name.toLowerCase().includes(search.toLowerCase())),
      nextCursor: null,
    }),
    'POST /reports/:id/runs': ({ params }): ReportRunReference => {
      lastReportId = params.id;
      return { id: RUN_ID, status: 'queued' };
    },
    'GET /report-runs/:id': () =>
      buildCompletedRun(lastReportId === topProducts.id ? buildReportResult() : dailyResult),
  };
}
