import type { ComponentType } from 'react';

import type { TabParams, ToolName } from './routeParams';
import type { PermissionCode } from '../api/generated';
import { usePermissionCheck } from '../hooks/usePermissions';
import { DashboardScreen } from '../pages/dashboard/DashboardScreen';
import { DocumentsScreen } from '../pages/documents/DocumentsScreen';
import { EventsScreen } from '../pages/events/EventsScreen';
import { LiveScreen } from '../pages/live/LiveScreen';
import { MessagesScreen } from '../pages/messages/MessagesScreen';
import { PriceUpdateScreen } from '../pages/prices/PriceUpdateScreen';
import { ReportsScreen } from '../pages/reports/ReportsScreen';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import {
  DashboardIcon,
  DocumentIcon,
  EventsIcon,
  type Icon,
  LiveIcon,
  MessageIcon,
  ReportsIcon,
  ScanIcon,
  SettingsIcon,
} from '../theme/icons';

export interface Destination<Name = keyof TabParams> {
  name: Name;
  icon: Icon;
  component: ComponentType;
  permission?: PermissionCode;
}

const TABS: Destination[] = [
  { name: 'Dashboard', icon: DashboardIcon, component: DashboardScreen, permission: 'sales.view' },
  { name: 'Live', icon: LiveIcon, component: LiveScreen, permission: 'live.view' },
  { name: 'Events', icon: EventsIcon, component: EventsScreen, permission: 'event.view' },
  { name: 'Documents', icon: DocumentIcon, component: DocumentsScreen, permission: 'doc.view' },
  { name: 'Reports', icon: ReportsIcon, component: ReportsScreen, permission: 'report.run' },
];

const TOOLS: Destination<ToolName>[] = [
  { name: 'Messages', icon: MessageIcon, component: MessagesScreen, permission: 'message.send' },
  { name: 'PriceUpdate', icon: ScanIcon, component: PriceUpdateScreen, permission: 'price.edit' },
  { name: 'Settings', icon: SettingsIcon, component: SettingsScreen },
];

/** Returns the tabs and tools that the user's permissions allow. */
export function useDestinations(): { tabs: Destination[]; tools: Destination<ToolName>[] } {
  const hasPermission = usePermissionCheck();
  const isPermitted = ({ permission }: Destination): boolean =>
    !permission || hasPermission(permission);
  return { tabs: TABS.filter(isPermitted), tools: TOOLS.filter(isPermitted) };
}
