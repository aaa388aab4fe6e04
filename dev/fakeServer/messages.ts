import { branches, harbourKitchen, stationCafe } from './businesses';
import { getPastInstant } from './live';
import type { RouteTable } from './types';
import type {
  MessageRequest,
  StaffItem,
  StaffMessageItem,
  StaffMessagePage,
  StaffPage,
} from '../../src/api/generated';

const staff: StaffItem[] = [
  { id: 'staff-4', name: 'Cashier 4', branches: [harbourKitchen] },
  { id: 'staff-9', name: 'Cashier 9', branches: [stationCafe] },
];

export const pendingMessage: StaffMessageItem = {
  id: 'message-pending',
  level: 'warning',
  targetType: 'branch',
  targetId: stationCafe.id,
  targetName: stationCafe.name,
  text: 'Card terminal 2 is down',
  createdAt: getPastInstant(28),
  status: 'pending',
  deliveredAt: null,
  acknowledgedTillCount: 0,
  tillCount: 2,
};

export function buildDeliveredMessage(fields: Partial<StaffMessageItem> = {}): StaffMessageItem {
  const deliveredAt = new Date().toISOString();
  return {
    ...pendingMessage,
    status: 'delivered',
    deliveredAt,
    acknowledgedTillCount: 1,
    ...fields,
  };
}

export function createMessagesRoutes(initialMessages = [pendingMessage]): RouteTable {
  let messages = initialMessages;
  return {
    'GET /staff': (): StaffPage => ({ items: staff, nextCursor: null }),
    'GET /messages': (): StaffMessagePage => ({ items: messages, nextCursor: null }),
    'POST /messages': ({ body }): StaffMessageItem => {
      const { idempotencyKey, ...fields } = body as MessageRequest;
      const message = {
        ...pendingMessage,
        ...fields,
        id: `message-${idempotencyKey}`,
        targetName: [...branches, ...staff].find(({ id }) => id === fields.targetId)?.name ?? null,
        createdAt: new Date().toISOString(),
      };
      messages = [message, ...messages];
      return message;
    },
    'DELETE /messages/:id': ({ params }) => {
      messages = messages.filter((message) => message.id !== params.id);
    },
  };
}
