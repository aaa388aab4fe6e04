import range from 'lodash/range';
import sum from 'lodash/sum';

import { FIXTURE_DATE, FIXTURE_TIME, harbourKitchen, stationCafe } from './businesses';
import type { RouteTable } from './types';
import type {
  BranchSummaryPage,
  DailySales,
  HourlySalesPage,
  Period,
  SalesSummary,
  TopProductPage,
} from '../../src/api/generated';
import { shiftDate } from '../../src/domain/periods';

const OPENING_HOUR = 8;
const TURNOVER_FROM_OPENING = [310, 540, 620, 890, 1620, 1840, 1160, 690, 740, 1080, 1690, 1306.4];
const hourlyTurnover = range(24).map((hour) => TURNOVER_FROM_OPENING[hour - OPENING_HOUR] ?? 0);

function buildCurve(amounts: number[], elapsedCount: number): SalesSummary['curve'] {
  const totals = amounts.map((_, index) => sum(amounts.slice(0, index + 1)));
  return {
    current: totals.slice(0, elapsedCount).map((total) => total.toFixed(2)),
    previous: totals.map((total) => (total * 0.92).toFixed(2)),
  };
}

function buildDailySeries(
  from: string,
  dayCount: number,
  turnovers: number[],
): Pick<SalesSummary, 'from' | 'to' | 'days' | 'curve'> {
  const amounts = range(dayCount).map((index) => turnovers[index] ?? 0);
  const days = amounts.map((amount, index): DailySales => ({
    date: shiftDate(from, index, 'day'),
    turnover: amount.toFixed(2),
    receiptCount: amount ? 412 : 0,
  }));
  return {
    from,
    to: shiftDate(from, dayCount - 1, 'day'),
    days,
    curve: buildCurve(amounts, turnovers.length),
  };
}

export const daySummary: SalesSummary = {
  ...buildDailySeries(FIXTURE_DATE, 1, [12486.4]),
  curve: buildCurve(hourlyTurnover, 20),
  branchId: null,
  period: 'day',
  turnover: '12486.40',
  prevTurnover: '11518.80',
  changePercent: '8.4',
  lastWeekTurnover: '12754.20',
  lastWeekChangePercent: '-2.1',
  comparedUntil: FIXTURE_TIME,
  silentTills: [],
  receiptCount: 412,
  averageReceipt: '30.31',
  cash: '3121.60',
  card: '8365.90',
  other: '998.90',
  breakdown: {
    gross: '12801.90',
    discounts: '182.00',
    complimentary: '47.50',
    refunds: '86.00',
    tax: '1204.10',
    net: '11282.30',
  },
  lastSaleDate: null,
};

const weekSummary: SalesSummary = {
  ...daySummary,
  ...buildDailySeries('2027-01-04', 7, [9200, 9800, 10400, 11900, 12486.4]),
  period: 'week',
  turnover: '53786.40',
  prevTurnover: '49618.45',
  lastWeekTurnover: null,
  lastWeekChangePercent: null,
  receiptCount: 2060,
  averageReceipt: '26.11',
  cash: '13000.00',
  card: '36786.40',
  other: '4000.00',
  breakdown: { ...daySummary.breakdown, gross: '54101.90', tax: '5186.40', net: '48600.00' },
};

const summaries: Record<Period, SalesSummary> = {
  day: daySummary,
  week: weekSummary,
  month: {
    ...weekSummary,
    ...buildDailySeries('2027-01-01', 31, [0, 0, 0, 9200, 9800, 10400, 11900, 12486.4]),
    period: 'month',
  },
};

export const branchSummaries: BranchSummaryPage = {
  period: 'day',
  from: FIXTURE_DATE,
  to: FIXTURE_DATE,
  comparedUntil: FIXTURE_TIME,
  silentTills: [],
  total: daySummary,
  nextCursor: null,
  items: [
    {
      branchId: harbourKitchen.id,
      name: harbourKitchen.name,
      turnover: '9000.00',
      prevTurnover: '7778.80',
      changePercent: '15.7',
      receiptCount: 180,
      averageReceipt: '50.00',
    },
    {
      branchId: stationCafe.id,
      name: stationCafe.name,
      turnover: '3486.40',
      prevTurnover: '3740.00',
      changePercent: '-6.8',
      receiptCount: 232,
      averageReceipt: '15.03',
    },
  ],
};

const topProducts: TopProductPage = {
  nextCursor: null,
  items: [
    { productId: 'product-bass', name: 'Grilled sea bass', quantity: '46', turnover: '1127.00' },
    { productId: 'product-ribeye', name: 'Ribeye 250 g', quantity: '31', turnover: '899.00' },
  ],
};

export function createSalesRoutes(): RouteTable {
  return {
    'GET /summary': ({ params }): SalesSummary => ({
      ...summaries[params.period as Period],
      branchId: params.branchId ?? null,
    }),
    'GET /summary/branches': () => branchSummaries,
    'GET /summary/top-products': () => topProducts,
    'GET /hourly': (): HourlySalesPage => ({
      items: hourlyTurnover.map((turnover, hour) => ({
        branchId: null,
        date: FIXTURE_DATE,
        hour,
        turnover: turnover.toFixed(2),
        receiptCount: Math.round(turnover / 30),
      })),
      nextCursor: null,
      untimedTurnover: '0.00',
    }),
  };
}
