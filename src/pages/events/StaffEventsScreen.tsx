import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { StaffEvents } from './StaffEvents';

export type StaffEventsParams = ComponentProps<typeof StaffEvents>;

export function StaffEventsScreen({ route }: StaticScreenProps<StaffEventsParams>): ReactElement {
  return <StaffEvents {...route.params} />;
}
