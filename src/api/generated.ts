import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "auth",
  "permissions",
  "account",
  "notification-settings",
  "sessions",
  "deletion",
  "branches",
  "sales",
  "receipts",
  "live",
  "events",
  "messages",
  "reservations",
  "documents",
  "products",
  "reports",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      logIn: build.mutation<LogInApiResponse, LogInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: "POST",
          body: queryArg.loginRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      createOauthToken: build.mutation<
        CreateOauthTokenApiResponse,
        CreateOauthTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/token`,
          method: "POST",
          body: queryArg.bodyCreateOauthToken,
        }),
        invalidatesTags: ["auth"],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: "POST",
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      confirmPasswordReset: build.mutation<
        ConfirmPasswordResetApiResponse,
        ConfirmPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset/confirm`,
          method: "POST",
          body: queryArg.passwordResetConfirmation,
        }),
        invalidatesTags: ["auth"],
      }),
      selectBusiness: build.mutation<
        SelectBusinessApiResponse,
        SelectBusinessApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/select-business`,
          method: "POST",
          body: queryArg.selectBusinessRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      listPermissions: build.query<
        ListPermissionsApiResponse,
        ListPermissionsApiArg
      >({
        query: () => ({ url: `/permissions` }),
        providesTags: ["permissions"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ["account"],
      }),
      getNotificationSettings: build.query<
        GetNotificationSettingsApiResponse,
        GetNotificationSettingsApiArg
      >({
        query: () => ({ url: `/account/notification-settings` }),
        providesTags: ["notification-settings"],
      }),
      updateNotificationSettings: build.mutation<
        UpdateNotificationSettingsApiResponse,
        UpdateNotificationSettingsApiArg
      >({
        query: (queryArg) => ({
          url: `/account/notification-settings`,
          method: "PUT",
          body: queryArg.notificationSettings,
        }),
        invalidatesTags: ["notification-settings"],
      }),
      listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
        query: () => ({ url: `/account/sessions` }),
        providesTags: ["sessions"],
      }),
      revokeSession: build.mutation<
        RevokeSessionApiResponse,
        RevokeSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/account/sessions/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["sessions"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/account/password`,
          method: "POST",
          body: queryArg.passwordChangeRequest,
        }),
        invalidatesTags: ["sessions"],
      }),
      getDeletionStatus: build.query<
        GetDeletionStatusApiResponse,
        GetDeletionStatusApiArg
      >({
        query: () => ({ url: `/account/deletion-request` }),
        providesTags: ["deletion"],
      }),
      requestDeletion: build.mutation<
        RequestDeletionApiResponse,
        RequestDeletionApiArg
      >({
        query: (queryArg) => ({
          url: `/account/deletion-request`,
          method: "POST",
          body: queryArg.passwordConfirmation,
        }),
        invalidatesTags: ["deletion"],
      }),
      withdrawDeletion: build.mutation<
        WithdrawDeletionApiResponse,
        WithdrawDeletionApiArg
      >({
        query: () => ({ url: `/account/deletion-request`, method: "DELETE" }),
        invalidatesTags: ["deletion"],
      }),
      listBranches: build.query<ListBranchesApiResponse, ListBranchesApiArg>({
        query: () => ({ url: `/branches` }),
        providesTags: ["branches"],
      }),
      getSummary: build.query<GetSummaryApiResponse, GetSummaryApiArg>({
        query: (queryArg) => ({
          url: `/summary`,
          params: {
            period: queryArg.period,
            branchId: queryArg.branchId,
            date: queryArg.date,
          },
        }),
        providesTags: ["sales"],
      }),
      listBranchSummaries: build.query<
        ListBranchSummariesApiResponse,
        ListBranchSummariesApiArg
      >({
        query: (queryArg) => ({
          url: `/summary/branches`,
          params: {
            period: queryArg.period,
            branchId: queryArg.branchId,
            date: queryArg.date,
          },
        }),
        providesTags: ["sales"],
      }),
      listTopProducts: build.query<
        ListTopProductsApiResponse,
        ListTopProductsApiArg
      >({
        query: (queryArg) => ({
          url: `/summary/top-products`,
          params: {
            period: queryArg.period,
            limit: queryArg.limit,
            branchId: queryArg.branchId,
            date: queryArg.date,
          },
        }),
        providesTags: ["sales"],
      }),
      listHourlySales: build.query<
        ListHourlySalesApiResponse,
        ListHourlySalesApiArg
      >({
        query: (queryArg) => ({
          url: `/hourly`,
          params: {
            branchId: queryArg.branchId,
            date: queryArg.date,
          },
        }),
        providesTags: ["sales"],
      }),
      getReceipt: build.query<GetReceiptApiResponse, GetReceiptApiArg>({
        query: (queryArg) => ({ url: `/receipts/${queryArg.id}` }),
        providesTags: ["receipts"],
      }),
      listTables: build.query<ListTablesApiResponse, ListTablesApiArg>({
        query: (queryArg) => ({
          url: `/tables`,
          params: {
            branchId: queryArg.branchId,
          },
        }),
        providesTags: ["live"],
      }),
      getTableTotals: build.query<
        GetTableTotalsApiResponse,
        GetTableTotalsApiArg
      >({
        query: (queryArg) => ({
          url: `/tables/totals`,
          params: {
            branchId: queryArg.branchId,
          },
        }),
        providesTags: ["live"],
      }),
      listTakeawayOrders: build.query<
        ListTakeawayOrdersApiResponse,
        ListTakeawayOrdersApiArg
      >({
        query: (queryArg) => ({
          url: `/takeaway`,
          params: {
            branchId: queryArg.branchId,
          },
        }),
        providesTags: ["live"],
      }),
      listTills: build.query<ListTillsApiResponse, ListTillsApiArg>({
        query: (queryArg) => ({
          url: `/tills`,
          params: {
            branchId: queryArg.branchId,
          },
        }),
        providesTags: ["live"],
      }),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          params: {
            since: queryArg.since,
            type: queryArg["type"],
            staffId: queryArg.staffId,
            afterSequence: queryArg.afterSequence,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            branchId: queryArg.branchId,
          },
        }),
        providesTags: ["events"],
      }),
      getUnreadCount: build.query<
        GetUnreadCountApiResponse,
        GetUnreadCountApiArg
      >({
        query: () => ({ url: `/events/unread-count` }),
        providesTags: ["events"],
      }),
      markEventsRead: build.mutation<
        MarkEventsReadApiResponse,
        MarkEventsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/events/read`,
          method: "POST",
          body: queryArg.markReadRequest,
        }),
        invalidatesTags: ["events"],
      }),
      listStaffActivity: build.query<
        ListStaffActivityApiResponse,
        ListStaffActivityApiArg
      >({
        query: (queryArg) => ({
          url: `/events/by-staff`,
          params: {
            branchId: queryArg.branchId,
          },
        }),
        providesTags: ["events"],
      }),
      getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
        query: (queryArg) => ({ url: `/events/${queryArg.id}` }),
        providesTags: ["events"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["messages"],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: (queryArg) => ({
          url: `/messages`,
          method: "POST",
          body: queryArg.messageRequest,
        }),
        invalidatesTags: ["messages"],
      }),
      deleteMessage: build.mutation<
        DeleteMessageApiResponse,
        DeleteMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/messages/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["messages"],
      }),
      listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff`,
          params: {
            branchId: queryArg.branchId,
          },
        }),
        providesTags: ["messages"],
      }),
      listReservations: build.query<
        ListReservationsApiResponse,
        ListReservationsApiArg
      >({
        query: (queryArg) => ({
          url: `/reservations`,
          params: {
            status: queryArg.status,
            from: queryArg["from"],
            to: queryArg.to,
            search: queryArg.search,
            order: queryArg.order,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            branchId: queryArg.branchId,
          },
        }),
        providesTags: ["reservations"],
      }),
      listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>(
        {
          query: (queryArg) => ({
            url: `/documents`,
            params: {
              kind: queryArg.kind,
              status: queryArg.status,
              from: queryArg["from"],
              to: queryArg.to,
              search: queryArg.search,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              branchId: queryArg.branchId,
            },
          }),
          providesTags: ["documents"],
        },
      ),
      countPendingDocuments: build.query<
        CountPendingDocumentsApiResponse,
        CountPendingDocumentsApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/pending-count`,
          params: {
            branchId: queryArg.branchId,
          },
        }),
        providesTags: ["documents"],
      }),
      getDocument: build.query<GetDocumentApiResponse, GetDocumentApiArg>({
        query: (queryArg) => ({ url: `/documents/${queryArg.id}` }),
        providesTags: ["documents"],
      }),
      approveDocument: build.mutation<
        ApproveDocumentApiResponse,
        ApproveDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg.id}/approve`,
          method: "POST",
        }),
        invalidatesTags: ["documents"],
      }),
      rejectDocument: build.mutation<
        RejectDocumentApiResponse,
        RejectDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${queryArg.id}/reject`,
          method: "POST",
          body: queryArg.rejectionInput,
        }),
        invalidatesTags: ["documents"],
      }),
      listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
        query: (queryArg) => ({
          url: `/products`,
          params: {
            barcode: queryArg.barcode,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["products"],
      }),
      getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
        query: (queryArg) => ({ url: `/products/${queryArg.id}` }),
        providesTags: ["products"],
      }),
      changePrice: build.mutation<ChangePriceApiResponse, ChangePriceApiArg>({
        query: (queryArg) => ({
          url: `/prices`,
          method: "POST",
          body: queryArg.priceChangeRequest,
        }),
        invalidatesTags: ["products"],
      }),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: () => ({ url: `/reports` }),
        providesTags: ["reports"],
      }),
      createReportRun: build.mutation<
        CreateReportRunApiResponse,
        CreateReportRunApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/${queryArg.id}/runs`,
          method: "POST",
          body: queryArg.reportRunInput,
        }),
        invalidatesTags: ["reports"],
      }),
      searchReportOptions: build.query<
        SearchReportOptionsApiResponse,
        SearchReportOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/report-options/${queryArg.paramType}`,
          params: {
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["reports"],
      }),
      getReportRun: build.query<GetReportRunApiResponse, GetReportRunApiArg>({
        query: (queryArg) => ({
          url: `/report-runs/${queryArg.id}`,
          params: {
            waitSeconds: queryArg.waitSeconds,
          },
        }),
        providesTags: ["reports"],
      }),
      uploadDocument: build.mutation<
        UploadDocumentApiResponse,
        UploadDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/upload`,
          method: "POST",
          body: queryArg.bodyUploadDocument,
        }),
        invalidatesTags: ["documents"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type LogInApiResponse =
  /** status 200 Successful Response */ LoginResponse;
export type LogInApiArg = {
  loginRequest: LoginRequest;
};
export type CreateOauthTokenApiResponse =
  /** status 200 Successful Response */ OAuthToken;
export type CreateOauthTokenApiArg = {
  bodyCreateOauthToken: BodyCreateOauthToken;
};
export type RefreshSessionApiResponse =
  /** status 200 Successful Response */ SessionTokens;
export type RefreshSessionApiArg = {
  refreshRequest: RefreshRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ConfirmPasswordResetApiResponse = unknown;
export type ConfirmPasswordResetApiArg = {
  passwordResetConfirmation: PasswordResetConfirmation;
};
export type SelectBusinessApiResponse =
  /** status 200 Successful Response */ SessionTokens;
export type SelectBusinessApiArg = {
  selectBusinessRequest: SelectBusinessRequest;
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = void;
export type ListPermissionsApiResponse =
  /** status 200 Successful Response */ PermissionPage;
export type ListPermissionsApiArg = void;
export type GetAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type GetNotificationSettingsApiResponse =
  /** status 200 Successful Response */ NotificationSettings;
export type GetNotificationSettingsApiArg = void;
export type UpdateNotificationSettingsApiResponse =
  /** status 200 Successful Response */ NotificationSettings;
export type UpdateNotificationSettingsApiArg = {
  notificationSettings: NotificationSettings;
};
export type ListSessionsApiResponse =
  /** status 200 Successful Response */ SessionPage;
export type ListSessionsApiArg = void;
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = {
  id: string;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChangeRequest: PasswordChangeRequest;
};
export type GetDeletionStatusApiResponse =
  /** status 200 Successful Response */ DeletionStatus;
export type GetDeletionStatusApiArg = void;
export type RequestDeletionApiResponse =
  /** status 200 Successful Response */ DeletionStatus;
export type RequestDeletionApiArg = {
  passwordConfirmation: PasswordConfirmation;
};
export type WithdrawDeletionApiResponse = unknown;
export type WithdrawDeletionApiArg = void;
export type ListBranchesApiResponse =
  /** status 200 Successful Response */ BranchPage;
export type ListBranchesApiArg = void;
export type GetSummaryApiResponse =
  /** status 200 Successful Response */ SalesSummary;
export type GetSummaryApiArg = {
  period?: Period;
  branchId?: string | null;
  date?: string | null;
};
export type ListBranchSummariesApiResponse =
  /** status 200 Successful Response */ BranchSummaryPage;
export type ListBranchSummariesApiArg = {
  period?: Period;
  branchId?: string | null;
  date?: string | null;
};
export type ListTopProductsApiResponse =
  /** status 200 Successful Response */ TopProductPage;
export type ListTopProductsApiArg = {
  period?: Period;
  limit?: number;
  branchId?: string | null;
  date?: string | null;
};
export type ListHourlySalesApiResponse =
  /** status 200 Successful Response */ HourlySalesPage;
export type ListHourlySalesApiArg = {
  branchId?: string | null;
  date?: string | null;
};
export type GetReceiptApiResponse =
  /** status 200 Successful Response */ ReceiptDetail;
export type GetReceiptApiArg = {
  id: string;
};
export type ListTablesApiResponse =
  /** status 200 Successful Response */ TablePage;
export type ListTablesApiArg = {
  branchId?: string | null;
};
export type GetTableTotalsApiResponse =
  /** status 200 Successful Response */ TableTotals;
export type GetTableTotalsApiArg = {
  branchId?: string | null;
};
export type ListTakeawayOrdersApiResponse =
  /** status 200 Successful Response */ TakeawayPage;
export type ListTakeawayOrdersApiArg = {
  branchId?: string | null;
};
export type ListTillsApiResponse =
  /** status 200 Successful Response */ TillPage;
export type ListTillsApiArg = {
  branchId?: string | null;
};
export type ListEventsApiResponse =
  /** status 200 Successful Response */ AuditEventPage;
export type ListEventsApiArg = {
  since?: string | null;
  type?: AuditEventType | null;
  staffId?: string | null;
  afterSequence?: number;
  cursor?: string | null;
  limit?: number;
  branchId?: string | null;
};
export type GetUnreadCountApiResponse =
  /** status 200 Successful Response */ UnreadCount;
export type GetUnreadCountApiArg = void;
export type MarkEventsReadApiResponse =
  /** status 200 Successful Response */ UnreadCount;
export type MarkEventsReadApiArg = {
  markReadRequest: MarkReadRequest;
};
export type ListStaffActivityApiResponse =
  /** status 200 Successful Response */ StaffActivityPage;
export type ListStaffActivityApiArg = {
  branchId?: string | null;
};
export type GetEventApiResponse =
  /** status 200 Successful Response */ AuditEventDetail;
export type GetEventApiArg = {
  id: string;
};
export type ListMessagesApiResponse =
  /** status 200 Successful Response */ StaffMessagePage;
export type ListMessagesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type SendMessageApiResponse =
  /** status 201 Successful Response */ StaffMessageItem;
export type SendMessageApiArg = {
  messageRequest: MessageRequest;
};
export type DeleteMessageApiResponse = unknown;
export type DeleteMessageApiArg = {
  id: string;
};
export type ListStaffApiResponse =
  /** status 200 Successful Response */ StaffPage;
export type ListStaffApiArg = {
  branchId?: string | null;
};
export type ListReservationsApiResponse =
  /** status 200 Successful Response */ ReservationPage;
export type ListReservationsApiArg = {
  status?: ReservationStatus | null;
  from?: string | null;
  to?: string | null;
  search?: string;
  order?: "asc" | "desc";
  cursor?: string | null;
  limit?: number;
  branchId?: string | null;
};
export type ListDocumentsApiResponse =
  /** status 200 Successful Response */ DocumentPage;
export type ListDocumentsApiArg = {
  kind?: DocumentKind | null;
  status?: DocumentStatus | null;
  from?: string | null;
  to?: string | null;
  search?: string | null;
  cursor?: string | null;
  limit?: number;
  branchId?: string | null;
};
export type CountPendingDocumentsApiResponse =
  /** status 200 Successful Response */ PendingDocumentCount;
export type CountPendingDocumentsApiArg = {
  branchId?: string | null;
};
export type GetDocumentApiResponse =
  /** status 200 Successful Response */ DocumentDetail;
export type GetDocumentApiArg = {
  id: string;
};
export type ApproveDocumentApiResponse =
  /** status 200 Successful Response */ DocumentDetail;
export type ApproveDocumentApiArg = {
  id: string;
};
export type RejectDocumentApiResponse =
  /** status 200 Successful Response */ DocumentDetail;
export type RejectDocumentApiArg = {
  id: string;
  rejectionInput: RejectionInput;
};
export type ListProductsApiResponse =
  /** status 200 Successful Response */ ProductPage;
export type ListProductsApiArg = {
  barcode?: string | null;
  search?: string;
  cursor?: string | null;
  limit?: number;
};
export type GetProductApiResponse =
  /** status 200 Successful Response */ ProductItem;
export type GetProductApiArg = {
  id: string;
};
export type ChangePriceApiResponse =
  /** status 200 Successful Response */ PriceChangeItem;
export type ChangePriceApiArg = {
  priceChangeRequest: PriceChangeRequest;
};
export type ListReportsApiResponse =
  /** status 200 Successful Response */ ReportPage;
export type ListReportsApiArg = void;
export type CreateReportRunApiResponse =
  /** status 200 Successful Response */ ReportRunReference;
export type CreateReportRunApiArg = {
  id: string;
  reportRunInput: ReportRunInput;
};
export type SearchReportOptionsApiResponse =
  /** status 200 Successful Response */ PickerPage;
export type SearchReportOptionsApiArg = {
  paramType: "product" | "customer";
  search?: string;
  cursor?: string | null;
  limit?: number;
};
export type GetReportRunApiResponse =
  /** status 200 Successful Response */ ReportRunItem;
export type GetReportRunApiArg = {
  id: string;
  waitSeconds?: number;
};
export type UploadDocumentApiResponse =
  /** status 200 Successful Response */ UploadedDocument;
export type UploadDocumentApiArg = {
  bodyUploadDocument: BodyUploadDocument;
};
export type UserProfile = {
  id: string;
  name: string;
  email: string;
};
export type Role = "owner" | "manager" | "supervisor" | "accountant";
export type BusinessItem = {
  id: string;
  name: string;
  /** Host name of the server that stores the business. */
  serverRef: string;
  role: Role;
  currency: string;
  currencyDecimals: number;
  timeZone: string;
  dayStartHour: number;
};
export type SessionTokens = {
  token: string;
  refreshToken: string;
  userId: string;
  businessId: string | null;
  expiresAt: string;
};
export type LoginResponse = {
  user: UserProfile;
  businesses: BusinessItem[];
  session: SessionTokens;
};
export type ErrorResponse = {
  code: string;
  detail: string;
};
export type LoginRequest = {
  email: string;
  password: string;
  deviceName?: string | null;
};
export type OAuthToken = {
  access_token: string;
  token_type: "bearer";
};
export type BodyCreateOauthToken = {
  grant_type?: string | null;
  username: string;
  password: string;
  scope?: string;
  client_id?: string | null;
  client_secret?: string | null;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type PasswordResetConfirmation = {
  email: string;
  code: string;
  newPassword: string;
};
export type SelectBusinessRequest = {
  businessId: string;
};
export type PermissionCode =
  | "sales.view"
  | "live.view"
  | "event.view"
  | "doc.view"
  | "doc.upload"
  | "doc.approve"
  | "report.run"
  | "profit.view"
  | "price.edit"
  | "message.send";
export type Permission = {
  code: PermissionCode;
  branchIds: string[];
  allBranches: boolean;
};
export type PermissionPage = {
  items: Permission[];
  nextCursor: string | null;
};
export type Account = {
  user: UserProfile;
  businesses: BusinessItem[];
};
export type AuditEventType =
  "receipt_cancel" | "line_delete" | "complimentary" | "discount";
export type NotificationSettings = {
  /** The types that raise a device notification. */
  eventTypes: AuditEventType[];
  dailySummary: boolean;
  /** A cancellation above this amount is sent by e-mail. Null disables the alert. */
  cancellationAlertAmount: string | null;
};
export type SessionItem = {
  id: string;
  deviceName: string | null;
  createdAt: string;
  lastActiveAt: string;
  isCurrent: boolean;
};
export type SessionPage = {
  items: SessionItem[];
  nextCursor: string | null;
};
export type PasswordChangeRequest = {
  currentPassword: string;
  newPassword: string;
};
export type DeletionStatus = {
  /** Null while no deletion is requested. */
  eraseAt: string | null;
};
export type PasswordConfirmation = {
  password: string;
};
export type BranchItem = {
  id: string;
  name: string;
};
export type BranchPage = {
  items: BranchItem[];
  nextCursor: string | null;
};
export type Period = "day" | "week" | "month";
export type TurnoverBreakdown = {
  gross: string;
  discounts: string;
  complimentary: string;
  refunds: string;
  tax: string;
  net: string;
};
export type DailySales = {
  date: string;
  turnover: string;
  receiptCount: number;
};
export type TurnoverCurve = {
  /** Ends at the current hour or day. */
  current: string[];
  previous: string[];
};
export type TillContact = {
  id: string;
  branchId: string;
  branchName: string;
  name: string;
  lastSeenAt: string | null;
};
export type SalesSummary = {
  period: Period;
  from: string;
  to: string;
  turnover: string;
  prevTurnover: string;
  changePercent: string | null;
  receiptCount: number;
  averageReceipt: string | null;
  branchId: string | null;
  cash: string;
  card: string;
  other: string;
  /** Set while the period is in progress: comparisons end at this local time. */
  comparedUntil: string | null;
  /** Only for period=day. */
  lastWeekTurnover: string | null;
  lastWeekChangePercent: string | null;
  breakdown: TurnoverBreakdown;
  days: DailySales[];
  curve: TurnoverCurve;
  /** Silent tills whose sales may be missing from the figures. */
  silentTills: TillContact[];
  /** Set only when the period has no receipts: the latest date that has some. */
  lastSaleDate: string | null;
};
export type BranchSummary = {
  turnover: string;
  prevTurnover: string;
  changePercent: string | null;
  receiptCount: number;
  averageReceipt: string | null;
  branchId: string;
  name: string;
};
export type TurnoverFigures = {
  turnover: string;
  prevTurnover: string;
  changePercent: string | null;
  receiptCount: number;
  averageReceipt: string | null;
};
export type BranchSummaryPage = {
  period: Period;
  from: string;
  to: string;
  items: BranchSummary[];
  nextCursor: string | null;
  total: TurnoverFigures;
  /** Silent tills whose sales may be missing from the figures. */
  silentTills: TillContact[];
  comparedUntil: string | null;
};
export type TopProduct = {
  productId: string;
  name: string;
  quantity: string;
  turnover: string;
};
export type TopProductPage = {
  items: TopProduct[];
  nextCursor: string | null;
};
export type HourlySalesItem = {
  branchId: string | null;
  date: string;
  hour: number;
  turnover: string;
  receiptCount: number;
};
export type HourlySalesPage = {
  items: HourlySalesItem[];
  nextCursor: string | null;
  /** Imported sales without a time. */
  untimedTurnover: string;
};
export type ReceiptType = "sale" | "refund";
export type ReceiptStatus = "open" | "bill_requested" | "closed" | "cancelled";
export type LineStatus = "sold" | "deleted" | "complimentary";
export type ReceiptLineItem = {
  name: string;
  status: LineStatus;
  quantity: string;
  unitPrice: string;
  /** Before discounts, whatever the status. */
  grossAmount: string;
  /** The line's turnover. */
  totalAmount: string;
};
export type ReceiptDetail = {
  id: string;
  branchId: string;
  number: string;
  type: ReceiptType;
  status: ReceiptStatus;
  openedAt: string;
  closedAt: string | null;
  staffName: string | null;
  guestCount: number | null;
  lines: ReceiptLineItem[];
  discountAmount: string;
  taxAmount: string;
  totalAmount: string;
};
export type TableStatus = "free" | "open" | "bill_requested" | "reserved";
export type TableReservation = {
  at: string;
  partySize: number;
};
export type TableState = {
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
};
export type TableTotals = {
  openAmount: string;
  occupiedCount: number;
  tableCount: number;
  earliestOpenedAt: string | null;
};
export type BranchTableTotals = {
  openAmount: string;
  occupiedCount: number;
  tableCount: number;
  earliestOpenedAt: string | null;
  branchId: string;
  branchName: string;
};
export type TablePage = {
  items: TableState[];
  nextCursor: string | null;
  totals: TableTotals;
  branchTotals: BranchTableTotals[];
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
export type TakeawayPage = {
  items: TakeawayOrder[];
  nextCursor: string | null;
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
export type TillPage = {
  items: TillItem[];
  nextCursor: string | null;
};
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
export type AuditEventPage = {
  items: AuditEventItem[];
  nextCursor: string | null;
  /** The `upToSequence` that marks this list as read. */
  latestSequence: number;
};
export type UnreadCount = {
  count: number;
};
export type MarkReadRequest = {
  upToSequence?: number | null;
  eventIds?: string[] | null;
  type?: AuditEventType | null;
  branchId?: string | null;
  staffId?: string | null;
};
export type EventRate = {
  type: AuditEventType;
  eventCount: number;
  amount: string;
  affectedReceiptCount: number;
  receiptCount: number;
  ratePercent: string | null;
  colleagueAffectedReceiptCount: number;
  colleagueReceiptCount: number;
  colleagueRatePercent: string | null;
  isHighlighted: boolean;
};
export type StaffActivity = {
  staffId: string;
  name: string;
  branchId: string;
  branchName: string;
  receiptCount: number;
  hasSufficientSample: boolean;
  /** One entry per event type. */
  rates: EventRate[];
};
export type StaffActivityPage = {
  items: StaffActivity[];
  nextCursor: string | null;
  /** The smallest sample that can be highlighted. */
  minReceiptCount: number;
};
export type AuditEventDetail = {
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
  /** Null until the till sends the receipt. */
  receipt: ReceiptDetail | null;
  staffComparison: EventRate | null;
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
export type StaffMessagePage = {
  items: StaffMessageItem[];
  nextCursor: string | null;
};
export type MessageRequest = {
  level: MessageLevel;
  targetType: MessageTargetType;
  /** A branch id or a staff member id. */
  targetId?: string | null;
  text: string;
  /** A retry with the same key returns the first message. */
  idempotencyKey?: string | null;
};
export type StaffItem = {
  id: string;
  name: string;
  branches: BranchItem[];
};
export type StaffPage = {
  items: StaffItem[];
  nextCursor: string | null;
};
export type ReservationStatus = "booked" | "seated" | "cancelled" | "no_show";
export type ReservationItem = {
  id: string;
  branchId: string;
  branchName: string;
  tableId: string | null;
  tableName: string | null;
  guestName: string;
  partySize: number;
  at: string;
  businessDate: string;
  status: ReservationStatus;
};
export type ReservationPage = {
  items: ReservationItem[];
  nextCursor: string | null;
};
export type DocumentKind =
  | "e_invoice"
  | "supplier_invoice"
  | "order"
  | "delivery_note"
  | "return"
  | "cancellation";
export type DocumentStatus =
  "received" | "pending_approval" | "approved" | "rejected" | "closed";
export type CounterpartyType = "supplier" | "customer";
export type DocumentItem = {
  id: string;
  kind: DocumentKind;
  status: DocumentStatus;
  number: string;
  date: string;
  /** The payable amount, with its stated sign. */
  total: string | null;
  currency: string | null;
  counterparty: string;
  counterpartyType: CounterpartyType;
  isCreditNote: boolean;
  dueDate: string | null;
  branchId: string | null;
  branchName: string | null;
  /** The name of the staff member who raised it. */
  raisedBy: string | null;
  inField: boolean;
  rejectReason: string | null;
  checkCount: number;
};
export type DocumentPage = {
  items: DocumentItem[];
  nextCursor: string | null;
};
export type PendingDocumentCount = {
  count: number;
};
export type DocLine = {
  productName: string;
  sku: string | null;
  qty: string | null;
  /** A label such as `kg`; null for pieces. */
  unit: string | null;
  /** Per unit, before tax. Can have more decimals than the currency. */
  unitPrice: string | null;
  taxRate: string | null;
  allowanceAmount: string | null;
  chargeAmount: string | null;
  /** Before tax, after the line's allowance and charge. */
  lineTotal: string | null;
};
export type DocumentAdjustment = {
  reason: string | null;
  amount: string;
};
export type DocumentTax = {
  /** Set when the document names the tax. */
  name: string | null;
  rate: string | null;
  taxableAmount: string | null;
  amount: string;
};
export type DocumentTotals = {
  subtotal: string | null;
  /** Subtracted. */
  allowances: DocumentAdjustment[];
  /** Added. */
  charges: DocumentAdjustment[];
  netTotal: string | null;
  /** The parts of `taxTotal`. */
  taxes: DocumentTax[];
  taxTotal: string | null;
  grossTotal: string | null;
  /** Subtracted. */
  withholdingAmount: string | null;
  /** Subtracted. */
  prepaidAmount: string | null;
  /** Added: collected on behalf of a third party. */
  thirdPartyAmount: string | null;
  /** Added. */
  roundingAmount: string | null;
};
export type TotalRow = {
  label: string;
  amount: string;
};
export type DocumentReference = {
  id: string;
  kind: DocumentKind;
  status: DocumentStatus;
  number: string;
  date: string;
  /** The payable amount, with its stated sign. */
  total: string | null;
  currency: string | null;
};
export type PriceIncreaseCheck = {
  type: "price_increase";
  lineIndex: number;
  productName: string;
  unit: string | null;
  unitPrice: string;
  previousUnitPrice: string;
  changePercent: string;
  previousDocument: DocumentReference;
};
export type DuplicateCheck = {
  type: "probable_duplicate";
  match: "same_number" | "same_date_and_total";
  otherDocument: DocumentReference;
};
export type BankAccountCheck = {
  type: "bank_account_changed";
  bankAccount: string;
  /** The most recently introduced first. */
  previousBankAccounts: string[];
};
export type TotalField =
  "subtotal" | "netTotal" | "taxTotal" | "grossTotal" | "total";
export type TotalsMismatchCheck = {
  type: "totals_mismatch";
  field: TotalField;
  statedAmount: string;
  calculatedAmount: string;
};
export type DocumentDetail = {
  id: string;
  kind: DocumentKind;
  status: DocumentStatus;
  number: string;
  date: string;
  /** The payable amount, with its stated sign. */
  total: string | null;
  currency: string | null;
  counterparty: string;
  counterpartyType: CounterpartyType;
  isCreditNote: boolean;
  dueDate: string | null;
  branchId: string | null;
  branchName: string | null;
  /** The name of the staff member who raised it. */
  raisedBy: string | null;
  inField: boolean;
  rejectReason: string | null;
  checkCount: number;
  counterpartyTaxId: string | null;
  bankAccounts: string[];
  note: string | null;
  lines: DocLine[];
  totals: DocumentTotals;
  /** `totals` as labelled, signed display rows. */
  totalRows: TotalRow[];
  /** Empty unless the status is pending_approval. */
  checks: (
    PriceIncreaseCheck | DuplicateCheck | BankAccountCheck | TotalsMismatchCheck
  )[];
  /** An e-invoice's supplier invoice or return, and the reverse. */
  linkedDocument: DocumentReference | null;
  /** Whether the caller may approve or reject it now. */
  canDecide: boolean;
  /** The name of the user who approved or rejected it. */
  decidedBy: string | null;
  decidedAt: string | null;
  /** Set for e-invoices and their linked documents. */
  viewHtml: string | null;
};
export type RejectionInput = {
  reason: string;
};
export type ProductItem = {
  id: string;
  sku: string;
  barcode: string | null;
  name: string;
  category: string | null;
  /** Including tax. */
  price: string;
  /** Excluding tax. Null when unknown, or without `profit.view` for all branches. */
  cost: string | null;
  taxRate: string | null;
  currency: string;
};
export type ProductPage = {
  items: ProductItem[];
  nextCursor: string | null;
};
export type PriceChangeItem = {
  id: string;
  productId: string;
  oldPrice: string;
  newPrice: string;
  at: string;
  /** The server returns `applied`; the other values exist only on the device. */
  status: "sent" | "applied" | "failed";
};
export type PriceChangeRequest = {
  productId: string;
  /** The price that the user saw. */
  oldPrice: string;
  newPrice: string;
};
export type ReportCategory =
  "sales" | "customer" | "product" | "branch" | "inventory" | "profit_loss";
export type ReportIcon =
  | "calendar"
  | "clock"
  | "people"
  | "payment"
  | "percent"
  | "receipt"
  | "repeat"
  | "warning"
  | "trend"
  | "tag"
  | "category"
  | "shop"
  | "box"
  | "truck";
export type ParamType = "choice" | "product" | "customer";
export type ParamOption = {
  value: string;
  label: string;
};
export type ParamDef = {
  name: string;
  type: ParamType;
  required: boolean;
  label: string;
  default: string | null;
  /** Empty unless `type` is choice. */
  options: ParamOption[];
};
export type ReportDef = {
  id: string;
  category: ReportCategory;
  title: string;
  description: string;
  icon: ReportIcon;
  hasDateRange: boolean;
  hasBranchFilter: boolean;
  /** Required in addition to `report.run`. */
  permissions: PermissionCode[];
  params: ParamDef[];
};
export type ReportPage = {
  items: ReportDef[];
  nextCursor: string | null;
};
export type ReportRunStatus = "queued" | "completed" | "failed";
export type ReportRunReference = {
  id: string;
  status: ReportRunStatus;
};
export type ReportRunInput = {
  /** Default: 29 days before `to`. */
  from?: string | null;
  /** Default: today. */
  to?: string | null;
  branchId?: string | null;
  parameters?: {
    [key: string]: string | number | null;
  } | null;
};
export type PickerItem = {
  id: string;
  name: string;
  /** The product's SKU or the customer's number. */
  code: string;
};
export type PickerPage = {
  items: PickerItem[];
  nextCursor: string | null;
};
export type ParameterLabel = {
  label: string;
  value: string;
};
export type ColumnType =
  | "text"
  | "ordered_text"
  | "integer"
  | "quantity"
  | "money"
  | "unit_price"
  | "percent"
  | "date"
  | "week"
  | "month"
  | "datetime"
  | "duration";
export type ChartType = "bar" | "ranking" | "line" | "donut" | "heat_map";
export type DonutSlice = {
  label: string;
  value: string;
  /** Null when `value` is not positive: list the slice but do not draw it. */
  sharePercent: string | null;
};
export type ReportChart = {
  type: ChartType;
  /** The x axis, or the label of a ranking bar. */
  labelColumn: number;
  /** One series each. Only a line has several. */
  valueColumns: number[];
  /** Each distinct cell of this column is one line, or one row of a heat map. */
  seriesColumn: number | null;
  /** At most six. Empty unless `type` is donut. */
  slices: DonutSlice[];
};
export type ReportResult = {
  from: string | null;
  to: string | null;
  /** Null when the report has no branch filter. */
  branchLabel: string | null;
  parameterLabels: ParameterLabel[];
  reportId: string;
  title: string;
  businessName: string;
  generatedAt: string;
  columns: string[];
  columnTypes: ColumnType[];
  currency: string;
  /** The column with each row's currency code, which overrides `currency`. */
  currencyColumn: number | null;
  rows: (string | number | null)[][];
  /** The indexes of the `rows` to emphasize. */
  subtotalRows: number[];
  /** Covers all `rowCount` rows. The first cell is null: show a label there. */
  totals: (string | number | null)[] | null;
  /** One more totals row for each further currency in `currencyColumn`. */
  otherCurrencyTotals: (string | number | null)[][];
  /** The cells of `totals` to show as cards. */
  kpiColumns: number[];
  chart: ReportChart | null;
  notes: string[];
  /** The number of rows before any limit. */
  rowCount: number;
  rowLimit: number;
  /** True when rows past `rowLimit` were dropped. */
  isCut: boolean;
};
export type ReportRunItem = {
  id: string;
  status: ReportRunStatus;
  /** Null unless `status` is completed. */
  result: ReportResult | null;
};
export type UploadedDocument = {
  id: string;
  kind: DocumentKind;
  status: DocumentStatus;
  number: string;
  date: string;
  /** The payable amount, with its stated sign. */
  total: string | null;
  currency: string | null;
  counterparty: string;
  counterpartyType: CounterpartyType;
  isCreditNote: boolean;
  dueDate: string | null;
  branchId: string | null;
  branchName: string | null;
  /** The name of the staff member who raised it. */
  raisedBy: string | null;
  inField: boolean;
  rejectReason: string | null;
  checkCount: number;
  counterpartyTaxId: string | null;
  bankAccounts: string[];
  note: string | null;
  lines: DocLine[];
  totals: DocumentTotals;
  /** `totals` as labelled, signed display rows. */
  totalRows: TotalRow[];
  /** Empty unless the status is pending_approval. */
  checks: (
    PriceIncreaseCheck | DuplicateCheck | BankAccountCheck | TotalsMismatchCheck
  )[];
  /** An e-invoice's supplier invoice or return, and the reverse. */
  linkedDocument: DocumentReference | null;
  /** Whether the caller may approve or reject it now. */
  canDecide: boolean;
  /** The name of the user who approved or rejected it. */
  decidedBy: string | null;
  decidedAt: string | null;
  /** Set for e-invoices and their linked documents. */
  viewHtml: string | null;
  /** The same file was imported before. */
  alreadyImported: boolean;
};
export type BodyUploadDocument = {
  branchId?: string | null;
  file: Blob;
};
export const {
  useLogInMutation,
  useCreateOauthTokenMutation,
  useRefreshSessionMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useSelectBusinessMutation,
  useLogOutMutation,
  useListPermissionsQuery,
  useGetAccountQuery,
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
  useListSessionsQuery,
  useRevokeSessionMutation,
  useChangePasswordMutation,
  useGetDeletionStatusQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
  useListBranchesQuery,
  useGetSummaryQuery,
  useListBranchSummariesQuery,
  useListTopProductsQuery,
  useListHourlySalesQuery,
  useGetReceiptQuery,
  useListTablesQuery,
  useGetTableTotalsQuery,
  useListTakeawayOrdersQuery,
  useListTillsQuery,
  useListEventsQuery,
  useGetUnreadCountQuery,
  useMarkEventsReadMutation,
  useListStaffActivityQuery,
  useGetEventQuery,
  useListMessagesQuery,
  useSendMessageMutation,
  useDeleteMessageMutation,
  useListStaffQuery,
  useListReservationsQuery,
  useListDocumentsQuery,
  useCountPendingDocumentsQuery,
  useGetDocumentQuery,
  useApproveDocumentMutation,
  useRejectDocumentMutation,
  useListProductsQuery,
  useGetProductQuery,
  useChangePriceMutation,
  useListReportsQuery,
  useCreateReportRunMutation,
  useSearchReportOptionsQuery,
  useGetReportRunQuery,
  useUploadDocumentMutation,
} = injectedRtkApi;
