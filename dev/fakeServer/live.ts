import { FIXTURE_TIME, harbourKitchen, stationCafe } from './businesses';
import type { FakeRequest, RouteTable } from './types';
import type {
  BranchTableTotals,
  ReceiptDetail,
  ReceiptLineItem,
  TablePage,
  TableState,
  TableTotals,
  TakeawayOrder,
  TillItem,
} from '../../src/api/generated';
import type { RealtimeEvent } from '../../src/services/realtime';

export const KITCHEN_FIELDS = { branchId: harbourKitchen.id, branchName: harbourKitchen.name };
export const CAFE_FIELDS = { branchId: stationCafe.id, branchName: stationCafe.name };

/** Returns the instant `minuteCount` minutes before FIXTURE_TIME. */
export function getPastInstant(minuteCount: number): string {
  return new Date(Date.parse(FIXTURE_TIME) - minuteCount * 60_000).toISOString();
}

/** Returns the records that match the request's `branchId`, as a single page. */
export function buildBranchPage<Item extends { branchId: string }>(
  records: Item[],
  { params: { branchId } }: FakeRequest,
): { items: Item[]; nextCursor: null } {
  const items = records.filter((record) => !branchId || record.branchId === branchId);
  return { items, nextCursor: null };
}

export function buildTable(name: string, fields: Partial<TableState> = {}): TableState {
  return {
    ...KITCHEN_FIELDS,
    id: `table-${name}`,
    name,
    state: 'free',
    amount: '0.00',
    openedAt: null,
    receiptIds: [],
    reservation: null,
    ...fields,
  };
}

export function buildOpenTable(name: string, amount: string, minuteCount: number): TableState {
  const openedAt = getPastInstant(minuteCount);
  return buildTable(name, { state: 'open', amount, openedAt, receiptIds: [`receipt-${name}`] });
}

const tables: TableState[] = [
  buildOpenTable('T1', '86.50', 42),
  { ...buildOpenTable('T2', '142.00', 78), state: 'bill_requested' },
  buildTable('T3'),
  buildOpenTable('T4', '38.00', 12),
  buildTable('T5', {
    state: 'reserved',
    reservation: { at: '2027-01-08T19:00:00Z', partySize: 4 },
  }),
  buildOpenTable('T6', '214.80', 96),
  buildOpenTable('T7', '61.20', 27),
  buildTable('T8'),
  { ...buildOpenTable('T9', '97.50', 64), state: 'bill_requested' },
  buildTable('T10'),
  buildOpenTable('T11', '24.00', 5),
  buildTable('T12'),
];

export const kitchenTotals: BranchTableTotals = {
  ...KITCHEN_FIELDS,
  openAmount: '664.00',
  occupiedCount: 7,
  tableCount: 12,
  earliestOpenedAt: getPastInstant(96),
};

function getTableTotals({ params }: FakeRequest): TableTotals {
  return params.branchId === stationCafe.id
    ? { openAmount: '0.00', occupiedCount: 0, tableCount: 0, earliestOpenedAt: null }
    : kitchenTotals;
}

function buildLine(
  name: string,
  quantity: string,
  unitPrice: string,
  grossAmount: string,
): ReceiptLineItem {
  return { name, status: 'sold', quantity, unitPrice, grossAmount, totalAmount: grossAmount };
}

export const openReceipt: ReceiptDetail = {
  id: 'receipt-T1',
  branchId: harbourKitchen.id,
  number: 'HK-20431',
  type: 'sale',
  status: 'open',
  openedAt: getPastInstant(42),
  closedAt: null,
  staffName: 'Waiter 7',
  guestCount: 3,
  lines: [
    buildLine('Grilled sea bass', '3', '24.50', '73.50'),
    { ...buildLine('Lemon tart', '2', '9.50', '19.00'), totalAmount: '13.00' },
    { ...buildLine('Ribeye 250 g', '1', '29.00', '29.00'), status: 'deleted', totalAmount: '0.00' },
  ],
  discountAmount: '6.00',
  taxAmount: '7.14',
  totalAmount: '86.50',
};

export const preparingOrder: TakeawayOrder = {
  ...KITCHEN_FIELDS,
  id: 'receipt-takeaway-1',
  number: 'HK-20440',
  status: 'preparing',
  amount: '31.50',
  isPaid: true,
  createdAt: getPastInstant(14),
};

const takeawayOrders: TakeawayOrder[] = [
  {
    ...preparingOrder,
    ...CAFE_FIELDS,
    id: 'receipt-takeaway-2',
    number: 'SC-48201',
    status: 'delivered',
    amount: '8.40',
    createdAt: getPastInstant(50),
  },
  preparingOrder,
];

export const openTill: TillItem = {
  ...KITCHEN_FIELDS,
  id: 'till-kitchen-1',
  name: 'Till 1',
  lastSeenAt: FIXTURE_TIME,
  open: true,
  isSilent: false,
  cashier: 'Cashier 4',
  cashierId: 'staff-4',
  openedAt: getPastInstant(520),
  closedAt: null,
  total: '2480.10',
  receiptCount: 61,
  cash: '620.00',
  card: '1790.10',
  other: '70.00',
  openingFloat: '100.00',
  expectedCash: '720.00',
  countedCash: null,
  cashDifference: null,
};

const tills: TillItem[] = [
  openTill,
  {
    ...openTill,
    ...CAFE_FIELDS,
    id: 'till-cafe-1',
    name: 'Counter',
    open: false,
    cashier: 'Cashier 9',
    cashierId: 'staff-9',
    lastSeenAt: getPastInstant(100),
    closedAt: getPastInstant(100),
    countedCash: '715.50',
    cashDifference: '-4.50',
  },
];

export function createLiveRoutes(): RouteTable {
  return {
    'GET /tables': (request): TablePage => ({
      ...buildBranchPage(tables, request),
      totals: getTableTotals(request),
      branchTotals: buildBranchPage([kitchenTotals], request).items,
    }),
    'GET /tables/totals': getTableTotals,
    'GET /takeaway': (request) => buildBranchPage(takeawayOrders, request),
    'GET /tills': (request) => buildBranchPage(tills, request),
    'GET /receipts/:id': () => openReceipt,
  };
}

export function buildTableEvent(table: TableState, isRemoved = false): RealtimeEvent {
  return { name: 'table:update', payload: { ...table, isRemoved, branchTotals: kitchenTotals } };
}
