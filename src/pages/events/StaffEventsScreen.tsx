import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export type StaffEventsParams = { staffId: string };

export function StaffEventsScreen(): ReactElement {
  return <Screen title="StaffEvents" />;
}
