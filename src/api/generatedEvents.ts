import { baseApi as api } from "./baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    receiveTableUpdatetableUpdatePost: build.mutation<
      ReceiveTableUpdatetableUpdatePostApiResponse,
      ReceiveTableUpdatetableUpdatePostApiArg
    >({
      query: (queryArg) => ({
        url: `table:update`,
        method: "POST",
        body: queryArg.tableUpdate,
      }),
    }),
    receiveTakeawayUpdatetakeawayUpdatePost: build.mutation<
      ReceiveTakeawayUpdatetakeawayUpdatePostApiResponse,
      ReceiveTakeawayUpdatetakeawayUpdatePostApiArg
    >({
      query: (queryArg) => ({
        url: `takeaway:update`,
        method: "POST",
        body: queryArg.takeawayOrder,
      }),
    }),
    receiveTillUpdatetillUpdatePost: build.mutation<
      ReceiveTillUpdatetillUpdatePostApiResponse,
      ReceiveTillUpdatetillUpdatePostApiArg
    >({
      query: (queryArg) => ({
        url: `till:update`,
        method: "POST",
        body: queryArg.tillItem,
      }),
    }),
    receiveAuditEventauditNewPost: build.mutation<
      ReceiveAuditEventauditNewPostApiResponse,
      ReceiveAuditEventauditNewPostApiArg
    >({
      query: (queryArg) => ({
        url: `audit:new`,
        method: "POST",
        body: queryArg.auditEventItem,
      }),
    }),
    receiveMessageStatusmessageStatusPost: build.mutation<
      ReceiveMessageStatusmessageStatusPostApiResponse,
      ReceiveMessageStatusmessageStatusPostApiArg
    >({
      query: (queryArg) => ({
        url: `message:status`,
        method: "POST",
        body: queryArg.staffMessageItem,
      }),
    }),
    receiveSalesUpdatesalesUpdatePost: build.mutation<
      ReceiveSalesUpdatesalesUpdatePostApiResponse,
      ReceiveSalesUpdatesalesUpdatePostApiArg
    >({
      query: (queryArg) => ({
        url: `sales:update`,
        method: "POST",
        body: queryArg.salesUpdate,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as enhancedApi };
export type ReceiveTableUpdatetableUpdatePostApiResponse =
  /** status 200 Successful Response */ unknown;
export type ReceiveTableUpdatetableUpdatePostApiArg = {
  tableUpdate: TableUpdate;
};
export type ReceiveTakeawayUpdatetakeawayUpdatePostApiResponse =
  /** status 200 Successful Response */ unknown;
export type ReceiveTakeawayUpdatetakeawayUpdatePostApiArg = {
  takeawayOrder: TakeawayOrder;
};
export type ReceiveTillUpdatetillUpdatePostApiResponse =
  /** status 200 Successful Response */ unknown;
export type ReceiveTillUpdatetillUpdatePostApiArg = {
  tillItem: TillItem;
};
export type ReceiveAuditEventauditNewPostApiResponse =
  /** status 200 Successful Response */ unknown;
export type ReceiveAuditEventauditNewPostApiArg = {
  auditEventItem: AuditEventItem;
};
export type ReceiveMessageStatusmessageStatusPostApiResponse =
  /** status 200 Successful Response */ unknown;
export type ReceiveMessageStatusmessageStatusPostApiArg = {
  staffMessageItem: StaffMessageItem;
};
export type ReceiveSalesUpdatesalesUpdatePostApiResponse =
  /** status 200 Successful Response */ unknown;
export type ReceiveSalesUpdatesalesUpdatePostApiArg = {
  salesUpdate: SalesUpdate;
};
export type ValidationError = {
  loc: (string | number)[];
  msg: string;
  type: string;
  input?: unknown;
  ctx?: object;
};
export type HttpValidationError = {
  detail?: ValidationError[];
};
export type TableStatus = "free" | "open" | "bill_requested" | "reserved";
export type TableReservation = {
  at: string;
  partySize: number;
};
export type BranchTableTotals = {
  openAmount: string;
  occupiedCount: number;
  tableCount: number;
  earliestOpenedAt: string | null;
  branchId: string;
  branchName: string;
};
export type TableUpdate = {
  id: string;
  branchId: string;
  branchName: string;
  name: string;
  state: TableStatus;
  /** The sum of the table's open receipts. */
  amount: string;
  openedAt: string | null;
  /** Open receipts, oldest first. */
  receiptIds: string[];
  /** The next upcoming reservation. */
  reservation: TableReservation | null;
  /** True when `GET /tables` no longer lists the table. */
  isRemoved: boolean;
  branchTotals: BranchTableTotals;
};
export type TakeawayStatus =
  "new" | "preparing" | "ready" | "delivered" | "cancelled";
export type TakeawayOrder = {
  /** The id of the order's receipt. */
  id: string;
  branchId: string;
  branchName: string;
  number: string;
  status: TakeawayStatus;
  amount: string;
  isPaid: boolean;
  createdAt: string;
};
export type TillItem = {
  id: string;
  branchId: string;
  branchName: string;
  name: string;
  lastSeenAt: string | null;
  open: boolean;
  isSilent: boolean;
  cashier: string | null;
  cashierId: string | null;
  openedAt: string | null;
  closedAt: string | null;
  total: string;
  receiptCount: number;
  cash: string;
  card: string;
  other: string;
  openingFloat: string | null;
  /** Float, cash sales and cash tips. */
  expectedCash: string | null;
  countedCash: string | null;
  /** countedCash − expectedCash. */
  cashDifference: string | null;
};
export type AuditEventType =
  "receipt_cancel" | "line_delete" | "complimentary" | "discount";
export type AuditEventItem = {
  id: string;
  /** Increases in the order in which events reach the server. */
  sequence: number;
  type: AuditEventType;
  branchId: string;
  branchName: string;
  tillName: string;
  staffId: string;
  actor: string;
  receiptNo: string;
  amount: string;
  productName: string | null;
  reason: string | null;
  at: string;
  read: boolean;
};
export type MessageLevel = "info" | "warning" | "critical";
export type MessageTargetType = "all" | "branch" | "user";
export type MessageStatus = "pending" | "delivered" | "failed";
export type StaffMessageItem = {
  id: string;
  level: MessageLevel;
  targetType: MessageTargetType;
  text: string;
  createdAt: string;
  targetId: string | null;
  /** Null for targetType all. */
  targetName: string | null;
  status: MessageStatus;
  deliveredAt: string | null;
  acknowledgedTillCount: number;
  /** The tills of the target branches that have a key. */
  tillCount: number;
};
export type SalesUpdate = {
  branchId: string;
};
