import type { Unsubscribe } from './AppServices';
import type {
  AuditEventItem,
  SalesUpdate,
  StaffMessageItem,
  TableUpdate,
  TakeawayOrder,
  TillItem,
} from '../api/generatedEvents';

export type RealtimeEvent =
  | { name: 'table:update'; payload: TableUpdate }
  | { name: 'takeaway:update'; payload: TakeawayOrder }
  | { name: 'till:update'; payload: TillItem }
  | { name: 'audit:new'; payload: AuditEventItem }
  | { name: 'message:status'; payload: StaffMessageItem }
  | { name: 'sales:update'; payload: SalesUpdate };

/** Resolves to the access token for a connection attempt, or to undefined if there is none. */
export type TokenProvider = (wasLastTokenRejected: boolean) => Promise<string | undefined>;

export interface RealtimeChannel {
  /** Connects, and reconnects with exponential backoff until `disconnect` is called. */
  connect: (getToken: TokenProvider) => void;
  disconnect: () => void;
  /** Starts a scheduled reconnection attempt immediately. */
  skipBackoff: () => void;
  subscribeToEvents: (listener: (event: RealtimeEvent) => void) => Unsubscribe;
  /** `listener` receives the result of each attempt, and false when the connection is lost. */
  subscribeToStatus: (listener: (isConnected: boolean) => void) => Unsubscribe;
}
