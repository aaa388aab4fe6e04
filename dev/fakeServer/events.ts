import { buildBranchPage, CAFE_FIELDS, getPastInstant, KITCHEN_FIELDS, openReceipt } from './live';
import type { RouteTable } from './types';
import type {
  AuditEventDetail,
  AuditEventItem,
  AuditEventPage,
  EventRate,
  StaffActivity,
  StaffActivityPage,
  UnreadCount,
} from '../../src/api/generated';

export const cancellationEvent: AuditEventItem = {
  ...KITCHEN_FIELDS,
  id: 'event-3',
  sequence: 3,
  type: 'receipt_cancel',
  tillName: 'Till 2',
  staffId: 'staff-4',
  actor: 'Cashier 4',
  receiptNo: 'HK-20417',
  amount: '86.50',
  productName: null,
  reason: 'Guest left',
  at: getPastInstant(8),
  read: false,
};

export const auditEvents: AuditEventItem[] = [
  cancellationEvent,
  {
    ...cancellationEvent,
    id: 'event-2',
    sequence: 2,
    type: 'discount',
    receiptNo: 'HK-20391',
    amount: '12.40',
    reason: null,
    at: getPastInstant(35),
  },
  {
    ...cancellationEvent,
    ...CAFE_FIELDS,
    id: 'event-1',
    sequence: 1,
    type: 'line_delete',
    staffId: 'staff-9',
    actor: 'Cashier 9',
    receiptNo: 'SC-48110',
    amount: '3.80',
    productName: 'Flat white',
    reason: 'Wrong item',
    at: '2027-01-07T07:14:00Z',
    read: true,
  },
];

const cancellationRate: EventRate = {
  type: 'receipt_cancel',
  eventCount: 6,
  amount: '412.30',
  affectedReceiptCount: 6,
  receiptCount: 212,
  ratePercent: '2.8',
  colleagueAffectedReceiptCount: 3,
  colleagueReceiptCount: 540,
  colleagueRatePercent: '0.6',
  isHighlighted: true,
};

const staffActivities: StaffActivity[] = [
  {
    ...KITCHEN_FIELDS,
    staffId: 'staff-4',
    name: 'Cashier 4',
    receiptCount: 212,
    hasSufficientSample: true,
    rates: [cancellationRate],
  },
  {
    ...CAFE_FIELDS,
    staffId: 'staff-9',
    name: 'Cashier 9',
    receiptCount: 4,
    hasSufficientSample: false,
    rates: [
      {
        ...cancellationRate,
        type: 'line_delete',
        eventCount: 1,
        amount: '3.80',
        affectedReceiptCount: 1,
        receiptCount: 4,
        ratePercent: '25.0',
        isHighlighted: false,
      },
    ],
  },
];

/** Builds an unread cancellation that arrived after the fixed events, if `sequence` exceeds 3. */
export function buildEvent(sequence: number, fields: Partial<AuditEventItem> = {}): AuditEventItem {
  return {
    ...cancellationEvent,
    id: `event-${sequence}`,
    sequence,
    receiptNo: `HK-${sequence}`,
    at: new Date().toISOString(),
    ...fields,
  };
}

export function buildEventPage(items: AuditEventItem[]): AuditEventPage {
  const latestSequence = Math.max(0, ...items.map((event) => event.sequence));
  return { items, nextCursor: null, latestSequence };
}

export function createEventsRoutes(events = auditEvents): RouteTable {
  let isMarkedRead = false;
  const listEvents = (): AuditEventItem[] =>
    events.map((event) => ({ ...event, read: event.read || isMarkedRead }));
  return {
    'GET /events': (request) => {
      const { type, staffId, afterSequence = 0 } = request.params;
      return buildEventPage(
        buildBranchPage(listEvents(), request)
          .items.filter((event) => !type || event.type === type)
          .filter((event) => !staffId || event.staffId === staffId)
          .filter((event) => event.sequence > Number(afterSequence)),
      );
    },
    'GET /events/unread-count': (): UnreadCount => ({
      count: listEvents().filter((event) => !event.read).length,
    }),
    'POST /events/read': (): UnreadCount => {
      isMarkedRead = true;
      return { count: 0 };
    },
    'GET /events/by-staff': (request): StaffActivityPage => ({
      ...buildBranchPage(staffActivities, request),
      minReceiptCount: 30,
    }),
    'GET /events/:id': ({ params }): AuditEventDetail => ({
      ...(listEvents().find((event) => event.id === params.id) ?? cancellationEvent),
      receipt: { ...openReceipt, status: 'cancelled' },
      staffComparison: cancellationRate,
    }),
  };
}
