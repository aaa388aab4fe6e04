import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export type EventDetailParams = { eventId: string };

export function EventDetailScreen(): ReactElement {
  return <Screen title="EventDetail" />;
}
