import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ActivityParams } from '../hooks/useOpenEvents';
import type { EmailParams } from '../pages/auth/ForgotPasswordScreen';
import type { DocumentDetailParams } from '../pages/documents/DocumentDetailScreen';
import type { DocumentsParams } from '../pages/documents/DocumentsScreen';
import type { InvoiceViewParams } from '../pages/documents/InvoiceViewScreen';
import type { EventDetailParams } from '../pages/events/EventDetailScreen';
import type { StaffEventsParams } from '../pages/events/StaffEventsScreen';
import type { LiveParams } from '../pages/live/LiveScreen';
import type { ReceiptDetailParams } from '../pages/live/ReceiptDetailScreen';
import type { MessagesParams } from '../pages/messages/MessagesScreen';
import type { ReportParams } from '../pages/reports/ReportScreen';

/** Screens that are in the side menu on a tablet and on the stack on a phone. */
type ToolParams = {
  Messages: MessagesParams;
  PriceUpdate: undefined;
  Settings: undefined;
};

export type TabParams = ToolParams & {
  Dashboard: undefined;
  Live: LiveParams;
  Events: NavigatorScreenParams<{ Activity: ActivityParams }> | undefined;
  Documents: DocumentsParams;
  Reports: undefined;
};

export type RootStackParams = ToolParams & {
  Main: NavigatorScreenParams<TabParams> | undefined;
  ReceiptDetail: ReceiptDetailParams;
  EventDetail: EventDetailParams;
  StaffEvents: StaffEventsParams;
  DocumentDetail: DocumentDetailParams;
  InvoiceView: InvoiceViewParams;
  Report: ReportParams;
  SwitchBusiness: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  DataDeletion: undefined;
};

export type AuthStackParams = {
  SignIn: undefined;
  ForgotPassword: EmailParams;
  ResetPassword: EmailParams;
};

export type ToolName = keyof ToolParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams, AuthStackParams {}
  }
}
