import type { ComponentType } from 'react';

import type { TabParams, ToolName } from './routeParams';
import type { PermissionCode } from '../api/generated';
import { usePermissionCheck } from '../hooks/usePermissions';
import { DashboardScreen } from '../pages/dashboard/DashboardScreen';
import { SettingsScreen } from '../pages/settings/SettingsScreen';
import { DashboardIcon, type Icon, SettingsIcon } from '../theme/icons';

export interface Destination<Name = keyof TabParams> {
  name: Name;
  icon: Icon;
  component: ComponentType;
  permission?: PermissionCode;
}

const TABS: Destination[] = [
  { name: 'Dashboard', icon: DashboardIcon, component: DashboardScreen, permission: 'sales.view' },
];

const TOOLS: Destination<ToolName>[] = [
  { name: 'Settings', icon: SettingsIcon, component: SettingsScreen },
];

/** Returns the tabs and tools that the user's permissions allow. */
export function useDestinations(): { tabs: Destination[]; tools: Destination<ToolName>[] } {
  const hasPermission = usePermissionCheck();
  const isPermitted = ({ permission }: Destination): boolean =>
    !permission || hasPermission(permission);
  return { tabs: TABS.filter(isPermitted), tools: TOOLS.filter(isPermitted) };
}
